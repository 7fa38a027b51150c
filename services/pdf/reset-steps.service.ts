import type { Difference } from '@/domain/compare';
import { planOf, type Plan } from '@/domain/layout';
import type { StoreAssignment } from '@/domain/publishing';
import { planReset, stepsOf } from '@/domain/visits';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';
import type { SyncEngine } from '@/services/sync/sync-engine.service';
import { selectCatalogue } from '@/services/visits/visits.queries';

/**
 * The steps that a reset on the phone would show. Null if the store has no such planogram yet, and `absent` if it has
 * one that cannot be fetched.
 */
export async function loadResetSteps(
  { database, engine }: { database: LocalDatabase; engine: SyncEngine },
  assignment: StoreAssignment,
  published: Plan,
): Promise<Difference[] | null | 'absent'> {
  const { planogramId, state, resets } = assignment;
  if (!planogramId) return null;
  const isHere = await engine.ensurePlanogram(planogramId).then(
    () => true,
    () => false,
  );
  if (!isHere) return 'absent';
  return database.read(async (sql) => {
    // Starting a reset has made the planogram equal already, while the real shelf still waits.
    const underWay = state === 'started' && resets[0] && (await findRow(sql, 'visits', resets[0].id));
    if (underWay) return stepsOf(underWay);
    const rows = await selectPlanogramRows(sql, planogramId, []);
    const catalogue = await selectCatalogue(sql, published.rows.products.keys());
    return rows && planReset(assignment, published, catalogue, planOf(rows)).steps;
  });
}
