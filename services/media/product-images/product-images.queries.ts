import { groupBy } from '@/domain/group-by';
import { imageIdOf } from '@/domain/rows';
import { selectDocs } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export interface PlacedProduct {
  id: string;
  imageUrl: string | null;
}

export function selectPlacedProducts(sql: Sql): Promise<PlacedProduct[]> {
  return selectDocs(
    sql,
    `SELECT json_object('id', id, 'imageUrl', doc ->> 'imageUrl') AS doc FROM products
    WHERE id IN (SELECT productId FROM positions WHERE deleted = 0)`,
  );
}

/** By planogram id. It leaves out images that the server does not have, since no download could bring them. */
export async function selectImageIdsByPlanogram(sql: Sql, storeId: string): Promise<Map<string, string[]>> {
  const uses = await selectDocs<{ planogramId: string; imageUrl: string }>(
    sql,
    `WITH placed AS (
      SELECT DISTINCT g.id AS planogramId, p.productId FROM planograms g
        JOIN segments s ON s.planogramId = g.id
        JOIN fixtures f ON f.segmentId = s.id
        JOIN positions p ON p.fixtureId = f.id
      WHERE g.storeId = ? AND p.deleted = 0
    )
    SELECT json_object('planogramId', planogramId, 'imageUrl', r.doc ->> 'imageUrl') AS doc FROM placed
      CROSS JOIN products r ON r.id = productId
      CROSS JOIN attachments a ON a.id = substr(r.doc ->> 'imageUrl', -36)
    WHERE a.deleted = 0 AND a.doc ->> 'kind' = 'image'`,
    [storeId],
  );
  const groups = [...groupBy(uses, ({ planogramId }) => planogramId)];
  return new Map(groups.map(([id, used]) => [id, used.flatMap((use) => imageIdOf(use) ?? [])]));
}
