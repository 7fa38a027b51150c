import type { NewId } from '@/domain/editing/change-set';
import { useWorkspace } from '@/hooks/session/use-workspace';

export function useNewId(): NewId {
  return useWorkspace().store.newId;
}
