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
