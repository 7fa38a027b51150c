import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { useMissingImages } from '@/hooks/catalogue/use-missing-images';
import { useSyncState } from '@/hooks/sync/use-sync-state';

const NO_IMAGES: string[] = [];

/** Whether all of a planogram is on the device, its product images included. */
export function OfflineTag({ imageIds = NO_IMAGES }: { imageIds?: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const missing = useMissingImages(imageIds);
  const hasRows = useSyncState((state) => state.download.finished);
  if (!hasRows) return null;
  if (missing === 0) return <Tag label={t('catalogue.image.readyOffline')} />;
  return <Tag tone="caution" icon="download-cloud" label={t('catalogue.image.toDownload', { count: missing })} />;
}
