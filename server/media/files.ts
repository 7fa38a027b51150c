import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { TableRow } from '@/domain/protocol/stamps';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

export function mediaFolder({ dataDir }: Pick<Storage, 'dataDir'>): string {
  if (!dataDir) throw new Error('A database in memory keeps no files.');
  return join(dataDir, 'media');
}

export function attachmentPath(workspace: Pick<WorkspaceStorage, 'dataDir' | 'workspaceId'>, id: string): string {
  // Ids that differ in case are different rows, also on a disk that ignores case.
  return join(mediaFolder(workspace), workspace.workspaceId, id.replace(/[A-F]/g, '_$&'));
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
    if (table === 'attachments' && row.deleted) await rm(attachmentPath(workspace, row.id), { force: true });
  }
}
