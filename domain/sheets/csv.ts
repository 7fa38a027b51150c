import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import Papa from 'papaparse';

import { FileError } from './faults';
import { findHeader, type UsualHeaders } from './headers';
import type { Pace } from './pace';
import { checkSheetSize, HEADER_SEARCH_ROWS, isBlank, type SheetRow } from './rows';

const SEPARATORS = [',', ';', '\t', '|'];
const BYTES_PER_PIECE = 32_000;
const LONGEST_ROW = 200_000;
const HEADER_SEARCH_BYTES = 100_000;

/** What keeps a spreadsheet from running text as a formula, and from taking a code for a number. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;
const GUARDED_CODE = /^="(\d[^"]*)"$/;

function unguarded(cell: string): string {
  if (cell[0] === "'") return FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? cell.replace(GUARDED_CODE, '$1') : cell;
}

/** Decodes a file piece by piece. */
function decoderOf(encoding: string): (bytes: Uint8Array, isLast: boolean) => string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return (bytes, isLast) => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new FileError('encoding', { encoding: decoder.encoding.toUpperCase() });
    }
  };
}

/** A last CR stays, since its LF may be in the next piece. */
function withPlainBreaks(text: string): string {
  return text.replace(/\r\n|\r(?!$)/g, '\n');
}

function linesIn(cells: string[]): number {
  return cells.reduce((sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum), 1);
}

interface ParsedRow extends SheetRow {
  cells: string[];
  /** Where it starts in the text. */
  start: number;
  /** The text ended inside its quotes. */
  isOpen: boolean;
}

function parse(text: string, delimiter: string, firstLine: number, mostRows = Infinity): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let [line, start] = [firstLine, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta }, parser) => {
      const isOpen = errors.some(({ code }) => code === 'MissingQuotes');
      if (!isBlank(cells) || isOpen) rows.push({ line, cells, hasStrayQuote: errors.length > 0, start, isOpen });
      [line, start] = [line + linesIn(cells), meta.cursor];
      if (rows.length >= mostRows) parser.abort();
    },
  });
  return rows;
}

/** In `a, "b, c"` the space would hide the opening quote from the parser. */
function withoutSpacesBeforeQuotes(text: string, separator: string): string {
  return text.replace(new RegExp(`([${separator}]) +"(?!"[^"\n${separator}])`, 'g'), '$1"');
}

/** Papa's own guess of the separator is misled by titles and decimal commas, so the header decides it. */
function dialectOf(bytes: Uint8Array, encoding: string, usual: UsualHeaders): { separator: string; isSpaced: boolean } {
  const start = withPlainBreaks(decoderOf(encoding)(bytes.subarray(0, HEADER_SEARCH_BYTES), false));
  // UTF-16 of plain letters is valid UTF-8, with a NUL beside each.
  if (start.slice(0, 2).includes('\0')) throw new FileError('encoding', { encoding: encoding.toUpperCase() });
  const readings = SEPARATORS.map((separator) => ({ separator, rows: parse(start, separator, 1, HEADER_SEARCH_ROWS) }));
  const found = findHeader(readings, usual);
  if (!found) throw new FileError('empty');
  return { separator: found.reading.separator, isSpaced: String(found.header.cells[1]).startsWith(' ') };
}

/** The rows that hold anything. */
export async function readCsv(
  bytes: Uint8Array,
  encoding: string,
  usual: UsualHeaders,
  pace: Pace,
): Promise<SheetRow[]> {
  const { separator, isSpaced } = dialectOf(bytes, encoding, usual);
  const decode = decoderOf(encoding);
  const rows: SheetRow[] = [];
  let [unread, line, cellCount] = ['', 1, 0];

  for (let at = 0; at < bytes.length; at += BYTES_PER_PIECE) {
    await pace(at / bytes.length);
    const isLast = at + BYTES_PER_PIECE >= bytes.length;
    const text = withPlainBreaks(unread + decode(bytes.subarray(at, at + BYTES_PER_PIECE), isLast));
    const end = isLast ? text.length : text.lastIndexOf('\n') + 1;
    const lines = isSpaced ? withoutSpacesBeforeQuotes(text.slice(0, end), separator) : text.slice(0, end);
    const parsed = parse(lines, separator, line);
    const open = !isLast && parsed.at(-1)?.isOpen ? parsed.pop() : undefined;
    unread = (open ? lines.slice(open.start) : '') + text.slice(end);
    line = open?.line ?? line + lines.split('\n').length - 1;

    for (const { line: rowLine, cells, hasStrayQuote } of parsed) {
      if (hasStrayQuote && cells.some((cell) => cell.trimEnd().includes('\n'))) {
        throw new FileError('openQuote', { line: rowLine });
      }
      cellCount += cells.length;
      rows.push({ line: rowLine, cells: cells.map(unguarded), hasStrayQuote });
    }
    if (unread.length > LONGEST_ROW) throw new FileError('longRow', { line, limit: LONGEST_ROW });
    checkSheetSize({ rows: rows.length, lines: line, cells: cellCount });
  }
  return rows;
}
