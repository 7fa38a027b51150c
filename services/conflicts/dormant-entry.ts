import { groupBy } from '@/domain/group-by';
import { rowKey } from '@/domain/rows';
import type { ConflictEntry } from '@/services/queue/queue.types';
import { recentSince } from '@/services/queue/recent';

import { changesOf, type EntryRows } from './entry-rows.service';

/**
 * After a restore, the server may lack a row that the user has deleted while a colleague's device is about to bring it
 * back. Returns an entry of just those deletes, if there are any.
 */
export function dormantPartOf({ cache, database }: EntryRows, entry: ConflictEntry): ConflictEntry[] {
  if (!entry.restored) return [];
  const last = [...groupBy(changesOf(entry), rowKey).values()].map((changes) => changes.at(-1));
  const waiting = new Set(
    last.filter((change) => change?.op === 'delete' && change.row?.updatedAt && !cache.held(change)),
  );
  const since = recentSince(database.journal.checkpoint);
  const actions = entry.actions
    .map((action) => ({
      ...action,
      changes: action.changes.filter((change) => waiting.has(change) && (change.row?.updatedAt ?? '') > since),
    }))
    .filter(({ changes }) => changes.length > 0);
  if (actions.length === 0) return [];
  const isAsStored = entry.isDormant && actions.flatMap(({ changes }) => changes).length === changesOf(entry).length;
  return [isAsStored ? entry : { ...entry, actions, restored: { ...entry.restored, around: [] }, isDormant: true }];
}
