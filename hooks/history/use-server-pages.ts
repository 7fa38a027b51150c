import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import { useSyncState } from '@/hooks/sync/use-sync-state';
import { CallError } from '@/services/http/call-error';

export interface ServerPages<Page> {
  /** Null until the first has come, and while the server cannot be asked. */
  pages: Page[] | null;
  /** Why it cannot. */
  trouble: 'offline' | Error | null;
  /** Null once the last page is here. */
  loadMore: (() => void) | null;
  reload: () => void;
}

export function isUnreachable(error: Error): boolean {
  return error instanceof CallError && (error.kind === 'offline' || error.kind === 'timeout');
}

export function troubleText(error: Error): string {
  return isUnreachable(error) ? t('history.needsConnection') : error.message;
}

interface Paged {
  next: string | null;
}

async function loadPages<Page extends Paged>(load: (before?: string) => Promise<Page>, most: number): Promise<Page[]> {
  const pages = [await load()];
  for (let next = pages[0]?.next; next && pages.length < most; next = pages.at(-1)?.next) pages.push(await load(next));
  return pages;
}

/** A list that the server pages, read again after each sync. `load` must keep its identity. */
export function useServerPages<Page extends Paged>(load: (before?: string) => Promise<Page>): ServerPages<Page> {
  const { online, lastSyncAt } = useSyncState((state) => ({ online: state.online, lastSyncAt: state.lastSyncAt }));
  const [loaded, setLoaded] = useState<Page[] | Error | null>(null);
  const [wanted, setWanted] = useState(1);
  const [attempt, setAttempt] = useState(0);
  const turn = useRef(Promise.resolve());

  // One reading at a time, and each is shown: on a slow link, steady syncs would otherwise overtake every reply.
  useEffect(() => {
    if (!online) return;
    let isCurrent = true;
    turn.current = turn.current.then(async () => {
      if (isCurrent) setLoaded(await loadPages(load, wanted).catch((error: Error) => error));
    });
    return () => void (isCurrent = false);
  }, [load, online, lastSyncAt, wanted, attempt]);

  const error = loaded instanceof Error ? loaded : null;
  const pages = online && Array.isArray(loaded) ? loaded : null;
  return {
    pages,
    trouble: !online || (error && isUnreachable(error)) ? 'offline' : error,
    loadMore: pages?.at(-1)?.next ? () => setWanted(pages.length + 1) : null,
    reload: () => setAttempt((last) => last + 1),
  };
}
