import { bringUpToDate, foldForSearch, gtinKey, isValidGtin, type Row, type TableName } from '@/domain/rows';

import type { Sql, SqlValue } from './sql.types';

/*
 * Each table holds the rows that the user sees, tombstones included, so filter by `deleted = 0`.
 * Its columns are `id`, `updatedAt`, `deleted`, the references (`storeId`, `planogramId`, `segmentId`, `fixtureId`,
 * `productId`, `parentId`), `search` on stores and products, and `doc`. Read any other field as `doc ->> 'name'`.
 */

/** Parses the JSON in the `doc` column of `statement`. One string crosses from SQLite far faster than many rows. */
export async function selectDocs<Doc>(sql: Sql, statement: string, params: SqlValue[] = []): Promise<Doc[]> {
  const [found] = await sql.all<{ docs: string | null }>(
    `SELECT group_concat(doc) AS docs FROM (${statement})`,
    params,
  );
  return JSON.parse(`[${found?.docs ?? ''}]`) as Doc[];
}

/** `clauses` follows the table's name, as in `WHERE deleted = 0 AND storeId = ? ORDER BY …`. */
export async function selectRows<T extends TableName>(
  sql: Sql,
  table: T,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Row<T>[]> {
  const rows = await selectDocs<Row<T>>(sql, `SELECT ${table}.doc FROM ${table} ${clauses}`, params);
  return rows.map((row) => bringUpToDate(table, row));
}

/** Tombstones too, in no particular order. */
export function selectByIds<T extends TableName>(sql: Sql, table: T, ids: Iterable<string>): Promise<Row<T>[]> {
  return selectRows(sql, table, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify([...ids])]);
}

/** The live row, or null. */
export async function findRow<T extends TableName>(sql: Sql, table: T, id: string): Promise<Row<T> | null> {
  const [row] = await selectRows(sql, table, 'WHERE id = ? AND deleted = 0', [id]);
  return row ?? null;
}

const MOST_SEARCH_WORDS = 8;

/**
 * Matches live stores or products whose `search` column holds every typed word, or a barcode in its other form.
 * That column starts with the name, so `ORDER BY search` sorts by name, and for products it uses the index.
 */
export function searchCondition(table: 'stores' | 'products', typed: string): { where: string; params: string[] } {
  const words = foldForSearch(typed).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const spellings = words.map((word) => (isValidGtin(word) ? [word, gtinKey(word)] : [word]));
  const found = spellings.map((ways) => `(${ways.map(() => `instr(${table}.search, ?) > 0`).join(' OR ')})`);
  return { where: [`${table}.deleted = 0`, ...found].join(' AND '), params: spellings.flat() };
}
