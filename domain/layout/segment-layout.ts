import { holdsPositions, toLength, type Fixture, type Length, type Position, type Segment } from '@/domain/rows';

import { layOutFixture, type Stock, type Surroundings } from './fixture-layout';
import { compareText, fixtureBox, isPegboard, topOf } from './geometry';
import { withOverlaps } from './overlaps';
import type { FixtureLayout, PlanRows, SegmentLayout } from './types';

/** A planogram's rows, and each row's children by its id. */
export interface Family {
  rows: PlanRows;
  fixturesOf: ReadonlyMap<string, Fixture[]>;
  positionsOf: ReadonlyMap<string, Position[]>;
}

/** Keeps the earlier object when the new one says the same, so that the screen can skip it. */
function keptIfEqual<T extends object>(earlier: T | undefined, fresh: T): T {
  if (!earlier) return fresh;
  for (const key in fresh) {
    if (earlier[key] !== fresh[key]) return fresh;
  }
  return earlier;
}

function keptIfSameItems<T>(earlier: readonly T[] | undefined, fresh: readonly T[]): readonly T[] {
  return earlier?.length === fresh.length && fresh.every((item, at) => item === earlier[at]) ? earlier : fresh;
}

function stockOf(fixture: Fixture, { rows, positionsOf }: Family): Stock[] {
  const stock: Stock[] = [];
  for (const position of positionsOf.get(fixture.id) ?? []) {
    const product = rows.products.get(position.productId);
    if (product) stock.push({ position, product });
  }
  return stock;
}

function hasSameStock(layout: FixtureLayout, { rows, positionsOf }: Family): boolean {
  return (
    layout.positions.length === (positionsOf.get(layout.fixture.id)?.length ?? 0) &&
    layout.positions.every(
      ({ position, product }) =>
        rows.positions.get(position.id) === position && rows.products.get(product.id) === product,
    )
  );
}

function sharedWith(earlier: FixtureLayout | undefined, fresh: FixtureLayout): FixtureLayout {
  if (!earlier || earlier === fresh) return fresh;
  const known = new Map(earlier.positions.map((item) => [item.position.id, item]));
  const positions = fresh.positions.map((item) => keptIfEqual(known.get(item.position.id), item));
  return keptIfEqual(earlier, { ...fresh, positions: keptIfSameItems(earlier.positions, positions) });
}

function surroundingsOf(fixtures: readonly Fixture[], segmentHeight: Length): Surroundings {
  return {
    segmentHeight,
    fixtures: fixtures.filter(({ type }) => type !== 'obstruction').map(fixtureBox),
    ledges: fixtures.filter(({ type }) => holdsPositions(type) && !isPegboard(type)).map(fixtureBox),
    obstructions: fixtures.filter(({ type }) => type === 'obstruction').map(fixtureBox),
  };
}

function fromTheTop(one: FixtureLayout, other: FixtureLayout): number {
  return topOf(other) - topOf(one) || one.x - other.x || compareText(one.fixture.id, other.fixture.id);
}

/** Lays out only the fixtures whose rows or surroundings differ from those of `earlier`. */
export function layOutSegment(segment: Segment, x: Length, family: Family, earlier?: SegmentLayout): SegmentLayout {
  const height = toLength(segment.heightCm);
  const fixtures = family.fixturesOf.get(segment.id) ?? [];
  const known = new Map(earlier?.fixtures.map((layout) => [layout.fixture.id, layout]));
  const sameSurroundings =
    earlier?.height === height &&
    known.size === fixtures.length &&
    fixtures.every((fixture) => known.get(fixture.id)?.fixture === fixture);

  let around: Surroundings | undefined;
  const apart = fixtures.map((fixture) => {
    const before = known.get(fixture.id);
    if (before && sameSurroundings && hasSameStock(before, family)) return before;
    around ??= surroundingsOf(fixtures, height);
    return layOutFixture(fixture, stockOf(fixture, family), around);
  });
  const layouts = withOverlaps(apart).map((layout) => sharedWith(known.get(layout.fixture.id), layout));
  return keptIfEqual(earlier, {
    segment,
    x,
    y: 0,
    width: toLength(segment.widthCm),
    height,
    fixtures: keptIfSameItems(earlier?.fixtures, layouts.sort(fromTheTop)),
  });
}
