import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { isStranded, useUpload } from '@/hooks/attachments/use-attachments';
import { useFileActions } from '@/hooks/attachments/use-file-actions';
import type { Attachment } from '@/domain/rows';

import { ChooseParentSheet } from './ChooseParentSheet';

/** Why a file is not being sent, with the way out. Nothing while all is well. */
export function UploadTrouble({ attachment }: { attachment: Attachment }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUpload(attachment.id);
  const { retry, moveTo } = useFileActions(attachment);
  const [isChoosing, setIsChoosing] = useState(false);

  if (upload && isStranded(upload)) {
    return (
      <View className="px-3 pb-3">
        <Notice text={t('attachments.stranded')}>
          <Button label={t('attachments.attachElsewhere')} onPress={() => setIsChoosing(true)} />
        </Notice>
        {isChoosing && <ChooseParentSheet upload={upload} onChoose={moveTo} onClose={() => setIsChoosing(false)} />}
      </View>
    );
  }
  if (!upload?.failure) return null;
  const { reason, message } = upload.failure;
  return (
    <View className="px-3 pb-3">
      <Notice text={t(`attachments.failures.${reason}`, { message })}>
        {reason !== 'missing' && <Button icon="refresh-cw" label={t('attachments.retry')} onPress={retry} />}
      </Notice>
    </View>
  );
}
