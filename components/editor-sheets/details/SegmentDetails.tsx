import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormNumber } from '@/components/ui';
import { resizeSegment } from '@/domain/editing';
import { segmentFields, type Segment } from '@/domain/rows';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DetailsForm } from './DetailsForm';

const segmentForm = segmentFields.pick({ widthCm: true, heightCm: true });

export function SegmentDetails({ segment, name }: { segment: Segment; name: string }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(segmentForm, segment);
  return (
    <DetailsForm title={name} form={form} edit={(plan, touched) => resizeSegment(plan, segment.id, touched)}>
      <FieldRow>
        <FormNumber inRow control={form.control} name="widthCm" label={t('editorSheets.fields.width')} />
        <FormNumber inRow control={form.control} name="heightCm" label={t('editorSheets.fields.height')} />
      </FieldRow>
    </DetailsForm>
  );
}
