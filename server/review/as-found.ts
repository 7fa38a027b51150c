import type { RecordedChange } from '@/domain/history/entries';
import { rolledBack } from '@/domain/history/roll-back';
import type { AsFound } from '@/domain/review';
import type { PlanogramRows, Visit } from '@/domain/rows';
import { unpack, type StoredAction } from '@/server/history/record';
import { rowsById, type WorkspaceStorage } from '@/server/storage/rows';

/**
 * What was done to a planogram after a visit, newest first. The visitor's own edits reached the server before the
 * finish. A colleague's may have too, and yet have been made after it, while the visitor had no signal.
 */
async function changesSince(workspace: WorkspaceStorage, planogramId: string, visit: Visit): Promise<RecordedChange[]> {
  const [arrivedAt, finishedAt] = [Date.parse(visit.updatedAt ?? ''), Date.parse(visit.finishedAt ?? '')];
  const records = await workspace.db
    .selectFrom('history')
    .select(['stamp', 'user_id', 'body'])
    .where('workspace_id', '=', workspace.workspaceId)
    .where('planogram_id', '=', planogramId)
    .where('stamp', '>', Math.min(arrivedAt, finishedAt))
    .orderBy('stamp', 'desc')
    .execute();
  return records.flatMap(({ stamp, user_id, body }) => {
    const [editedAt, changes, madeRoom] = JSON.parse(body) as StoredAction;
    const isLater = stamp > arrivedAt || (user_id !== visit.updatedBy && Date.parse(editedAt) > finishedAt);
    return isLater ? [...changes, ...madeRoom].map(unpack).filter(({ table }) => table !== 'attachments') : [];
  });
}

/** The planogram as a finished visit left it, by its history. Its products are as they are today. */
export async function readAsFound(workspace: WorkspaceStorage, visit: Visit, now: PlanogramRows): Promise<AsFound> {
  const changes = await changesSince(workspace, now.planogram.id, visit);
  if (changes.length === 0) return 'unchanged';
  const layout = rolledBack(now, changes);
  if (!layout) return null;
  const productIds = new Set(layout.positions.map(({ productId }) => productId));
  return { ...layout, products: await rowsById(workspace, 'products', [...productIds]) };
}
