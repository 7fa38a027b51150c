import { restack, segmentRows } from '@/domain/editing/segments';
import { groupBy } from '@/domain/group-by';
import { planOf } from '@/domain/layout';
import type { Planogram, Segment } from '@/domain/rows';
import { isLive } from '@/services/database/overlay';
import type { Sql } from '@/services/database/sql.types';

import type { Replay } from './replay';
import type { RowCache } from './row-cache.service';

/** The id of each segment and planogram that the replay changes, with the id of its planogram. */
function changedIn({ changeSets }: Replay): { id: string; planogramId: string }[] {
  return changeSets
    .flatMap(({ changes }) => changes)
    .flatMap(({ table, id, before, after }) => {
      if (table === 'planograms') return [{ id, planogramId: id }];
      return table === 'segments' ? [{ id, planogramId: ((after ?? before) as Segment).planogramId }] : [];
    });
}

/**
 * A replayed action stores the places and the width that were right without the colleague's segments.
 * Where they no longer are, one more action sets them.
 */
export async function lineUpSegments(sql: Sql, cache: RowCache, replay: Replay): Promise<void> {
  for (const [rowId, changed] of groupBy(changedIn(replay), ({ planogramId }) => planogramId)) {
    const planogram = replay.current({ table: 'planograms', rowId }) as Planogram | null;
    if (!isLive(planogram)) continue;
    const stored = await sql.all<{ id: string }>('SELECT id FROM segments WHERE planogramId = ?', [rowId]);
    const refs = [...stored, ...changed].map(({ id }) => ({ table: 'segments', rowId: id }) as const);
    await cache.load(refs);
    const segments = refs.map((ref) => replay.current(ref)).filter(isLive) as Segment[];
    const plan = planOf({ planogram, segments, fixtures: [], positions: [], products: [] });
    const result = restack(plan, { verb: 'resize', table: 'planograms', rowId }, segmentRows(plan));
    if (!result.ok) continue;
    for (const { table, id, after } of result.changeSet.changes) if (after) replay.put({ table, rowId: id }, after);
    replay.finish(result.changeSet.action);
  }
}
