import type { StoreAssignment, Task } from '@/domain/publishing';
import { useLocalQuery, useScreenQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { ASSIGNMENT_TOPICS, findAssignment, findHeldAgainst } from '@/services/publishing/publishing.queries';
import { selectTasks } from '@/services/visits/visits.queries';

import { useToday } from './use-today';

/** The assignment whose published plan a planogram is held against. Undefined while it is looked up. */
export function useHeldAgainst(planogramId: string): StoreAssignment | null | undefined {
  return useLocalQuery(findHeldAgainst, [planogramId, useToday()], ASSIGNMENT_TOPICS).data;
}

export function useAssignment(id: string, today: string): LocalQuery<StoreAssignment | null> {
  return useScreenQuery(findAssignment, [id, today], ASSIGNMENT_TOPICS);
}

export function useToDo(storeId: string, today: string): LocalQuery<Task[]> {
  return useScreenQuery(selectTasks, [storeId, today, useCurrentUser().id], ASSIGNMENT_TOPICS);
}
