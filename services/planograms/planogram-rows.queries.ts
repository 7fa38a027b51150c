import { ATTACHMENT_PARENT_TABLES, type Planogram, type PlanogramRows, type TableName } from '@/domain/rows';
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

const PLANOGRAM_ID_OF: Partial<Record<TableName, string>> = {
  segments: 'SELECT planogramId FROM segments WHERE id = ?',
  fixtures: 'SELECT planogramId FROM fixtures f JOIN segments s ON s.id = f.segmentId WHERE f.id = ?',
  positions: `SELECT planogramId FROM positions p
    JOIN fixtures f ON f.id = p.fixtureId JOIN segments s ON s.id = f.segmentId WHERE p.id = ?`,
};

/** The planogram that a row lies in, deleted or not. Null for rows outside any, such as products. */
export async function findPlanogramId(sql: Sql, table: TableName, id: string): Promise<string | null> {
  if (table === 'planograms') return id;
  if (table === 'attachments') {
    const [file] = await selectByIds(sql, table, [id]);
    return file ? findPlanogramId(sql, ATTACHMENT_PARENT_TABLES[file.parentType], file.parentId) : null;
  }
  const statement = PLANOGRAM_ID_OF[table];
  const [found] = statement ? await sql.all<{ planogramId: string }>(statement, [id]) : [];
  return found?.planogramId ?? null;
}

/** The live planograms, in live stores, that place a product anywhere but in the positions `except`. */
export function selectPlanogramsPlacing(sql: Sql, productId: string, except: string[] = []): Promise<Planogram[]> {
  return selectRows(
    sql,
    'planograms',
    `WHERE deleted = 0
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
