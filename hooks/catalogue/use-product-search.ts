import { useState } from 'react';

import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { searchProducts, type ProductMatches } from '@/services/catalogue/products.queries';

const FIRST_PAGE = 12;
const LARGEST_STEP = 500;

interface ProductSearch extends LocalQuery<ProductMatches> {
  search: (typed: string) => void;
  loadMore: () => void;
}

/** Reads only the matches that the user has scrolled to. */
export function useProductSearch(): ProductSearch {
  const [{ typed, limit }, setRequest] = useState({ typed: '', limit: FIRST_PAGE });
  const query = useLocalQuery(searchProducts, [typed, limit], ['products']);
  return {
    ...query,
    search: (text) => setRequest({ typed: text.trim(), limit: FIRST_PAGE }),
    loadMore() {
      if (query.data?.hasMore && !query.loading) setRequest({ typed, limit: limit + Math.min(limit, LARGEST_STEP) });
    },
  };
}
