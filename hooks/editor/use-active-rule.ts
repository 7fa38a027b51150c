import type { HighlightRule } from '@/domain/rows';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

import { useViewSettings } from './use-view-settings';

async function findRule(sql: Sql, id: string | null): Promise<HighlightRule | null> {
  return id === null ? null : findRow(sql, 'highlightRules', id);
}

/** Null also when the chosen rule has been deleted. */
export function useActiveRule(): HighlightRule | null {
  const id = useViewSettings((settings) => settings.activeRuleId);
  const { data } = useLocalQuery(findRule, [id], ['highlightRules']);
  return id === null ? null : (data ?? null);
}
