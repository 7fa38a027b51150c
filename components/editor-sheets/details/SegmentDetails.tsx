import type { ReactElement } from 'react';

import { FormSize } from '@/components/ui';
import { resizeSegment } from '@/domain/editing';
import { segmentFields, type Segment } from '@/domain/rows';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DetailsForm } from './DetailsForm';

const segmentForm = segmentFields.pick({ widthCm: true, heightCm: true });

export function SegmentDetails({ segment, name }: { segment: Segment; name: string }): ReactElement {
  const form = useCheckedForm(segmentForm, segment);
  return (
    <DetailsForm title={name} form={form} edit={(plan, touched) => resizeSegment(plan, segment.id, touched)}>
      <FormSize control={form.control} />
    </DetailsForm>
  );
}
