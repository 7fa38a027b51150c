import { isValidGtin, productFields, withCheckDigit } from '@/domain/rows';
import { FileError, quoted, RowFault, type Fault, type SheetRow } from '@/domain/sheets';

import type { Cells } from './cells';
import type { ImportOptions } from './job';

/** 6.93217E+12, or the 6932170000000 that it becomes when the column is widened. */
const ROUNDED_CODE = /^\d([.,]\d+)?e\+?\d+$|^[1-9]\d{5}0{6,}$/i;
const BETWEEN_CODES = /\s*[;,|/]\s*|(?<=\d{8})\s+(?=\d{8})/;
const IN_THOUSANDS = /^\d{1,3}([.,]\d{3}){2,}$/;
const COULD_BE_A_CODE = /^\d{6,14}$/;

function codesIn(cell: string): string[] {
  if (/^\d+$/.test(cell) || ROUNDED_CODE.test(cell)) return [cell];
  if (IN_THOUSANDS.test(cell)) return [cell.replace(/\D/g, '')];
  // Exports guard a code as '0123, data frames append ".0", and labels print it in groups.
  return cell
    .normalize('NFKC')
    .replace(/^'|[.,]0{1,2}$/g, '')
    .split(BETWEEN_CODES)
    .map((code) => code.replace(/(?<=\d)[ -](?=\d)/g, ''))
    .filter(Boolean);
}

/** A spreadsheet drops the zeros that an 8-digit or a 12-digit code starts with. */
function withZeros(code: string): string {
  return /^(\d{7}|\d{9,11})$/.test(code) ? code.padStart(code.length < 8 ? 8 : 12, '0') : code;
}

/** Undefined for a row without a code. `note` is told of codes that are not kept. */
export type CodeReader = (row: SheetRow, note?: (fault: Fault) => void) => string | undefined;

/** Stops to ask if most of the file's codes fail their check digit, since a tenth of such codes pass by chance. */
export function codeReader(cells: Cells, { checkDigits }: ImportOptions): CodeReader {
  if (!cells.has('upc')) throw new FileError('noUpcColumn');
  const whole = (code: string): string =>
    checkDigits === 'missing' && COULD_BE_A_CODE.test(code) ? withCheckDigit(code) : withZeros(code);

  function choose(row: SheetRow): { field: 'upc' | 'otherUpc'; codes: string[] } {
    const codes = codesIn(cells.text(row, 'upc'));
    if (!cells.has('otherUpc') || isValidGtin(whole(codes[0] ?? ''))) return { field: 'upc', codes };
    const others = codesIn(cells.text(row, 'otherUpc'));
    const isBetter = codes.length === 0 || isValidGtin(whole(others[0] ?? ''));
    return isBetter ? { field: 'otherUpc', codes: others } : { field: 'upc', codes };
  }

  if (!checkDigits) {
    const firstCodes = new Set(cells.sample.map((row) => choose(row).codes[0] ?? ''));
    const judged = [...firstCodes].filter((code) => COULD_BE_A_CODE.test(code) && !ROUNDED_CODE.test(code));
    const share = judged.filter((code) => !isValidGtin(whole(code))).length / judged.length;
    if (share > 0.5) throw new FileError('checkDigits', { percent: Math.round(share * 100) });
  }

  return (row, note) => {
    const { field, codes } = choose(row);
    const [first, ...others] = codes;
    if (first === undefined) return undefined;
    if (ROUNDED_CODE.test(first)) throw new RowFault('ruinedUpc', { cell: quoted(first) });
    const upc = whole(first);
    if (!isValidGtin(upc)) return cells.checked(row, field, productFields.shape.upc, upc);
    if (others.length > 0) note?.({ key: 'otherCodes', values: { upc, cell: quoted(others.join(', ')) } });
    return upc;
  };
}
