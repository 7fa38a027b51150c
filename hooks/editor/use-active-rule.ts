import type { HighlightRule } from '@/domain/rows';
import { useRules } from '@/hooks/highlights/use-rules';

import { useViewSettings } from './use-view-settings';

/** Null also when the chosen rule has been deleted. All rules are at hand, so choosing one waits for no read. */
export function useActiveRule(): HighlightRule | null {
  const id = useViewSettings((settings) => settings.activeRuleId);
  return useRules().data?.find((rule) => rule.id === id) ?? null;
}
