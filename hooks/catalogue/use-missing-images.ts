import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';

/** How many of these images are not on the device. They are fetched before all others. */
export function useMissingImages(ids: readonly string[]): number {
  const { images, media } = useWorkspace();
  const subscribe = useCallback((listener: () => void) => media.files.subscribe(listener), [media]);
  useEffect(() => images.fetcher.fetchFirst(ids), [images, ids]);
  return useSyncExternalStore(subscribe, () => ids.filter((id) => !media.files.has(id)).length);
}
