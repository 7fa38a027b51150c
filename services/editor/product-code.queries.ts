import { gtinKey, isValidGtin, type Product } from '@/domain/rows';
import { selectProductsByUpc } from '@/services/catalogue/products.queries';
import { searchCondition, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

/** The one product whose barcode or article number is exactly `code`, or null if there are none or several. */
export async function findProductWithCode(sql: Sql, code: string): Promise<Product | null> {
  const byBarcode = isValidGtin(code) ? await selectProductsByUpc(sql, [gtinKey(code)]) : [];
  const { where, params } = searchCondition('products', code);
  const bySku = `WHERE ${where} AND doc ->> 'sku' = ? COLLATE NOCASE LIMIT 2`;
  const [found, another] =
    byBarcode.length > 0 ? byBarcode : await selectRows(sql, 'products', bySku, [...params, code]);
  return found && !another ? found : null;
}
