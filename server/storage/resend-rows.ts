import { stampInPassing, type TableRow } from '@/domain/protocol/stamps';

import type { LockedWorkspace } from './locked-clock';
import { saveRows } from './save-rows';

/** Makes every device pull these stored rows again. It is nobody's edit, so no queued change turns stale. */
export function resendRows(locked: LockedWorkspace, rows: TableRow[]): Promise<void> {
  return saveRows(
    locked,
    rows.map(({ table, row }) => ({ table, row: stampInPassing(locked, row), stored: row })),
  );
}
