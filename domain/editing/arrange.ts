import {
  hungAround,
  isPegboard,
  overlap,
  passesSide,
  pegGridOf,
  settle,
  topOf,
  type Box,
  type FixtureLayout,
  type FixturePlace,
  type PositionLayout,
  type Span,
} from '@/domain/layout';
import { toCm, type Position } from '@/domain/rows';

import { gaveWay, type RowChange } from './change-set';
import { refuse, type Refused } from './result';

export interface Slot extends Span {
  position: Position;
}

export function othersOn(layout: FixtureLayout, positionId: string): PositionLayout[] {
  return layout.positions.filter(({ position }) => position.id !== positionId);
}

/** Stores the places that the slots have. */
export function storeRow(slots: readonly Slot[], change = gaveWay): RowChange[] {
  return slots.map(({ position, x }) => change('positions', position, { xCm: toCm(x) }));
}

/** Settles the slots in this order and stores where each ends up, so that nothing jumps at the next edit. */
export function settleRow(layout: FixtureLayout, slots: readonly Slot[], change = gaveWay): RowChange[] {
  return storeRow(settle(slots, layout.width), change);
}

/** Where a position is drawn, as the fields that would store it. On pegs y is the top edge. */
export function drawnFields(layout: FixtureLayout, item: Box): Pick<Position, 'xCm' | 'yCm'> {
  return { xCm: toCm(item.x), yCm: isPegboard(layout.fixture.type) ? toCm(topOf(item)) : 0 };
}

/** What taking a position away changes for the rest: in a row they keep their drawn places, on pegs nothing. */
export function leaveGap(layout: FixtureLayout, positionId: string): RowChange[] {
  return isPegboard(layout.fixture.type) ? [] : settleRow(layout, othersOn(layout, positionId));
}

/** Puts a slot among the others of a row, before the first one that `goesBefore`. */
export function insertInRow(
  layout: FixtureLayout,
  slot: Slot,
  goesBefore: (other: Span) => boolean,
): { xCm: number; neighbours: RowChange[] } {
  const slots: Slot[] = othersOn(layout, slot.position.id);
  const found = slots.findIndex(goesBefore);
  const at = found < 0 ? slots.length : found;
  slots.splice(at, 0, slot);
  const settled = settle(slots, layout.width);
  const [own = slot] = settled.splice(at, 1);
  return { xCm: toCm(own.x), neighbours: storeRow(settled) };
}

/** A pack on pegs may not be put onto another, of any board, or past its own board's side. */
export function refuseIfBlocked(
  { segment, fixture: board }: FixturePlace,
  positionId: string,
  box: Box,
): Refused | null {
  const blocker = hungAround(segment, board).find((other) => other.position.id !== positionId && overlap(other, box));
  if (blocker) return refuse({ code: 'inTheWay', params: { name: blocker.product.name } });
  return passesSide(pegGridOf(board.fixture), box) ? refuse({ code: 'pastBoardSide' }) : null;
}
