import {
  addressOf,
  type Address,
  walkFixtures,
  withChanges,
  type FixtureLayout,
  type FixturePlace,
  type ItemRef,
  type Place,
  type Plan,
  type PositionLayout,
} from '@/domain/layout';
import { toCm, type Product } from '@/domain/rows';

export interface Warning {
  code: 'overflow' | 'tooDeep' | 'tooTall' | 'obstructed' | 'clash' | 'collision' | 'overlap';
  /** By how much, for the codes that have an amount; otherwise 0. */
  cm: number;
}

export interface PlacedWarning extends Warning {
  item: ItemRef;
  place: Place & FixturePlace;
}

export function positionWarnings(item: PositionLayout): Warning[] {
  const warnings: Warning[] = [];
  if (item.clashes) warnings.push({ code: 'clash', cm: 0 });
  if (item.collides) warnings.push({ code: 'collision', cm: 0 });
  if (item.tooDeepBy > 0) warnings.push({ code: 'tooDeep', cm: toCm(item.tooDeepBy) });
  if (item.tooTallBy > 0) warnings.push({ code: 'tooTall', cm: toCm(item.tooTallBy) });
  if (item.obstructed) warnings.push({ code: 'obstructed', cm: 0 });
  return warnings;
}

export function fixtureWarnings({ overflow, overlaps }: FixtureLayout): Warning[] {
  const warnings: Warning[] = [];
  if (overflow > 0) warnings.push({ code: 'overflow', cm: toCm(overflow) });
  if (overlaps) warnings.push({ code: 'overlap', cm: 0 });
  return warnings;
}

/** Drawn in red and counted on the canvas, as against a caution. */
export function isFault({ code }: Warning): boolean {
  return code === 'overflow' || code === 'overlap' || code === 'clash' || code === 'collision';
}

/** Every warning of the planogram, in walking order. */
export function planWarnings(plan: Plan): PlacedWarning[] {
  const found: PlacedWarning[] = [];
  for (const place of walkFixtures(plan)) {
    const { fixture, positions } = place.fixture;
    for (const warning of fixtureWarnings(place.fixture)) {
      found.push({ ...warning, item: { kind: 'fixture', id: fixture.id }, place });
    }
    for (const position of positions) {
      for (const warning of positionWarnings(position)) {
        found.push({ ...warning, item: { kind: 'position', id: position.position.id }, place: { ...place, position } });
      }
    }
  }
  return found;
}

export interface Misfit extends Warning {
  address: Address;
}

/** The warnings that new sizes of products would bring to a planogram, or make worse. */
export function misfitsAfter(plan: Plan, resized: readonly Product[]): Misfit[] {
  const keyOf = ({ item, code }: PlacedWarning): string => `${item.id} ${code}`;
  const before = new Map(planWarnings(plan).map((warning) => [keyOf(warning), warning.cm]));
  const next = withChanges(plan, [], resized);
  return planWarnings(next)
    .filter((warning) => warning.cm > (before.get(keyOf(warning)) ?? -1))
    .map(({ code, cm, place }) => ({ code, cm, address: addressOf(next, place) }));
}
