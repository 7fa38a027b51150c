import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_FONT, QuestionHost, SheetHost, ToastHost } from '@/components/ui';

/** Keeps every screen clear of the status bar and notches, which leaves screens only the bottom inset. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [iconsLoaded, iconsError] = useFonts(ICON_FONT);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <SheetHost>
        <View
          role="main"
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom }}>
            {(iconsLoaded || iconsError) && children}
          </SafeAreaInsetsContext>
        </View>
      </SheetHost>
      <QuestionHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
