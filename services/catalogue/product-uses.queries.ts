import { misfitsAfter, type Misfit } from '@/domain/analysis';
import { byPlanogram, planOf } from '@/domain/layout';
import { type Planogram, type PlanogramRows, type Product, type Row, type TableName } from '@/domain/rows';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramsPlacing } from '@/services/planograms/planogram-rows.queries';

export interface ProductUse {
  planogram: Planogram;
  storeName: string;
}

async function storeNamer(sql: Sql, planograms: Planogram[]): Promise<(planogram: Planogram) => ProductUse> {
  const stores = await selectByIds(sql, 'stores', new Set(planograms.map(({ storeId }) => storeId)));
  const names = new Map(stores.map(({ id, name }) => [id, name]));
  return (planogram) => ({ planogram, storeName: names.get(planogram.storeId) ?? '' });
}

/** The planograms that place a product. */
export async function selectProductUses(sql: Sql, productId: string): Promise<ProductUse[]> {
  const planograms = await selectPlanogramsPlacing(sql, productId);
  return planograms.map(await storeNamer(sql, planograms));
}

const AMONG = 'IN (SELECT value FROM json_each(?))';

function selectChildren<T extends TableName>(
  sql: Sql,
  table: T,
  parentField: string,
  parents: readonly { id: string }[],
): Promise<Row<T>[]> {
  return selectRows(sql, table, `WHERE deleted = 0 AND ${parentField} ${AMONG}`, [
    JSON.stringify(parents.map(({ id }) => id)),
  ]);
}

/** Every planogram that places any of the products, by name. Only the segments that hold one have their contents. */
async function selectPlansHolding(sql: Sql, productIds: string[]): Promise<PlanogramRows[]> {
  const holding = await selectRows(
    sql,
    'segments',
    `WHERE deleted = 0 AND id IN (
      SELECT segmentId FROM positions p JOIN fixtures f ON f.id = p.fixtureId WHERE p.deleted = 0 AND p.productId ${AMONG}
    )`,
    [JSON.stringify(productIds)],
  );
  const planograms = await selectRows(
    sql,
    'planograms',
    `WHERE deleted = 0 AND id ${AMONG} AND storeId NOT IN (SELECT id FROM stores WHERE deleted = 1)
    ORDER BY doc ->> 'name'`,
    [JSON.stringify(holding.map(({ planogramId }) => planogramId))],
  );
  const fixtures = await selectChildren(sql, 'fixtures', 'segmentId', holding);
  const positions = await selectChildren(sql, 'positions', 'fixtureId', fixtures);
  const products = await selectByIds(sql, 'products', new Set(positions.map(({ productId }) => productId)));
  const segments = await selectChildren(sql, 'segments', 'planogramId', planograms);
  return byPlanogram({ planograms, segments, fixtures, positions, products });
}

export interface PlanogramMisfit extends ProductUse, Misfit {}

/** What would no longer fit, in width, height or depth, once these products have their new sizes. */
export async function selectMisfits(sql: Sql, resized: readonly Product[]): Promise<PlanogramMisfit[]> {
  const resizedById = new Map(resized.map((product) => [product.id, product]));
  const plans = await selectPlansHolding(sql, [...resizedById.keys()]);
  const withStore = await storeNamer(
    sql,
    plans.map(({ planogram }) => planogram),
  );
  return plans.flatMap((rows) => {
    const itsResized = rows.products.flatMap(({ id }) => resizedById.get(id) ?? []);
    return misfitsAfter(planOf(rows), itsResized).map((misfit) => ({ ...withStore(rows.planogram), ...misfit }));
  });
}
