import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { NoSpareFileError, SecondTabError } from './storage-errors';

/**
 * In a browser a write costs about the same whatever its size, so a new file gets the largest pages.
 * WAL flushes once per commit. With no shared memory here, it needs the exclusive lock first.
 * Every start reads the whole log, so that is emptied at 16 MB.
 */
const FILE_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 65536; PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = 256`;

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2_000;

/** expo-sqlite keeps each database and log in one of this folder's files. An unused one holds only its header. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, fewestSpare: 3, growth: 10 };

/** A worker that is busy when its page closes holds the files on, in Chromium for up to two seconds. */
const HELD_FILES = { error: /NoModificationAllowedError|Invalid VFS state/, waitMs: 2_000, mostReloads: 3 };
const RELOADS_KEY = 'planogram-reloads';

let claimed = false;

/** expo-sqlite makes six files and never more, but takes in whatever files it finds when it starts. */
async function keepSpareFiles(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder, { create: true });
  const sizes: number[] = [];
  for await (const entry of pool.values()) if (entry.kind === 'file') sizes.push((await entry.getFile()).size);
  if (sizes.length === 0 || sizes.filter((size) => size <= POOL.headerBytes).length >= POOL.fewestSpare) return;
  for (let made = 0; made < POOL.growth; made++) await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

/** SQLite's worker keeps every database file open until the page closes, so the lock is held as long. */
async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('planogram-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new SecondTabError()));
  });
  claimed = true;
  // Not awaited: Firefox asks the user, and the app works whatever the answer.
  navigator.storage.persist().catch(() => undefined);
  await keepSpareFiles();
}

/** expo-sqlite asks for its files once per page, so only a new page can ask again. Resolves if it gives up. */
async function reloadForHeldFiles(): Promise<void> {
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  if (reloads >= HELD_FILES.mostReloads) return;
  sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
  await new Promise<never>(() => setTimeout(() => location.reload(), HELD_FILES.waitMs));
}

export async function openDatabaseFile(name: string): Promise<SQLiteDatabase> {
  await claimStorage();
  try {
    const database = await openDatabaseAsync(name);
    await database.execAsync(FILE_SETTINGS);
    return database;
  } catch (error) {
    if (HELD_FILES.error.test(String(error))) await reloadForHeldFiles();
    throw /unable to open database file|sqlite3_open/.test(String(error)) ? new NoSpareFileError() : error;
  } finally {
    sessionStorage.removeItem(RELOADS_KEY);
  }
}
