import { AppState } from 'react-native';

import { mayTryEarly } from '@/services/sync/sync-scheduler.service';
import type { Workspace } from '@/services/workspace/workspace.service';

/**
 * Sends edits at once as the app leaves the front, and any that are stored after that. The scheduler's timer would not
 * fire: Android stops timers on pause, and iOS suspends the app within seconds. Returns the function that ends it.
 */
export function sendOnLeaving({ database, engine }: Workspace): () => void {
  function sendIfAway(): void {
    const isDue = AppState.currentState !== 'active' && database.journal.actions.size > 0;
    if (isDue && mayTryEarly(engine.state.getState())) void engine.sync();
  }
  const appState = AppState.addEventListener('change', sendIfAway);
  const unsubscribe = database.subscribe(
    ({ origin, topics }) => origin === 'local' && topics.has('queue') && sendIfAway(),
  );
  return () => {
    appState.remove();
    unsubscribe();
  };
}
