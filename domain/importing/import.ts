import { added, updated, type NewId, type RowChange } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { gtinKey, newRow, sameFields, type Product } from '@/domain/rows';
import { SIZE_FIELDS } from '@/domain/sheets/headers';
import type { CatalogueTable } from '@/domain/sheets/table';

import { checkColumns, planColumns, type ImportOptions } from './columns';
import { isFault, type Fault } from './faults';
import { rowReader, type Entry } from './row-reader';

export interface ImportBatch {
  /** The `gtinKey` of each product in it. */
  upcKeys: string[];
  /** How much of the file is done after this batch, from 0 to 1. */
  progress: number;
  /** The changes to make, given the live products that have those keys. Call it once. */
  changesFor: (known: readonly Product[]) => RowChange<'products'>[];
}

export interface ImportTarget {
  rowsPerBatch: number;
  newId: NewId;
  /** Looks up the batch's products and, unless this is a trial, writes its changes. */
  take: (batch: ImportBatch) => Promise<void>;
}

export interface RefusedRow {
  line: number;
  fault: Fault;
}

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  /** In the order of the file. */
  refused: RefusedRow[];
}

type Entries = Map<string, { line: number; entry: Entry }>;

function newProduct(entry: Entry, newId: NewId): Product | Fault {
  const { upc, name = upc, brand = '', category = '', widthCm, heightCm, depthCm } = entry;
  if (widthCm === undefined || heightCm === undefined || depthCm === undefined) {
    return { key: 'noSize', values: { field: SIZE_FIELDS.find((field) => !entry[`${field}Cm`]) ?? '' } };
  }
  return newRow<'products'>(newId(), {
    upc,
    name,
    brand,
    category,
    widthCm,
    heightCm,
    depthCm,
    imageUrl: null,
    sku: '',
  });
}

function merge(entries: Entries, known: readonly Product[], newId: NewId, report: ImportReport): RowChange[] {
  // Two managers who are offline can each add a product with the same code.
  const stored = groupBy(new Set(known), (product) => gtinKey(product.upc));
  const changes: RowChange[] = [];
  for (const [key, { line, entry }] of entries) {
    const holders = stored.get(key);
    if (holders) {
      // The stored code keeps its leading zeros, which a spreadsheet may have dropped.
      const patchOf = ({ upc }: Product): Entry => ({ ...entry, upc });
      const stale = holders.filter((one) => !sameFields('products', one, { ...one, ...patchOf(one) }));
      report[stale.length > 0 ? 'updated' : 'unchanged']++;
      changes.push(...stale.map((one) => updated('products', one, patchOf(one))));
      continue;
    }
    const product = newProduct(entry, newId);
    if (isFault(product)) {
      report.refused.push({ line, fault: product });
    } else {
      report.added++;
      changes.push(added('products', product));
    }
  }
  return changes;
}

/** Works in batches, so that neither a phone nor a running server is held up, and no catalogue is loaded whole. */
export async function importCatalogue(
  table: CatalogueTable,
  options: ImportOptions,
  { rowsPerBatch, newId, take }: ImportTarget,
): Promise<ImportReport> {
  const plan = planColumns(table, options);
  checkColumns(table, plan, options);
  const read = rowReader(table.headers.length, plan, options.unit ?? 'cm');
  const report: ImportReport = { added: 0, updated: 0, unchanged: 0, refused: [] };
  const firstLines = new Map<string, number>();

  for (let start = 0; start < plan.rows.length; start += rowsPerBatch) {
    const entries: Entries = new Map();
    for (const row of plan.rows.slice(start, start + rowsPerBatch)) {
      const { line } = row;
      const entry = read(row);
      if (isFault(entry)) {
        report.refused.push({ line, fault: entry });
        continue;
      }
      const key = gtinKey(entry.upc);
      const firstLine = firstLines.get(key);
      if (firstLine === undefined) {
        firstLines.set(key, line);
        entries.set(key, { line, entry });
      } else {
        report.refused.push({ line, fault: { key: 'repeatedUpc', values: { cell: entry.upc, line: firstLine } } });
      }
    }
    await take({
      upcKeys: [...entries.keys()],
      progress: Math.min(1, (start + rowsPerBatch) / plan.rows.length),
      changesFor: (known) => merge(entries, known, newId, report) as RowChange<'products'>[],
    });
  }
  report.refused.sort((one, other) => one.line - other.line);
  return report;
}
