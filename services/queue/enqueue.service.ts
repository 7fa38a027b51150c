import type { Action, ChangeSet, NewId, RowChange } from '@/domain/editing/change-set';
import { MAX_CHANGES_PER_PUSH } from '@/domain/protocol/wire';
import {
  changedFields,
  contentOf,
  describeProblems,
  descriptorOf,
  fieldValue,
  isLive,
  rowKey,
  type FieldValues,
  type Planogram,
  type Row,
  type RowRef,
  type TableName,
} from '@/domain/rows';
import type { Transaction } from '@/services/database/sql.types';
import { InvalidEditError } from '@/services/database/storage-errors';
import { readStoredRows, writeStoredRows, type StoredRow } from '@/services/database/stored-rows.queries';
import { findPlanogramId } from '@/services/planograms/planogram-rows.queries';
import type { Holdings } from '@/services/sync/holdings.service';

import type { Journal } from './journal.service';
import type { Lineage } from './lineage.service';
import { isDeliberate, withPatch } from './overlay';
import type { PendingChange } from './queue.types';

export interface QueueContext {
  journal: Journal;
  lineage: Lineage;
  newId: NewId;
  holdings: Holdings;
  serverNow(): Date;
}

function refOf({ table, id }: RowChange): RowRef {
  return { table, rowId: id };
}

function checkShape({ changes }: ChangeSet): void {
  if (changes.length > MAX_CHANGES_PER_PUSH) {
    throw new InvalidEditError(`One action can change at most ${MAX_CHANGES_PER_PUSH} rows.`);
  }
  if (new Set(changes.map((change) => rowKey(refOf(change)))).size < changes.length) {
    throw new InvalidEditError('One action can change a row only once.');
  }
  if (changes.some(({ table, after }) => table === 'users' || (table === 'attachments' && after))) {
    throw new InvalidEditError('Users and attachments are not edited through the queue.');
  }
}

function patchOf(
  { table, before, after, optional }: RowChange,
  held: Row | null,
): Pick<PendingChange, 'op' | 'payload' | 'was'> {
  if (!after) return { op: 'delete', payload: null };
  const parsed = descriptorOf(table).fields.safeParse(after);
  if (!parsed.success) throw new InvalidEditError(describeProblems(parsed.error));
  // With no row to lay it on, a part of one would be useless.
  const from = held && before;
  if (!from) return { op: 'upsert', payload: { ...contentOf(after), ...parsed.data } };
  // Sent whole, it agrees with a colleague's same action in every field, and so later edits can build on it.
  const payload = optional ? parsed.data : changedFields(table, from, parsed.data);
  return { op: 'upsert', payload, was: valuesOf(from, Object.keys(payload)) };
}

function valuesOf(row: Row, fields: string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, fieldValue(row, field)]));
}

/** What an edit that only makes room expects to find. Null for any other. */
function expectationOf({ table, before, incidental }: RowChange, payload: FieldValues | null): FieldValues | null {
  const { parent, givesWay } = descriptorOf(table);
  const fields = Object.keys(payload ?? {});
  if (!incidental || !before || !fields.every((field) => givesWay.includes(field))) return null;
  return valuesOf(before, parent ? [...fields, parent.field] : fields);
}

/** What is made on this device is whole from the start. */
async function keepWhatIsNew(tx: Transaction, holdings: Holdings, rows: StoredRow[]): Promise<void> {
  const fresh = (table: TableName): Row[] =>
    rows.flatMap((row) => (row.table === table && !row.written && row.visible ? [row.visible] : []));
  const [stores, planograms] = [fresh('stores'), fresh('planograms') as Planogram[]];
  if (stores.length > 0)
    await holdings.keep(
      tx,
      stores.map(({ id }) => id),
      { isChosen: false, isListed: true },
    );
  if (planograms.length > 0) await holdings.hold(tx, planograms);
}

/** Writes the rows of each change set with its pending changes, and returns the rows as they now are. */
export async function enqueue(tx: Transaction, context: QueueContext, changeSets: ChangeSet[]): Promise<StoredRow[]> {
  const { journal, lineage, holdings, newId } = context;
  changeSets.forEach(checkShape);
  const rows = await readStoredRows(
    tx,
    changeSets.flatMap(({ changes }) => changes.map(refOf)),
  );
  const latest = new Map<string, PendingChange>();

  const changedKeys = new Set<string>();
  const now = context.serverNow().toISOString();

  const changeOf = (edit: RowChange, { rowId: subjectId }: Action, visible: Row | null): PendingChange => {
    const ref = refOf(edit);
    const { op, payload, was } = patchOf(edit, visible);
    const incidental = expectationOf(edit, payload);
    if (incidental) return { id: newId(), ...ref, op, payload, incidental, baseUpdatedAt: visible?.updatedAt ?? null };
    const previous = latest.get(rowKey(ref)) ?? journal.pendingChangesOf(ref).findLast(isDeliberate);
    const seen = edit.before && edit.id === subjectId && !previous ? contentOf(edit.before) : undefined;
    const change = {
      id: newId(),
      ...ref,
      op,
      payload,
      was,
      seen,
      optional: edit.optional,
      editedAt: now,
      ...edit.origin,
      ...lineage.basisOf(edit, visible, previous),
    };
    latest.set(rowKey(ref), change);
    return change;
  };
  const queue = (edit: RowChange, action: Action): PendingChange[] => {
    const ref = refOf(edit);
    const key = rowKey(ref);
    const { visible = null, server = null, written = null } = rows.get(key) ?? {};
    // A second delete would write nothing, and so leave a later undo without a version to build on.
    if ((!edit.after && visible?.deleted) || (edit.incidental && !isLive(visible))) return [];
    const change = changeOf(edit, action, visible);
    changedKeys.add(key);
    rows.set(key, { ...ref, server, written, visible: withPatch(visible, change) });
    return [change];
  };
  const queued = changeSets
    .map(({ action, changes }) => ({ action, changes: changes.flatMap((edit) => queue(edit, action)) }))
    .filter(({ changes }) => changes.length > 0);
  const changed = [...rows].filter(([key]) => changedKeys.has(key)).map(([, row]) => row);
  await writeStoredRows(tx, changed);
  await keepWhatIsNew(tx, holdings, changed);

  const actions = [];
  for (const { action, changes } of queued) {
    const planogramId = await findPlanogramId(tx, action.table, action.rowId);
    actions.push({
      id: newId(),
      action,
      planogramId,
      createdAt: changes[0]?.editedAt ?? now,
      seenUpTo: journal.checkpoint.cursor,
      changes,
    });
  }
  await journal.append(tx, actions);
  return changed;
}
