import { useEffect, useState } from 'react';

import type { PublishedLayout } from '@/domain/publishing';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { loadLayout } from '@/services/publishing/layouts.service';
import type { StoredLayout } from '@/services/publishing/publishing.queries';

export interface LoadedLayout {
  layout: PublishedLayout | null;
  /** Why there is none. `absent`: it is not on the device and could not be downloaded. */
  problem: 'absent' | 'unreadable' | null;
  retry: () => void;
}

/** A layout never changes, so it is read once and keeps its identity. While it loads, both fields are null. */
export function usePublishedLayout(planId: string | null | undefined): LoadedLayout {
  const { database, engine } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ planId: string; attempt: number; found: StoredLayout }>();
  const found = outcome && outcome.planId === planId && outcome.attempt === attempt ? outcome.found : null;

  useEffect(() => {
    if (!planId) return;
    let isCurrent = true;
    void loadLayout({ database, engine }, planId)
      .catch(() => 'unreadable' as const)
      .then((loaded) => isCurrent && setOutcome({ planId, attempt, found: loaded }));
    return () => {
      isCurrent = false;
    };
  }, [database, engine, planId, attempt]);

  useEffect(() => {
    if (found !== 'absent') return;
    return database.subscribe(({ topics }) => topics.has('publishedLayouts') && setAttempt((count) => count + 1));
  }, [database, found]);

  const retry = (): void => setAttempt(attempt + 1);
  return typeof found === 'string' ? { layout: null, problem: found, retry } : { layout: found, problem: null, retry };
}
