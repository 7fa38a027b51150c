import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useScreenQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectImageIdsByPlanogram } from '@/services/media/product-images/product-images.queries';

const TOPICS = ['positions', 'products', 'attachments'] as const;

/** The images that each planogram of a store shows, by its id. Undefined until they are known. */
export function useImageIdsByPlanogram(storeId: string): ReadonlyMap<string, string[]> | undefined {
  return useScreenQuery(selectImageIdsByPlanogram, [storeId], TOPICS).data;
}

/** How many of these images are not on the device. They are fetched before all others. */
export function useMissingImages(ids: readonly string[]): number {
  const { images, media } = useWorkspace();
  const subscribe = useCallback((listener: () => void) => media.files.subscribe(listener), [media]);
  useEffect(() => images.fetcher.fetchFirst(ids), [images, ids]);
  return useSyncExternalStore(subscribe, () => ids.filter((id) => !media.files.has(id)).length);
}
