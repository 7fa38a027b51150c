import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `wake` when the connection changes or the app comes to the front. Returns the function that ends it. */
export function watchWakeSignals(wake: () => void): () => void {
  let known = '';
  // A lost connection counts too: the sync fails at once, and that is what marks the device as offline.
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength, which would end every backoff.
    const connection = [type, isConnected, isInternetReachable].join();
    if (connection !== known) wake();
    known = connection;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  return () => {
    network.remove();
    foreground.remove();
  };
}
