import { findPosition, hungFrom, isPegboard, positionSize, tooDeepBy, topOf, type Plan } from '@/domain/layout';
import { toCm, type Fixture, type Length, type MAX_FACINGS, type Position, type Product } from '@/domain/rows';

import { refuseIfBlocked } from './arrange';
import { updated } from './change-set';
import { accept, checked, GONE, refuse, type EditResult, type Refused } from './result';

export type FacingsField = keyof typeof MAX_FACINGS;

export type Facings = Pick<Position, FacingsField>;

/** A breach that is already there, `tolerated`, blocks only what deepens it. */
export function refuseIfDeeper(
  position: Position,
  product: Product,
  fixture: Fixture,
  tolerated: Length,
): Refused | null {
  const excess = tooDeepBy(position, product, fixture);
  return excess > tolerated ? refuse({ code: 'tooDeep', params: { cm: toCm(excess) } }) : null;
}

/**
 * Writes this one row. Neighbours move only in the drawing, so + then − restores the shelf,
 * and two people who change different products of one shelf never conflict.
 */
export function setFacings(plan: Plan, positionId: string, facings: Partial<Facings>): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const valid = checked('positions', facings);
  if (!valid.ok) return valid;

  const { fixture: layout, position: item } = place;
  const after = { ...item.position, ...valid.patch };
  const tooDeep = refuseIfDeeper(after, item.product, layout.fixture, item.tooDeepBy);
  if (tooDeep) return tooDeep;

  const size = positionSize(after, item.product);
  if (isPegboard(layout.fixture.type) && (size.width > item.width || size.height > item.height)) {
    const blocked = refuseIfBlocked(layout, positionId, hungFrom({ x: item.x, y: topOf(item) }, size));
    if (blocked) return blocked;
  }
  return accept({ verb: 'facings', table: 'positions', rowId: positionId }, [
    updated('positions', item.position, valid.patch),
  ]);
}
