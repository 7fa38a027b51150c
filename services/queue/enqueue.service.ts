import type { ChangeSet, NewId, RowChange } from '@/domain/editing/change-set';
import { MAX_CHANGES_PER_PUSH } from '@/domain/protocol/wire';
import {
  changedFields,
  contentOf,
  describeProblems,
  descriptorOf,
  fieldValue,
  rowKey,
  type Row,
  type RowRef,
} from '@/domain/rows';
import type { Transaction } from '@/services/database/sql.types';
import { InvalidEditError } from '@/services/database/storage-errors';
import { readStoredRows, writeStoredRows, type StoredRow } from '@/services/database/stored-rows.queries';
import { findPlanogramId } from '@/services/planograms/planogram-rows.queries';

import type { Journal } from './journal.service';
import type { Lineage } from './lineage.service';
import { withPatch } from './overlay';
import type { PendingChange } from './queue.types';

export interface QueueContext {
  journal: Journal;
  lineage: Lineage;
  newId: NewId;
  now: () => Date;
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

function patchOf({ table, before, after }: RowChange, held: Row | null): Pick<PendingChange, 'op' | 'payload' | 'was'> {
  if (!after) return { op: 'delete', payload: null };
  const parsed = descriptorOf(table).fields.safeParse(after);
  if (!parsed.success) throw new InvalidEditError(describeProblems(parsed.error));
  // With no row to lay it on, a part of one would be useless.
  const from = held && before;
  if (!from) return { op: 'upsert', payload: { ...contentOf(after), ...parsed.data } };
  const payload = changedFields(table, from, parsed.data);
  return {
    op: 'upsert',
    payload,
    was: Object.fromEntries(Object.keys(payload).map((key) => [key, fieldValue(from, key)])),
  };
}

/** Writes the rows of each change set with its pending changes, and returns the rows as they now are. */
export async function enqueue(tx: Transaction, context: QueueContext, changeSets: ChangeSet[]): Promise<StoredRow[]> {
  const { journal, lineage, newId, now } = context;
  changeSets.forEach(checkShape);
  const rows = await readStoredRows(
    tx,
    changeSets.flatMap(({ changes }) => changes.map(refOf)),
  );
  const latest = new Map<string, PendingChange>();

  const queue = (edit: RowChange): PendingChange[] => {
    const ref = refOf(edit);
    const key = rowKey(ref);
    const { visible = null, server = null, written = null } = rows.get(key) ?? {};
    // A second delete would write nothing, and so leave a later undo without a version to build on.
    if (!edit.after && visible?.deleted) return [];
    const previous = latest.get(key) ?? journal.pendingChangesOf(ref).at(-1);
    const change = { id: newId(), ...ref, ...patchOf(edit, visible), ...lineage.basisOf(edit, visible, previous) };
    latest.set(key, change);
    rows.set(key, { ...ref, server, written, visible: withPatch(visible, change) });
    return [change];
  };
  const queued = changeSets
    .map(({ action, changes }) => ({ action, changes: changes.flatMap(queue) }))
    .filter(({ changes }) => changes.length > 0);
  const changed = [...rows].filter(([key]) => latest.has(key)).map(([, row]) => row);
  await writeStoredRows(tx, changed);

  const actions = [];
  for (const { action, changes } of queued) {
    const planogramId = await findPlanogramId(tx, action.table, action.rowId);
    actions.push({ id: newId(), action, planogramId, createdAt: now().toISOString(), changes });
  }
  await journal.append(tx, actions);
  return changed;
}
