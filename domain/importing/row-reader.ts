import { productFields, type Fields } from '@/domain/rows';
import { SIZE_FIELDS, TEXT_FIELDS, type CatalogueField, type SizeField } from '@/domain/sheets/headers';
import { markProvenBy, readingsOf, readLength, type DecimalMark } from '@/domain/sheets/lengths';
import { tidy, type SheetRow } from '@/domain/sheets/table';
import { unitNamed, type Unit } from '@/domain/units';

import type { ColumnPlan } from './columns';
import { isFault, quoted, type Fault } from './faults';

/** What a row says of its product. An empty cell says nothing. */
export type Entry = Partial<Omit<Fields<'products'>, 'imageUrl'>> & { upc: string };

/** 6.93217E+12, or the 6932170000000 that it becomes when the column is widened. */
const ROUNDED_CODE = /^\d([.,]\d+)?e\+?\d+$|^[1-9]\d{5}0{6,}$/i;

function checked(field: 'upc' | (typeof TEXT_FIELDS)[number], cell: string): string | Fault {
  if (cell.includes('\ufffd')) return { key: 'garbled', values: { field, cell: quoted(cell) } };
  const { data, error } = productFields.shape[field].safeParse(cell);
  return data ?? { key: 'invalid', values: { field, cell: quoted(cell), problem: error?.issues[0]?.message ?? '' } };
}

function readCode(cell: string): string | Fault {
  if (cell === '') return { key: 'noUpc' };
  if (ROUNDED_CODE.test(cell)) return { key: 'ruinedUpc', values: { cell: quoted(cell) } };
  // Exports guard a code as '0123 or ="0123", labels print it in groups, and data frames append ".0".
  return checked('upc', cell.replace(/^'|^="|"$|[.,]0+$|(?<=\d)[ -](?=\d)/g, ''));
}

function commonestLength(rows: SheetRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1])[0]?.[0] ?? 0;
}

export function rowReader(headerCount: number, plan: ColumnPlan, fileUnit: Unit): (row: SheetRow) => Entry | Fault {
  const { columns, units, rows } = plan;
  const mostCells = Math.max(headerCount, commonestLength(rows));
  const fewestCells = 1 + Math.max(columns.upc ?? 0, ...SIZE_FIELDS.map((field) => columns[field] ?? 0));
  let provenMarks: Set<DecimalMark | undefined> | undefined;

  function cellOf({ cells }: SheetRow, field: CatalogueField): string {
    const index = columns[field];
    return index === undefined ? '' : tidy(cells[index] ?? '');
  }

  function unitOf(row: SheetRow, field: SizeField): Unit {
    return units[field] ?? (columns.unit === undefined ? undefined : unitNamed(cellOf(row, 'unit'))) ?? fileUnit;
  }

  /** A cell too many or too few puts the row's values under the wrong headers. */
  function isShifted({ cells }: SheetRow): boolean {
    if (cells.length > mostCells || cells.length < fewestCells) return true;
    return cells.slice(headerCount).some((cell) => cell.trim() !== '');
  }

  function marksIn(row: SheetRow): (DecimalMark | undefined)[] {
    return SIZE_FIELDS.map((field) => {
      const readings = readingsOf(cellOf(row, field), unitOf(row, field));
      return readings && markProvenBy(readings);
    });
  }

  /** The decimal mark of the file, if its sizes prove one and only one. */
  function fileMark(): DecimalMark | undefined {
    provenMarks ??= new Set(rows.flatMap(marksIn));
    if (provenMarks.has('.') === provenMarks.has(',')) return undefined;
    return provenMarks.has('.') ? '.' : ',';
  }

  return (row) => {
    if (row.hasStrayQuote) return { key: 'strayQuote' };
    if (isShifted(row)) return { key: 'cellCount', values: { cells: row.cells.length, headers: headerCount } };

    const upc = readCode(cellOf(row, 'upc'));
    if (isFault(upc)) return upc;
    const entry: Entry = { upc };

    for (const field of TEXT_FIELDS) {
      const cell = cellOf(row, field);
      if (cell === '' || cell === upc) continue;
      const text = checked(field, cell);
      if (isFault(text)) return text;
      entry[field] = text;
    }
    for (const field of SIZE_FIELDS) {
      const cell = cellOf(row, field);
      if (cell === '') continue;
      const length = readLength(cell, unitOf(row, field), fileMark);
      if (isFault(length)) return { key: length.key, values: { ...length.values, field } };
      entry[`${field}Cm`] = length;
    }
    return entry;
  };
}
