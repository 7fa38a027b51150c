import { sql } from 'kysely';

import type { ProductUsesReply } from '@/domain/protocol/wire';
import { isAnyOf } from '@/server/storage/bulk';
import { isIn, rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import type { Reader } from '@/server/sync/pull';

const MOST_USES = 50;

/** The first planograms that place a product, in live stores that the caller may use. */
export async function productUses(
  workspace: WorkspaceStorage,
  { storeIds }: Reader,
  productId: string,
): Promise<ProductUsesReply> {
  const { rows } = await sql<{ id: string }>`
    select distinct planogram_id as id from synced_rows
    where product_id = ${productId} and ${isIn(workspace, 'positions')}
      ${storeIds ? sql`and ${isAnyOf(workspace, 'store_id', storeIds)}` : sql``}
      and exists (select 1 from synced_rows s where s.id = synced_rows.store_id and ${isIn(workspace, 'stores', 's')} and s.deleted = 0)
    limit ${MOST_USES + 1}`.execute(workspace.db);
  const planograms = await rowsById(
    workspace,
    'planograms',
    rows.slice(0, MOST_USES).map(({ id }) => id),
  );
  const stores = await rowsById(
    workspace,
    'stores',
    planograms.map(({ storeId }) => storeId),
  );
  const storeNames = new Map(stores.map(({ id, name }) => [id, name]));
  return {
    uses: planograms.map(({ id, name, storeId }) => ({
      planogramId: id,
      planogramName: name,
      storeId,
      storeName: storeNames.get(storeId) ?? '',
    })),
    hasMore: rows.length > MOST_USES,
  };
}
