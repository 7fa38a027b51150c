import { format } from 'date-fns';

import { groupBy } from '@/domain/group-by';
import { compareText } from '@/domain/layout';
import type { Assignment, PublishedPlan, Verdict, Visit } from '@/domain/rows';

import { newestFirst } from './numbers';

export type AssignmentState =
  'due' | 'overdue' | 'started' | 'done' | 'accepted' | 'returned' | 'withdrawn' | 'replaced';

/** A visit without its long texts. */
export type VisitHead = Pick<
  Visit,
  'id' | 'planogramId' | 'assignmentId' | 'kind' | 'startedAt' | 'finishedAt' | 'updatedBy'
>;

/** Live rows, of one store or of several. */
export interface PublishingRows {
  plans: readonly PublishedPlan[];
  assignments: readonly Assignment[];
  visits: readonly VisitHead[];
  verdicts: readonly Verdict[];
}

/** Where one assignment stands. Only resets move it on: a check reports on the shelf and leaves it as it is. */
export interface Standing {
  assignment: Assignment;
  plan: PublishedPlan;
  state: AssignmentState;
  /** Its resets, the one that began last first. */
  resets: VisitHead[];
  /** The reset that was finished last, and the manager's answer to it. */
  finished: VisitHead | null;
  verdict: Verdict | null;
}

/** The day at the place of the device, written as due dates are. */
export function dayOf(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

function lastBy<Item extends { id: string }>(items: readonly Item[], timeOf: (item: Item) => string): Item[] {
  return [...items].sort((one, other) => compareText(timeOf(other), timeOf(one)) || compareText(other.id, one.id));
}

export function lastStartedFirst(visits: readonly VisitHead[]): VisitHead[] {
  return lastBy(visits, ({ startedAt }) => startedAt);
}

export function lastFinished(visits: readonly VisitHead[]): VisitHead | null {
  const finished = visits.filter(({ finishedAt }) => finishedAt);
  return lastBy(finished, ({ finishedAt }) => finishedAt ?? '')[0] ?? null;
}

/** The last answer counts. One that the server has not stamped yet is later than all that it has. */
export function verdictOn(visitId: string | undefined, verdicts: readonly Verdict[]): Verdict | null {
  const own = verdicts.filter((verdict) => verdict.visitId === visitId);
  return lastBy(own, ({ editedAt }) => editedAt ?? '~')[0] ?? null;
}

type Progress = Omit<Standing, 'state'>;

/** `newer` are the later numbers of the same planogram that this store is to set. */
function stateOf({ plan, resets, finished, verdict }: Progress, newer: Progress[], today: string): AssignmentState {
  if (finished && verdict?.verdict !== 'returned') return verdict ? 'accepted' : 'done';
  if (plan.withdrawn) return 'withdrawn';
  // A colleague's reset that was left open beside the returned one is no new start.
  const isUnderWay = resets.some(
    ({ startedAt, finishedAt }) => !finishedAt && startedAt > (finished?.finishedAt ?? ''),
  );
  if (newer.some((later) => !isUnderWay || later.resets.length > 0)) return 'replaced';
  if (isUnderWay) return 'started';
  if (finished) return 'returned';
  return plan.dueOn < today ? 'overdue' : 'due';
}

/** The newest number comes first. An assignment whose plan is not among the rows is left out. */
export function standingsOf({ plans, assignments, visits, verdicts }: PublishingRows, today: string): Standing[] {
  const planById = new Map(plans.map((plan) => [plan.id, plan]));
  const allResets = lastStartedFirst(visits.filter(({ kind }) => kind === 'reset'));
  const resetsOf = groupBy(allResets, ({ assignmentId }) => assignmentId);
  const verdictsOf = groupBy(verdicts, ({ visitId }) => visitId);
  const all = assignments
    .flatMap((assignment): Progress[] => {
      const plan = planById.get(assignment.planId);
      const resets = resetsOf.get(assignment.id) ?? [];
      const finished = lastFinished(resets);
      const verdict = finished && verdictOn(finished.id, verdictsOf.get(finished.id) ?? []);
      return plan ? [{ assignment, plan, resets, finished, verdict }] : [];
    })
    .sort((one, other) => newestFirst(one.plan, other.plan));

  const newerOf = new Map<string, Progress[]>();
  return all.map((progress) => {
    const series = `${progress.assignment.storeId}/${progress.plan.sourceId}`;
    const newer = newerOf.get(series) ?? [];
    if (!progress.plan.withdrawn) newerOf.set(series, [...newer, progress]);
    return { ...progress, state: stateOf(progress, newer, today) };
  });
}

/** Whether the store still has to work on it. */
export function isOpen(state: AssignmentState): boolean {
  return state === 'due' || state === 'overdue' || state === 'started' || state === 'returned';
}
