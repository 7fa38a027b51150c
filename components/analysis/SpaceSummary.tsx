import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, FactRow, Meter, Panel } from '@/components/ui';
import { analyse } from '@/domain/analysis';
import type { Plan } from '@/domain/layout';
import { toCm } from '@/domain/rows';

export function SpaceSummary({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { room, used, free, overflow, positions, facings, capacity } = analyse(plan);
  return (
    <Panel testID="space-summary">
      <View className="flex-row justify-between gap-4">
        <Copy variant="strong">{t('analysis.spaceUsed')}</Copy>
        <Copy variant="strong" className="flex-1 text-right">
          {t('analysis.usedOf', { used: toCm(used), room: toCm(room) })}
        </Copy>
      </View>
      <Meter label={t('analysis.spaceUsed')} share={room > 0 ? used / room : 0} />
      <FactRow label={t('analysis.free')} value={t('analysis.length', { length: toCm(free) })} />
      {overflow > 0 && (
        <FactRow label={t('analysis.overflow')} value={t('analysis.length', { length: toCm(overflow) })} />
      )}
      <FactRow label={t('analysis.positions')} value={String(positions)} />
      <FactRow label={t('analysis.facings')} value={String(facings)} />
      <FactRow label={t('analysis.capacity')} value={t('analysis.packs', { count: capacity })} />
      {[...plan.rows.fixtures.values()].some(({ type }) => type === 'pegboard_multi') && (
        <Copy variant="caption" ink="neutral">
          {t('analysis.pegRows')}
        </Copy>
      )}
    </Panel>
  );
}
