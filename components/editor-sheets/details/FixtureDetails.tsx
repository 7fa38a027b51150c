import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormLength, FormSize, FormText } from '@/components/ui';
import { editFixture } from '@/domain/editing';
import { isPegboard } from '@/domain/layout';
import { fixtureFields, type Fixture } from '@/domain/rows';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DetailsForm } from './DetailsForm';

const fixtureForm = fixtureFields.omit({ segmentId: true, type: true });

export function FixtureDetails({ fixture, name }: { fixture: Fixture; name: string }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(fixtureForm, fixture);
  const { control } = form;
  const isThin = fixture.type === 'shelf' || fixture.type === 'bar';
  return (
    <DetailsForm
      title={name}
      form={form}
      parent={{ parentType: 'fixture', parentId: fixture.id }}
      edit={(plan, touched) => editFixture(plan, fixture.id, touched)}
    >
      {fixture.type === 'sign' && <FormText control={control} name="text" label={t('editorSheets.fields.text')} />}
      <FormSize control={control} withDepth heightLabel={isThin ? t('editorSheets.fields.thickness') : undefined} />
      <FieldRow>
        <FormLength inRow control={control} name="xCm" label={t('editorSheets.fields.x')} />
        <FormLength inRow control={control} name="yCm" label={t('editorSheets.fields.y')} />
      </FieldRow>
      {isPegboard(fixture.type) && (
        <FormLength control={control} name="pegPitchCm" label={t('editorSheets.fields.pegPitch')} />
      )}
    </DetailsForm>
  );
}
