import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colours, durations } from '@/constants/theme';
import { useDialogFocus } from '@/hooks/ui/use-dialog-focus';
import { useDialogLayer } from '@/hooks/ui/use-dialog-stack';
import { useDismissKey } from '@/hooks/ui/use-dismiss-key';

interface DialogProps {
  label: string;
  role?: 'dialog' | 'alertdialog';
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen under a sheet or a question. A tap outside, Back and Escape dismiss it. */
export function Dialog({ label, role = 'dialog', onDismiss, children }: DialogProps): ReactElement {
  const dialog = useDialogFocus();
  const layer = useDialogLayer();
  useDismissKey(onDismiss);
  return (
    <View
      {...layer}
      ref={dialog}
      role={role}
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 items-center justify-end overflow-hidden web:overflow-clip web:outline-none"
    >
      <Animated.View
        entering={FadeIn.duration(durations.quick)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} className="flex-1 web:cursor-default" />
      </Animated.View>
      {children}
    </View>
  );
}
