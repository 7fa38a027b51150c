import {
  findPosition,
  hungFrom,
  isPegboard,
  positionSize,
  tooDeepBy,
  topOf,
  packsThatFitDeep,
  type Plan,
  type PositionPlace,
  type Stock,
} from '@/domain/layout';
import {
  toCm,
  type Fixture,
  type Length,
  type MAX_FACINGS,
  type Orientation,
  type Position,
  type Product,
} from '@/domain/rows';

import { refuseIfBlocked } from './arrange';
import { updated, type ActionVerb } from './change-set';
import { accept, checked, GONE, refuse, type EditResult, type Notice, type Refused } from './result';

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
export function resizePosition(
  place: PositionPlace,
  verb: ActionVerb,
  patch: Partial<Position>,
  notice?: Notice,
): EditResult {
  const { fixture: layout, position: item } = place;
  const after = { ...item.position, ...patch };
  const tooDeep = refuseIfDeeper(after, item.product, layout.fixture, item.tooDeepBy);
  if (tooDeep) return tooDeep;

  const size = positionSize(after, item.product);
  if (isPegboard(layout.fixture.type) && (size.width > item.width || size.height > item.height)) {
    const blocked = refuseIfBlocked(place, after.id, hungFrom({ x: item.x, y: topOf(item) }, size));
    if (blocked) return blocked;
  }
  return accept({ verb, table: 'positions', rowId: after.id }, [updated('positions', item.position, patch)], notice);
}

export function setFacings(plan: Plan, positionId: string, facings: Partial<Facings>): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const valid = checked('positions', facings);
  return valid.ok ? resizePosition(place, 'facings', valid.patch) : valid;
}

/** The facings deep that a position keeps in less depth: fewer, if fewer are enough. */
export function depthKept({ position, product }: Stock, fixture: Fixture): { facingsDeep: number; notice?: Notice } {
  const most = packsThatFitDeep(product, position.orientation, fixture);
  if (most < 1 || most >= position.facingsDeep) return { facingsDeep: position.facingsDeep };
  return { facingsDeep: most, notice: { code: 'depthLowered', params: { count: most } } };
}

/** Keeps the facings wide and high, and as many deep as still fit. */
export function turnPosition(plan: Plan, positionId: string, orientation: Orientation): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const valid = checked('positions', { orientation });
  if (!valid.ok) return valid;
  const { position, product } = place.position;
  const { facingsDeep, notice } = depthKept({ position: { ...position, orientation }, product }, place.fixture.fixture);
  return resizePosition(place, 'edit', { orientation, facingsDeep }, notice);
}
