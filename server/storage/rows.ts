import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { WrittenRow } from '@/domain/protocol/ledger';
import type { TableRow } from '@/domain/protocol/stamps';
import { descriptorOf, fieldValue, type Reference, type StampedRow, type TableName } from '@/domain/rows';

import { insertMany, isAnyOf } from './bulk';
import type { Storage } from './storage';

/** The storage, or a transaction on it, narrowed to one workspace. Every query on rows goes through one. */
export interface WorkspaceStorage extends Storage {
  workspaceId: string;
}

/**
 * Narrows a lookup by id or reference. The concatenation leaves the planner that one index to use: it would
 * otherwise scan all of a workspace that its statistics have not seen yet.
 */
function isIn({ workspaceId }: WorkspaceStorage, table: TableName, alias = 'synced_rows'): RawBuilder<SqlBool> {
  return sql`${sql.raw(`${alias}.workspace_id || ${alias}.table_name`)} = ${workspaceId + table}`;
}

async function rowsWhere<T extends TableName>(
  { db }: WorkspaceStorage,
  condition: RawBuilder<unknown>,
): Promise<StampedRow<T>[]> {
  const { rows } = await sql<{ body: string }>`select body from synced_rows where ${condition}`.execute(db);
  return rows.map(({ body }) => JSON.parse(body) as StampedRow<T>);
}

export function rowsById<T extends TableName>(
  workspace: WorkspaceStorage,
  table: T,
  ids: string[],
): Promise<StampedRow<T>[]> {
  return rowsWhere(workspace, sql`${isAnyOf(workspace, 'id', ids)} and ${isIn(workspace, table)}`);
}

export async function rowById<T extends TableName>(
  workspace: WorkspaceStorage,
  table: T,
  id: string,
): Promise<StampedRow<T> | null> {
  return (await rowsById(workspace, table, [id]))[0] ?? null;
}

/** Indexed for tables that have no parent. For the others it reads through the workspace. */
export function liveRows<T extends TableName>(workspace: WorkspaceStorage, table: T): Promise<StampedRow<T>[]> {
  const isTop = sql.raw(descriptorOf(table).parent ? '' : 'and parent_id is null');
  return rowsWhere(
    workspace,
    sql`workspace_id = ${workspace.workspaceId} and table_name = ${table} and deleted = 0 ${isTop}`,
  );
}

/** Tombstones too, oldest first. */
export function rowsStampedAfter<T extends TableName>(
  workspace: WorkspaceStorage,
  table: T,
  stamp: number,
): Promise<StampedRow<T>[]> {
  return rowsWhere(
    workspace,
    sql`workspace_id = ${workspace.workspaceId} and stamp > ${stamp} and table_name = ${table} order by stamp`,
  );
}

export function liveReferrers(
  workspace: WorkspaceStorage,
  table: TableName,
  to: Reference,
  ids: string[],
): Promise<StampedRow[]> {
  const column = to === descriptorOf(table).parent ? 'parent_id' : 'product_id';
  return rowsWhere(workspace, sql`${isAnyOf(workspace, column, ids)} and ${isIn(workspace, table)}`);
}

export async function planogramSizes(workspace: WorkspaceStorage, ids: string[]): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; size: number }>`
    select s.parent_id as id, cast(sum(1 + (
      select coalesce(sum(1 + (
        select count(*) from synced_rows p where p.parent_id = f.id and ${isIn(workspace, 'positions', 'p')}
      )), 0) from synced_rows f where f.parent_id = s.id and ${isIn(workspace, 'fixtures', 'f')}
    )) as integer) as size
    from synced_rows s where ${isAnyOf(workspace, 's.parent_id', ids)} and ${isIn(workspace, 'segments', 's')}
    group by s.parent_id`.execute(workspace.db);
  return new Map(rows.map(({ id, size }) => [id, size]));
}

const COLUMNS = ['workspace_id', 'table_name', 'id', 'stamp', 'deleted', 'parent_id', 'product_id', 'body'];

function liveReference(row: StampedRow, reference: Reference | null | undefined): unknown {
  return reference && !row.deleted ? (fieldValue(row, reference.field) ?? null) : null;
}

function linksOf(table: TableName, row: StampedRow): unknown[] {
  const { parent, uses } = descriptorOf(table);
  return [Number(row.deleted), liveReference(row, parent), liveReference(row, uses[0])];
}

function upsert(workspace: WorkspaceStorage, rows: TableRow[], changing: string[]): Promise<void> {
  const updates = changing.map((column) => `${column} = excluded.${column}`).join();
  return insertMany(
    workspace,
    {
      table: 'synced_rows',
      columns: COLUMNS,
      onConflict: `on conflict (id, table_name, workspace_id) do update set ${updates}`,
    },
    rows.map(({ table, row }) => [
      workspace.workspaceId,
      table,
      row.id,
      Date.parse(row.updatedAt),
      ...linksOf(table, row),
      row,
    ]),
  );
}

function keepsLinks({ table, row, stored }: WrittenRow): boolean {
  if (!stored) return false;
  const before = linksOf(table, stored);
  return linksOf(table, row).every((link, at) => link === before[at]);
}

/** The rows must have been stamped by the clock that this transaction has locked. */
export async function saveRows(workspace: WorkspaceStorage, rows: WrittenRow[]): Promise<void> {
  // SQLite rewrites the index pages of every column that is set, changed or not, and most edits move nothing.
  await upsert(workspace, rows.filter(keepsLinks), ['stamp', 'body']);
  await upsert(
    workspace,
    rows.filter((row) => !keepsLinks(row)),
    ['stamp', 'deleted', 'parent_id', 'product_id', 'body'],
  );
}
