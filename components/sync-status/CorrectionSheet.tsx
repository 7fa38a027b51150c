import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormLength, FormNumber, FormSheet, FormText } from '@/components/ui';
import { descriptorOf, fieldValue } from '@/domain/rows';
import type { FormRow } from '@/hooks/sync/use-conflicts';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { fieldLabel } from './words';

const TEXT_FIELDS = ['name', 'code', 'city', 'upc', 'brand', 'category', 'text', 'value', 'colour'];
const NUMBER_FIELD = /Cm$|^facings/;

/** The rules of the fields that are typed, and that this row has a use for. */
function typedFields({ table, row }: FormRow): Record<string, z.ZodType> {
  const isTyped = (field: string): boolean => TEXT_FIELDS.includes(field) || NUMBER_FIELD.test(field);
  const rules = Object.entries<z.ZodType>(descriptorOf(table).fields.shape);
  return Object.fromEntries(rules.filter(([field]) => isTyped(field) && fieldValue(row, field) !== null));
}

interface CorrectionSheetProps {
  refused: FormRow;
  /** Why the server refused it. */
  message: string | null;
  onSubmit: (corrected: Record<string, unknown>) => Promise<void>;
  onClose: () => void;
}

export function CorrectionSheet({ refused, message, onSubmit, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const rules = typedFields(refused);
  const form = useCheckedForm<Record<string, unknown>>(z.object(rules), { ...refused.row } as object);
  return (
    <FormSheet
      title={t('syncStatus.correct')}
      subtitle={message ?? undefined}
      submitLabel={t('syncStatus.correct')}
      form={form}
      onSubmit={(_, touched) => onSubmit(touched)}
      onClose={onClose}
    >
      {Object.keys(rules).map((field) => {
        const Field = field.endsWith('Cm') ? FormLength : NUMBER_FIELD.test(field) ? FormNumber : FormText;
        return <Field key={field} control={form.control} name={field} label={fieldLabel(field)} />;
      })}
    </FormSheet>
  );
}
