import type { Row } from '@/domain/rows';
import { selectDocs } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

const MOST_EDITS = 50;

type EditedTable = 'planograms' | 'segments' | 'fixtures' | 'positions';

export type RecentEdit = { [T in EditedTable]: { table: T; row: Row<T> } }[EditedTable] & {
  productName: string | null;
  /** The e-mail address of whoever made the last change that the server holds. */
  author: string | null;
  /** Set while a change of this device waits to be sent: its place in the queue. */
  queuedAs: number | null;
};

/** A planogram's last changed items, deleted ones too. Unsent changes come first, since they have no stamp yet. */
export function selectRecentEdits(sql: Sql, planogramId: string): Promise<RecentEdit[]> {
  return selectDocs<RecentEdit>(
    sql,
    `WITH
      s AS (SELECT * FROM segments WHERE planogramId = ?),
      f AS (SELECT * FROM fixtures WHERE segmentId IN (SELECT id FROM s)),
      items AS (
        SELECT 'segments' AS source, id, updatedAt, doc, NULL AS productId FROM s
        UNION ALL SELECT 'planograms', id, updatedAt, doc, NULL FROM planograms WHERE id = ?
        UNION ALL SELECT 'fixtures', id, updatedAt, doc, NULL FROM f
        UNION ALL SELECT 'positions', id, updatedAt, doc, productId FROM positions WHERE fixtureId IN (SELECT id FROM f)
      ),
      queued AS (SELECT change ->> 'rowId' AS id, max(seq) AS seq FROM pendingChanges WHERE change ->> 'incidental' IS NULL GROUP BY 1),
      latest AS (SELECT * FROM items LEFT JOIN queued USING (id) ORDER BY seq DESC, coalesce(doc ->> 'editStamp', updatedAt) DESC LIMIT ?)
    SELECT json_object(
      'table', source,
      'row', json(doc),
      'productName', (SELECT products.doc ->> 'name' FROM products WHERE products.id = latest.productId),
      'author', (SELECT users.doc ->> 'email' FROM users WHERE users.id = latest.doc ->> 'updatedBy'),
      'queuedAs', seq
    ) AS doc FROM latest ORDER BY seq DESC, coalesce(doc ->> 'editStamp', updatedAt) DESC LIMIT -1`,
    [planogramId, planogramId, MOST_EDITS],
  );
}
