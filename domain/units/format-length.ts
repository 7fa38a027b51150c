import { CM_PER_UNIT, type Units } from './units';

/** The number alone, to two decimals with no trailing zeros. */
export function formatAmount(cm: number, units: Units): string {
  // The nudge makes a half that binary cannot hold, such as 1.005, round up as written.
  return String(Math.round((cm / CM_PER_UNIT[units]) * 100 + 1e-7) / 100);
}

export function formatLength(cm: number, units: Units): string {
  return `${formatAmount(cm, units)} ${units}`;
}
