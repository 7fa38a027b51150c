import { sql } from 'kysely';

import { groupBy } from '@/domain/group-by';
import {
  mostTelling,
  productIdsOf,
  type ActionReply,
  type HistoryEntry,
  type HistoryReply,
} from '@/domain/history/entries';
import { actionRequest, historyRequest } from '@/domain/history/requests';
import { mayUseStore, type User } from '@/domain/rows';
import { parseInput, RequestRefusal, requireManager } from '@/server/request-refusal';
import { rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import type { Schema } from '@/server/storage/schema';

import { NO_PLANOGRAM, unpack, type StoredAction } from './record';

/** A page ends early once it holds this much, so that reading it never holds up a push for long. */
const PAGE_BYTES = 1_000_000;

export function stampBefore(before: string | undefined): number {
  return before ? Date.parse(before) : Number.MAX_SAFE_INTEGER;
}

async function checkReach(workspace: WorkspaceStorage, user: User, planogramId: string): Promise<void> {
  if (planogramId === NO_PLANOGRAM) return requireManager(user);
  const planogram = await rowById(workspace, 'planograms', planogramId);
  if (!planogram || !mayUseStore(user, planogram.storeId))
    throw new RequestRefusal(404, 'not_found', 'There is no such planogram.');
}

function entryOf({ stamp, user_id, body }: Schema['history'], mostChanges?: number): HistoryEntry {
  const [editedAt, stored] = JSON.parse(body) as StoredAction;
  const changes = stored.map(unpack);
  return {
    id: new Date(stamp).toISOString(),
    userId: user_id,
    editedAt,
    changeCount: changes.length,
    changes: mostChanges ? mostTelling(changes, mostChanges) : changes,
  };
}

export async function readHistory(workspace: WorkspaceStorage, user: User, query: unknown): Promise<HistoryReply> {
  const { planogramId = NO_PLANOGRAM, before, limit, changes } = parseInput(historyRequest, query);
  await checkReach(workspace, user, planogramId);
  const earlier = workspace.db
    .selectFrom('history')
    .where('workspace_id', '=', workspace.workspaceId)
    .where('planogram_id', '=', planogramId)
    .where('stamp', '<', stampBefore(before))
    .orderBy('stamp', 'desc');
  const sizes = await earlier
    .select(['stamp', sql<number>`octet_length(body)`.as('bytes')])
    .limit(limit + 1)
    .execute();
  let filled = 0;
  const page = sizes.slice(0, limit).filter(({ bytes }) => (filled += bytes) - bytes < PAGE_BYTES);
  const [first, last] = [page[0], page.at(-1)];
  if (!first || !last) return { entries: [], next: null };
  const records = await earlier.selectAll().where('stamp', '<=', first.stamp).limit(page.length).execute();
  return {
    entries: records.map((record) => entryOf(record, changes)),
    next: page.length < sizes.length ? new Date(last.stamp).toISOString() : null,
  };
}

export async function readAction(workspace: WorkspaceStorage, user: User, query: unknown): Promise<ActionReply> {
  const { planogramId, id } = parseInput(actionRequest, query);
  await checkReach(workspace, user, planogramId);
  const record = await workspace.db
    .selectFrom('history')
    .select('body')
    .where('workspace_id', '=', workspace.workspaceId)
    .where('planogram_id', '=', planogramId)
    .where('stamp', '=', Date.parse(id))
    .executeTakeFirst();
  if (!record) throw new RequestRefusal(404, 'not_found', 'There is no such action.');
  const [, stored, madeRoom] = JSON.parse(record.body) as StoredAction;
  const changes = stored.map(unpack);

  const tables = { products: await rowsById(workspace, 'products', [...new Set(changes.flatMap(productIdsOf))]) };
  const deletions = changes.filter(({ after }) => !after);
  for (const [table, refs] of groupBy(deletions, (change) => change.table)) {
    const ids = refs.map(({ rowId }) => rowId);
    Object.assign(tables, { [table]: (await rowsById(workspace, table, ids)).filter((row) => row.deleted) });
  }
  return { changes, madeRoom: madeRoom.map(unpack), tables };
}
