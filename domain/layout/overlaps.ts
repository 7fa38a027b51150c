import type { FixtureType } from '@/domain/rows';

import { reachOf } from './fixture-layout';
import { isPegboard, overlap, shareColumns, shifted, topOf } from './geometry';
import type { Box, FixtureLayout, PositionLayout, SegmentLayout } from './types';

type Found = Set<FixtureLayout | PositionLayout>;

function isMountedOn(type: FixtureType, back: FixtureType): boolean {
  return (type === 'shelf' || type === 'bar') && isPegboard(back);
}

/** Whether two fixtures of a segment take each other's room. */
export function shareRoom(one: FixtureLayout, other: FixtureLayout): boolean {
  const [type, otherType] = [one.fixture.type, other.fixture.type];
  return overlap(one, other) && !isMountedOn(type, otherType) && !isMountedOn(otherType, type);
}

/** `area` is relative to the segment. */
function hasStockIn(layout: FixtureLayout, area: Box): boolean {
  const onFixture = shifted(area, { x: -layout.x, y: -layout.y });
  return layout.positions.some((item) => overlap(item, onFixture));
}

/** Notes what of `one` is in the way of `other`. */
function noteOverlaps(one: FixtureLayout, other: FixtureLayout, found: Found): void {
  if (shareRoom(one, other)) found.add(one);
  if (one.fixture.type === 'sign' && hasStockIn(other, one)) found.add(one);
  if (!hasStockIn(other, reachOf(one))) return;
  for (const item of one.positions) {
    if (!found.has(item) && hasStockIn(other, shifted(item, one))) found.add(item);
  }
}

/** Sweeps upward, so only fixtures whose reaches meet are compared. Obstructions are meant to stand in front. */
function overlapsAmong(layouts: readonly FixtureLayout[]): Found {
  const found: Found = new Set();
  const upward = layouts
    .filter(({ fixture }) => fixture.type !== 'obstruction')
    .map((layout) => ({ layout, reach: reachOf(layout) }))
    .sort((one, other) => one.reach.y - other.reach.y);
  let reaching: typeof upward = [];
  for (const next of upward) {
    reaching = reaching.filter(({ reach }) => topOf(reach) > next.reach.y);
    for (const { layout, reach } of reaching) {
      if (!shareColumns(reach, next.reach)) continue;
      noteOverlaps(layout, next.layout, found);
      noteOverlaps(next.layout, layout, found);
    }
    reaching.push(next);
  }
  return found;
}

function marked(layout: FixtureLayout, found: Found): FixtureLayout {
  const overlaps = found.has(layout);
  const isRight = (item: PositionLayout): boolean => item.collides === found.has(item);
  if (overlaps === layout.overlaps && layout.positions.every(isRight)) return layout;
  const positions = layout.positions.map((item) => (isRight(item) ? item : { ...item, collides: !item.collides }));
  return { ...layout, overlaps, positions, isCrowded: positions.some((item) => item.clashes || item.collides) };
}

/** One segment's fixtures, marked where they or their products overlap. Those marked rightly already are kept. */
export function withOverlaps(layouts: readonly FixtureLayout[]): FixtureLayout[] {
  const found = overlapsAmong(layouts);
  return layouts.map((layout) => marked(layout, found));
}

function stockSeenFrom(board: FixtureLayout, holder: FixtureLayout): readonly PositionLayout[] {
  if (holder === board) return holder.positions;
  return holder.positions.map((item) => ({
    ...item,
    ...shifted(item, { x: holder.x - board.x, y: holder.y - board.y }),
  }));
}

/** The packs on all of a segment's pegboards, relative to `board`. */
export function hungAround(segment: SegmentLayout, board: FixtureLayout): PositionLayout[] {
  return segment.fixtures.flatMap((other) => (isPegboard(other.fixture.type) ? stockSeenFrom(board, other) : []));
}

/** All that a pack on `board` would touch or hide behind, relative to it: every pack, and every fixture but a board. */
export function solidsAround(segment: SegmentLayout, board: FixtureLayout): Box[] {
  return segment.fixtures.flatMap((other) => [
    ...(isPegboard(other.fixture.type) ? [] : [shifted(other, { x: -board.x, y: -board.y })]),
    ...stockSeenFrom(board, other),
  ]);
}
