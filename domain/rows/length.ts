/** Lengths are summed and compared as whole hundredths of a centimetre, so 16 × 7.62 is exactly 121.92. */
export type Length = number;

export const MIN_DIMENSION_CM = 1;
export const MAX_DIMENSION_CM = 2000;

export function toLength(cm: number): Length {
  // The nudge makes a half that binary cannot hold, such as 1.005, round up as written.
  return Math.round(cm * 100 + 1e-7);
}

export function toCm(length: Length): number {
  return length / 100;
}

export function roundCm(cm: number): number {
  return toCm(toLength(cm));
}

/** Up to two decimals, with no trailing zeros. */
export function formatCm(cm: number): string {
  return String(roundCm(cm));
}

/** Reads a typed number with a decimal point or comma. Anything else is NaN, which every schema refuses. */
export function parseDecimal(typed: string): number {
  const text = typed.trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
