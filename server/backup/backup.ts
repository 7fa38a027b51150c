import { createReadStream, createWriteStream, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { sql } from 'kysely';

import { listWorkspaces } from '@/server/accounts/workspaces';
import { digestOf, verifyFile } from '@/server/media/digests';
import { flush } from '@/server/media/files';
import { withIncomingPath } from '@/server/media/receive-file';
import { rowById } from '@/server/storage/rows';
import { SQLITE_FILE, withStorage, type Storage } from '@/server/storage/storage';

import { copyDatabase } from './copy-database';
import { addMissingDigests, copyFilesOf, type CopyReport, type StoredFile } from './copy-media';
import { keepNewerAccounts, type AccountsReport } from './keep-accounts';
import { lockForRestoring } from './serving-lock';

/** Written last, so a folder without it is not a whole backup. */
const MANIFEST = 'backup.json';

interface Manifest {
  madeAt: string;
  files: number;
  /** Of the database, which holds those of the files. Backups of 1.2.0 and earlier have none. */
  sha256?: string;
}

async function holdsData(storage: Storage): Promise<boolean> {
  return (await listWorkspaces(storage)).length > 0;
}

async function anyDeleted(storage: Storage, files: StoredFile[]): Promise<boolean> {
  for (const { workspaceId, id } of files) {
    if ((await rowById({ ...storage, workspaceId }, 'attachments', id))?.deleted) return true;
  }
  return false;
}

async function snapshotInto(storage: Storage, folder: string): Promise<void> {
  if (storage.engine === 'postgres') return withStorage({ dataDir: folder }, (copy) => copyDatabase(storage, copy));
  const file = join(folder, SQLITE_FILE);
  await rm(file, { force: true });
  await sql`vacuum into ${file}`.execute(storage.db);
  await flush(file);
}

async function copyOneMoment(storage: Storage, folder: string): Promise<CopyReport> {
  await snapshotInto(storage, folder);
  const report = await withStorage({ dataDir: folder }, (copy) => copyFilesOf(copy, storage, copy));
  // Someone deleted a file before its turn came. Take a later moment; the files copied so far stay.
  return (await anyDeleted(storage, report.missing)) ? copyOneMoment(storage, folder) : report;
}

/** A backup is a SQLite data folder, whichever engine it came from. Servers may keep running. */
export async function backUp(storage: Storage, folder: string): Promise<CopyReport> {
  if (!(await holdsData(storage))) throw new Error('There is no data. Set DATA_DIR or DATABASE_URL as for the server.');
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const report = await copyOneMoment(storage, folder);
  for (const file of report.missing) await verifyFile({ ...storage, workspaceId: file.workspaceId }, file);
  await withStorage({ dataDir: folder }, addMissingDigests);
  const madeAt = new Date(storage.now()).toISOString();
  const manifest: Manifest = { madeAt, files: report.files, sha256: await digestOf(join(folder, SQLITE_FILE)) };
  await writeFile(join(folder, MANIFEST), `${JSON.stringify(manifest)}\n`, { flush: true });
  await flush(folder);
  return report;
}

export interface RestoreReport extends CopyReport {
  accounts: AccountsReport;
}

/** It throws if `folder` is not a backup. */
export function readManifest(folder: string): Manifest {
  const manifest = join(folder, MANIFEST);
  const isWhole = existsSync(manifest) && existsSync(join(folder, SQLITE_FILE));
  const text = isWhole ? readFileSync(manifest, 'utf8') : '';
  if (!text) throw new Error(`${folder} is not a whole backup: it needs ${MANIFEST} and ${SQLITE_FILE}.`);
  return JSON.parse(text) as Manifest;
}

/** Without a digest only a cut shows. SQLite refuses a file that lacks whole pages, but fills up a part of one. */
async function isAsBackedUp(copy: Storage, { sha256 }: Manifest, original: string): Promise<boolean> {
  if (sha256) return sha256 === (await digestOf(original));
  const { rows } = await sql<{ page_size: number }>`select page_size from pragma_page_size`.execute(copy.db);
  return statSync(original).size % (rows[0]?.page_size ?? 1) === 0;
}

/** Opening a database migrates it, and the backup must stay as it is. It may also be read-only. */
function withCopyOf<T>(file: string, storage: Storage, work: (copy: Storage) => Promise<T>): Promise<T> {
  return withIncomingPath(storage, async (scratch) => {
    await mkdir(scratch);
    await pipeline(createReadStream(file), createWriteStream(join(scratch, SQLITE_FILE)));
    return withStorage({ dataDir: scratch, now: storage.now }, work);
  });
}

/** The files go first and the database changes in one commit, so an interrupted restore leaves the old data whole. */
export async function restore(storage: Storage, folder: string, { overwrite = false } = {}): Promise<RestoreReport> {
  const [manifest, file] = [readManifest(folder), join(folder, SQLITE_FILE)];
  const unlock = await lockForRestoring(storage);
  try {
    if (!overwrite && (await holdsData(storage))) {
      throw new Error(
        'This server already holds data. Restore into an empty one, or add --overwrite to replace the data.',
      );
    }
    return await withCopyOf(file, storage, async (copy) => {
      if (!(await isAsBackedUp(copy, manifest, file)))
        throw new Error(`${file} is damaged, or has been changed since the backup. Nothing was restored.`);
      // SQLite takes a file that a failed copy left empty for a new database.
      if (!(await holdsData(copy))) throw new Error(`${file} holds no data.`);
      const files = await copyFilesOf(copy, { ...copy, dataDir: folder }, storage);
      // Some of these tokens may have been ended since.
      await copy.db.deleteFrom('sessions').execute();
      const accounts = await keepNewerAccounts(storage, copy);
      await copyDatabase(copy, storage);
      return { ...files, accounts };
    });
  } finally {
    await unlock();
  }
}
