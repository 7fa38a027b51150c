import {
  afterGivingWay,
  describeProblems,
  descriptorOf,
  editStampOf,
  FIELD_NAMES,
  mayDeleteAttachment,
  mayEdit,
  mergedIntoOf,
  newRow,
  rowKey,
  sameFields,
  stillGivingWay,
  type Actor,
  type Attachment,
  type FieldValues,
  type Row,
  type TableName,
} from '@/domain/rows';

import { isBulky } from './change-result';
import { receiptKey, type Ledger } from './ledger';
import { Rejection } from './rejection';
import { sealOf, type Stamper } from './stamps';
import type { Change, ChangeResult } from './wire';

export interface PushContext extends Stamper {
  ledger: Ledger;
}

/** `agreed`: a colleague has set the same values. `void`: there is nothing to write. */
export type Proposal = Row | Rejection | 'agreed' | 'void';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Stands in for a file that was deleted before its upload arrived, so that the upload cannot revive it. */
function unseenAttachment(id: string, actor: Actor, createdAt: string): Attachment {
  const fields = { parentId: NIL_ID, fileName: 'deleted', mime: 'application/octet-stream', sizeBytes: 0 };
  const row = newRow<'attachments'>(id, { ...fields, parentType: 'planogram', kind: 'document', remoteId: null });
  return { ...row, createdBy: actor.id, createdAt };
}

function proposeAttachmentDelete({ ledger, clock }: PushContext, actor: Actor, id: string): Proposal {
  const attachment = ledger.get('attachments', id) ?? unseenAttachment(id, actor, new Date(clock.now).toISOString());
  if (attachment.deleted) return 'void';
  if (mayDeleteAttachment(actor, attachment)) return { ...attachment, deleted: true };
  return new Rejection('forbidden', 'Only its uploader or a manager can delete an attachment.');
}

function forbidden({ table }: Change): Rejection {
  if (table === 'users') return new Rejection('forbidden', 'Users change through /users.');
  if (table === 'attachments') return new Rejection('forbidden', 'Attachments are uploaded to /attachments.');
  return new Rejection('forbidden', `Only a manager can change a ${descriptorOf(table).noun}.`);
}

/** Set if the change builds on one that only agreed with a colleague's version, which its author has not seen. */
export function agreementBehind(
  ledger: Ledger,
  actor: Actor,
  { after, baseUpdatedAt }: Change,
): ChangeResult['agreed'] {
  const agreed = after ? ledger.receipts.get(receiptKey(actor.id, after))?.result.agreed : undefined;
  return agreed && (baseUpdatedAt ?? '') < agreed.stamp ? agreed : undefined;
}

/** The version of the row that the change was made on. */
export function baseOf(ledger: Ledger, actor: Actor, change: Change): string | null | Rejection {
  if (!change.after) return change.baseUpdatedAt;
  const earlier = ledger.receipts.get(receiptKey(actor.id, change.after));
  if (earlier?.result.status !== 'ok' || earlier.rowKey !== rowKey(change)) {
    return new Rejection('chain', `An earlier change to this ${descriptorOf(change.table).noun} was not applied.`);
  }
  const { row, set } = earlier.result;
  const agreed = agreementBehind(ledger, actor, change);
  // The colleague may have changed other fields too, which this must not overwrite unseen.
  if (
    agreed &&
    (change.op === 'delete' || Object.keys(change.payload ?? {}).some((field) => !agreed.fields.includes(field)))
  ) {
    return change.baseUpdatedAt;
  }
  // A delete that found the row gone must not let its undo revive what a colleague deleted.
  return (earlier.isBase && (row ?? set)?.updatedAt) || change.baseUpdatedAt;
}

function checked(table: TableName, rowId: string, current: Row | null, payload: FieldValues): Row | Rejection {
  const given: FieldValues = { ...current, ...payload };
  const unchecked: FieldValues = {};
  for (const field of FIELD_NAMES[table]) {
    if (field in payload || !isBulky(given[field])) continue;
    unchecked[field] = given[field];
    given[field] = '';
  }
  const fields = descriptorOf(table).fields.safeParse(given);
  if (!fields.success) return new Rejection('invalid', describeProblems(fields.error));
  return { id: rowId, ...current, ...fields.data, ...unchecked, deleted: false } as Row;
}

function proposeGivingWay(current: Row | null, { table, rowId, payload }: Change, seen: FieldValues): Proposal {
  const moved = current && afterGivingWay(table, current, payload ?? {}, seen);
  return moved && moved !== current ? checked(table, rowId, moved, {}) : 'void';
}

/** Anyone may add a row exactly as this server once held it, or find that someone else has. */
function proposeSealed(context: PushContext, current: Row | null, change: Change): Proposal {
  const { table, rowId, op, payload, seal } = change;
  const row = op === 'upsert' && seal ? checked(table, rowId, null, payload ?? {}) : null;
  if (!row || row instanceof Rejection || sealOf(context, table, row) !== seal) return forbidden(change);
  if (!current) return row;
  return current.deleted && !mergedIntoOf(current) ? forbidden(change) : 'void';
}

function isStale(current: Row, base: string | null): boolean {
  const edited = editStampOf(current) ?? '';
  return base !== edited && (base === null || Date.parse(edited) > Date.parse(base));
}

function stale(table: TableName, { deleted }: Row): Rejection {
  return new Rejection(
    'stale',
    `This ${descriptorOf(table).noun} was ${deleted ? 'deleted' : 'changed'} in the meantime.`,
  );
}

function refuseIfClosed(actor: Actor, table: TableName, current: Row): Rejection | null {
  const { editing, noun } = descriptorOf(table);
  if (editing === 'final') return new Rejection('forbidden', `This ${noun} cannot be changed.`);
  return editing === 'own' && current.updatedBy !== actor.id
    ? new Rejection('forbidden', `Only its author can change this ${noun}.`)
    : null;
}

/** The row as the change would leave it, judged on that row alone. */
export function proposeRow(context: PushContext, actor: Actor, change: Change): Proposal {
  const { table, rowId, op, payload, incidental } = change;
  if (table === 'attachments' && op === 'delete') return proposeAttachmentDelete(context, actor, rowId);
  const current = context.ledger.get(table, rowId);
  if (!mayEdit(actor, table)) return proposeSealed(context, current, change);
  if (incidental) return proposeGivingWay(current, change, incidental);

  const base = baseOf(context.ledger, actor, change);
  if (base instanceof Rejection) return base;
  const closed = current && refuseIfClosed(actor, table, current);
  if (op === 'delete') {
    if (!current || current.deleted) return 'void';
    return closed ?? (isStale(current, base) ? stale(table, current) : { ...current, deleted: true });
  }

  const row = payload
    ? checked(table, rowId, current, payload)
    : new Rejection('invalid', 'An upsert needs a payload.');
  if (current && isStale(current, base)) {
    const agrees = !current.deleted && !(row instanceof Rejection) && sameFields(table, current, row);
    return agrees ? 'agreed' : (closed ?? stale(table, current));
  }
  if (closed) return closed;
  if (payload?.deleted === true && !current?.deleted)
    return new Rejection('invalid', 'To delete a row, send the op "delete".');
  return row instanceof Rejection ? row : Object.assign(row, stillGivingWay(row, payload ?? {}));
}
