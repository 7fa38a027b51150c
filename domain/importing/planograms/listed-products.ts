import { added } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { faultOf, type Cells } from '@/domain/importing/cells';
import type { ImportJob, ImportReport, Step } from '@/domain/importing/job';
import { ROWS_PER_STEP, stepsOf } from '@/domain/importing/merge';
import { catalogueOf, checkPackSizes, readProduct } from '@/domain/importing/products';
import { gtinKey, type Product } from '@/domain/rows';
import { eachPaced, inPiecesOf, RowFault, type Fault, type Pace } from '@/domain/sheets';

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

  const placing = rows.filter(({ position }) => position);
  for (const piece of inPiecesOf(ROWS_PER_STEP, [
    ...groupBy(placing, ({ position }) => gtinKey(position?.upc ?? '')),
  ])) {
    const known = await job.reader.productsWithKeys(piece.map(([key]) => key));
    for (const product of known) found.byKey.set(gtinKey(product.upc), product);
    const unknown = piece.filter(([key]) => !found.byKey.has(key));
    if (unknown.length > 0 && job.mayAddProducts) checkPackSizes(cells);

    const fresh: Product[] = [];
    await eachPaced(unknown, pace, ([key, itsRows]) => {
      const refused = [];
      for (const row of itsRows) {
        const fault = faultOf(() => fresh.push(productFrom(row)));
        if (!fault) return void found.byKey.set(key, fresh.at(-1) as Product);
        refused.push({ place: row.source.line, fault });
      }
      for (const remark of refused) report.refused.push(remark);
    });
    const keys = fresh.map(({ upc }) => gtinKey(upc));
    found.steps.push(
      ...stepsOf(
        catalogue,
        keys,
        [],
        fresh.map((product) => added('products', product)),
      ),
    );
    found.fresh.push(...fresh);
  }
  return found;
}
