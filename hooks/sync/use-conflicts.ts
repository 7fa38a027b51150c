import { useCallback, useState } from 'react';

import { TABLE_NAMES, type FieldValues } from '@/domain/rows';
import { useLocalQuery, useScreenQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectConflictGroups, selectConflictViews } from '@/services/conflicts/describe-conflict.service';
import { applyAllMine, applyMine, keepTheirs } from '@/services/conflicts/resolve-conflict.service';
import type { Conflict, ConflictGroup } from '@/services/conflicts/summary.types';
import type { Sql } from '@/services/database/sql.types';
import type { ConflictEntry } from '@/services/queue/queue.types';

export { ConflictChangedError } from '@/services/conflicts/resolve-conflict.service';
export type { ApplyMine, Conflict, ConflictGroup, FormRow, RowDifference } from '@/services/conflicts/summary.types';

/** Only so many cards are worked out at a time, so the next is there at once however many wait. */
const PAGE = 10;

export function useConflicts(): LocalQuery<Conflict[]> & { showMore: () => void } {
  const { database } = useWorkspace();
  const [most, setMost] = useState(PAGE);
  const query = useCallback((sql: Sql, count: number) => selectConflictViews(sql, database, count), [database]);
  return { ...useScreenQuery(query, [most], ['conflicts', ...TABLE_NAMES]), showMore: () => setMost(most + PAGE) };
}

export function useConflictGroups(): LocalQuery<ConflictGroup[]> {
  const { database } = useWorkspace();
  const query = useCallback((sql: Sql) => selectConflictGroups(sql, database), [database]);
  return useLocalQuery(query, [], ['conflicts']);
}

interface ConflictChoices {
  /** `corrected` are the fields from the form that a blocked entry names. */
  applyMine: (conflict: Conflict, corrected?: FieldValues) => Promise<void>;
  /** Resolves with the number of entries that could not be applied whole. */
  applyAllMine: (entries: ConflictEntry[]) => Promise<number>;
  /** Resolves with the function that takes the choice back. */
  keepTheirs: (entries: ConflictEntry[]) => Promise<() => Promise<void>>;
}

export function useConflictChoices(): ConflictChoices {
  const { database } = useWorkspace();
  return {
    applyMine: (conflict, corrected) => applyMine(database, conflict, corrected),
    applyAllMine: (entries) => applyAllMine(database, entries),
    keepTheirs: (entries) => keepTheirs(database, entries),
  };
}
