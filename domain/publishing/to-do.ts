import { groupBy } from '@/domain/group-by';
import { compareText } from '@/domain/layout';
import type { Verdict } from '@/domain/rows';

import { isOpen, lastFinished, standingsOf, verdictOn, type AssignmentState, type PublishingRows } from './standing';
import { withPlanograms, type PlanogramHead, type StoreAssignment } from './target';

/** A check that a manager has returned. It stays until the shelf has been visited again. */
export interface ReturnedCheck {
  planogram: PlanogramHead;
  verdict: Verdict;
}

/** The user's open visit to a planogram that has been deleted. Its findings reach a manager once it is finished. */
export interface StrandedVisit {
  strandedIn: string;
  /** Null if the device no longer has the planogram's row. */
  name: string | null;
}

export type Task = ReturnedCheck | StoreAssignment | StrandedVisit;

const PRESSING_FIRST: AssignmentState[] = ['returned', 'started', 'overdue', 'due'];

function byUrgency(one: StoreAssignment, other: StoreAssignment): number {
  return (
    PRESSING_FIRST.indexOf(one.state) - PRESSING_FIRST.indexOf(other.state) ||
    compareText(one.plan.dueOn, other.plan.dueOn) ||
    compareText(one.plan.name, other.plan.name)
  );
}

/** What one store still has to do, the most pressing first. */
export function toDoOf(rows: PublishingRows, planograms: readonly PlanogramHead[], today: string): Task[] {
  const visitsOf = groupBy(rows.visits, ({ planogramId }) => planogramId);
  const checks = planograms.flatMap((planogram) => {
    const last = lastFinished(visitsOf.get(planogram.id) ?? []);
    const verdict = last?.kind === 'check' ? verdictOn(last.id, rows.verdicts) : null;
    return verdict?.verdict === 'returned' ? [{ planogram, verdict }] : [];
  });
  const resets = withPlanograms(standingsOf(rows, today), planograms).filter(({ state }) => isOpen(state));
  return [...checks, ...resets.sort(byUrgency)];
}
