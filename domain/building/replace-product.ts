import { depthKept, resizePosition } from '@/domain/editing/facings';
import { GONE, type EditResult } from '@/domain/editing/result';
import { findPosition, type Plan } from '@/domain/layout';
import type { Product } from '@/domain/rows';

/** The position keeps its place, its turn, its files and its facings, but for those that no longer fit deep. */
export function replaceProduct(plan: Plan, positionId: string, product: Product): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const item = { ...place.position, product };
  const { facingsDeep, notice } = depthKept(item, place.fixture.fixture);
  const result = resizePosition({ ...place, position: item }, 'edit', { productId: product.id, facingsDeep }, notice);
  return result.ok ? { ...result, products: [product] } : result;
}
