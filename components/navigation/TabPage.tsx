import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser only stacks the other tabs behind the open one, where the keyboard would still reach their controls. */
export function TabPage({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
