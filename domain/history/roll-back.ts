import { changedFields, newRow, type PlanogramRows, type Row, type TableName } from '@/domain/rows';

import type { RecordedChange } from './entries';

export type Layout = Omit<PlanogramRows, 'products'>;

/** A planogram's live rows as they were before `changes`, which come newest first. Null if it was not there. */
export function rolledBack(now: Layout, changes: readonly RecordedChange[]): Layout | null {
  function rowsOf<T extends TableName>(wanted: T, current: Row<T>[]): Row<T>[] {
    const rows = new Map(current.map((row) => [row.id, row]));
    for (const { table, rowId, before, after } of changes) {
      if (table !== wanted) continue;
      const row = rows.get(rowId);
      if (!before) rows.delete(rowId);
      else if (!after) rows.set(rowId, newRow(rowId, before as never) as Row<T>);
      else if (row) rows.set(rowId, { ...row, ...changedFields(table, after, before) });
    }
    return [...rows.values()];
  }
  const [planogram] = rowsOf('planograms', [now.planogram]);
  if (!planogram) return null;
  return {
    planogram,
    segments: rowsOf('segments', now.segments),
    fixtures: rowsOf('fixtures', now.fixtures),
    positions: rowsOf('positions', now.positions),
  };
}
