import type { RowRef } from '@/domain/rows';
import type { Sql } from '@/services/database/sql.types';

export interface EditedRow extends RowRef {
  editedAt: string | null;
  updatedBy: string | null;
}

/** The row of a planogram that was edited or deleted last, and the ids of all its rows, deleted ones too. */
export async function findLastEdit(
  sql: Sql,
  planogramId: string,
): Promise<(EditedRow & { allIds: string }) | undefined> {
  // Beside a single max(), SQLite takes the plain columns from the row that has it.
  const [found] = await sql.all<EditedRow & { allIds: string }>(
    `WITH
      s AS (SELECT id, updatedAt, doc FROM segments WHERE planogramId = ?),
      f AS (SELECT id, updatedAt, doc FROM fixtures WHERE segmentId IN (SELECT id FROM s)),
      items AS (
        SELECT 'planograms' AS source, id, updatedAt, doc FROM planograms WHERE id = ?
        UNION ALL SELECT 'segments', * FROM s
        UNION ALL SELECT 'fixtures', * FROM f
        UNION ALL SELECT 'positions', id, updatedAt, doc FROM positions WHERE fixtureId IN (SELECT id FROM f)
      )
    SELECT source AS "table", id AS rowId, editedAt, doc ->> 'updatedBy' AS updatedBy, group_concat(id) AS allIds,
      max(editedAt || coalesce(updatedAt, ''))
    FROM (SELECT *, coalesce(doc ->> 'editedAt', updatedAt) AS editedAt FROM items) HAVING count(*) > 0`,
    [planogramId, planogramId],
  );
  return found;
}
