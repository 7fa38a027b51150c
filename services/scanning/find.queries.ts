import { looksLikeCode } from '@/domain/finding';
import { groupBy } from '@/domain/group-by';
import { isValidGtin, type Product } from '@/domain/rows';
import { searchProducts } from '@/services/catalogue/products.queries';
import { searchCondition, selectRows } from '@/services/database/rows.queries';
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

/** The first `count` matches, counting those that the store places before any other. */
async function searchPlacedFirst(sql: Sql, storeId: string, text: string, count: number): Promise<Product[]> {
  const { products, hasMore } = await searchProducts(sql, text, count);
  if (!hasMore) return products;
  const { where, params } = searchCondition('products', text);
  const clauses = `WHERE ${where} AND ${await isPlacedCondition(sql)} ORDER BY search LIMIT ?`;
  const placed = await selectRows(sql, 'products', clauses, [...params, storeId, count]);
  const placedIds = new Set(placed.map(({ id }) => id));
  return [...placed, ...products.filter(({ id }) => !placedIds.has(id))].slice(0, count);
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
  const ids = matches.map(({ id }) => id);
  const placesOf = groupBy(await selectPlaces(sql, ids, storeId), ({ position }) => position.productId);
  const found = matches.map((product) => ({ product, places: placesOf.get(product.id) ?? [] }));
  found.sort((one, other) => Math.sign(other.places.length) - Math.sign(one.places.length));
  return { sought, products: found.slice(0, limit), hasMore: found.length > limit };
}
