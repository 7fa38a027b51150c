import type { Difference } from '@/domain/compare';
import { groupBy } from '@/domain/group-by';
import { compareText } from '@/domain/layout';
import {
  lastFinished,
  standingsOf,
  verdictOn,
  withPlanograms,
  type StoreAssignment,
  type VisitHead,
} from '@/domain/publishing';
import { searchText, type PublishedPlan, type Store, type Verdict } from '@/domain/rows';

import { isPhotoSince, type Deed, type PlanogramFacts, type StoreFacts, type VisitFacts } from './facts';

/** In the order in which they need a manager. The last two are of planograms that are to match no published plan. */
export const REVIEW_STATES = [
  'overdue',
  'done',
  'checked',
  'returned',
  'started',
  'due',
  'accepted',
  'edited',
] as const;

export type ReviewState = (typeof REVIEW_STATES)[number];

export interface ReviewedVisit extends Deed {
  id: string;
  verdict: Verdict | null;
}

/** Where one planogram of a store stands. It holds for any day, so it is never `overdue`. */
export interface Summary {
  /** Unique in its store. */
  id: string;
  /** Null while the store has yet to set the plan up, and for what was found outside any planogram. */
  planogramId: string | null;
  name: string;
  search: string;
  state: ReviewState;
  plan: Pick<PublishedPlan, 'id' | 'name' | 'number' | 'dueOn'> | null;
  /** The reset or the store's finding that awaits an answer, or else the visit that was finished last. */
  visit: ReviewedVisit | null;
  edit: Deed | null;
  differences: number | null;
  firstDifferences: Difference[];
  outOfStock: number | null;
  overflows: number | null;
  /** Those that came in since the visit began. */
  photos: number | null;
}

export interface StoreReview {
  store: Pick<Store, 'id' | 'name' | 'code'> & { search: string };
  /** By name. */
  summaries: Summary[];
}

interface Subject {
  id: string;
  planogram?: PlanogramFacts;
  assigned?: StoreAssignment;
  visits: VisitFacts[];
  /** A visit that has no answer yet, and that no later one stands in for. */
  awaiting: VisitHead | null;
}

/** The id of the summary for visits that have no planogram. */
const WHOLE_STORE = 'store';

/** Before every due date. */
const NO_DAY = '';

function unanswered(visits: VisitFacts[], verdicts: Verdict[]): VisitFacts[] {
  const answered = new Set(verdicts.map(({ visitId }) => visitId));
  return visits.filter(({ id }) => !answered.has(id));
}

function summarise({ id, planogram, assigned, visits, awaiting }: Subject, verdicts: Map<string, Verdict[]>): Summary {
  const shownId = (awaiting ?? lastFinished(visits))?.id;
  const visit = visits.find((one) => one.id === shownId) ?? null;
  const verdict = visit && verdictOn(visit.id, verdicts.get(visit.id) ?? []);
  const plan = assigned?.plan;
  const name = planogram?.name ?? plan?.name ?? '';
  return {
    id,
    planogramId: planogram?.id ?? null,
    name,
    search: plan && plan.name !== name ? searchText(name, plan.name) : searchText(name),
    state: (assigned?.state as ReviewState | undefined) ?? verdict?.verdict ?? (visit ? 'checked' : 'edited'),
    plan: plan ? { id: plan.id, name: plan.name, number: plan.number, dueOn: plan.dueOn } : null,
    visit: visit && { id: visit.id, at: visit.finishedAt ?? visit.startedAt, by: visit.updatedBy, verdict },
    edit: planogram?.edit ?? null,
    differences: visit?.differences ?? null,
    firstDifferences: visit?.firstDifferences ?? [],
    outOfStock: visit?.outOfStock ?? null,
    overflows: planogram?.overflows ?? null,
    photos: planogram?.photos?.filter((photo) => isPhotoSince(visit, photo)).length ?? null,
  };
}

/** Of each source that the store is to follow, its newest number. */
function currentAssignments(facts: StoreFacts): StoreAssignment[] {
  const all = withPlanograms(standingsOf(facts, NO_DAY), facts.planograms);
  const inForce = all.filter(({ state }) => state !== 'withdrawn' && state !== 'replaced');
  return [...groupBy(inForce, ({ plan }) => plan.sourceId).values()].flatMap((numbers) => numbers.slice(0, 1));
}

/** What was found at large, and the last visit of each deleted planogram until it has an answer. */
function wholeStore(facts: StoreFacts, others: Subject[]): Subject[] {
  const listed = new Set(others.flatMap(({ visits }) => visits));
  const rest = facts.visits.filter((visit) => !listed.has(visit));
  const atLarge = rest.filter(({ planogramId }) => !planogramId);
  const lastOfEach = new Set([...groupBy(facts.visits, ({ planogramId }) => planogramId).values()].map(lastFinished));
  const ofDeleted = rest.filter((visit) => visit.planogramId && lastOfEach.has(visit));
  const visits = [...atLarge, ...unanswered(ofDeleted, facts.verdicts)];
  const awaiting = lastFinished(unanswered(visits, facts.verdicts));
  return lastFinished(visits) ? [{ id: WHOLE_STORE, visits, awaiting }] : [];
}

/** A summary's visits are those of its planogram. Where that is gone, they are those of its assignment. */
function subjectsOf(facts: StoreFacts): Subject[] {
  const visitsOf = groupBy(facts.visits, ({ planogramId }) => planogramId);
  const assignedTo = groupBy(currentAssignments(facts), ({ planogramId }) => planogramId);
  const resetsOf = (assigned?: StoreAssignment): VisitFacts[] =>
    assigned ? facts.visits.filter(({ assignmentId }) => assignmentId === assigned.assignment.id) : [];
  const doneReset = (assigned?: StoreAssignment): VisitHead | null =>
    assigned?.state === 'done' ? assigned.finished : null;
  const ofPlanograms = facts.planograms.flatMap((planogram) =>
    // Two sources of one name can aim at one planogram. Each gets a line, or one could be late unseen.
    (assignedTo.get(planogram.id) ?? [undefined]).map((assigned, at) => ({
      id: assigned && at > 0 ? assigned.assignment.id : planogram.id,
      planogram,
      assigned,
      visits: [...new Set([...(visitsOf.get(planogram.id) ?? []), ...resetsOf(assigned)])],
      awaiting: doneReset(assigned),
    })),
  );
  const toSetUp = (assignedTo.get(null) ?? []).map((assigned) => ({
    id: assigned.assignment.id,
    assigned,
    visits: resetsOf(assigned),
    awaiting: doneReset(assigned),
  }));
  const subjects = [...ofPlanograms, ...toSetUp];
  return [...subjects, ...wholeStore(facts, subjects)];
}

export function reviewOfStore({ id, name, code }: Store, facts: StoreFacts): StoreReview {
  const verdicts = groupBy(facts.verdicts, ({ visitId }) => visitId);
  const summaries = subjectsOf(facts)
    .map((subject) => summarise(subject, verdicts))
    .sort((one, other) => compareText(one.search, other.search) || compareText(one.id, other.id));
  return { store: { id, name, code, search: searchText(name, code) }, summaries };
}

/** The finished visits behind a summary, the last one first. */
export function visitsBehind(summaryId: string, facts: StoreFacts): VisitFacts[] {
  const visits = subjectsOf(facts).find(({ id }) => id === summaryId)?.visits ?? [];
  return visits
    .filter(({ finishedAt }) => finishedAt)
    .sort((one, other) => compareText(other.finishedAt ?? '', one.finishedAt ?? ''));
}
