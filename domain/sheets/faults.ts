import { isProblemKey, PROBLEM_TEXTS } from '@/domain/rows';
import { formatLength, lengthTerms, type Units } from '@/domain/units';

/** What there is to say of a file or one of its rows. The app translates these; the command line prints them. */
export const FAULT_TEXTS = {
  // The whole file
  tooLarge: 'The file is larger than {{limit}} MB. Split it, and import each part.',
  unpacksTooLarge: 'The file unpacks to more than {{limit}} MB. Split it, and import each part.',
  tooManyRows: 'The file has more than {{limit}} rows. Split it, and import each part.',
  tooManyLines: 'The file has more than {{limit}} lines, empty ones included. Delete the empty ones.',
  tooManyColumns: 'The file has more than {{limit}} columns. Delete the ones that are not needed.',
  tooManyCells: 'The file has more than {{limit}} cells. Delete the rows and columns that are not needed.',
  tooManyFiles: 'There are more than {{limit}} files. Import them in parts.',
  encoding: 'The file is not {{encoding}} text. Choose the encoding that it was saved in, or save it as “CSV UTF-8”.',
  damaged: 'The file is damaged, or is not what its name says. Save it again from its source.',
  storeNotHere: 'That store is not on this device, and could not be fetched. Connect, and try again.',
  oldWorkbook: 'The workbook has a password or is in the old XLS format. Save it as XLSX without a password.',
  noSheet: 'No sheet is named “{{name}}”. The sheets are: {{names}}.',
  empty: 'The file is empty.',
  noRows: 'The file has no rows under its header.',
  openQuote: 'Line {{line}} opens a quotation mark that swallows the lines after it. Close or remove it.',
  longRow: 'Line {{line}} is longer than {{limit}} characters, or opens a quotation mark that never closes.',
  noUpcColumn: 'No column is headed UPC, EAN, GTIN or barcode. Choose the column that holds the codes.',
  noColumn: 'The file has no column for {{field}}. Choose the column that holds it.',
  twoColumns: 'Two columns are headed “{{header}}”. Rename one, or choose between them.',
  checkDigits:
    '{{percent}}% of the codes fail their check digit, so the file probably leaves that digit out. Say whether to add it to every code.',
  implausibleSizes: 'The file names no unit, and as it stands a typical size would be {{cm, length}}. Choose the unit.',
  unknownColumnUnit: 'The file gives {{field}} in “{{cell}}”, which is no known unit. Choose the unit.',
  noSegmentWidth: 'The file does not say how wide the shelves are. Give the width of a segment.',
  noStoreChosen: 'Choose the store that the planograms are for.',
  noRowsOfStore: 'The file names several stores, and no row is for {{cell}}.',
  changedMeanwhile: 'Someone changed the same items meanwhile.',
  tooLargeToExport: 'That is too much for one file. Export it as CSV, or one store at a time.',

  // Rows and pictures that are left out
  strayQuote: 'A quotation mark is out of place',
  cellCount:
    'The row has {{cells}} cells and the header has {{headers}}. Put quotes around text with a separator in it',
  noUpc: 'The row has no UPC',
  missing: '{{field}} is missing',
  ruinedUpc:
    'A spreadsheet rounded the UPC to {{cell}}. Export it again from its source, with the column formatted as text',
  repeated: '{{field}} {{cell}} is already on line {{line}}, with other values',
  garbled: '{{field}} “{{cell}}” has lost a letter. Export the file again from its source as “CSV UTF-8”',
  notALength: '{{field}} “{{cell}}” is not a length',
  unknownUnit: '“{{cell}}” is no known unit. Use mm, cm, m, in or ft',
  ambiguous: '{{field}} “{{cell}}” could mean {{decimal}} or {{thousands}}. Write it as one of those',
  outOfRange: '{{field}} “{{cell}}” is {{cm, length}}, outside {{leastLength}} to {{mostLength}} {{units}}',
  noSize: '{{field}} is missing, and a new product needs it',
  noDepth: '{{field}} is missing, and a new product needs it. One depth can be given for the whole file',
  invalid: '{{field}} “{{cell}}”: {{problem}}',
  notAChoice: '{{field}} “{{cell}}” is not one of {{choices}}',
  notAPeg: '{{field}} “{{cell}}” is not a row and a column, such as R02 C03',
  unknownProduct: 'UPC {{cell}} is not in the catalogue. Ask a manager to add it',
  unknownStore: 'No store has the code {{cell}}',
  holdsNothing: 'A sign or an obstruction holds no products',
  planogramTooLarge:
    '“{{name}}” is left out: it is wider or taller than {{mostLength}} {{units}}, or has more than {{limit}} items',
  notReplaced:
    '“{{name}}” is not replaced, since it could lose the position of line {{line}}. Correct or delete that line',
  noMatch: 'No product has this UPC or article number',
  manyMatches: 'Several products have this article number. Name the image by its UPC',
  secondPicture: 'Its product already gets {{name}}',
  notAPicture: 'It is not a JPEG, PNG, WebP or GIF image that can be read',
  pictureTooLarge: 'It is larger than {{limit}} MB',

  // Rows that are saved, but not quite as they stand
  thinSide: '{{field}} is {{given, length}}, and is saved as the least size, {{cm, length}}',
  otherCodes: 'Saved under {{upc}}. The other code, {{cell}}, is not kept',
} as const;

export interface Fault {
  key: keyof typeof FAULT_TEXTS;
  /** `field` is a Field, and `problem` a key of PROBLEM_TEXTS. */
  values?: Record<string, string | number>;
}

const LONGEST_QUOTE = 40;

/** Enough of a cell to find it by. */
export function quoted(cell: string | number): string {
  const text = String(cell);
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

function fillIn(text: string, values: Record<string, string | number>, units: Units): string {
  return text.replace(/\{\{(\w+)(, length)?\}\}/g, (_, name: string, isLength?: string) => {
    const value = String(values[name]);
    if (name === 'problem' && isProblemKey(value)) return fillIn(PROBLEM_TEXTS[value], values, units);
    return isLength ? formatLength(Number(value), units) : value;
  });
}

export function describeFault({ key, values }: Fault, units: Units = 'cm'): string {
  return fillIn(FAULT_TEXTS[key], { ...lengthTerms(units), ...values }, units);
}

/** A fault of the whole file: nothing of it is imported. */
export class FileError extends Error {
  readonly fault: Fault;

  constructor(key: Fault['key'], values?: Fault['values']) {
    super(describeFault({ key, values }));
    this.fault = { key, values };
  }
}

/** Thrown while a row is read, to leave that row out. It is no Error, whose stack would cost more than the row. */
export class RowFault implements Fault {
  constructor(
    readonly key: Fault['key'],
    readonly values?: Fault['values'],
  ) {}
}
