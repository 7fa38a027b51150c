import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Meter } from '@/components/ui';

export function Progress({ label, percent = 0 }: { label: string; percent?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 py-2">
      <Copy variant="label" ink="neutral">
        {t('importing.percent', { label, percent })}
      </Copy>
      <Meter label={label} share={percent / 100} />
    </View>
  );
}
