import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { TableRow } from '@/domain/protocol/stamps';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

function mediaFolder({ dataDir }: Pick<Storage, 'dataDir'>): string {
  if (!dataDir) throw new Error('A database in memory keeps no files.');
  return join(dataDir, 'media');
}

/** Holds the files of multipart uploads and restores while they are written. */
export function incomingFolder(storage: Storage): string {
  return join(mediaFolder(storage), 'incoming');
}

export function resumableFolder(storage: Storage): string {
  return join(mediaFolder(storage), 'resumable');
}

/** Ids that differ in case are different rows, also on a disk that ignores case. */
export function nameOnDisk(id: string): string {
  return id.replace(/[A-F]/g, '_$&');
}

export function attachmentPath(workspace: Pick<WorkspaceStorage, 'dataDir' | 'workspaceId'>, id: string): string {
  return join(mediaFolder(workspace), workspace.workspaceId, nameOnDisk(id));
}

/** Where a file is kept once it has been found damaged. Most of a photo can often still be seen. */
export function damagedPath(path: string): string {
  return `${path}.damaged`;
}

/** Null if the file that `work` is about is not there. */
export function unlessGone<T>(work: Promise<T>): Promise<T | null> {
  return work.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** Whether the file is there, with the size that its row states. */
export async function hasItsSize(path: string, { sizeBytes }: { sizeBytes: number }): Promise<boolean> {
  return (await unlessGone(stat(path)))?.size === sizeBytes;
}

/** Returns once a file, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  // Windows can flush neither a folder nor a file that is open for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function moveDurably(from: string, to: string): Promise<void> {
  const folder = dirname(to);
  if (await mkdir(folder, { recursive: true })) await flush(dirname(folder));
  await rename(from, to);
  await flush(folder);
}

/** Call after the commit: a crash in between then leaves a spare file, never a row without one. */
export async function removeFilesOf(workspace: WorkspaceStorage, written: TableRow[]): Promise<void> {
  if (!workspace.dataDir) return;
  for (const { table, row } of written) {
    if (table !== 'attachments' || !row.deleted) continue;
    const path = attachmentPath(workspace, row.id);
    for (const kept of [path, damagedPath(path)]) await rm(kept, { force: true });
  }
}
