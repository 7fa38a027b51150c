import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Moves the screen reader into the dialog that takes the returned ref. */
export function useDialogFocus(): RefObject<View | null> {
  const dialog = useRef<View>(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (dialog.current) AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus');
  }, []);
  return dialog;
}
