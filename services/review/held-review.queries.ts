import { groupBy } from '@/domain/group-by';
import {
  awaitingRows,
  readDetail,
  reviewOfStore,
  reviewPage,
  shelfOf,
  visitFacts,
  type AwaitingRow,
  type DetailQuery,
  type ReviewFilter,
  type DetailReply,
  type ReviewQuery,
  type ReviewReply,
  type Shelf,
  type StoreFacts,
  type StoreReview,
} from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import { unpaced } from '@/domain/sheets';
import { findRow, selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { ASSIGNMENT_TOPICS, selectPublishingRows } from '@/services/publishing/publishing.queries';

export const HELD_REVIEW_TOPICS = [...ASSIGNMENT_TOPICS, 'stores', 'holdings'] as const;

const KEPT = 'id IN (SELECT id FROM keptStores WHERE isListed)';

/** Findings stay with their author and the server, and counting in every planogram would keep the list waiting. */
async function selectStoreFacts(sql: Sql, storeId: string): Promise<StoreFacts> {
  const { planograms, assignments, plans, verdicts } = await selectPublishingRows(sql, storeId);
  const visits = await selectRows(sql, 'visits', 'WHERE deleted = 0 AND storeId = ?', [storeId]);
  return {
    planograms: planograms.map(({ id, name, status }) => ({
      id,
      name,
      status,
      edit: null,
      overflows: null,
      photos: null,
    })),
    visits: visits.map((visit) => visitFacts(visit, null)),
    assignments: [...assignments],
    plans: [...plans],
    verdicts: [...verdicts],
  };
}

async function selectKeptReviews(sql: Sql): Promise<StoreReview[]> {
  const reviews: StoreReview[] = [];
  for (const store of await selectRows(sql, 'stores', `WHERE deleted = 0 AND ${KEPT}`))
    reviews.push(reviewOfStore(store, await selectStoreFacts(sql, store.id)));
  return reviews;
}

/** The review of the stores that this device keeps. */
export async function selectHeldReview(sql: Sql, query: ReviewQuery): Promise<ReviewReply> {
  return { ...(await reviewPage(await selectKeptReviews(sql), query, unpaced)), isCurrent: true };
}

export async function selectHeldAwaiting(sql: Sql, filter: ReviewFilter): Promise<AwaitingRow[]> {
  return awaitingRows(await selectKeptReviews(sql), filter);
}

async function selectShelf(sql: Sql, id: string): Promise<Shelf | null> {
  const [planogram] = await selectRows(sql, 'planograms', 'WHERE id = ? AND id IN wholePlanograms', [id]);
  if (!planogram) return null;
  const within = (column: string, parents: { id: string }[]): [string, string[]] => [
    `WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(parents.map((parent) => parent.id))],
  ];
  const segments = await selectRows(sql, 'segments', ...within('planogramId', [planogram]));
  const fixtures = await selectRows(sql, 'fixtures', ...within('segmentId', segments));
  const positions = await selectRows(sql, 'positions', ...within('fixtureId', fixtures));
  const products = await selectByIds(sql, 'products', new Set(positions.map(({ productId }) => productId)));
  const files = await selectRows(sql, 'attachments', ...within('parentId', [planogram, ...fixtures, ...positions]));
  return shelfOf({ planogram, segments, fixtures, positions, products }, files);
}

export async function selectHeldDetail(sql: Sql, query: DetailQuery): Promise<DetailReply> {
  const [store] = await selectRows(sql, 'stores', `WHERE id = ? AND deleted = 0 AND ${KEPT}`, [query.storeId]);
  if (!store) return { detail: null, isCurrent: true };
  const detail = await readDetail({ store, facts: await selectStoreFacts(sql, store.id) }, query, {
    visit: (id) => findRow(sql, 'visits', id),
    findings: () => Promise.resolve(null),
    layout: async (id) => (await findRow(sql, 'publishedLayouts', id))?.layout ?? null,
    shelf: (id) => selectShelf(sql, id),
    asFound: () => Promise.resolve(null),
  });
  return { detail, isCurrent: true };
}

/** By visit, those that this device knows of, sent or not. */
export async function selectVerdictsOn(sql: Sql, visitIds: string[]): Promise<Map<string, Verdict[]>> {
  const onVisits = `WHERE deleted = 0 AND doc ->> 'visitId' IN (SELECT value FROM json_each(?))`;
  return groupBy(await selectRows(sql, 'verdicts', onVisits, [JSON.stringify(visitIds)]), ({ visitId }) => visitId);
}
