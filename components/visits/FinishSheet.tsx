import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormText, Notice } from '@/components/ui';
import { finishForm, reportedIn } from '@/domain/visits';
import { closeSheet } from '@/hooks/editor/use-editor';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { useMarks } from '@/hooks/visits/use-marks';
import { useVisit } from '@/hooks/visits/use-visit';

import { VisitReport } from './VisitReport';

/** The note and the button come first, since the report under them can be long. */
export function FinishSheet({ planogramId }: { planogramId: string }): ReactElement {
  const { t } = useTranslation();
  const { finish } = useMarks();
  const form = useCheckedForm(finishForm, { note: '' });
  const openSteps = useVisit(({ steps, marks }) => steps.filter((_, step) => !marks.has(step)).length);
  const differenceCount = useVisit(({ differences }) => differences?.length);
  const findingCount = useVisit(({ findings }) => reportedIn(findings).length);
  const summary = [
    differenceCount === 0 && t('differences.none'),
    differenceCount && t('differences.count', { count: differenceCount }),
    t('visits.findingCount', { count: findingCount }),
  ];
  return (
    <FormSheet
      title={t('visits.finishVisit')}
      subtitle={summary.filter(Boolean).join(' · ')}
      form={form}
      submitLabel={t('visits.finishAndSend')}
      onSubmit={({ note }) => finish(note).then(closeSheet)}
      onClose={closeSheet}
      footer={<VisitReport planogramId={planogramId} />}
    >
      {openSteps > 0 && <Notice tone="caution" text={t('visits.open', { count: openSteps })} />}
      <FormText control={form.control} name="note" label={t('visits.finishNote')} multiline />
    </FormSheet>
  );
}
