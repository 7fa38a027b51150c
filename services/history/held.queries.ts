import type { DeletedItem } from '@/domain/history/deletions';
import type { RecordedChange, WholeAction } from '@/domain/history/entries';
import { contentOf, displayName, rowKey, type Product, type Row, type TableName } from '@/domain/rows';
import { selectByIds, selectDocs, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { readStoredRows } from '@/services/database/stored-rows.queries';
import type { Journal } from '@/services/queue/journal.service';
import { isDeliberate, withPatch } from '@/services/queue/overlay';

const MOST_LISTED = 50;

export interface HeldRow {
  table: TableName;
  row: Row;
}

/** A planogram's items that were edited last, deleted ones too, but for those that wait to be sent. */
export function selectLastEdited(sql: Sql, planogramId: string): Promise<HeldRow[]> {
  return selectDocs<HeldRow>(
    sql,
    `WITH
      s AS (SELECT * FROM segments WHERE planogramId = ?),
      f AS (SELECT * FROM fixtures WHERE segmentId IN (SELECT id FROM s)),
      items AS (
        SELECT 'segments' AS source, updatedAt, doc, server FROM s
        UNION ALL SELECT 'planograms', updatedAt, doc, server FROM planograms WHERE id = ?
        UNION ALL SELECT 'fixtures', updatedAt, doc, server FROM f
        UNION ALL SELECT 'positions', updatedAt, doc, server FROM positions WHERE fixtureId IN (SELECT id FROM f)
      )
    SELECT json_object('table', source, 'row', json(doc)) AS doc FROM items WHERE server IS NULL
    ORDER BY coalesce(items.doc ->> 'editStamp', updatedAt) DESC LIMIT ?`,
    [planogramId, planogramId, MOST_LISTED],
  );
}

export interface UnsentAction extends WholeAction {
  id: string;
  editedAt: string;
}

/** The newest of a planogram's actions that wait in the queue, as the server will record them. */
export async function selectUnsentActions(sql: Sql, journal: Journal, planogramId: string): Promise<UnsentAction[]> {
  const queued = [...journal.actions].filter((action) => action.planogramId === planogramId);
  const stored = await readStoredRows(
    sql,
    queued.flatMap(({ changes }) => changes),
  );
  const rows = new Map([...stored].map(([key, { server }]) => [key, server]));
  const valuesOf = (row: Row | null): RecordedChange['after'] => (row && !row.deleted ? contentOf(row) : null);
  const actions = queued.map(({ id, createdAt, changes }) => {
    const action: UnsentAction = { id, editedAt: createdAt, changes: [], madeRoom: [] };
    for (const change of changes) {
      const before = rows.get(rowKey(change)) ?? null;
      const after = withPatch(before, change);
      rows.set(rowKey(change), after);
      const recorded = { table: change.table, rowId: change.rowId, before: valuesOf(before), after: valuesOf(after) };
      (isDeliberate(change) ? action.changes : action.madeRoom).push(recorded);
    }
    return action;
  });
  return actions
    .filter(({ changes }) => changes.length > 0)
    .slice(-MOST_LISTED)
    .reverse();
}

export async function selectUserNames(sql: Sql): Promise<Map<string | null, string>> {
  return new Map((await selectRows(sql, 'users', '')).map((user) => [user.id, displayName(user)]));
}

/** Deleted ones too. */
export async function selectProductsById(sql: Sql, ids: string[]): Promise<Map<unknown, Product>> {
  return new Map((await selectByIds(sql, 'products', ids)).map((product) => [product.id, product]));
}

/** The newest deletions that this device has seen. */
export async function selectHeldDeletions(sql: Sql): Promise<DeletedItem[]> {
  const newest = `WHERE deleted = 1 ORDER BY doc ->> 'editedAt' DESC LIMIT ${MOST_LISTED}`;
  const planograms = await selectRows(sql, 'planograms', newest);
  const around = await selectByIds(sql, 'stores', new Set(planograms.map(({ storeId }) => storeId)));
  const itemOf = (table: DeletedItem['table'], row: Row<DeletedItem['table']>): DeletedItem => ({
    table,
    id: row.id,
    name: row.name,
    store: 'storeId' in row ? around.find(({ id }) => id === row.storeId) : undefined,
    userId: row.updatedBy,
    editedAt: row.editedAt ?? row.updatedAt ?? '',
    stamp: row.updatedAt,
  });
  return [
    ...planograms.map((row) => itemOf('planograms', row)),
    ...(await selectRows(sql, 'stores', newest)).map((row) => itemOf('stores', row)),
  ].sort((one, other) => other.editedAt.localeCompare(one.editedAt));
}
