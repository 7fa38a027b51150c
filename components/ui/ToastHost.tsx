import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, RAISED, STRIP_HEIGHT, widths } from '@/constants/theme';
import { hideToast, useShownToast, type ToastMessage } from '@/hooks/ui/use-shown-toast';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';
import { useToastTop } from '@/hooks/ui/use-toast-place';

import { Copy } from './Copy';
import { Icon } from './Icon';

/** Under the header, where a toast hides neither the facings bar nor a sheet's buttons. */
const TOP = STRIP_HEIGHT + 60;
const LEAST_HEIGHT = 44;
const READING_MS_PER_CHARACTER = 50;

function ShownToast({ toast }: { toast: ToastMessage }): ReactElement {
  const [height, setHeight] = useState(LEAST_HEIGHT);
  const top = useToastTop(useSafeAreaInsets().top + TOP, height);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const shortest = toast.action ? durations.toastWithAction : durations.toast;
    const timer = setTimeout(hideToast, Math.max(shortest, toast.text.length * READING_MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast]);

  const { text, kind, action } = toast;
  return (
    <View
      className="absolute left-4 right-4 items-center"
      style={{ top }}
      pointerEvents={action ? 'box-none' : 'none'}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Animated.View entering={FadeIn.duration(durations.quick)} style={{ width: '100%', maxWidth: widths.toast }}>
        <View
          role="status"
          testID="toast"
          className="flex-row items-center gap-3 rounded-2xl bg-ink py-1.5 pl-4 pr-2"
          style={[RAISED, { minHeight: LEAST_HEIGHT }]}
        >
          <Icon name={kind === 'error' ? 'alert-circle' : 'info'} ink="inverse" />
          <Copy variant="note" ink="inverse" className="flex-1">
            {text}
          </Copy>
          {action && (
            <Pressable
              role="button"
              onPress={oncePerTap(() => {
                hideToast();
                action.onPress();
              })}
              className="min-h-11 justify-center rounded-full bg-card/20 px-4 active:opacity-70"
            >
              <Copy variant="label" ink="inverse">
                {action.label}
              </Copy>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/** Draws the message of `showToast`. Taps pass through one that has no action. */
export function ToastHost(): ReactElement | null {
  const toast = useShownToast((state) => state.toast);
  return toast && <ShownToast toast={toast} />;
}
