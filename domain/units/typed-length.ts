import { parseDecimal, roundCm } from '@/domain/rows/length';

import { CM_PER_UNIT, unitNamed, type Unit } from './units';

const FRACTION = /^(-?)(?:(\d+)[\s-]+)?(\d+)\/(\d+)$/;
const FEET_AND_INCHES = /^(\d+)\s*(?:ft|['’′])[\s-]*(\d.*)$/i;

/** Reads "3 1/4", "3-1/4" or "3/8". Anything else is NaN. */
export function parseFraction(typed: string): number {
  const [, sign, whole = 0, over, under] = FRACTION.exec(typed.trim()) ?? [];
  const amount = Number(whole) + Number(over) / Number(under);
  return Number.isFinite(amount) ? (sign ? -amount : amount) : NaN;
}

function parsePart(typed: string, usual: Unit): number {
  const [, digits = '', name = ''] = /^([-\d\s.,/]*)(.*)$/s.exec(typed.trim()) ?? [];
  const unit = name === '' ? usual : unitNamed(name);
  const amount = digits.includes('/') ? parseFraction(digits) : parseDecimal(digits);
  return unit ? amount * CM_PER_UNIT[unit] : NaN;
}

/** Centimetres from a typed length such as `48 in`, `72"`, `4' 6"`, `3 1/4` or `12,5`. NaN if it is not one. */
export function parseLength(typed: string, usual: Unit): number {
  const [, feet, inches] = FEET_AND_INCHES.exec(typed.trim()) ?? [];
  return roundCm(feet && inches ? parsePart(feet, 'ft') + parsePart(inches, 'in') : parsePart(typed, usual));
}
