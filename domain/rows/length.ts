declare const unit: unique symbol;

/**
 * What layouts add up and compare: a whole number of steps so fine that 0.01 cm, 0.01 in and 1/32 in are all exact.
 * Its brand keeps it apart from `Cm`, so neither passes for the other, while sums need no cast.
 */
export type Length = number & { readonly [unit]?: 'length' };

/** What rows store and texts are given. */
export type Cm = number & { readonly [unit]?: 'cm' };

export const STEPS_PER_CM = 40_000;

export const MIN_DIMENSION_CM = 1;
export const MAX_DIMENSION_CM = 2000;

export function toLength(cm: Cm): Length {
  // Adding 0 turns -0 into 0.
  return Math.round(cm * STEPS_PER_CM) + 0;
}

export function toCm(length: Length): Cm {
  return length / STEPS_PER_CM;
}

export function roundCm(cm: Cm): Cm {
  return toCm(toLength(cm));
}

/** Reads a typed number with a decimal point or comma. Anything else is NaN, which every schema refuses. */
export function parseDecimal(typed: string): number {
  const text = typed.trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
