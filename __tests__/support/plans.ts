import { randomUUID } from 'node:crypto';

import type { EditResult } from '@/domain/editing';
import {
  boxInPlan,
  findFixture,
  findPosition,
  fitOf,
  planOf,
  walkFixtures,
  walkPositions,
  withChanges,
  type Plan,
} from '@/domain/layout';
import { toCm, type Fixture, type PlanogramRows } from '@/domain/rows';

import { aFixture, aPlanogram, aPosition, aProduct, aSegment } from './rows';

export const newId = () => randomUUID();

/** The plan after an edit that must be accepted. */
export function after(plan: Plan, result: EditResult) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return withChanges(plan, result.changeSet.changes, result.products);
}

export function changesOf(result: EditResult) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return result.changeSet.changes;
}

export function refusalOf(result: EditResult) {
  return result.ok ? null : result.refusal;
}

/** One stocked fixture. `20x3@60` is a 20 cm product with 3 facings, stored at x = 60; they are named A, B, C. */
export function stocked(stock: string, given: Partial<Fixture> = {}) {
  const widthCm = given.widthCm ?? 120;
  const planogram = aPlanogram({ widthCm });
  const segment = aSegment({ planogramId: planogram.id, widthCm });
  const fixture = aFixture({ segmentId: segment.id, ...given });
  const rows: PlanogramRows = { planogram, segments: [segment], fixtures: [fixture], positions: [], products: [] };
  for (const [at, item] of stock.split(' ').filter(Boolean).entries()) {
    const [width, facingsWide, xCm] = item.split(/[x@]/).map(Number);
    const product = aProduct({ name: 'ABCDEF'[at], widthCm: width });
    const yCm = fixture.type.startsWith('pegboard') ? fixture.heightCm : 0;
    rows.products.push(product);
    rows.positions.push(aPosition({ fixtureId: fixture.id, productId: product.id, facingsWide, xCm, yCm }));
  }
  const [a, b, c] = rows.positions.map(({ id }) => id);
  return { rows, plan: planOf(rows), segment, fixture, a, b, c };
}

export const PEGBOARD = { type: 'pegboard_multi', yCm: 60, heightCm: 100, pegPitchCm: 2.54 } as const;

/** The drawn x of every position, by product name. */
export function drawnXs(plan: Plan) {
  return walkPositions(plan)
    .map(({ position }) => position)
    .sort((one, other) => one.product.name.localeCompare(other.product.name))
    .map(({ x }) => toCm(x));
}

export function drawn(plan: Plan, positionId: string) {
  return findPosition(plan, positionId)!.position;
}

/** The free width in centimetres, or the overflow as a negative number. */
export function spareCm(plan: Plan, fixtureId: string) {
  const { free, overflow } = fitOf(findFixture(plan, fixtureId)!.fixture);
  return toCm(free - overflow);
}

/** Every drawn box by id. */
export function drawing(plan: Plan) {
  return Object.fromEntries([
    ...plan.segments.map((segment) => [segment.segment.id, boxInPlan({ segment })]),
    ...walkFixtures(plan).map((place) => [place.fixture.fixture.id, boxInPlan(place)]),
    ...walkPositions(plan).map((place) => [place.position.position.id, boxInPlan(place)]),
  ]);
}

export function rowsOf({ planogram, rows }: Plan): PlanogramRows {
  return {
    planogram,
    segments: [...rows.segments.values()],
    fixtures: [...rows.fixtures.values()],
    positions: [...rows.positions.values()],
    products: [...rows.products.values()],
  };
}
