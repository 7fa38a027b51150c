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
  gtinKey,
  MAX_DIMENSION_CM,
  MAX_ROWS_PER_PLANOGRAM,
  type PlanogramRows,
  type Product,
  type Row,
  type Store,
} from '@/domain/rows';
import { FileError, groupPaced, stage, type Fault } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { draftSegments } from './draft';
import { layOver, rowsOf } from './lay-over';
import { listRowReader, type ListRow } from './list-row';
import { listedProducts } from './listed-products';
import { listingsOf, nameKey, refusalFinder, storeReader, type Listing } from './listings';

/** Bounds for a typical shelf's width. */
const TYPICAL_SHELF_CM = [15, 400] as const;

function contentsOf(rows: PlanogramRows | null): Row[] {
  return rows ? [rows.planogram, ...rows.segments, ...rows.fixtures, ...rows.positions] : [];
}

function isTooLarge(rows: PlanogramRows): boolean {
  const { widthCm, heightCm } = rows.planogram;
  return Math.max(widthCm, heightCm) > MAX_DIMENSION_CM || contentsOf(rows).length > MAX_ROWS_PER_PLANOGRAM;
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
  const placed = [
    ...new Set(listed.flatMap(({ position }) => (position && products.get(gtinKey(position.upc))) ?? [])),
  ];
  const rows = rowsOf(heading, draftSegments(listed, products, job), placed, job.newId);
  const changeSet = layOver(earlier, rows);
  const key = nameKey(said.name);
  expected.add(changeSet.action.rowId);

  async function lookAgain(now: WorkspaceReader): Promise<Row[]> {
    return [
      ...(await now.stores()).filter(({ id }) => id === store.id),
      ...(await now.productsWithIds(placed.map(({ id }) => id))),
      ...contentsOf(replaces ? await now.planogramRows(replaces.id) : null),
      ...(await now.planogramsOf(store.id)).filter(({ id, name }) => !expected.has(id) && nameKey(name) === key),
    ];
  }
  return {
    rows,
    store,
    outcome: !earlier ? 'added' : changeSet.changes.length > 0 ? 'updated' : 'unchanged',
    step: { changeSet, seen: [store, ...placed, ...contentsOf(earlier)], lookAgain },
  };
}

function faultIn(
  { said: { name } }: Listing,
  rows: PlanogramRows,
  step: Step,
  refusedLine?: number,
): Fault | undefined {
  if (isTooLarge(rows)) return { key: 'planogramTooLarge', values: { name, limit: MAX_ROWS_PER_PLANOGRAM } };
  const removes = step.changeSet.changes.some(({ table, after }) => table === 'positions' && !after);
  return removes && refusedLine ? { key: 'notReplaced', values: { name, line: refusedLine } } : undefined;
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
  const waiting = stage(pace, 0.6, 0.6);
  const usable = await groupPaced(rows, waiting, ({ source, store }) =>
    refusedLines.has(source.line) ? undefined : store,
  );

  const listings: Listing[] = [];
  for (const [store, itsRows] of usable) listings.push(...(await listingsOf(store, itsRows, job.reader, waiting)));
  const refusalOf = refusalFinder(cells, storeOf, refusedLines);
  const planograms: ImportedPlanogram[] = [];
  for (const [at, listing] of listings.entries()) {
    await stage(pace, 0.6, 1)(at / listings.length);
    const { step, ...planogram } = await planListing(listing, byKey, job);
    const fault = faultIn(listing, planogram.rows, step, refusalOf(listing));
    if (fault) {
      report.refused.push({ place: listing.rows[0]?.source.line ?? 0, fault });
      continue;
    }
    report[planogram.outcome]++;
    planograms.push(planogram);
    if (planogram.outcome !== 'unchanged') steps.push(step);
  }
  return importPlan(report, { steps, unitsUsed: cells.unitsUsed, products: fresh, planograms });
};
