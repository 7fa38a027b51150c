import { descriptorOf, TABLE_NAMES, type RowRef } from '@/domain/rows';

import { selectDocs } from './rows.queries';
import type { Sql } from './sql.types';

export interface InnerRow extends RowRef {
  ownerId: string;
  updatedAt: string | null;
  deleted: boolean;
}

/** The rows that lie in `roots` or are about them, at any depth, outermost first. Tombstones too. */
export async function selectInside(sql: Sql, roots: RowRef[]): Promise<InnerRow[]> {
  let found: InnerRow[] = [];
  for (const table of TABLE_NAMES) {
    const { parent, subject } = descriptorOf(table);
    const link = parent ?? subject;
    const owners = [...roots, ...found].filter((ref) => !parent || ref.table === parent.table);
    if (!link || owners.length === 0) continue;
    const rows = await selectDocs<[string, string, string | null, number]>(
      sql,
      `SELECT json_array(id, ${link.field}, updatedAt, deleted) AS doc FROM ${table} WHERE ${link.field} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(owners.map(({ rowId }) => rowId))],
    );
    found = found.concat(
      rows.map(([rowId, ownerId, updatedAt, deleted]) => ({
        table,
        rowId,
        ownerId,
        updatedAt,
        deleted: deleted === 1,
      })),
    );
  }
  return found;
}
