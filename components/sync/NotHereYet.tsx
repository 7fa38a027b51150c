import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loading, Placeholder } from '@/components/ui';
import { useWaitingReason } from '@/hooks/sync/use-sync-state';

/** Stands for what is being downloaded, and says so if it cannot be. */
export function NotHereYet({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  if (!useWaitingReason()) return <Loading />;
  return <Placeholder icon="cloud-off" title={title} message={t('keeping.absentHint')} />;
}
