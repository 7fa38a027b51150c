import {
  addressOf,
  boxInPlan,
  topOf,
  type FixturePlace,
  type Place,
  type Plan,
  type PositionPlace,
  type SegmentLayout,
} from '@/domain/layout';

import {
  differsIn,
  fieldsOf,
  FIXTURE_BUILD,
  SEGMENT_SIZE,
  STANCE,
  type Difference,
  type FixtureSide,
  type PositionSide,
  type ProductDifference,
  type SegmentSide,
  type Side,
} from './difference';
import { matchPlans } from './match';
import type { Pair } from './pairing';

const FACINGS = { facingsWide: true, facingsHigh: true, facingsDeep: true } as const;

function sideAt(plan: Plan, place: Place, id: string): Side {
  return { id, address: addressOf(plan, place), box: boxInPlan(place) };
}

function segmentSide(plan: Plan, segment: SegmentLayout): SegmentSide {
  return { ...sideAt(plan, { segment }, segment.segment.id), ...fieldsOf(segment.segment, SEGMENT_SIZE) };
}

function fixtureSide(plan: Plan, place: FixturePlace): FixtureSide {
  const { fixture } = place.fixture;
  return { ...sideAt(plan, place, fixture.id), ...fieldsOf(fixture, FIXTURE_BUILD) };
}

function positionSide(plan: Plan, place: PositionPlace): PositionSide {
  const { position } = place.position;
  return { ...sideAt(plan, place, position.id), ...fieldsOf(position, STANCE) };
}

function productAt({ position: { product } }: PositionPlace): ProductDifference['product'] {
  return { id: product.id, upc: product.upc, name: product.name };
}

function inWalkingOrder(one: Place, other: Place): number {
  const height = ({ fixture }: Place): number => (fixture ? topOf(fixture) : Number.MAX_SAFE_INTEGER);
  const along = ({ fixture, position }: Place): number => (position ? (fixture?.positions.indexOf(position) ?? 0) : -1);
  return (
    one.segment.x - other.segment.x ||
    height(other) - height(one) ||
    (one.fixture?.x ?? 0) - (other.fixture?.x ?? 0) ||
    along(one) - along(other)
  );
}

/**
 * What leads from one plan to the other, in walking order. Items are matched by product and place, so the plans
 * need share no id. On a shelf a place is a turn in the row: sliding along it is no difference.
 */
export function differencesBetween(from: Plan, to: Plan): Difference[] {
  const { segments, fixtures, stayed, others } = matchPlans(from, to);
  const found: { place: Place; difference: Difference }[] = [];
  const note = (place: Place, difference: Difference): void => void found.push({ place, difference });

  for (const segment of segments.from)
    note({ segment }, { kind: 'segment', from: segmentSide(from, segment), to: null });
  for (const segment of segments.to) note({ segment }, { kind: 'segment', from: null, to: segmentSide(to, segment) });
  for (const pair of segments.pairs) {
    if (!differsIn(SEGMENT_SIZE, pair.from.segment, pair.to.segment)) continue;
    note({ segment: pair.to }, { kind: 'segment', from: segmentSide(from, pair.from), to: segmentSide(to, pair.to) });
  }

  for (const place of fixtures.from) note(place, { kind: 'fixture', from: fixtureSide(from, place), to: null });
  for (const place of fixtures.to) note(place, { kind: 'fixture', from: null, to: fixtureSide(to, place) });
  for (const pair of fixtures.pairs) {
    if (!differsIn(FIXTURE_BUILD, pair.from.fixture.fixture, pair.to.fixture.fixture)) continue;
    note(pair.to, { kind: 'fixture', from: fixtureSide(from, pair.from), to: fixtureSide(to, pair.to) });
  }

  for (const place of others.from) {
    note(place, { kind: 'removed', product: productAt(place), from: positionSide(from, place), to: null });
  }
  for (const place of others.to) {
    note(place, { kind: 'added', product: productAt(place), from: null, to: positionSide(to, place) });
  }
  const noteChange = (kind: 'moved' | 'facings' | 'turned', pair: Pair<PositionPlace>): void => {
    const sides = { from: positionSide(from, pair.from), to: positionSide(to, pair.to) };
    note(pair.to, { kind, product: productAt(pair.to), ...sides });
  };
  for (const pair of others.pairs) noteChange('moved', pair);
  for (const pair of [...stayed, ...others.pairs]) {
    const [was, is] = [pair.from.position.position, pair.to.position.position];
    if (was.orientation !== is.orientation) noteChange('turned', pair);
    if (differsIn(FACINGS, was, is)) noteChange('facings', pair);
  }

  return found.sort((one, other) => inWalkingOrder(one.place, other.place)).map(({ difference }) => difference);
}
