import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely } from 'kysely';

import { postgresDialect, sqliteDialect } from './dialects';
import { migrate } from './migrations';
import type { Schema } from './schema';
import { upgradeRows } from './upgrade-rows';

export interface Storage {
  db: Kysely<Schema>;
  engine: 'sqlite' | 'postgres';
  /** Null when the database is in memory. */
  dataDir: string | null;
  now(): number;
  /** Told of each commit of this process that stamped rows. */
  commitListeners: Set<(workspaceId: string, stamp: number) => void>;
}

export interface StorageOptions {
  /** Without it and `databaseUrl`, the database is in memory. */
  dataDir?: string;
  databaseUrl?: string;
  now?: () => number;
}

export const SQLITE_FILE = 'planogram.db';

export async function openStorage({ dataDir, databaseUrl, now = Date.now }: StorageOptions = {}): Promise<Storage> {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : sqliteDialect(dataDir ? join(dataDir, SQLITE_FILE) : ':memory:');
  const db = new Kysely<Schema>({ dialect });
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const storage: Storage = { db, engine, dataDir: dataDir ?? null, now, commitListeners: new Set() };
  try {
    await migrate(db);
    await upgradeRows(storage);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return storage;
}

export function closeStorage(storage: Storage): Promise<void> {
  return storage.db.destroy();
}

export async function withStorage<T>(options: StorageOptions, work: (storage: Storage) => Promise<T>): Promise<T> {
  const storage = await openStorage(options);
  try {
    return await work(storage);
  } finally {
    await closeStorage(storage);
  }
}

export function inTransaction<T>(storage: Storage, work: (storage: Storage) => Promise<T>): Promise<T> {
  return storage.db.transaction().execute((db) => work({ ...storage, db }));
}
