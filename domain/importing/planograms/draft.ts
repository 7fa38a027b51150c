import { PLINTH, USUAL_FIXTURES } from '@/domain/editing/fixture-defaults';
import { groupBy } from '@/domain/group-by';
import type { ImportJob } from '@/domain/importing/job';
import { compareText, DEFAULT_PEG_PITCH_CM, greatest, isPegboard, pegGridOf } from '@/domain/layout';
import {
  gtinKey,
  MAX_DIMENSION_CM,
  newRow,
  sortKey,
  toCm,
  toLength,
  type Fields,
  type Length,
  type Product,
} from '@/domain/rows';
import { FileError } from '@/domain/sheets';
import { CM_PER_UNIT, type Units } from '@/domain/units';

import type { ListedFixture, ListRow } from './list-row';
import { boardHeightFor, hangOnPegs, standInRow, stocked, type PositionDraft, type Stocked } from './stock';

export interface FixtureDraft {
  fields: Omit<Fields<'fixtures'>, 'segmentId'>;
  /** In walking order. */
  positions: PositionDraft[];
}

export interface SegmentDraft {
  widthCm: number;
  heightCm: number;
  /** From the floor up. */
  fixtures: FixtureDraft[];
}

interface Shelf extends ListedFixture {
  stock: Stocked[];
}

/** Over the tallest pack, to reach in. */
const FINGER_ROOM = toLength(2.5);

function lengthIn(units: Units, amount: number): Length {
  return toLength(amount * CM_PER_UNIT[units]);
}

/** What any of the rows says: a shelf's size may stand on only one of them. */
export function firstSaid<Said extends object>(all: Said[]): Said {
  const said: Record<string, unknown> = {};
  for (const one of all) for (const field in one) said[field] ??= one[field];
  return said as Said;
}

function inLabelOrder<Item>(items: Item[], labelOf: (item: Item) => string): Item[][] {
  const groups = [...groupBy(items, labelOf)].map(([label, group]) => ({ key: sortKey(label), group }));
  return groups.sort((one, other) => compareText(one.key, other.key)).map(({ group }) => group);
}

function shelvesOf(rows: ListRow[], products: ReadonlyMap<string, Product>): Shelf[] {
  const withFixture = rows.filter(({ fixture }) => fixture);
  // Pegs have a board of their own, which stands above the shelves unless it has a number.
  const labelOf = ({ shelf, position }: ListRow): string => (position?.peg ? `${shelf || '~'} pegs` : shelf);
  return inLabelOrder(withFixture, labelOf).map((group) => {
    const listed = group.flatMap(({ position }) => position ?? []).sort((one, other) => one.order - other.order);
    const stock = listed.flatMap((position) => {
      const product = products.get(gtinKey(position.upc));
      return product ? stocked(position, product) : [];
    });
    return { ...firstSaid(group.flatMap(({ fixture }) => fixture ?? [])), stock };
  });
}

function tallestOn({ stock }: Shelf): Length {
  return greatest(stock, ({ height }) => height);
}

/** "Shelf height" is a level over the floor if each shelf then clears the packs under it, and otherwise the room above. */
function withLevels(shelves: Shelf[]): Shelf[] {
  const areLevels = shelves.every((shelf, at) => {
    const below = shelves[at - 1];
    const floor = below ? toLength(below.shelfHeightCm ?? NaN) + Math.max(tallestOn(below), FINGER_ROOM) : 0;
    return toLength(shelf.shelfHeightCm ?? NaN) >= floor;
  });
  if (!areLevels || shelves.length < 2) return shelves;
  return shelves.map((shelf) => ({ ...shelf, yCm: shelf.yCm ?? shelf.shelfHeightCm, shelfHeightCm: undefined }));
}

/** Stands the fixture on `floor` unless the list says where, and tells where the next one can stand. */
function draftFixture(
  shelf: Shelf,
  floor: Length,
  segmentWidthCm: number,
  units: Units,
): FixtureDraft & { ceiling: Length } {
  const { stock, type = 'shelf', xCm = 0 } = shelf;
  const usual = USUAL_FIXTURES[units][type];
  const pegPitchCm = isPegboard(type) ? (shelf.pegPitchCm ?? DEFAULT_PEG_PITCH_CM) : null;
  const boardHeight = pegPitchCm && boardHeightFor(stock, toLength(pegPitchCm));
  const heightCm = shelf.heightCm ?? toCm(boardHeight || lengthIn(units, usual.height));
  const forPacks = stock.length > 0 ? tallestOn(shelf) + FINGER_ROOM : lengthIn(units, usual.below ?? usual.above ?? 0);
  const room = toLength(shelf.shelfHeightCm ?? 0) || forPacks;
  const yCm = shelf.yCm ?? toCm(type === 'bar' ? floor + room : floor);
  const deepest = Math.min(toCm(greatest(stock, ({ depth }) => depth)), MAX_DIMENSION_CM);
  const fields = {
    type,
    xCm,
    yCm,
    widthCm: shelf.widthCm ?? segmentWidthCm,
    heightCm,
    depthCm: shelf.depthCm ?? Math.max(toCm(lengthIn(units, usual.depth)), deepest),
    pegPitchCm,
    text: shelf.text ?? null,
  };

  const height = toLength(heightCm);
  const holdsInside = type === 'bin' || type === 'chest';
  const taken = type === 'shelf' ? height + room : holdsInside ? Math.max(height, room) : height;
  const whole = lengthIn(units, 1);
  return {
    fields,
    positions: pegPitchCm
      ? hangOnPegs(stock, pegGridOf(newRow<'fixtures'>('', { ...fields, segmentId: '' })))
      : standInRow(stock, toLength(fields.widthCm)),
    ceiling: type === 'obstruction' ? floor : Math.ceil((toLength(yCm) + taken) / whole) * whole,
  };
}

/** The segments that one planogram's rows describe, from left to right. Sizes that they leave out are derived. */
export function draftSegments(
  rows: ListRow[],
  products: ReadonlyMap<string, Product>,
  { options: { segmentWidthCm, topShelfFirst }, units }: ImportJob,
): SegmentDraft[] {
  const plinth = lengthIn(units, PLINTH[units]);
  let tallest = plinth;
  const segments = inLabelOrder(rows, ({ segment }) => segment.label).map((group) => {
    const said = firstSaid(group.map(({ segment }) => segment));
    const shelves = shelvesOf(group, products);
    const widest = greatest(shelves, ({ xCm = 0, widthCm }) => (widthCm ? toLength(xCm) + toLength(widthCm) : 0));
    const widthCm = said.widthCm ?? (toCm(widest) || segmentWidthCm);
    if (!widthCm) throw new FileError('noSegmentWidth');

    let floor = plinth;
    const fixtures = withLevels(topShelfFirst ? shelves.reverse() : shelves).map((shelf) => {
      const { ceiling, ...fixture } = draftFixture(shelf, floor, widthCm, units);
      floor = Math.max(floor, ceiling);
      return fixture;
    });
    const highest = greatest(fixtures, ({ fields }) => toLength(fields.yCm) + toLength(fields.heightCm));
    tallest = Math.max(tallest, floor, highest);
    return { widthCm, heightCm: said.heightCm && Math.max(said.heightCm, toCm(highest)), fixtures };
  });
  return segments.map((segment) => ({ ...segment, heightCm: segment.heightCm ?? toCm(tallest) }));
}
