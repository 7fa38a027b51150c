import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Report } from '@/hooks/review/use-report';

/** Says so where a report is not the server's latest word. */
export function ReportNotice({ report }: { report: Report<{ isCurrent: boolean }> }): ReactElement | null {
  const { t } = useTranslation();
  const { trouble, data } = report;
  if (trouble) {
    const text = trouble.isOffline ? t('review.offline') : t('review.unanswered', { reason: trouble.message });
    return <Notice tone="caution" icon="cloud-off" text={text} />;
  }
  return data?.isCurrent === false ? <Notice tone="brand" icon="clock" text={t('review.catchingUp')} /> : null;
}
