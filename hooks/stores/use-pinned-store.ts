import { useStore } from 'zustand';

import { mayUseStore } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { storePins } from '@/services/settings/store-pins.state';

/** `pinnedId` is null outside single-store mode. */
export function usePinnedStore(): { pinnedId: string | null; pin: (storeId: string) => void } {
  const user = useCurrentUser();
  const { id, singleStoreId, pinnedAt } = user;
  // Each pin by a manager makes a new key, and so replaces the user's own choice.
  const key = [id, singleStoreId, pinnedAt].filter(Boolean).join(' ');
  const chosen = useStore(storePins, (pins) => pins[key]);
  return {
    pinnedId: singleStoreId && (chosen && mayUseStore(user, chosen) ? chosen : singleStoreId),
    pin: (storeId) => void storePins.setState({ [key]: storeId }),
  };
}
