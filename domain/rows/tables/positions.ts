import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { count, id, offset } from '@/domain/rows/values';

export const MAX_FACINGS = { facingsWide: 99, facingsHigh: 20, facingsDeep: 50 } as const;

/** Which face of the pack shows, and whether it lies on its side. */
export const ORIENTATIONS = ['front', 'front90', 'side', 'side90', 'top', 'top90'] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export const positionFields = z.object({
  fixtureId: id,
  productId: id,
  xCm: offset,
  yCm: offset,
  facingsWide: count(MAX_FACINGS.facingsWide, 'facingsWide'),
  facingsHigh: count(MAX_FACINGS.facingsHigh, 'facingsHigh'),
  facingsDeep: count(MAX_FACINGS.facingsDeep, 'facingsDeep'),
  orientation: z.enum(ORIENTATIONS, problem('choice')).default('front'),
});

export const positions = describeTable({
  noun: 'position',
  fields: positionFields,
  since: 1,
  laterFields: { orientation: 2 },
  parent: { field: 'fixtureId', table: 'fixtures' },
  uses: [{ field: 'productId', table: 'products' }],
  subject: null,
  writers: ROLES,
  reach: 'store',
  givesWay: ['xCm', 'yCm'],
  code: null,
  search: null,
});
