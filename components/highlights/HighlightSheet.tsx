import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Copy, Icon, IconButton, LoadFailure, Loading, Sheet } from '@/components/ui';
import { mutedPack } from '@/constants/elevation';
import type { HighlightRule } from '@/domain/rows';
import { closeSheet } from '@/hooks/editor/use-editor';
import { changeViewSettings, useViewSettings } from '@/hooks/editor/use-view-settings';
import { useRuleText } from '@/hooks/highlights/use-rule-text';
import { useRules } from '@/hooks/highlights/use-rules';
import { usePressOnLift } from '@/hooks/ui/use-press-on-lift';

import { RuleFormSheet } from './RuleFormSheet';
import { Swatch } from './Swatch';

interface RuleChoiceProps {
  ruleId: string | null;
  colour: string;
  chosen: boolean;
  children: ReactNode;
}

function RuleChoice({ ruleId, colour, chosen, children }: RuleChoiceProps): ReactElement {
  function choose(): void {
    changeViewSettings({ activeRuleId: ruleId });
    closeSheet();
  }

  const lift = usePressOnLift(choose);
  return (
    <Pressable
      {...lift.props}
      role="radio"
      aria-checked={chosen}
      onPress={choose}
      className={`min-h-14 shrink grow flex-row items-center gap-3 rounded-input px-3 py-2 active:bg-fill ${chosen ? 'bg-brand-tint' : ''}`}
    >
      <Swatch colour={colour} />
      <View className="flex-1">{children}</View>
      {chosen && <Icon name="check" ink="brand" />}
    </Pressable>
  );
}

function RuleWords({ rule }: { rule: HighlightRule }): ReactElement {
  const condition = useRuleText(rule);
  return (
    <>
      <Copy variant="strong">{rule.name}</Copy>
      <Copy variant="note" ink="neutral">
        {condition}
      </Copy>
    </>
  );
}

export function HighlightSheet(): ReactElement {
  const { t } = useTranslation();
  const { data: rules, error, reload } = useRules();
  const activeId = useViewSettings((settings) => settings.activeRuleId);
  const [editing, setEditing] = useState<{ rule: HighlightRule | null } | null>(null);
  if (editing) return <RuleFormSheet rule={editing.rule} onClose={() => setEditing(null)} />;

  return (
    <Sheet title={t('highlights.title')} subtitle={t('highlights.subtitle')} onClose={closeSheet}>
      {error ? (
        <LoadFailure error={error} onRetry={reload} />
      ) : !rules ? (
        <Loading />
      ) : rules.length === 0 ? (
        <Copy ink="neutral">{t('highlights.empty')}</Copy>
      ) : (
        <View role="radiogroup" aria-label={t('highlights.title')} className="gap-1">
          <RuleChoice ruleId={null} colour={mutedPack.edge} chosen={!rules.some(({ id }) => id === activeId)}>
            <Copy variant="strong">{t('highlights.none')}</Copy>
          </RuleChoice>
          {rules.map((rule) => (
            <View key={rule.id} className="flex-row items-center gap-1">
              <RuleChoice ruleId={rule.id} colour={rule.colour} chosen={rule.id === activeId}>
                <RuleWords rule={rule} />
              </RuleChoice>
              <IconButton
                icon="edit-2"
                label={t('highlights.editNamed', { name: rule.name })}
                onPress={() => setEditing({ rule })}
              />
            </View>
          ))}
        </View>
      )}
      <Button kind="tinted" icon="plus" label={t('highlights.add')} onPress={() => setEditing({ rule: null })} />
    </Sheet>
  );
}
