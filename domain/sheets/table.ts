import { foldCase } from '@/domain/rows';

import { readCsv } from './csv';
import { FileError } from './faults';
import { findHeader, type UsualHeaders } from './headers';
import type { Pace } from './pace';
import { checkFileSize, LIMITS, tidy, type SheetRow } from './rows';
import { readWorkbook } from './xlsx/read-workbook';

export interface ReadOptions {
  /** Of a CSV file. UTF-8 if left out. */
  encoding?: string;
  /** Of a workbook. If left out, the sheet with the likeliest header. */
  sheet?: string;
}

export interface Table {
  headers: string[];
  /** The rows under the header that hold anything. */
  rows: SheetRow[];
  /** The sheet that was read, and all that a workbook has. */
  sheet: string;
  sheets: string[];
}

function readSheets(
  bytes: Uint8Array,
  encoding: string,
  usual: UsualHeaders,
  pace: Pace,
): Promise<{ name: string; rows: SheetRow[] }[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === '\xd0\xcf\x11\xe0') throw new FileError('oldWorkbook');
  if (start === 'PK\x03\x04') return readWorkbook(bytes, pace);
  return readCsv(bytes, encoding, usual, pace).then((rows) => [{ name: '', rows }]);
}

/** Reads CSV or XLSX. `usual` tells the header from a title above it. */
export async function readTable(
  bytes: Uint8Array,
  { encoding = 'utf-8', sheet }: ReadOptions,
  usual: UsualHeaders,
  pace: Pace,
): Promise<Table> {
  checkFileSize(bytes.length);
  const all = await readSheets(bytes, encoding, usual, pace);
  const sheets = all.map(({ name }) => name).filter(Boolean);
  const named = all.filter(({ name }) => !sheet || !name || foldCase(name) === foldCase(sheet));
  if (sheet && named.length === 0) throw new FileError('noSheet', { name: sheet, names: sheets.join(', ') });

  const found = findHeader(named, usual);
  if (!found) throw new FileError('empty');
  const { reading, header } = found;
  const rows = reading.rows.slice(reading.rows.indexOf(header) + 1);
  if (header.cells.length > LIMITS.columns) throw new FileError('tooManyColumns', { limit: LIMITS.columns });
  if (rows.length > LIMITS.rows) throw new FileError('tooManyRows', { limit: LIMITS.rows });
  if (rows.length === 0) throw new FileError('noRows');
  return { headers: header.cells.map(tidy), rows, sheet: reading.name, sheets };
}
