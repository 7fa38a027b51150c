import { useCallback } from 'react';

import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectPendingActions } from '@/services/conflicts/summarise.service';
import type { PendingAction } from '@/services/conflicts/summary.types';
import type { Sql } from '@/services/database/sql.types';

export type { ActionSummary, Item, PendingAction, ShownValue } from '@/services/conflicts/summary.types';

/** The next hundred actions to be sent. `useSyncCounts` has the full number. */
export function usePendingActions(): LocalQuery<PendingAction[]> {
  const { database } = useWorkspace();
  const query = useCallback((sql: Sql) => selectPendingActions(sql, database.journal), [database]);
  return useLocalQuery(query, [], ['queue']);
}
