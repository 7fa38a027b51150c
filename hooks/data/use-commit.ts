import type { ChangeSet } from '@/domain/editing/change-set';
import { useWorkspace } from '@/hooks/session/use-workspace';

/** Saves an action and queues it for sync. The promise resolves once it is on disk; show a rejection to the user. */
export function useCommit(): (changeSet: ChangeSet) => Promise<void> {
  const { store } = useWorkspace();
  return (changeSet) => store.commit(changeSet);
}
