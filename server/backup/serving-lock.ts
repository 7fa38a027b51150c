import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import Database from 'better-sqlite3';
import { sql } from 'kysely';

import type { Storage } from '@/server/storage/storage';

/*
 * Servers share a lock that a restore needs alone. The system or PostgreSQL holds it, so it ends with its process.
 */

type Mode = 'shared' | 'exclusive';
type Release = () => Promise<void>;

const LOCK_FILE = 'serving.lock';
/** Any number that nothing else in the database locks. */
const ADVISORY_KEY = 0x706c616e;
const CHECK_EVERY_MS = 1000;

/** So that the lock of a machine that lost power ends within half a minute. */
const KEEP_ALIVE = sql`select set_config('tcp_keepalives_idle', '10', false),
  set_config('tcp_keepalives_interval', '5', false), set_config('tcp_keepalives_count', '3', false)`;

/** Node has no file locks of its own, so it borrows those of an empty SQLite database. */
function lockFile(dataDir: string, mode: Mode): Release | null {
  const file = new Database(join(dataDir, LOCK_FILE), { timeout: 0 });
  try {
    file.exec(
      mode === 'shared' ? 'begin; select * from sqlite_schema' : 'pragma journal_mode = memory; begin exclusive',
    );
    return async () => void file.close();
  } catch (error) {
    file.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

/** Holds the lock on one connection until `signal` ends it, or rejects when that connection breaks. */
function holdAdvisory(
  { db }: Storage,
  mode: Mode,
  signal: AbortSignal,
  onTried: (got: boolean) => void,
): Promise<void> {
  const take = sql.raw(mode === 'shared' ? 'pg_try_advisory_lock_shared' : 'pg_try_advisory_lock');
  return db.connection().execute(async (connection) => {
    await KEEP_ALIVE.execute(connection);
    const { rows } = await sql<{ got: boolean }>`select ${take}(${ADVISORY_KEY}) as got`.execute(connection);
    const got = rows[0]?.got === true;
    onTried(got);
    while (got && (await pause(signal))) await sql`select 1`.execute(connection);
    await sql`select pg_advisory_unlock_all()`.execute(connection);
  });
}

/** False once `signal` has ended it. */
function pause(signal: AbortSignal): Promise<boolean> {
  return delay(CHECK_EVERY_MS, true, { signal }).catch(() => false);
}

function lockDatabase(storage: Storage, mode: Mode): Promise<Release | null> {
  const end = new AbortController();
  return new Promise((resolve, reject) => {
    let wasHeld = false;
    const onTried = (got: boolean): void => {
      wasHeld ||= got;
      resolve(got ? release : null);
    };
    // PostgreSQL forgets the lock when it restarts, which a server outlives.
    const holding = (async () => {
      do await holdAdvisory(storage, mode, end.signal, onTried).catch(reject);
      while (wasHeld && (await pause(end.signal)));
    })();
    function release(): Promise<void> {
      end.abort();
      return holding;
    }
  });
}

async function lock(storage: Storage, mode: Mode, refusal: string): Promise<Release> {
  const { engine, dataDir } = storage;
  if (engine === 'sqlite' && !dataDir) return async () => undefined;
  const release = engine === 'sqlite' && dataDir ? lockFile(dataDir, mode) : await lockDatabase(storage, mode);
  if (!release) throw new Error(refusal);
  return release;
}

export function lockForServing(storage: Storage): Promise<Release> {
  return lock(storage, 'shared', 'This data is being restored. Start the server when that has ended.');
}

export function lockForRestoring(storage: Storage): Promise<Release> {
  return lock(storage, 'exclusive', 'A server or another restore is using this data. Stop it, then restore.');
}
