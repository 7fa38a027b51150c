import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsTabs } from '@/components/attachments/DetailsTabs';
import { ProductPlaces } from '@/components/scanning/ProductPlaces';
import { LoadFailure, Placeholder, Sheet } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useMayEditProducts, useProduct } from '@/hooks/catalogue/use-product';

import { ProductFacts } from './ProductFacts';
import { ProductFormSheet } from './ProductFormSheet';

interface ProductSheetProps {
  productId: string;
  onClose: () => void;
  onSaved?: (product: Product) => void;
}

/** One product: its form for a manager, its facts for everyone else. */
export function ProductSheet({ productId, onClose, onSaved }: ProductSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: product, error, reload } = useProduct(productId);
  const mayEdit = useMayEditProducts();
  const isFocused = useIsFocused();

  if (product && mayEdit) {
    return <ProductFormSheet key={product.id} product={product} onClose={onClose} onSaved={onSaved} />;
  }
  // A sheet sizes itself to its content, so it waits the moment that the read takes.
  if (!isFocused || (product === undefined && !error)) return null;
  return (
    <Sheet title={product?.name ?? t('catalogue.product')} onClose={onClose}>
      {product ? (
        <DetailsTabs parent={{ parentType: 'product', parentId: product.id }}>
          <ProductFacts product={product} />
          <ProductPlaces productId={product.id} />
        </DetailsTabs>
      ) : error ? (
        <LoadFailure error={error} onRetry={reload} />
      ) : (
        <Placeholder icon="package" title={t('catalogue.gone')} message={t('catalogue.goneHint')} />
      )}
    </Sheet>
  );
}
