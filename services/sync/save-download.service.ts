import type { PullReply, SnapshotReply } from '@/domain/protocol/wire';
import { descriptorOf, rowKey, type RowRef, type TableName } from '@/domain/rows';
import { selectInside } from '@/services/database/inside.queries';
import { buildLateIndexes, dropLateIndexes } from '@/services/database/late-indexes.queries';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import { deleteRows } from '@/services/database/stored-rows.queries';

import { keepDueStores, loseStores, sweepLeftovers } from './kept-stores.service';
import { rowCountOf, saveCounts, saveTables, tablesWithRows } from './save-tables.service';

/** An open planogram is whole, so it need not be read again for rows that it does not show. */
function announce(tx: Transaction, { feed }: LocalDatabase, { tables }: SnapshotReply | PullReply): void {
  const topics = tablesWithRows(tables).map(([table]) => table);
  tx.afterCommit(() => feed.announce('download', [], [...topics, 'holdings']));
}

/** A page of `tables`, which the device is owed. The first one of all starts the pull at that moment. */
export function saveOwedPage(database: LocalDatabase, tables: TableName[], page: PullReply): Promise<void> {
  const { journal } = database;
  return database.connection.transaction('sync', async (tx) => {
    const { cursor, owed, owedFrom } = journal.checkpoint;
    if (cursor === null) await dropLateIndexes(tx);
    const rowsLeft = page.remaining ?? (owedFrom?.rowsLeft ?? 0) - rowCountOf(page.tables);
    await journal.advance(tx, {
      cursor: cursor ?? page.newest,
      head: page.head,
      ...(page.hasMore
        ? { owedFrom: { tables, since: page.cursor, rowsLeft: Math.max(0, rowsLeft) } }
        : { owed: owed.filter((table) => !tables.includes(table)), owedFrom: null }),
    });
    await saveCounts(tx, page.planogramCounts);
    await saveTables(tx, database, page.tables);
    await database.holdings.refresh(tx);
    if (!page.hasMore && tables.includes('users')) await keepDueStores(tx, database);
    announce(tx, database, page);
  });
}

/** A page of what lies directly in some stores, such as their planograms' own rows. */
export function saveListPage(database: LocalDatabase, storeIds: string[], page: PullReply): Promise<void> {
  const { journal, holdings } = database;
  return database.connection.transaction('sync', async (tx) => {
    await journal.advance(tx, { head: page.head });
    await saveTables(tx, database, page.tables);
    const stillKept = storeIds.filter((id) => holdings.stores.has(id));
    await holdings.keep(tx, stillKept, { isChosen: false, isListed: !page.hasMore });
    await loseStores(tx, database, page.denied ?? []);
    announce(tx, database, page);
  });
}

/**
 * Rows from when the store was last kept, which the server has deleted since. No tombstone will come for them.
 * Called before the snapshot is saved, it reads only what the device already holds, which is mostly nothing.
 */
async function deleteOutdated(
  tx: Transaction,
  { journal }: LocalDatabase,
  { tables, newest }: SnapshotReply,
): Promise<void> {
  const coming = tablesWithRows(tables).flatMap(([table, rows]) =>
    descriptorOf(table).reach === 'store' ? rows.map(({ id }): RowRef => ({ table, rowId: id })) : [],
  );
  const held = (await selectInside(tx, coming)).filter(
    ({ updatedAt, deleted }) => !deleted && (updatedAt ?? '') <= newest,
  );
  if (held.length === 0) return;
  const keys = new Set(coming.map(rowKey));
  await deleteRows(
    tx,
    held.filter((ref) => !keys.has(rowKey(ref)) && journal.pendingChangesOf(ref).length === 0),
  );
}

/** `keepsStores`: the user asked for them, so their stores are kept from now on. */
export function saveSnapshot(database: LocalDatabase, snapshot: SnapshotReply, keepsStores: boolean): Promise<void> {
  const { journal, holdings } = database;
  return database.connection.transaction('sync', async (tx) => {
    await journal.advance(tx, { head: snapshot.head });
    await deleteOutdated(tx, database, snapshot);
    await saveTables(tx, database, snapshot.tables);
    // The user may have removed a store while its rows were on their way.
    const wanted = snapshot.tables.planograms.filter(({ storeId }) => keepsStores || holdings.stores.has(storeId));
    await holdings.hold(tx, wanted);
    announce(tx, database, snapshot);
  });
}

export function saveLayouts(database: LocalDatabase, snapshot: SnapshotReply): Promise<void> {
  return database.connection.transaction('sync', async (tx) => {
    await saveTables(tx, database, snapshot.tables);
    await database.holdings.holdLayouts(tx, snapshot.ids);
    announce(tx, database, snapshot);
  });
}

/** All that the device keeps has arrived. */
export function finishDownloads(database: LocalDatabase): Promise<void> {
  return database.connection.transaction('sync', async (tx) => {
    await buildLateIndexes(tx);
    await sweepLeftovers(tx, database);
    await database.journal.advance(tx, { isFirstDownload: false, isRecovering: false });
    tx.afterCommit(() => database.feed.announce('download', [], ['holdings', 'conflicts']));
  });
}
