import type { PlanogramRows, Product, Store } from '@/domain/rows';
import {
  FileError,
  MOST_CELLS,
  stage,
  type OutCell,
  type OutSheet,
  type Pace,
  type SheetFormat,
} from '@/domain/sheets';
import type { Units } from '@/domain/units';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { byName, productsSheet, storesSheet } from './lists';
import { positionHeaders, positionRows } from './positions';

export const EXPORT_KINDS = ['products', 'stores', 'positions'] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Some stores, or one planogram of theirs. With no stores it is the workspace. */
export interface ExportScope {
  storeIds?: string[];
  planogramId?: string;
}

export interface ExportJob extends ExportScope {
  kind: ExportKind;
  format: SheetFormat;
  units: Units;
  reader: WorkspaceReader;
}

async function storesIn({ reader, storeIds }: ExportJob): Promise<Store[]> {
  const stores = (await reader.stores()).filter(({ id }) => storeIds?.includes(id) ?? true);
  return byName(stores, ({ name }) => name);
}

async function eachPlanogram(
  job: ExportJob,
  pace: Pace,
  take: (rows: PlanogramRows, store: Store) => void,
): Promise<void> {
  const { reader, planogramId } = job;
  const stores = await storesIn(job);
  for (const [at, store] of stores.entries()) {
    const planograms = (await reader.planogramsOf(store.id)).filter(({ id }) => !planogramId || id === planogramId);
    for (const [index, { id }] of byName(planograms, ({ name }) => name).entries()) {
      await pace((at + index / planograms.length) / stores.length);
      const rows = await reader.planogramRows(id);
      if (rows) take(rows, store);
    }
  }
}

/** The whole catalogue, or for less than the workspace the products that stand there. */
async function productsIn(job: ExportJob, pace: Pace): Promise<Product[]> {
  if (!job.storeIds) return job.reader.products();
  const placed = new Map<string, Product>();
  await eachPlanogram(job, pace, ({ products }) => products.forEach((product) => placed.set(product.id, product)));
  return byName([...placed.values()], ({ name }) => name);
}

async function positionsSheet(job: ExportJob, pace: Pace): Promise<OutSheet> {
  const headers = positionHeaders(job.units);
  const rows: OutCell[][] = [];
  await eachPlanogram(job, pace, (planogram, store) => {
    rows.push(...positionRows(planogram, store, job.units));
    if (rows.length * headers.length > MOST_CELLS[job.format]) throw new FileError('tooLargeToExport');
  });
  return { name: 'Positions', headers, rows };
}

/** Lengths are in the workspace's units, which the headers name. Importing the sheet again changes nothing. */
export async function exportSheet(job: ExportJob, pace: Pace): Promise<OutSheet> {
  if (job.kind === 'stores') return storesSheet(await storesIn(job));
  if (job.kind === 'positions') return positionsSheet(job, pace);
  return productsSheet(await productsIn(job, stage(pace, 0, 0.5)), job.units, stage(pace, 0.5, 1));
}
