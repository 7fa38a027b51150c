import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { MAX_JOB_TARGETS } from '@/domain/history/jobs';
import type { ProductUsesReply } from '@/domain/protocol/wire';
import type { Placement } from '@/domain/replacing';
import { isAnyOf } from '@/server/storage/bulk';
import { isIn, rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import type { Reader } from '@/server/sync/pull';

const MOST_USES = 50;
const USES_PER_TURN = 1000;

/** In live stores that the caller may use. */
async function planogramsPlacing(
  workspace: WorkspaceStorage,
  { storeIds }: Reader,
  productId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct planogram_id as id from synced_rows
    where product_id = ${productId} and ${isIn(workspace, 'positions')}
      ${storeIds ? sql`and ${isAnyOf(workspace, 'store_id', storeIds)}` : sql``}
      and exists (select 1 from synced_rows s where s.id = synced_rows.store_id and ${isIn(workspace, 'stores', 's')} and s.deleted = 0)
    limit ${limit}`.execute(workspace.db);
  return rows.map(({ id }) => id);
}

async function named(workspace: WorkspaceStorage, planogramIds: string[]): Promise<Placement[]> {
  const planograms = await rowsById(workspace, 'planograms', planogramIds);
  const stores = await rowsById(
    workspace,
    'stores',
    planograms.map(({ storeId }) => storeId),
  );
  const storeNames = new Map(stores.map(({ id, name }) => [id, name]));
  return planograms.map(({ id, name, storeId }) => ({
    planogramId: id,
    planogramName: name,
    storeId,
    storeName: storeNames.get(storeId) ?? '',
  }));
}

/** The first planograms that place a product. */
export async function productUses(
  workspace: WorkspaceStorage,
  reader: Reader,
  productId: string,
): Promise<ProductUsesReply> {
  const ids = await planogramsPlacing(workspace, reader, productId, MOST_USES + 1);
  return { uses: await named(workspace, ids.slice(0, MOST_USES)), hasMore: ids.length > MOST_USES };
}

export async function allProductUses(
  workspace: WorkspaceStorage,
  reader: Reader,
  productId: string,
): Promise<Placement[]> {
  const ids = await planogramsPlacing(workspace, reader, productId, MAX_JOB_TARGETS);
  const uses: Placement[] = [];
  for (let from = 0; from < ids.length; from += USES_PER_TURN) {
    await nextTurn();
    uses.push(...(await named(workspace, ids.slice(from, from + USES_PER_TURN))));
  }
  return uses;
}
