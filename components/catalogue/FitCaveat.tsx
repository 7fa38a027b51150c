import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useLacksPlanograms } from '@/hooks/stores/use-lacks-planograms';

/** Stands beside new sizes, where silence would read as "it fits everywhere". */
export function FitCaveat(): ReactElement | null {
  const { t } = useTranslation();
  return useLacksPlanograms() ? <Notice tone="caution" icon="info" text={t('catalogue.overfill.partial')} /> : null;
}
