import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

/** How far, in points, the second tap of a double tap may land from the first. */
export const SHIELD_REACH = 32;

/** A patch that takes the second tap of a double tap. It is small, so that a quick tap elsewhere still counts. */
export const useTapShield = create<{ spot: Spot | null }>(() => ({ spot: null }));

let lastTouch: Spot | null = null;
let isSecondTap = false;

/** Sees every touch begin, as the root view's `onStartShouldSetResponderCapture`, and claims none. */
export function noteTouch({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): false {
  const { spot } = useTapShield.getState();
  isSecondTap = spot !== null && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) < SHIELD_REACH;
  lastTouch = { x, y };
  return false;
}

/** Covers the place of the last touch, since what lies there is about to change. */
export function raiseShield(): void {
  if (lastTouch) useTapShield.setState({ spot: { ...lastTouch } });
}

export function lowerShield(): void {
  isSecondTap = false;
  useTapShield.setState({ spot: null });
}

/** Makes a double tap act once, even if the first tap puts another control under the finger. */
export function oncePerTap<Args extends unknown[]>(
  press?: ((...args: Args) => unknown) | null,
): (...args: Args) => void {
  return (...args) => {
    // A busy phone can aim the second tap before the shield is drawn.
    if (isSecondTap) return;
    raiseShield();
    press?.(...args);
  };
}
