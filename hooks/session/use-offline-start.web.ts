import { useEffect } from 'react';

/** Installs the service worker that lets any route load with no network. Only a production build has one. */
export function useOfflineStart(): void {
  useEffect(() => {
    // A failed install is tried again at the next start.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  }, []);
}
