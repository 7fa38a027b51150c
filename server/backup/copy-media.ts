import { copyFile } from 'node:fs/promises';

import { listWorkspaces } from '@/server/accounts/workspaces';
import { digestOf, isWhole, saveDigest, storedDigest } from '@/server/media/digests';
import { attachmentPath, flush, moveDurably, unlessGone } from '@/server/media/files';
import { withIncomingPath } from '@/server/media/receive-file';
import { liveRows, type WorkspaceStorage } from '@/server/storage/rows';
import { inTransaction, type Storage } from '@/server/storage/storage';

export interface StoredFile {
  workspaceId: string;
  id: string;
  fileName: string;
  sizeBytes: number;
}

export interface CopyReport {
  files: number;
  /** Attachments whose file was not on the disk, or was damaged. */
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

/** Resolves with false, and leaves `to` as it was, unless the copy is whole. */
function copyWhole(listing: WorkspaceStorage, file: StoredFile, from: Storage, to: Storage): Promise<boolean> {
  return withIncomingPath(to, async (incoming) => {
    await unlessGone(copyFile(pathIn(from, file), incoming));
    if (!(await isWhole(listing, file, incoming))) return false;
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
    const workspace = { ...listing, workspaceId: file.workspaceId };
    const isThere = (await isWhole(workspace, file, pathIn(to, file))) || (await copyWhole(workspace, file, from, to));
    if (!isThere) missing.push(file);
  }
  return { files: files.length - missing.length, missing };
}

/** Gives a backup's files that have no digest one, so that a restore notices what has befallen them since. */
export function addMissingDigests(backup: Storage): Promise<void> {
  return inTransaction(backup, async (storage) => {
    for (const file of await listFiles(storage)) {
      const workspace = { ...storage, workspaceId: file.workspaceId };
      if (await storedDigest(workspace, file.id)) continue;
      const sha256 = await unlessGone(digestOf(pathIn(storage, file)));
      if (sha256) await saveDigest(workspace, file.id, sha256);
    }
  });
}
