/** @jsxImportSource react */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface PatchProps {
  /** A browser takes it as CSS, so no shorthand that only React Native has, and no transform. */
  style: StyleProp<ViewStyle>;
  testID?: string;
  label?: string;
  /** Makes it a button for screen readers and the keyboard. Fingers are handled by the canvas's gestures. */
  onActivate?: () => void;
  /** Leaves a button out of the Tab key's round. */
  skipsTab?: boolean;
  children?: ReactNode;
}

const ACTIVATES = { accessible: true, role: 'button', accessibilityActions: [{ name: 'activate' }] } as const;

/** One absolutely placed box of a drawing. */
export function Patch({ style, testID, label, onActivate, skipsTab, children }: PatchProps): ReactElement {
  return (
    <View
      testID={testID}
      aria-label={label}
      tabIndex={skipsTab ? -1 : undefined}
      style={[styles.placed, style]}
      onAccessibilityAction={onActivate}
      {...(onActivate && ACTIVATES)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
