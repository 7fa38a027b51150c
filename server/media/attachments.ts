import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { editTimeOf } from '@/domain/protocol/edit-time';
import { uploadRequest } from '@/domain/protocol/requests';
import { ATTACHMENT_PARENT_TABLES, newRow, ownerOf, type Actor, type StampedRow, type TableName } from '@/domain/rows';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { withLockedClock, writeRow } from '@/server/storage/locked-clock';
import { rowById, type WorkspaceStorage } from '@/server/storage/rows';
import { push } from '@/server/sync/push';

import { attachmentPath, moveDurably } from './files';
import type { ReceivedFile } from './receive-file';

type StoredAttachment = StampedRow<'attachments'>;

/** Whether a row and all that it lies in, up to its store, are live. */
async function isReachable(workspace: WorkspaceStorage, table: TableName, id: string): Promise<boolean> {
  const row = await rowById(workspace, table, id);
  if (!row || row.deleted) return false;
  const owner = ownerOf(table, row);
  return !owner || isReachable(workspace, owner.table, owner.rowId);
}

/** A repeated upload changes nothing and revives nothing, but it mends a file that the disk has lost. */
async function repeatUpload(
  workspace: WorkspaceStorage,
  actor: Actor,
  known: StoredAttachment,
  file: ReceivedFile,
): Promise<void> {
  if (known.deleted) return;
  if (known.createdBy !== actor.id || known.sizeBytes !== file.sizeBytes || known.mime !== file.mime) {
    throw new RequestRefusal(409, 'id_taken', 'Another file has this id.');
  }
  const path = attachmentPath(workspace, known.id);
  if (!existsSync(path)) await moveDurably(file.path, path);
}

/** The file is in its place and flushed before its row commits, so no device learns of a file that is not there. */
export async function addAttachment(
  workspace: WorkspaceStorage,
  actor: Actor,
  form: unknown,
  file: ReceivedFile,
): Promise<StoredAttachment> {
  const { id = randomUUID(), editedAt, sentAt, ...fields } = parseInput(uploadRequest, form);
  const { value } = await withLockedClock(workspace, async (locked) => {
    const known = await rowById(locked, 'attachments', id);
    if (known) {
      await repeatUpload(locked, actor, known, file);
      return known;
    }
    if (!(await isReachable(locked, ATTACHMENT_PARENT_TABLES[fields.parentType], fields.parentId))) {
      throw new RequestRefusal(409, 'parent_deleted', `Its ${fields.parentType} was deleted, or is not on the server.`);
    }
    const { path, ...content } = file;
    await moveDurably(path, attachmentPath(locked, id));
    const row = newRow<'attachments'>(id, { ...fields, ...content, remoteId: id });
    const createdAt = editTimeOf({ editedAt, sentAt }, locked.clock.now);
    return writeRow(locked, 'attachments', { ...row, createdBy: actor.id, createdAt }, actor.id, createdAt);
  });
  return value;
}

export async function liveAttachment(workspace: WorkspaceStorage, id: string): Promise<StoredAttachment> {
  const row = await rowById(workspace, 'attachments', id);
  if (!row || row.deleted) throw new RequestRefusal(404, 'not_found', 'There is no such attachment.');
  return row;
}

export async function deleteAttachment(
  workspace: WorkspaceStorage,
  actor: Actor,
  id: string,
): Promise<StampedRow | null> {
  const { results } = await push(workspace, actor, { changes: [{ table: 'attachments', rowId: id, op: 'delete' }] });
  const [{ row = null, reason, message = '' } = {}] = results;
  if (reason) throw new RequestRefusal(403, reason, message);
  return row;
}
