import { useEffect, useEffectEvent } from 'react';

/** `id` is the router's. `isTwin` marks an entry that has a copy of itself above it. */
type Entry = { id?: string; isTwin?: boolean } | null;

const callers: (() => void)[] = [];
let doubledId: string | undefined;
let isReturning = false;

/**
 * Doubles the page's history entry, so that Back stays in the page even if it was opened by its address.
 * The copy outlives the dialog: going back to drop it would race with a navigation that the dialog starts.
 */
function doubleEntry(): void {
  const entry = history.state as Entry;
  if (doubledId && entry?.id === doubledId) return;
  doubledId = entry?.id;
  history.replaceState({ ...entry, isTwin: true }, '');
  history.pushState(entry, '');
}

/** Keeps from the router each step that is not meant to change the screen. */
function onHistoryStep(event: PopStateEvent): void {
  const entry = event.state as Entry;
  const isAtCopy = entry?.id === doubledId && !entry?.isTwin;
  if (isReturning && isAtCopy) {
    isReturning = false;
    callers.at(-1)?.();
  } else if (callers.length > 0 && !isAtCopy) {
    isReturning = true;
    history.forward();
  } else {
    doubledId = undefined;
    if (!entry?.isTwin) return;
    history.replaceState({ ...entry, isTwin: false }, '');
    history.back();
  }
  event.stopImmediatePropagation();
}

/** An Escape that closes a dialog must not also reach the screen's shortcuts. */
function onKey(event: KeyboardEvent): void {
  if (event.key !== 'Escape' || callers.length === 0) return;
  event.stopImmediatePropagation();
  callers.at(-1)?.();
}

// Captured, to come before the router, and because text inputs stop key events from bubbling.
window.addEventListener('popstate', onHistoryStep, true);
window.addEventListener('keydown', onKey, true);

/** The Escape key and the browser's Back, which reach only the newest caller. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const caller = (): void => dismiss();
    callers.push(caller);
    doubleEntry();
    return () => void callers.splice(callers.indexOf(caller), 1);
  }, []);
}
