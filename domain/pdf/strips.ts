import { boxInPlan, greatest, rightOf, topOf, type Box, type Plan, type SegmentLayout } from '@/domain/layout';

import { BODY } from './paper';

/** In pixels: room for the ruler at a strip's left, and for the segments' names below it. */
export const GUTTER = { left: 30, right: 4, top: 8, bottom: 22 } as const;

const MOST_STRIPS = 4;

/** A further strip has to enlarge the drawing by this much to be worth the break. */
const WORTHWHILE_GAIN = 1.2;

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

function around(one: Box, other: Box): Box {
  const [x, y] = [Math.min(one.x, other.x), Math.min(one.y, other.y)];
  return { x, y, width: Math.max(rightOf(one), rightOf(other)) - x, height: Math.max(topOf(one), topOf(other)) - y };
}

function extentOf(segment: SegmentLayout): Box {
  return segment.fixtures
    .flatMap((fixture) => [
      { segment, fixture },
      ...fixture.positions.map((position) => ({ segment, fixture, position })),
    ])
    .map(boxInPlan)
    .reduce(around, boxInPlan({ segment }));
}

function arranged(plan: Plan, count: number): Arrangement {
  const groups = Array.from({ length: count }, (): SegmentLayout[] => []);
  for (const segment of plan.segments) {
    groups[Math.floor(((segment.x + segment.width / 2) / plan.width) * count)]?.push(segment);
  }
  const strips = groups
    .filter((segments) => segments.length > 0)
    .map((segments) => ({ segments, extent: segments.map(extentOf).reduce(around) }));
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
    if (next.scale > best.scale * WORTHWHILE_GAIN) best = next;
  }
  return best;
}
