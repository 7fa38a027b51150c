import { rowKey, type RowRef } from '@/domain/rows';
import type { Sql, Transaction } from '@/services/database/sql.types';

import {
  deleteActions,
  deleteConflicts,
  insertActions,
  raiseAttempts,
  selectCheckpoint,
  selectConflicts,
  selectQueue,
  upsertCheckpoint,
  upsertConflicts,
} from './queue.queries';
import type { Checkpoint, ConflictEntry, PendingChange, QueuedAction } from './queue.types';

const NO_CHANGES: readonly PendingChange[] = [];

/**
 * The queue, the conflict entries and the checkpoint, mirrored in memory so that neither a tap nor a badge has
 * to read them. The mirror changes only once a transaction is durable.
 */
export class Journal {
  private readonly queue = new Set<QueuedAction>();
  private readonly changesByRow = new Map<string, PendingChange[]>();
  private readonly pendingByPlanogram = new Map<string, number>();
  private readonly entries = new Map<string, ConflictEntry>();
  private readonly dormant = new Map<string, ConflictEntry>();
  private nextSeq = 1;

  private constructor(private reached: Checkpoint) {}

  static async load(sql: Sql): Promise<Journal> {
    const journal = new Journal(await selectCheckpoint(sql));
    for (const action of await selectQueue(sql)) journal.remember(action);
    for (const entry of await selectConflicts(sql)) journal.file(entry);
    return journal;
  }

  get checkpoint(): Checkpoint {
    return this.reached;
  }

  /** Oldest first. */
  get actions(): ReadonlySet<QueuedAction> {
    return this.queue;
  }

  /** Rises with each action that is queued. */
  get lastSeq(): number {
    return this.nextSeq - 1;
  }

  get actionsPerPlanogram(): ReadonlyMap<string, number> {
    return this.pendingByPlanogram;
  }

  /** By id, oldest first. */
  get conflicts(): ReadonlyMap<string, ConflictEntry> {
    return this.entries;
  }

  /** With the dormant ones. */
  get allEntries(): ConflictEntry[] {
    return [...this.entries.values(), ...this.dormant.values()];
  }

  pendingChangesOf(row: RowRef): readonly PendingChange[] {
    return this.changesByRow.get(rowKey(row)) ?? NO_CHANGES;
  }

  async append(tx: Transaction, actions: Omit<QueuedAction, 'seq' | 'attempts'>[]): Promise<void> {
    const queued = actions.map((action) => {
      const seq = this.nextSeq;
      this.nextSeq += action.changes.length;
      return { ...action, seq, attempts: 0 };
    });
    await insertActions(tx, queued);
    tx.afterCommit(() => queued.forEach((action) => this.remember(action)));
  }

  async remove(tx: Transaction, actions: readonly QueuedAction[]): Promise<void> {
    await deleteActions(tx, actions);
    tx.afterCommit(() => actions.forEach((action) => this.forget(action)));
  }

  async countAttempt(tx: Transaction, actions: readonly QueuedAction[]): Promise<void> {
    await raiseAttempts(tx, actions);
    tx.afterCommit(() => actions.forEach((action) => action.attempts++));
  }

  async saveConflicts(tx: Transaction, entries: ConflictEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await upsertConflicts(tx, entries);
    tx.afterCommit(() => entries.forEach((entry) => this.file(entry)));
  }

  async dropConflicts(tx: Transaction, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await deleteConflicts(tx, ids);
    tx.afterCommit(() => ids.forEach((id) => this.entries.delete(id) || this.dormant.delete(id)));
  }

  async advance(tx: Transaction, progress: Partial<Checkpoint>): Promise<void> {
    const checkpoint = { ...this.reached, ...progress };
    // A push and a pull may cross, and the newer head vouches for both.
    if (checkpoint.head !== null && checkpoint.head < (this.reached.head ?? '')) checkpoint.head = this.reached.head;
    await upsertCheckpoint(tx, checkpoint);
    tx.afterCommit(() => (this.reached = checkpoint));
  }

  private file(entry: ConflictEntry): void {
    (entry.isDormant ? this.entries : this.dormant).delete(entry.id);
    (entry.isDormant ? this.dormant : this.entries).set(entry.id, entry);
  }

  private remember(action: QueuedAction): void {
    this.queue.add(action);
    this.nextSeq = Math.max(this.nextSeq, action.seq + action.changes.length);
    this.tally(action, 1);
    for (const change of action.changes) {
      const changes = this.changesByRow.get(rowKey(change));
      if (changes) changes.push(change);
      else this.changesByRow.set(rowKey(change), [change]);
    }
  }

  private forget(action: QueuedAction): void {
    this.queue.delete(action);
    this.tally(action, -1);
    for (const change of action.changes) {
      const changes = this.changesByRow.get(rowKey(change)) ?? [];
      changes.splice(changes.indexOf(change), 1);
      if (changes.length === 0) this.changesByRow.delete(rowKey(change));
    }
  }

  private tally({ planogramId }: QueuedAction, step: number): void {
    if (planogramId === null) return;
    const count = (this.pendingByPlanogram.get(planogramId) ?? 0) + step;
    if (count > 0) this.pendingByPlanogram.set(planogramId, count);
    else this.pendingByPlanogram.delete(planogramId);
  }
}
