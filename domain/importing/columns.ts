import {
  CATALOGUE_FIELDS,
  recogniseColumns,
  sameHeader,
  SIZE_FIELDS,
  unitOfHeader,
  type CatalogueField,
  type Columns,
  type SizeField,
} from '@/domain/sheets/headers';
import type { CatalogueTable, SheetRow } from '@/domain/sheets/table';
import { unitNamed, type Unit } from '@/domain/units';

import { CatalogueError } from './faults';

/** The units that a whole file can be said to be in. */
export const FILE_UNITS = ['mm', 'cm', 'm', 'in'] as const satisfies Unit[];

export interface ImportOptions {
  /** For sizes whose unit the file does not give. Centimetres if left out. */
  unit?: Unit;
  /** The index of a field's column, or null to import nothing for it. Other fields are found by their headers. */
  columns?: Partial<Record<CatalogueField, number | null>>;
}

/** How a table is read. */
export interface ColumnPlan {
  columns: Columns;
  /** The units that the file gives for whole columns. */
  units: Partial<Record<SizeField, Unit>>;
  /** The table's rows, less a row of units under the header. */
  rows: SheetRow[];
}

function chooseColumns(headers: string[], chosen: ImportOptions['columns'] = {}): Columns {
  const taken = new Set(Object.values(chosen));
  const usual = recogniseColumns(headers.map((header, index) => (taken.has(index) ? '' : header)));
  const columns: Columns = {};
  for (const field of CATALOGUE_FIELDS) {
    const index = chosen[field] === undefined ? usual[field] : chosen[field];
    if (typeof index === 'number') columns[field] = index;
  }
  return columns;
}

export function planColumns({ headers, rows }: CatalogueTable, options: ImportOptions): ColumnPlan {
  const columns = chooseColumns(headers, options.columns);
  const firstCells = rows[0]?.cells ?? [];
  const units: ColumnPlan['units'] = {};
  let hasUnitsRow = false;
  for (const field of SIZE_FIELDS) {
    const index = columns[field] ?? -1;
    const below = unitNamed(firstCells[index] ?? '');
    hasUnitsRow ||= below !== undefined;
    units[field] = unitOfHeader(headers[index] ?? '') ?? below;
  }
  const hasCode = /\d/.test(firstCells[columns.upc ?? -1] ?? '');
  return { columns, units, rows: hasUnitsRow && !hasCode ? rows.slice(1) : rows };
}

/** Throws unless the plan has a column of codes and took no column by chance. */
export function checkColumns({ headers }: CatalogueTable, { columns }: ColumnPlan, options: ImportOptions): void {
  if (columns.upc === undefined) throw new CatalogueError({ key: 'noUpcColumn' });
  for (const field of CATALOGUE_FIELDS) {
    const header = headers[columns[field] ?? -1];
    if (header === undefined || options.columns?.[field] !== undefined) continue;
    if (headers.filter((other) => sameHeader(header, other)).length > 1) {
      throw new CatalogueError({ key: 'twoColumns', values: { header } });
    }
  }
}
