import * as Haptics from 'expo-haptics';

export type Feel = 'tick' | 'overflow' | 'refused';

const PLAY: Record<Feel, () => Promise<void>> = {
  tick: Haptics.selectionAsync,
  overflow: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(feel: Feel): void {
  // A device without a motor still makes the edit.
  PLAY[feel]().catch(() => undefined);
}
