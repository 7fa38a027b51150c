import { sql } from 'kysely';

import { insertMany } from '@/server/storage/bulk';
import type { Schema } from '@/server/storage/schema';
import { inTransaction, type Storage } from '@/server/storage/storage';

const PAGE = 5000;

/** Every table, with a unique key to page by. */
const KEYS: { [T in keyof Schema]: (keyof Schema[T] & string)[] } = {
  workspaces: ['id'],
  heads: ['workspace_id', 'stamp'],
  synced_rows: ['workspace_id', 'stamp'],
  receipts: ['id'],
  accounts: ['user_id'],
  sessions: ['token_hash'],
  sign_in_attempts: ['id'],
};

type StoredRecord = Record<string, unknown>;

async function copyTable(from: Storage, to: Storage, table: keyof Schema): Promise<void> {
  const key = sql.join(KEYS[table].map((column) => sql.ref(column)));
  let later = sql`true`;
  for (;;) {
    const page = sql<StoredRecord>`select * from ${sql.table(table)} where ${later} order by ${key} limit ${PAGE}`;
    const { rows } = await page.execute(from.db);
    const last = rows.at(-1);
    if (!last) return;
    await insertMany(to, { table, columns: Object.keys(last) }, rows.map(Object.values));
    later = sql`(${key}) > (${sql.join(KEYS[table].map((column) => last[column]))})`;
  }
}

/** Replaces all of `to`, in one commit, with one moment of `from`. They may be on different engines. */
export function copyDatabase(from: Storage, to: Storage): Promise<void> {
  return inTransaction(from, async (snapshot) => {
    // In SQLite every transaction reads one snapshot.
    if (from.engine === 'postgres') await sql`set transaction isolation level repeatable read`.execute(snapshot.db);
    await inTransaction(to, async (target) => {
      for (const table of Object.keys(KEYS) as (keyof Schema)[]) {
        await target.db.deleteFrom(table).execute();
        await copyTable(snapshot, target, table);
      }
    });
  });
}
