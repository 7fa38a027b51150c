import { dayOf } from '@/domain/publishing';
import { visitsSheet, type ExportRow } from '@/domain/review';
import type { OutSheet } from '@/domain/sheets';
import { catchUp } from '@/server/review/catch-up';
import { exportRowsOf } from '@/server/review/reports';
import { ReviewKeeper } from '@/server/review/review-keeper';
import { liveRows, type WorkspaceStorage } from '@/server/storage/rows';

/** Every row of the review, or those of one store. No server need be running. */
export async function exportVisits(workspace: WorkspaceStorage, storeId?: string): Promise<OutSheet> {
  await catchUp(workspace);
  const filter = { today: dayOf(new Date(workspace.now())), view: 'all', search: '', storeId } as const;
  const rows: ExportRow[] = [];
  for (const review of await new ReviewKeeper(workspace).reviews())
    rows.push(...(await exportRowsOf(workspace, review, filter)));
  return visitsSheet(rows, await liveRows(workspace, 'users'));
}
