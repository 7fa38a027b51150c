import type { Row, TableName } from '@/domain/rows';

import { shifted } from './geometry';
import type { Box, FixtureLayout, ItemRef, Plan, PlanRows, PositionLayout, SegmentLayout } from './types';

export interface FixturePlace {
  segment: SegmentLayout;
  fixture: FixtureLayout;
}

export interface PositionPlace extends FixturePlace {
  position: PositionLayout;
}

/** An item with all that it lives in. */
export type Place = Pick<PositionPlace, 'segment'> & Partial<PositionPlace>;

export function findSegment(plan: Plan, id: string | undefined): SegmentLayout | null {
  return plan.segments.find(({ segment }) => segment.id === id) ?? null;
}

export function findFixture(plan: Plan, id: string): FixturePlace | null {
  const segment = findSegment(plan, plan.rows.fixtures.get(id)?.segmentId);
  const fixture = segment?.fixtures.find((layout) => layout.fixture.id === id);
  return segment && fixture ? { segment, fixture } : null;
}

export function findPosition(plan: Plan, id: string): PositionPlace | null {
  const row = plan.rows.positions.get(id);
  const place = row && findFixture(plan, row.fixtureId);
  const position = place?.fixture.positions.find((layout) => layout.position.id === id);
  return place && position ? { ...place, position } : null;
}

export function findItem(plan: Plan, { kind, id }: ItemRef): Place | null {
  if (kind === 'position') return findPosition(plan, id);
  if (kind === 'fixture') return findFixture(plan, id);
  const segment = findSegment(plan, id);
  return segment && { segment };
}

export function rowIn({ planogram, rows }: Plan, table: TableName, id: string): Row | null {
  if (table === 'planograms') return planogram.id === id ? planogram : null;
  return table in rows ? (rows[table as keyof PlanRows].get(id) ?? null) : null;
}

/** What `id` names in this plan, if anything. */
export function itemWithId({ rows }: Plan, id: string): ItemRef | null {
  if (rows.positions.has(id)) return { kind: 'position', id };
  if (rows.fixtures.has(id)) return { kind: 'fixture', id };
  return rows.segments.has(id) ? { kind: 'segment', id } : null;
}

/** The item's box relative to the planogram. */
export function boxInPlan({ segment, fixture, position }: Place): Box {
  if (!fixture) return shifted(segment, { x: 0, y: 0 });
  const fixtureInPlan = shifted(fixture, segment);
  return position ? shifted(position, fixtureInPlan) : fixtureInPlan;
}

/** In walking order: segment by segment from the left, and each from the top down. */
export function walkFixtures(plan: Plan): FixturePlace[] {
  return plan.segments.flatMap((segment) => segment.fixtures.map((fixture) => ({ segment, fixture })));
}

export function walkPositions(plan: Plan): PositionPlace[] {
  return walkFixtures(plan).flatMap((place) => place.fixture.positions.map((position) => ({ ...place, position })));
}

/** The position after or before `id` in walking order, going round at the ends. */
export function neighbourOf(plan: Plan, id: string, step: 1 | -1): string | null {
  const all = plan.segments.flatMap((segment) => segment.fixtures.flatMap((fixture) => fixture.positions));
  const at = all.findIndex(({ position }) => position.id === id);
  return at < 0 ? null : (all[(at + step + all.length) % all.length]?.position.id ?? null);
}
