import { Migrator, sql, type Kysely, type Migration } from 'kysely';

import { HISTORY_TABLES } from '@/server/history/migration';
import { FILE_DIGESTS } from '@/server/media/migration';
import { RENEW_STORE_REVIEWS, REVIEW_TABLES } from '@/server/review/migration';

import type { Schema } from './schema';

function statements(...texts: string[]): Migration {
  return {
    async up(db) {
      for (const text of texts) await sql.raw(text).execute(db);
    },
  };
}

/** In the SQL that SQLite and PostgreSQL share. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-release': statements(
    `create table workspaces (
      id text primary key, name text not null unique, stamp bigint not null, head text not null)`,
    `create table heads (
      workspace_id text not null, stamp bigint not null, committed_at bigint not null, head text not null,
      primary key (workspace_id, stamp))`,
    `create table synced_rows (
      workspace_id text not null, table_name text not null, id text not null, stamp bigint not null,
      deleted integer not null, parent_id text, product_id text, body text not null,
      primary key (id, table_name, workspace_id))`,
    'create unique index rows_by_stamp on synced_rows (workspace_id, stamp)',
    'create index rows_by_parent on synced_rows (parent_id) where parent_id is not null',
    'create index rows_by_product on synced_rows (product_id) where product_id is not null',
    'create index top_rows_by_table on synced_rows (workspace_id, table_name) where deleted = 0 and parent_id is null',
    'create table receipts (id text primary key, row_key text not null, wrote integer not null, result text not null)',
    `create table accounts (
      user_id text primary key, workspace_id text not null, email text not null unique, password_hash text not null)`,
    'create table sessions (token_hash text primary key, user_id text not null, used_at bigint not null)',
    'create index sessions_by_user on sessions (user_id)',
    `create table sign_in_attempts (
      id text primary key, email text not null, address text not null, tried_at bigint not null)`,
    'create index attempts_by_email on sign_in_attempts (email)',
    'create index attempts_by_address on sign_in_attempts (address)',
    'create index attempts_by_time on sign_in_attempts (tried_at)',
  ),
  // `upgradeRows` fills the new columns, and the counts.
  '002-sync-by-store': statements(
    "alter table workspaces add secret text not null default ''",
    'alter table workspaces add row_format integer not null default 1',
    "alter table synced_rows add store_id text not null default ''",
    'alter table synced_rows add planogram_id text',
    'alter table synced_rows add code text',
    'create index rows_by_store on synced_rows (workspace_id, store_id, stamp, table_name)',
    'create index rows_by_planogram on synced_rows (planogram_id) where planogram_id is not null',
    'create index rows_by_code on synced_rows (code) where code is not null',
    `create table planogram_counts (
      workspace_id text not null, store_id text not null, stamp bigint not null, planograms integer not null,
      primary key (workspace_id, store_id))`,
    'create index counts_by_stamp on planogram_counts (workspace_id, stamp)',
  ),
  '003-history': statements(...HISTORY_TABLES),
  '004-review': statements(...REVIEW_TABLES),
  '005-digests-and-unanswered-visits': statements(FILE_DIGESTS, RENEW_STORE_REVIEWS),
};

export async function migrate(db: Kysely<Schema>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const isNewer = /previously executed migration .* is missing/.test(String(error));
  throw isNewer ? new Error('This data was written by a newer version of planogram. Upgrade to open it.') : error;
}
