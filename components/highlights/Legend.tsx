import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, IconButton } from '@/components/ui';
import { matchCount } from '@/domain/analysis';
import type { HighlightRule } from '@/domain/rows';
import { useActiveRule } from '@/hooks/editor/use-active-rule';
import { useEditor } from '@/hooks/editor/use-editor';
import { changeViewSettings } from '@/hooks/editor/use-view-settings';
import { useRuleText } from '@/hooks/highlights/use-rule-text';
import { useClearOfToast } from '@/hooks/ui/use-toast-place';

import { Swatch } from './Swatch';

function RuleLegend({ rule }: { rule: HighlightRule }): ReactElement {
  const { t } = useTranslation();
  const condition = useRuleText(rule);
  const count = useEditor(({ plan }) => (plan ? matchCount(plan, rule) : 0));
  const bar = useClearOfToast();
  return (
    <View ref={bar} testID="legend" className="flex-row items-center gap-3 border-t border-line bg-card pl-4 pr-1">
      <Swatch colour={rule.colour} />
      <View className="flex-1 py-1">
        <Copy variant="label" numberOfLines={1}>
          {rule.name}
        </Copy>
        <Copy variant="caption" ink="neutral" numberOfLines={1}>
          {condition}
        </Copy>
      </View>
      <Copy variant="note" ink="neutral">
        {t('highlights.matches', { count })}
      </Copy>
      <IconButton icon="x" label={t('highlights.turnOff')} onPress={() => changeViewSettings({ activeRuleId: null })} />
    </View>
  );
}

/** Says what the tint means, while a rule is active. */
export function Legend(): ReactElement | null {
  // It comes with the tint, after the control has answered.
  const rule = useDeferredValue(useActiveRule());
  return rule && <RuleLegend rule={rule} />;
}
