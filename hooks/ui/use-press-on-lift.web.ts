import { useRef, type TouchEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { PressOnLift } from './use-press-on-lift';

/**
 * Presses as the finger lifts, in place of the browser's click. That comes a frame later, and not at all
 * if the thumb slid a little or another finger rests on the screen.
 */
export function usePressOnLift(press: () => void): PressOnLift {
  const topWhenTouched = useRef<number>(null);

  function onTouchStart({ currentTarget }: TouchEvent): void {
    topWhenTouched.current = currentTarget.getBoundingClientRect().top;
  }

  function onTouchEnd(event: TouchEvent): void {
    const finger = event.changedTouches[0];
    if (!finger) return;
    // A touch that slid cannot be cancelled, and brings no click.
    if (event.cancelable) event.preventDefault();
    const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
    const { clientX: x, clientY: y } = finger;
    // A button that has moved was a handle for scrolling, or for dragging its sheet.
    if (top === topWhenTouched.current && x >= left && x <= right && y >= top && y <= bottom) press();
  }

  return {
    props: { onTouchStart, onTouchEnd } as unknown as ViewProps,
    cancel: () => (topWhenTouched.current = null),
  };
}
