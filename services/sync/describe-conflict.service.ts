import { groupBy } from '@/domain/group-by';
import { changedFields } from '@/domain/rows';
import type { LocalStore } from '@/services/database/local-store.service';
import { isLive, withChanges } from '@/services/database/overlay';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/database/queue.types';
import { rowKey, type RowRef } from '@/services/database/row-key';
import type { Sql } from '@/services/database/sql.types';

import { loadEntryRows, type EntryRows } from './entry-rows.service';
import { planApplyMine, type ApplyPlan } from './plan-apply-mine.service';
import type { RowCache } from './row-cache.service';
import { itemOf, shownValue, summarise } from './summarise.service';
import type { Conflict, RowDifference } from './summary.types';

const MOST_DIFFERENCES_LISTED = 20;

/** `changes` are those of one row, oldest first. Null if both sides agree. */
function differenceIn(cache: RowCache, changes: RefusedChange[]): RowDifference | null {
  const ref = changes[0] as RefusedChange;
  const theirs = cache.held(ref);
  const mine = withChanges(cache.known(ref), changes);
  const fields = isLive(mine) && isLive(theirs) ? Object.keys(changedFields(ref.table, theirs, mine)) : [];
  if (fields.length === 0 && isLive(mine) === isLive(theirs)) return null;
  return {
    item: itemOf(cache, ref),
    mine: isLive(mine) ? 'present' : 'deleted',
    theirs: !theirs ? 'absent' : theirs.deleted ? 'deleted' : 'present',
    fields: fields.map((field) => ({
      field,
      mine: shownValue(cache, ref.table, mine ?? {}, field),
      theirs: shownValue(cache, ref.table, theirs ?? {}, field),
    })),
  };
}

function differencesIn({ entry, changes, cache }: EntryRows): RowDifference[] {
  const byRow = groupBy(changes, rowKey);
  const contestedFirst = new Set([...entry.causes.map(rowKey), ...byRow.keys()]);
  return [...contestedFirst].flatMap((key) => {
    const ofRow = byRow.get(key);
    return (ofRow && differenceIn(cache, ofRow)) ?? [];
  });
}

/** The row whose newer version is in the way. */
function culpritOf(cause: Cause, { applyMine }: ApplyPlan): RowRef | null {
  if (cause.reason === 'stale' || cause.reason === 'chain') return cause;
  if (cause.reason !== 'parent_deleted' && cause.reason !== 'in_use') return null;
  const item = applyMine.possible ? (applyMine.restores[0] ?? applyMine.alsoDeletes[0]) : applyMine.item;
  return item && item.id !== cause.rowId ? { table: item.table, rowId: item.id } : null;
}

async function describeConflict(sql: Sql, store: LocalStore, entry: ConflictEntry): Promise<Conflict> {
  const rows = await loadEntryRows(sql, entry, store.userId);
  const { cache } = rows;
  const first = entry.actions[0] as RefusedAction;
  const cause = entry.causes[0] ?? { ...first.action, reason: 'stale', message: null };
  const summary = summarise(cache, first);
  const plan = await planApplyMine(sql, rows);
  const culprit = culpritOf(cause, plan);
  const theirs = culprit && cache.held(culprit);
  const differences = differencesIn(rows);
  return {
    ...summary,
    id: entry.id,
    reason: cause.reason,
    message: cause.message,
    changedBy: theirs?.updatedBy ? (cache.known({ table: 'users', rowId: theirs.updatedBy })?.email ?? null) : null,
    changedAt: theirs?.updatedAt ?? null,
    laterActionCount: entry.actions.length - 1,
    differences: differences.slice(0, MOST_DIFFERENCES_LISTED),
    differenceCount: differences.length,
    // Half a download would make rows look as if the server lacked them.
    applyMine: store.journal.checkpoint.download.finished
      ? plan.applyMine
      : { possible: false, reason: 'downloading', item: summary.item, usedBy: [], form: null },
    shown: { entry, changeSets: plan.changeSets },
  };
}

/** Oldest first. */
export async function selectConflictViews(sql: Sql, store: LocalStore): Promise<Conflict[]> {
  const conflicts: Conflict[] = [];
  for (const entry of store.journal.conflicts.values()) conflicts.push(await describeConflict(sql, store, entry));
  return conflicts;
}
