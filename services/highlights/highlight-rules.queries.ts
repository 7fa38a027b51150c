import { compareText } from '@/domain/layout';
import { sortKey, type HighlightRule } from '@/domain/rows';
import { selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export async function selectHighlightRules(sql: Sql): Promise<HighlightRule[]> {
  const rules = await selectRows(sql, 'highlightRules', 'WHERE deleted = 0');
  return rules.sort(
    (one, other) => compareText(sortKey(one.name), sortKey(other.name)) || compareText(one.id, other.id),
  );
}
