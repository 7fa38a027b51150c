import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { OnWheel } from './use-wheel';

/** A trackpad's pinch arrives as a wheel with Ctrl held, in far smaller steps. */
const PIXELS_TO_DOUBLE = { wheel: 400, pinch: 70 };

export function useWheel(view: RefObject<View | null>, onWheel: OnWheel): void {
  const zoom = useEffectEvent(onWheel);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function listener(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const doublings = -event.deltaY / (event.ctrlKey ? PIXELS_TO_DOUBLE.pinch : PIXELS_TO_DOUBLE.wheel);
      zoom(2 ** Math.max(-1, Math.min(doublings, 1)), event.clientX - left, event.clientY - top);
    }
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}
