import { isProblemKey, PROBLEM_TEXTS } from '@/domain/rows';

/** What can be wrong with a catalogue file or one of its rows. The app translates these; the command line prints them. */
export const FAULT_TEXTS = {
  tooLarge: 'The file is larger than {{limit}} MB. Split it, and import each part.',
  tooManyRows: 'The file has more than {{limit}} rows. Split it, and import each part.',
  tooManyColumns: 'The file has more than {{limit}} columns. Delete the ones that are not needed.',
  notUtf8: 'The file is not UTF-8 text. Open it in your spreadsheet program and save it as “CSV UTF-8”.',
  empty: 'The file is empty.',
  noRows: 'The file has no rows under its header.',
  openQuote: 'Line {{line}} opens a quotation mark that swallows the lines after it. Close or remove it.',
  noUpcColumn: 'No column is headed UPC, EAN, GTIN or barcode. Choose the column that holds the codes.',
  twoColumns: 'Two columns are headed “{{header}}”. Rename one, or choose between them.',
  strayQuote: 'A quotation mark is out of place',
  cellCount:
    'The row has {{cells}} cells and the header has {{headers}}. Put quotes around text with a separator in it',
  noUpc: 'The row has no UPC',
  ruinedUpc:
    'A spreadsheet rounded the UPC to {{cell}}. Export it again from its source, with the column formatted as text',
  repeatedUpc: 'UPC {{cell}} is already on line {{line}}',
  garbled: '{{field}} “{{cell}}” has lost a letter. Export the file again from its source as “CSV UTF-8”',
  notALength: '{{field}} “{{cell}}” is not a length',
  ambiguous: '{{field}} “{{cell}}” could mean {{decimal}} or {{thousands}}. Write it as one of those',
  outOfRange: '{{field}} “{{cell}}” is {{length}} cm, outside {{least}} to {{most}} cm',
  noSize: '{{field}} is missing, and a new product needs it',
  invalid: '{{field}} “{{cell}}”: {{problem}}',
} as const;

export interface Fault {
  key: keyof typeof FAULT_TEXTS;
  /** `field` is a CatalogueField, and `problem` a key of PROBLEM_TEXTS. */
  values?: Record<string, string | number>;
}

export function isFault(value: unknown): value is Fault {
  return typeof value === 'object' && value !== null && 'key' in value;
}

const LONGEST_QUOTE = 40;

/** Enough of a cell to find it by. */
export function quoted(cell: string): string {
  return cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell;
}

export function describeFault({ key, values = {} }: Fault): string {
  return FAULT_TEXTS[key].replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = String(values[name]);
    return name === 'problem' && isProblemKey(value) ? PROBLEM_TEXTS[value] : value;
  });
}

/** A fault of the whole file: nothing of it is imported. */
export class CatalogueError extends Error {
  constructor(readonly fault: Fault) {
    super(describeFault(fault));
  }
}
