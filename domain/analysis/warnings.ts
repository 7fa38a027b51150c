import {
  walkFixtures,
  type FixturePlace,
  type ItemRef,
  type Place,
  type Plan,
  type PositionLayout,
} from '@/domain/layout';
import { toCm } from '@/domain/rows';

export interface Warning {
  code: 'overflow' | 'tooDeep' | 'tooTall' | 'obstructed' | 'clash';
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
  if (item.tooDeepBy > 0) warnings.push({ code: 'tooDeep', cm: toCm(item.tooDeepBy) });
  if (item.tooTallBy > 0) warnings.push({ code: 'tooTall', cm: toCm(item.tooTallBy) });
  if (item.obstructed) warnings.push({ code: 'obstructed', cm: 0 });
  return warnings;
}

/** Every warning of the planogram, in walking order. */
export function planWarnings(plan: Plan): PlacedWarning[] {
  const found: PlacedWarning[] = [];
  for (const place of walkFixtures(plan)) {
    const { fixture, overflow, positions } = place.fixture;
    if (overflow > 0) {
      found.push({ code: 'overflow', cm: toCm(overflow), item: { kind: 'fixture', id: fixture.id }, place });
    }
    for (const position of positions) {
      for (const warning of positionWarnings(position)) {
        found.push({ ...warning, item: { kind: 'position', id: position.position.id }, place: { ...place, position } });
      }
    }
  }
  return found;
}
