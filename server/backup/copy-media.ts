import { copyFile } from 'node:fs/promises';

import { listWorkspaces } from '@/server/accounts/workspaces';
import { attachmentPath, flush, isWhole, moveDurably } from '@/server/media/files';
import { withIncomingPath } from '@/server/media/receive-file';
import { liveRows } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

export interface StoredFile {
  workspaceId: string;
  id: string;
  fileName: string;
  sizeBytes: number;
}

export interface CopyReport {
  files: number;
  /** Attachments whose file was not on the disk, or was cut short. */
  missing: StoredFile[];
}

async function listFiles(storage: Storage): Promise<StoredFile[]> {
  const lists: StoredFile[][] = [];
  for (const { id: workspaceId } of await listWorkspaces(storage)) {
    const attachments = await liveRows({ ...storage, workspaceId }, 'attachments');
    lists.push(attachments.map(({ id, fileName, sizeBytes }) => ({ workspaceId, id, fileName, sizeBytes })));
  }
  return lists.flat();
}

function pathIn({ dataDir }: Storage, { workspaceId, id }: StoredFile): string {
  return attachmentPath({ dataDir, workspaceId }, id);
}

/** Resolves with false, and leaves `to` as it was, unless the source is whole. */
function copyWhole(file: StoredFile, from: Storage, to: Storage): Promise<boolean> {
  return withIncomingPath(to, async (incoming) => {
    await copyFile(pathIn(from, file), incoming).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (!(await isWhole(incoming, file))) return false;
    await flush(incoming);
    await moveDurably(incoming, pathIn(to, file));
    return true;
  });
}

/** Copies the files that the database `listing` names and that `to` does not have whole. */
export async function copyFilesOf(listing: Storage, from: Storage, to: Storage): Promise<CopyReport> {
  const files = await listFiles(listing);
  const missing: StoredFile[] = [];
  for (const file of files) {
    if (!(await isWhole(pathIn(to, file), file)) && !(await copyWhole(file, from, to))) missing.push(file);
  }
  return { files: files.length - missing.length, missing };
}
