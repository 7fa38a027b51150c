import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { LoadFailure, Loading, Placeholder, Screen } from '@/components/ui';
import type { PublishedPlan } from '@/domain/rows';
import type { LocalQuery } from '@/hooks/data/use-local-query';
import { useGoBack } from '@/hooks/ui/use-go-back';

interface PlanFrameProps {
  plan: PublishedPlan | undefined;
  /** What the plan is read with. */
  query: LocalQuery<unknown>;
  parent: Href;
  children: ReactNode;
}

/** The header of a published plan's page, and what stands in for the page while there is no plan. */
export function PlanFrame({ plan, query: { loading, error, reload }, parent, children }: PlanFrameProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(parent);

  function renderAbsence(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (loading) return <Loading />;
    return <Placeholder icon="clipboard" title={t('publishing.missing')} message={t('publishing.missingHint')} />;
  }

  return (
    <Screen
      title={plan?.name ?? t('syncStatus.kinds.publishedPlans')}
      subtitle={plan && t('publishing.number', { number: plan.number })}
      onBack={goBack}
      actions={<SyncBadge />}
    >
      {plan ? children : renderAbsence()}
    </Screen>
  );
}
