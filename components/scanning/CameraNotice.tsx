import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button, Copy, Notice } from '@/components/ui';
import type { CameraTrouble } from '@/hooks/scanning/use-browser-camera';
import { showFailure } from '@/hooks/ui/use-shown-toast';

/** Stands where the camera's picture would be. A page cannot open its browser's settings, so it says where they are. */
export function CameraNotice({ trouble, onRetry }: { trouble: CameraTrouble; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isRefused = trouble === 'refused';
  const remedy = !isRefused ? 'failedHint' : Platform.OS === 'web' ? 'allowInBrowser' : 'allowOnPhone';
  return (
    <Notice
      tone="caution"
      icon="camera-off"
      text={t(isRefused ? 'attachments.camera.title' : 'scanning.camera.failed')}
    >
      <Copy variant="note">{t(`scanning.camera.${remedy}`)}</Copy>
      {remedy === 'allowOnPhone' ? (
        <Button
          kind="outline"
          icon="settings"
          label={t('attachments.camera.openSettings')}
          onPress={() => Linking.openSettings().catch(showFailure)}
        />
      ) : (
        <Button kind="outline" label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Notice>
  );
}
