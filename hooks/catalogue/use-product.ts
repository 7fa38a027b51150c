import { mayEdit, type Product } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { findProduct } from '@/services/catalogue/products.queries';

/** The data is null if the device has never had the product; a deleted one has `deleted` set. */
export function useProduct(id: string): LocalQuery<Product | null> {
  return useLocalQuery(findProduct, [id], ['products']);
}

export function useMayEditProducts(): boolean {
  return mayEdit(useCurrentUser(), 'products');
}
