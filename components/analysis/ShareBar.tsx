import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Meter } from '@/components/ui';
import type { Share, ShareGrouping } from '@/domain/analysis';
import { toCm } from '@/domain/rows';

export function ShareBar({ group, by }: { group: Share; by: ShareGrouping }): ReactElement {
  const { t } = useTranslation();
  const name = group.name || t(`analysis.unnamed.${by}`);
  const figures = [
    t('analysis.length', { length: toCm(group.width) }),
    t('analysis.facingCount', { count: group.facings }),
    t('analysis.packs', { count: group.capacity }),
  ];
  return (
    <View className="gap-1.5" testID="share">
      <View className="flex-row gap-4">
        <Copy variant="label" numberOfLines={2} className="flex-1">
          {name}
        </Copy>
        <Copy variant="label">{t('analysis.percent', { percent: Math.round(group.share * 1000) / 10 })}</Copy>
      </View>
      <Meter label={name} share={group.share} />
      <Copy variant="caption" ink="neutral">
        {figures.join(' · ')}
      </Copy>
    </View>
  );
}
