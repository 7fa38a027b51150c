import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Meter, Notice, Panel } from '@/components/ui';
import { isFinished, type Job } from '@/domain/history/jobs';

/** How far a job has come, and then how it went. */
export function JobStatus({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { done, total, changed, failed, failures } = job;
  const kind = job.oldId ? 'replace' : 'deleted';
  if (!isFinished(job)) {
    const label = t(`history.${kind}.working`, { done, total });
    return (
      <Panel>
        <Copy variant="strong">{label}</Copy>
        <Meter label={label} share={done / total} />
        <Copy variant="note" ink="neutral">
          {t('history.goesOn')}
        </Copy>
      </Panel>
    );
  }
  return (
    <View className="gap-3" role="status">
      {(changed > 0 || failed === 0) && (
        <Notice tone="good" icon="check-circle" text={t(`history.${kind}.done`, { count: changed })} />
      )}
      {failed > 0 && (
        <Notice text={t(`history.${kind}.failed`, { count: failed })}>
          {failures.map(({ name, message }, at) => (
            <Copy key={at} variant="note">
              {`${name}: ${message}`}
            </Copy>
          ))}
        </Notice>
      )}
    </View>
  );
}
