import { sql } from 'kysely';

import { ACTION_KINDS, deletedWith, type PastAction } from '@/domain/history/deletions';
import type { TableRow } from '@/domain/protocol/stamps';
import type { Change } from '@/domain/protocol/wire';
import {
  contentOf,
  MAX_ROWS_PER_PLANOGRAM,
  mergedIntoOf,
  type Actor,
  type RowRef,
  type StampedRow,
} from '@/domain/rows';
import { applyAsOne, type Outcome } from '@/server/jobs/step';
import type { LockedWorkspace } from '@/server/storage/locked-clock';
import { rowsInPlanogram } from '@/server/storage/planogram-rows';
import { resendRows } from '@/server/storage/resend-rows';
import { rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

function revival({ table, row }: TableRow): Change {
  return { table, rowId: row.id, op: 'upsert', payload: contentOf(row), baseUpdatedAt: row.updatedAt };
}

/** Nothing kept a product from being deleted while its planogram was. One that was merged lives on in its twin. */
async function deletedProducts(workspace: WorkspaceStorage, ids: string[]): Promise<TableRow[]> {
  const products = await rowsById(workspace, 'products', [...new Set(ids)]);
  const twins = products.flatMap((row) => mergedIntoOf(row) ?? []).filter((id) => !ids.includes(id));
  if (twins.length > 0) return deletedProducts(workspace, [...ids, ...twins]);
  return products.filter((row) => row.deleted && !row.mergedInto).map((row) => ({ table: 'products', row }));
}

/** The last actions in a deleted planogram of whoever deleted it: as many as could each have deleted one of its rows. */
async function actionsOfDeleter(workspace: WorkspaceStorage, planogram: StampedRow): Promise<PastAction[]> {
  const records = await workspace.db
    .selectFrom('history')
    .select(['stamp', 'deleted'])
    .where('workspace_id', '=', workspace.workspaceId)
    .where('planogram_id', '=', planogram.id)
    .where('stamp', '<=', Date.parse(planogram.updatedAt))
    .where('user_id', 'is not distinct from', planogram.updatedBy)
    .orderBy('stamp', 'desc')
    .limit(MAX_ROWS_PER_PLANOGRAM + 2)
    .execute();
  return records.map(({ stamp, deleted }) => ({
    from: new Date(stamp).toISOString(),
    kind: ACTION_KINDS[deleted] ?? 'edit',
  }));
}

/** A deleted store keeps its planograms as they are. */
async function restoreStore(locked: LockedWorkspace, actor: Actor, id: string): Promise<Outcome> {
  const store = await rowById(locked, 'stores', id);
  if (!store?.deleted) return 'unchanged';
  const placed = await sql<{ id: string }>`
    select distinct product_id || '' as id from synced_rows
    where workspace_id = ${locked.workspaceId} and store_id = ${id} and table_name = 'positions' and deleted = 0`.execute(
    locked.db,
  );
  const products = await deletedProducts(
    locked,
    placed.rows.map((product) => product.id),
  );
  return applyAsOne(locked, actor, store.name, [{ table: 'stores', row: store } as const, ...products].map(revival));
}

async function restorePlanogram(locked: LockedWorkspace, actor: Actor, id: string): Promise<Outcome> {
  const planogram = await rowById(locked, 'planograms', id);
  if (!planogram?.deleted) return 'unchanged';
  const ofStore = await restoreStore(locked, actor, planogram.storeId);
  if (typeof ofStore === 'object') return { ...ofStore, name: planogram.name };

  const tombstones = await rowsInPlanogram(locked, id, ['segments', 'fixtures', 'positions'], 'deleted');
  const inside = deletedWith(planogram, tombstones, await actionsOfDeleter(locked, planogram));
  const products = await deletedProducts(
    locked,
    inside.flatMap(({ row }) => ('facingsWide' in row ? row.productId : [])),
  );
  const rows: TableRow[] = [...products, { table: 'planograms', row: planogram }, ...inside];
  const outcome = await applyAsOne(locked, actor, planogram.name, rows.map(revival));
  // Its files were never deleted, but a device that began to keep the store since then has not seen them.
  if (outcome === 'changed') await resendRows(locked, await rowsInPlanogram(locked, id, ['attachments'], 'live'));
  return outcome;
}

export function restore(locked: LockedWorkspace, actor: Actor, { table, rowId }: RowRef): Promise<Outcome> {
  return (table === 'stores' ? restoreStore : restorePlanogram)(locked, actor, rowId);
}
