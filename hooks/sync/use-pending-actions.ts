import { useCallback } from 'react';

import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Sql } from '@/services/database/sql.types';
import { selectPendingActions } from '@/services/sync/summarise.service';
import type { PendingAction } from '@/services/sync/summary.types';

export type { ActionSummary, Item, PendingAction, ShownValue } from '@/services/sync/summary.types';

/** The next hundred actions to be sent. `useSyncCounts` has the full number. */
export function usePendingActions(): LocalQuery<PendingAction[]> {
  const { store } = useWorkspace();
  const query = useCallback((sql: Sql) => selectPendingActions(sql, store.journal), [store]);
  return useLocalQuery(query, [], ['queue']);
}
