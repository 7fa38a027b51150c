import { MAX_FACINGS, type Length } from '@/domain/rows';

import { walkFixtures, type FixturePlace } from './find';
import { isPegboard, rightOf, shareRows, topOf } from './geometry';
import { hungAround } from './overlaps';
import { pegGridOf, sideFor, usedInRow } from './pegboard';
import { facingSize } from './size';
import type { FixtureLayout, Plan, PositionLayout, SegmentLayout } from './types';

export interface Fit {
  room: Length;
  used: Length;
  free: Length;
  overflow: Length;
}

/** On a pegboard the figures are those of the row that `around` hangs from, or else of the fullest row. */
export function fitOf(layout: FixtureLayout, around?: PositionLayout): Fit {
  const { width: room, overflow } = layout;
  const used = around && isPegboard(layout.fixture.type) ? usedInRow(layout.positions, topOf(around)) : layout.used;
  return { room, used, overflow, free: overflow > 0 ? 0 : Math.max(0, room - used) };
}

function roomToGrow(layout: FixtureLayout, item: PositionLayout, segment?: SegmentLayout): Length {
  if (!isPegboard(layout.fixture.type)) return layout.width - layout.used;
  if (item.clashes) return 0;
  const limit = (segment ? hungAround(segment, layout) : layout.positions).reduce(
    (nearest, other) =>
      other !== item && rightOf(other) > item.x && shareRows(other, item) ? Math.min(nearest, other.x) : nearest,
    sideFor(pegGridOf(layout.fixture), item),
  );
  return limit - rightOf(item);
}

/**
 * How many facings can be added to `item` before its fixture overflows or, on pegs, something is in the way.
 * Given its `segment`, that may be a pack of another board.
 */
export function facingsThatFit(layout: FixtureLayout, item: PositionLayout, segment?: SegmentLayout): number {
  const byRoom = Math.floor(
    roomToGrow(layout, item, segment) / facingSize(item.product, item.position.orientation).width,
  );
  return Math.max(0, Math.min(byRoom, MAX_FACINGS.facingsWide - item.position.facingsWide));
}

export function overfullFixtures(plan: Plan): FixturePlace[] {
  return walkFixtures(plan).filter(({ fixture }) => fixture.overflow > 0);
}

/** Those that cannot be built as drawn: overfull, or overlapping by themselves or by their products. */
export function faultyFixtures(plan: Plan): FixturePlace[] {
  return walkFixtures(plan).filter(({ fixture }) => fixture.overflow > 0 || fixture.overlaps || fixture.isCrowded);
}

export function clashCount(layout: FixtureLayout): number {
  return layout.positions.filter((item) => item.clashes).length;
}
