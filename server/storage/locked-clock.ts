import { sql } from 'kysely';

import { StampClock, stampRow, type RowTables, type TableRow } from '@/domain/protocol/stamps';
import { TABLE_NAMES, type Row, type StampedRow, type TableName } from '@/domain/rows';

import { logHead } from './heads';
import { saveRows, type Scope } from './rows';
import { inTransaction } from './storage';

/** A transaction that holds its workspace's clock. */
export interface LockedScope extends Scope {
  clock: StampClock;
}

/**
 * The one way to write rows. The lock is held until the commit, so stamps become visible in order
 * and a puller's cursor can never pass a row that is still to come.
 */
export async function withLockedClock<T>(
  scope: Scope,
  work: (locked: LockedScope) => Promise<T>,
): Promise<{ value: T; head: string }> {
  const { workspaceId } = scope;
  const { value, head, stamp } = await inTransaction(scope, async ({ db }) => {
    const workspace = db.updateTable('workspaces').where('id', '=', workspaceId);
    // An update, unlike a select, takes the write lock on both databases.
    const before = await workspace
      .set({ stamp: sql`stamp` })
      .returning(['stamp', 'head'])
      .executeTakeFirstOrThrow();
    const locked = { ...scope, db, clock: new StampClock(before.stamp, Math.floor(scope.now())) };
    const value = await work(locked);
    if (locked.clock.last === before.stamp) return { value, head: before.head, stamp: null };

    const after = { stamp: locked.clock.last, head: await logHead(locked, locked.clock.last) };
    await workspace.set(after).execute();
    return { value, ...after };
  });
  if (stamp !== null) for (const listener of scope.commitListeners) listener(workspaceId, stamp);
  return { value, head };
}

export async function writeRow<T extends TableName>(
  locked: LockedScope,
  table: T,
  row: Row<T>,
  userId: string | null,
): Promise<StampedRow<T>> {
  const stamped = stampRow(table, row as Row, { ...locked, userId });
  await saveRows(locked, [{ table, row: stamped }]);
  return stamped as StampedRow<T>;
}

/**
 * Stamps and stores valid rows as one commit, parents first, with no conflict or reference checks: for imports
 * and seeding. Pass a function to choose the rows from what is stored, with no writer in between.
 */
export async function writeRows(
  scope: Scope,
  tables: RowTables | ((locked: Scope) => Promise<RowTables>),
  userId: string | null = null,
): Promise<TableRow[]> {
  const { value } = await withLockedClock(scope, async (locked) => {
    const given = typeof tables === 'function' ? await tables(locked) : tables;
    const writer = { ...locked, userId };
    const rows = TABLE_NAMES.flatMap((table) =>
      (given[table] ?? []).map((row) => ({ table, row: stampRow(table, row, writer) })),
    );
    await saveRows(locked, rows);
    return rows;
  });
  return value;
}
