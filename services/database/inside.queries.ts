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
    const ownerTables = parent ? [parent.table] : (subject?.tables ?? []);
    const owners = new Set<string>();
    for (const ref of [...roots, ...found]) if (ownerTables.includes(ref.table)) owners.add(ref.rowId);
    if (!link || owners.size === 0) continue;
    const rows = await selectDocs<[string, string, string | null, number]>(
      sql,
      `SELECT json_array(${table}.id, ${link.field}, updatedAt, deleted) AS doc
       FROM json_each(?) owner CROSS JOIN ${table} ON ${link.field} = owner.value`,
      [JSON.stringify([...owners])],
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
