import { referencesIn, rowKey, type Row, type RowRef } from '@/domain/rows';
import { isDeliberate } from '@/services/queue/overlay';
import type { Cause, ConflictEntry, PendingChange, QueuedAction, RefusedAction } from '@/services/queue/queue.types';

export interface FailedAction {
  action: QueuedAction;
  causes: Cause[];
}

/**
 * The queued actions that the server is now certain to refuse: those chained to a change that it did not make, and
 * those inside a row that it never got. They leave with the refusal, so the user never decides on half of a conflict.
 */
export function dependentsOf(
  unmade: { refused: PendingChange[]; skipped: PendingChange[] },
  queue: Iterable<QueuedAction>,
  answered: ReadonlySet<QueuedAction>,
  isUnknownToServer: (change: PendingChange) => boolean,
): FailedAction[] {
  const changes = [...unmade.refused, ...unmade.skipped].filter(isDeliberate);
  if (changes.length === 0) return [];
  const failedIds = new Set(changes.map(({ id }) => id));
  const skippedIds = new Set(unmade.skipped.map(({ id }) => id));
  const neverAdded = new Set(changes.filter(isUnknownToServer).map(rowKey));

  const causeOf = ({ table, rowId, op, after, payload }: PendingChange): Cause[] => {
    // A skipped add breaks no chain, and the server accepts a delete of what it lacks.
    if (after && op === 'delete' && skippedIds.has(after)) return [];
    if (after && failedIds.has(after)) return [{ table, rowId, reason: 'chain', message: null }];
    const isOrphan = referencesIn(table, payload).some((parent) => neverAdded.has(rowKey(parent)));
    return isOrphan ? [{ table, rowId, reason: 'parent_deleted', message: null }] : [];
  };
  const dependents: FailedAction[] = [];
  for (const action of queue) {
    const causes = answered.has(action) ? [] : action.changes.flatMap(causeOf);
    if (causes.length === 0) continue;
    dependents.push({ action, causes });
    for (const change of action.changes.filter(isDeliberate)) {
      failedIds.add(change.id);
      if (change.op === 'upsert' && !change.baseUpdatedAt && !change.after) neverAdded.add(rowKey(change));
    }
  }
  return dependents;
}

export function toRefusedAction(queued: QueuedAction, localRow: (ref: RowRef) => Row | null): RefusedAction {
  const { id, action, planogramId, createdAt, seenUpTo, changes } = queued;
  return {
    id,
    action,
    planogramId,
    createdAt,
    seenUpTo,
    changes: changes.map((change) => ({ ...change, row: localRow(change) })),
  };
}

/** Finds the entry that explains a refusal. Where several do, the one that took a change last wins. */
class EntryIndex {
  private readonly byRow = new Map<string, ConflictEntry>();
  /** Rows that exist only if the entry is applied. */
  private readonly byAdded = new Map<string, ConflictEntry>();
  /** Rows that are empty only if the entry is applied. */
  private readonly byVacated = new Map<string, ConflictEntry>();

  add(entry: ConflictEntry, { changes }: RefusedAction): void {
    for (const change of changes.filter(isDeliberate)) {
      this.byRow.set(rowKey(change), entry);
      if (change.op === 'upsert' && !change.was) this.byAdded.set(rowKey(change), entry);
      const left = referencesIn(change.table, change.op === 'delete' ? change.row : (change.was ?? null));
      for (const parent of left) this.byVacated.set(rowKey(parent), entry);
    }
  }

  explaining(cause: Cause, row: Row | null): ConflictEntry | undefined {
    const sharesRow = this.byRow.get(rowKey(cause));
    if (sharesRow) return sharesRow;
    if (cause.reason === 'in_use') return this.byVacated.get(rowKey(cause));
    return this.addingParentOf(cause, row);
  }

  /** Whether the cause goes away once an earlier action is accepted. */
  isConsequence(cause: Cause, row: Row | null): boolean {
    return cause.reason === 'chain' || this.addingParentOf(cause, row) !== undefined;
  }

  private addingParentOf(cause: Cause, row: Row | null): ConflictEntry | undefined {
    if (cause.reason !== 'parent_deleted') return undefined;
    return referencesIn(cause.table, row)
      .map((parent) => this.byAdded.get(rowKey(parent)))
      .find(Boolean);
  }
}

/** Returns the entries that are new or have grown. A refusal that an entry explains joins it. */
export function foldRefusals(
  existing: Iterable<ConflictEntry>,
  refusals: FailedAction[],
  localRow: (ref: RowRef) => Row | null,
): ConflictEntry[] {
  if (refusals.length === 0) return [];
  const index = new EntryIndex();
  for (const stored of existing) {
    const entry = { ...stored, actions: [...stored.actions] };
    entry.actions.forEach((action) => index.add(entry, action));
  }
  const changed = new Set<ConflictEntry>();
  for (const { action, causes } of refusals) {
    const explained = causes.map((cause) => index.explaining(cause, localRow(cause))).find(Boolean);
    const entry = explained ?? { id: action.id, causes, actions: [] };
    const isRefusedItself = !causes.every((cause) => index.isConsequence(cause, localRow(cause)));
    const refused = { ...toRefusedAction(action, localRow), isRefusedItself };
    entry.actions.push(refused);
    index.add(entry, refused);
    changed.add(entry);
  }
  return [...changed];
}
