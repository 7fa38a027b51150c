import { sql } from 'kysely';

import type { Schema } from '@/server/storage/schema';
import { inTransaction, type Storage } from '@/server/storage/storage';

/** At two dozen columns, still within the parameters that one statement may have. */
const PAGE = 1000;

type StoredRecord = Schema[keyof Schema];

async function* sqlitePages({ db }: Storage, table: keyof Schema): AsyncIterable<StoredRecord[]> {
  const page: StoredRecord[] = [];
  for await (const record of db.selectFrom(table).selectAll().stream()) {
    if (page.push(record as StoredRecord) === PAGE) yield page.splice(0);
  }
  if (page.length > 0) yield page;
}

async function* postgresPages({ db }: Storage, table: keyof Schema): AsyncIterable<StoredRecord[]> {
  await sql`declare records no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<StoredRecord>`fetch ${sql.lit(PAGE)} from records`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close records`.execute(db);
}

/** Asks the side that is a backup, since a PostgreSQL database may hold others' tables too. */
async function listTables(from: Storage, to: Storage): Promise<(keyof Schema)[]> {
  const tables = await (from.engine === 'sqlite' ? from : to).db.introspection.getTables();
  return tables.filter(({ isView }) => !isView).map(({ name }) => name as keyof Schema);
}

/** Replaces all of `to`, in one commit, with one moment of `from`. One of them may be on PostgreSQL. */
export async function copyDatabase(from: Storage, to: Storage): Promise<void> {
  const tables = await listTables(from, to);
  const pagesOf = from.engine === 'postgres' ? postgresPages : sqlitePages;
  await inTransaction(from, async (snapshot) => {
    // In SQLite every transaction reads one snapshot.
    if (from.engine === 'postgres') await sql`set transaction isolation level repeatable read`.execute(snapshot.db);
    await inTransaction(to, async ({ db }) => {
      for (const table of tables) {
        await db.deleteFrom(table).execute();
        for await (const page of pagesOf(snapshot, table)) await db.insertInto(table).values(page).execute();
      }
    });
  });
}
