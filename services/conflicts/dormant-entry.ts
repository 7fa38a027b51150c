import { editStampOf, rowKey } from '@/domain/rows';
import { isDeliberate } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedChange } from '@/services/queue/queue.types';
import { recentSince } from '@/services/queue/recent';

import { disagreementsIn } from './differences';
import { changesOf, type EntryRows } from './entry-rows.service';

/** The part of an entry from a restore that a colleague's device could undo, by bringing back an older version. */
function exposedPartOf(rows: EntryRows, entry: ConflictEntry, except: ReadonlySet<string>): ConflictEntry[] {
  if (!entry.restored) return [];
  const { upTo } = entry.restored;
  const since = recentSince(rows.database.journal.checkpoint);
  const isExposed = (change: RefusedChange): boolean => {
    const stamp = change.row?.updatedAt ?? '';
    const held = rows.cache.held(change);
    const isEditedAfresh = held && (editStampOf(held) ?? '') > upTo && (held.broughtBack ?? '') <= upTo;
    return stamp > upTo && stamp > since && !isEditedAfresh && !rows.isBroughtBack(change);
  };
  const actions = entry.actions
    .map((action) => ({
      ...action,
      changes: action.changes.filter((each) => isDeliberate(each) && !except.has(rowKey(each)) && isExposed(each)),
    }))
    .filter(({ changes }) => changes.length > 0);
  if (actions.length === 0) return [];
  const isAsStored = entry.isDormant && actions.flatMap(({ changes }) => changes).length === changesOf(entry).length;
  return [isAsStored ? entry : { ...entry, actions, restored: { upTo, around: [] }, isDormant: true }];
}

/**
 * Lost work that the restored server already agrees with, such as a delete of a row that it lacks, leaves no trace
 * there. Returns an entry of just that work, if there is any, to wait unseen.
 */
export function dormantPartOf(rows: EntryRows, entry: ConflictEntry): ConflictEntry[] {
  const contested = disagreementsIn(rows, entry).map(({ changes: [change] }) => rowKey(change));
  return exposedPartOf(rows, entry, new Set(contested));
}

/** A dormant entry as it now stands: awake if a colleague has undone some of it. */
export function wokenIfUndone(rows: EntryRows, dormant: ConflictEntry): ConflictEntry[] {
  return exposedPartOf(rows, dormant, new Set()).map((entry) =>
    disagreementsIn(rows, entry).length > 0 ? { ...entry, isDormant: false } : entry,
  );
}
