import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

import { mayUseStore } from '@/domain/rows';
import { useCurrentUser, useWorkspace } from '@/hooks/session/use-workspace';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { removeStore, UnsentWorkError } from '@/services/sync/kept-stores.service';

/** How much of a store is on the device, in percent, or null if the device does not keep it. */
export function useStoreShare(storeId: string, planogramCount: number): number | null {
  return useHoldings((holdings) => {
    const kept = holdings.stores.get(storeId);
    if (!kept?.isListed) return kept ? 0 : null;
    const missing = holdings.missing.get(storeId)?.length ?? 0;
    return missing === 0 ? 100 : Math.floor(100 * (1 - missing / Math.max(missing, planogramCount)));
  });
}

export function useStoreKeeping(): Record<'keep' | 'remove', (storeId: string) => Promise<void>> {
  const { database, engine } = useWorkspace();
  return {
    keep: (storeId) => engine.openStore(storeId),
    remove: (storeId) =>
      removeStore(database, storeId).catch((error: unknown) => {
        throw error instanceof UnsentWorkError ? new Error(t('keeping.unsent')) : error;
      }),
  };
}

/** A store that the user opens is kept from then on. Returns whether the list of its planograms is here. */
export function useOpenStore(storeId: string, exists: boolean): boolean {
  const { engine } = useWorkspace();
  const isAllowed = mayUseStore(useCurrentUser(), storeId);
  const isWanted = useIsFocused() && exists && isAllowed;
  useEffect(() => {
    if (isWanted) engine.openStore(storeId).catch(showFailure);
  }, [engine, storeId, isWanted]);
  return useHoldings((holdings) => !!holdings.stores.get(storeId)?.isListed);
}
