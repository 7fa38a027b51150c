import { z } from 'zod';

import { id } from '@/domain/rows/values';

const MOST_PER_PAGE = 200;

export const stamp = z.iso.datetime('This must be a stamp such as 2025-01-31T09:30:00.000Z');

const count = z.coerce.number().int().min(1);

export const pageRequest = z.object({ before: stamp.optional(), limit: count.max(MOST_PER_PAGE).default(50) });

export const historyRequest = pageRequest.extend({
  planogramId: id.optional(),
  /** Lists only so many of each entry's changes. */
  changes: count.optional(),
});

export const actionRequest = z.object({ planogramId: id, id: stamp });
