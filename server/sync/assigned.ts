import { sql, type RawBuilder } from 'kysely';

import type { Assignment, PublishedPlan } from '@/domain/rows';
import { isAnyOf } from '@/server/storage/bulk';
import { isIn, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

import { withRows, type JoinedTables } from './tables-json';

/** Whether one of these stores is to set the published plan or layout in `synced_rows`. */
export function isAssignedTo(workspace: WorkspaceStorage, storeIds: string[]): RawBuilder<unknown> {
  return sql`exists (select 1 from synced_rows a
    where a.product_id = synced_rows.id and ${isIn(workspace, 'assignments', 'a')} and ${isAnyOf(workspace, 'a.store_id', storeIds)})`;
}

/** Adds the assignments' plans, which a caller's cursor may have passed while they were for other stores only. */
export async function withAssignedPlans(workspace: WorkspaceStorage, tables: JoinedTables): Promise<JoinedTables> {
  if (!tables.assignments) return tables;
  const lacking = new Set((JSON.parse(`[${tables.assignments}]`) as Assignment[]).map(({ planId }) => planId));
  for (const { id } of JSON.parse(`[${tables.publishedPlans ?? ''}]`) as PublishedPlan[]) lacking.delete(id);
  return withRows(tables, 'publishedPlans', await rowsById(workspace, 'publishedPlans', [...lacking]));
}
