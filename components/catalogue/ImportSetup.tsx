import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Loading, Notice, ScreenBody, SectionTitle } from '@/components/ui';
import type { CatalogueTable, ImportOptions } from '@/domain/importing';
import { useFaultText } from '@/hooks/catalogue/use-fault-text';
import { useImportPreview } from '@/hooks/catalogue/use-import-preview';

import { ImportColumns } from './ImportColumns';
import { ImportCounts } from './ImportCounts';
import { ProductCard } from './ProductCard';
import { RefusedRows } from './RefusedRows';

interface ImportSetupProps {
  table: CatalogueTable;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
  onStart: () => void;
  /** Stands above the columns. */
  children: ReactNode;
}

/** The choice of columns and unit, and what importing with them would do. */
export function ImportSetup({ table, options, onChange, onStart, children }: ImportSetupProps): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const { preview, error } = useImportPreview(table, options);
  const count = preview ? preview.added + preview.updated : 0;
  const outcome = preview && (
    <>
      <ImportCounts report={preview} />
      <Button
        label={count > 0 ? t('importing.start', { count }) : t('importing.nothingToImport')}
        disabled={count === 0}
        onPress={onStart}
      />
    </>
  );
  return (
    <ScreenBody footer={outcome}>
      {children}
      {error && <Notice text={faultText(error)} />}
      <SectionTitle>{t('importing.columns')}</SectionTitle>
      <ImportColumns table={table} options={options} onChange={onChange} />
      {!preview && !error && <Loading />}
      {preview && (
        <>
          {count > 0 && <SectionTitle>{t('importing.samples')}</SectionTitle>}
          {preview.samples.map((product) => (
            <ProductCard key={product.id} product={product} />
          ))}
          <RefusedRows rows={preview.refused} />
        </>
      )}
    </ScreenBody>
  );
}
