import { useMemo } from 'react';

import { displayName, type User } from '@/domain/rows';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export type NameOf = (userId: string | null) => string;

const selectUsers = (sql: Sql): Promise<User[]> => selectRows(sql, 'users', '');

/** The name is empty for what no user did, such as an import on the command line. */
export function useUserNames(): NameOf {
  const { data } = useLocalQuery(selectUsers, [], ['users']);
  return useMemo(() => {
    const names = new Map<string | null, string>(data?.map((user) => [user.id, displayName(user)]));
    return (userId) => names.get(userId) ?? '';
  }, [data]);
}
