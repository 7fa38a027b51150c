import { placesOf } from '@/domain/finding';
import { groupBy } from '@/domain/group-by';
import { addressOf, byPlanogram, compareText, planOf, type Address, type Plan } from '@/domain/layout';
import { bringUpToDate, sortKey, type Planogram, type Position, type Row } from '@/domain/rows';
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

/** An address counts only siblings, so the rest of each planogram is left unread. */
const AROUND_PLACES = {
  stores: 'deleted = 0 AND id IN (SELECT storeId FROM holders)',
  planograms: 'id IN (SELECT planogramId FROM holders)',
  segments: 'deleted = 0 AND planogramId IN (SELECT planogramId FROM holders)',
  fixtures: 'deleted = 0 AND segmentId IN (SELECT segmentId FROM holders)',
  positions: 'deleted = 0 AND fixtureId IN (SELECT fixtureId FROM holders)',
  products:
    'id IN (SELECT productId FROM positions WHERE deleted = 0 AND fixtureId IN (SELECT fixtureId FROM holders))',
};

type Around = keyof typeof AROUND_PLACES;

/** One statement, since each costs several trips to the database's thread. */
const SELECT_AROUND = `WITH holders AS MATERIALIZED (
    SELECT DISTINCT fixtureId, segmentId, planogramId, storeId FROM ${LIVE_POSITIONS}
      AND p.productId IN (SELECT value FROM json_each(?)) AND g.storeId = coalesce(?, g.storeId))
  SELECT ${Object.entries(AROUND_PLACES)
    .map(([table, where]) => `(SELECT group_concat(doc) FROM ${table} WHERE ${where}) AS ${table}`)
    .join(', ')}`;

/** The places of these products in one store, or in every store on the device: by store, planogram and walking order. */
export async function selectPlaces(sql: Sql, productIds: string[], storeId: string | null): Promise<ProductPlace[]> {
  if (productIds.length === 0) return [];
  const [docs] = await sql.all<Record<Around, string | null>>(SELECT_AROUND, [JSON.stringify(productIds), storeId]);
  const rowsOf = <T extends Around>(table: T): Row<T>[] =>
    (JSON.parse(`[${docs?.[table] ?? ''}]`) as Row<T>[]).map((row) => bringUpToDate(table, row));
  const plans = byPlanogram({
    planograms: rowsOf('planograms').sort(byName),
    segments: rowsOf('segments'),
    fixtures: rowsOf('fixtures'),
    positions: rowsOf('positions'),
    products: rowsOf('products'),
  }).map((rows) => planOf(rows));

  function placesIn(plan: Plan, storeName: string): ProductPlace[] {
    const { planogram } = plan;
    return productIds
      .flatMap((id) => placesOf(plan, id))
      .map((place) => ({ position: place.position.position, address: addressOf(plan, place), planogram, storeName }));
  }

  const plansOf = groupBy(plans, ({ planogram }) => planogram.storeId);
  return rowsOf('stores')
    .sort(byName)
    .flatMap(({ id, name }) => plansOf.get(id)?.flatMap((plan) => placesIn(plan, name)) ?? []);
}

function byName(one: { name: string }, other: { name: string }): number {
  return compareText(sortKey(one.name), sortKey(other.name));
}
