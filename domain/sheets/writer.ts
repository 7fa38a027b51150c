import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { joinBytes } from './bytes';
import { FORMULA_START } from './csv';
import { FileError } from './faults';
import { plainDecimal } from './lengths';
import { inPiecesOf, type Pace } from './pace';
import type { OutCell, OutSheet } from './rows';
import { writeWorkbook } from './xlsx/write-workbook';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;

export type SheetFormat = (typeof SHEET_FORMATS)[number];

/** A file is put together in memory. */
export const MOST_CELLS: Record<SheetFormat, number> = { xlsx: 2_000_000, csv: 30_000_000 };

const ROWS_PER_PIECE = 200;

function csvCell(cell: OutCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return plainDecimal(cell);
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /^\d[\d.e-]*$/i.test(cell.code) ? `="${cell.code}"` : csvCell(cell.code);
}

async function writeCsv({ headers, rows }: OutSheet, pace: Pace): Promise<Uint8Array[]> {
  // Without the byte-order mark, Excel does not read it as UTF-8.
  const parts = [strToU8('\ufeff')];
  const pieces = inPiecesOf(ROWS_PER_PIECE, [headers, ...rows]);
  for (const [at, piece] of pieces.entries()) {
    await pace(at / pieces.length);
    parts.push(strToU8(`${Papa.unparse(piece.map((row) => row.map(csvCell)))}\r\n`));
  }
  return parts;
}

/** Text stays text in either format: a spreadsheet runs none of it, and drops no leading zero. */
export async function writeSheet(sheet: OutSheet, format: SheetFormat, pace: Pace): Promise<Uint8Array> {
  if (sheet.rows.length * sheet.headers.length > MOST_CELLS[format]) throw new FileError('tooLargeToExport');
  return joinBytes(await (format === 'csv' ? writeCsv : writeWorkbook)(sheet, pace));
}
