import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLocalQuery } from '@/hooks/data/use-local-query';
import { isUnreachable } from '@/hooks/history/use-server-pages';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import type { Sql } from '@/services/database/sql.types';
import type { HttpClient } from '@/services/http/http-client.service';
import { HELD_REVIEW_TOPICS } from '@/services/review/held-review.queries';

/** Stores that the device does not keep wake no sync, so an open report asks again by itself. */
const ASK_AGAIN_MS = { current: 20_000, catchingUp: 1500, failed: 5000 };

export interface ReportSources<Query, Reply> {
  fetch(http: HttpClient, query: Query, signal: AbortSignal): Promise<Reply>;
  held(this: void, sql: Sql, query: Query): Promise<Reply>;
}

export interface Report<Reply> {
  /** The last reply stays while the next one loads. */
  data: Reply | undefined;
  loading: boolean;
  /** Why the server gave no answer. `data` is then what the device holds. */
  trouble: { isOffline: boolean; message: string } | null;
  /** The device could not be read either. */
  error: Error | null;
  reload: () => void;
}

/** Asks the server while its screen is in front, and the device where that fails. `sources` must keep its identity. */
export function useReport<Query, Reply extends { isCurrent: boolean }>(
  sources: ReportSources<Query, Reply>,
  query: Query,
): Report<Reply> {
  const { http } = useWorkspace();
  const isFocused = useIsFocused();
  const { online, isAllSent } = useSyncState((state) => ({ online: state.online, isAllSent: !state.pending.total }));
  const [outcome, setOutcome] = useState<{ request?: string; reply?: Reply; failure?: Error }>({});
  const [attempt, setAttempt] = useState(0);
  const request = JSON.stringify(query);

  useEffect(() => {
    if (!isFocused) return;
    const leaving = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function settle(next: typeof outcome, againAfter: keyof typeof ASK_AGAIN_MS): void {
      if (leaving.signal.aborted) return;
      setOutcome({ request, ...next });
      timer = setTimeout(() => setAttempt(attempt + 1), ASK_AGAIN_MS[againAfter]);
    }
    sources.fetch(http, JSON.parse(request) as Query, leaving.signal).then(
      (reply) => settle({ reply }, reply.isCurrent ? 'current' : 'catchingUp'),
      (failure: Error) => settle({ failure }, 'failed'),
    );
    return () => {
      leaving.abort();
      clearTimeout(timer);
    };
  }, [http, sources, request, attempt, isFocused, online, isAllSent]);

  const { reply, failure } = outcome;
  const held = useLocalQuery(sources.held, [query], HELD_REVIEW_TOPICS, !failure || !isFocused);
  const reload = (): void => {
    setAttempt(attempt + 1);
    held.reload();
  };
  if (!failure) return { data: reply, loading: outcome.request !== request, trouble: null, error: null, reload };
  return { ...held, trouble: { isOffline: isUnreachable(failure), message: failure.message }, reload };
}
