import { sql } from 'kysely';

import { StampClock, stampRow, type RowTables, type TableRow } from '@/domain/protocol/stamps';
import { TABLE_NAMES, type Row, type StampedRow, type TableName } from '@/domain/rows';

import { logHead } from './heads';
import { saveRows, type WorkspaceStorage } from './rows';
import { inTransaction } from './storage';

/** A transaction that holds its workspace's clock. */
export interface LockedWorkspace extends WorkspaceStorage {
  clock: StampClock;
}

/**
 * The one way to write rows. The lock is held until the commit, so stamps become visible in order
 * and a puller's cursor can never pass a row that is still to come.
 */
export async function withLockedClock<T>(
  workspace: WorkspaceStorage,
  work: (locked: LockedWorkspace) => Promise<T>,
): Promise<{ value: T; head: string }> {
  const { workspaceId } = workspace;
  const { value, head, stamp } = await inTransaction(workspace, async ({ db }) => {
    const clockRow = db.updateTable('workspaces').where('id', '=', workspaceId);
    // An update, unlike a select, takes the write lock on both databases.
    const before = await clockRow
      .set({ stamp: sql`stamp` })
      .returning(['stamp', 'head'])
      .executeTakeFirstOrThrow();
    const locked = { ...workspace, db, clock: new StampClock(before.stamp, Math.floor(workspace.now())) };
    const value = await work(locked);
    if (locked.clock.last === before.stamp) return { value, head: before.head, stamp: null };

    const after = { stamp: locked.clock.last, head: await logHead(locked, locked.clock.last) };
    await clockRow.set(after).execute();
    return { value, ...after };
  });
  if (stamp !== null) for (const listener of workspace.commitListeners) listener(workspaceId, stamp);
  return { value, head };
}

export async function writeRow<T extends TableName>(
  locked: LockedWorkspace,
  table: T,
  row: Row<T>,
  userId: string | null,
  editedAt?: string,
): Promise<StampedRow<T>> {
  const stamped = stampRow(table, row as Row, { ...locked, userId, editedAt });
  await saveRows(locked, [{ table, row: stamped }]);
  return stamped as StampedRow<T>;
}

/**
 * Stamps and stores valid rows as one commit, parents first, with no conflict or reference checks: for imports
 * and seeding. Pass a function to choose the rows from what is stored, with no writer in between.
 */
export async function writeRows(
  workspace: WorkspaceStorage,
  tables: RowTables | ((locked: WorkspaceStorage) => Promise<RowTables>),
  userId: string | null = null,
): Promise<TableRow[]> {
  const { value } = await withLockedClock(workspace, async (locked) => {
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
