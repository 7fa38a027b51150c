import {
  fieldsOf,
  MOST_OVERFILLS_NAMED,
  planColumns,
  type ImportJob,
  type ImportPlan,
  type ImportReport,
  type Remark,
  type SheetKind,
} from '@/domain/importing';
import { describeFault } from '@/domain/sheets';
import { formatAmount, formatLength, type Units } from '@/domain/units';

import { print } from './print';

const SAMPLE_COUNT = 3;

export function printPlan(kind: SheetKind, { table, options, units }: ImportJob, plan: ImportPlan): void {
  const { columns } = planColumns(kind, table, options);
  const used = fieldsOf(kind).flatMap((field) => {
    const header = table.headers[columns[field] ?? -1];
    const itsUnits = plan.unitsUsed[field]?.map((unit) => (unit === 'in' ? 'inches' : unit)).join(' and ');
    return header === undefined ? [] : `${field} from “${header}”${itsUnits ? ` in ${itsUnits}` : ''}`;
  });
  if (table.sheets.length > 1) print(`Sheet: ${table.sheet}.`);
  print(`Columns: ${used.join(', ')}.`);
  for (const { upc, name, widthCm, heightCm, depthCm } of plan.products.slice(0, SAMPLE_COUNT)) {
    const size = `${formatAmount(widthCm, units)} × ${formatAmount(heightCm, units)} × ${formatLength(depthCm, units)}`;
    print(`For example: ${name === upc ? upc : `${upc} ${name}`}, ${size}.`);
  }
  for (const { planogram, store } of plan.overfilled)
    print(`The new sizes overfill “${planogram.name}” in ${store.name}.`);
  if (plan.overfilled.length === MOST_OVERFILLS_NAMED) print('They may overfill more planograms.');
  for (const { rows, store, outcome } of plan.planograms) {
    const counts = `segments: ${rows.segments.length}, positions: ${rows.positions.length}`;
    print(`“${rows.planogram.name}” in ${store.name}, ${counts}, ${outcome === 'updated' ? 'replaced' : outcome}.`);
  }
  if (kind === 'planograms' && plan.products.length > 0) print(`New products: ${plan.products.length}.`);
}

/** Throws if nothing at all could be imported. */
export function printReport(title: string, report: ImportReport, units: Units, dryRun = false): void {
  const { added, updated, unchanged, refused, adjusted } = report;
  const lineOf = ({ place, fault }: Remark): string =>
    `${typeof place === 'number' ? `Line ${place}` : place}: ${describeFault(fault, units)}`;
  const counts = `${added} added, ${updated} updated, ${unchanged} unchanged, ${refused.length} refused.`;
  for (const remark of adjusted) print(`Adjusted. ${lineOf(remark)}`);
  for (const remark of refused) print(lineOf(remark));
  print(dryRun ? `Dry run, nothing was saved: ${counts}` : `${title}: ${counts}`);
  if (added + updated + unchanged > 0) return;
  throw new Error(title === 'Images' ? 'No image could be imported.' : 'No row of the file could be imported.');
}
