import { sql } from 'kysely';

import type { TableRow } from '@/domain/protocol/stamps';
import type { StampedRow, TableName } from '@/domain/rows';

import { isAnyOf } from './bulk';
import { isOf, type WorkspaceStorage } from './rows';

/** The live rows, or the tombstones, that some tables have in one planogram. */
export async function rowsInPlanogram(
  workspace: WorkspaceStorage,
  planogramId: string,
  tables: TableName[],
  state: 'live' | 'deleted',
): Promise<TableRow[]> {
  const { rows } = await sql<{ table_name: TableName; body: string }>`
    select table_name, body from synced_rows
    where planogram_id = ${planogramId} and ${isOf(workspace)} and deleted = ${Number(state === 'deleted')}
      and ${isAnyOf(workspace, 'table_name', tables)}`.execute(workspace.db);
  return rows.map(({ table_name, body }) => ({ table: table_name, row: JSON.parse(body) as StampedRow }));
}
