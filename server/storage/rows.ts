import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { isInsidePlanogram } from '@/domain/protocol/ledger';
import { descriptorOf, TABLE_NAMES, type Reference, type StampedRow, type TableName } from '@/domain/rows';

import { isAnyOf } from './bulk';
import type { Storage } from './storage';

/** The storage, or a transaction on it, narrowed to one workspace. Every query on rows goes through one. */
export interface WorkspaceStorage extends Storage {
  workspaceId: string;
}

/**
 * Narrows a lookup by id or reference. The concatenation leaves the planner that one index to use: it would
 * otherwise scan all of a workspace that its statistics have not seen yet.
 */
export function isIn({ workspaceId }: WorkspaceStorage, table: TableName, alias = 'synced_rows'): RawBuilder<SqlBool> {
  return sql`${sql.raw(`${alias}.workspace_id || ${alias}.table_name`)} = ${workspaceId + table}`;
}

/** As `isIn`, for rows of any table. */
export function isOf({ workspaceId }: WorkspaceStorage): RawBuilder<SqlBool> {
  return sql`workspace_id || '' = ${workspaceId}`;
}

export async function rowsWhere<T extends TableName>(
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

function columnOf(table: TableName, { field }: Reference): string {
  return field === descriptorOf(table).parent?.field ? 'parent_id' : 'product_id';
}

/** Of the live rows but `except` that refer to one of `ids`, one for each of those and each planogram. */
export function someReferrers(
  workspace: WorkspaceStorage,
  table: TableName,
  to: Reference,
  ids: string[],
  except: string[],
): Promise<StampedRow[]> {
  const column = columnOf(table, to);
  const samples = sql`select min(id) from synced_rows
    where ${isAnyOf(workspace, column, ids)} and ${isIn(workspace, table)} and not ${isAnyOf(workspace, 'id', except)}
    group by ${sql.ref(column)}, planogram_id`;
  return rowsWhere(workspace, sql`id in (${samples}) and ${isIn(workspace, table)}`);
}

/** Every live row of `table` that refers to one of `ids`. */
export function liveReferrers<T extends TableName>(
  workspace: WorkspaceStorage,
  table: T,
  to: Reference,
  ids: string[],
): Promise<StampedRow<T>[]> {
  return rowsWhere(workspace, sql`${isAnyOf(workspace, columnOf(table, to), ids)} and ${isIn(workspace, table)}`);
}

/** The live rows with these `codeKeyOf`s. */
export function rowsWithCodes<T extends TableName>(
  workspace: WorkspaceStorage,
  table: T,
  codes: string[],
): Promise<StampedRow<T>[]> {
  return rowsWhere(workspace, sql`${isAnyOf(workspace, 'code', codes)} and ${isIn(workspace, table)}`);
}

export async function planogramSizes(workspace: WorkspaceStorage, ids: string[]): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; size: number }>`
    select planogram_id as id, count(*) as size from synced_rows
    where ${isAnyOf(workspace, 'planogram_id', ids)} and ${isOf(workspace)} and deleted = 0
      and ${isAnyOf(workspace, 'table_name', TABLE_NAMES.filter(isInsidePlanogram))}
    group by planogram_id`.execute(workspace.db);
  return new Map(rows.map(({ id, size }) => [id, size]));
}
