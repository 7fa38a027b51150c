import { useStore } from 'zustand';

import { useCurrentUser } from '@/hooks/session/use-workspace';
import { storePins } from '@/services/settings/store-pins.state';

/** `pinnedId` is null outside single-store mode. */
export function usePinnedStore(): { pinnedId: string | null; pin: (storeId: string) => void } {
  const { id, singleStoreId } = useCurrentUser();
  // The assigned store is part of the key, so a manager's new choice replaces the user's own.
  const key = `${id} ${singleStoreId}`;
  const chosen = useStore(storePins, (pins) => pins[key]);
  return {
    pinnedId: singleStoreId && (chosen ?? singleStoreId),
    pin: (storeId) => void storePins.setState({ [key]: storeId }),
  };
}
