import {
  added,
  changeSet,
  removed,
  updated,
  type Action,
  type ChangeSet,
  type EditOrigin,
  type RowChange,
} from '@/domain/editing/change-set';
import { MAX_CHANGES_PER_PUSH } from '@/domain/protocol/wire';
import { isLive, rowKey, type FieldValues, type Row, type RowRef } from '@/domain/rows';
import type { RowCache } from '@/services/database/row-cache.service';
import { withPatch } from '@/services/queue/overlay';
import type { RefusedChange } from '@/services/queue/queue.types';

/** Turns refused actions back into change sets, each on the rows as the ones before it leave them. */
export class Replay {
  readonly changeSets: ChangeSet[] = [];
  private readonly written = new Map<string, Row>();
  private readonly changes = new Map<string, RowChange>();
  private undoSteps: (() => void)[] = [];

  constructor(private readonly cache: RowCache) {}

  current(ref: RowRef): Row | null {
    return this.written.get(rowKey(ref)) ?? this.cache.held(ref);
  }

  /** The row once the change has set its fields, and no others. */
  outcomeOf(change: RefusedChange, corrections?: FieldValues): Row {
    const start = this.current(change) ?? change.row;
    return withPatch(start, { ...change, op: 'upsert', payload: { ...change.payload, ...corrections } }) as Row;
  }

  /** Sets a row, which restores it if it is deleted. */
  put(ref: RowRef, row: Row, marks: Pick<RowChange, 'incidental' | 'origin'> = {}): void {
    const earlier = this.changes.get(rowKey(ref));
    const current = this.current(ref);
    const before = earlier ? earlier.before : current;
    // A row is set on the server's version, whichever stamp it carried here.
    const after = { ...row, updatedAt: current?.updatedAt ?? null, editStamp: current?.editStamp };
    const change = isLive(before) ? updated(ref.table, before, after) : added(ref.table, after);
    this.record(ref, after, {
      ...change,
      ...(earlier && marks.incidental ? { incidental: earlier.incidental, origin: earlier.origin } : marks),
    });
  }

  /** Lets a row make room again, if it still stands where the change saw it. */
  giveWay(change: RefusedChange): void {
    const current = this.current(change);
    const moved = withPatch(current, change);
    if (moved && moved !== current) this.put(change, moved, { incidental: true });
  }

  delete(ref: RowRef, origin?: EditOrigin): void {
    const row = this.current(ref);
    if (isLive(row)) this.record(ref, { ...row, deleted: true }, { ...removed(ref.table, row), origin });
  }

  /** Runs `work`, and takes back all that it did if it returns an obstacle. */
  attempt<Obstacle>(work: () => Obstacle | null): Obstacle | null {
    this.undoSteps = [];
    const obstacle = work();
    if (obstacle) this.undoSteps.reverse().forEach((undo) => undo());
    return obstacle;
  }

  /** Closes the action. One that changes nothing any more is left out, and one too large for a push is cut up. */
  finish(action: Action): void {
    const { changes } = changeSet(action, [...this.changes.values()]);
    for (let from = 0; from < changes.length; from += MAX_CHANGES_PER_PUSH) {
      this.changeSets.push({ action, changes: changes.slice(from, from + MAX_CHANGES_PER_PUSH) });
    }
    this.changes.clear();
  }

  private record(ref: RowRef, row: Row, change: RowChange): void {
    const key = rowKey(ref);
    const set = <Value>(map: Map<string, Value>, value: Value): void => {
      const old = map.get(key);
      this.undoSteps.push(() => (old ? map.set(key, old) : map.delete(key)));
      map.set(key, value);
    };
    set(this.written, row);
    set(this.changes, change);
  }
}
