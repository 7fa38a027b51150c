import type { Actor } from '@/domain/rows';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';
import { withPatch } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedChange } from '@/services/queue/queue.types';

import { Descendants } from './descendants.service';
import { mentionedIn } from './summarise.service';

/** A conflict entry with every row that it concerns, as the device now holds them. */
export interface EntryRows {
  entry: ConflictEntry;
  changes: RefusedChange[];
  cache: RowCache;
  descendants: Descendants;
  /** Null until the user's own row has been downloaded. */
  actor: Actor | null;
}

export async function loadEntryRows(sql: Sql, entry: ConflictEntry, userId: string): Promise<EntryRows> {
  const changes = entry.actions.flatMap((action) => action.changes);
  const cache = new RowCache(sql);
  for (const change of changes) cache.remember(change, change.row);
  const user = { table: 'users', rowId: userId } as const;
  await cache.load([user, ...entry.actions.map(({ action }) => action), ...mentionedIn(changes)]);

  const deletes = changes.filter(({ op }) => op === 'delete');
  const upserts = changes
    .filter(({ op }) => op === 'upsert')
    .map((change) => ({ ...change, row: withPatch(cache.known(change), change) }));
  const descendants = await Descendants.load(sql, cache, deletes, upserts);
  return { entry, changes, cache, descendants, actor: cache.known(user) };
}
