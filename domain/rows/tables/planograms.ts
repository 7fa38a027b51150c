import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { dimension, id, requiredText, text } from '@/domain/rows/values';

export const PLANOGRAM_STATUSES = ['draft', 'active', 'archived'] as const;

export type PlanogramStatus = (typeof PLANOGRAM_STATUSES)[number];

/** Keeps a planogram's largest action, such as a mirror, within one push. */
export const MAX_ROWS_PER_PLANOGRAM = 10_000;

export const planogramFields = z.object({
  storeId: id,
  name: requiredText(80),
  category: text(80).default(''),
  widthCm: dimension,
  heightCm: dimension,
  status: z.enum(PLANOGRAM_STATUSES, problem('choice')).default('draft'),
});

export const planograms = describeTable({
  noun: 'planogram',
  fields: planogramFields,
  since: 1,
  laterFields: {},
  parent: { field: 'storeId', table: 'stores' },
  uses: [],
  subject: null,
  writers: ROLES,
  reach: 'store',
  givesWay: ['widthCm', 'heightCm'],
  code: null,
  search: null,
});
