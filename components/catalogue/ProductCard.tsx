import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  /** Lies over the card's lower right corner, and lets taps through. */
  mark?: ReactElement;
  onPick?: (product: Product) => void;
}

export function ProductCard({ product, height, mark, onPick }: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, brand, category, upc } = product;
  return (
    <View>
      <ListCard
        title={name}
        subtitle={[brand || category, upc === name ? '' : upc].filter(Boolean).join(' · ')}
        caption={describeSize(t, product)}
        leading={<ProductImage product={product} size={52} />}
        height={height}
        onPress={onPick && (() => onPick(product))}
      />
      {mark && (
        <View className="absolute bottom-2 right-2" style={{ pointerEvents: 'none' }}>
          {mark}
        </View>
      )}
    </View>
  );
}
