import { randomUUID } from 'node:crypto';

import { editTimeOf } from '@/domain/protocol/edit-time';
import { uploadRequest } from '@/domain/protocol/requests';
import { mayDeleteAttachment, newRow, type StampedRow } from '@/domain/rows';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { withLockedClock, writeRow } from '@/server/storage/locked-clock';
import { rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import { push } from '@/server/sync/push';

import { saveDigest, storedDigest, verifyFile } from './digests';
import { attachmentPath, hasItsSize, moveDurably } from './files';
import { mayReach, parentToTake, type Caller } from './reach';
import type { ReceivedFile } from './receive-file';

type StoredAttachment = StampedRow<'attachments'>;

function noSuchAttachment(): RequestRefusal {
  return new RequestRefusal(404, 'not_found', 'There is no such attachment.');
}

function noSuchParent(parentType: string): RequestRefusal {
  return new RequestRefusal(409, 'parent_deleted', `Its ${parentType} was deleted, or is not on the server.`);
}

/**
 * A repeated upload changes nothing and revives nothing, but it mends a file that the disk has lost or damaged.
 * Without a digest nothing proves that the bytes are the same, so only those who could delete the file may send it.
 */
async function repeatUpload(
  workspace: WorkspaceStorage,
  caller: Caller,
  known: StoredAttachment,
  file: ReceivedFile,
): Promise<void> {
  if (known.deleted) return;
  const sha256 = await storedDigest(workspace, known.id);
  const isSame = sha256 ? sha256 === file.sha256 : known.sizeBytes === file.sizeBytes && known.mime === file.mime;
  if (!mayDeleteAttachment(caller, known) || !isSame)
    throw new RequestRefusal(409, 'id_taken', 'Another file has this id.');
  const path = attachmentPath(workspace, known.id);
  if (sha256 || !(await hasItsSize(path, known))) await moveDurably(file.path, path);
}

/** The file is in its place and flushed before its row commits, so no device learns of a file that is not there. */
export async function addAttachment(
  workspace: WorkspaceStorage,
  caller: Caller,
  form: unknown,
  file: ReceivedFile,
): Promise<StoredAttachment> {
  const { id = randomUUID(), editedAt, sentAt, ...fields } = parseInput(uploadRequest, form);
  const { value } = await withLockedClock(workspace, async (locked) => {
    const known = await rowById(locked, 'attachments', id);
    if (known) {
      if (!(await mayReach(locked, caller, known))) throw noSuchParent(fields.parentType);
      await repeatUpload(locked, caller, known, file);
      return known;
    }
    const parentId = await parentToTake(locked, caller, fields);
    if (!parentId) throw noSuchParent(fields.parentType);
    const { path, sha256, ...content } = file;
    await moveDurably(path, attachmentPath(locked, id));
    await saveDigest(locked, id, sha256);
    const row = newRow<'attachments'>(id, { ...fields, ...content, parentId, remoteId: id });
    const createdAt = editTimeOf({ editedAt, sentAt }, locked.clock.now);
    return writeRow(locked, 'attachments', { ...row, createdBy: caller.id, createdAt }, caller.id, createdAt);
  });
  return value;
}

/** Refuses unless the caller may have the attachment, and its file is whole. */
export async function attachmentToServe(
  workspace: WorkspaceStorage,
  caller: Caller,
  id: string,
  bySizeOnly: boolean,
): Promise<StoredAttachment> {
  const row = await rowById(workspace, 'attachments', id);
  if (!row || row.deleted || !(await mayReach(workspace, caller, row))) throw noSuchAttachment();
  if (!(await (bySizeOnly ? hasItsSize(attachmentPath(workspace, id), row) : verifyFile(workspace, row)))) {
    throw new RequestRefusal(410, 'file_lost', 'The server has lost this file.');
  }
  return row;
}

/** Those of `ids` whose file the server has lost, and would take from the caller again. */
export async function lostAmong(workspace: WorkspaceStorage, caller: Caller, ids: string[]): Promise<string[]> {
  const lost: string[] = [];
  for (const row of await rowsById(workspace, 'attachments', ids)) {
    if (row.deleted || !mayDeleteAttachment(caller, row)) continue;
    if (await hasItsSize(attachmentPath(workspace, row.id), row)) continue;
    if (await mayReach(workspace, caller, row)) lost.push(row.id);
  }
  return lost;
}

export async function deleteAttachment(
  workspace: WorkspaceStorage,
  caller: Caller,
  id: string,
): Promise<StampedRow | null> {
  const known = await rowById(workspace, 'attachments', id);
  if (known && !(await mayReach(workspace, caller, known))) throw noSuchAttachment();
  const { results } = await push(workspace, caller, { changes: [{ table: 'attachments', rowId: id, op: 'delete' }] });
  const [{ row = null, reason, message = '' } = {}] = results;
  if (reason) throw new RequestRefusal(403, reason, message);
  return row;
}
