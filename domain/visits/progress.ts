import { sideOf, type Difference } from '@/domain/compare';
import { findPosition, itemAt, itemWithId, sum, type ItemRef, type Plan } from '@/domain/layout';

/** The ids of the positions, in walking order. */
export function routeOf(plan: Plan): string[] {
  return plan.segments.flatMap(({ fixtures }) =>
    fixtures.flatMap(({ positions }) => positions.map(({ position }) => position.id)),
  );
}

/** From 1, or 0 if `id` is no position. It lists no position, so it is cheap enough for every tap. */
export function numberOnRoute(plan: Plan, id: string): number {
  const place = findPosition(plan, id);
  if (!place) return 0;
  const fixtures = plan.segments.flatMap((segment) => segment.fixtures);
  const passed = sum(fixtures.slice(0, fixtures.indexOf(place.fixture)), ({ positions }) => positions.length);
  return passed + place.fixture.positions.indexOf(place.position) + 1;
}

/** The first of `route` after `from` that is still open, going round at the end. Without `from`, the first of all. */
export function nextOpen<Stop>(route: readonly Stop[], from: unknown, isOpen: (stop: Stop) => boolean): Stop | null {
  const at = route.findIndex((stop) => stop === from);
  return [...route.slice(at + 1), ...route.slice(0, Math.max(0, at))].find(isOpen) ?? null;
}

/** What to look at for a difference: its item, or what now stands where that was. */
export function itemShowing(plan: Plan, difference: Difference): ItemRef | null {
  const { id, box } = sideOf(difference);
  const foot = { x: Math.min(box.x + box.width / 2, plan.width), y: Math.min(box.y + 1, plan.height) };
  return itemWithId(plan, id) ?? itemAt(plan, foot, box.width);
}

/** The published facings of each position that `differences`, from the published plan to `shelf`, do not call added. */
export function plannedFacings(shelf: Plan, differences: readonly Difference[]): Map<string, number> {
  const planned = new Map([...shelf.rows.positions].map(([id, { facingsWide }]) => [id, facingsWide]));
  for (const { kind, from, to } of differences) {
    if (kind === 'added') planned.delete(to.id);
    if (kind === 'facings') planned.set(to.id, from.facingsWide);
  }
  return planned;
}
