import { extentOf, greatest, type Box, type Plan, type SegmentLayout } from '@/domain/layout';

import { GUTTER } from './frame';
import { BODY } from './paper';

const MOST_STRIPS = 4;

/** Segments that are drawn side by side. `extent` takes in all that sticks out of them. */
export interface Strip {
  segments: readonly SegmentLayout[];
  extent: Box;
}

export interface Arrangement {
  strips: Strip[];
  /** Pixels per step of a `Length`, the same in every strip. */
  scale: number;
}

function arranged(plan: Plan, count: number): Arrangement {
  const groups = Array.from({ length: count }, (): SegmentLayout[] => []);
  for (const segment of plan.segments) {
    groups[Math.floor(((segment.x + segment.width / 2) / plan.width) * count)]?.push(segment);
  }
  const strips = groups
    .filter((segments) => segments.length > 0)
    .map((segments) => ({ segments, extent: extentOf(segments) }));
  const across = (BODY.width - GUTTER.left - GUTTER.right) / greatest(strips, ({ extent }) => extent.width);
  const down =
    (BODY.height / strips.length - GUTTER.top - GUTTER.bottom) / greatest(strips, ({ extent }) => extent.height);
  return { strips, scale: Math.min(across, down) };
}

/** Fits the planogram on one page. A long aisle breaks between segments, as text breaks into lines. */
export function arrange(plan: Plan): Arrangement {
  let best = arranged(plan, 1);
  for (let count = 2; count <= MOST_STRIPS; count++) {
    const next = arranged(plan, count);
    if (next.scale > best.scale) best = next;
  }
  return best;
}
