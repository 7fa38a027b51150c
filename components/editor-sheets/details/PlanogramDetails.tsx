import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, FormChoice, FormSize, FormText } from '@/components/ui';
import { editPlanogram } from '@/domain/editing';
import { PLANOGRAM_STATUSES, planogramFields, type Planogram } from '@/domain/rows';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DetailsForm } from './DetailsForm';

const planogramForm = planogramFields.omit({ storeId: true });

export function PlanogramDetails({ planogram }: { planogram: Planogram }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(planogramForm, planogram);
  const { control } = form;
  const statuses = PLANOGRAM_STATUSES.map((value) => ({ value, label: t(`planograms.statuses.${value}`) }));
  return (
    <DetailsForm
      title={t('editor.planogramDetails')}
      form={form}
      parent={{ parentType: 'planogram', parentId: planogram.id }}
      edit={editPlanogram}
    >
      <FormText control={control} name="name" label={t('editorSheets.fields.name')} />
      <FormText control={control} name="category" label={t('editorSheets.fields.category')} />
      <FormChoice control={control} name="status" label={t('editorSheets.fields.status')} choices={statuses} />
      <FormSize control={control} />
      <Copy variant="note" ink="neutral">
        {t('editorSheets.planogramWidthHint')}
      </Copy>
    </DetailsForm>
  );
}
