import { groupBy } from '@/domain/group-by';
import { changedFields, isLive, rowKey, type RowRef } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';
import { withPatches } from '@/services/queue/overlay';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import { loadEntryRows, type EntryRows } from './entry-rows.service';
import { planApplyMine, type ApplyPlan } from './plan-apply-mine.service';
import { itemOf, shownValue, summarise } from './summarise.service';
import type { Conflict, RowDifference } from './summary.types';

const MOST_DIFFERENCES_LISTED = 20;

/** `changes` are those of one row, oldest first. Null if both sides agree. */
function differenceIn(cache: RowCache, changes: RefusedChange[]): RowDifference | null {
  const ref = changes[0] as RefusedChange;
  const theirs = cache.held(ref);
  const mine = withPatches(cache.known(ref), changes);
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

async function describeConflict(sql: Sql, database: LocalDatabase, entry: ConflictEntry): Promise<Conflict> {
  const rows = await loadEntryRows(sql, entry, database.userId);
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
    applyMine: database.journal.checkpoint.download.finished
      ? plan.applyMine
      : { possible: false, reason: 'downloading', item: summary.item, usedBy: [], form: null },
    shown: { entry, changeSets: plan.changeSets },
  };
}

/** Oldest first. */
export async function selectConflictViews(sql: Sql, database: LocalDatabase): Promise<Conflict[]> {
  const conflicts: Conflict[] = [];
  for (const entry of database.journal.conflicts.values()) conflicts.push(await describeConflict(sql, database, entry));
  return conflicts;
}
