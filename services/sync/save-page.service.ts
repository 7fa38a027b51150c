import type { PulledTables, PullReply } from '@/domain/protocol/wire';
import { rowKey, TABLE_NAMES, type StampedRow, type TableName } from '@/domain/rows';
import type { VisibleRow } from '@/services/database/change-feed.service';
import { buildLateIndexes, dropLateIndexes } from '@/services/database/late-indexes.queries';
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
import type { Checkpoint } from '@/services/queue/queue.types';

function tablesWithRows(tables: Partial<PulledTables>): [TableName, StampedRow[]][] {
  return TABLE_NAMES.flatMap((table) => (tables[table]?.length ? [[table, tables[table]]] : []));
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
    if (!held || newerOf(held.server, row) !== row) return [];
    return [{ ...held, server: row, visible: withPatches(row, journal.pendingChangesOf(held)) }];
  });
  await writeStoredRows(tx, news);
  return news;
}

/** Returns the rows that changed if `listNews` is set. Finding them out slows a large page down. */
async function saveTables(
  tx: Transaction,
  database: LocalDatabase,
  tables: PulledTables,
  listNews: boolean,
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
      news.push(written.map((row) => ({ table, rowId: row.id, visible: row })));
    } else {
      await writeServerRows(tx, table, plain);
    }
  }
  return news.flat();
}

function downloadAfter({ rows, total }: Checkpoint['download'], page: PullReply): Checkpoint['download'] {
  const stored = tablesWithRows(page.tables).reduce((sum, [, pulled]) => sum + pulled.length, rows);
  const expected = page.remaining === undefined ? total : stored + page.remaining;
  return { finished: !page.hasMore, rows: stored, total: expected === null ? null : Math.max(expected, stored) };
}

/** Stores, oldest first, the pages that waited for this one. Returns whether there were any. */
async function releaseHeldPages(tx: Transaction, database: LocalDatabase): Promise<boolean> {
  const held = await tx.all<{ seq: number }>('SELECT seq FROM heldPages ORDER BY seq');
  for (const { seq } of held) {
    const [page] = await tx.all<{ tables: string }>('DELETE FROM heldPages WHERE seq = ? RETURNING tables', [seq]);
    if (page) await saveTables(tx, database, JSON.parse(page.tables) as PulledTables, false);
  }
  return held.length > 0;
}

/**
 * Commits a page with its cursor. The first download shows each page as it comes. Later pages are held back until
 * the last one, because a page may end in the middle of someone's action.
 */
export function savePage(database: LocalDatabase, page: PullReply): Promise<void> {
  const { journal, feed } = database;
  return database.connection.transaction('sync', async (tx) => {
    const { download, lastSyncAt } = journal.checkpoint;
    await journal.advance(tx, {
      cursor: page.cursor,
      head: page.head,
      lastSyncAt: page.hasMore ? lastSyncAt : database.now().toISOString(),
      download: download.finished ? download : downloadAfter(download, page),
    });
    if (download.finished && page.hasMore) {
      await tx.run('INSERT INTO heldPages (tables) VALUES (?)', [JSON.stringify(page.tables)]);
      return;
    }
    if (!download.finished && page.hasMore) await dropLateIndexes(tx);
    const isBulk = !download.finished || (await releaseHeldPages(tx, database));
    const news = await saveTables(tx, database, page.tables, !isBulk);
    if (!download.finished && !page.hasMore) await buildLateIndexes(tx);
    tx.afterCommit(() => (isBulk ? feed.announce('reset', [], TABLE_NAMES) : feed.announce('remote', news)));
  });
}
