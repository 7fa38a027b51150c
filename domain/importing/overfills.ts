import { misfitsAfter } from '@/domain/analysis';
import { planOf } from '@/domain/layout';
import type { Product } from '@/domain/rows';
import type { Pace } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { MOST_OVERFILLS_NAMED, type ImportPlan } from './job';

export async function overfilledBy(
  resized: Product[],
  reader: WorkspaceReader,
  pace: Pace,
): Promise<ImportPlan['overfilled']> {
  if (resized.length === 0) return [];
  const resizedById = new Map(resized.map((product) => [product.id, product]));
  const stores = new Map((await reader.stores()).map((store) => [store.id, store]));
  const ids = await reader.planogramIdsPlacing([...resizedById.keys()]);
  const found: ImportPlan['overfilled'] = [];
  for (const [at, id] of ids.entries()) {
    await pace(at / ids.length);
    const rows = await reader.planogramRows(id);
    const store = stores.get(rows?.planogram.storeId ?? '');
    if (!rows || !store) continue;
    const itsResized = rows.products.flatMap((product) => resizedById.get(product.id) ?? []);
    if (misfitsAfter(planOf(rows), itsResized).length > 0) found.push({ planogram: rows.planogram, store });
    if (found.length === MOST_OVERFILLS_NAMED) break;
  }
  return found;
}
