import { topOf, type Box } from '@/domain/layout';

import type { Area } from './shapes';

/** In pixels: room for the ruler at a drawing's left, and for the segments' names below it. */
export const GUTTER = { left: 30, right: 4, top: 5, bottom: 15 } as const;

/** Where a stretch of the planogram lies on the page. */
export interface Frame {
  /** Pixels per step of a `Length`. */
  scale: number;
  /** All that is drawn. */
  area: Area;
  areaOf: (box: Box) => Area;
}

export function frameAt(extent: Box, scale: number, left: number, top: number): Frame {
  const areaOf = (box: Box): Area => ({
    x: left + (box.x - extent.x) * scale,
    y: top + (topOf(extent) - topOf(box)) * scale,
    width: box.width * scale,
    height: box.height * scale,
  });
  return { scale, area: areaOf(extent), areaOf };
}
