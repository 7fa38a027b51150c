import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';

import { listWorkspaces } from '@/server/accounts/workspaces';
import { attachmentPath, flush, moveDurably } from '@/server/media/files';
import { withIncomingPath } from '@/server/media/receive-file';
import { liveRows } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

export interface StoredFile {
  workspaceId: string;
  id: string;
  fileName: string;
}

export interface CopyReport {
  files: number;
  /** Attachments whose file was not on the disk. */
  missing: StoredFile[];
}

async function listFiles(storage: Storage): Promise<StoredFile[]> {
  const lists: StoredFile[][] = [];
  for (const { id: workspaceId } of await listWorkspaces(storage)) {
    const attachments = await liveRows({ ...storage, workspaceId }, 'attachments');
    lists.push(attachments.map(({ id, fileName }) => ({ workspaceId, id, fileName })));
  }
  return lists.flat();
}

function pathIn({ dataDir }: Storage, { workspaceId, id }: StoredFile): string {
  return attachmentPath({ dataDir, workspaceId }, id);
}

/** Copies the files that the database `listing` names and `to` lacks, each whole or not at all. */
export async function copyFilesOf(listing: Storage, from: Storage, to: Storage): Promise<CopyReport> {
  const files = await listFiles(listing);
  const missing: StoredFile[] = [];
  for (const file of files.filter((one) => !existsSync(pathIn(to, one)))) {
    await withIncomingPath(to, async (incoming) => {
      try {
        await copyFile(pathIn(from, file), incoming);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
        return void missing.push(file);
      }
      await flush(incoming);
      await moveDurably(incoming, pathIn(to, file));
    });
  }
  return { files: files.length - missing.length, missing };
}
