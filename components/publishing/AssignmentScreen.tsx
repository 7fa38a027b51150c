import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifferenceList } from '@/components/differences/DifferenceList';
import { NotHereYet } from '@/components/sync/NotHereYet';
import { Button, Copy, Notice, ScreenBody, SectionTitle } from '@/components/ui';
import { differencesBetween, resetSteps } from '@/domain/compare';
import type { Plan } from '@/domain/layout';
import { isOpen, type StoreAssignment } from '@/domain/publishing';
import { useWholePlan } from '@/hooks/planograms/use-whole-plan';
import { useAssignment } from '@/hooks/publishing/use-assignments';
import { usePublishedLayout } from '@/hooks/publishing/use-published-layout';
import { useToday } from '@/hooks/publishing/use-today';
import { useOpenStore } from '@/hooks/stores/use-kept-store';
import { useStartReset } from '@/hooks/visits/use-start-reset';

import { PlanFrame } from './PlanFrame';
import { PlanPreview } from './PlanPreview';
import { PrintButton } from './PrintButton';
import { StateTag } from './StateTag';
import { dueText } from './words';

function Steps({ shelf, published }: { shelf: Plan; published: Plan }): ReactElement {
  const { t } = useTranslation();
  const { name } = shelf.planogram;
  const steps = useMemo(() => resetSteps(differencesBetween(shelf, published)), [shelf, published]);
  if (steps.length === 0) return <Notice tone="good" icon="check" text={t('publishing.reset.same', { name })} />;
  return (
    <>
      <SectionTitle>{t('publishing.reset.steps', { count: steps.length })}</SectionTitle>
      <Copy variant="note" ink="neutral">
        {t('publishing.reset.replaces', { name })}
      </Copy>
      <DifferenceList differences={steps} voice="instruction" />
    </>
  );
}

function MainAction({ assignment, state, planogramId }: StoreAssignment): ReactElement {
  const { t } = useTranslation();
  const { start, isStarting } = useStartReset();
  if (!isOpen(state)) {
    const open = (): void => router.push(`/planograms/${planogramId}`);
    return <Button kind="tinted" label={t('publishing.reset.openShelf')} onPress={open} />;
  }
  const wording = state === 'started' ? 'resume' : state === 'returned' ? 'again' : 'start';
  return (
    <Button
      icon="play"
      label={t(`publishing.reset.${wording}`)}
      busy={isStarting}
      onPress={() => start(assignment.id)}
    />
  );
}

function AssignmentBody({ task, today }: { task: StoreAssignment; today: string }): ReactElement {
  const { t } = useTranslation();
  const { plan, state, verdict, planogramId } = task;
  const loaded = usePublishedLayout(plan.id);
  const published = loaded.layout?.plan;
  const shelf = useWholePlan(planogramId);
  const isAhead = isOpen(state) && state !== 'started';
  const hasAction = isOpen(state) ? !!published : !!planogramId;
  return (
    <ScreenBody footer={hasAction ? <MainAction {...task} /> : undefined}>
      <View className="flex-row flex-wrap items-center gap-2">
        <StateTag state={state} due={isOpen(state) ? dueText(plan.dueOn, today) : undefined} />
      </View>
      {isOpen(state) && verdict?.note ? (
        <Notice tone="caution" icon="corner-up-left" text={t('publishing.reset.returned', { note: verdict.note })} />
      ) : null}
      <PlanPreview plan={plan} loaded={loaded} />
      {published && <PrintButton plan={published} published={plan} assignment={task} />}
      {isAhead && !planogramId && <Notice tone="neutral" icon="info" text={t('publishing.reset.creates')} />}
      {isAhead && shelf && published && <Steps shelf={shelf} published={published} />}
    </ScreenBody>
  );
}

/** What one store is to set, to be looked at before the reset changes anything. */
export function AssignmentScreen({ assignmentId }: { assignmentId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useAssignment(assignmentId, today);
  const task = query.data;
  // Its state and its planogram are known only with the rest of its store.
  const isListed = useOpenStore(task?.assignment.storeId ?? '', !!task);
  return (
    <PlanFrame plan={task?.plan} query={query} parent={task ? `/stores/${task.assignment.storeId}` : '/stores'}>
      {task && isListed ? (
        <AssignmentBody task={task} today={today} />
      ) : (
        <NotHereYet title={t('keeping.storeAbsent')} />
      )}
    </PlanFrame>
  );
}
