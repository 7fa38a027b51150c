import type { ChangeSet, RowChange } from '@/domain/editing/change-set';
import {
  importCatalogue,
  type CatalogueTable,
  type ImportBatch,
  type ImportOptions,
  type ImportReport,
} from '@/domain/importing';
import type { Product } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';

import { selectProductsByUpc } from './products.queries';

/** Every commit rewrites pages all over the indexes, so few large ones are many times quicker. */
const ROWS_PER_COMMIT = 5000;
/** An action applies whole or not at all, so it stays small enough for a slow link and for one conflict entry. */
const ROWS_PER_ACTION = 500;
const SAMPLE_COUNT = 3;

export interface ImportJob {
  database: LocalDatabase;
  table: CatalogueTable;
  options: ImportOptions;
}

export interface ImportPreview extends ImportReport {
  /** The first products that would be written. */
  samples: Product[];
}

function inBatches(
  { database, table, options }: ImportJob,
  handle: (changes: RowChange<'products'>[], progress: number) => Promise<void> | void,
): Promise<ImportReport> {
  async function take({ upcKeys, changesFor, progress }: ImportBatch): Promise<void> {
    await handle(changesFor(await database.read((sql) => selectProductsByUpc(sql, upcKeys))), progress);
  }
  return importCatalogue(table, options, { rowsPerBatch: ROWS_PER_COMMIT, newId: database.newId, take });
}

/** Writes nothing. Rejects once `signal` is aborted. */
export async function previewImport(job: ImportJob, signal: AbortSignal): Promise<ImportPreview> {
  const samples: Product[] = [];
  const report = await inBatches(job, (changes) => {
    if (signal.aborted) throw new Error('The preview is no longer wanted.');
    samples.push(...changes.slice(0, SAMPLE_COUNT - samples.length).flatMap(({ after }) => after ?? []));
  });
  return { ...report, samples };
}

let lastImport: Promise<unknown> = Promise.resolve();

/** Saves and queues the products. Imports take turns, since two at once could each add the same UPC. */
export function runImport(job: ImportJob, onProgress: (share: number) => void): Promise<ImportReport> {
  const report = lastImport.then(() =>
    inBatches(job, async (pending, progress) => {
      const actions: ChangeSet[] = [];
      while (pending[0]) {
        const action = { verb: 'import', table: 'products', rowId: pending[0].id } as const;
        actions.push({ action, changes: pending.splice(0, ROWS_PER_ACTION) });
      }
      await job.database.commit(...actions);
      onProgress(progress);
    }),
  );
  lastImport = report.catch(() => undefined);
  return report;
}
