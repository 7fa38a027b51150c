import type { ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanning/ScanButton';
import { FieldRow, FormSize, FormText } from '@/components/ui';
import type { ProductValues } from '@/hooks/catalogue/use-save-product';

import { FitCaveat } from './FitCaveat';

export function ProductFields({ control, isNew }: { control: Control<ProductValues>; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field: upc } = useController({ control, name: 'upc' });
  const { widthCm, heightCm, depthCm } = useFormState({ control }).dirtyFields;
  return (
    <>
      <FormText control={control} name="name" label={t('catalogue.fields.name')} />
      <FormText
        control={control}
        name="upc"
        label={t('catalogue.fields.upc')}
        hint={t('catalogue.upcHint')}
        inputMode="numeric"
        beside={<ScanButton onCode={upc.onChange} />}
      />
      <FormText control={control} name="sku" label={t('catalogue.fields.sku')} autoCapitalize="none" />
      <FieldRow>
        <FormText inRow control={control} name="brand" label={t('catalogue.fields.brand')} />
        <FormText inRow control={control} name="category" label={t('catalogue.fields.category')} />
      </FieldRow>
      <FormSize control={control} withDepth />
      {!isNew && (widthCm || heightCm || depthCm) && <FitCaveat />}
    </>
  );
}
