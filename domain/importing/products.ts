import { gtinKey, MAX_DIMENSION_CM, MIN_DIMENSION_CM, newRow, productFields } from '@/domain/rows';
import { RowFault, stage, type Fault, type SheetRow } from '@/domain/sheets';

import { Cells } from './cells';
import { codeReader } from './codes';
import { SIZE_FIELDS } from './fields';
import { emptyReport, importPlan, type Importer, type ImportJob } from './job';
import { Merge, type CodedList, type Entry } from './merge';
import { overfilledBy } from './overfills';

const TEXT_FIELDS = ['sku', 'name', 'brand', 'category'] as const;

/** Bounds for the longest side of a typical pack. */
const TYPICAL_PACK_CM = [1.5, 60] as const;

export function checkPackSizes(cells: Cells): void {
  cells.checkPlausible(SIZE_FIELDS, ...TYPICAL_PACK_CM);
}

/** `note` is told of each side that is thinner than a product can be stored with. */
export function readProduct(cells: Cells, row: SheetRow, upc: string, note: (fault: Fault) => void): Entry<'products'> {
  const entry: Entry<'products'> = { upc };
  for (const field of TEXT_FIELDS) entry[field] = cells.checked(row, field, productFields.shape[field]);
  if (entry.name === upc) entry.name = undefined;

  const sides = SIZE_FIELDS.map((field) => ({ field, cm: cells.length(row, field) }));
  const isAPack = sides.some(({ cm = 0 }) => cm >= MIN_DIMENSION_CM);
  for (const { field, cm } of sides) {
    if (cm === undefined) continue;
    if (cm <= 0 || cm > MAX_DIMENSION_CM || !isAPack) throw cells.outOfRange(row, field, cm);
    if (cm < MIN_DIMENSION_CM) {
      note({ key: 'thinSide', values: { field, given: cm, cm: MIN_DIMENSION_CM } });
    }
    entry[`${field}Cm`] = Math.max(cm, MIN_DIMENSION_CM);
  }
  return entry;
}

export function catalogueOf({ options, newId }: ImportJob): CodedList<'products'> {
  return {
    table: 'products',
    codeField: 'upc',
    keyOf: gtinKey,
    withKeys: (reader, keys) => reader.productsWithKeys(keys),
    newRow({
      upc = '',
      name = upc,
      sku = '',
      brand = '',
      category = '',
      widthCm,
      heightCm,
      depthCm = options.depthCm,
    }) {
      if (!widthCm || !heightCm) throw new RowFault('noSize', { field: widthCm ? 'height' : 'width' });
      if (!depthCm) throw new RowFault('noDepth', { field: 'depth' });
      const fields = { upc, sku, name, brand, category, widthCm, heightCm, depthCm, imageUrl: null };
      return newRow<'products'>(newId(), fields);
    },
  };
}

export const importProducts: Importer = async (job, pace) => {
  const cells = new Cells('products', job);
  const codeOf = codeReader(cells, job.options);
  checkPackSizes(cells);
  const report = emptyReport();
  const merge = new Merge(catalogueOf(job), report);

  await cells.each(stage(pace, 0, 0.6), report.refused, (row) => {
    const notes: Fault[] = [];
    const note = (fault: Fault): void => void notes.push(fault);
    const upc = codeOf(row, note);
    if (!upc) throw new RowFault('noUpc');
    merge.add(row.line, readProduct(cells, row, upc, note));
    for (const fault of notes) report.adjusted.push({ place: row.line, fault });
  });
  const { steps, changes } = await merge.into(job.reader, stage(pace, 0.6, 0.9));

  const refusedLines = new Set(report.refused.map(({ place }) => place));
  report.adjusted = report.adjusted.filter(({ place }) => !refusedLines.has(place));
  const resizing = changes.filter(
    ({ before, after }) => before && SIZE_FIELDS.some((field) => before[`${field}Cm`] !== after?.[`${field}Cm`]),
  );
  return importPlan(report, {
    steps,
    unitsUsed: cells.unitsUsed,
    products: changes.flatMap(({ after }) => after ?? []),
    resizes: resizing.length > 0,
    overfilled: await overfilledBy(
      resizing.flatMap(({ after }) => after ?? []),
      job.reader,
      stage(pace, 0.9, 1),
    ),
  });
};
