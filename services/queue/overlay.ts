import type { Row } from '@/domain/rows';

import type { PendingChange } from './queue.types';

export type Patch = Pick<PendingChange, 'rowId' | 'op' | 'payload'>;

/** The row as it will be if the server accepts the change. It keeps the stamp that it has. */
export function withPatch(row: Row | null, { rowId, op, payload }: Patch): Row | null {
  if (op === 'delete') return row && { ...row, deleted: true };
  return { id: rowId, updatedAt: null, updatedBy: null, editedAt: null, ...row, ...payload, deleted: false } as Row;
}

export function withPatches(row: Row | null, changes: readonly Patch[]): Row | null {
  return changes.reduce(withPatch, row);
}

/** A replayed receipt or a slow page can be older than what the device holds. */
export function newerOf(held: Row | null, arrived: Row | null): Row | null {
  return arrived && (arrived.updatedAt ?? '') > (held?.updatedAt ?? '') ? arrived : held;
}
