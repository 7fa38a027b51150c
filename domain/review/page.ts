import { compareText } from '@/domain/layout';
import { inPiecesOf, type Pace } from '@/domain/sheets/pace';

import { awaitingIn, IS_IN_VIEW, isLate, rowOf, searched, stateOn, type ReviewRow } from './filter';
import { REVIEW_VIEWS, type ReviewQuery, type ReviewSort, type ReviewView } from './query';
import { REVIEW_STATES, type StoreReview, type Summary } from './summaries';

const STORES_PER_PIECE = 20;

/** Of the stores in which it is the newest number. */
export interface PlanProgress {
  plan: NonNullable<Summary['plan']>;
  stores: number;
  done: number;
  late: number;
}

export interface ReviewPage {
  rows: ReviewRow[];
  /** How many rows each view has, under the rest of the filter. */
  counts: Record<ReviewView, number>;
  /** How many visits await an answer in the rows that pass the whole filter. */
  awaiting: number;
  /** Whatever the filter. Unfinished plans come first, the earliest date leading; then the others, latest first. */
  plans: PlanProgress[];
}

type SortValue = string | number | null;

interface Candidate {
  store: StoreReview['store'];
  summary: Summary;
  value: SortValue;
}

const SORT_VALUES: Record<ReviewSort, (summary: Summary, today: string, store: StoreReview['store']) => SortValue> = {
  state: (summary, today) => REVIEW_STATES.indexOf(stateOn(summary, today)) - (isLate(summary, today) ? 100 : 0),
  store: (_, __, store) => store.search,
  planogram: ({ search }) => search,
  due: ({ plan }) => plan?.dueOn ?? null,
  visit: ({ visit, edit }) => (visit ?? edit)?.at ?? null,
  differences: ({ differences }) => differences,
  outOfStock: ({ outOfStock }) => outOfStock,
  overflows: ({ overflows }) => overflows,
  photos: ({ photos }) => photos,
};

/** Rows without a value come last in either order. */
function compareValues(one: SortValue, other: SortValue, direction: number): number {
  if (one === other) return 0;
  if (one === null || other === null) return one === null ? 1 : -1;
  return one < other ? -direction : direction;
}

function tally(plans: Map<string, PlanProgress>, summary: Summary, today: string): void {
  if (!summary.plan) return;
  const progress = plans.get(summary.plan.id) ?? { plan: summary.plan, stores: 0, done: 0, late: 0 };
  plans.set(summary.plan.id, progress);
  progress.stores++;
  if (summary.state === 'done' || summary.state === 'accepted') progress.done++;
  if (isLate(summary, today)) progress.late++;
}

function mostPressingFirst(one: PlanProgress, other: PlanProgress): number {
  const isFinished = one.done === one.stores;
  if (isFinished !== (other.done === other.stores)) return isFinished ? 1 : -1;
  const byDate = compareText(one.plan.dueOn, other.plan.dueOn);
  return (isFinished ? -byDate : byDate) || compareText(one.plan.name, other.plan.name);
}

/** Some rows of the review. Equal rows keep the order of their stores' names, and then of their own. */
export async function reviewPage(reviews: readonly StoreReview[], query: ReviewQuery, pace: Pace): Promise<ReviewPage> {
  const { today, view, sort, order, offset, limit } = query;
  const end = offset + limit;
  const direction = order === 'ascending' ? 1 : -1;
  const counts = Object.fromEntries(REVIEW_VIEWS.map((name) => [name, 0])) as ReviewPage['counts'];
  const plans = new Map<string, PlanProgress>();
  const awaiting = new Set<string>();
  const byStore = [...reviews].sort((one, other) => compareText(one.store.search, other.store.search));
  const pieces = inPiecesOf(STORES_PER_PIECE, byStore);
  let first: Candidate[] = [];

  for (const [at, piece] of pieces.entries()) {
    await pace(at / pieces.length);
    const last = first[end - 1];
    for (const review of piece) {
      for (const summary of review.summaries) tally(plans, summary, today);
      const found = searched(review, query);
      for (const name of REVIEW_VIEWS) {
        const inView = found.filter((summary) => IS_IN_VIEW[name](summary, today));
        counts[name] += inView.length;
        for (const summary of name === view ? inView : []) {
          for (const id of awaitingIn(summary)) awaiting.add(id);
          const value = SORT_VALUES[sort](summary, today, review.store);
          if (!last || compareValues(value, last.value, direction) < 0)
            first.push({ store: review.store, summary, value });
        }
      }
    }
    first = first.sort((one, other) => compareValues(one.value, other.value, direction)).slice(0, end);
  }
  const rows = first.slice(offset).map(({ store, summary }) => rowOf(store, summary, today));
  return { rows, counts, awaiting: awaiting.size, plans: [...plans.values()].sort(mostPressingFirst) };
}
