import { placesOf } from '@/domain/finding';
import { groupBy } from '@/domain/group-by';
import { addressOf, compareText, planOf, type Address } from '@/domain/layout';
import { sortKey, type Planogram, type Position, type Row, type TableName } from '@/domain/rows';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export interface ProductPlace {
  position: Position;
  address: Address;
  planogram: Planogram;
  storeName: string;
}

/**
 * The live positions `p` in the planograms `g` that are whole on this device. CROSS JOIN makes SQLite start from the
 * positions of a product, and not from all those of a store.
 */
export const LIVE_POSITIONS = `positions p
  CROSS JOIN fixtures f ON f.id = p.fixtureId
  CROSS JOIN segments s ON s.id = f.segmentId
  CROSS JOIN planograms g ON g.id = s.planogramId
  WHERE p.deleted + f.deleted + s.deleted + g.deleted = 0 AND +g.id IN wholePlanograms`;

const AMONG = 'IN (SELECT value FROM json_each(?))';

/** The places of these products in one store, or in every store on the device: by store, planogram and walking order. */
export async function selectPlaces(sql: Sql, productIds: string[], storeId: string | null): Promise<ProductPlace[]> {
  const holders = await sql.all<{ fixtureId: string; segmentId: string; planogramId: string }>(
    `SELECT DISTINCT fixtureId, segmentId, planogramId FROM ${LIVE_POSITIONS}
      AND p.productId ${AMONG} AND g.storeId = coalesce(?, g.storeId)`,
    [JSON.stringify(productIds), storeId],
  );
  if (holders.length === 0) return [];
  const liveIn = <T extends TableName>(table: T, parent: keyof (typeof holders)[number]): Promise<Row<T>[]> =>
    selectRows(sql, table, `WHERE deleted = 0 AND ${parent} ${AMONG}`, [
      JSON.stringify(holders.map((holder) => holder[parent])),
    ]);

  // An address counts only siblings, so the rest of each planogram is left unread.
  const planograms = await selectByIds(sql, 'planograms', new Set(holders.map(({ planogramId }) => planogramId)));
  const segmentsOf = groupBy(await liveIn('segments', 'planogramId'), ({ planogramId }) => planogramId);
  const fixturesOf = groupBy(await liveIn('fixtures', 'segmentId'), ({ segmentId }) => segmentId);
  const neighbours = await liveIn('positions', 'fixtureId');
  const positionsOf = groupBy(neighbours, ({ fixtureId }) => fixtureId);
  const placed = await selectByIds(sql, 'products', new Set(neighbours.map(({ productId }) => productId)));
  const productOf = new Map(placed.map((product) => [product.id, product]));
  const stores = await selectByIds(sql, 'stores', new Set(planograms.map((planogram) => planogram.storeId)));

  function placesIn(planogram: Planogram, storeName: string): ProductPlace[] {
    const segments = segmentsOf.get(planogram.id) ?? [];
    const fixtures = segments.flatMap(({ id }) => fixturesOf.get(id) ?? []);
    const positions = fixtures.flatMap(({ id }) => positionsOf.get(id) ?? []);
    const products = positions.flatMap(({ productId }) => productOf.get(productId) ?? []);
    const plan = planOf({ planogram, segments, fixtures, positions, products });
    return productIds
      .flatMap((id) => placesOf(plan, id))
      .map((place) => ({ position: place.position.position, address: addressOf(plan, place), planogram, storeName }));
  }

  const planogramsOf = groupBy(planograms.sort(byName), (planogram) => planogram.storeId);
  return stores
    .filter(({ deleted }) => !deleted)
    .sort(byName)
    .flatMap(({ id, name }) => planogramsOf.get(id)?.flatMap((planogram) => placesIn(planogram, name)) ?? []);
}

function byName(one: { name: string }, other: { name: string }): number {
  return compareText(sortKey(one.name), sortKey(other.name));
}
