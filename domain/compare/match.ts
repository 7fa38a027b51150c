import {
  addressOf,
  isPegboard,
  sum,
  walkFixtures,
  walkPositions,
  type FixtureLayout,
  type FixturePlace,
  type Plan,
  type PositionPlace,
  type SegmentLayout,
} from '@/domain/layout';

import { fieldsOf, FIXTURE_BUILD } from './difference';
import { heaviestRun, pairBy, pairCheapest, unpaired, withPairs, zip, type Pair, type Pairing } from './pairing';

/** Which items of two plans are the same thing on the shelf. Ids play no part. */
export interface Match {
  segments: Pairing<SegmentLayout>;
  fixtures: Pairing<FixturePlace>;
  /** Positions that keep their place. */
  stayed: Pair<PositionPlace>[];
  /** Among the others, the pairs have moved. */
  others: Pairing<PositionPlace>;
}

const productKey = ({ position }: PositionPlace): string => position.product.id;

function stanceKey({ position: { position } }: Pick<PositionPlace, 'position'>): string {
  return `${position.productId} ${position.facingsWide} ${position.facingsHigh} ${position.facingsDeep} ${position.orientation}`;
}

function productsOn(fixtures: readonly FixtureLayout[]): string[] {
  return fixtures.flatMap(({ positions }) => positions.map(({ product }) => product.id));
}

function sharedProducts(one: readonly FixtureLayout[], other: readonly FixtureLayout[]): number {
  const held = new Set(productsOn(one));
  return productsOn(other).filter((id) => held.delete(id)).length;
}

/** Segments pair in order. Where one plan has more, they are taken as one block, put where it disturbs least. */
function matchSegments(from: readonly SegmentLayout[], to: readonly SegmentLayout[]): Pairing<SegmentLayout> {
  const count = Math.min(from.length, to.length);
  const fromLeft = zip(from, to);
  const fromRight = zip(from.slice(from.length - count), to.slice(to.length - count));
  const likeness = (pair: Pair<SegmentLayout>): number =>
    2 * sharedProducts(pair.from.fixtures, pair.to.fixtures) + Number(pair.from.width === pair.to.width);
  let best = { at: 0, gain: 0 };
  let gain = 0;
  zip(fromLeft, fromRight).forEach((ways, at) => {
    gain += likeness(ways.from) - likeness(ways.to);
    if (gain >= best.gain) best = { at: at + 1, gain };
  });
  return withPairs(unpaired(from, to), [...fromLeft.slice(0, best.at), ...fromRight.slice(best.at)]);
}

const spotKey = ({ fixture }: FixturePlace): string => `${fixture.fixture.type} ${fixture.x} ${fixture.y}`;

function wholeKey({ fixture }: FixturePlace): string {
  const stock = fixture.positions.map((position) => `${stanceKey({ position })} ${position.x} ${position.y}`);
  return JSON.stringify([fieldsOf(fixture.fixture, FIXTURE_BUILD), stock.sort()]);
}

/** A fixture that left its spot is the one of its type that shares the most products, and then the nearest. */
function costOfMoving({ from: { fixture: from }, to: { fixture: to } }: Pair<FixturePlace>): number {
  if (from.fixture.type !== to.fixture.type) return Infinity;
  const distance = Math.abs(from.x - to.x) + Math.abs(from.y - to.y);
  return -sharedProducts([from], [to]) - 1 / (1 + distance);
}

function positionsOf(place: FixturePlace): PositionPlace[] {
  return place.fixture.positions.map((position) => ({ ...place, position }));
}

function equalStart(from: readonly PositionPlace[], to: readonly PositionPlace[]): Pair<PositionPlace>[] {
  const pairs = zip(from, to);
  const end = pairs.findIndex((pair) => stanceKey(pair.from) !== stanceKey(pair.to));
  return end < 0 ? pairs : pairs.slice(0, end);
}

/** In a row only the order counts. As many as possible stay and, given the choice, those that slid least. */
function stayersInRow(from: PositionPlace[], to: PositionPlace[]): Pair<PositionPlace>[] {
  const left = equalStart(from, to);
  const right = equalStart(from.slice(left.length).reverse(), to.slice(left.length).reverse());
  const between = (row: PositionPlace[]): PositionPlace[] => row.slice(left.length, row.length - right.length);
  const { pairs } = pairBy(unpaired(between(from), between(to)), stanceKey, productKey);
  const slide = (pair: Pair<PositionPlace>): number => Math.abs(pair.from.position.x - pair.to.position.x);
  const allSlides = 1 + sum(pairs, slide);
  const middle = heaviestRun(
    pairs.sort((one, other) => one.to.position.x - other.to.position.x),
    (pair) => pair.from.position.x,
    (pair) => allSlides - slide(pair),
  );
  return [...left, ...middle, ...right];
}

function stayersOn(plans: Pair<Plan>, fixtures: Pair<FixturePlace>): Pair<PositionPlace>[] {
  const [from, to] = [positionsOf(fixtures.from), positionsOf(fixtures.to)];
  if (!isPegboard(fixtures.from.fixture.fixture.type)) return stayersInRow(from, to);
  const pegsOf = (plan: Plan, places: PositionPlace[]): [PositionPlace, string][] =>
    places.map((place) => [place, JSON.stringify(addressOf(plan, place).position)]);
  const pegs = new Map([...pegsOf(plans.from, from), ...pegsOf(plans.to, to)]);
  return pairBy(
    unpaired(from, to),
    (place) => `${pegs.get(place)} ${stanceKey(place)}`,
    (place) => `${pegs.get(place)} ${productKey(place)}`,
  ).pairs;
}

function fixturesOf(segment: SegmentLayout): FixturePlace[] {
  return segment.fixtures.map((fixture) => ({ segment, fixture }));
}

function matchFixtures({ from, to }: Pair<SegmentLayout>): Pair<FixturePlace>[] {
  return pairCheapest(pairBy(unpaired(fixturesOf(from), fixturesOf(to)), wholeKey, spotKey), costOfMoving).pairs;
}

function leftOver<Item>(all: Pair<Item[]>, pairs: Pair<Item>[], layoutOf: (item: Item) => object): Pair<Item[]> {
  const rest = (side: keyof Pair<Item>): Item[] => {
    const paired = new Set(pairs.map((pair) => layoutOf(pair[side])));
    return all[side].filter((item) => !paired.has(layoutOf(item)));
  };
  return { from: rest('from'), to: rest('to') };
}

export function matchPlans(from: Plan, to: Plan): Match {
  const segments = matchSegments(from.segments, to.segments);
  const fixtures = segments.pairs.flatMap(matchFixtures);
  const stayed = fixtures.flatMap((pair) => stayersOn({ from, to }, pair));
  const loose = leftOver({ from: walkPositions(from), to: walkPositions(to) }, stayed, ({ position }) => position);
  return {
    segments,
    fixtures: {
      pairs: fixtures,
      ...leftOver({ from: walkFixtures(from), to: walkFixtures(to) }, fixtures, ({ fixture }) => fixture),
    },
    stayed,
    others: pairBy(unpaired(loose.from, loose.to), stanceKey, productKey),
  };
}
