import { useRef } from 'react';

import { productCodeIn } from '@/domain/finding';
import { playHaptic } from '@/services/editor/haptics.adapter';

interface Scan {
  /** For whatever the camera has read. */
  read: (text: string) => void;
  /** For what was typed in its place. */
  enter: (typed: string) => void;
}

/** Gives `onCode` one code at most, since a camera reports the same pack in frame after frame. */
export function useScan(onCode: (code: string) => void): Scan {
  const isOver = useRef(false);

  function finish(code: string | null): void {
    if (!code || isOver.current) return;
    isOver.current = true;
    playHaptic('tick');
    onCode(code);
  }

  return { read: (text) => finish(productCodeIn(text)), enter: (typed) => finish(typed.trim()) };
}
