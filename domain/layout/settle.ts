import type { Length } from '@/domain/rows';

import { clamp, sum } from './geometry';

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

/**
 * Puts `wanted` among `others`, which are sorted by x and keep their order while they give way to either side.
 * It gets its own x if any parting of them leaves room there, and otherwise the nearest that one does.
 */
export function partFor<T extends Span>(wanted: Span, others: readonly T[], room: Length): { x: Length; others: T[] } {
  const slack = Math.max(0, room - wanted.width - sum(others, (span) => span.width));
  const middle = wanted.x + wanted.width / 2;
  // Among partings that serve equally, the nearest to this one sends the fewest across.
  const natural = others.filter((span) => span.x + span.width / 2 < middle).length;
  let best = { at: 0, x: 0, miss: Infinity };
  for (let at = 0, left = 0; at <= others.length; left += others[at]?.width ?? 0, at++) {
    const x = clamp(wanted.x, left, left + slack);
    const miss = Math.abs(x - wanted.x);
    if (miss < best.miss || (miss === best.miss && at <= natural)) best = { at, x, miss };
  }
  const end = best.x + wanted.width;
  const right = others.slice(best.at).map((span) => ({ ...span, x: span.x - end }));
  return {
    x: best.x,
    others: [
      ...settle(others.slice(0, best.at), best.x),
      ...settle(right, room - end).map((span) => ({ ...span, x: span.x + end })),
    ],
  };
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
