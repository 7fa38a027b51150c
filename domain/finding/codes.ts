import { isValidGtin } from '@/domain/rows';

/**
 * The product code in what a camera has read, or null for any other barcode, such as a batch number.
 * Readers disagree on whether a UPC-A is an EAN-13 with a zero in front, so only the digits count.
 */
export function productCodeIn(read: string): string | null {
  return isValidGtin(read) ? read.replace(/^0(?=\d{12}$)/, '') : null;
}

/** Readers take an ITF of any length, so also a part of a case's code. One such part in ten passes its check digit. */
export function isPartRead(read: string, isItf: boolean): boolean {
  return isItf && read.length !== 14;
}

/** A barcode or an article number, as against words of a name. */
export function looksLikeCode(text: string): boolean {
  return /\d{4}/.test(text) && !/\s/.test(text);
}
