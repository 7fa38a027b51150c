import { sql } from 'kysely';

import type { Finding, TableName } from '@/domain/rows';
import { NO_PLANOGRAM, type StoredAction } from '@/server/history/record';
import { insertMany, isAnyOf } from '@/server/storage/bulk';
import { isOf, type WorkspaceStorage } from '@/server/storage/rows';
import { EVERY_STORE, ON_DEMAND } from '@/server/storage/save-rows';

const STAMPS_PER_STEP = 2000;
const SIZE = ['widthCm', 'heightCm', 'depthCm'];

export interface Stale {
  store_id: string;
  table_name: string;
  id: string;
}

interface Changed extends Stale {
  table_name: TableName;
  planogram_id: string | null;
  stamp: number;
  finding: string | null;
}

/** What a changed row outdates. A published plan stands for its assignments. */
function outdatedBy({ store_id, table_name, id, planogram_id, finding }: Changed): Stale[] {
  if (table_name === 'stores') return [{ store_id: id, table_name, id }];
  if (table_name === 'publishedPlans') return [{ store_id, table_name, id }];
  if (store_id === EVERY_STORE || store_id === ON_DEMAND) return [];
  if (finding) return [{ store_id, table_name: 'visits', id: (JSON.parse(finding) as Finding).visitId }];
  return [planogram_id ? { store_id, table_name: 'planograms', id: planogram_id } : { store_id, table_name, id }];
}

/** A product stands for the planograms that place it. Only its size counts there, and history tells if that changed. */
async function resizedProducts({ db, workspaceId }: WorkspaceStorage, after: number, upTo: number): Promise<Stale[]> {
  const records = await db
    .selectFrom('history')
    .select('body')
    .where('workspace_id', '=', workspaceId)
    .where('planogram_id', '=', NO_PLANOGRAM)
    .where('stamp', '>', after)
    .where('stamp', '<=', upTo)
    .execute();
  return records
    .flatMap(({ body }) => (JSON.parse(body) as StoredAction)[1])
    .filter(([table, , before]) => table === 'products' && (!before || SIZE.some((field) => field in before)))
    .map(([table_name, id]) => ({ store_id: EVERY_STORE, table_name, id }));
}

function markStale(workspace: WorkspaceStorage, marks: Stale[]): Promise<void> {
  const distinct = new Map(marks.map((mark) => [mark.table_name + mark.id, mark]));
  return insertMany(
    workspace,
    {
      table: 'review_stale',
      columns: ['workspace_id', 'store_id', 'table_name', 'id'],
      onConflict: 'on conflict do nothing',
    },
    [...distinct.values()].map(({ store_id, table_name, id }) => [workspace.workspaceId, store_id, table_name, id]),
  );
}

/** Marks what the next rows after `stamp` outdate, and returns how far it got. */
export async function followStamps(
  workspace: WorkspaceStorage,
  stamp: number,
): Promise<{ stamp: number; hasMore: boolean }> {
  const { db, workspaceId } = workspace;
  const { rows } = await sql<Changed>`
    select store_id, table_name, id, planogram_id, stamp, case when table_name = 'findings' then body end as finding
    from synced_rows where workspace_id = ${workspaceId} and stamp > ${stamp}
    order by stamp limit ${STAMPS_PER_STEP}`.execute(db);
  const reached = rows.at(-1)?.stamp ?? stamp;
  const summarised = db.selectFrom('review_facts').select('id').where('workspace_id', '=', workspaceId).limit(1);
  // While nothing is summarised, every planogram is marked anyway, and its products need not be followed up.
  const isFirstPass = !(await summarised.executeTakeFirst());
  const marks = rows.flatMap(outdatedBy).filter(({ store_id }) => !isFirstPass || store_id !== EVERY_STORE);
  await markStale(workspace, [...marks, ...(isFirstPass ? [] : await resizedProducts(workspace, stamp, reached))]);
  return { stamp: reached, hasMore: rows.length === STAMPS_PER_STEP };
}

/** Marks the planograms that place these products, and the assignments of these published plans. */
export async function markUsersOf(workspace: WorkspaceStorage, ids: string[]): Promise<void> {
  await sql`
    insert into review_stale (workspace_id, store_id, table_name, id)
    select workspace_id, store_id, case when planogram_id is null then table_name else 'planograms' end,
      coalesce(planogram_id, id)
    from synced_rows where ${isAnyOf(workspace, 'product_id', ids)} and ${isOf(workspace)}
    on conflict do nothing`.execute(workspace.db);
}

/** The first marks, in the order of their stores. Those of no store lead, since they bring further marks. */
export function firstStale({ db, workspaceId }: WorkspaceStorage, count: number): Promise<Stale[]> {
  return db
    .selectFrom('review_stale')
    .select(['store_id', 'table_name', 'id'])
    .where('workspace_id', '=', workspaceId)
    .orderBy('store_id')
    .orderBy('table_name')
    .orderBy('id')
    .limit(count)
    .execute();
}

/** Removes the entries of some rows of one store and table. */
export async function forget(
  workspace: WorkspaceStorage,
  from: 'review_stale' | 'review_facts',
  { store_id, table_name }: Stale,
  ids: string[],
): Promise<void> {
  await workspace.db
    .deleteFrom(from)
    .where('workspace_id', '=', workspace.workspaceId)
    .where('store_id', '=', store_id)
    .where('table_name', '=', table_name)
    .where(isAnyOf(workspace, 'id', ids))
    .execute();
}
