import { sql, type SelectQueryBuilder } from 'kysely';

import type { TableRow } from '@/domain/protocol/stamps';
import {
  fieldValue,
  PARENT_OF,
  PRODUCT_OF_POSITION,
  type Reference,
  type StampedRow,
  type TableName,
} from '@/domain/rows';

import { insertMany, isAnyOf } from './bulk';
import type { Schema } from './schema';
import type { Storage } from './storage';

/** The storage, or a transaction on it, narrowed to one workspace. Every query on rows goes through one. */
export interface Scope extends Storage {
  workspaceId: string;
}

type BodyQuery = SelectQueryBuilder<Schema, 'synced_rows', { body: string }>;

function bodiesOf({ db, workspaceId }: Scope, table: TableName): BodyQuery {
  return db
    .selectFrom('synced_rows')
    .select('body')
    .where('workspace_id', '=', workspaceId)
    .where('table_name', '=', table);
}

async function parsed<T extends TableName>(query: BodyQuery): Promise<StampedRow<T>[]> {
  return (await query.execute()).map(({ body }) => JSON.parse(body) as StampedRow<T>);
}

export function rowsById<T extends TableName>(scope: Scope, table: T, ids: string[]): Promise<StampedRow<T>[]> {
  return parsed(bodiesOf(scope, table).where(isAnyOf(scope, 'id', ids)));
}

export async function rowById<T extends TableName>(scope: Scope, table: T, id: string): Promise<StampedRow<T> | null> {
  return (await rowsById(scope, table, [id]))[0] ?? null;
}

export function liveRows<T extends TableName>(scope: Scope, table: T): Promise<StampedRow<T>[]> {
  return parsed(bodiesOf(scope, table).where('deleted', '=', 0));
}

/** Tombstones too, oldest first. */
export function rowsStampedAfter<T extends TableName>(scope: Scope, table: T, stamp: number): Promise<StampedRow<T>[]> {
  return parsed(bodiesOf(scope, table).where('stamp', '>', stamp).orderBy('stamp'));
}

export function liveReferrers(scope: Scope, table: TableName, to: Reference, ids: string[]): Promise<StampedRow[]> {
  const column = to.field === PRODUCT_OF_POSITION.field ? 'product_id' : 'parent_id';
  return parsed(bodiesOf(scope, table).where(isAnyOf(scope, column, ids)));
}

export async function planogramSizes(scope: Scope, ids: string[]): Promise<Map<string, number>> {
  const { db, workspaceId } = scope;
  const { rows } = await sql<{ id: string; size: number }>`
    select s.parent_id as id, cast(sum(1 + (
      select coalesce(sum(1 + (
        select count(*) from synced_rows p
        where p.workspace_id = ${workspaceId} and p.table_name = 'positions' and p.parent_id = f.id
      )), 0) from synced_rows f
      where f.workspace_id = ${workspaceId} and f.table_name = 'fixtures' and f.parent_id = s.id
    )) as integer) as size
    from synced_rows s
    where s.workspace_id = ${workspaceId} and s.table_name = 'segments' and ${isAnyOf(scope, 's.parent_id', ids)}
    group by s.parent_id`.execute(db);
  return new Map(rows.map(({ id, size }) => [id, size]));
}

const CHANGING_COLUMNS = ['stamp', 'deleted', 'parent_id', 'product_id', 'body'];

const UPSERT = {
  table: 'synced_rows',
  columns: ['workspace_id', 'table_name', 'id', ...CHANGING_COLUMNS],
  onConflict: `on conflict (workspace_id, table_name, id) do update set
    ${CHANGING_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`,
} as const;

function liveReference(row: StampedRow, reference: Reference | undefined): unknown {
  return reference && !row.deleted ? (fieldValue(row, reference.field) ?? null) : null;
}

/** The rows must have been stamped by the clock that this transaction has locked. */
export function saveRows(scope: Scope, rows: TableRow[]): Promise<void> {
  const records = rows.map(({ table, row }) => [
    scope.workspaceId,
    table,
    row.id,
    Date.parse(row.updatedAt),
    Number(row.deleted),
    liveReference(row, PARENT_OF[table]),
    liveReference(row, PRODUCT_OF_POSITION),
    row,
  ]);
  return insertMany(scope, UPSERT, records);
}
