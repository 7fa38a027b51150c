import type { StoreAssignment } from '@/domain/publishing';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { ASSIGNMENT_TOPICS, findHeldAgainst } from '@/services/publishing/publishing.queries';

import { useToday } from './use-today';

/** The assignment whose published plan a planogram is held against. Undefined while it is looked up. */
export function useHeldAgainst(planogramId: string): StoreAssignment | null | undefined {
  return useLocalQuery(findHeldAgainst, [planogramId, useToday()], ASSIGNMENT_TOPICS).data;
}
