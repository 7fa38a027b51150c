import {
  describeProblems,
  descriptorOf,
  mayDeleteAttachment,
  mayEdit,
  newRow,
  rowKey,
  type Actor,
  type Attachment,
  type Row,
} from '@/domain/rows';

import { receiptKey, type Ledger } from './ledger';
import { Rejection } from './rejection';
import type { Change } from './wire';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Stands in for a file that was deleted before its upload arrived, so that the upload cannot revive it. */
function unseenAttachment(id: string, actor: Actor, createdAt: string): Attachment {
  const fields = { parentId: NIL_ID, fileName: 'deleted', mime: 'application/octet-stream', sizeBytes: 0 };
  const row = newRow<'attachments'>(id, { ...fields, parentType: 'planogram', kind: 'document', remoteId: null });
  return { ...row, createdBy: actor.id, createdAt };
}

function proposeAttachmentDelete(ledger: Ledger, actor: Actor, id: string, now: number): Row | Rejection | null {
  const attachment = ledger.get('attachments', id) ?? unseenAttachment(id, actor, new Date(now).toISOString());
  if (attachment.deleted) return null;
  if (mayDeleteAttachment(actor, attachment)) return { ...attachment, deleted: true };
  return new Rejection('forbidden', 'Only its uploader or a manager can delete an attachment.');
}

function forbidden({ table }: Change): Rejection {
  if (table === 'users') return new Rejection('forbidden', 'Users change through /users.');
  if (table === 'attachments') return new Rejection('forbidden', 'Attachments are uploaded to /attachments.');
  return new Rejection('forbidden', `Only a manager can change a ${descriptorOf(table).noun}.`);
}

/** The version of the row that the change was made on. */
function baseOf(ledger: Ledger, actor: Actor, change: Change): string | null | Rejection {
  if (!change.after) return change.baseUpdatedAt;
  const earlier = ledger.receipts.get(receiptKey(actor.id, change.after));
  if (earlier?.result.status !== 'ok' || earlier.rowKey !== rowKey(change)) {
    return new Rejection('chain', `An earlier change to this ${descriptorOf(change.table).noun} was not applied.`);
  }
  // A delete that found the row gone must not let its undo revive what a colleague deleted.
  return earlier.wrote && earlier.result.row ? earlier.result.row.updatedAt : change.baseUpdatedAt;
}

/** The row as the change would leave it, judged on that row alone. Null when there is nothing to write. */
export function proposeRow(ledger: Ledger, actor: Actor, change: Change, now: number): Row | Rejection | null {
  const { table, rowId, op, payload } = change;
  if (table === 'attachments' && op === 'delete') return proposeAttachmentDelete(ledger, actor, rowId, now);
  if (!mayEdit(actor, table)) return forbidden(change);

  const base = baseOf(ledger, actor, change);
  if (base instanceof Rejection) return base;

  const current = ledger.get(table, rowId);
  if (op === 'delete' && (!current || current.deleted)) return null;
  if (current && base !== current.updatedAt && (base === null || Date.parse(current.updatedAt) > Date.parse(base))) {
    return new Rejection(
      'stale',
      `This ${descriptorOf(table).noun} was ${current.deleted ? 'deleted' : 'changed'} in the meantime.`,
    );
  }
  if (op === 'delete') return { ...current, deleted: true } as Row;

  if (!payload) return new Rejection('invalid', 'An upsert needs a payload.');
  if (payload.deleted === true && !current?.deleted)
    return new Rejection('invalid', 'To delete a row, send the op "delete".');
  const fields = descriptorOf(table).fields.safeParse({ ...current, ...payload });
  if (!fields.success) return new Rejection('invalid', describeProblems(fields.error));
  return { id: rowId, ...current, ...fields.data, deleted: false } as Row;
}
