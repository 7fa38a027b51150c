import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { KeyBurst } from '@/domain/finding';

/** Only the last hears, so a sheet takes the scanner from what lies under it. */
let listeners: KeyBurst[] = [];

/** Hears codes that are typed at the screen itself: not into a field, and not at a dialog but the caller's own. */
export function useHardwareScanner(onCode: (code: string) => void, ownsDialog: boolean): void {
  const isFocused = useIsFocused();
  const deliver = useEffectEvent(onCode);
  const isListening = useEffectEvent(
    ({ target, ctrlKey, metaKey }: KeyboardEvent) =>
      !(ctrlKey || metaKey || target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) &&
      (ownsDialog || !document.querySelector('[aria-modal]')),
  );
  useEffect(() => {
    if (!isFocused) return;
    const burst = new KeyBurst((code) => deliver(code));
    function listen(event: KeyboardEvent): void {
      if (listeners.at(-1) !== burst || !isListening(event) || !burst.take(event.key, event.timeStamp)) return;
      // Else a dash in an article number would remove a facing, and Enter would press the button that has the focus.
      event.preventDefault();
      event.stopImmediatePropagation();
    }
    listeners.push(burst);
    window.addEventListener('keydown', listen, true);
    return () => {
      listeners = listeners.filter((other) => other !== burst);
      window.removeEventListener('keydown', listen, true);
    };
  }, [isFocused]);
}
