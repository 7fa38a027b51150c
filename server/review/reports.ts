import { setImmediate as nextTurn } from 'node:timers/promises';

import { compareText } from '@/domain/layout';
import {
  readDetail,
  rowOf,
  summariesMatching,
  whatDiffers,
  type DetailQuery,
  type ExportPage,
  type ExportRow,
  type ReviewDetail,
  type ReviewFilter,
  type StoreReview,
} from '@/domain/review';
import { inPiecesOf } from '@/domain/sheets/pace';
import { differencesOf } from '@/domain/visits';
import { rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

import { readAsFound } from './as-found';
import { findingsOf, readStoreFacts } from './facts';
import { readShelves } from './shelves';

const ROWS_PER_EXPORT_PAGE = 2000;
const VISITS_PER_READ = 20;

export async function exportRowsOf(
  workspace: WorkspaceStorage,
  review: StoreReview,
  filter: ReviewFilter,
): Promise<ExportRow[]> {
  const rows = summariesMatching(review, filter).map((summary) => rowOf(review.store, summary, filter.today));
  const visitIds = rows.flatMap(({ visit, differences }) => (visit && differences ? visit.id : []));
  const texts = new Map<string | undefined, string>();
  for (const ids of inPiecesOf(VISITS_PER_READ, visitIds)) {
    await nextTurn();
    for (const visit of await rowsById(workspace, 'visits', ids))
      texts.set(visit.id, whatDiffers(differencesOf(visit) ?? []));
  }
  return rows.map((row) => ({ ...row, whatDiffers: texts.get(row.visit?.id) ?? '' }));
}

/** Whole stores, in the order of their ids, which no edit changes between two pages. */
export async function exportPage(
  workspace: WorkspaceStorage,
  reviews: readonly StoreReview[],
  { after = '', ...filter }: ReviewFilter & { after?: string },
): Promise<ExportPage> {
  const rest = reviews.filter(({ store }) => store.id > after);
  const rows: ExportRow[] = [];
  for (const review of rest.sort((one, other) => compareText(one.store.id, other.store.id))) {
    await nextTurn();
    rows.push(...(await exportRowsOf(workspace, review, filter)));
    if (rows.length >= ROWS_PER_EXPORT_PAGE) return { rows, next: review.store.id };
  }
  return { rows, next: null };
}

export async function detailOf(workspace: WorkspaceStorage, query: DetailQuery): Promise<ReviewDetail | null> {
  const found = await readStoreFacts(workspace, query.storeId);
  if (!found) return null;
  return readDetail(found, query, {
    visit: (id) => rowById(workspace, 'visits', id),
    findings: ({ id }) => findingsOf(workspace, [id]),
    layout: async (id) => (await rowById(workspace, 'publishedLayouts', id))?.layout ?? null,
    shelf: async (id) => (await readShelves(workspace, [id]))[0] ?? null,
    asFound: (visit, now) => readAsFound(workspace, visit, now),
  });
}
