import { useEffect, useRef, useState } from 'react';

import { looksLikeCode } from '@/domain/finding';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { findInStore, type Found, type FoundProduct, type Sought } from '@/services/scanning/find.queries';
import { selectPlaces, type ProductPlace } from '@/services/scanning/places.queries';

export type { FoundProduct, ProductPlace, Sought };

const PLACE_TOPICS = ['stores', 'planograms', 'segments', 'fixtures', 'positions', 'products', 'holdings'] as const;
const FIRST_PAGE = 6;
/** Longer than a hardware scanner takes between two keys, so the parts of its code are never searched for. */
const TYPING_PAUSE_MS = 120;

interface FindField {
  typed: string;
  type: (text: string) => void;
  /** A code leaves the field empty for the next one, and its answer on screen. */
  enter: (text: string) => void;
}

export function useFindField(last: Sought, seek: (sought: Sought) => void): FindField {
  const [typed, setTyped] = useState(last.isWhole && looksLikeCode(last.text) ? '' : last.text);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function type(text: string): void {
    setTyped(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => seek({ text: text.trim(), isWhole: false }), TYPING_PAUSE_MS);
  }

  function enter(given: string): void {
    const text = given.trim();
    if (text === '') return;
    setTyped(looksLikeCode(text) ? '' : given);
    clearTimeout(pause.current);
    seek({ text, isWhole: true });
  }

  return { typed, type, enter };
}

/** Reads only the matches that the user has scrolled to. */
export function useFound(storeId: string, sought: Sought): LocalQuery<Found> & { loadMore: () => void } {
  const [longer, setLonger] = useState({ text: '', limit: FIRST_PAGE });
  const limit = longer.text === sought.text ? longer.limit : FIRST_PAGE;
  const query = useLocalQuery(findInStore, [storeId, sought, limit], PLACE_TOPICS);
  return {
    ...query,
    loadMore() {
      if (query.data?.hasMore && !query.loading) setLonger({ text: sought.text, limit: 2 * limit });
    },
  };
}

/** In every store on the device. */
export function useProductPlaces(productId: string): LocalQuery<ProductPlace[]> {
  return useLocalQuery(selectPlaces, [[productId], null], PLACE_TOPICS);
}
