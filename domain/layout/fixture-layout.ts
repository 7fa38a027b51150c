import { holdsPositions, toLength, type Fixture, type Length, type Position, type Product } from '@/domain/rows';

import {
  clamp,
  compareText,
  fixtureBox,
  greatest,
  isPegboard,
  overlap,
  rightOf,
  shareColumns,
  shifted,
  sum,
  topOf,
} from './geometry';
import { clashing, hungFrom, pegGridOf, usedInFullestRow } from './pegboard';
import { settle } from './settle';
import { positionSize, tooDeepBy } from './size';
import type { Box, FixtureLayout, PositionLayout } from './types';

export interface Stock {
  position: Position;
  product: Product;
}

/** What a fixture's products must stay clear of, relative to the segment. */
export interface Surroundings {
  segmentHeight: Length;
  /** All but obstructions. */
  fixtures: readonly Box[];
  /** Shelves, bars, bins and chests, which stand out from the back. */
  ledges: readonly Box[];
  obstructions: readonly Box[];
}

export const OPEN_SPACE: Surroundings = { segmentHeight: Infinity, fixtures: [], ledges: [], obstructions: [] };

type Placed = Stock & Box;

/** Products stand on a shelf, hang below a bar and sit inside a bin or chest. */
export function restingY(fixture: Fixture, height: Length): Length {
  if (fixture.type === 'shelf') return toLength(fixture.heightCm);
  return fixture.type === 'bar' ? -height : 0;
}

function byPlace(one: Placed, other: Placed): number {
  return one.x - other.x || compareText(one.position.id, other.position.id);
}

function placeInRow(fixture: Fixture, stock: readonly Stock[]): Placed[] {
  const stored = stock.map(({ position, product }) => {
    const { width, height } = positionSize(position, product);
    return { position, product, x: toLength(position.xCm), y: restingY(fixture, height), width, height };
  });
  return settle(stored.sort(byPlace), toLength(fixture.widthCm));
}

/** Each hangs where it is stored, between pegs too: only edits snap. */
function placeOnPegs(fixture: Fixture, stock: readonly Stock[]): Placed[] {
  const grid = pegGridOf(fixture);
  return stock
    .map(({ position, product }) => {
      const y = grid.singleRow ? grid.top : clamp(toLength(position.yCm), 0, toLength(fixture.heightCm));
      return { position, product, ...hungFrom({ x: toLength(position.xCm), y }, positionSize(position, product)) };
    })
    .sort((one, other) => topOf(other) - topOf(one) || byPlace(one, other));
}

/** How far `item`, which is relative to the segment, reaches past the next fixture or the segment's edge. */
function tooTallBy(fixture: Fixture, own: Box, item: Box, around: Surroundings): Length {
  const hangs = fixture.type === 'bar';
  let excess = hangs ? -item.y : topOf(item) - around.segmentHeight;
  for (const other of around.fixtures) {
    if (!shareColumns(other, item)) continue;
    if (hangs && topOf(other) <= own.y) excess = Math.max(excess, topOf(other) - item.y);
    if (!hangs && other.y >= item.y && other.y > own.y) excess = Math.max(excess, topOf(item) - other.y);
  }
  return Math.max(0, excess);
}

/** How far a pack on a peg, relative to the segment, reaches down into a ledge or the floor. */
function tooLongBy(item: Box, { ledges }: Surroundings): Length {
  const intoLedge = greatest(ledges, (ledge) => (overlap(ledge, item) ? topOf(ledge) - item.y : 0));
  return Math.max(intoLedge, -item.y);
}

/** A pure function of the rows, whatever order they come in. `withOverlaps` adds what depends on others' products. */
export function layOutFixture(fixture: Fixture, stock: readonly Stock[], around: Surroundings): FixtureLayout {
  const box = fixtureBox(fixture);
  const bare = { ...box, fixture, positions: [], used: 0, overflow: 0, overlaps: false, isCrowded: false };
  if (!holdsPositions(fixture.type)) return bare;

  const pegged = isPegboard(fixture.type);
  const placed = pegged ? placeOnPegs(fixture, stock) : placeInRow(fixture, stock);
  const clashes = pegged ? clashing(pegGridOf(fixture), placed) : null;
  const positions = placed.map((item): PositionLayout => {
    const inSegment = shifted(item, box);
    return {
      position: item.position,
      product: item.product,
      x: item.x,
      y: item.y,
      width: item.width,
      height: item.height,
      tooDeepBy: tooDeepBy(item.position, item.product, fixture),
      tooTallBy: pegged ? tooLongBy(inSegment, around) : tooTallBy(fixture, box, inSegment, around),
      obstructed: around.obstructions.some((obstruction) => overlap(obstruction, inSegment)),
      clashes: clashes?.has(item) ?? false,
      collides: false,
    };
  });
  return {
    ...bare,
    positions,
    isCrowded: Boolean(clashes?.size),
    used: pegged ? usedInFullestRow(placed) : sum(placed, (item) => item.width),
    overflow: greatest(placed, (item) => rightOf(item) - box.width),
  };
}

const reaches = new WeakMap<FixtureLayout, Box>();

/** The box around a fixture and all that it holds, relative to the segment. */
export function reachOf(layout: FixtureLayout): Box {
  let reach = reaches.get(layout);
  if (!reach) {
    const left = greatest(layout.positions, (item) => -item.x);
    const below = greatest(layout.positions, (item) => -item.y);
    const height = below + Math.max(layout.height, greatest(layout.positions, topOf));
    reach = { x: layout.x - left, y: layout.y - below, width: left + layout.width + layout.overflow, height };
    reaches.set(layout, reach);
  }
  return reach;
}
