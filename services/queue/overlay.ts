import { afterGivingWay, stillGivingWay, type Row } from '@/domain/rows';

import type { PendingChange } from './queue.types';

export type Patch = Pick<PendingChange, 'table' | 'rowId' | 'op' | 'payload' | 'was' | 'incidental' | 'editedAt'>;

/** The row as it will be if the server accepts the change. It keeps the stamp that it has. */
export function withPatch(row: Row | null, patch: Patch): Row | null {
  const { table, rowId, op, payload, incidental, editedAt = row?.editedAt ?? null } = patch;
  if (incidental) return row && afterGivingWay(table, row, payload ?? {}, incidental);
  if (op === 'delete') return row && { ...row, editedAt, deleted: true };
  // An edit holds only some fields, which make no row.
  if (!row && patch.was) return null;
  const untouched = row && stillGivingWay(row, payload ?? {});
  return {
    id: rowId,
    updatedAt: null,
    updatedBy: null,
    ...row,
    ...payload,
    ...untouched,
    editedAt,
    deleted: false,
  } as Row;
}

export function withPatches(row: Row | null, changes: readonly Patch[]): Row | null {
  return changes.reduce(withPatch, row);
}

/** A replayed receipt or a slow page can be older than what the device holds. */
export function newerOf(held: Row | null, arrived: Row | null): Row | null {
  return arrived && (arrived.updatedAt ?? '') > (held?.updatedAt ?? '') ? arrived : held;
}

export function isDeliberate(change: Pick<PendingChange, 'incidental'>): boolean {
  return !change.incidental;
}
