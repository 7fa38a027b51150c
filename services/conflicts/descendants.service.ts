import { groupBy } from '@/domain/group-by';
import {
  descriptorOf,
  fieldValue,
  isLive,
  rowKey,
  TABLE_NAMES,
  type Row,
  type RowRef,
  type TableName,
} from '@/domain/rows';
import type { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';

import type { Replay } from './replay';

/** A store is deleted by its own tombstone alone, so it has no entry. */
const CONTENTS = TABLE_NAMES.flatMap((table) => {
  const parent = descriptorOf(table).parent;
  return parent && parent.table !== 'stores' ? [{ table, parent }] : [];
});

function parentKeyOf(table: TableName, row: Row): string | null {
  const parent = descriptorOf(table).parent;
  return parent ? rowKey({ table: parent.table, rowId: String(fieldValue(row, parent.field)) }) : null;
}

/** What lies in some rows that are about to be deleted. */
export class Descendants {
  private constructor(private readonly byParent: Map<string | null, RowRef[]>) {}

  /** `moved` are rows that a replay may yet put inside one of `roots`. */
  static async load(
    sql: Sql,
    cache: RowCache,
    roots: RowRef[],
    moved: (RowRef & { row: Row | null })[],
  ): Promise<Descendants> {
    const found: RowRef[] = [];
    for (const { table, parent } of CONTENTS) {
      const parentIds = [...roots, ...moved, ...found]
        .filter((ref) => ref.table === parent.table)
        .map(({ rowId }) => rowId);
      if (roots.length === 0 || parentIds.length === 0) continue;
      const children = await sql.all<{ id: string }>(
        `SELECT id FROM ${table} WHERE deleted = 0 AND ${parent.field} IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(parentIds)],
      );
      for (const { id } of children) found.push({ table, rowId: id });
    }
    await cache.load(found);
    const placed = [...found.map((ref) => ({ ...ref, row: cache.held(ref) })), ...moved];
    return new Descendants(groupBy(placed, ({ table, row }) => row && parentKeyOf(table, row)));
  }

  /** The rows directly inside `parent` at this point of the replay. */
  liveChildren(replay: Replay, parent: RowRef): RowRef[] {
    if (parent.table === 'stores') return [];
    return (this.byParent.get(rowKey(parent)) ?? []).filter((child) => {
      const row = replay.current(child);
      return isLive(row) && parentKeyOf(child.table, row) === rowKey(parent);
    });
  }
}
