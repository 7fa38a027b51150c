import {
  compareText,
  rightOf,
  rowsHung,
  shareRoom,
  sum,
  walkFixtures,
  type FixtureLayout,
  type Plan,
  type PositionLayout,
  type SegmentLayout,
} from '@/domain/layout';
import { holdsPositions, type Length, type Position, type Product } from '@/domain/rows';

import { nameKey } from './name-key';

export const SHARE_GROUPINGS = ['brand', 'category', 'product'] as const;

export type ShareGrouping = (typeof SHARE_GROUPINGS)[number];

interface StockCounts {
  /** Side by side; stacking adds to the capacity only. */
  facings: number;
  /** Units held when full: wide × high × deep. */
  capacity: number;
}

/** All in running width, as the shares are: `used` and `overflow` together are their sum. */
export interface Analysis extends StockCounts {
  room: Length;
  /** Without what overflows, so that `used` and `free` add up to `room`. */
  used: Length;
  free: Length;
  overflow: Length;
  positions: number;
}

export interface Share extends StockCounts {
  key: string;
  /** Empty for products without a brand or category. */
  name: string;
  width: Length;
  /** Of the width of all positions, from 0 to 1. */
  share: number;
}

function stockedFixtures(plan: Plan): FixtureLayout[] {
  return walkFixtures(plan)
    .map(({ fixture }) => fixture)
    .filter(({ fixture }) => holdsPositions(fixture.type));
}

function positionsOf(plan: Plan): PositionLayout[] {
  return stockedFixtures(plan).flatMap((fixture) => fixture.positions);
}

function capacityOf({ facingsWide, facingsHigh, facingsDeep }: Position): number {
  return facingsWide * facingsHigh * facingsDeep;
}

/** A multi-row pegboard offers its width once for each row of products that hangs on it. */
function spaceOn({
  fixture,
  width,
  positions,
  overflow: pastEdge,
}: FixtureLayout): Pick<Analysis, 'room' | 'used' | 'overflow'> {
  const room = width * (fixture.type === 'pegboard_multi' ? Math.max(1, rowsHung(positions)) : 1);
  const stock = sum(positions, (item) => item.width);
  const overflow = Math.max(stock - room, Math.min(pastEdge, stock));
  return { room, used: stock - overflow, overflow };
}

/** How much of its width a fixture has in common with any of `others`. */
function widthShared(layout: FixtureLayout, others: FixtureLayout[]): Length {
  let [shared, reached] = [0, layout.x];
  for (const other of others.filter((one) => shareRoom(layout, one)).sort((one, next) => one.x - next.x)) {
    const end = Math.max(reached, Math.min(rightOf(other), rightOf(layout)));
    shared += Math.max(0, end - Math.max(reached, other.x));
    reached = end;
  }
  return shared;
}

/** Fixtures that overlap offer the width that they share only once. What stands on them still counts as used. */
function freeTwiceIn({ fixtures }: SegmentLayout): Length {
  const tangled = fixtures
    .filter(({ fixture, overlaps }) => overlaps && holdsPositions(fixture.type))
    .sort((one, other) => one.height - other.height);
  const twice = sum([...tangled.entries()], ([at, layout]) => widthShared(layout, tangled.slice(0, at)));
  return Math.min(
    twice,
    sum(tangled.map(spaceOn), ({ room, used }) => room - used),
  );
}

export function analyse(plan: Plan): Analysis {
  const spaces = stockedFixtures(plan).map(spaceOn);
  const positions = positionsOf(plan);
  const room = sum(spaces, (space) => space.room) - sum(plan.segments, freeTwiceIn);
  const used = sum(spaces, (space) => space.used);
  return {
    room,
    used,
    free: room - used,
    overflow: sum(spaces, (space) => space.overflow),
    positions: positions.length,
    facings: sum(positions, ({ position }) => position.facingsWide),
    capacity: sum(positions, ({ position }) => capacityOf(position)),
  };
}

function groupOf(product: Product, by: ShareGrouping): Pick<Share, 'key' | 'name'> {
  return by === 'product' ? { key: product.id, name: product.name } : { key: nameKey(product[by]), name: product[by] };
}

/** Widest first. */
export function sharesOfShelf(plan: Plan, by: ShareGrouping): Share[] {
  const positions = positionsOf(plan);
  const groups = new Map<string, Omit<Share, 'share'>>();
  for (const { position, product, width } of positions) {
    const { key, name } = groupOf(product, by);
    const group = groups.get(key) ?? { key, name, width: 0, facings: 0, capacity: 0 };
    group.width += width;
    group.facings += position.facingsWide;
    group.capacity += capacityOf(position);
    groups.set(key, group);
  }
  const whole = sum(positions, ({ width }) => width);
  return [...groups.values()]
    .map((group) => ({ ...group, share: group.width / whole }))
    .sort((one, other) => other.width - one.width || compareText(one.name, other.name));
}
