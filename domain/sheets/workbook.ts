import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { FileError } from './faults';
import { HEADER_SEARCH_ROWS } from './headers';
import { eachPaced, stage, type Pace } from './pace';
import { isBlank, LIMITS, type Cell, type SheetRow } from './rows';
import { listZip, unzipEach } from './zip';

const MOST_UNPACKED_MEGABYTES = 120;

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ROW = /<(?:\w+:)?row\b(?:[^<>]*?\br=["'](\d+))?/g;
const LAST_ROW_OF_A_SHEET = 1_048_576;

function columnNumber(letters: string): number {
  let number = 0;
  for (let at = 0; at < letters.length; at++) number = number * 26 + letters.charCodeAt(at) - 64;
  return number;
}

/** The reader fills in every cell up to the furthest, so one far corner in a tiny file would exhaust the memory. */
function cellsSpannedBy(xml: string): number {
  let [columns, lines, rows, filledRows] = [0, 0, 0, 0];
  for (const [, line] of xml.matchAll(ROW)) {
    if (Number(line) > LAST_ROW_OF_A_SHEET) throw new FileError('damaged');
    if (++rows > LIMITS.lines) throw new FileError('tooManyLines', { limit: LIMITS.lines });
  }
  for (const [, letters = '', line] of xml.matchAll(FILLED_CELL)) {
    if (Number(line) > lines && ++filledRows > LIMITS.rows + HEADER_SEARCH_ROWS) {
      throw new FileError('tooManyRows', { limit: LIMITS.rows });
    }
    columns = Math.max(columns, columnNumber(letters));
    lines = Math.max(lines, Number(line));
  }
  return columns * lines;
}

/** The reader would unpack without a limit, and in a Worker, which phones lack. So it gets its parts unpacked. */
async function unpacked(bytes: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const wanted = [...listZip(bytes, MOST_UNPACKED_MEGABYTES)].filter(([path]) => /^xl\/.*\.xml(\.rels)?$/.test(path));
  const parts: Record<string, Uint8Array> = {};
  let cells = 0;
  await unzipEach(bytes, new Map(wanted), pace, (path, content) => {
    parts[path] = content;
    if (path.includes('/worksheets/')) cells += cellsSpannedBy(strFromU8(content));
    if (cells > LIMITS.cells) throw new FileError('tooManyCells', { limit: LIMITS.cells });
  });
  return zipSync(parts, { level: 0 });
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Each sheet, with the rows that hold anything. */
export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<{ name: string; rows: SheetRow[] }[]> {
  const archive = await unpacked(bytes, stage(pace, 0, 0.4));
  await pace(0.4);
  const sheets = await readXlsxFile(archive).catch((error: Error) => {
    // It parses by recursion, in pieces that shrink on a slow engine until the stack is full.
    throw new FileError(error instanceof RangeError ? 'workbookTooLarge' : 'damaged');
  });
  const read = [];
  for (const { sheet: name, data } of sheets) {
    const rows: SheetRow[] = [];
    let line = 0;
    await eachPaced(data, stage(pace, 0.9, 1), (values) => {
      const cells = values.map(cellOf);
      line++;
      if (!isBlank(cells)) rows.push({ line, cells });
    });
    read.push({ name, rows });
  }
  return read;
}
