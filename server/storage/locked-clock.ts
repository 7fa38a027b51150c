import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import { StampClock, stampRow, type RowTables, type Stamper, type TableRow } from '@/domain/protocol/stamps';
import { TABLE_NAMES, type Row, type StampedRow, type TableName } from '@/domain/rows';
import { saveAsAction } from '@/server/history/record';

import { logHead } from './heads';
import type { WorkspaceStorage } from './rows';
import { inTransaction } from './storage';
import { inTodaysFormat } from './upgrade-rows';

/** A transaction that holds its workspace's clock. */
export interface LockedWorkspace extends WorkspaceStorage, Stamper {}

const SEAL_LENGTH = 12;

function signer(secret: string): Stamper['sign'] {
  return (text) => createHmac('sha256', secret).update(text).digest('base64url').slice(0, SEAL_LENGTH);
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
      .returning(['stamp', 'head', 'secret'])
      .executeTakeFirstOrThrow();
    // A workspace is set up by its first commit.
    const setUp = before.secret ? null : inTodaysFormat();
    const clock = new StampClock(before.stamp, Math.floor(workspace.now()));
    const locked = { ...workspace, db, clock, sign: signer(setUp?.secret ?? before.secret) };
    const value = await work(locked);
    if (locked.clock.last === before.stamp) return { value, head: before.head, stamp: null };

    const after = { stamp: locked.clock.last, head: await logHead(locked, locked.clock.last) };
    await clockRow.set({ ...after, ...setUp }).execute();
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
  const stamped = stampRow(locked, table, row as Row, { userId, editedAt });
  await saveAsAction(locked, userId, [{ table, row: stamped }]);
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
    const rows = TABLE_NAMES.flatMap((table) =>
      (given[table] ?? []).map((row) => ({ table, row: stampRow(locked, table, row, { userId }) })),
    );
    await saveAsAction(locked, userId, rows);
    return rows;
  });
  return value;
}
