import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { useMissingImages } from '@/hooks/catalogue/use-missing-images';
import { useHoldings } from '@/hooks/sync/use-holdings';

const NO_IMAGES: string[] = [];

/** Whether all of a planogram is on the device, its product images included. */
export function OfflineTag({
  planogramId,
  imageIds = NO_IMAGES,
}: {
  planogramId: string;
  imageIds?: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const missing = useMissingImages(imageIds);
  const hasRows = useHoldings((holdings) => holdings.hasPlanogram(planogramId));
  if (!hasRows) return null;
  if (missing === 0) return <Tag label={t('catalogue.image.readyOffline')} />;
  return <Tag tone="caution" icon="download-cloud" label={t('catalogue.image.toDownload', { count: missing })} />;
}
