import { MAX_DIMENSION_CM, roundCm } from '@/domain/rows';
import { CM_PER_UNIT, parseFraction, unitNamed, type Unit } from '@/domain/units';

import type { Cell } from './rows';

export type DecimalMark = '.' | ',';

const LONGEST_LENGTH = 40;
const NUMBER_AND_UNIT = /^([+-]?[\d.,'’ ]*\d\.?(?:e[+-]?\d+)?|(?:\d+[ -])?\d+\/\d+) ?(\D*)$/i;

const NUMBER_WITH: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}([,'’ ]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}([.'’ ]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** A length's number as it reads with each decimal mark, NaN where it cannot have that mark. */
export interface Readings extends Record<DecimalMark, number> {
  /** The unit that the cell itself names. */
  unit?: Unit;
}

function numberWith(mark: DecimalMark, digits: string): number {
  if (digits.includes('/')) return parseFraction(digits);
  if (!NUMBER_WITH[mark].test(digits)) return NaN;
  return Number(mark === '.' ? digits.replace(/[,'’ ]/g, '') : digits.replace(/[.'’ ]/g, '').replace(',', '.'));
}

/** "½" as " 1/2", and full-width digits as plain ones. */
function spelled(text: string, fraction?: string): string {
  return fraction ? ` ${fraction.normalize('NFKC').replace('⁄', '/')}` : text.normalize('NFKC');
}

export function readingsOf(cell: Cell): Readings | undefined {
  if (typeof cell === 'number') return { '.': cell, ',': cell };
  if (cell.length > LONGEST_LENGTH) return undefined;
  const spelledOut = cell.replace(/ ?([¼-¾⅐-⅞])|[！-～]+/g, spelled);
  const [, digits, suffix] = NUMBER_AND_UNIT.exec(spelledOut.trim()) ?? [];
  const unit = suffix ? unitNamed(suffix) : undefined;
  if (!digits || (suffix && !unit)) return undefined;
  const readings = { '.': numberWith('.', digits), ',': numberWith(',', digits), unit };
  return Number.isNaN(readings['.']) && Number.isNaN(readings[',']) ? undefined : readings;
}

/** The mark that a length proves: 12,5 proves a comma, and so does 3,125 in, since no product is 3125 inches. */
export function markProvenBy({ '.': withPoint, ',': withComma }: Readings, unit: Unit): DecimalMark | undefined {
  if (withPoint === withComma) return undefined;
  if (Number.isNaN(withComma)) return '.';
  if (Number.isNaN(withPoint)) return ',';
  if (Math.max(withPoint, withComma) * CM_PER_UNIT[unit] <= MAX_DIMENSION_CM) return undefined;
  return withPoint < withComma ? '.' : ',';
}

/** The two meanings of a number such as 1,200, each written so that it has only one. */
export function meaningsOf({ '.': withPoint, ',': withComma }: Readings): { decimal: string; thousands: number } {
  return { decimal: plainDecimal(Math.min(withPoint, withComma)), thousands: Math.max(withPoint, withComma) };
}

/** Three decimals get a fourth, which cannot be taken for a group of thousands. */
export function plainDecimal(number: number): string {
  return String(number).replace(/\.\d{3}$/, '$&0');
}

/** A length is kept exactly where that can be done. A scanner's 0.0355131961405 m is noise past 0.01 cm. */
export function toStoredCm(amount: number, unit: Unit): number {
  const cm = amount * CM_PER_UNIT[unit];
  const isImperial = unit === 'in' || unit === 'ft';
  return isImperial || Math.abs(roundCm(cm) - cm) < 1e-9 ? roundCm(cm) : Math.round(cm * 100) / 100;
}

const MOST_DECIMALS = 6;

/** The shortest number of `unit`s that reads back as exactly `cm`. */
export function exactAmount(cm: number, unit: Unit): number {
  const withDecimals = (decimals: number): number => Number((cm / CM_PER_UNIT[unit]).toFixed(decimals));
  let decimals = 2;
  while (decimals < MOST_DECIMALS && roundCm(withDecimals(decimals) * CM_PER_UNIT[unit]) !== cm) decimals++;
  return withDecimals(decimals);
}
