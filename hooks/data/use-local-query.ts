import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Topic } from '@/services/database/change-feed.service';
import { watchQuery } from '@/services/database/live-query.service';
import type { Sql } from '@/services/database/sql.types';

export interface LocalQuery<Data> {
  /** Undefined until the first result. The last result stays while the next one loads. */
  data: Data | undefined;
  /** True until there is a result for the current arguments. */
  loading: boolean;
  error: Error | null;
  reload: () => void;
}

interface Outcome<Data> {
  request?: string;
  data?: Data;
  error: Error | null;
}

/**
 * Runs `query(sql, ...args)`, and again whenever one of `topics` changes. `query` must keep its identity, as a
 * function declared in a module does, and `args` must be JSON: `useLocalQuery(selectStores, [search], ['stores'])`.
 */
export function useLocalQuery<Args extends unknown[], Data>(
  query: (sql: Sql, ...args: Args) => Promise<Data>,
  args: NoInfer<Args>,
  topics: readonly Topic[],
  paused = false,
): LocalQuery<Data> {
  const { database } = useWorkspace();
  const [outcome, setOutcome] = useState<Outcome<Data>>({ error: null });
  const [attempt, setAttempt] = useState(0);
  // As text, arrays written inline at the call site compare equal from one render to the next.
  const request = JSON.stringify([args, topics, attempt]);

  useEffect(() => {
    if (paused) return;
    const [givenArgs, givenTopics] = JSON.parse(request) as [Args, Topic[]];
    return watchQuery(database, (sql) => query(sql, ...givenArgs), givenTopics, {
      next: (data) => setOutcome({ request, data, error: null }),
      error: (error) => setOutcome(({ data }) => ({ request, data, error })),
    });
  }, [database, query, request, paused]);

  const loading = outcome.request !== request;
  return { data: outcome.data, loading, error: loading ? null : outcome.error, reload: () => setAttempt(attempt + 1) };
}

/** As `useLocalQuery`, but it rests while its screen lies under another, where it would hold up the editor. */
export function useScreenQuery<Args extends unknown[], Data>(
  query: (sql: Sql, ...args: Args) => Promise<Data>,
  args: NoInfer<Args>,
  topics: readonly Topic[],
): LocalQuery<Data> {
  return useLocalQuery(query, args, topics, !useIsFocused());
}
