import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { useUpload, useUploadPercent } from '@/hooks/attachments/use-attachments';

const LOOKS = {
  local: { icon: 'smartphone', tone: 'caution' },
  uploading: { icon: 'upload-cloud', tone: 'brand' },
  uploaded: { icon: 'check', tone: 'good' },
  failed: { icon: 'alert-triangle', tone: 'alert' },
} as const;

export function UploadTag({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const state = useUpload(id)?.state ?? 'uploaded';
  const percent = useUploadPercent(id) ?? 0;
  return <Tag testID="attachment-state" label={t(`attachments.states.${state}`, { percent })} {...LOOKS[state]} />;
}
