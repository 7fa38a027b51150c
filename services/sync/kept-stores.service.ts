import { groupBy } from '@/domain/group-by';
import { isInsidePlanogram } from '@/domain/protocol/ledger';
import { descriptorOf, mayUseStore, TABLE_NAMES, type Reference, type RowRef } from '@/domain/rows';
import { selectInside, type InnerRow } from '@/services/database/inside.queries';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Sql, Transaction } from '@/services/database/sql.types';
import { deleteRows } from '@/services/database/stored-rows.queries';
import { recentSince } from '@/services/queue/recent';

/** A workspace within both limits is kept whole. */
const SMALL = { stores: 20, planograms: 100 };

/** A queued action, a conflict or an unsent file still names the store. */
export class UnsentWorkError extends Error {}

async function namedByUnsentWork(sql: Sql, { journal }: LocalDatabase): Promise<Set<string | null>> {
  const actions = [...journal.actions, ...[...journal.conflicts.values()].flatMap((entry) => entry.actions)];
  const uploads = await sql.all<{ id: string | null }>(`SELECT doc ->> 'planogramId' AS id FROM uploads`);
  return new Set([
    ...uploads.map(({ id }) => id),
    ...actions.flatMap(({ planogramId, changes }) => [planogramId, ...changes.map(({ rowId }) => rowId)]),
  ]);
}

/** The user's own recent rows, and those that they lie in. */
async function worthKeeping(sql: Sql, database: LocalDatabase, rows: InnerRow[]): Promise<Set<string>> {
  const since = recentSince(database.journal.checkpoint);
  const ids = new Set<string>();
  for (const [table, recent] of groupBy(
    rows.filter(({ updatedAt }) => (updatedAt ?? '') > since),
    (row) => row.table,
  )) {
    const own = await sql.all<{ id: string }>(
      `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?)) AND doc ->> 'updatedBy' IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(recent.map(({ rowId }) => rowId)), JSON.stringify(database.journal.checkpoint.userIds)],
    );
    for (const { id } of own) ids.add(id);
  }
  for (const { rowId, ownerId } of [...rows].reverse()) if (ids.has(rowId)) ids.add(ownerId);
  return ids;
}

/** Stops keeping a store and deletes its rows. Returns false, having done neither, if unsent work names it. */
async function drop(tx: Transaction, database: LocalDatabase, storeId: string): Promise<boolean> {
  const store: RowRef = { table: 'stores', rowId: storeId };
  const rows = await selectInside(tx, [store]);
  const named = await namedByUnsentWork(tx, database);
  if (rows.some(({ rowId }) => named.has(rowId))) return false;
  const kept = await worthKeeping(tx, database, rows);
  const spare = rows.filter(({ rowId }) => !kept.has(rowId));
  if (spare.length === 0 && !database.holdings.stores.has(storeId)) return true;
  await database.holdings.release(tx, [storeId]);
  await deleteRows(tx, spare);
  tx.afterCommit(() => database.feed.announce('reset', [], TABLE_NAMES));
  return true;
}

export function keepStores(database: LocalDatabase, ids: string[]): Promise<void> {
  return database.write(['holdings'], (tx) => database.holdings.keep(tx, ids, { isChosen: true, isListed: false }));
}

export function removeStore(database: LocalDatabase, storeId: string): Promise<void> {
  const { journal } = database;
  return database.write(['holdings'], async (tx) => {
    if (!(await drop(tx, database, storeId))) throw new UnsentWorkError();
    await journal.advance(tx, { removedStores: [...new Set([...journal.checkpoint.removedStores, storeId])] });
  });
}

/** The server no longer sends these stores. Their rows go too, unless unsent work needs them. */
export async function loseStores(tx: Transaction, database: LocalDatabase, ids: string[]): Promise<void> {
  for (const id of ids) if (!(await drop(tx, database, id))) await database.holdings.release(tx, [id]);
}

/**
 * A pull can bring a row without what it lies in, and dropping its store then misses it. It would hear of no delete,
 * and show again if that parent came back.
 */
async function deleteOrphans(tx: Transaction): Promise<void> {
  for (const table of TABLE_NAMES.filter(isInsidePlanogram)) {
    const { field, table: parentTable } = descriptorOf(table).parent as Reference;
    await tx.run(`DELETE FROM ${table} WHERE deleted = 0 AND server IS NULL
      AND ${field} IN (SELECT ${field} FROM ${table} EXCEPT SELECT id FROM ${parentTable})`);
  }
}

/** Deletes what was left of dropped stores, also for the sake of work that has since been sent, or has aged. */
export async function sweepLeftovers(tx: Transaction, database: LocalDatabase): Promise<void> {
  const left = await tx.all<{ id: string }>(
    'SELECT DISTINCT storeId AS id FROM planograms EXCEPT SELECT id FROM keptStores',
  );
  for (const { id } of left) await drop(tx, database, id);
  await deleteOrphans(tx);
}

/** The stores that the user may use, if the workspace is small enough to keep them all. */
async function selectStoresIfSmall(sql: Sql, userId: string): Promise<string[] | null> {
  const user = await findRow(sql, 'users', userId);
  const all = await sql.all<{ id: string; total: number | null }>(
    'SELECT id, total FROM stores LEFT JOIN planogramCounts USING (id) WHERE deleted = 0',
  );
  const stores = all.filter(({ id }) => mayUseStore(user ?? {}, id));
  const planograms = stores.reduce((sum, { total }) => sum + (total ?? 0), 0);
  return stores.length <= SMALL.stores && planograms <= SMALL.planograms ? stores.map(({ id }) => id) : null;
}

/** Keeps the user's pinned store, and all stores for as long as the workspace is small. */
export async function keepDueStores(tx: Transaction, database: LocalDatabase): Promise<void> {
  const { holdings, userId } = database;
  const pinnedId = (await findRow(tx, 'users', userId))?.singleStoreId;
  const all = await selectStoresIfSmall(tx, userId);
  const { removedStores } = database.journal.checkpoint;
  const due = [...(all ?? []).filter((id) => !removedStores.includes(id)), ...(pinnedId ? [pinnedId] : [])];
  const fresh = due.filter((id) => !holdings.stores.has(id));
  if (fresh.length > 0) await holdings.keep(tx, fresh, { isChosen: false, isListed: false });
  if (all) return;
  for (const [id, { isChosen }] of holdings.stores) if (!isChosen && id !== pinnedId) await drop(tx, database, id);
}
