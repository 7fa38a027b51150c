import { sql } from 'kysely';

import { imageIdOf, TABLE_NAMES, type TableName } from '@/domain/rows';
import { rowsById, type WorkspaceStorage } from '@/server/storage/rows';

/** Each table's rows as JSON texts with commas between, which the database joins so that no row is parsed. */
export type JoinedTables = Record<TableName, string | null>;

/** Selects `JoinedTables` from rows with a `table_name` and a `body`. */
export const JOINED_BODIES = sql.raw(
  TABLE_NAMES.map((table) => `string_agg(body, ',') filter (where table_name = '${table}') as "${table}"`).join(),
);

/** Selects, as `placedIds`, the products of rows with a `product_id`. */
export const PLACED_IDS = sql.raw(`string_agg(product_id, ',') as "placedIds"`);

export function withRows(tables: JoinedTables, table: TableName, rows: object[]): JoinedTables {
  return { ...tables, [table]: [tables[table], JSON.stringify(rows).slice(1, -1)].filter(Boolean).join() };
}

/** Adds the products that positions place, with their pictures' rows, for a device that lacks the catalogue. */
export async function withPlaced(
  workspace: WorkspaceStorage,
  tables: JoinedTables,
  placedIds: string | null,
): Promise<JoinedTables> {
  if (!placedIds) return tables;
  const products = await rowsById(workspace, 'products', [...new Set(placedIds.split(','))]);
  const pictures = await rowsById(
    workspace,
    'attachments',
    products.flatMap((product) => imageIdOf(product) ?? []),
  );
  return withRows(withRows(tables, 'products', products), 'attachments', pictures);
}

/** One curly quote would make a device decode the whole page the slow way, and hold it at two bytes a character. */
function escapedToAscii(json: string): string {
  return json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function replyJson(tables: JoinedTables, rest: object): string {
  const lists = TABLE_NAMES.map((table) => `"${table}":[${escapedToAscii(tables[table] ?? '')}]`).join();
  return `{"tables":{${lists}},${JSON.stringify(rest).slice(1)}`;
}
