import Papa from 'papaparse';

import { CatalogueError } from '@/domain/importing/faults';
import { MEGABYTE } from '@/domain/rows';

import { recogniseColumns } from './headers';

const MAX_CATALOGUE_BYTES = 50 * MEGABYTE;
const MAX_CATALOGUE_ROWS = 200_000;
const MAX_CATALOGUE_COLUMNS = 500;

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { rows: 50, characters: 100_000 };

export interface SheetRow {
  /** Where the row starts in the file, counted as a text editor does. */
  line: number;
  cells: string[];
  hasStrayQuote: boolean;
}

export interface CatalogueTable {
  headers: string[];
  /** The rows under the header that hold anything. */
  rows: SheetRow[];
}

/** Call it before reading a file, so that a huge one is never loaded. */
export function checkCatalogueSize(bytes: number): void {
  if (bytes > MAX_CATALOGUE_BYTES) {
    throw new CatalogueError({ key: 'tooLarge', values: { limit: MAX_CATALOGUE_BYTES / MEGABYTE } });
  }
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CatalogueError({ key: 'notUtf8' });
  }
}

/** One line of text, with accents composed and without control characters or stray spaces. */
export function tidy(cell: string): string {
  if (!/[^!-~ ]| {2}/.test(cell)) return cell.trim();
  return cell
    .normalize('NFC')
    .replace(/[\s\0-\x1f\x7f-\x9f\u200b]+/g, ' ')
    .trim();
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum), 0);
}

/** Hands over each row that is not blank, until `take` answers false. */
function eachRow(text: string, delimiter: string, take: (row: SheetRow) => boolean): void {
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row, so it could not stop early.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      const isBlank = cells.every((cell) => cell.trim() === '');
      if (!isBlank && !take({ line, cells, hasStrayQuote: errors.length > 0 })) parser.abort();
      line += 1 + countLineBreaks(cells);
    },
  });
}

/** Known names count most. Where there are none, the header is the first of the rows with the most words. */
function likenessToHeader(cells: string[]): number {
  const judged = cells.slice(0, MAX_CATALOGUE_COLUMNS);
  const known = Object.keys(recogniseColumns(judged)).length;
  const wordy = judged.filter((cell) => /^[^\d]*[^\d\s.,;|+-]/.test(cell)).length;
  return (known > 1 ? known * MAX_CATALOGUE_COLUMNS : 0) + wordy;
}

/** Papa's own guess of the separator is misled by titles and decimal commas, so the header decides it. */
function findHeader(text: string): { row: SheetRow; separator: string } {
  const start = text.slice(0, HEADER_SEARCH.characters);
  let best: { row: SheetRow; separator: string; likeness: number } | undefined;
  for (const separator of SEPARATORS) {
    let seen = 0;
    eachRow(start, separator, (row) => {
      const likeness = likenessToHeader(row.cells);
      if (!best || likeness > best.likeness) best = { row, separator, likeness };
      return ++seen < HEADER_SEARCH.rows;
    });
  }
  if (!best) throw new CatalogueError({ key: 'empty' });
  if (best.row.cells.length > MAX_CATALOGUE_COLUMNS) {
    throw new CatalogueError({ key: 'tooManyColumns', values: { limit: MAX_CATALOGUE_COLUMNS } });
  }
  return best;
}

/** In `a, "b, c"` the space would hide the opening quote from the parser. */
function withoutSpacesBeforeQuotes(text: string, separator: string): string {
  return text.replace(new RegExp(`([${separator}]) +"(?!"[^"\n${separator}])`, 'g'), '$1"');
}

export function readCatalogueTable(bytes: Uint8Array): CatalogueTable {
  checkCatalogueSize(bytes.length);
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const { row: header, separator } = findHeader(text);
  const isSpaced = header.cells[1]?.startsWith(' ');
  let headers = header.cells;
  const rows: SheetRow[] = [];
  eachRow(isSpaced ? withoutSpacesBeforeQuotes(text, separator) : text, separator, (row) => {
    if (row.hasStrayQuote && row.cells.some((cell) => cell.trimEnd().includes('\n'))) {
      throw new CatalogueError({ key: 'openQuote', values: { line: row.line } });
    }
    if (row.line === header.line) headers = row.cells;
    if (row.line > header.line) rows.push(row);
    return rows.length <= MAX_CATALOGUE_ROWS;
  });
  if (rows.length > MAX_CATALOGUE_ROWS) {
    throw new CatalogueError({ key: 'tooManyRows', values: { limit: MAX_CATALOGUE_ROWS } });
  }
  if (rows.length === 0) throw new CatalogueError({ key: 'noRows' });
  return { headers: headers.map(tidy), rows };
}
