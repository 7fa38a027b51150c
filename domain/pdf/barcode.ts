import JsBarcode from 'jsbarcode';

import { checkDigitFor } from '@/domain/rows';

import { element } from './markup';
import { line } from './shapes';

/** In pixels. The thinnest bar is 0.33 mm, the usual size on a pack, and the box leaves an ITF-14 its quiet zones. */
const MODULE = 1.25;
const BARS_HEIGHT = 26;
export const BARCODE = { width: 200, height: 38 } as const;

/** The symbol that a pack with this code carries. Codes of 9 to 11 digits are UPC-As that lost their zeros. */
function symbolOf(code: string): { format: string; digits: string } {
  if (code.length === 14) return { format: 'ITF14', digits: code };
  if (code.length === 13) return { format: 'EAN13', digits: code };
  if (code.length > 8) return { format: 'UPC', digits: code.padStart(12, '0') };
  return { format: checkDigitFor(code.slice(0, 7)) === Number(code[7]) ? 'EAN8' : 'UPCE', digits: code };
}

/** A 1 for each dark module. Given a plain object, JsBarcode only encodes, and needs no DOM. */
function modulesOf(code: string): string {
  const { format, digits } = symbolOf(code);
  const result = { encodings: [] as { data: string }[] };
  JsBarcode(result, digits, { format, flat: true });
  return result.encodings.map(({ data }) => data).join('');
}

/** The bars as one vector shape, with the code under them. */
export function barcode(code: string): string {
  const modules = modulesOf(code);
  const left = (BARCODE.width - modules.length * MODULE) / 2;
  const d = [...modules.matchAll(/1+/g)].map(({ index, 0: bar }) => `M${index} 0h${bar.length}v1H${index}z`).join('');
  const bars = element('path', { class: 'bars', d, transform: `matrix(${MODULE} 0 0 ${BARS_HEIGHT} ${left} 0)` });
  return element('svg', BARCODE, bars, line('dark', code, BARCODE.width / 2, BARS_HEIGHT + 1, 10));
}
