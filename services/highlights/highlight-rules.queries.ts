import type { HighlightRule } from '@/domain/rows';
import { selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export function selectHighlightRules(sql: Sql): Promise<HighlightRule[]> {
  return selectRows(sql, 'highlightRules', "WHERE deleted = 0 ORDER BY doc ->> 'name' COLLATE NOCASE, id");
}
