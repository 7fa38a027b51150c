import { greatest, walkPositions, type Plan } from '@/domain/layout';
import { imageIdOf, toLength, type Product } from '@/domain/rows';

import { LIST } from './paper';
import { segmentScale } from './segment-page';
import { arrange } from './strips';
import type { PdfKind } from './types';

/** Nearly 300 to the inch, which is all that a printer shows. */
const DOTS_PER_PIXEL = 3;
const MOST_DOTS = 512;

export interface PrintedImage {
  productId: string;
  imageId: string;
  /** In dots, and in the product's proportions. */
  size: { width: number; height: number };
}

/** Each once. `plan.rows.products` also holds those that are no longer placed. */
export function placedProducts(plan: Plan): Product[] {
  return [...new Set(walkPositions(plan).map(({ position }) => position.product))];
}

/** The images that the document shows. The more there are, the smaller each prints, which bounds their total size. */
export function printedImages(plan: Plan, kind: PdfKind): PrintedImage[] {
  const scale = kind === 'pack' ? greatest(plan.segments, segmentScale) : arrange(plan).scale;
  return placedProducts(plan).flatMap((product) => {
    const imageId = imageIdOf(product);
    if (!imageId) return [];
    const longerCm = Math.max(product.widthCm, product.heightCm);
    const pixels = Math.max(toLength(longerCm) * scale, LIST.imageSize);
    const dots = (cm: number): number => Math.ceil((cm / longerCm) * Math.min(MOST_DOTS, pixels * DOTS_PER_PIXEL));
    return { productId: product.id, imageId, size: { width: dots(product.widthCm), height: dots(product.heightCm) } };
  });
}
