import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui';
import type { Product } from '@/domain/rows';

import { ProductImage } from './ProductImage';

export const PRODUCT_CARD_HEIGHT = 92;

export function describeSize(t: TFunction, { widthCm, heightCm, depthCm }: Product): string {
  return t('lengths.size', { widthCm, heightCm, depthCm });
}

interface ProductCardProps {
  product: Product;
  height?: number;
  onPick?: (product: Product) => void;
}

export function ProductCard({ product, height, onPick }: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, brand, category, upc } = product;
  return (
    <ListCard
      title={name}
      subtitle={[brand || category, upc === name ? '' : upc].filter(Boolean).join(' · ')}
      caption={describeSize(t, product)}
      leading={<ProductImage product={product} size={52} />}
      height={height}
      onPress={onPick && (() => onPick(product))}
    />
  );
}
