import { groupBy } from '@/domain/group-by';
import {
  foldForSearch,
  gtinKey,
  referencesOf,
  type Product,
  type Row,
  type StampedRow,
  type Store,
  type TableName,
} from '@/domain/rows';

import { rowKey, type RowRef } from './row-key';
import { selectDocs } from './rows.queries';
import type { Sql } from './sql.types';

export interface StoredRow extends RowRef {
  /** The server's version with the queue on top. */
  visible: Row | null;
  server: Row | null;
}

const SEARCH_WORDS: Partial<Record<TableName, (row: Row) => string[]>> = {
  stores: (row) => [row as Store].flatMap(({ name, code }) => [name, code]),
  products: (row) => {
    const { name, brand, category, upc } = row as Product;
    // An imported product whose UPC stands in for its name has only its category to be found by. The key comes last.
    return [name, brand, name === upc ? category : '', gtinKey(upc)];
  },
};

/** A row for `upsertStatement`: what is not a field of the row travels in two extra properties. */
function toRecord(table: TableName, row: Row, server?: Row | null): object {
  const words = SEARCH_WORDS[table]?.(row);
  if (!words && server === undefined) return row;
  return { ...row, _search: words && foldForSearch(words.join('\n')), _server: server };
}

function upsertStatement(table: TableName, from: 'server' | 'device'): string {
  const references = table === 'attachments' ? ['parentId'] : referencesOf(table).map(({ field }) => field);
  const values = new Map(['id', 'updatedAt', 'deleted', ...references].map((name) => [name, `value ->> '${name}'`]));
  if (SEARCH_WORDS[table]) values.set('search', `value ->> '_search'`);
  if (from === 'device') values.set('server', `value -> '_server'`);
  const hasExtras = values.has('search') || values.has('server');
  values.set('doc', hasExtras ? `json_remove(value, '$._search', '$._server')` : 'value');
  const columns = [...values.keys()];
  const updates = columns.slice(1).map((name) => `${name} = excluded.${name}`);
  return `INSERT INTO ${table} (${columns.join()}) SELECT ${[...values.values()].join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join()} ${from === 'server' ? 'WHERE excluded.updatedAt > updatedAt' : ''}`;
}

/** Has an entry for every ref, also for rows that the device does not hold. */
export async function readStoredRows(sql: Sql, refs: Iterable<RowRef>): Promise<Map<string, StoredRow>> {
  const stored = new Map<string, StoredRow>();
  for (const [table, wanted] of groupBy(refs, (ref) => ref.table)) {
    const ids = new Set(wanted.map(({ rowId }) => rowId));
    const found = await selectDocs<[Row, (Row | null)?]>(
      sql,
      `SELECT '[' || doc || coalesce(',' || server, '') || ']' AS doc
       FROM json_each(?) wanted CROSS JOIN ${table} ON ${table}.id = wanted.value`,
      [JSON.stringify([...ids])],
    );
    for (const rowId of ids) stored.set(rowKey({ table, rowId }), { table, rowId, visible: null, server: null });
    for (const [visible, server = visible] of found) {
      stored.set(rowKey({ table, rowId: visible.id }), { table, rowId: visible.id, visible, server });
    }
  }
  return stored;
}

export async function writeStoredRows(sql: Sql, rows: Iterable<StoredRow>): Promise<void> {
  for (const [table, stored] of groupBy(rows, (row) => row.table)) {
    const records = stored.flatMap(({ visible, server }) =>
      visible ? [toRecord(table, visible, visible === server ? undefined : server)] : [],
    );
    const gone = stored.filter(({ visible }) => !visible).map(({ rowId }) => rowId);
    if (records.length > 0) await sql.run(upsertStatement(table, 'device'), [JSON.stringify(records)]);
    if (gone.length > 0) {
      await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(gone)]);
    }
  }
}

function toServerRecords(table: TableName, rows: StampedRow[]): string {
  return JSON.stringify(rows.map((row) => toRecord(table, row)));
}

/** For rows without pending changes. A row replaces only an older one. */
export function writeServerRows(sql: Sql, table: TableName, rows: StampedRow[]): Promise<void> {
  return sql.run(upsertStatement(table, 'server'), [toServerRecords(table, rows)]);
}

/** As `writeServerRows`, and returns the rows that were news to the device. */
export async function writeServerNews(sql: Sql, table: TableName, rows: StampedRow[]): Promise<StampedRow[]> {
  const statement = `${upsertStatement(table, 'server')} RETURNING id`;
  const written = await sql.all<{ id: string }>(statement, [toServerRecords(table, rows)]);
  const ids = new Set(written.map(({ id }) => id));
  return rows.filter(({ id }) => ids.has(id));
}
