import { useHoldings } from '@/hooks/sync/use-holdings';

import { useStores } from './use-stores';

/** Whether some store has planograms that are not on this device. */
export function useLacksPlanograms(): boolean {
  const stores = useStores('').data ?? [];
  return useHoldings((holdings) =>
    stores.some(({ store, planogramCount }) => planogramCount > 0 && !holdings.hasStore(store.id)),
  );
}
