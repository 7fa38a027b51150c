import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, RAISED, STRIP_HEIGHT } from '@/constants/theme';
import { hideToast, useShownToast } from '@/hooks/ui/use-shown-toast';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Copy } from './Copy';
import { Icon } from './Icon';

/** Under the header, where a toast hides neither the facings bar nor a sheet's buttons. */
const TOP = STRIP_HEIGHT + 56;
const READING_MS_PER_CHARACTER = 50;

/** Draws the message of `showToast`. Taps pass through one that has no action. */
export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const toast = useShownToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const shortest = toast.action ? durations.toastWithAction : durations.toast;
    const timer = setTimeout(hideToast, Math.max(shortest, toast.text.length * READING_MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, kind, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(durations.quick)}
      style={{
        position: 'absolute',
        top: top + TOP,
        left: 16,
        right: 16,
        alignItems: 'center',
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-14 w-full max-w-lg flex-row items-center gap-3 rounded-2xl bg-ink py-1.5 pl-4 pr-2"
        style={RAISED}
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
  );
}
