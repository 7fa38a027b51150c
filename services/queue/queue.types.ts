import type { Action } from '@/domain/editing/change-set';
import type { ConflictReason } from '@/domain/protocol/wire';
import type { FieldValues, Row, RowRef } from '@/domain/rows';

/* These shapes are stored as JSON. Changing one after a release takes a migration. */

export interface PendingChange extends RowRef {
  id: string;
  op: 'upsert' | 'delete';
  payload: FieldValues | null;
  baseUpdatedAt: string | null;
  /** The change of the same row that this one builds on. */
  after?: string;
  /** What the payload's fields held before. Absent on an add or a delete. */
  was?: FieldValues;
}

export interface ActionHeader {
  id: string;
  action: Action;
  planogramId: string | null;
  /** By the device's clock, so only for showing. */
  createdAt: string;
}

export interface QueuedAction extends ActionHeader {
  /** The place of its first change in the queue. */
  seq: number;
  attempts: number;
  changes: PendingChange[];
}

export interface RefusedChange extends PendingChange {
  /** The row as the user last saw it, for when the server has none. */
  row: Row | null;
}

export interface RefusedAction extends ActionHeader {
  changes: RefusedChange[];
}

export type CauseReason = Exclude<ConflictReason, 'group'> | 'too_large' | 'restored';

/** A contested row, and why. */
export interface Cause extends RowRef {
  reason: CauseReason;
  message: string | null;
}

export interface ConflictEntry {
  id: string;
  causes: Cause[];
  /** The action that conflicted, then those that failed because of it. */
  actions: RefusedAction[];
}

/** How far the device has come with the server. */
export interface Checkpoint {
  cursor: string | null;
  head: string | null;
  lastSyncAt: string | null;
  download: { finished: boolean; rows: number; total: number | null };
}
