import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormNumber, FormSheet, FormSize, FormText } from '@/components/ui';
import { MOST_SHELVES } from '@/domain/building';
import { planogramFields, problem } from '@/domain/rows';
import { count } from '@/domain/rows/values';
import type { Units } from '@/domain/units';
import { usePlanogramActions } from '@/hooks/planograms/use-planograms';
import { useUnits } from '@/hooks/settings/use-units';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

const newPlanogram = planogramFields.extend({
  segmentCount: count(99, 'segmentCount'),
  shelfCount: z.int(problem('shelfCount')).min(0, problem('shelfCount')).max(MOST_SHELVES, problem('shelfCount')),
});

/** In inches, 48 by 72. */
const USUAL_SIZE: Record<Units, { widthCm: number; heightCm: number }> = {
  cm: { widthCm: 120, heightCm: 180 },
  in: { widthCm: 121.92, heightCm: 182.88 },
};

export function NewPlanogramSheet({ storeId, onClose }: { storeId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { create } = usePlanogramActions();
  const form = useCheckedForm(newPlanogram, {
    storeId,
    name: '',
    category: '',
    ...USUAL_SIZE[useUnits()],
    segmentCount: 1,
    shelfCount: 0,
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('planograms.add')}
      onClose={onClose}
      onSubmit={({ segmentCount, shelfCount, ...fields }) => create(fields, { segmentCount, shelfCount }).then(onClose)}
    >
      <FormText control={control} name="name" label={t('planograms.name')} />
      <FormText control={control} name="category" label={t('planograms.category')} />
      <FormSize control={control} />

      <FormNumber
        selectTextOnFocus
        control={control}
        name="segmentCount"
        label={t('planograms.segments')}
        hint={t('planograms.segmentsHint')}
        inputMode="numeric"
      />
      <FormNumber
        selectTextOnFocus
        control={control}
        name="shelfCount"
        label={t('planograms.shelves')}
        hint={t('planograms.shelvesHint')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
