import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Shortcuts } from './use-shortcuts';

function nameOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  return ctrlKey || metaKey ? `Mod+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key;
}

/** Keys belong to a field that has the focus, but for undo and redo while it is empty, and Copy to selected text. */
function isForText(event: KeyboardEvent): boolean {
  const name = nameOf(event);
  if (event.target instanceof HTMLInputElement) return event.target.value !== '' || !/^Mod\+(Shift\+)?[zy]$/.test(name);
  return name === 'Mod+c' && getSelection()?.isCollapsed === false;
}

export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[nameOf(event)];
    if (!act || event.altKey || !isFocused || isForText(event) || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    act();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because a dialog that Escape closes is gone by the time the event bubbles.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
