import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/hooks/session/use-session';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { SyncState, Tally, Waiting } from '@/services/sync/sync.types';

export type { SyncState, Waiting } from '@/services/sync/sync.types';

/** Renders again only when what `select` returns changes: `useSyncState((state) => state.online)`. */
export function useSyncState<Part>(select: (state: SyncState) => Part): Part {
  return useStore(useWorkspace().engine.state, useShallow(select));
}

/** Why sync is held up, if it is. Any request may find that the session has ended, not only a sync. */
export function useWaitingReason(): Waiting['reason'] | null {
  const session = useSession();
  const reason = useSyncState(({ waiting }) => waiting?.reason ?? null);
  if (session.status === 'open' && session.needsSignIn) return 'signIn';
  // The session has just been renewed, and its first sync is under way.
  return reason === 'signIn' ? null : reason;
}

/** Pending actions and conflict entries, of one planogram or of all the user's work. */
export function useSyncCounts(planogramId?: string): { pending: number; conflicts: number } {
  const count = ({ total, byPlanogram }: Tally): number => (planogramId ? (byPlanogram.get(planogramId) ?? 0) : total);
  return useSyncState(({ pending, conflicts }) => ({ pending: count(pending), conflicts: count(conflicts) }));
}

/** Resolves when the sync has ended, however it went: `waiting` says why one did not finish. */
export function useSyncNow(): () => Promise<void> {
  const { engine } = useWorkspace();
  return () => engine.sync();
}
