import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { FORMULA_START } from './csv';
import { plainDecimal } from './lengths';
import type { OutCell, RowWriter } from './rows';

const ROWS_PER_PIECE = 100;

function csvCell(cell: OutCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return plainDecimal(cell);
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /^\d[\d.e-]*$/i.test(cell.code) ? `="${cell.code}"` : csvCell(cell.code);
}

export function csvWriter(): RowWriter {
  // Without the byte-order mark, Excel does not read it as UTF-8.
  const pieces = [strToU8('\ufeff')];
  const waiting: string[][] = [];
  const flush = (): void => void pieces.push(strToU8(`${Papa.unparse(waiting.splice(0))}\r\n`));
  return {
    add(row) {
      if (waiting.length === ROWS_PER_PIECE) flush();
      waiting.push(row.map(csvCell));
    },
    finish() {
      flush();
      return pieces;
    },
  };
}
