import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy } from '@/components/ui';

/** Holds the camera's picture, and shows where to aim. */
export function AimFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="h-56 overflow-hidden rounded-card bg-ink">
        {children}
        <View className="absolute inset-10 rounded-input border-2 border-card" />
      </View>
      <Copy variant="note" ink="neutral" className="text-center">
        {t('scanning.aim')}
      </Copy>
    </View>
  );
}
