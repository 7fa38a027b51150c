import { descriptorOf, TABLE_NAMES, type RowRef } from '@/domain/rows';

import { selectDocs } from './rows.queries';
import type { Sql } from './sql.types';

export interface InnerRow extends RowRef {
  ownerId: string;
  updatedAt: string | null;
}

/** The rows that lie in `roots` or are about them, at any depth, outermost first. Tombstones too. */
export async function selectInside(sql: Sql, roots: RowRef[]): Promise<InnerRow[]> {
  let found: InnerRow[] = [];
  for (const table of TABLE_NAMES) {
    const { parent, subject } = descriptorOf(table);
    const link = parent ?? subject;
    const owners = [...roots, ...found].filter((ref) => !parent || ref.table === parent.table);
    if (!link || owners.length === 0) continue;
    const rows = await selectDocs<[string, string, string | null]>(
      sql,
      `SELECT json_array(id, ${link.field}, updatedAt) AS doc FROM ${table} WHERE ${link.field} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(owners.map(({ rowId }) => rowId))],
    );
    found = found.concat(rows.map(([rowId, ownerId, updatedAt]) => ({ table, rowId, ownerId, updatedAt })));
  }
  return found;
}
