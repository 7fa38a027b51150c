import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow } from '@/components/ui';
import type { Product } from '@/domain/rows';

import { describeSize } from './ProductCard';
import { ProductImage } from './ProductImage';

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {product.imageUrl && (
        <View className="items-center">
          <ProductImage product={product} size={120} />
        </View>
      )}
      <FactRow label={t('catalogue.fields.upc')} value={product.upc} />
      {product.sku !== '' && <FactRow label={t('catalogue.fields.sku')} value={product.sku} />}
      {product.brand !== '' && <FactRow label={t('catalogue.fields.brand')} value={product.brand} />}
      {product.category !== '' && <FactRow label={t('catalogue.fields.category')} value={product.category} />}
      <FactRow label={t('catalogue.fields.size')} value={describeSize(t, product)} />
    </View>
  );
}
