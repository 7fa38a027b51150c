import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, IconButton } from '@/components/ui';
import { sum } from '@/domain/layout';
import { numberOnRoute } from '@/domain/visits';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { useClearOfToast } from '@/hooks/ui/use-toast-place';
import { leaveVisit } from '@/hooks/visits/route';
import { showDifferences, useDifferences } from '@/hooks/visits/use-differences';
import { useVisit } from '@/hooks/visits/use-visit';

const STRIP = 'min-h-12 flex-row items-center gap-1 border-t border-line bg-card py-0.5 pl-4 pr-2';

/** No count of facings changes it. */
function useProgress(): { at: string | null; done: string } {
  const { t } = useTranslation();
  const steps = useVisit((state) => state.steps);
  const marks = useVisit((state) => state.marks);
  const step = useEditor((state) => state.step);
  const n = useEditor(({ plan, selection }) => (plan && selection ? numberOnRoute(plan, selection.id) : 0));
  const total = useEditor(({ plan }) => plan?.rows.positions.size ?? 0);
  const walked = [...marks.keys()].filter((key) => typeof key === 'string');
  const done = useEditor(({ plan }) => sum(walked, (id) => Number(plan?.rows.positions.has(id) === true)));
  if (steps.length > 0 && n === 0) {
    return {
      at: step === null ? null : t('visits.atStep', { n: step + 1, total: steps.length }),
      done: t('visits.marked', { n: marks.size - walked.length, total: steps.length }),
    };
  }
  return { at: n > 0 ? t('visits.atPosition', { n, total }) : null, done: t('visits.marked', { n: done, total }) };
}

function Progress(): ReactElement {
  const { t } = useTranslation();
  const { at, done } = useProgress();
  const kind = t(useVisit(({ isReset }) => (isReset ? 'visits.reset' : 'visits.check')));
  const news = useVisit((state) => state.news);
  return (
    <View className="flex-1">
      <Copy variant="strong" testID="visit-place" numberOfLines={1}>
        {at ?? kind}
      </Copy>
      <Copy variant="caption" testID="visit-progress" ink={news ? 'caution' : 'neutral'}>
        {[done, news && t(`visits.news.${news}`)].filter(Boolean).join(' · ')}
      </Copy>
    </View>
  );
}

function DifferenceCount(): ReactElement {
  const { t } = useTranslation();
  const count = useVisit(({ differences }) => differences?.length);
  const text = count ? t('differences.count', { count }) : t('differences.none');
  return (
    <Copy variant="label" testID="difference-count" className="flex-1">
      {count === undefined ? t('visits.noLayout') : t('visits.fromPublished', { differences: text })}
    </Copy>
  );
}

function Strip({ isVisiting, showsDifferences }: Record<'isVisiting' | 'showsDifferences', boolean>): ReactElement {
  const { t } = useTranslation();
  const hasVisit = useVisit(({ visitId }) => visitId !== null);
  const hasSteps = useVisit(({ steps }) => steps.length > 0);
  const hasPlan = useVisit(({ planId }) => planId !== null);
  const bar = useClearOfToast();
  useDifferences();
  const toggle = (): void => showDifferences(!showsDifferences);
  const toggleLabel = t(showsDifferences ? 'visits.hideDifferences' : 'visits.showDifferences');
  if (!isVisiting)
    return (
      <View ref={bar} className={STRIP}>
        <DifferenceCount />
        <IconButton icon="x" label={toggleLabel} onPress={toggle} />
      </View>
    );
  return (
    <View ref={bar} className={STRIP}>
      <Progress />
      {hasSteps && <IconButton icon="list" label={t('visits.steps')} onPress={() => openSheet('steps')} />}
      {hasPlan && (
        <IconButton icon="eye" kind={showsDifferences ? 'tinted' : 'quiet'} label={toggleLabel} onPress={toggle} />
      )}
      {hasVisit ? (
        <Button kind="tinted" label={t('visits.finish')} onPress={() => openSheet('finish')} />
      ) : (
        <IconButton icon="x" label={t('visits.stop')} onPress={leaveVisit} />
      )}
    </View>
  );
}

/** Over the drawing, only during a visit or while differences are shown. */
export function VisitStrip(): ReactElement | null {
  const isVisiting = useEditor((state) => state.isVisiting);
  const showsDifferences = useEditor((state) => state.showsDifferences);
  return isVisiting || showsDifferences ? <Strip isVisiting={isVisiting} showsDifferences={showsDifferences} /> : null;
}
