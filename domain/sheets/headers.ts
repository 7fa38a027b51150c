import { foldForSearch } from '@/domain/rows';
import { unitNamed } from '@/domain/units';

import { HEADER_SEARCH_ROWS, LIMITS, type Cell, type SheetRow } from './rows';

/** For each field, what its header may be without case, spacing, unit or a leading "product". Earlier patterns win. */
export type UsualHeaders<Field extends string = string> = Partial<Record<Field, RegExp[]>>;

export type Columns<Field extends string = string> = Partial<Record<Field, number>>;

const LONGEST_HEADER = 80;

function wordsOf(header: string): string[] {
  const spaced = header
    .slice(0, LONGEST_HEADER)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldForSearch(spaced)
    .replace(/width|height|depth|length|"/g, ' $& ')
    .split(/[\s_\-./,:#*()[\]]+/)
    .filter(Boolean);
}

/** What a header says of its unit, known or not, as in `width_m`, "Width in mm" and "Width (hands)". */
export function unitWordOf(header: string): string {
  const last = wordsOf(header).slice(1).pop() ?? '';
  if (unitNamed(last) || /^(dm|dmt|yd|yrd|yards?|px)$/.test(last)) return last;
  return /[([]([^()[\]]+)[)\]]$/.exec(header)?.[1] ?? '';
}

function stemOf(header: string): string {
  return wordsOf(header)
    .filter((word, index) => index === 0 || !unitNamed(word))
    .join('')
    .replace(/^(product|item|article|variant|unit(?=width|height|depth|length))(?!(id|code|number|no|nr)?$)/, '');
}

/** The index of the column that each field is usually in. A column goes to the first field that knows it. */
export function recogniseColumns<Field extends string>(
  headers: readonly string[],
  usual: UsualHeaders<Field>,
): Columns<Field> {
  const stems = headers.map(stemOf);
  const columns: Columns<Field> = {};
  for (const [field, patterns] of Object.entries(usual) as [Field, RegExp[]][]) {
    const found = patterns.map((pattern) => stems.findIndex((stem) => pattern.test(stem))).find((index) => index >= 0);
    if (found === undefined) continue;
    columns[field] = found;
    stems[found] = '';
  }
  return columns;
}

/** Whether two headers differ only in letter case and spacing. */
export function sameHeader(one: string, other: string): boolean {
  return wordsOf(one).join('') === wordsOf(other).join('');
}

/** Known names count most. Where there are none, the header is the first of the rows with the most words. */
function likenessToHeader(cells: Cell[], usual: UsualHeaders): number {
  const judged = cells.slice(0, LIMITS.columns).map(String);
  const known = Object.keys(recogniseColumns(judged, usual)).length;
  const wordy = judged.filter((cell) => /^[^\d]*[^\d\s.,;|+-]/.test(cell.slice(0, LONGEST_HEADER))).length;
  return (known > 1 ? known * LIMITS.columns : 0) + wordy;
}

/** Of several ways to read a file's start, the one with the likeliest header, and that row. */
export function findHeader<Reading extends { rows: SheetRow[] }>(
  readings: Reading[],
  usual: UsualHeaders,
): { reading: Reading; header: SheetRow } | undefined {
  let best: { reading: Reading; header: SheetRow; likeness: number } | undefined;
  for (const reading of readings) {
    for (const header of reading.rows.slice(0, HEADER_SEARCH_ROWS)) {
      const likeness = likenessToHeader(header.cells, usual);
      if (!best || likeness > best.likeness) best = { reading, header, likeness };
    }
  }
  return best;
}
