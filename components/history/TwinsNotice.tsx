import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useTwins } from '@/hooks/history/use-twins';

/** Offers a manager to merge products that share a barcode, while there are any. */
export function TwinsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { count, isMerging, merge } = useTwins();
  if (count === 0) return null;
  return (
    <View className="px-4 pb-2">
      <Notice tone="caution" icon="copy" text={t('history.twins.notice', { count })}>
        <Button label={t('history.twins.merge')} kind="outline" busy={isMerging} onPress={merge} />
      </Notice>
    </View>
  );
}
