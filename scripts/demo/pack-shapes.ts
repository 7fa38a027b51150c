import type { SKRSContext2D } from '@napi-rs/canvas';

/** Left, top, right and bottom, as shares of the picture. */
export type Patch = [number, number, number, number];

export interface Pack {
  pen: SKRSContext2D;
  width: number;
  height: number;
  brandColour: string;
  variantColour: string;
}

const METAL = '#B8C0CC';
const PAPER = '#FFFDF7';

export function patch(
  { pen, width, height }: Pack,
  colour: string,
  [left, top, right, bottom]: Patch,
  round = 0,
): void {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.roundRect(left * width, top * height, (right - left) * width, (bottom - top) * height, round * width);
  pen.fill();
}

/** Fills a smooth outline that is the same on both sides. Each point is its inset from the side, then its depth. */
function silhouette({ pen, width, height }: Pack, colour: string, side: [number, number][]): void {
  const points = [...side, ...side.map(([inset, y]) => [1 - inset, y] as const).reverse()];
  pen.strokeStyle = pen.fillStyle = colour;
  pen.lineJoin = 'round';
  pen.lineWidth = width * 0.03;
  pen.beginPath();
  for (const [x, y] of points) pen.lineTo(x * width, y * height);
  pen.closePath();
  pen.fill();
  pen.stroke();
}

function oval({ pen, width, height }: Pack, colour: string, x: number, y: number, across: number, down = across): void {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.ellipse(x * width, y * height, across * width, down * width, 0, 0, 2 * Math.PI);
  pen.fill();
}

/** A plate of the product, for packs with room for one. */
function serving(pack: Pack, y: number, size: number): void {
  oval(pack, PAPER, 0.5, y, size);
  for (let at = 0; at < 14; at++) {
    const [reach, angle] = [size * 0.19 * Math.sqrt(at + 0.5), at * 2.4];
    const down = (reach * Math.sin(angle) * pack.width) / pack.height;
    const colour = at % 3 === 0 ? pack.brandColour : pack.variantColour;
    oval(pack, colour, 0.5 + reach * Math.cos(angle), y + down, size * 0.15);
  }
}

/** Each draws its pack and returns where the label goes. */
export const PACK_SHAPES = {
  box(pack): Patch {
    patch(pack, pack.variantColour, [0.01, 0, 0.99, 1], 0.015);
    if (pack.width > pack.height) return [0.1, 0.12, 0.9, 0.88];
    serving(pack, 0.76, (0.19 * pack.height) / pack.width);
    return [0.08, 0.06, 0.92, 0.52];
  },
  bag(pack): Patch {
    // prettier-ignore
    silhouette(pack, pack.variantColour, [[0.04, 0.02], [0.08, 0.1], [0.03, 0.35], [0.02, 0.65], [0.07, 0.9], [0.04, 0.99]]);
    patch(pack, pack.brandColour, [0.02, 0, 0.98, 0.06]);
    patch(pack, pack.brandColour, [0.02, 0.95, 0.98, 1]);
    serving(pack, 0.75, (0.15 * pack.height) / pack.width);
    return [0.13, 0.14, 0.87, 0.55];
  },
  bottle(pack): Patch {
    // prettier-ignore
    silhouette(pack, pack.variantColour, [[0.36, 0.05], [0.35, 0.13], [0.27, 0.19], [0.12, 0.26], [0.05, 0.32], [0.04, 0.38], [0.04, 0.96], [0.12, 0.995]]);
    patch(pack, pack.brandColour, [0.31, 0, 0.69, 0.06], 0.05);
    return [0.02, 0.44, 0.98, 0.78];
  },
  carton(pack): Patch {
    patch(pack, pack.variantColour, [0.02, 0.14, 0.98, 1], 0.03);
    patch(pack, '#E7E2D6', [0.02, 0.04, 0.98, 0.15]);
    patch(pack, pack.brandColour, [0.04, 0, 0.96, 0.04]);
    oval(pack, pack.brandColour, 0.5, 0.095, 0.14, 0.1);
    serving(pack, 0.8, 0.36);
    return [0.08, 0.21, 0.92, 0.61];
  },
  jar(pack): Patch {
    patch(pack, pack.variantColour, [0.02, 0.13, 0.98, 1], 0.18);
    patch(pack, pack.brandColour, [0.09, 0, 0.91, 0.15], 0.05);
    return [0.08, 0.3, 0.92, 0.88];
  },
  can(pack): Patch {
    patch(pack, METAL, [0.08, 0, 0.92, 1], 0.05);
    patch(pack, pack.variantColour, [0.02, 0.05, 0.98, 0.96], 0.08);
    return [0.02, 0.24, 0.98, 0.78];
  },
  tub(pack): Patch {
    // prettier-ignore
    silhouette(pack, pack.variantColour, [[0.05, 0.15], [0.13, 0.98]]);
    patch(pack, pack.brandColour, [0.01, 0, 0.99, 0.17], 0.04);
    return [0.18, 0.26, 0.82, 0.9];
  },
  blister(pack): Patch {
    patch(pack, pack.brandColour, [0.03, 0, 0.97, 0.99], 0.06);
    patch(pack, PAPER, [0.38, 0.03, 0.62, 0.06], 0.03);
    patch(pack, '#FFFFFF55', [0.14, 0.53, 0.86, 0.95], 0.08);
    for (const left of [0.21, 0.42, 0.63]) {
      patch(pack, pack.variantColour, [left, 0.57, left + 0.16, 0.92], 0.04);
      patch(pack, METAL, [left, 0.57, left + 0.16, 0.64], 0.04);
    }
    return [0.1, 0.09, 0.9, 0.49];
  },
} satisfies Record<string, (pack: Pack) => Patch>;

export type PackShape = keyof typeof PACK_SHAPES;
