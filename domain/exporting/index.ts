import type { PlanogramRows, Product, Store } from '@/domain/rows';
import { eachPaced, stage, type Pace, type SheetStream } from '@/domain/sheets';
import type { Units } from '@/domain/units';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { byName, productCells, productHeaders, STORE_HEADERS, storeCells } from './lists';
import { positionHeaders, positionRows } from './positions';

export const EXPORT_KINDS = ['products', 'stores', 'positions'] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Some stores, or one planogram of theirs. With no stores it is the workspace. */
export interface ExportScope {
  storeIds?: string[];
  planogramId?: string;
}

export interface ExportReader extends Pick<WorkspaceReader, 'stores' | 'products' | 'planogramsOf'> {
  /** `following` will be asked for next, so they can be fetched along. */
  planogramRows(id: string, following?: string[]): Promise<PlanogramRows | null>;
}

export interface ExportJob extends ExportScope {
  kind: ExportKind;
  units: Units;
  reader: ExportReader;
}

async function storesIn({ reader, storeIds }: ExportJob): Promise<Store[]> {
  const stores = (await reader.stores()).filter(({ id }) => storeIds?.includes(id) ?? true);
  return byName(stores, ({ name }) => name);
}

async function eachPlanogram(
  job: ExportJob,
  pace: Pace,
  take: (rows: PlanogramRows, store: Store, pace: Pace) => Promise<void>,
): Promise<void> {
  const { reader, planogramId } = job;
  const stores = await storesIn(job);
  for (const [at, store] of stores.entries()) {
    const planograms = (await reader.planogramsOf(store.id)).filter(({ id }) => !planogramId || id === planogramId);
    const ids = byName(planograms, ({ name }) => name).map(({ id }) => id);
    const shareAt = (index: number): number => (at + index / ids.length) / stores.length;
    await pace(at / stores.length);
    for (const [index, id] of ids.entries()) {
      const rows = await reader.planogramRows(id, ids.slice(index + 1));
      if (rows) await take(rows, store, stage(pace, shareAt(index), shareAt(index + 1)));
    }
  }
}

/** The whole catalogue, or for less than the workspace the products that stand there. */
async function productsIn(job: ExportJob, pace: Pace): Promise<Product[]> {
  if (!job.storeIds) return job.reader.products();
  const placed = new Map<string, Product>();
  await eachPlanogram(job, pace, ({ products }, _, part) =>
    eachPaced(products, part, (product) => placed.set(product.id, product)),
  );
  return byName([...placed.values()], ({ name }) => name);
}

const SHEETS: Record<ExportKind, (job: ExportJob) => SheetStream> = {
  stores: (job) => ({
    name: 'Stores',
    headers: STORE_HEADERS,
    eachRow: async (pace, take) => eachPaced(await storesIn(job), pace, (store) => take(storeCells(store))),
  }),
  products: (job) => ({
    name: 'Products',
    headers: productHeaders(job.units),
    async eachRow(pace, take) {
      const products = await productsIn(job, stage(pace, 0, 0.5));
      await eachPaced(products, stage(pace, 0.5, 1), (product) => take(productCells(product, job.units)));
    },
  }),
  positions: (job) => ({
    name: 'Positions',
    headers: positionHeaders(job.units),
    eachRow: (pace, take) =>
      eachPlanogram(job, pace, (rows, store, part) => eachPaced(positionRows(rows, store, job.units), part, take)),
  }),
};

/** Lengths are in the workspace's units, which the headers name. Importing the sheet again changes nothing. */
export function exportSheet(job: ExportJob): SheetStream {
  return SHEETS[job.kind](job);
}
