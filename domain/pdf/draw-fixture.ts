import { HOLE_SIZE, type Holes, type Shape } from '@/domain/drawing';

import { clipped, hatched, paragraph, path, rectangle, type Area } from './shapes';
import type { PdfTexts } from './types';

/** In pixels: where holes are closer, only every second, third… one is drawn. */
const CLOSEST_HOLES = 4;
const WIRE_GAP = 5;

function holes(shape: Holes, area: Area, scale: number): string {
  const hole = shape.pitch * scale * HOLE_SIZE;
  const pitch = shape.pitch * scale * Math.ceil(CLOSEST_HOLES / (shape.pitch * scale));
  const rows: (string | number)[] = [];
  for (let y = area.height - hole / 2; y > 0; y -= pitch) rows.push('M', hole / 2, y, 'H', area.width);
  // Dashes of no length with round ends are dots.
  const dots = { 'stroke-width': pitch * HOLE_SIZE, 'stroke-dasharray': `0 ${pitch.toFixed(3)}` };
  return clipped(area, path('holes', rows, dots));
}

function wires({ x, y, width, height }: Area): string {
  const steps: (string | number)[] = [];
  for (let along = WIRE_GAP; along < width; along += WIRE_GAP) steps.push('M', x + along, y, 'v', height);
  return path('wire', steps);
}

/** `scale` is in pixels per step of a `Length`. */
export function drawShape(shape: Shape, area: Area, scale: number, texts: PdfTexts): string {
  switch (shape.part) {
    case 'holes':
      return holes(shape, area, scale);
    case 'sign':
      return rectangle('sign', area, 2) + paragraph('light', shape.text || texts.sign, area, 18);
    case 'bin':
    case 'binFront':
      return rectangle(shape.part, area) + wires(area);
    case 'obstruction':
    case 'overlap':
      return hatched(shape.part, area);
    default:
      return rectangle(shape.part, area);
  }
}
