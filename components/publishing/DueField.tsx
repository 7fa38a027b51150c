import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Labelled } from '@/components/ui';

import { DayInput } from './DayInput';

interface DueFieldProps<Values extends { dueOn: string }> {
  control: Control<Values>;
  today: string;
}

export function DueField<Values extends { dueOn: string }>({ control, today }: DueFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'dueOn' as FieldPath<Values> });
  const label = t('publishing.due.label');
  return (
    <Labelled label={label} error={fieldState.error && t('publishing.due.inPast')}>
      <DayInput label={label} value={field.value} earliest={today} onChange={field.onChange} />
    </Labelled>
  );
}
