import type { Action, EditOrigin } from '@/domain/editing/change-set';
import type { ConflictReason } from '@/domain/protocol/wire';
import type { FieldValues, Row, RowRef, TableName } from '@/domain/rows';

/* These shapes are stored as JSON. Changing one after a release takes a migration. */

export interface PendingChange extends RowRef, EditOrigin {
  id: string;
  op: 'upsert' | 'delete';
  payload: FieldValues | null;
  baseUpdatedAt: string | null;
  /** The change of the same row that this one builds on. */
  after?: string;
  /** What the payload's fields held before. Absent on an add or a delete. */
  was?: FieldValues;
  /** The whole of the row that the user acted on, to tell later what a colleague has changed in it. */
  seen?: FieldValues;
  /** Set if it only makes room: what the payload's fields held before, and the row's parent. */
  incidental?: FieldValues;
  optional?: true;
}

export interface ActionHeader {
  id: string;
  action: Action;
  planogramId: string | null;
  /** By the server's clock, as far as the device knew it. */
  createdAt: string;
  /** The pull's cursor at that time. */
  seenUpTo?: string | null;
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
  /** The server objected to it, and not only to an action before it. Sending it again unasked would never end. */
  isRefusedItself?: boolean;
}

export type CauseReason = Exclude<ConflictReason, 'group'> | 'too_large' | 'restored' | 'twin';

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
  /** It only deletes rows that a restore has lost anyway, and asks nothing unless a colleague brings one back. */
  isDormant?: boolean;
  /** Deleted rows that the user deleted too, or never had. They do not come back with what they lay in. */
  deletedToo?: string[];
  /** After a restore: the backup's last stamp, and other rows of before that the actions may need. */
  restored?: { upTo: string; around: { table: TableName; row: Row }[] };
}

/** How far the device has come with the server. */
export interface Checkpoint {
  cursor: string | null;
  head: string | null;
  lastSyncAt: string | null;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
  /** Every id that this user has had. An account that a restore lost gets a new one. */
  userIds: string[];
  /** The `ROW_FORMAT` of the app that last ran, whose tables the pull has covered. */
  format: number;
  /** The tables whose rows from before the pull began are still to come, and how far some of them are. */
  owed: TableName[];
  owedFrom: { tables: TableName[]; since: string; rowsLeft: number } | null;
  /** Stores that the user has taken off the device, which a small workspace does not bring back. */
  removedStores: string[];
  /** Until all that the device keeps has arrived once, since the first start or the last restore. */
  isFirstDownload: boolean;
  /** Until then, after a restore. */
  isRecovering: boolean;
}
