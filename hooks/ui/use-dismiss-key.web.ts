import { useEffect, useEffectEvent } from 'react';

const callers: unknown[] = [];

/** The Escape key, which reaches only the newest caller. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Escape' && callers.at(-1) === onKey) dismiss();
    }
    callers.push(onKey);
    // Captured, because text inputs stop key events from bubbling.
    window.addEventListener('keydown', onKey, true);
    return () => {
      callers.splice(callers.indexOf(onKey), 1);
      window.removeEventListener('keydown', onKey, true);
    };
  }, []);
}
