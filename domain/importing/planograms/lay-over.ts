import {
  added,
  changeSet,
  removed,
  updated,
  type ChangeSet,
  type NewId,
  type RowChange,
} from '@/domain/editing/change-set';
import { fixturesInListOrder } from '@/domain/exporting/positions';
import { groupBy } from '@/domain/group-by';
import {
  greatest,
  isPegboard,
  planOf,
  sum,
  topOf,
  type FixtureLayout,
  type Plan,
  type SegmentLayout,
} from '@/domain/layout';
import {
  newRow,
  sameFields,
  toCm,
  toLength,
  type Fields,
  type PlanogramRows,
  type Row,
  type TableName,
} from '@/domain/rows';

import type { FixtureDraft, SegmentDraft } from './draft';

type Heading = Omit<Fields<'planograms'>, 'widthCm' | 'heightCm'>;

/** Hands out the earlier items of each kind in their order, each once. */
function pool<Item>(items: readonly Item[], kindOf: (item: Item) => string): (kind: string) => Item | undefined {
  const groups = groupBy(items, kindOf);
  return (kind) => groups.get(kind)?.shift();
}

/** Stored places may differ from the drawn ones, which are what a list has. */
function isDrawnAs({ fixture, positions }: FixtureLayout, draft: FixtureDraft): boolean {
  const isAlike = positions.every((item, at) => {
    const drawn = { ...item.position, xCm: toCm(item.x), yCm: isPegboard(fixture.type) ? toCm(topOf(item)) : 0 };
    return sameFields('positions', drawn, { ...draft.positions[at], fixtureId: fixture.id });
  });
  return isAlike && positions.length === draft.positions.length && fixture.widthCm === draft.fields.widthCm;
}

function removalsFrom(plan: Plan, kept: PlanogramRows): RowChange[] {
  return (['positions', 'fixtures', 'segments'] as const).flatMap((table) => {
    const ids = new Set(kept[table].map(({ id }) => id));
    return [...plan.rows[table].values()].filter(({ id }) => !ids.has(id)).map((row) => removed(table, row));
  });
}

/** The one action that makes `earlier` as drafted. Whatever stays keeps its id, and so its photos. */
export function layOver(
  earlier: PlanogramRows | null,
  heading: Heading,
  drafts: SegmentDraft[],
  newId: NewId,
): { rows: PlanogramRows; changeSet: ChangeSet } {
  const plan = earlier && planOf(earlier);
  const changes: RowChange[] = [];
  function put<T extends TableName>(table: T, before: Row<T> | undefined, fields: Fields<T>): Row<T> {
    const after = (before ? { ...before, ...fields } : newRow(newId(), fields)) as Row<T>;
    changes.push(before ? updated(table, before, after) : added(table, after));
    return after;
  }

  const widthCm = toCm(sum(drafts, (draft) => toLength(draft.widthCm)));
  const heightCm = greatest(drafts, (draft) => draft.heightCm);
  const planogram = put('planograms', plan?.planogram, { ...heading, widthCm, heightCm });
  const rows: PlanogramRows = { planogram, segments: [], fixtures: [], positions: [], products: [] };

  function putFixture(segmentId: string, draft: FixtureDraft, before: FixtureLayout | undefined): void {
    const fixture = put('fixtures', before?.fixture, { ...draft.fields, segmentId });
    const held = before?.positions.map(({ position }) => position) ?? [];
    const take = pool(held, ({ productId }) => productId);
    rows.fixtures.push(fixture);
    rows.positions.push(
      ...(before && isDrawnAs(before, draft)
        ? held
        : draft.positions.map((fields) =>
            put('positions', take(fields.productId), { ...fields, fixtureId: fixture.id }),
          )),
    );
  }

  let x = 0;
  for (const [index, { fixtures, ...size }] of drafts.entries()) {
    const before: SegmentLayout | undefined = plan?.segments[index];
    const segment = put('segments', before?.segment, { ...size, planogramId: planogram.id, index, xCm: toCm(x) });
    const take = pool(before ? fixturesInListOrder(before) : [], ({ fixture }) => fixture.type);
    rows.segments.push(segment);
    for (const draft of fixtures) putFixture(segment.id, draft, take(draft.fields.type));
    x += toLength(size.widthCm);
  }
  const removals = plan ? removalsFrom(plan, rows) : [];
  return {
    rows,
    changeSet: changeSet({ verb: 'import', table: 'planograms', rowId: planogram.id }, [...changes, ...removals]),
  };
}
