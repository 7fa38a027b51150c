import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { bringUpToDate, ROW_FORMAT, TABLE_NAMES, type TableName } from '@/domain/rows';

import { rowsWhere, type WorkspaceStorage } from './rows';
import { saveRows } from './save-rows';
import type { Storage } from './storage';

const PAGE = 5000;

export function inTodaysFormat(secret = ''): { row_format: number; secret: string } {
  return { row_format: ROW_FORMAT, secret: secret || randomBytes(24).toString('base64url') };
}

/** Returns the last stamp of the page, or null after the last page. */
async function upgradePage(workspace: WorkspaceStorage, table: TableName, after: number): Promise<number | null> {
  const { db, workspaceId } = workspace;
  // Another server may have finished the upgrade and be taking pushes, so this takes their lock.
  await db
    .updateTable('workspaces')
    .set({ stamp: sql`stamp` })
    .where('id', '=', workspaceId)
    .execute();
  const page = await rowsWhere(
    workspace,
    sql`workspace_id = ${workspaceId} and stamp > ${after} and table_name || '' = ${table} order by stamp limit ${PAGE}`,
  );
  await saveRows(
    workspace,
    page.map((row) => ({ table, row: bringUpToDate(table, row) })),
  );
  const last = page.at(-1);
  return last ? Date.parse(last.updatedAt) : null;
}

async function upgradeTable(workspace: WorkspaceStorage, table: TableName): Promise<void> {
  for (let after: number | null = 0; after !== null;) {
    const from: number = after;
    after = await workspace.db.transaction().execute((db) => upgradePage({ ...workspace, db }, table, from));
  }
}

/**
 * Stores the rows of an earlier release again, in today's format and with today's columns. Their stamps stay, so no
 * device downloads them again. Parents go first, and a run that was killed starts over.
 */
export async function upgradeRows(storage: Storage): Promise<void> {
  const outdated = storage.db.selectFrom('workspaces').select(['id', 'secret']).where('row_format', '<', ROW_FORMAT);
  for (const { id, secret } of await outdated.execute()) {
    for (const table of TABLE_NAMES) await upgradeTable({ ...storage, workspaceId: id }, table);
    // Upgrading a backup must give the same secret as upgrading the data that it was taken from, or no seal would hold.
    const first = await storage.db
      .selectFrom('heads')
      .select('head')
      .where('workspace_id', '=', id)
      .orderBy('stamp')
      .limit(1)
      .executeTakeFirst();
    await storage.db
      .updateTable('workspaces')
      .set(inTodaysFormat(secret || first?.head))
      .where('id', '=', id)
      .execute();
  }
}
