import {
  byTable,
  descriptorOf,
  ownerOf,
  pathUp,
  type Planogram,
  type PlanogramRows,
  type TableName,
} from '@/domain/rows';
import { findRow, selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

function idsOf(rows: { id: string }[]): string {
  return JSON.stringify(rows.map(({ id }) => id));
}

/** Null once the planogram or its store is deleted. */
export async function selectPlanogramRows(sql: Sql, id: string, alsoProducts: string[]): Promise<PlanogramRows | null> {
  const planogram = await findRow(sql, 'planograms', id);
  if (!planogram || (await isInDeletedStore(sql, planogram))) return null;
  const liveIn = (parent: string): string => `WHERE deleted = 0 AND ${parent} IN (SELECT value FROM json_each(?))`;
  const segments = await selectRows(sql, 'segments', liveIn('planogramId'), [idsOf([planogram])]);
  const fixtures = await selectRows(sql, 'fixtures', liveIn('segmentId'), [idsOf(segments)]);
  const positions = await selectRows(sql, 'positions', liveIn('fixtureId'), [idsOf(fixtures)]);
  // A product deleted under a pending position is still drawn, from its tombstone.
  const productIds = new Set([...positions.map(({ productId }) => productId), ...alsoProducts]);
  const products = await selectByIds(sql, 'products', productIds);
  return { planogram, segments, fixtures, positions, products };
}

async function isInDeletedStore(sql: Sql, { storeId }: Planogram): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM stores WHERE id = ? AND deleted = 1', [storeId])).length > 0;
}

/** One statement for the whole way up, since every tap asks. */
const PLANOGRAM_ID_OF = byTable((table) => {
  const path = pathUp(table, 'planograms');
  const tables = [table, ...(path ?? []).map((step) => step.table)];
  return path?.reduce((id, { field }, at) => `(SELECT ${field} FROM ${tables[at]} WHERE id = ${id})`, '?');
});

/** The planogram that a row lies in, deleted or not. Null for rows outside any, such as products. */
export async function findPlanogramId(sql: Sql, table: TableName, id: string): Promise<string | null> {
  const lookUp = PLANOGRAM_ID_OF[table];
  if (lookUp) return (await sql.all<{ id: string | null }>(`SELECT ${lookUp} AS id`, [id]))[0]?.id ?? null;
  const [row] = descriptorOf(table).subject ? await selectByIds(sql, table, [id]) : [];
  const owner = row && ownerOf(table, row);
  return owner ? findPlanogramId(sql, owner.table, owner.rowId) : null;
}

/** The live planograms, in live stores, that place a product anywhere but in the positions `except`. */
export function selectPlanogramsPlacing(sql: Sql, productId: string, except: string[] = []): Promise<Planogram[]> {
  return selectRows(
    sql,
    'planograms',
    `WHERE deleted = 0 AND id IN wholePlanograms
      AND storeId NOT IN (SELECT id FROM stores WHERE deleted = 1)
      AND id IN (
        SELECT planogramId FROM positions p
        JOIN fixtures f ON f.id = p.fixtureId JOIN segments s ON s.id = f.segmentId
        WHERE p.productId = ? AND p.deleted = 0 AND p.id NOT IN (SELECT value FROM json_each(?))
      )
    ORDER BY doc ->> 'name'`,
    [productId, JSON.stringify(except)],
  );
}
