import { MEGABYTE } from '@/domain/rows';

import { FileError } from './faults';

export const LIMITS = { megabytes: 50, rows: 200_000, lines: 500_000, columns: 500, cells: 10_000_000 };

export const HEADER_SEARCH_ROWS = 50;

/** Only a workbook holds numbers, which need no reading of decimal marks. */
export type Cell = string | number;

export interface SheetRow {
  /** Where the row starts in the file, counted as a text editor or a spreadsheet does. */
  line: number;
  cells: Cell[];
  hasStrayQuote?: boolean;
}

/** A `code` is text that a spreadsheet would take for a number, such as a barcode. */
export type OutCell = string | number | { code: string } | null;

export interface OutSheet {
  /** Names the workbook's tab: at most 31 characters, and none of `[]:*?/\`. */
  name: string;
  headers: string[];
  rows: OutCell[][];
}

/** Takes a sheet's rows one by one, the header first, and then gives the pieces of its file. */
export interface RowWriter {
  add(row: OutCell[]): void;
  finish(): Uint8Array[];
}

/** Call it before reading a file, so that a huge one is never loaded. */
export function checkFileSize(bytes: number, limit = LIMITS.megabytes): void {
  if (bytes > limit * MEGABYTE) throw new FileError('tooLarge', { limit });
}

/** Call it while reading, so that a file past a limit is refused before it fills the memory. */
export function checkSheetSize({ rows = 0, lines = 0, cells = 0 }): void {
  if (rows > LIMITS.rows + HEADER_SEARCH_ROWS) throw new FileError('tooManyRows', { limit: LIMITS.rows });
  if (lines > LIMITS.lines) throw new FileError('tooManyLines', { limit: LIMITS.lines });
  if (cells > LIMITS.cells) throw new FileError('tooManyCells', { limit: LIMITS.cells });
}

export function isBlank(cells: readonly Cell[]): boolean {
  return cells.every((cell) => typeof cell === 'string' && cell.trim() === '');
}

/** One line of text, with accents composed and without control characters or stray spaces. */
export function tidy(cell: Cell): string {
  const text = String(cell);
  if (!/[^!-~ ]| {2}/.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\s\0-\x1f\x7f-\x9f\u200b]+/g, ' ')
    .trim();
}
