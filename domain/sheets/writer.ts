import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile, { type Cell as WorkbookCell } from 'write-excel-file/universal-single-thread';

import { FORMULA_START } from './csv';
import { FileError } from './faults';
import { plainDecimal } from './lengths';
import { inPiecesOf, type Pace } from './pace';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;

export type SheetFormat = (typeof SHEET_FORMATS)[number];

/** A `code` is text that a spreadsheet would take for a number, such as a barcode. */
export type OutCell = string | number | { code: string } | null;

export interface OutSheet {
  /** Names the workbook's tab: at most 31 characters, and none of `[]:*?/\`. */
  name: string;
  headers: string[];
  rows: OutCell[][];
}

/** A file is put together in memory. */
export const MOST_CELLS: Record<SheetFormat, number> = { xlsx: 2_000_000, csv: 30_000_000 };

const ROWS_PER_PIECE = 200;
const COLUMN_WIDTH = 18;

function csvCell(cell: OutCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return plainDecimal(cell);
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /^\d[\d.e-]*$/i.test(cell.code) ? `="${cell.code}"` : csvCell(cell.code);
}

async function writeCsv({ headers, rows }: OutSheet, pace: Pace): Promise<Uint8Array> {
  // Without the byte-order mark, Excel does not read it as UTF-8.
  const parts = [strToU8('\ufeff')];
  const pieces = inPiecesOf(ROWS_PER_PIECE, [headers, ...rows]);
  for (const [at, piece] of pieces.entries()) {
    await pace(at / pieces.length);
    parts.push(strToU8(`${Papa.unparse(piece.map((row) => row.map(csvCell)))}\r\n`));
  }
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const part of parts) {
    bytes.set(part, filled);
    filled += part.length;
  }
  return bytes;
}

function workbookCell(cell: OutCell): WorkbookCell {
  if (cell === null || typeof cell !== 'object') return cell === '' ? null : cell;
  return { value: cell.code, type: String, format: '@' };
}

async function writeWorkbook({ name, headers, rows }: OutSheet, pace: Pace): Promise<Uint8Array> {
  await pace(0);
  const data = [
    headers.map((value) => ({ value, fontWeight: 'bold' as const })),
    ...rows.map((row) => row.map(workbookCell)),
  ];
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  return new Uint8Array(await writeXlsxFile(data, { sheet: name, columns, stickyRowsCount: 1 }).toArrayBuffer());
}

/** Text stays text in either format: a spreadsheet runs none of it, and drops no leading zero. */
export async function writeSheet(sheet: OutSheet, format: SheetFormat, pace: Pace): Promise<Uint8Array> {
  if (sheet.rows.length * sheet.headers.length > MOST_CELLS[format]) throw new FileError('tooLargeToExport');
  return format === 'csv' ? writeCsv(sheet, pace) : writeWorkbook(sheet, pace);
}
