import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanPicture } from '@/components/differences/PlanPicture';
import { Button, Copy, Loading, Panel, Placeholder } from '@/components/ui';
import type { PublishedPlan } from '@/domain/rows';
import type { LoadedLayout } from '@/hooks/publishing/use-published-layout';

function Picture({ layout, problem, retry }: LoadedLayout): ReactElement {
  const { t } = useTranslation();
  if (layout) return <PlanPicture plan={layout.plan} />;
  if (!problem) return <Loading />;
  if (problem === 'unreadable') {
    return (
      <Placeholder
        icon="alert-triangle"
        tone="alert"
        title={t('publishing.layout.unreadable')}
        message={t('publishing.layout.unreadableHint')}
      />
    );
  }
  return (
    <Placeholder icon="cloud-off" title={t('publishing.layout.absent')} message={t('keeping.absentHint')}>
      <Button kind="tinted" label={t('common.tryAgain')} onPress={retry} />
    </Placeholder>
  );
}

/** A published plan's note and drawing. */
export function PlanPreview({ plan, loaded }: { plan: PublishedPlan; loaded: LoadedLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {plan.note !== '' && (
        <Panel className="gap-1">
          <Copy variant="label" ink="neutral">
            {t('publishing.noteFrom')}
          </Copy>
          <Copy>{plan.note}</Copy>
        </Panel>
      )}
      <Picture {...loaded} />
    </>
  );
}
