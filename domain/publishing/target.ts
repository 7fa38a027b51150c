import { nameKey } from '@/domain/analysis/name-key';
import { compareText } from '@/domain/layout';
import type { Planogram } from '@/domain/rows';

import { lastStartedFirst, type Standing } from './standing';

export type PlanogramHead = Pick<Planogram, 'id' | 'name' | 'status'>;

export interface StoreAssignment extends Standing {
  /** Which of the store's planograms it is for. Null if the reset is to create one. */
  planogramId: string | null;
}

const STATUS_RANK = { active: 0, draft: 1, archived: 2 } as const;

/**
 * Gives each assignment of one store its planogram, among that store's live ones: the one that a reset of the same
 * source used, else the source itself, else one of that name.
 */
export function withPlanograms(
  standings: readonly Standing[],
  planograms: readonly PlanogramHead[],
): StoreAssignment[] {
  const live = new Set(planograms.map(({ id }) => id));
  // The last entry of a name stays in the map, so the preferred one comes last.
  const named = new Map(
    [...planograms]
      .sort((one, other) => STATUS_RANK[other.status] - STATUS_RANK[one.status] || compareText(other.id, one.id))
      .map(({ id, name }) => [nameKey(name), id]),
  );
  return standings.map((standing) => {
    const { sourceId, name } = standing.plan;
    const ofSource = standings.flatMap(({ plan, resets }) => (plan.sourceId === sourceId ? resets : []));
    const used = [...standing.resets, ...lastStartedFirst(ofSource)].flatMap(({ planogramId }) => planogramId ?? []);
    const planogramId = [...used, sourceId].find((id) => live.has(id)) ?? named.get(nameKey(name)) ?? null;
    return { ...standing, planogramId };
  });
}

/** What a planogram is compared with: the plan that it was last reset to, else the newest that it is to become. */
export function heldAgainst(assignments: readonly StoreAssignment[], planogramId: string): StoreAssignment | null {
  const own = assignments.filter((item) => item.planogramId === planogramId && item.state !== 'withdrawn');
  const [lastReset] = lastStartedFirst(own.flatMap(({ resets }) => resets));
  return own.find(({ assignment }) => assignment.id === lastReset?.assignmentId) ?? own[0] ?? null;
}
