import { reachOf } from './fixture-layout';
import { rightOf, shifted, topOf } from './geometry';
import type { Box, SegmentLayout } from './types';

const NOTHING: Box = { x: 0, y: 0, width: 0, height: 0 };

function around(one: Box, other: Box): Box {
  const [x, y] = [Math.min(one.x, other.x), Math.min(one.y, other.y)];
  return { x, y, width: Math.max(rightOf(one), rightOf(other)) - x, height: Math.max(topOf(one), topOf(other)) - y };
}

/** The box around these segments and all that sticks out of them, relative to the planogram. */
export function extentOf(segments: readonly SegmentLayout[]): Box {
  return segments
    .flatMap((segment) => [segment, ...segment.fixtures.map((fixture) => shifted(reachOf(fixture), segment))])
    .reduce(around, segments[0] ?? NOTHING);
}
