import type { PulledTables, PullReply } from '@/domain/protocol/wire';
import { TABLE_NAMES, type StampedRow, type TableName } from '@/domain/rows';
import type { VisibleRow } from '@/services/database/change-feed.service';
import { buildLateIndexes, dropLateIndexes } from '@/services/database/late-indexes.queries';
import type { LocalStore } from '@/services/database/local-store.service';
import { newerOf, withChanges } from '@/services/database/overlay';
import type { Checkpoint } from '@/services/database/queue.types';
import { rowKey } from '@/services/database/row-key';
import type { Transaction } from '@/services/database/sql.types';
import {
  readStoredRows,
  writeServerNews,
  writeServerRows,
  writeStoredRows,
  type StoredRow,
} from '@/services/database/stored-rows.queries';

function tablesWithRows(tables: Partial<PulledTables>): [TableName, StampedRow[]][] {
  return TABLE_NAMES.flatMap((table) => (tables[table]?.length ? [[table, tables[table]]] : []));
}

/** Slides the server's version in under the pending changes, which stay as they are. */
async function storeBeneathQueue(
  tx: Transaction,
  { journal }: LocalStore,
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
    return [{ ...held, server: row, visible: withChanges(row, journal.pendingChangesOf(held)) }];
  });
  await writeStoredRows(tx, news);
  return news;
}

/** Returns the rows that changed if `listNews` is set. Finding them out slows a large page down. */
async function storeTables(
  tx: Transaction,
  store: LocalStore,
  tables: PulledTables,
  listNews: boolean,
): Promise<VisibleRow[]> {
  const { journal } = store;
  const news: VisibleRow[][] = [];
  for (const [table, rows] of tablesWithRows(tables)) {
    const isPending = ({ id }: StampedRow): boolean => journal.pendingChangesOf({ table, rowId: id }).length > 0;
    const pending = journal.actions.size > 0 ? rows.filter(isPending) : [];
    const plain = pending.length > 0 ? rows.filter((row) => !isPending(row)) : rows;
    news.push(await storeBeneathQueue(tx, store, table, pending));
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
async function releaseHeldPages(tx: Transaction, store: LocalStore): Promise<boolean> {
  const held = await tx.all<{ seq: number }>('SELECT seq FROM heldPages ORDER BY seq');
  for (const { seq } of held) {
    const [page] = await tx.all<{ tables: string }>('DELETE FROM heldPages WHERE seq = ? RETURNING tables', [seq]);
    if (page) await storeTables(tx, store, JSON.parse(page.tables) as PulledTables, false);
  }
  return held.length > 0;
}

/**
 * Commits a page with its cursor. The first download shows each page as it comes. Later pages are held back until
 * the last one, because a page may end in the middle of someone's action.
 */
export function storePage(store: LocalStore, page: PullReply): Promise<void> {
  const { journal, feed } = store;
  return store.connection.transaction('sync', async (tx) => {
    const { download, lastSyncAt } = journal.checkpoint;
    await journal.advance(tx, {
      cursor: page.cursor,
      head: page.head,
      lastSyncAt: page.hasMore ? lastSyncAt : store.now().toISOString(),
      download: download.finished ? download : downloadAfter(download, page),
    });
    if (download.finished && page.hasMore) {
      await tx.run('INSERT INTO heldPages (tables) VALUES (?)', [JSON.stringify(page.tables)]);
      return;
    }
    if (!download.finished && page.hasMore) await dropLateIndexes(tx);
    const isBulk = !download.finished || (await releaseHeldPages(tx, store));
    const news = await storeTables(tx, store, page.tables, !isBulk);
    if (!download.finished && !page.hasMore) await buildLateIndexes(tx);
    tx.afterCommit(() => (isBulk ? feed.announce('reset', [], TABLE_NAMES) : feed.announce('remote', news)));
  });
}
