import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** A phone app has its files to itself, and the system never evicts them. */
export async function openDatabaseFile(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  // Without fullfsync, a commit on iOS stays in the drive's cache, where a flat battery loses it.
  // Pages twice the usual size make a download quicker and an edit no slower.
  await database.execAsync('PRAGMA page_size = 8192; PRAGMA journal_mode = WAL; PRAGMA fullfsync = ON');
  return database;
}
