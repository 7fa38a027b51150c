import { makeEqual } from '@/domain/compare';
import { added, changeSet, updated, type ChangeSet, type NewId, type RowChange } from '@/domain/editing/change-set';
import { greatest, planOf, sum, withChanges, type Plan } from '@/domain/layout';
import { newRow, toCm, toLength, type Fields, type PlanogramRows, type Product } from '@/domain/rows';

import type { SegmentDraft } from './draft';

type Heading = Omit<Fields<'planograms'>, 'widthCm' | 'heightCm'>;

/** A new planogram as drafted. */
export function rowsOf(heading: Heading, drafts: SegmentDraft[], products: Product[], newId: NewId): PlanogramRows {
  const widthCm = toCm(sum(drafts, (draft) => toLength(draft.widthCm)));
  const heightCm = greatest(drafts, (draft) => draft.heightCm);
  const planogram = newRow<'planograms'>(newId(), { ...heading, widthCm, heightCm });
  const rows: PlanogramRows = { planogram, segments: [], fixtures: [], positions: [], products };
  let x = 0;
  for (const [index, { fixtures, ...size }] of drafts.entries()) {
    const segment = newRow<'segments'>(newId(), { ...size, planogramId: planogram.id, index, xCm: toCm(x) });
    rows.segments.push(segment);
    x += toLength(size.widthCm);
    for (const { fields, positions } of fixtures) {
      const fixture = newRow<'fixtures'>(newId(), { ...fields, segmentId: segment.id });
      rows.fixtures.push(fixture);
      for (const one of positions) rows.positions.push(newRow<'positions'>(newId(), { fixtureId: fixture.id, ...one }));
    }
  }
  return rows;
}

function changesTo(current: Plan, target: Plan): RowChange[] {
  const between = (one: Plan, other: Plan): RowChange[] => makeEqual(one, other, (id) => id);
  const changes = between(current, target);
  if (changes.length === 0 || changes.some(({ incidental }) => !incidental)) return changes;
  // Stored places may differ from the drawn ones, which are what a list has.
  const asDrawn = withChanges(current, between(current, current));
  return between(asDrawn, target).length > 0 ? changes : [];
}

/** The one action that adds `rows`, or makes `earlier` like them. What stays or moves keeps its id, and so its photos. */
export function layOver(earlier: PlanogramRows | null, rows: PlanogramRows): ChangeSet {
  const action = { verb: 'import', table: 'planograms', rowId: (earlier ?? rows).planogram.id } as const;
  if (!earlier) {
    const inside = (['segments', 'fixtures', 'positions'] as const).flatMap((table) =>
      rows[table].map((row) => added(table, row)),
    );
    return changeSet(action, [added('planograms', rows.planogram), ...inside]);
  }
  const { category, status, widthCm, heightCm } = rows.planogram;
  const inside = changesTo(planOf(earlier), planOf(rows)).filter(({ table }) => table !== 'planograms');
  return changeSet(action, [
    updated('planograms', earlier.planogram, { category, status, widthCm, heightCm }),
    ...inside,
  ]);
}
