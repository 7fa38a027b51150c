import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { MediaService } from '@/services/media/media.service';

/** Tells the uploads when the app leaves the front, and when the device joins another kind of network. */
export function watchSurroundings(media: MediaService): () => void {
  media.setInBackground(AppState.currentState === 'background');
  const app = AppState.addEventListener('change', (state) => media.setInBackground(state === 'background'));
  let known: string | undefined;
  const network = addNetworkStateListener(({ type, isConnected }) => {
    // Android also reports each change of signal strength.
    if (isConnected && type !== known) media.noticeNewConnection();
    known = isConnected ? type : undefined;
  });
  return () => {
    app.remove();
    network.remove();
  };
}
