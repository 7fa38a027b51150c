import { added } from '@/domain/editing/change-set';
import { faultOf, type Cells } from '@/domain/importing/cells';
import type { ImportJob, ImportReport, Step } from '@/domain/importing/job';
import { ROWS_PER_STEP, stepsOf } from '@/domain/importing/merge';
import { catalogueOf, checkPackSizes, readProduct } from '@/domain/importing/products';
import { gtinKey, type Product } from '@/domain/rows';
import { groupPaced, inPiecesOf, RowFault, stage, type Fault, type Pace } from '@/domain/sheets';

import type { ListRow } from './list-row';

export interface ListedProducts {
  /** By `gtinKey`. Rows whose product is not here have been listed as refused. */
  byKey: Map<string, Product>;
  fresh: Product[];
  steps: Step[];
}

/** Finds the products that a list places. An unknown one is added from the first row that has its sizes. */
export async function listedProducts(
  job: ImportJob,
  cells: Cells,
  rows: ListRow[],
  report: ImportReport,
  pace: Pace,
): Promise<ListedProducts> {
  const catalogue = catalogueOf(job);
  const found: ListedProducts = { byKey: new Map(), fresh: [], steps: [] };

  function productFrom({ source, position }: ListRow): Product {
    const upc = position?.upc ?? '';
    if (!job.mayAddProducts) throw new RowFault('unknownProduct', { cell: upc });
    const notes: Fault[] = [];
    const product = catalogue.newRow(readProduct(cells, source, upc, (fault) => notes.push(fault)));
    report.adjusted.push(...notes.map((fault) => ({ place: source.line, fault })));
    return product;
  }

  /** Refuses all the rows if none describes it. */
  function firstProductIn(itsRows: ListRow[]): Product | undefined {
    const refused = [];
    for (const row of itsRows) {
      let product: Product | undefined;
      const fault = faultOf(() => (product = productFrom(row)));
      if (!fault) return product;
      refused.push({ place: row.source.line, fault });
    }
    for (const remark of refused) report.refused.push(remark);
    return undefined;
  }

  const placing = await groupPaced(rows, stage(pace, 0, 0.5), ({ position }) => position && gtinKey(position.upc));
  const pieces = inPiecesOf(ROWS_PER_STEP, [...placing]);
  for (const [at, piece] of pieces.entries()) {
    await pace(0.5 + at / pieces.length / 2);
    const known = await job.reader.productsWithKeys(piece.map(([key]) => key));
    for (const product of known) found.byKey.set(gtinKey(product.upc), product);
    const unknown = piece.filter(([key]) => !found.byKey.has(key));
    if (unknown.length > 0 && job.mayAddProducts) checkPackSizes(cells);

    const fresh: Product[] = [];
    for (const [key, itsRows] of unknown) {
      const product = firstProductIn(itsRows);
      if (!product) continue;
      fresh.push(product);
      found.byKey.set(key, product);
    }
    const keys = fresh.map(({ upc }) => gtinKey(upc));
    const additions = fresh.map((product) => added('products', product));
    found.steps.push(...stepsOf(catalogue, keys, [], additions));
    found.fresh.push(...fresh);
  }
  return found;
}
