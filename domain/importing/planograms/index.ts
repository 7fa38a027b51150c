import { groupBy } from '@/domain/group-by';
import { Cells } from '@/domain/importing/cells';
import { codeReader } from '@/domain/importing/codes';
import {
  emptyReport,
  importPlan,
  type ImportedPlanogram,
  type Importer,
  type ImportJob,
  type Step,
} from '@/domain/importing/job';
import {
  foldCase,
  gtinKey,
  MAX_DIMENSION_CM,
  MAX_ROWS_PER_PLANOGRAM,
  type Planogram,
  type PlanogramRows,
  type Product,
  type Row,
  type Store,
} from '@/domain/rows';
import { FileError, quoted, RowFault, stage, tidy, type SheetRow } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { draftSegments, firstSaid } from './draft';
import { layOver } from './lay-over';
import { listRowReader, type ListRow } from './list-row';
import { listedProducts } from './listed-products';

/** Bounds for a typical shelf's width. */
const TYPICAL_SHELF_CM = [15, 400] as const;

function nameKey(name: string): string {
  return foldCase(tidy(name));
}

/** Each row's store, or null for a row of a store that was not asked for. */
async function storeReader(cells: Cells, { reader, options }: ImportJob): Promise<(row: SheetRow) => Store | null> {
  const stores = await reader.stores();
  const chosen = stores.find(({ id }) => id === options.storeId);
  if (!chosen && (options.storeId || !cells.has('store'))) throw new FileError('noStoreChosen');
  const codeIn = (row: SheetRow): string => foldCase(cells.text(row, 'store'));
  if (chosen) {
    const named = new Set(cells.has('store') ? cells.rows.map(codeIn).filter(Boolean) : []);
    // One store's export can be copied to any store.
    if (named.size <= 1) return () => chosen;
    if (!named.has(foldCase(chosen.code))) throw new FileError('noRowsOfStore', { cell: chosen.code });
    return (row) => (codeIn(row) === foldCase(chosen.code) ? chosen : null);
  }
  const byCode = new Map(stores.map((store) => [foldCase(store.code), store]));
  return (row) => {
    const store = byCode.get(codeIn(row));
    if (store) return store;
    const cell = quoted(cells.text(row, 'store'));
    throw cell ? new RowFault('unknownStore', { cell }) : new RowFault('missing', { field: 'store' });
  };
}

function contentsOf(rows: PlanogramRows | null): Row[] {
  return rows ? [rows.planogram, ...rows.segments, ...rows.fixtures, ...rows.positions] : [];
}

function isTooLarge(rows: PlanogramRows): boolean {
  const { widthCm, heightCm } = rows.planogram;
  return Math.max(widthCm, heightCm) > MAX_DIMENSION_CM || contentsOf(rows).length > MAX_ROWS_PER_PLANOGRAM;
}

interface Listing {
  store: Store;
  rows: ListRow[];
  said: ListRow['planogram'];
  replaces?: Planogram;
  /** The ids of the store's planograms and of those that this file adds. Any other namesake is a colleague's. */
  expected: Set<string>;
}

/** The planograms of one store, each with the stored one that it replaces: that of its id, or else of its name. */
async function listingsOf(store: Store, rows: ListRow[], reader: WorkspaceReader): Promise<Listing[]> {
  const free = new Set(await reader.planogramsOf(store.id));
  const expected = new Set([...free].map(({ id }) => id));
  const claim = (matches: (planogram: Planogram) => boolean): Planogram | undefined => {
    const found = [...free].find(matches);
    if (found) free.delete(found);
    return found;
  };
  const groups = [...groupBy(rows, ({ planogram: { id, name } }) => `${id} ${name.toLowerCase()}`).values()];
  return groups
    .map((group) => ({ store, expected, rows: group, said: firstSaid(group.map(({ planogram }) => planogram)) }))
    .map((listing) => ({
      ...listing,
      // An export's copy under a new name is a new planogram, whatever id it still has.
      replaces: claim(({ id, name }) => id === listing.said.id && nameKey(name) === nameKey(listing.said.name)),
    }))
    .map((listing) => ({
      ...listing,
      replaces: listing.replaces ?? claim(({ name }) => nameKey(name) === nameKey(listing.said.name)),
    }));
}

async function planListing(
  { store, rows: listed, said, replaces, expected }: Listing,
  products: ReadonlyMap<string, Product>,
  job: ImportJob,
): Promise<ImportedPlanogram & { step: Step }> {
  const earlier = replaces ? await job.reader.planogramRows(replaces.id) : null;
  const heading = {
    storeId: store.id,
    name: replaces?.name ?? said.name,
    category: said.category ?? replaces?.category ?? '',
    status: said.status ?? replaces?.status ?? 'draft',
  };
  const { rows, changeSet } = layOver(earlier, heading, draftSegments(listed, products, job), job.newId);
  const placed = [
    ...new Set(listed.flatMap(({ position }) => (position && products.get(gtinKey(position.upc))) ?? [])),
  ];

  const key = nameKey(said.name);
  expected.add(rows.planogram.id);

  async function lookAgain(now: WorkspaceReader): Promise<Row[]> {
    return [
      ...(await now.stores()).filter(({ id }) => id === store.id),
      ...(await now.productsWithIds(placed.map(({ id }) => id))),
      ...contentsOf(replaces ? await now.planogramRows(replaces.id) : null),
      ...(await now.planogramsOf(store.id)).filter(({ id, name }) => !expected.has(id) && nameKey(name) === key),
    ];
  }
  return {
    rows: { ...rows, products: placed },
    store,
    outcome: !earlier ? 'added' : changeSet.changes.length > 0 ? 'updated' : 'unchanged',
    step: { changeSet, seen: [store, ...placed, ...contentsOf(earlier)], lookAgain },
  };
}

/** Planograms from a position list. The report counts planograms, and lists rows. */
export const importPlanograms: Importer = async (job, pace) => {
  const cells = new Cells('planograms', job);
  const read = listRowReader(cells, codeReader(cells, job.options), job.fileName);
  if (!cells.has('shelf') && !cells.has('peg')) throw new FileError('noColumn', { field: 'shelf' });
  cells.checkPlausible(['segmentWidth', 'shelfWidth'], ...TYPICAL_SHELF_CM);
  const storeOf = await storeReader(cells, job);
  const report = emptyReport();

  const rows: (ListRow & { store: Store })[] = [];
  await cells.each(stage(pace, 0, 0.5), report.refused, (row) => {
    const store = storeOf(row);
    if (store) rows.push(Object.assign(read(row), { store }));
  });
  const { byKey, fresh, steps } = await listedProducts(job, cells, rows, report, stage(pace, 0.5, 0.6));
  const refusedLines = new Set(report.refused.map(({ place }) => place));
  const usable = rows.filter(({ source }) => !refusedLines.has(source.line));

  const listings: Listing[] = [];
  for (const [store, itsRows] of groupBy(usable, (row) => row.store)) {
    listings.push(...(await listingsOf(store, itsRows, job.reader)));
  }
  const planograms: ImportedPlanogram[] = [];
  for (const [at, listing] of listings.entries()) {
    await stage(pace, 0.6, 1)(at / listings.length);
    const { step, ...planogram } = await planListing(listing, byKey, job);
    if (isTooLarge(planogram.rows)) {
      const values = { name: listing.said.name, limit: MAX_ROWS_PER_PLANOGRAM };
      report.refused.push({ place: listing.rows[0]?.source.line ?? 0, fault: { key: 'planogramTooLarge', values } });
      continue;
    }
    report[planogram.outcome]++;
    planograms.push(planogram);
    if (planogram.outcome !== 'unchanged') steps.push(step);
  }
  return importPlan(report, { steps, unitsUsed: cells.unitsUsed, products: fresh, planograms });
};
