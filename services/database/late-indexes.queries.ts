import type { Sql } from './sql.types';

/**
 * Rows arrive in no order of these indexes, so each page of a first download would rewrite them whole, and its time
 * would grow with the square of the workspace. Queries and migrations must not count on them before it has finished.
 */
const LATE_INDEXES = {
  // With the id, Find product can ask where a match stands without reading its row.
  products_by_search: 'products (search, id) WHERE deleted = 0',
  products_by_code: 'products (substr(search, -14)) WHERE deleted = 0',
  positions_by_product: 'positions (productId)',
};

export async function dropLateIndexes(sql: Sql): Promise<void> {
  for (const name of Object.keys(LATE_INDEXES)) await sql.run(`DROP INDEX IF EXISTS ${name}`);
}

export async function buildLateIndexes(sql: Sql): Promise<void> {
  for (const [name, on] of Object.entries(LATE_INDEXES)) await sql.run(`CREATE INDEX IF NOT EXISTS ${name} ON ${on}`);
}
