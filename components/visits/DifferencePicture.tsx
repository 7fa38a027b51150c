import type { ReactElement } from 'react';

import { ProductImage } from '@/components/catalogue/ProductImage';
import { IconSquare } from '@/components/ui';
import type { Difference } from '@/domain/compare';
import { useProduct } from '@/hooks/catalogue/use-product';

function PictureOf({ productId, size }: { productId: string; size: number }): ReactElement {
  const product = useProduct(productId).data;
  return product?.id === productId ? (
    <ProductImage product={product} size={size} />
  ) : (
    <IconSquare name="package" size={size} />
  );
}

export function DifferencePicture({ difference, size }: { difference: Difference; size: number }): ReactElement {
  if ('product' in difference) return <PictureOf productId={difference.product.id} size={size} />;
  return <IconSquare name="layout" size={size} />;
}
