import { useCallback } from 'react';

import { TABLE_NAMES } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectConflictViews } from '@/services/conflicts/describe-conflict.service';
import { applyMine, keepTheirs } from '@/services/conflicts/resolve-conflict.service';
import type { ActionSummary, Conflict } from '@/services/conflicts/summary.types';
import type { Sql } from '@/services/database/sql.types';

export { ConflictChangedError } from '@/services/conflicts/resolve-conflict.service';
export type { ApplyMine, BlockReason, Conflict, FormRow, RowDifference } from '@/services/conflicts/summary.types';

interface ConflictChoices {
  /** `corrected` are the fields from the form that a blocked entry names. */
  applyMine: (conflict: Conflict, corrected?: Record<string, unknown>) => Promise<void>;
  /** Resolves with the later actions that no longer apply, to list for the user. */
  keepTheirs: (conflict: Conflict) => Promise<ActionSummary[]>;
}

export function useConflicts(): LocalQuery<Conflict[]> & ConflictChoices {
  const { database } = useWorkspace();
  const query = useCallback((sql: Sql) => selectConflictViews(sql, database), [database]);
  return {
    ...useLocalQuery(query, [], ['conflicts', ...TABLE_NAMES]),
    applyMine: (conflict, corrected) => applyMine(database, conflict, corrected),
    keepTheirs: (conflict) => keepTheirs(database, conflict),
  };
}
