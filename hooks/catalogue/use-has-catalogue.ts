import { useSyncState } from '@/hooks/sync/use-sync-state';

/** Whether every product and store is on the device. Until then, a code could be added a second time. */
export function useHasCatalogue(): boolean {
  return useSyncState((state) => state.download.finished);
}
