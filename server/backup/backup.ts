import { createReadStream, createWriteStream, existsSync, readdirSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { flush } from '@/server/media/files';
import { withIncomingPath } from '@/server/media/receive-file';
import { rowById } from '@/server/storage/rows';
import { SQLITE_FILE, withStorage, type Storage } from '@/server/storage/storage';

import { copyDatabase } from './copy-database';
import { copyFiles, listFiles, type StoredFile } from './copy-media';

/** Written last, so a folder without it is not a whole backup. */
const MANIFEST = 'backup.json';

export interface CopyReport {
  files: number;
  /** Attachments whose file was not on the disk. */
  missing: StoredFile[];
}

async function anyDeleted(storage: Storage, files: StoredFile[]): Promise<boolean> {
  for (const { workspaceId, id } of files) {
    if ((await rowById({ ...storage, workspaceId }, 'attachments', id))?.deleted) return true;
  }
  return false;
}

async function copyOneMoment(storage: Storage, copy: Storage): Promise<CopyReport> {
  await copyDatabase(storage, copy);
  const files = await listFiles(copy);
  const missing = await copyFiles(files, storage, copy);
  // Someone deleted a file before its turn came. Take a later moment; the files copied so far stay.
  if (await anyDeleted(storage, missing)) return copyOneMoment(storage, copy);
  return { files: files.length - missing.length, missing };
}

/** A backup is a SQLite data folder, whichever engine it came from. Servers may keep running. */
export async function backUp(storage: Storage, folder: string): Promise<CopyReport> {
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder.`);
  const report = await withStorage({ dataDir: folder }, (copy) => copyOneMoment(storage, copy));
  const manifest = JSON.stringify({ madeAt: new Date(storage.now()).toISOString(), files: report.files });
  await writeFile(join(folder, MANIFEST), `${manifest}\n`, { flush: true });
  await flush(folder);
  return report;
}

export function checkIsBackup(folder: string): void {
  if (existsSync(join(folder, MANIFEST)) && existsSync(join(folder, SQLITE_FILE))) return;
  throw new Error(`${folder} is not a whole backup: it needs ${MANIFEST} and ${SQLITE_FILE}.`);
}

/** The files go first and the database changes in one commit, so an interrupted restore leaves the old data whole. */
export async function restore(storage: Storage, folder: string, { overwrite = false } = {}): Promise<CopyReport> {
  checkIsBackup(folder);
  if (!overwrite && (await storage.db.selectFrom('workspaces').select('id').limit(1).executeTakeFirst())) {
    throw new Error(
      'This server already holds data. Restore into an empty one, or add --overwrite to replace the data.',
    );
  }
  return withIncomingPath(storage, async (scratch) => {
    // Opening a database migrates it, and the backup must stay as it is. It may also be read-only.
    await mkdir(scratch);
    await pipeline(createReadStream(join(folder, SQLITE_FILE)), createWriteStream(join(scratch, SQLITE_FILE)));
    return withStorage({ dataDir: scratch }, async (copy) => {
      const files = await listFiles(copy);
      const missing = await copyFiles(files, { ...copy, dataDir: folder }, storage);
      await copyDatabase(copy, storage);
      return { files: files.length - missing.length, missing };
    });
  });
}
