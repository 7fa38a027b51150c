import type { Length } from '@/domain/rows';

import { sum } from './geometry';

export interface Span {
  x: Length;
  width: Length;
}

/**
 * Puts spans side by side in the given order, each as near its own x as the others and the edges allow.
 * When they do not fit they are packed from 0, so what sticks out is exactly the overflow.
 */
export function settle<T extends Span>(spans: readonly T[], room: Length): T[] {
  let remaining = sum(spans, (span) => span.width);
  let cursor = 0;
  return spans.map((span) => {
    // Further right than `room - remaining`, this span would push the last one over the edge.
    const x = Math.max(cursor, Math.min(span.x, room - remaining));
    cursor = x + span.width;
    remaining -= span.width;
    return { ...span, x };
  });
}

/** The left of the first gap of at least `width` between spans sorted by x, or null if there is none. */
export function firstGap(spans: readonly Span[], width: Length, room: Length): Length | null {
  let cursor = 0;
  for (const span of spans) {
    if (span.x - cursor >= width) break;
    cursor = Math.max(cursor, span.x + span.width);
  }
  return cursor + width <= room ? cursor : null;
}
