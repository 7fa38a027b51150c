import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { useMissingImages } from '@/hooks/catalogue/use-missing-images';

/** Of a planogram whose rows are on the device: whether its product images are too. */
export function OfflineTag({ imageIds }: { imageIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const missing = useMissingImages(imageIds);
  if (missing === 0) return <Tag label={t('catalogue.image.readyOffline')} />;
  return <Tag tone="caution" icon="download-cloud" label={t('catalogue.image.toDownload', { count: missing })} />;
}
