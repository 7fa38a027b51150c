import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import type { Attachment } from '@/domain/rows';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { attachmentPath, damagedPath, hasItsSize, unlessGone } from './files';

type Described = Pick<Attachment, 'id' | 'sizeBytes'>;

/** In hex. */
export async function digestOf(path: string, algorithm: 'sha256' | 'md5' = 'sha256'): Promise<string> {
  const hash = createHash(algorithm);
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export async function saveDigest({ db, workspaceId }: WorkspaceStorage, id: string, sha256: string): Promise<void> {
  await db
    .insertInto('file_digests')
    .values({ workspace_id: workspaceId, id, sha256 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function storedDigest({ db, workspaceId }: WorkspaceStorage, id: string): Promise<string | undefined> {
  const found = db.selectFrom('file_digests').select('sha256').where('workspace_id', '=', workspaceId);
  return (await found.where('id', '=', id).executeTakeFirst())?.sha256;
}

/** Whether `path` holds the attachment's file as it arrived. Of one that has no digest, only the size is known. */
export async function isWhole(workspace: WorkspaceStorage, attachment: Described, path: string): Promise<boolean> {
  if (!(await hasItsSize(path, attachment))) return false;
  const sha256 = await storedDigest(workspace, attachment.id);
  return !sha256 || sha256 === (await unlessGone(digestOf(path)));
}

/** Reads the server's own file through. A damaged one is moved aside, so that devices find it lost and send it again. */
export async function verifyFile(workspace: WorkspaceStorage, attachment: Described): Promise<boolean> {
  const path = attachmentPath(workspace, attachment.id);
  if (!(await hasItsSize(path, attachment))) return false;
  if (await isWhole(workspace, attachment, path)) return true;
  await unlessGone(rename(path, damagedPath(path)));
  return false;
}
