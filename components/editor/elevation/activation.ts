import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** Lets a screen reader press a drawn item. Fingers are handled by the canvas's gestures. */
export function activation(onActivate: () => void): ViewProps {
  return { accessible: true, role: 'button', accessibilityActions: ACTIONS, onAccessibilityAction: onActivate };
}
