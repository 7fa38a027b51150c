// Lost work that a restored server already agrees with asks nothing of the user. But it leaves no trace there, so a
// colleague's device could undo it by bringing back an older version.
import { added } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { editStampOf, isLive, rowKey } from '@/domain/rows';
import { isDeliberate } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';
import { recentSince } from '@/services/queue/recent';

import { disagreementsIn } from './differences';
import { changesOf, type EntryRows } from './entry-rows.service';
import { originOf } from './reapplication';
import type { Replay } from './replay';

/** The changes that no device has brought back, and that no edit since the restore has replaced. */
function exposedChanges(rows: EntryRows, entry: ConflictEntry): RefusedChange[] {
  if (!entry.restored) return [];
  const { upTo } = entry.restored;
  const since = recentSince(rows.database.journal.checkpoint);
  return changesOf(entry).filter((change) => {
    const stamp = change.row?.updatedAt ?? '';
    const held = rows.cache.held(change);
    const isEditedAfresh = held && (editStampOf(held) ?? '') > upTo && (held.broughtBack ?? '') <= upTo;
    return isDeliberate(change) && stamp > upTo && stamp > since && !isEditedAfresh && !rows.isBroughtBack(change);
  });
}

function agreedChanges(rows: EntryRows, entry: ConflictEntry): RefusedChange[] {
  if (!entry.restored) return [];
  const contested = new Set(disagreementsIn(rows, entry).map(({ changes: [change] }) => rowKey(change)));
  return exposedChanges(rows, entry).filter((change) => !contested.has(rowKey(change)));
}

function actionsWith({ actions }: ConflictEntry, isWanted: (change: RefusedChange) => boolean): RefusedAction[] {
  return actions
    .map((action) => ({ ...action, changes: action.changes.filter(isWanted) }))
    .filter(({ changes }) => changes.length > 0);
}

/** Plays into `replay` the live rows that agree, unchanged, so that they count as brought back. Returns the rest. */
export function confirmAgreedRows(rows: EntryRows, replay: Replay, entry: ConflictEntry): ConflictEntry {
  const confirmed = new Set<RefusedChange>();
  for (const changes of groupBy(agreedChanges(rows, entry), rowKey).values()) {
    const lost = changes.findLast(({ broughtBack }) => broughtBack);
    const held = lost && rows.cache.held(lost);
    if (!lost?.row || !isLive(held)) continue;
    const { table, rowId } = lost;
    const change = { ...added(table, held), origin: originOf(lost.row) };
    replay.changeSets.push({ action: { verb: 'edit', table, rowId }, changes: [change] });
    for (const each of changes) confirmed.add(each);
  }
  return confirmed.size > 0 ? { ...entry, actions: actionsWith(entry, (change) => !confirmed.has(change)) } : entry;
}

function asDormant(entry: ConflictEntry, changes: RefusedChange[]): ConflictEntry[] {
  if (!entry.restored || changes.length === 0) return [];
  if (entry.isDormant && changes.length === changesOf(entry).length) return [entry];
  const waiting = new Set(changes);
  const actions = actionsWith(entry, (change) => waiting.has(change));
  return [{ ...entry, actions, restored: { ...entry.restored, around: [] }, isDormant: true }];
}

/** The server takes no note of deleting what it lacks, so those deletes wait unseen. Returns their entry, if any. */
export function dormantPartOf(rows: EntryRows, entry: ConflictEntry): ConflictEntry[] {
  const last = [...groupBy(agreedChanges(rows, entry), rowKey).values()].flatMap((changes) => changes.slice(-1));
  return asDormant(
    entry,
    last.filter(({ op }) => op === 'delete'),
  );
}

/** A dormant entry as it now stands: awake if a colleague has brought one of its rows back. */
export function wokenIfUndone(rows: EntryRows, dormant: ConflictEntry): ConflictEntry[] {
  return asDormant(dormant, exposedChanges(rows, dormant)).map((entry) =>
    disagreementsIn(rows, entry).length > 0 ? { ...entry, isDormant: false } : entry,
  );
}
