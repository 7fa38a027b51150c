import type { ChangeSet } from '@/domain/editing/change-set';
import { fieldValue, isLive, referencesIn, rowKey } from '@/domain/rows';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import type { EntryRows } from './entry-rows.service';
import { Replay } from './replay';

export interface KeepPlan {
  /** Folded actions that still apply. */
  changeSets: ChangeSet[];
  /** Folded actions that made sense only on top of the dropped ones. */
  lapsed: RefusedAction[];
  /** Folded actions that collide with another of a colleague's edits, which the user has not been asked about. */
  remaining: ConflictEntry | null;
}

function appliesStill({ descendants }: EntryRows, replay: Replay, { changes }: RefusedAction): boolean {
  const own = new Map(changes.map((change) => [rowKey(change), change]));
  return changes.every((change) => {
    if (change.op === 'delete')
      return descendants.liveChildren(replay, change).every((child) => own.has(rowKey(child)));
    const hasParents = referencesIn(change.table, replay.outcomeOf(change)).every(
      (parent) => isLive(replay.current(parent)) || own.get(rowKey(parent))?.op === 'upsert',
    );
    const row = replay.current(change);
    if (!change.was) return hasParents;
    // A value that differs from the one that the user saw was set by a dropped action, or by a later edit.
    const isAsSeen = isLive(row) && Object.entries(change.was).every(([field, was]) => fieldValue(row, field) === was);
    return hasParents && isAsSeen;
  });
}

/** Drops the conflicting action and later ones on the contested rows, and sorts out the rest. */
export function planKeepTheirs(rows: EntryRows, userId: string): KeepPlan {
  const { entry, cache } = rows;
  const plan: KeepPlan = { changeSets: [], lapsed: [], remaining: null };
  // After a restore the entry as a whole is what the server lacks.
  if (entry.causes.some(({ reason }) => reason === 'restored')) return plan;

  const contested = new Set(entry.causes.map(rowKey));
  const undecided = new Set<string>();
  const replay = new Replay(cache);
  const isOvertaken = (change: RefusedChange): boolean => {
    const row = cache.held(change);
    return row !== null && row.updatedBy !== userId && (row.updatedAt ?? '') > (change.baseUpdatedAt ?? '');
  };
  const awaitsDecision = (change: RefusedChange): boolean =>
    [change, ...referencesIn(change.table, change.payload)].some((ref) => undecided.has(rowKey(ref)));

  for (const folded of entry.actions.slice(1)) {
    const { id, action, changes } = folded;
    if (changes.some((change) => contested.has(rowKey(change)))) continue;
    const overtaken = changes.filter(isOvertaken);
    if (overtaken.length > 0 || changes.some(awaitsDecision)) {
      const causes = overtaken.map(({ table, rowId }): Cause => ({ table, rowId, reason: 'stale', message: null }));
      plan.remaining ??= { id, causes, actions: [] };
      plan.remaining.actions.push(folded);
      changes.forEach((change) => undecided.add(rowKey(change)));
    } else if (appliesStill(rows, replay, folded)) {
      for (const change of changes) {
        if (change.op === 'delete') replay.delete(change);
        else replay.put(change, replay.outcomeOf(change));
      }
      replay.finish(action);
    } else {
      plan.lapsed.push(folded);
    }
  }
  return { ...plan, changeSets: replay.changeSets };
}
