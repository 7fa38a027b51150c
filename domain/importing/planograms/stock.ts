import {
  facingSize,
  firstFreePeg,
  greatest,
  hungFrom,
  settle,
  topOf,
  type Box,
  type PegGrid,
  type Point,
  type Size,
} from '@/domain/layout';
import { toCm, toLength, type Fields, type Length, type Product } from '@/domain/rows';

import type { ListedPosition } from './list-row';

export type PositionDraft = Omit<Fields<'positions'>, 'fixtureId'>;

/** A listed position with its product, and the room that all its facings take. */
export interface Stocked extends Size {
  listed: ListedPosition;
  product: Product;
}

export function stocked(listed: ListedPosition, product: Product): Stocked {
  const { width, height, depth } = facingSize(product, listed.orientation);
  const { facingsWide, facingsHigh, facingsDeep } = listed;
  return { listed, product, width: width * facingsWide, height: height * facingsHigh, depth: depth * facingsDeep };
}

function draftAt({ listed, product }: Stocked, x: Length, y: Length): PositionDraft {
  const { facingsWide, facingsHigh, facingsDeep, orientation } = listed;
  return { productId: product.id, xCm: toCm(x), yCm: toCm(y), facingsWide, facingsHigh, facingsDeep, orientation };
}

/** Side by side in their order, from the left unless the list says where. */
export function standInRow(stock: Stocked[], room: Length): PositionDraft[] {
  const spans = stock.map((item) => ({ item, x: toLength(item.listed.xCm ?? 0), width: item.width }));
  return settle(spans, room).map(({ item, x }) => draftAt(item, x, 0));
}

function dropOf({ listed }: Stocked, pitch: Length): Length {
  return ((listed.peg?.row ?? 1) - 1) * pitch;
}

/** The height of a board on which the lowest pack does not hang over. */
export function boardHeightFor(stock: Stocked[], pitch: Length): Length {
  return Math.ceil(greatest(stock, (item) => dropOf(item, pitch) + item.height) / pitch) * pitch;
}

/** A list's peg is the top centre of the first pack. Undefined if the list does not say where it hangs. */
function listedCorner(item: Stocked, { pitch, top }: PegGrid): Point | undefined {
  const { peg, xCm, yCm, facingsWide } = item.listed;
  if (peg) {
    const x = Math.round(peg.column * pitch - item.width / facingsWide / 2);
    return { x: Math.max(0, x), y: top - dropOf(item, pitch) };
  }
  return xCm === undefined ? undefined : { x: toLength(xCm), y: yCm === undefined ? top : toLength(yCm) };
}

/** What the list does not place takes the first free peg. */
export function hangOnPegs(stock: Stocked[], grid: PegGrid): PositionDraft[] {
  const boxes = new Map<Stocked, Box>();
  for (const item of stock) {
    const corner = listedCorner(item, grid);
    if (corner) boxes.set(item, hungFrom(corner, item));
  }
  for (const item of stock.filter((one) => !boxes.has(one))) {
    boxes.set(item, hungFrom(firstFreePeg(grid, [...boxes.values()], item, 0) ?? { x: 0, y: grid.top }, item));
  }
  return [...boxes]
    .sort(([, one], [, other]) => topOf(other) - topOf(one) || one.x - other.x)
    .map(([item, box]) => draftAt(item, box.x, topOf(box)));
}
