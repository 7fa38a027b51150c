import { looksLikeCode } from '@/domain/finding';
import { groupBy } from '@/domain/group-by';
import { isValidGtin, type Product } from '@/domain/rows';
import { searchCondition, selectByIds } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { findProductWithCode } from '@/services/editor/product-code.queries';

import { LIVE_POSITIONS, selectPlaces, type ProductPlace } from './places.queries';

export interface Sought {
  text: string;
  /** Scanned or ended with Enter, so a code names one product and is not a part of longer ones. */
  isWhole: boolean;
}

export interface FoundProduct {
  product: Product;
  places: ProductPlace[];
}

export interface Found {
  sought: Sought;
  /** Those with a place in the store come first, and each kind by name. */
  products: FoundProduct[];
  hasMore: boolean;
}

/** Until a first download has built the index, a look-up for each product would read every position each time. */
async function isPlacedCondition(sql: Sql): Promise<string> {
  const [index] = await sql.all("SELECT 1 FROM sqlite_master WHERE name = 'positions_by_product'");
  const inStore = `SELECT p.productId FROM ${LIVE_POSITIONS} AND g.storeId = ?`;
  return index ? `EXISTS (${inStore} AND p.productId = products.id)` : `+products.id IN (${inStore})`;
}

/** The first `count` matches, counting those that the store places before any other. The catalogue is scanned once. */
async function searchPlacedFirst(sql: Sql, storeId: string, text: string, count: number): Promise<Product[]> {
  const { where, params } = searchCondition('products', text);
  const isPlaced = await isPlacedCondition(sql);
  const first = await sql.all<{ id: string; search: string; isPlaced: number }>(
    `SELECT id, search, ${isPlaced} AS isPlaced FROM products WHERE ${where} ORDER BY search, id LIMIT ?`,
    [storeId, ...params, count],
  );
  const others = first.filter((match) => !match.isPlaced);
  const last = first[count - 1];
  const later =
    last && others.length > 0
      ? await sql.all<{ id: string }>(
          `SELECT id FROM products WHERE (search, id) > (?, ?) AND ${where} AND ${isPlaced} ORDER BY search, id LIMIT ?`,
          [last.search, last.id, ...params, storeId, others.length],
        )
      : [];
  const ids = [...first.filter((match) => match.isPlaced), ...later, ...others].slice(0, count).map(({ id }) => id);
  const found = await selectByIds(sql, 'products', ids);
  return found.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

async function selectMatches(sql: Sql, storeId: string, { text, isWhole }: Sought, count: number): Promise<Product[]> {
  if (text === '') return [];
  if (isWhole && looksLikeCode(text)) {
    const product = await findProductWithCode(sql, text);
    if (product) return [product];
    if (isValidGtin(text)) return [];
  }
  return searchPlacedFirst(sql, storeId, text, count);
}

/** The first `limit` products that match, each with all its places in the store. */
export async function findInStore(sql: Sql, storeId: string, sought: Sought, limit: number): Promise<Found> {
  const matches = await selectMatches(sql, storeId, sought, limit + 1);
  const shown = matches.slice(0, limit);
  const ids = shown.map(({ id }) => id);
  const placesOf = groupBy(await selectPlaces(sql, ids, storeId), ({ position }) => position.productId);
  const products = shown.map((product) => ({ product, places: placesOf.get(product.id) ?? [] }));
  return { sought, products, hasMore: matches.length > limit };
}
