import { useCallback } from 'react';

import { useLocalQuery } from '@/hooks/data/use-local-query';
import { selectUserNames } from '@/services/history/held.queries';

export type NameOf = (userId: string | null) => string;

/** The name is empty for what no user did, such as an import on the command line. */
export function useUserNames(): NameOf {
  const { data: names } = useLocalQuery(selectUserNames, [], ['users']);
  return useCallback((userId) => names?.get(userId) ?? '', [names]);
}
