import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_FONT, QuestionHost, SheetHost, TapShield, ToastHost } from '@/components/ui';
import { useUnderDialogs } from '@/hooks/ui/use-dialog-stack';
import { noteTouch } from '@/hooks/ui/use-tap-shield';

/** Keeps every screen clear of the status bar and notches, which leaves screens only the bottom inset. */
function Screens({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom }), [bottom]);
  return (
    <View
      {...useUnderDialogs()}
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

/** The app's layers, from the bottom: screens, sheets, a question, a toast and the tap shield. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const [iconsLoaded, iconsError] = useFonts(ICON_FONT);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <View className="flex-1 web:overflow-clip" onStartShouldSetResponderCapture={noteTouch}>
        <SheetHost>
          <Screens>{(iconsLoaded || iconsError) && children}</Screens>
        </SheetHost>
        <QuestionHost />
        <ToastHost />
        <TapShield />
      </View>
    </GestureHandlerRootView>
  );
}
