import { added, updated, type NewId } from '@/domain/editing/change-set';
import { usualFixture } from '@/domain/editing/fixture-defaults';
import { createPlanogram } from '@/domain/editing/planograms';
import { accept, GONE, refuse, refuseIfFull, type EditResult } from '@/domain/editing/result';
import { groupBy } from '@/domain/group-by';
import { findSegment, greatest, planOf, type FixtureLayout, type Plan, type SegmentLayout } from '@/domain/layout';
import { newRow, toCm, toLength, type Fields, type Length, type Planogram, type Segment } from '@/domain/rows';
import type { Units } from '@/domain/units';

export const MOST_SHELVES = 20;

/** Heights that a tape measure shows: a millimetre, or an eighth of an inch. */
const STEP: Record<Units, Length> = { cm: toLength(0.1), in: toLength(2.54 / 8) };

const NO_ROOM = refuse({ code: 'invalid', params: { field: 'shelfCount', problem: 'shelvesTooClose' } });

/** The heights of `count` shelves from `bottom` up, each with the same room above it. Null if that is none. */
function evenHeights(count: number, bottom: Length, top: Length, thickness: Length, units: Units): Length[] | null {
  const pitch = Math.floor((top - bottom) / count / STEP[units]) * STEP[units];
  return pitch > thickness ? Array.from({ length: count }, (_, level) => bottom + level * pitch) : null;
}

export interface Shelving {
  segmentCount: number;
  shelfCount: number;
}

/** A planogram whose segments each have `shelfCount` evenly spaced shelves. */
export function createShelving(
  fields: Fields<'planograms'>,
  { segmentCount, shelfCount }: Shelving,
  newId: NewId,
  units: Units,
): EditResult {
  const created = createPlanogram(fields, newId, segmentCount, units);
  if (!created.ok || shelfCount === 0) return created;
  const { action, changes } = created.changeSet;
  const [planogram, ...segments] = changes.map(({ after }) => after) as [Planogram, ...Segment[]];
  const bare = planOf({ planogram, segments, fixtures: [], positions: [], products: [] });

  const shelves: Fields<'fixtures'>[] = [];
  for (const segment of bare.segments) {
    const lowest = usualFixture(segment, 'shelf', units);
    const heights = evenHeights(shelfCount, toLength(lowest.yCm), segment.height, toLength(lowest.heightCm), units);
    if (!heights) return NO_ROOM;
    shelves.push(...heights.map((y) => ({ ...lowest, yCm: toCm(y) })));
  }
  const additions = shelves.map((shelf) => added('fixtures', newRow<'fixtures'>(newId(), shelf)));
  return refuseIfFull(bare, shelves.length) ?? accept(action, [...changes, ...additions]);
}

export function shelvesOf(segment: SegmentLayout): FixtureLayout[] {
  return segment.fixtures.filter(({ fixture }) => fixture.type === 'shelf');
}

/** How high a shelf may rise: to the next fixture of another type, or what hangs from it, or else to the segment's top. */
function ceilingOver(shelf: FixtureLayout, segment: SegmentLayout): Length {
  const above = segment.fixtures.filter(
    ({ fixture, y }) => !['shelf', 'obstruction'].includes(fixture.type) && y > shelf.y,
  );
  return Math.min(segment.height, ...above.map(({ y, positions }) => y - greatest(positions, (item) => -item.y)));
}

/** The lowest shelf of each run stays, shelves at one height stay level, and none passes another fixture. */
export function spaceEvenly(plan: Plan, segmentId: string, units: Units): EditResult {
  const segment = findSegment(plan, segmentId);
  if (!segment) return GONE;
  const changes = [];
  for (const [ceiling, run] of groupBy(shelvesOf(segment), (shelf) => ceilingOver(shelf, segment))) {
    const levels = [...new Set(run.map(({ y }) => y))].sort((one, other) => one - other);
    if (levels.length < 2) continue;
    const thickness = greatest(run, ({ height }) => height);
    const heights = evenHeights(levels.length, Math.min(...levels), ceiling, thickness, units);
    if (!heights) return NO_ROOM;
    for (const { fixture, y } of run) {
      changes.push(updated('fixtures', fixture, { yCm: toCm(heights[levels.indexOf(y)] ?? y) }));
    }
  }
  return accept({ verb: 'edit', table: 'segments', rowId: segmentId }, changes);
}
