import { groupBy } from '@/domain/group-by';
import { overfilledBy, planOf } from '@/domain/layout';
import { toCm, type FixtureType, type Planogram, type Product } from '@/domain/rows';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramsPlacing } from '@/services/planograms/planogram-rows.queries';

export interface ProductUse {
  planogram: Planogram;
  storeName: string;
}

/** The planograms that place a product. */
export async function selectProductUses(sql: Sql, productId: string): Promise<ProductUse[]> {
  const planograms = await selectPlanogramsPlacing(sql, productId);
  const stores = await selectByIds(sql, 'stores', new Set(planograms.map(({ storeId }) => storeId)));
  const names = new Map(stores.map(({ id, name }) => [id, name]));
  return planograms.map((planogram) => ({ planogram, storeName: names.get(planogram.storeId) ?? '' }));
}

export interface Overfill extends ProductUse {
  fixtureType: FixtureType;
  /** From 1. */
  segmentNumber: number;
  /** 0 where pegs would clash instead. */
  overByCm: number;
}

const HOLDING_PRODUCT = 'SELECT fixtureId FROM positions WHERE productId = ? AND deleted = 0';

/** What a new size would overfill. It reads only the fixtures that hold the product, of however many planograms. */
export async function selectOverfills(sql: Sql, resized: Product): Promise<Overfill[]> {
  const uses = await selectProductUses(sql, resized.id);
  const holding = (column: string): string => `WHERE deleted = 0 AND ${column} IN (${HOLDING_PRODUCT})`;
  const fixtures = await selectRows(sql, 'fixtures', holding('id'), [resized.id]);
  const positions = await selectRows(sql, 'positions', holding('fixtureId'), [resized.id]);
  const segments = await selectByIds(sql, 'segments', new Set(fixtures.map(({ segmentId }) => segmentId)));
  const products = await selectByIds(sql, 'products', new Set(positions.map(({ productId }) => productId)));

  const segmentsOf = groupBy(segments, ({ planogramId }) => planogramId);
  const fixturesOf = groupBy(fixtures, ({ segmentId }) => segmentId);
  const positionsOf = groupBy(positions, ({ fixtureId }) => fixtureId);
  const productOf = new Map(products.map((product) => [product.id, product]));

  return uses.flatMap((use) => {
    const itsSegments = segmentsOf.get(use.planogram.id) ?? [];
    const itsFixtures = itsSegments.flatMap(({ id }) => fixturesOf.get(id) ?? []);
    const itsPositions = itsFixtures.flatMap(({ id }) => positionsOf.get(id) ?? []);
    const plan = planOf({
      planogram: use.planogram,
      segments: itsSegments,
      fixtures: itsFixtures,
      positions: itsPositions,
      products: itsPositions.flatMap(({ productId }) => productOf.get(productId) ?? []),
    });
    return overfilledBy(plan, resized).map(({ segment, fixture }) => ({
      ...use,
      fixtureType: fixture.fixture.type,
      segmentNumber: segment.segment.index + 1,
      overByCm: toCm(fixture.overflow),
    }));
  });
}
