import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** A phone app has its files to itself, and the system never evicts them. */
export async function openDatabaseFile(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  // Without fullfsync, a commit on iOS stays in the drive's cache, where a flat battery loses it.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA fullfsync = ON');
  return database;
}
