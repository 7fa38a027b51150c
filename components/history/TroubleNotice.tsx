import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import type { ServerPages } from '@/hooks/history/use-server-pages';

interface TroubleNoticeProps extends Pick<ServerPages<never>, 'trouble' | 'reload'> {
  offlineText: string;
}

/** Says above a list why it shows only what the device holds. */
export function TroubleNotice({ trouble, reload, offlineText }: TroubleNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!trouble) return null;
  return (
    <View className="pb-3">
      {trouble === 'offline' ? (
        <Notice tone="caution" icon="wifi-off" text={offlineText} />
      ) : (
        <Notice tone="caution" text={t('history.onlyHeld', { reason: trouble.message })}>
          <Button label={t('common.tryAgain')} kind="outline" onPress={reload} />
        </Notice>
      )}
    </View>
  );
}
