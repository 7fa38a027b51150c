import { foldForSearch } from '@/domain/rows';

import type { ReviewFilter, ReviewView } from './query';
import type { ReviewState, StoreReview, Summary } from './summaries';

/** One line of the review, on one day. */
export interface ReviewRow extends Omit<Summary, 'search'> {
  store: Omit<StoreReview['store'], 'search'>;
  isLate: boolean;
}

export function rowKeyOf({ store, id }: { store: Pick<ReviewRow['store'], 'id'>; id: string }): string {
  return `${store.id}/${id}`;
}

type Standing = Pick<Summary, 'state' | 'plan' | 'visit' | 'alsoAwaiting'>;

function isToDo({ state }: Standing): boolean {
  return state === 'due' || state === 'started' || state === 'returned';
}

/** A reset that was begun or returned is late too, until it is finished. */
export function isLate(summary: Standing, today: string): boolean {
  return !!summary.plan && summary.plan.dueOn < today && isToDo(summary);
}

export function awaitsVerdict({ visit, alsoAwaiting }: Standing): boolean {
  return !!visit && (!visit.verdict || !!alsoAwaiting?.length);
}

/** The ids of a row's visits that await an answer. */
export function awaitingIn({ visit, alsoAwaiting = [] }: Standing): string[] {
  return visit && !visit.verdict ? [visit.id, ...alsoAwaiting] : alsoAwaiting;
}

export const IS_IN_VIEW: Record<ReviewView, (summary: Standing, today: string) => boolean> = {
  all: () => true,
  late: isLate,
  toReview: awaitsVerdict,
  open: isToDo,
  accepted: ({ state }) => state === 'accepted',
  unplanned: ({ plan }) => !plan,
};

export function stateOn(summary: Standing, today: string): ReviewState {
  return summary.state === 'due' && isLate(summary, today) ? 'overdue' : summary.state;
}

export function rowOf({ id, name, code }: StoreReview['store'], summary: Summary, today: string): ReviewRow {
  const { search: _, ...shown } = summary;
  return { ...shown, store: { id, name, code }, state: stateOn(summary, today), isLate: isLate(summary, today) };
}

/** A store's summaries that pass all of the filter but its view. */
export function searched({ store, summaries }: StoreReview, { search, planId, storeId }: ReviewFilter): Summary[] {
  if (storeId && storeId !== store.id) return [];
  const words = foldForSearch(search)
    .split(/\s+/)
    .filter((word) => !store.search.includes(word));
  return summaries.filter(
    (summary) => (!planId || summary.plan?.id === planId) && words.every((word) => summary.search.includes(word)),
  );
}

export function summariesMatching(review: StoreReview, filter: ReviewFilter): Summary[] {
  return searched(review, filter).filter((summary) => IS_IN_VIEW[filter.view](summary, filter.today));
}

/** A row, and its visits that await an answer. */
export interface AwaitingRow {
  store: { id: string };
  id: string;
  visitIds: string[];
}

export function awaitingRows(reviews: readonly StoreReview[], filter: ReviewFilter): AwaitingRow[] {
  return reviews.flatMap((review) =>
    summariesMatching(review, filter)
      .filter(awaitsVerdict)
      .map((summary) => ({ store: { id: review.store.id }, id: summary.id, visitIds: awaitingIn(summary) })),
  );
}
