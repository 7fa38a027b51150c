import {
  added,
  changeSet,
  removed,
  updated,
  type Action,
  type ChangeSet,
  type RowChange,
} from '@/domain/editing/change-set';
import { isLive, rowKey, type FieldValues, type Row, type RowRef } from '@/domain/rows';
import type { RowCache } from '@/services/database/row-cache.service';
import { withPatch } from '@/services/queue/overlay';
import type { RefusedChange } from '@/services/queue/queue.types';

/** Turns refused actions back into change sets, each on the rows as the ones before it leave them. */
export class Replay {
  readonly changeSets: ChangeSet[] = [];
  private readonly written = new Map<string, Row>();
  private changes = new Map<string, RowChange>();

  constructor(private readonly cache: RowCache) {}

  current(ref: RowRef): Row | null {
    return this.written.get(rowKey(ref)) ?? this.cache.held(ref);
  }

  /** The row once the change has set its fields, and no others. */
  outcomeOf(change: RefusedChange, corrections?: FieldValues): Row {
    // A row that the server never had starts without a stamp, whichever it carried here.
    const start = this.current(change) ?? (change.row && { ...change.row, updatedAt: null });
    return withPatch(start, { ...change, op: 'upsert', payload: { ...change.payload, ...corrections } }) as Row;
  }

  /** Sets a row, which restores it if it is deleted. */
  put({ table, rowId }: RowRef, row: Row): void {
    const key = rowKey({ table, rowId });
    const earlier = this.changes.get(key);
    const before = earlier ? earlier.before : this.current({ table, rowId });
    this.changes.set(key, isLive(before) ? updated(table, before, row) : added(table, row));
    this.written.set(key, row);
  }

  delete({ table, rowId }: RowRef): void {
    const row = this.current({ table, rowId });
    if (!isLive(row)) return;
    const key = rowKey({ table, rowId });
    this.changes.set(key, removed(table, row));
    this.written.set(key, { ...row, deleted: true });
  }

  /** Closes the action. One that changes nothing any more is left out. */
  finish(action: Action): void {
    const finished = changeSet(action, [...this.changes.values()]);
    if (finished.changes.length > 0) this.changeSets.push(finished);
    this.changes = new Map();
  }
}
