import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui';
import type { PublishedPlan } from '@/domain/rows';
import { dueDateForm } from '@/hooks/publishing/forms';
import { usePublishing } from '@/hooks/publishing/use-publishing';
import { useToday } from '@/hooks/publishing/use-today';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DueField } from './DueField';

export function MoveDateSheet({ plan, onClose }: { plan: PublishedPlan; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { amend } = usePublishing();
  const form = useCheckedForm(dueDateForm(today), { dueOn: plan.dueOn });
  return (
    <FormSheet
      form={form}
      title={t('publishing.manage.move')}
      onSubmit={(_, touched) => amend(plan.id, touched).then(onClose)}
      onClose={onClose}
    >
      <DueField control={form.control} today={today} />
    </FormSheet>
  );
}
