import { walkPositions, type Plan, type PositionPlace } from '@/domain/layout';

/** In walking order. */
export function placesOf(plan: Plan, productId: string): PositionPlace[] {
  return walkPositions(plan).filter(({ position }) => position.product.id === productId);
}

export interface NextPlace {
  positionId: string;
  /** Which of the product's places it is, from 1. */
  number: number;
  count: number;
}

/** The product's first place, or the one after the selected one, going round at the end. Null if it has none. */
export function nextPlaceOf(plan: Plan, productId: string, selectedId?: string): NextPlace | null {
  const ids = placesOf(plan, productId).map(({ position }) => position.position.id);
  const at = (ids.findIndex((id) => id === selectedId) + 1) % ids.length;
  const positionId = ids[at];
  return positionId ? { positionId, number: at + 1, count: ids.length } : null;
}
