import { restack, segmentRows } from '@/domain/editing/segments';
import { planOf } from '@/domain/layout';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow, selectRows } from '@/services/database/rows.queries';

/**
 * An action stores the segments' places and the planogram's size as they were right without a colleague's segments.
 * Where they no longer are, this queues one more that only makes room. Returns whether it did.
 */
export async function lineUpSegments(database: LocalDatabase, planogramId: string): Promise<boolean> {
  const changeSet = await database.read(async (sql) => {
    const planogram = await findRow(sql, 'planograms', planogramId);
    if (!planogram || !database.holdings.hasPlanogram(planogramId)) return null;
    const segments = await selectRows(sql, 'segments', 'WHERE deleted = 0 AND planogramId = ?', [planogramId]);
    const plan = planOf({ planogram, segments, fixtures: [], positions: [], products: [] });
    const result = restack(plan, { verb: 'resize', table: 'planograms', rowId: planogramId }, segmentRows(plan));
    return result.ok && result.changeSet.changes.length > 0 ? result.changeSet : null;
  });
  if (changeSet) await database.commit(changeSet);
  return changeSet !== null;
}
