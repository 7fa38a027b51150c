import type { Placement, ReplacementPreview } from '@/domain/replacing';
import { getListing } from '@/services/history/history.service';
import type { HttpClient } from '@/services/http/http-client.service';
import type { Workspace } from '@/services/workspace/workspace.service';

import { selectProductUses } from './product-uses.queries';

function byPlace(one: Placement, other: Placement): number {
  return one.storeName.localeCompare(other.storeName) || one.planogramName.localeCompare(other.planogramName);
}

async function fetchUses(http: HttpClient, productId: string): Promise<Placement[]> {
  return (await getListing<{ uses: Placement[] }>(http, `/catalogue/all-uses/${productId}`, 'uses')).uses;
}

/** Every planogram that places a product, once the server has this device's edits. */
export async function fetchPlacements({ http, engine }: Workspace, productId: string): Promise<Placement[]> {
  await engine.sync();
  return (await fetchUses(http, productId)).sort(byPlace);
}

export async function fetchPreviews(
  http: HttpClient,
  body: { oldId: string; newId: string; planogramIds: string[] },
): Promise<ReplacementPreview[]> {
  const { previews } = await http.request<{ previews: ReplacementPreview[] }>({
    method: 'POST',
    path: '/catalogue/replacement-preview',
    body,
    expects: (reply) => Array.isArray(reply.previews),
  });
  return previews;
}

export interface BlockingUses {
  uses: Placement[];
  /** The server was out of reach, and some store is not on the device. */
  isPartial: boolean;
}

/** The planograms that block a product's deletion. For those that the device holds, its own version counts. */
export async function findBlockingUses(
  { http, database, engine }: Workspace,
  productId: string,
): Promise<BlockingUses> {
  const { holdings } = database;
  const ofServer = engine.state.getState().online ? await fetchUses(http, productId).catch(() => null) : null;
  const elsewhere = ofServer?.filter(({ planogramId }) => !holdings.hasPlanogram(planogramId)) ?? [];
  return database.read(async (sql) => {
    const here = (await selectProductUses(sql, productId)).map(({ planogram, storeName }) => ({
      planogramId: planogram.id,
      planogramName: planogram.name,
      storeId: planogram.storeId,
      storeName,
    }));
    const stores = await sql.all<{ id: string }>('SELECT id FROM stores WHERE deleted = 0');
    return {
      uses: [...here, ...elsewhere].sort(byPlace),
      isPartial: !ofServer && !stores.every(({ id }) => holdings.hasStore(id)),
    };
  });
}
