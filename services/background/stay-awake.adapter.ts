import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Workspace } from '@/services/workspace/workspace.service';

const TAG = 'transfer';

let isAwake = false;
let lastCall: Promise<void> = Promise.resolve();

/** In order, since a browser grants its lock late. It may also refuse, and the transfer goes on without. */
function setAwake(isWanted: boolean): void {
  if (isWanted === isAwake) return;
  isAwake = isWanted;
  lastCall = lastCall
    .then(() => (isWanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)))
    .catch(() => undefined);
}

/** Keeps the screen from locking, which would stop a download or an upload. Returns the function that ends it. */
export function stayAwakeForTransfers({ engine, media: { outbox } }: Workspace): () => void {
  function update(): void {
    const { syncing, download } = engine.state.getState();
    const isBusy = (syncing && !download.finished) || outbox.items.some(({ state }) => state === 'uploading');
    // A browser drops the lock of a hidden tab, and Android sets it on the open activity, so each return asks again.
    setAwake(isBusy && AppState.currentState === 'active');
  }
  const appState = AppState.addEventListener('change', update);
  const unsubscribes = [engine.state.subscribe(update), outbox.state.subscribe(update)];
  update();
  return () => {
    appState.remove();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    setAwake(false);
  };
}
