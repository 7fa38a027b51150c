import type { Difference } from '@/domain/compare';
import { groupBy } from '@/domain/group-by';
import { compareText } from '@/domain/layout';
import { standingsOf, verdictOn, withPlanograms, type StoreAssignment } from '@/domain/publishing';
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
  /** The last of its visits that await an answer, its plan's reset before the others. With none, the last of all. */
  visit: ReviewedVisit | null;
  /** The ids of the other visits that await an answer, if there are any. */
  alsoAwaiting?: string[];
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
  /** The finished ones, the last first. */
  visits: VisitFacts[];
}

/** The id of the summary for visits that have no planogram. */
const WHOLE_STORE = 'store';

/** Before every due date. */
const NO_DAY = '';

type VerdictsByVisit = Map<string, Verdict[]>;

function summarise({ id, planogram, assigned, visits }: Subject, verdicts: VerdictsByVisit): Summary {
  const verdictOf = (one?: VisitFacts | null): Verdict | null =>
    one ? verdictOn(one.id, verdicts.get(one.id) ?? []) : null;
  const awaiting = visits.filter((one) => !verdicts.has(one.id));
  const visit = awaiting.find((one) => one.id === assigned?.finished?.id) ?? awaiting[0] ?? visits[0] ?? null;
  const verdict = verdictOf(visit);
  const alsoAwaiting = awaiting.filter((one) => one !== visit).map((one) => one.id);
  // A shelf stays on the store's to-do list whatever becomes of its earlier visits.
  const isReturned = verdictOf(visits[0])?.verdict === 'returned';
  const ownState = isReturned ? 'returned' : (verdict?.verdict ?? (visit ? 'checked' : 'edited'));
  const plan = assigned?.plan;
  const name = planogram?.name ?? plan?.name ?? '';
  return {
    id,
    planogramId: planogram?.id ?? null,
    name,
    search: plan && plan.name !== name ? searchText(name, plan.name) : searchText(name),
    state: (assigned?.state as ReviewState | undefined) ?? ownState,
    plan: plan ? { id: plan.id, name: plan.name, number: plan.number, dueOn: plan.dueOn } : null,
    visit: visit && { id: visit.id, at: visit.finishedAt ?? visit.startedAt, by: visit.updatedBy, verdict },
    ...(alsoAwaiting.length > 0 && { alsoAwaiting }),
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

/** What was found at large, and each visit of a deleted planogram until it has an answer. */
function wholeStore(finished: VisitFacts[], others: Subject[], verdicts: VerdictsByVisit): Subject[] {
  const listed = new Set(others.flatMap(({ visits }) => visits));
  const visits = finished.filter((visit) => !listed.has(visit) && !(visit.planogramId && verdicts.has(visit.id)));
  return visits.length > 0 ? [{ id: WHOLE_STORE, visits }] : [];
}

function lastFinishedFirst(visits: Iterable<VisitFacts>): VisitFacts[] {
  return [...visits].sort(
    (one, other) => compareText(other.finishedAt ?? '', one.finishedAt ?? '') || compareText(other.id, one.id),
  );
}

/** A summary's visits are those of its planogram. Where that is gone, they are those of its assignment. */
function subjectsOf(facts: StoreFacts, verdicts: VerdictsByVisit): Subject[] {
  const finished = lastFinishedFirst(facts.visits.filter(({ finishedAt }) => finishedAt));
  const visitsOf = groupBy(finished, ({ planogramId }) => planogramId);
  const visitsFor = groupBy(finished, ({ assignmentId }) => assignmentId);
  const assignedTo = groupBy(currentAssignments(facts), ({ planogramId }) => planogramId);
  const heldAgainst = (assigned?: StoreAssignment): VisitFacts[] =>
    (assigned && visitsFor.get(assigned.assignment.id)) ?? [];
  const ofPlanograms = facts.planograms.flatMap((planogram) =>
    // Two sources of one name can aim at one planogram. Each gets a line, or one could be late unseen.
    (assignedTo.get(planogram.id) ?? [undefined]).map((assigned, at) => ({
      id: assigned && at > 0 ? assigned.assignment.id : planogram.id,
      planogram,
      assigned,
      visits: lastFinishedFirst(new Set([...(visitsOf.get(planogram.id) ?? []), ...heldAgainst(assigned)])),
    })),
  );
  const toSetUp = (assignedTo.get(null) ?? []).map((assigned) => ({
    id: assigned.assignment.id,
    assigned,
    visits: heldAgainst(assigned),
  }));
  const subjects = [...ofPlanograms, ...toSetUp];
  return [...subjects, ...wholeStore(finished, subjects, verdicts)];
}

function verdictsByVisit({ verdicts }: StoreFacts): VerdictsByVisit {
  return groupBy(verdicts, ({ visitId }) => visitId);
}

export function reviewOfStore({ id, name, code }: Store, facts: StoreFacts): StoreReview {
  const verdicts = verdictsByVisit(facts);
  const summaries = subjectsOf(facts, verdicts)
    .map((subject) => summarise(subject, verdicts))
    .sort((one, other) => compareText(one.search, other.search) || compareText(one.id, other.id));
  return { store: { id, name, code, search: searchText(name, code) }, summaries };
}

/** The finished visits behind a summary, the last one first. */
export function visitsBehind(summaryId: string, facts: StoreFacts): VisitFacts[] {
  return subjectsOf(facts, verdictsByVisit(facts)).find(({ id }) => id === summaryId)?.visits ?? [];
}
