import { useCallback, useSyncExternalStore } from 'react';

import { imageIdOf, type Product } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';

/** The URI of the product's image on this device. Null while there is none, and it is fetched if it can be. */
export function useProductImage(product: Pick<Product, 'imageUrl'> | undefined): string | null {
  const { images } = useWorkspace();
  const id = product && imageIdOf(product);
  const subscribe = useCallback(
    (listener: () => void) => (id ? images.watch(id, listener) : () => undefined),
    [images, id],
  );
  return useSyncExternalStore(subscribe, () => (id ? images.uriOf(id) : null));
}
