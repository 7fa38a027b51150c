import { isPegboard } from './geometry';
import type { FixtureLayout, SegmentLayout } from './types';

function depthOf({ fixture: { type } }: FixtureLayout): number {
  if (isPegboard(type)) return 0;
  return type === 'obstruction' ? 3 : type === 'sign' ? 2 : 1;
}

/**
 * The one order of the screen, the PDF and a finger: pegboards at the back and obstructions at the front.
 * A board lies over the one below it, since its packs hang down.
 */
export function fixturesBackToFront({ fixtures }: SegmentLayout): FixtureLayout[] {
  return [...fixtures].sort(
    (one, other) => depthOf(one) - depthOf(other) || (depthOf(one) === 0 ? one.y - other.y : 0),
  );
}

/** Each lies over the one to its right, so that what sticks out stays in sight. */
export function segmentsBackToFront(segments: readonly SegmentLayout[]): SegmentLayout[] {
  return [...segments].reverse();
}
