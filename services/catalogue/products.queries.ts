import type { Product } from '@/domain/rows';
import { searchCondition, selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export interface ProductMatches {
  typed: string;
  /** The first matches, by name. */
  products: Product[];
  hasMore: boolean;
}

export async function searchProducts(sql: Sql, typed: string, limit: number): Promise<ProductMatches> {
  const { where, params } = searchCondition('products', typed);
  const found = await selectRows(sql, 'products', `WHERE ${where} ORDER BY search LIMIT ?`, [...params, limit + 1]);
  return { typed, products: found.slice(0, limit), hasMore: found.length > limit };
}

/** A deleted product too, so that an open form can say what became of it. */
export async function findProduct(sql: Sql, id: string): Promise<Product | null> {
  const [product] = await selectByIds(sql, 'products', [id]);
  return product ?? null;
}

/** The live products with these `gtinKey`s. The search column ends with the key, so only its index is read. */
export function selectProductsByUpc(sql: Sql, upcKeys: string[]): Promise<Product[]> {
  const clauses = `WHERE rowid IN (
    SELECT rowid FROM products WHERE deleted = 0 AND substr(search, -14) IN (SELECT value FROM json_each(?)))`;
  return selectRows(sql, 'products', clauses, [JSON.stringify(upcKeys)]);
}
