import { useCallback } from 'react';

import { TABLE_NAMES } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Sql } from '@/services/database/sql.types';
import { selectConflictViews } from '@/services/sync/describe-conflict.service';
import { applyMine, keepTheirs } from '@/services/sync/resolve-conflict.service';
import type { ActionSummary, Conflict } from '@/services/sync/summary.types';

export { ConflictChangedError } from '@/services/sync/resolve-conflict.service';
export type { ApplyMine, BlockReason, Conflict, FormRow, RowDifference } from '@/services/sync/summary.types';

interface ConflictChoices {
  /** `corrected` are the fields from the form that a blocked entry names. */
  applyMine: (conflict: Conflict, corrected?: Record<string, unknown>) => Promise<void>;
  /** Resolves with the later actions that no longer apply, to list for the user. */
  keepTheirs: (conflict: Conflict) => Promise<ActionSummary[]>;
}

export function useConflicts(): LocalQuery<Conflict[]> & ConflictChoices {
  const { store } = useWorkspace();
  const query = useCallback((sql: Sql) => selectConflictViews(sql, store), [store]);
  return {
    ...useLocalQuery(query, [], ['conflicts', ...TABLE_NAMES]),
    applyMine: (conflict, corrected) => applyMine(store, conflict, corrected),
    keepTheirs: (conflict) => keepTheirs(store, conflict),
  };
}
