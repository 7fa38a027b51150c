import {
  FileError,
  recogniseColumns,
  sameHeader,
  tidy,
  unitWordOf,
  type Columns,
  type SheetRow,
  type Table,
} from '@/domain/sheets';

import { fieldsOf, LENGTH_FIELDS, USUAL_HEADERS, type Field, type SheetKind } from './fields';
import type { ImportOptions } from './job';

/** How a table is read. */
export interface ColumnPlan {
  columns: Columns<Field>;
  /** What the file says of the unit of whole columns, known or not. */
  unitWords: Partial<Record<Field, string>>;
  /** The table's rows, less a row of units under the header. */
  rows: SheetRow[];
}

function chooseColumns(kind: SheetKind, headers: string[], chosen: ImportOptions['columns'] = {}): Columns<Field> {
  const taken = new Set(Object.values(chosen));
  const free = headers.map((header, index) => (taken.has(index) ? '' : header));
  const usual = recogniseColumns(free, USUAL_HEADERS[kind]);
  const columns: Columns<Field> = {};
  for (const field of fieldsOf(kind)) {
    const index = chosen[field] === undefined ? usual[field] : chosen[field];
    if (typeof index === 'number') columns[field] = index;
  }
  return columns;
}

export function planColumns(kind: SheetKind, { headers, rows }: Table, options: ImportOptions): ColumnPlan {
  const columns = chooseColumns(kind, headers, options.columns);
  const below = (field: Field): string => tidy(rows[0]?.cells[columns[field] ?? -1] ?? '');
  const hasUnitsRow = LENGTH_FIELDS.some(below) && !/\d/.test([...LENGTH_FIELDS, 'upc' as const].map(below).join());
  const unitWords: ColumnPlan['unitWords'] = {};
  for (const field of LENGTH_FIELDS) {
    unitWords[field] =
      unitWordOf(headers[columns[field] ?? -1] ?? '') || (hasUnitsRow ? below(field).replace(/^[-–]$/, '') : '');
  }
  return { columns, unitWords, rows: hasUnitsRow ? rows.slice(1) : rows };
}

/** Throws if a column was taken by chance. */
export function checkColumns({ headers }: Table, { columns }: ColumnPlan, options: ImportOptions): void {
  for (const [field, index] of Object.entries(columns) as [Field, number][]) {
    const header = headers[index] ?? '';
    if (field === 'otherUpc' || options.columns?.[field] !== undefined) continue;
    if (headers.filter((other) => sameHeader(header, other)).length > 1) throw new FileError('twoColumns', { header });
  }
}

const SAMPLE_SIZE = 400;

/** Rows from all over a file, enough to tell its habits by. */
export function sampleOf(rows: SheetRow[]): SheetRow[] {
  const stride = Math.ceil(rows.length / SAMPLE_SIZE);
  return rows.filter((_, index) => index % stride === 0);
}
