import { addDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormText, Notice } from '@/components/ui';
import { overfullFixtures } from '@/domain/layout';
import { dayOf, nextNumber, type Publication } from '@/domain/publishing';
import type { Planogram } from '@/domain/rows';
import { useWholePlan } from '@/hooks/planograms/use-whole-plan';
import { publicationForm } from '@/hooks/publishing/forms';
import { usePublishedLayout } from '@/hooks/publishing/use-published-layout';
import { useNumbers, usePublishing } from '@/hooks/publishing/use-publishing';
import { useToday } from '@/hooks/publishing/use-today';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { ChangesSince } from './ChangesSince';
import { DueField } from './DueField';
import { StoresField } from './StoresField';

const USUAL_DAYS_TO_RESET = 7;

export function PublishSheet({ planogram, onClose }: { planogram: Planogram; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = planogram;
  const today = useToday();
  const plan = useWholePlan(id);
  const numbers = useNumbers(id);
  const last = numbers?.find(({ withdrawn }) => !withdrawn);
  const lastLayout = usePublishedLayout(last?.id);
  const { publish } = usePublishing();
  const form = useCheckedForm(publicationForm(today), {
    storeIds: [],
    dueOn: dayOf(addDays(parseISO(today), USUAL_DAYS_TO_RESET)),
    note: '',
  });
  const count = plan ? overfullFixtures(plan).length : 0;

  async function save(publication: Publication): Promise<void> {
    if (!plan) throw new Error(t(plan === null ? 'editor.missing' : 'keeping.planogramAbsent'));
    await publish(plan, publication);
    showToast({ text: t('publishing.published', { name, count: publication.storeIds.length }) });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('publishing.publishTitle', { name })}
      subtitle={t('publishing.number', { number: nextNumber(numbers ?? []) })}
      submitLabel={t('publishing.publish')}
      onSubmit={save}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="caution" icon="alert-triangle" text={t('publishing.overflows', { count })} />}
      {plan && last && <ChangesSince number={last.number} earlier={lastLayout} plan={plan} />}
      <StoresField control={form.control} lastIds={lastLayout.layout?.storeIds} />
      <DueField control={form.control} today={today} />
      <FormText control={form.control} name="note" label={t('publishing.note')} multiline />
    </FormSheet>
  );
}
