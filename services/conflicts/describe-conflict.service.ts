import { groupBy } from '@/domain/group-by';
import { isLive, rowKey, type RowRef } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';
import { withPatches } from '@/services/queue/overlay';
import type { Cause, ConflictEntry, RefusedAction } from '@/services/queue/queue.types';

import { disagreementsIn, theirEdits, type Disagreement } from './differences';
import { changesOf, EntryRows, isDecidable, isFromRestore } from './entry-rows.service';
import { planApplyMine, remainderOf } from './plan-apply-mine.service';
import type { Block, Reapplication, SideEffect } from './reapplication';
import { Replay } from './replay';
import { deletedSubjectOf } from './sort-entry';
import { itemOf, personOf, shownValue, summarise } from './summarise.service';
import type { ApplyMine, Blocked, Conflict, ConflictGroup, FormRow, Item, RowDifference } from './summary.types';

const MOST_DIFFERENCES_LISTED = 20;

function describeDifference(cache: RowCache, disagreement: Disagreement, tellsTheirEdits: boolean): RowDifference {
  const {
    changes: [ref],
    mine,
    theirs,
    fields,
  } = disagreement;
  const shown = (row: object | null, field: string): ReturnType<typeof shownValue> =>
    shownValue(cache, ref.table, row ?? {}, field);
  const edits = theirEdits(disagreement);
  return {
    item: itemOf(cache, ref),
    mine: isLive(mine) ? 'present' : 'deleted',
    theirs: !theirs ? 'absent' : theirs.deleted ? 'deleted' : 'present',
    fields: fields.map((field) => ({ field, mine: shown(mine, field), theirs: shown(theirs, field) })),
    theirEdits: (tellsTheirEdits ? edits.fields : []).map((field) => ({
      field,
      from: shown(edits.seen, field),
      to: shown(theirs, field),
    })),
  };
}

function describeBlock({ cache }: EntryRows, entry: ConflictEntry, { reason, ref, usedBy = [] }: Block): Blocked {
  const hasForm = reason === 'code_taken' || reason === 'invalid' || reason === 'product_in_use';
  const upserts = changesOf(entry).filter(({ rowId, op }) => rowId === ref.rowId && op === 'upsert');
  const row = hasForm && withPatches(cache.known(ref), upserts);
  return { reason, item: itemOf(cache, ref), usedBy, form: row ? ({ table: ref.table, row } as FormRow) : null };
}

function offerOf(rows: EntryRows, entry: ConflictEntry, plan: Reapplication, { changeSets }: Replay): ApplyMine {
  const items = (wanted: SideEffect['kind']): Item[] =>
    [
      ...groupBy(
        plan.effects.filter(({ kind }) => kind === wanted),
        rowKey,
      ).values(),
    ].map(([ref]) => itemOf(rows.cache, ref as RowRef));
  // Half a download would make rows look as if the server lacked them.
  const waits =
    !isDecidable(rows.database, entry) && ({ reason: 'downloading', ref: entry.actions[0]?.action as RowRef } as const);
  const block = waits || plan.block;
  return {
    possible: !waits && (!block || changeSets.length > 0),
    restores: items('restores'),
    alsoDeletes: items('alsoDeletes'),
    overwrites: items('overwrites'),
    blocked: block && describeBlock(rows, entry, block),
  };
}

/** The row whose newer version is in the way. */
function culpritOf(cause: Cause, { effects, block }: Reapplication): RowRef | null {
  if (cause.reason === 'stale' || cause.reason === 'chain' || cause.reason === 'twin') return cause;
  if (cause.reason !== 'parent_deleted' && cause.reason !== 'in_use') return null;
  const ref = effects[0] ?? block?.ref;
  return ref && ref.rowId !== cause.rowId ? ref : null;
}

async function describeConflict(sql: Sql, rows: EntryRows, entry: ConflictEntry): Promise<Conflict> {
  const { cache } = rows;
  const first = entry.actions[0] as RefusedAction;
  const cause = entry.causes[0] ?? { ...first.action, reason: 'stale', message: null };
  const replay = new Replay(cache);
  const plan = await planApplyMine(sql, rows, replay, entry);
  const deleted = isFromRestore(entry) ? null : deletedSubjectOf(rows, entry);
  const culprit = deleted ?? culpritOf(cause, plan);
  const theirs = culprit && cache.held(culprit);
  const disagreements = disagreementsIn(rows, entry);
  return {
    ...summarise(cache, first),
    id: entry.id,
    reason: cause.reason,
    message: cause.message,
    deleted: deleted && itemOf(cache, deleted),
    changedBy: theirs?.updatedBy ? personOf(cache, theirs.updatedBy) : null,
    changedAt: theirs?.editedAt ?? null,
    laterActionCount: entry.actions.length - 1,
    differences: disagreements
      .slice(0, MOST_DIFFERENCES_LISTED)
      .map((one) => describeDifference(cache, one, !entry.restored)),
    differenceCount: disagreements.length,
    applyMine: offerOf(rows, entry, plan, replay),
    shown: { entry, changeSets: replay.changeSets, remainder: remainderOf(rows, entry, plan) },
  };
}

/** The first `most`, oldest first. */
export async function selectConflictViews(sql: Sql, database: LocalDatabase, most = Infinity): Promise<Conflict[]> {
  const entries = [...database.journal.conflicts.values()].slice(0, most);
  if (entries.length === 0) return [];
  const rows = await EntryRows.load(sql, database, entries);
  const conflicts: Conflict[] = [];
  for (const entry of entries) conflicts.push(await describeConflict(sql, rows, entry));
  return conflicts;
}

/** Every entry, by planogram, for deciding many at once. */
export async function selectConflictGroups(sql: Sql, { journal }: LocalDatabase): Promise<ConflictGroup[]> {
  const groups = [...groupBy(journal.conflicts.values(), (entry) => entry.actions[0]?.planogramId ?? null)];
  const cache = new RowCache(sql);
  for (const entry of journal.conflicts.values()) {
    for (const change of changesOf(entry)) cache.remember(change, change.row);
    for (const { table, row } of entry.restored?.around ?? []) cache.remember({ table, rowId: row.id }, row);
  }
  const refOf = (rowId: string | null): RowRef => ({ table: 'planograms', rowId: rowId ?? '' });
  await cache.load(groups.map(([id]) => refOf(id)));
  return groups.map(([id, entries]) => ({
    planogram: cache.enclosing('planograms', refOf(id)),
    store: cache.enclosing('stores', refOf(id)),
    entries,
  }));
}
