import { useCallback, useSyncExternalStore } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Holdings } from '@/services/sync/holdings.service';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

/** Asks what is on the device, and renders again when the answer changes: `useHoldings((held) => held.hasCatalogue)`. */
export function useHoldings<Answer extends boolean | number | string | null>(
  ask: (holdings: Holdings, engine: SyncEngine) => Answer,
): Answer {
  const { database, engine } = useWorkspace();
  const subscribe = useCallback((onChange: () => void) => database.subscribe(onChange), [database]);
  return useSyncExternalStore(subscribe, () => ask(database.holdings, engine));
}
