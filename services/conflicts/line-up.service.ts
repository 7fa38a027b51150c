import { restack, segmentRows } from '@/domain/editing/segments';
import { groupBy } from '@/domain/group-by';
import { compareText, planOf } from '@/domain/layout';
import { isLive, toLength, type Planogram, type RowRef, type Segment } from '@/domain/rows';
import type { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';

import type { EntryRows } from './entry-rows.service';
import type { Replay } from './replay';

/** The segments and planograms that the replay changes, by the id of their planogram. */
function changedByPlanogram({ changeSets }: Replay): Map<string, { id: string }[]> {
  const changed = changeSets
    .flatMap(({ changes }) => changes)
    .flatMap(({ table, id, before, after }) => {
      if (table === 'planograms') return [{ id, planogramId: id }];
      return table === 'segments' ? [{ id, planogramId: ((after ?? before) as Segment).planogramId }] : [];
    });
  return groupBy(changed, ({ planogramId }) => planogramId);
}

async function segmentsOf(
  sql: Sql,
  cache: RowCache,
  replay: Replay,
  planogramId: string,
  changed: { id: string }[],
): Promise<Segment[]> {
  const stored = await sql.all<{ id: string }>('SELECT id FROM segments WHERE planogramId = ?', [planogramId]);
  const refs = [...stored, ...changed].map(({ id }) => ({ table: 'segments', rowId: id }) as const);
  await cache.load(refs);
  return refs.flatMap((ref) => (replay.current(ref) as Segment | null) ?? []);
}

/** The segments that went with a planogram are the last deleted, as many as make up its width. */
function deletedWith(planogram: Planogram, segments: Segment[]): Segment[] {
  let missing = toLength(planogram.widthCm);
  const found: Segment[] = [];
  for (const segment of [...segments].sort((one, other) => compareText(other.updatedAt ?? '', one.updatedAt ?? ''))) {
    if (missing <= 0) break;
    missing -= toLength(segment.widthCm);
    found.push(segment);
  }
  return found.sort((one, other) => one.index - other.index);
}

/** A deleted planogram that the replay brings back bare gets its segments too. Returns all that comes back so. */
export async function restoreSegments(sql: Sql, { cache, changes }: EntryRows, replay: Replay): Promise<RowRef[]> {
  const restored: RowRef[] = [];
  for (const [rowId, changed] of changedByPlanogram(replay)) {
    const ref = { table: 'planograms', rowId } as const;
    const tombstone = cache.held(ref) as Planogram | null;
    if (!tombstone?.deleted || !isLive(replay.current(ref))) continue;
    const segments = await segmentsOf(sql, cache, replay, rowId, changed);
    if (segments.some(({ deleted }) => !deleted)) continue;
    restored.push(ref);
    for (const segment of deletedWith(tombstone, segments)) {
      if (changes.some((change) => change.op === 'delete' && change.rowId === segment.id)) continue;
      const segmentRef = { table: 'segments', rowId: segment.id } as const;
      replay.put(segmentRef, { ...segment, deleted: false });
      restored.push(segmentRef);
    }
    replay.finish({ verb: 'edit', ...ref });
  }
  return restored;
}

/**
 * A replayed action stores the places and the width that were right without the colleague's segments.
 * Where they no longer are, one more action sets them.
 */
export async function lineUpSegments(sql: Sql, cache: RowCache, replay: Replay): Promise<void> {
  for (const [rowId, changed] of changedByPlanogram(replay)) {
    const planogram = replay.current({ table: 'planograms', rowId }) as Planogram | null;
    if (!isLive(planogram)) continue;
    const segments = (await segmentsOf(sql, cache, replay, rowId, changed)).filter(isLive);
    const plan = planOf({ planogram, segments, fixtures: [], positions: [], products: [] });
    const result = restack(plan, { verb: 'resize', table: 'planograms', rowId }, segmentRows(plan));
    if (!result.ok) continue;
    for (const { table, id, after } of result.changeSet.changes) if (after) replay.put({ table, rowId: id }, after);
    replay.finish(result.changeSet.action);
  }
}
