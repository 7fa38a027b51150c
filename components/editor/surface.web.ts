import type { ViewProps, ViewStyle } from 'react-native';

/** Lets a pan move the drawing without painting it again. */
export const OWN_LAYER = { willChange: 'transform' } as ViewStyle;

/** A browser ties a finger to the element that it landed on, and a preview may move or remove that element. */
export const KEEPS_FINGERS: ViewProps = {
  onPointerDown: ({ currentTarget, nativeEvent }) =>
    (currentTarget as unknown as HTMLElement).setPointerCapture(nativeEvent.pointerId),
};
