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

/**
 * The products of the plans that kept stores have yet to start. Each comes as it was published, for the look before
 * the reset, and as it is now, for the reset itself.
 */
export function selectAssignedProducts(sql: Sql): Promise<PlacedProduct[]> {
  return selectDocs(
    sql,
    `WITH waiting AS (
      SELECT planId FROM assignments WHERE storeId IN (SELECT id FROM keptStores) AND id NOT IN (
        SELECT doc ->> 'assignmentId' FROM visits WHERE deleted = 0 AND doc ->> 'kind' = 'reset' AND doc ->> 'assignmentId' NOTNULL
      )
      EXCEPT SELECT id FROM publishedPlans WHERE doc ->> 'withdrawn'
    ),
    layouts AS MATERIALIZED (SELECT doc ->> 'layout' AS layout FROM publishedLayouts WHERE id IN waiting),
    copies AS MATERIALIZED (
      SELECT value ->> 'id' AS id, value ->> 'imageUrl' AS imageUrl
      FROM layouts, json_each(iif(json_valid(layout), layout, '{}'), '$.products') WHERE type = 'object'
    )
    SELECT json_object('id', id, 'imageUrl', imageUrl) AS doc FROM (
      SELECT id, imageUrl FROM copies WHERE typeof(imageUrl) = 'text'
      UNION SELECT id, doc ->> 'imageUrl' FROM products WHERE id IN (SELECT id FROM copies)
    )`,
  );
}

/** Those of `ids` that the server has as images. No download could bring the others. */
export async function selectKnownImageIds(sql: Sql, ids: readonly string[]): Promise<string[]> {
  return selectDocs(
    sql,
    `SELECT json_quote(id) AS doc FROM attachments
    WHERE id IN (SELECT value FROM json_each(?)) AND deleted = 0 AND attachments.doc ->> 'kind' = 'image'`,
    [JSON.stringify(ids)],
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
