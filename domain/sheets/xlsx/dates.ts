import { unescaped, type XmlListener } from './xml';

const DAY_MS = 86_400_000;
const FIRST_DAYS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

export type FirstYear = keyof typeof FIRST_DAYS;

/** The formats that ECMA-376 builds in for dates and times, those of Asian languages included. */
const BUILT_IN_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** Quoted and escaped text, a colour or a language in brackets, and the fraction of a second. */
const NO_PLACEHOLDER = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|[.,]0+(?=\s*(;|$))/gi;

function showsDate(id: number, code: string | undefined): boolean {
  if (code === undefined) return BUILT_IN_RANGES.some(([first, last]) => id >= first && id <= last);
  const placeholders = code.replace(NO_PLACEHOLDER, '');
  return /[dmyhs]/i.test(placeholders) && !/[0#?]|general/i.test(placeholders);
}

/** A date is stored as a count of days, which must not pass for a size. Only its cell's style tells them apart. */
export class Dates {
  private readonly formats = new Map<number, string>();
  private readonly isDateStyle: boolean[] = [];

  constructor(private readonly countsFrom: FirstYear) {}

  readonly stylesListener: XmlListener = {
    open: (name, attributes, parent) => {
      if (parent !== 'numFmts' && parent !== 'cellXfs') return;
      const { numFmtId, formatCode = '' } = attributes();
      const id = Number(numFmtId);
      if (name === 'numFmt') this.formats.set(id, unescaped(formatCode));
      if (name === 'xf') this.isDateStyle.push(showsDate(id, this.formats.get(id)));
    },
  };

  /** The number, or the day that it stands for in a cell of this style, as in `2026-03-01`. */
  shown(number: number, style: string | undefined): number | string {
    if (!this.isDateStyle[Number(style)]) return number;
    return new Date(FIRST_DAYS[this.countsFrom] + number * DAY_MS).toJSON()?.slice(0, 10) ?? '';
  }
}
