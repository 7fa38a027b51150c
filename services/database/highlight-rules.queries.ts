import type { HighlightRule } from '@/domain/rows';

import { selectRows } from './rows.queries';
import type { Sql } from './sql.types';

export function selectHighlightRules(sql: Sql): Promise<HighlightRule[]> {
  return selectRows(sql, 'highlightRules', "WHERE deleted = 0 ORDER BY doc ->> 'name' COLLATE NOCASE, id");
}
