import { quoted, type Fault } from '@/domain/importing/faults';
import { MAX_DIMENSION_CM, MIN_DIMENSION_CM, roundCm } from '@/domain/rows';
import { CM_PER_UNIT, unitNamed, type Unit } from '@/domain/units';

export type DecimalMark = '.' | ',';

const LONGEST_LENGTH = 40;
const NUMBER_AND_UNIT = /^([+-]?[\d.,'’ ]*\d\.?(?:e[+-]?\d+)?) ?(\D*)$/i;

const NUMBER_WITH: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}([,'’ ]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}([.'’ ]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** A length's number as it reads with each decimal mark, NaN where it cannot have that mark. */
export interface Readings extends Record<DecimalMark, number> {
  unit: Unit;
}

function numberWith(mark: DecimalMark, digits: string): number {
  if (!NUMBER_WITH[mark].test(digits)) return NaN;
  return Number(mark === '.' ? digits.replace(/[,'’ ]/g, '') : digits.replace(/[.'’ ]/g, '').replace(',', '.'));
}

export function readingsOf(cell: string, usualUnit: Unit): Readings | undefined {
  if (cell.length > LONGEST_LENGTH) return undefined;
  const [, digits, suffix] = NUMBER_AND_UNIT.exec(cell) ?? [];
  const unit = suffix ? unitNamed(suffix) : usualUnit;
  if (!digits || !unit) return undefined;
  const readings = { '.': numberWith('.', digits), ',': numberWith(',', digits), unit };
  return Number.isNaN(readings['.']) && Number.isNaN(readings[',']) ? undefined : readings;
}

/** The mark that a length proves: 12,5 proves a comma, and so does 3,125 in, since no product is 3125 inches. */
export function markProvenBy({ '.': withPoint, ',': withComma, unit }: Readings): DecimalMark | undefined {
  if (withPoint === withComma) return undefined;
  if (Number.isNaN(withComma)) return '.';
  if (Number.isNaN(withPoint)) return ',';
  if (Math.max(withPoint, withComma) * CM_PER_UNIT[unit] <= MAX_DIMENSION_CM) return undefined;
  return withPoint < withComma ? '.' : ',';
}

/** A cell in centimetres. `fileMark` is asked only for a number such as 1,200 that reads both ways. */
export function readLength(cell: string, usualUnit: Unit, fileMark: () => DecimalMark | undefined): number | Fault {
  const readings = readingsOf(cell, usualUnit);
  if (!readings) return { key: 'notALength', values: { cell: quoted(cell) } };

  const { '.': withPoint, ',': withComma } = readings;
  const mark = withPoint === withComma ? '.' : (markProvenBy(readings) ?? fileMark());
  if (!mark) {
    const decimal = Math.min(withPoint, withComma);
    // A fourth decimal cannot be taken for a group of thousands.
    const plainDecimal = /\.\d{3}$/.test(String(decimal)) ? decimal.toFixed(4) : decimal;
    return { key: 'ambiguous', values: { cell, decimal: plainDecimal, thousands: Math.max(withPoint, withComma) } };
  }

  const length = roundCm(readings[mark] * CM_PER_UNIT[readings.unit]);
  if (length >= MIN_DIMENSION_CM && length <= MAX_DIMENSION_CM) return length;
  return { key: 'outOfRange', values: { cell, length, least: MIN_DIMENSION_CM, most: MAX_DIMENSION_CM } };
}
