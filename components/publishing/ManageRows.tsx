import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, Panel, SectionTitle } from '@/components/ui';
import type { PublishedPlan } from '@/domain/rows';
import { useNumbers, usePublishing } from '@/hooks/publishing/use-publishing';
import { ask } from '@/hooks/ui/use-question';
import { showFailure } from '@/hooks/ui/use-shown-toast';

import { MoveDateSheet } from './MoveDateSheet';
import { termText } from './words';

/** What a manager can still change, for all the plan's stores at once. */
export function ManageRows({ plan }: { plan: PublishedPlan }): ReactElement {
  const { t } = useTranslation();
  const { amend } = usePublishing();
  const [isMoving, setIsMoving] = useState(false);
  const setWithdrawn = (withdrawn: boolean): Promise<void> => amend(plan.id, { withdrawn }).catch(showFailure);

  async function withdraw(): Promise<void> {
    const agreed = await ask({
      title: t('publishing.manage.withdrawTitle', { number: plan.number }),
      message: t('publishing.manage.withdrawMessage'),
      confirmLabel: t('publishing.manage.withdraw'),
      destructive: true,
    });
    if (agreed) await setWithdrawn(true);
  }

  return (
    <Panel className="gap-0 py-2">
      {plan.withdrawn ? (
        <MenuRow icon="rotate-ccw" label={t('publishing.manage.reinstate')} onPress={() => setWithdrawn(false)} />
      ) : (
        <>
          <MenuRow icon="calendar" label={t('publishing.manage.move')} onPress={() => setIsMoving(true)} />
          <MenuRow icon="slash" label={t('publishing.manage.withdraw')} destructive onPress={withdraw} />
        </>
      )}
      {isMoving && <MoveDateSheet plan={plan} onClose={() => setIsMoving(false)} />}
    </Panel>
  );
}

/** An earlier number may still be due in stores that the later ones did not go to. */
export function OtherNumbers({ plan }: { plan: PublishedPlan }): ReactElement | null {
  const { t } = useTranslation();
  const others = useNumbers(plan.sourceId)?.filter(({ id }) => id !== plan.id) ?? [];
  if (others.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('publishing.manage.others')}</SectionTitle>
      <Panel className="gap-0 py-2">
        {others.map((other) => (
          <MenuRow
            key={other.id}
            icon="clipboard"
            label={t('publishing.number', { number: other.number })}
            hint={termText(other)}
            onPress={() => router.replace(`/published/${other.id}`)}
          />
        ))}
      </Panel>
    </>
  );
}
