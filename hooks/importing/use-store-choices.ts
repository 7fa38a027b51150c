import type { Store } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { usePinnedStore } from '@/hooks/stores/use-pinned-store';
import { useStores } from '@/hooks/stores/use-stores';

/** The stores that the user works in. Undefined until they are known. */
export function useStoreChoices(): { stores: Store[] | undefined; areAll: boolean } {
  const user = useCurrentUser();
  const { pinnedId } = usePinnedStore();
  const all = useStores('').data?.map(({ store }) => store);
  return {
    stores: all?.filter(({ id }) => !pinnedId || id === pinnedId),
    areAll: !pinnedId && !user.storeIds,
  };
}
