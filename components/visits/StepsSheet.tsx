import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, CheckBox, Copy, ListCard, Sheet } from '@/components/ui';
import type { Difference } from '@/domain/compare';
import { differenceWords } from '@/hooks/differences/words';
import { closeSheet } from '@/hooks/editor/use-editor';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';
import { showStep } from '@/hooks/visits/route';
import { useMarks } from '@/hooks/visits/use-marks';
import { useVisit } from '@/hooks/visits/use-visit';

import { DifferencePicture } from './DifferencePicture';
import { MarkTag } from './MarkTag';

function StepCard({ step, difference }: { step: number; difference: Difference }): ReactElement {
  const { t } = useTranslation();
  const { tick } = useMarks();
  const mark = useVisit(({ marks }) => marks.get(step));
  const { subject, change, place } = differenceWords(difference, 'instruction');

  function show(): void {
    closeSheet();
    showStep(step);
  }

  const box = (
    <CheckBox
      label={t('visits.tick', { name: `${subject}, ${change}` })}
      checked={!!mark}
      onChange={oncePerTap((checked: boolean) => tick(step, checked))}
    />
  );
  const picture = <DifferencePicture difference={difference} size={48} />;
  return (
    <ListCard title={subject} subtitle={change} leading={picture} trailing={box} onPress={show}>
      <Copy variant="caption" ink="neutral">
        {place}
      </Copy>
      {mark !== 'done' && <MarkTag subjectKey={step} />}
    </ListCard>
  );
}

/** All of a reset's steps, in working order. */
export function StepsSheet(): ReactElement {
  const { t } = useTranslation();
  const steps = useVisit((state) => state.steps);
  return (
    <Sheet tall title={t('visits.steps')} onClose={closeSheet}>
      <CardList
        data={[...steps.entries()]}
        keyExtractor={([step]) => String(step)}
        renderCard={([step, difference]) => <StepCard step={step} difference={difference} />}
      />
    </Sheet>
  );
}
