import type { PulledTables } from '@/domain/protocol/wire';
import { bringUpToDate, rowKey, TABLE_NAMES, type StampedRow, type TableName } from '@/domain/rows';
import type { VisibleRow } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import {
  readStoredRows,
  writeServerNews,
  writeServerRows,
  writeStoredRows,
  type StoredRow,
} from '@/services/database/stored-rows.queries';
import { newerOf, withPatches } from '@/services/queue/overlay';

export function tablesWithRows(tables: Partial<PulledTables>): [TableName, StampedRow[]][] {
  return TABLE_NAMES.flatMap((table) => (tables[table]?.length ? [[table, tables[table]]] : []));
}

export function rowCountOf(tables: PulledTables): number {
  return tablesWithRows(tables).reduce((sum, [, rows]) => sum + rows.length, 0);
}

/** Slides the server's version in under the pending changes, which stay as they are. */
async function saveBeneathQueue(
  tx: Transaction,
  { journal }: LocalDatabase,
  table: TableName,
  rows: StampedRow[],
): Promise<StoredRow[]> {
  const stored = await readStoredRows(
    tx,
    rows.map(({ id }) => ({ table, rowId: id })),
  );
  const news = rows.flatMap((row) => {
    const held = stored.get(rowKey({ table, rowId: row.id }));
    if (!held || newerOf(held.server, bringUpToDate(table, row)) !== row) return [];
    return [{ ...held, server: row, visible: withPatches(row, journal.pendingChangesOf(held)) }];
  });
  await writeStoredRows(tx, news);
  return news;
}

/** A row replaces only an older one. Returns those that did if `listNews` is set, which slows a large page down. */
export async function saveTables(
  tx: Transaction,
  database: LocalDatabase,
  tables: PulledTables,
  listNews = false,
): Promise<VisibleRow[]> {
  const { journal } = database;
  const news: VisibleRow[][] = [];
  for (const [table, rows] of tablesWithRows(tables)) {
    const isPending = ({ id }: StampedRow): boolean => journal.pendingChangesOf({ table, rowId: id }).length > 0;
    const pending = journal.actions.size > 0 ? rows.filter(isPending) : [];
    const plain = pending.length > 0 ? rows.filter((row) => !isPending(row)) : rows;
    news.push(await saveBeneathQueue(tx, database, table, pending));
    if (listNews) {
      const written = await writeServerNews(tx, table, plain);
      news.push(written.map((row) => ({ table, rowId: row.id, visible: bringUpToDate(table, row) })));
    } else {
      await writeServerRows(tx, table, plain);
    }
  }
  return news.flat();
}

export async function saveCounts(tx: Transaction, counts: Record<string, number> | undefined): Promise<void> {
  if (counts)
    await tx.run('INSERT OR REPLACE INTO planogramCounts SELECT key, value FROM json_each(?)', [
      JSON.stringify(counts),
    ]);
}
