import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductFacts } from '@/components/catalogue/ProductFacts';
import { ProductSheet } from '@/components/catalogue/ProductSheet';
import { Button, FieldRow, FormLength, FormNumber } from '@/components/ui';
import { drawnFields, editPosition } from '@/domain/editing';
import { findPosition, type FixtureLayout, type PositionLayout } from '@/domain/layout';
import { positionFields } from '@/domain/rows';
import { useEditor } from '@/hooks/editor/use-editor';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { DetailsForm } from './DetailsForm';

const positionForm = positionFields.omit({ fixtureId: true, productId: true });

const COUNTS = ['facingsWide', 'facingsHigh', 'facingsDeep'] as const;

interface PositionDetailsProps {
  fixture: FixtureLayout;
  item: PositionLayout;
  where: string;
}

export function PositionDetails({ fixture, item, where }: PositionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { id } = item.position;
  // The product can be edited from here, so its facts follow the plan.
  const product = useEditor(({ plan }) => plan && findPosition(plan, id)?.position.product) ?? item.product;
  const [showsProduct, setShowsProduct] = useState(false);
  const form = useCheckedForm(positionForm, { ...item.position, ...drawnFields(fixture, item) });
  const { control } = form;
  return (
    <>
      <DetailsForm
        title={product.name}
        subtitle={where}
        form={form}
        parent={{ parentType: 'position', parentId: id }}
        edit={(plan, touched) => editPosition(plan, id, touched)}
        footer={
          <Button
            kind="tinted"
            icon="package"
            label={t('editorSheets.productDetails')}
            onPress={() => setShowsProduct(true)}
          />
        }
      >
        <ProductFacts product={product} />
        <FieldRow>
          {COUNTS.map((name) => (
            <FormNumber
              key={name}
              inRow
              control={control}
              name={name}
              label={t(`editor.facings.${name}.name`)}
              inputMode="numeric"
            />
          ))}
        </FieldRow>
        <FieldRow>
          <FormLength inRow control={control} name="xCm" label={t('editorSheets.fields.x')} />
          {fixture.fixture.type === 'pegboard_multi' && (
            <FormLength inRow control={control} name="yCm" label={t('editorSheets.fields.pegY')} />
          )}
        </FieldRow>
      </DetailsForm>
      {showsProduct && <ProductSheet productId={product.id} onClose={() => setShowsProduct(false)} />}
    </>
  );
}
