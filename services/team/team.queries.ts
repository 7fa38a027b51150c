import type { Store, User } from '@/domain/rows';
import { selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

const SHOWN_NAME = `coalesce(nullif(doc ->> 'name', ''), doc ->> 'email')`;

export interface Team {
  /** Disabled users come last. */
  users: User[];
  /** The stores that the server knows, which are those that a user can be given. */
  stores: Store[];
}

export async function selectTeam(sql: Sql): Promise<Team> {
  return {
    users: await selectRows(
      sql,
      'users',
      `WHERE deleted = 0 ORDER BY doc ->> 'disabled', ${SHOWN_NAME} COLLATE NOCASE`,
    ),
    stores: await selectRows(sql, 'stores', 'WHERE deleted = 0 AND updatedAt IS NOT NULL ORDER BY search'),
  };
}
