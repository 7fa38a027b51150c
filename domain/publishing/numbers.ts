import { compareText } from '@/domain/layout';
import type { PublishedPlan } from '@/domain/rows';

type Numbered = Pick<PublishedPlan, 'id' | 'number'>;

/** Two managers without a connection can publish the same number. The ids then decide, alike on every device. */
export function newestFirst(one: Numbered, other: Numbered): number {
  return other.number - one.number || compareText(other.id, one.id);
}

/** A withdrawn number is never used again. */
export function nextNumber(earlier: readonly Numbered[]): number {
  return earlier.reduce((highest, { number }) => Math.max(highest, number), 0) + 1;
}
