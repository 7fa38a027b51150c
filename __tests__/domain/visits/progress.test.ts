import fc from 'fast-check';

import { differencesBetween } from '@/domain/compare';
import { planOf } from '@/domain/layout';
import { id } from '@/domain/rows/values';
import { differencesOf, nextOpen, numberOnRoute, plannedFacings, routeOf, stepsOf } from '@/domain/visits';
import { derivedId } from '@/domain/visits/derived-id';

import { aFixture } from '../../support/rows';
import { aResetWaiting } from '../../support/visits';

test('the walk goes round to what was skipped, and never stays where it is', () => {
  const route = ['a', 'b', 'c'];
  expect(nextOpen(route, null, () => true)).toBe('a');
  expect(nextOpen(route, 'c', (stop) => stop !== 'a')).toBe('b');
  expect(nextOpen(route, 'b', (stop) => stop === 'b')).toBeNull();
  expect(nextOpen([0, 1], 1, () => true)).toBe(0);
});

test('a position is numbered by its place on the route', () => {
  const { shelf } = aResetWaiting();
  const above = aFixture({ segmentId: shelf.segments[0].id, yCm: 120 });
  shelf.fixtures.push(above);
  shelf.positions[2].fixtureId = above.id;
  const plan = planOf(shelf);
  expect([...routeOf(plan), above.id].map((stop) => numberOnRoute(plan, stop))).toEqual([1, 2, 3, 0]);
});

test('the plan gives its count for each position that it has too', () => {
  const { shelf, source } = aResetWaiting();
  const planned = plannedFacings(planOf(shelf), differencesBetween(planOf(source), planOf(shelf)));
  expect(shelf.positions.map((position) => planned.get(position.id))).toEqual([3, undefined, 1]);
});

test('deriving again gives a valid id that is new again', () => {
  const derivesNewIds = fc.property(fc.uuid(), fc.uuid(), (first, salt) => {
    const second = derivedId(first, salt);
    expect(new Set([first, second, derivedId(second, salt)].map((one) => id.parse(one))).size).toBe(3);
  });
  fc.assert(derivesNewIds, { seed: 1 });
});

test.each(['{', '[{"kind":"added"}]'])('damaged text %s reads as nothing', (text) => {
  expect([differencesOf({ differences: text }), stepsOf({ steps: text })]).toEqual([null, []]);
});
