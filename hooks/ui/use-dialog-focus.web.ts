import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard into the dialog that takes the returned ref, and back when it closes. */
export function useDialogFocus(): RefObject<View | null> {
  const dialog = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = dialog.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [opener]);
  return dialog;
}
