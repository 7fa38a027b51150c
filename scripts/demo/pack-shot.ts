import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { PACK_SHAPES, patch, type Pack, type PackShape, type Patch } from './pack-shapes';
import { BRAND_COLOURS, type Range } from './ranges';

/** In pixels. */
const LONGER_SIDE = 400;
const FONT = 'Pack';
const FLAT_SHAPES: PackShape[] = ['box', 'carton', 'blister'];

// A font of its own, since a server may have none installed.
GlobalFonts.registerFromPath(require.resolve('@fontsource/nunito/files/nunito-latin-900-normal.woff2'), FONT);

/** One line, as large as fits. */
function write({ pen, width, height }: Pack, text: string, colour: string, [left, top, right, bottom]: Patch): void {
  pen.font = `100px ${FONT}`;
  const widest = ((right - left) * width * 88) / pen.measureText(text).width;
  pen.font = `${Math.floor(Math.min(widest, (bottom - top) * height * 0.85))}px ${FONT}`;
  pen.fillStyle = colour;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillText(text, ((left + right) / 2) * width, ((top + bottom) / 2) * height);
}

function label(pack: Pack, range: Range, variant: string, [left, top, right, bottom]: Patch): void {
  const band = (from: number, to: number): Patch => [
    left,
    top + (bottom - top) * from,
    right,
    top + (bottom - top) * to,
  ];
  patch(pack, '#FFFDF7', band(0, 1), 0.03);
  patch(pack, pack.brandColour, band(0, 0.28), 0.03);
  write(pack, range.brand, '#FFFFFF', band(0.02, 0.27));
  write(pack, range.title, pack.brandColour, band(0.3, 0.62));
  write(pack, variant, '#1F2937', band(0.61, 0.83));
  write(pack, range.amount, '#6B7280', band(0.84, 0.97));
}

/** Light from the left, on the pack alone. */
function shade({ pen, width, height }: Pack, isFlat: boolean): void {
  const light = pen.createLinearGradient(0, 0, width, 0);
  light.addColorStop(0, isFlat ? '#FFFFFF22' : '#00000038');
  light.addColorStop(0.22, isFlat ? '#FFFFFF00' : '#FFFFFF38');
  light.addColorStop(0.45, '#FFFFFF00');
  light.addColorStop(isFlat ? 0.93 : 0.7, '#00000000');
  light.addColorStop(1, '#00000048');
  pen.globalCompositeOperation = 'source-atop';
  pen.fillStyle = light;
  pen.fillRect(0, 0, width, height);
}

/** The front of one product as a PNG, clear around the pack. */
export function packShot(range: Range, variant: string, variantColour: string): Promise<Buffer> {
  const [widthCm, heightCm] = range.sizeCm;
  const scale = LONGER_SIDE / Math.max(widthCm, heightCm);
  const canvas = createCanvas(Math.round(widthCm * scale), Math.round(heightCm * scale));
  const { width, height } = canvas;
  const pack = { pen: canvas.getContext('2d'), width, height, brandColour: BRAND_COLOURS[range.brand], variantColour };
  label(pack, range, variant, PACK_SHAPES[range.shape](pack));
  shade(pack, FLAT_SHAPES.includes(range.shape));
  return canvas.encode('png');
}
