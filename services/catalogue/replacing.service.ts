import type { ProductUsesReply } from '@/domain/protocol/wire';
import type { Placement, ReplacementPreview } from '@/domain/replacing';
import { getListing } from '@/services/history/history.service';
import type { HttpClient } from '@/services/http/http-client.service';
import type { Workspace } from '@/services/workspace/workspace.service';

import { selectProductUses } from './product-uses.queries';

function byPlace(one: Placement, other: Placement): number {
  return one.storeName.localeCompare(other.storeName) || one.planogramName.localeCompare(other.planogramName);
}

/** Every planogram that places a product, once the server has this device's edits. */
export async function fetchPlacements({ http, engine }: Workspace, productId: string): Promise<Placement[]> {
  await engine.sync();
  const { uses } = await getListing<Pick<ProductUsesReply, 'uses'>>(http, `/catalogue/all-uses/${productId}`, 'uses');
  return uses.sort(byPlace);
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

/** The planograms that block a product's deletion. For those that the device holds, its own version counts. */
export async function findBlockingUses({ http, database, engine }: Workspace, productId: string): Promise<Placement[]> {
  const asked = engine.state.getState().online
    ? getListing<ProductUsesReply>(http, `/catalogue/all-uses/${productId}`, 'uses').catch(() => null)
    : null;
  const elsewhere = (await asked)?.uses ?? [];
  return database.read(async (sql) => {
    const whole = await sql.all<{ id: string }>(
      'SELECT id FROM planograms WHERE id IN wholePlanograms AND id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(elsewhere.map(({ planogramId }) => planogramId))],
    );
    const heldIds = new Set(whole.map(({ id }) => id));
    const here = (await selectProductUses(sql, productId)).map(({ planogram, storeName }) => ({
      planogramId: planogram.id,
      planogramName: planogram.name,
      storeId: planogram.storeId,
      storeName,
    }));
    return [...here, ...elsewhere.filter(({ planogramId }) => !heldIds.has(planogramId))].sort(byPlace);
  });
}
