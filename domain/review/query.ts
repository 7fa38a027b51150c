import { z } from 'zod';

import { id } from '@/domain/rows/values';

export const REVIEW_VIEWS = ['all', 'late', 'toReview', 'open', 'accepted', 'unplanned'] as const;

export const REVIEW_SORTS = [
  'state',
  'store',
  'planogram',
  'due',
  'visit',
  'differences',
  'outOfStock',
  'overflows',
  'photos',
] as const;

export type ReviewView = (typeof REVIEW_VIEWS)[number];
export type ReviewSort = (typeof REVIEW_SORTS)[number];

export const REVIEW_PAGE = 50;

/** In one reply. */
export const MOST_REVIEW_ROWS = 2000;

export const MOST_SEARCH_LENGTH = 200;

/** `GET /reports/review/awaiting` */
export const reviewFilter = z.object({
  /** The caller's day, by which a plan is late. */
  today: z.iso.date(),
  view: z.enum(REVIEW_VIEWS).default('all'),
  search: z.string().max(MOST_SEARCH_LENGTH).default(''),
  planId: id.optional(),
  storeId: id.optional(),
});

/** `GET /reports/review` */
export const reviewQuery = reviewFilter.extend({
  sort: z.enum(REVIEW_SORTS).default('state'),
  order: z.enum(['ascending', 'descending']).default('ascending'),
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MOST_REVIEW_ROWS).default(REVIEW_PAGE),
});

/** `GET /reports/review/export`. `after` is the last reply's `next`. */
export const exportQuery = reviewFilter.extend({ after: id.optional() });

/** `GET /reports/review/detail`. Without `visitId` it is of the visit that the row shows. */
export const detailQuery = z.object({
  today: z.iso.date(),
  storeId: id,
  id: z.string().max(100),
  visitId: id.optional(),
});

export type ReviewFilter = z.output<typeof reviewFilter>;
export type ReviewQuery = z.output<typeof reviewQuery>;
export type DetailQuery = z.output<typeof detailQuery>;
