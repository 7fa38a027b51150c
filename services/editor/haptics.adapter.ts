import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

type Feel = 'tick' | 'overflow' | 'refused';

const PLAY: Record<Feel, () => Promise<void>> = {
  tick: Haptics.selectionAsync,
  overflow: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** There the calls above buzz the motor, whatever the user's setting. Every version of Android has these. */
const ON_ANDROID: Record<Feel, Haptics.AndroidHaptics> = {
  tick: Haptics.AndroidHaptics.Virtual_Key,
  overflow: Haptics.AndroidHaptics.Long_Press,
  refused: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(feel: Feel): void {
  const played = Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ON_ANDROID[feel]) : PLAY[feel]();
  // A device without a motor still makes the edit.
  played.catch(() => undefined);
}
