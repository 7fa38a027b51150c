import { isValidGtin } from '@/domain/rows';

/**
 * The product code in what a camera has read, or null for any other barcode, such as a batch number.
 * Readers disagree on whether a UPC-A is an EAN-13 with a zero in front, so only the digits count.
 */
export function productCodeIn(read: string): string | null {
  return isValidGtin(read) ? read.replace(/^0(?=\d{12}$)/, '') : null;
}

/** A barcode or an article number, as against words of a name. */
export function looksLikeCode(text: string): boolean {
  return /\d{4}/.test(text) && !/\s/.test(text);
}
