import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useProductImage } from '@/hooks/catalogue/use-product-image';

interface ImageSquareProps {
  uri: string | null;
  size: number;
  /** Without one, screen readers pass over it. */
  label?: string;
}

export function ImageSquare({ uri, size, label = '' }: ImageSquareProps): ReactElement {
  if (!uri) return <IconSquare name="package" size={size} />;
  return (
    <Image
      testID="product-image"
      source={{ uri }}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}

export function ProductImage({ product, size }: { product: Product; size: number }): ReactElement {
  return <ImageSquare uri={useProductImage(product)} size={size} />;
}
