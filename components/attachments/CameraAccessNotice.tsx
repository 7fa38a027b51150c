import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, Copy, Notice } from '@/components/ui';
import { showFailure } from '@/hooks/ui/use-shown-toast';

/** Only phones show it: a browser reaches the camera through its file picker, which needs no permission. */
export function CameraAccessNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="caution" icon="camera-off" text={t('attachments.camera.title')}>
      <Copy variant="note">{t('attachments.camera.hint')}</Copy>
      <Button
        kind="outline"
        icon="settings"
        label={t('attachments.camera.openSettings')}
        onPress={() => Linking.openSettings().catch(showFailure)}
      />
    </Notice>
  );
}
