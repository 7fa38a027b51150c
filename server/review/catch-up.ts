import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import type { WorkspaceStorage } from '@/server/storage/rows';
import { EVERY_STORE } from '@/server/storage/save-rows';
import { inTransaction } from '@/server/storage/storage';

import { renewFacts, renewStoreReview } from './facts';
import { firstStale, followStamps, forget, markUsersOf } from './stale';

/** A slice starts no further step after this long. On SQLite, a push that arrives waits for the slice to end. */
const SLICE_MS = { sqlite: 8, postgres: 30 };
const MOST_PER_STEP = 64;

/** Reads only, so that a workspace with nothing to do takes no lock. */
export async function isBehind(workspace: WorkspaceStorage): Promise<boolean> {
  const { db, workspaceId } = workspace;
  const { rows } = await sql`select stamp from synced_rows where workspace_id = ${workspaceId}
    and stamp > coalesce((select stamp from review_progress where workspace_id = ${workspaceId}), 0)
    order by stamp limit 1`.execute(db);
  return rows.length > 0 || (await firstStale(workspace, 1)).length > 0;
}

/** Works off up to `most` marks of one store and table. False if there are none. */
async function workOff(workspace: WorkspaceStorage, most: number): Promise<boolean> {
  const marks = await firstStale(workspace, most + 1);
  const [first] = marks;
  if (!first) return false;
  const ids = marks
    .slice(0, most)
    .filter(({ store_id, table_name }) => store_id === first.store_id && table_name === first.table_name)
    .map(({ id }) => id);
  await forget(workspace, 'review_stale', first, ids);
  if (first.store_id === EVERY_STORE) await markUsersOf(workspace, ids);
  else {
    await renewFacts(workspace, first, ids);
    if (marks[ids.length]?.store_id !== first.store_id) await renewStoreReview(workspace, first.store_id);
  }
  return true;
}

/**
 * Brings the summaries a little nearer to the rows, in one commit. Servers take turns through the lock on the
 * progress row, which no push needs. Rows that change meanwhile have later stamps, and so get a turn of their own.
 * True if nothing is left of what had been written when it began.
 */
export function workOneSlice(workspace: WorkspaceStorage): Promise<boolean> {
  return inTransaction(workspace, async ({ db }) => {
    const locked = { ...workspace, db };
    const progress = await db
      .insertInto('review_progress')
      .values({ workspace_id: workspace.workspaceId, stamp: 0 })
      .onConflict((conflict) => conflict.column('workspace_id').doUpdateSet({ stamp: sql`review_progress.stamp` }))
      .returning('stamp')
      .executeTakeFirstOrThrow();
    const endAt = performance.now() + SLICE_MS[workspace.engine];
    const hasTime = (): boolean => performance.now() < endAt;

    let { stamp } = progress;
    let step;
    do {
      step = await followStamps(locked, stamp);
      stamp = step.stamp;
    } while (step.hasMore && hasTime());
    await db.updateTable('review_progress').set({ stamp }).where('workspace_id', '=', workspace.workspaceId).execute();
    if (step.hasMore) return false;

    // What a mark costs is not known beforehand, so the steps start small.
    for (let most = 1; await workOff(locked, most); most = Math.min(most * 2, MOST_PER_STEP)) {
      if (!hasTime()) return (await firstStale(locked, 1)).length === 0;
    }
    return true;
  });
}

/** Works for about `ms` at most, and lets other requests in between its slices. True if it has caught up. */
export async function catchUp(workspace: WorkspaceStorage, ms = Infinity): Promise<boolean> {
  const endAt = performance.now() + ms;
  if (!(await isBehind(workspace))) return true;
  // In a busy chain there is always a newer push, so only those up to one slice are waited for.
  while (!(await workOneSlice(workspace))) {
    if (performance.now() >= endAt) return false;
    await nextTurn();
  }
  return true;
}
