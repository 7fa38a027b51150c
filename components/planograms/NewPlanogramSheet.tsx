import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormNumber, FormSheet, FormSize, FormText } from '@/components/ui';
import { planogramFields } from '@/domain/rows';
import { count } from '@/domain/rows/values';
import { usePlanogramActions } from '@/hooks/planograms/use-planograms';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

const newPlanogram = planogramFields.extend({ segmentCount: count(99, 'segmentCount') });

export function NewPlanogramSheet({ storeId, onClose }: { storeId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { create } = usePlanogramActions();
  const form = useCheckedForm(newPlanogram, {
    storeId,
    name: '',
    category: '',
    widthCm: 120,
    heightCm: 180,
    segmentCount: 1,
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('planograms.add')}
      onClose={onClose}
      onSubmit={({ segmentCount, ...fields }) => create(fields, segmentCount).then(onClose)}
    >
      <FormText control={control} name="name" label={t('planograms.name')} />
      <FormText control={control} name="category" label={t('planograms.category')} />
      <FormSize control={control} />
      <FormNumber
        control={control}
        name="segmentCount"
        label={t('planograms.segments')}
        hint={t('planograms.segmentsHint')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
