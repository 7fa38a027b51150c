import { groupBy } from '@/domain/group-by';
import { bringUpToDate, rowKey, type Row, type RowRef, type StampedRow, type TableName } from '@/domain/rows';

import type { SqlRecord } from './record-insert';
import { UPSERTS } from './row-upsert';
import { selectDocs } from './rows.queries';
import type { Sql, SqlValue } from './sql.types';

/** Few enough to prepare within a frame, so that taps are answered during a download. */
const ROWS_PER_STATEMENT = 200;

export interface StoredRow extends RowRef {
  /** The server's version with the queue on top. */
  visible: Row | null;
  server: Row | null;
  /** What `visible` was when the row was read. */
  readonly written: Row | null;
}

/** A row's `doc`, then its `server` column if changes are pending. */
type Versions = [Row, (object | null)?];

const VERSIONS = `'[' || doc || coalesce(',' || server, '') || ']' AS doc`;

function versionsOf(table: TableName, [doc, beneath]: Versions): { visible: Row; server: Row | null } {
  const visible = bringUpToDate(table, doc);
  return { visible, server: beneath === undefined ? visible : beneath && { ...visible, ...beneath } };
}

/** The rows that match `clauses`, without their pending changes. */
export async function selectServerRows(
  sql: Sql,
  table: TableName,
  clauses: string,
  params: SqlValue[],
): Promise<Row[]> {
  const found = await selectDocs<Versions>(sql, `SELECT ${VERSIONS} FROM ${table} ${clauses}`, params);
  return found.flatMap((versions) => versionsOf(table, versions).server ?? []);
}

/** Has an entry for every ref, also for rows that the device does not hold. */
export async function readStoredRows(sql: Sql, refs: Iterable<RowRef>): Promise<Map<string, StoredRow>> {
  const stored = new Map<string, StoredRow>();
  for (const [table, wanted] of groupBy(refs, (ref) => ref.table)) {
    const ids = new Set(wanted.map(({ rowId }) => rowId));
    const found = await selectDocs<Versions>(
      sql,
      `SELECT ${VERSIONS} FROM json_each(?) wanted CROSS JOIN ${table} ON ${table}.id = wanted.value`,
      [JSON.stringify([...ids])],
    );
    for (const rowId of ids)
      stored.set(rowKey({ table, rowId }), { table, rowId, visible: null, server: null, written: null });
    for (const versions of found) {
      const { visible, server } = versionsOf(table, versions);
      stored.set(rowKey({ table, rowId: visible.id }), { table, rowId: visible.id, visible, server, written: visible });
    }
  }
  return stored;
}

export async function deleteRows(sql: Sql, refs: RowRef[]): Promise<void> {
  for (const [table, gone] of groupBy(refs, (ref) => ref.table)) {
    await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(gone.map(({ rowId }) => rowId)),
    ]);
  }
}

export async function writeStoredRows(sql: Sql, rows: Iterable<StoredRow>): Promise<void> {
  for (const [table, stored] of groupBy(rows, (row) => row.table)) {
    const upsert = UPSERTS[table];
    const inPlace: SqlRecord[] = [];
    const moved: SqlRecord[] = [];
    for (const { visible, server, written } of stored) {
      if (visible)
        (written && upsert.indexesAlike(written, visible) ? inPlace : moved).push(upsert.toRecord(visible, server));
    }
    await upsert.leavingIndexes.run(sql, inPlace);
    await upsert.always.run(sql, moved);
    await deleteRows(
      sql,
      stored.filter(({ visible }) => !visible),
    );
  }
}

/** For rows without pending changes. A row replaces only an older one. */
export async function writeServerRows(sql: Sql, table: TableName, rows: StampedRow[]): Promise<void> {
  const upsert = UPSERTS[table];
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await sql.run(upsert.ifNewer, [upsert.toList(rows.slice(from, from + ROWS_PER_STATEMENT))]);
  }
}

/** As `writeServerRows`, and returns the rows that were news to the device. */
export async function writeServerNews(sql: Sql, table: TableName, rows: StampedRow[]): Promise<StampedRow[]> {
  const upsert = UPSERTS[table];
  const written = await sql.all<{ id: string }>(`${upsert.ifNewer} RETURNING id`, [upsert.toList(rows)]);
  const ids = new Set(written.map(({ id }) => id));
  return rows.filter(({ id }) => ids.has(id));
}
