import type { Pace } from '@/domain/sheets';

import { nextTurn } from './next-turn.adapter';

const LONGEST_TURN_MS = 20;

/** Lets the screen paint between pieces of long work, tells it each new percent, and ends the work on `signal`. */
export function screenPace(onPercent: (percent: number) => void, signal?: AbortSignal): Pace {
  let turnStart = 0;
  return async (share) => {
    if (Date.now() - turnStart >= LONGEST_TURN_MS) {
      if (!signal?.aborted) onPercent(Math.floor(share * 100));
      await nextTurn();
      turnStart = Date.now();
    }
    if (signal?.aborted) throw new Error('The work is no longer wanted.');
  };
}
