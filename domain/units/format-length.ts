import { MAX_DIMENSION_CM, MIN_DIMENSION_CM } from '@/domain/rows/length';

import { CM_PER_UNIT, type Units } from './units';

/** The number alone, to two decimals with no trailing zeros. Less than that gets more, so nothing is "over by 0". */
export function formatAmount(cm: number, units: Units): string {
  const amount = cm / CM_PER_UNIT[units];
  // The nudge makes a half that binary cannot hold, such as 1.005, round up as written.
  const rounded = (steps: number): number => Math.round(amount * steps + 1e-7) / steps;
  return String(rounded(100) || rounded(1000) || rounded(100_000));
}

export function formatLength(cm: number, units: Units): string {
  return `${formatAmount(cm, units)} ${units}`;
}

export interface LengthTerms {
  units: Units;
  leastLength: number;
  mostLength: number;
}

/** What every text may name. The limits are rounded inwards, so that typing either is accepted. */
export function lengthTerms(units: Units): LengthTerms {
  const hundredths = (cm: number): number => (100 * cm) / CM_PER_UNIT[units];
  return {
    units,
    leastLength: Math.ceil(hundredths(MIN_DIMENSION_CM)) / 100,
    mostLength: Math.floor(hundredths(MAX_DIMENSION_CM)) / 100,
  };
}
