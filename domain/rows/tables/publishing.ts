import { z } from 'zod';

import { describeTable, type TableName } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { id, jsonText, requiredText, text } from '@/domain/rows/values';

const NEW_TABLE = {
  since: 2,
  laterFields: {},
  parent: null,
  givesWay: [],
  code: null,
  search: null,
  writers: ['manager'],
} as const;

export const OF_STORE = { field: 'storeId', tables: ['stores'], tableOf: (): TableName => 'stores' } as const;

/** One number of a planogram, with what a manager may still change for all its stores at once. */
export const publishedPlans = describeTable({
  ...NEW_TABLE,
  noun: 'published plan',
  fields: z.object({
    /** The planogram that it was taken from, which may be gone. */
    sourceId: id,
    number: z.int(problem('index')).min(1, problem('index')),
    name: requiredText(80),
    note: text(2000).default(''),
    dueOn: z.iso.date(problem('date')),
    withdrawn: z.boolean().default(false),
  }),
  uses: [],
  subject: null,
  reach: 'everyone',
});

/** What a published plan holds. It has that plan's id. */
export const publishedLayouts = describeTable({
  ...NEW_TABLE,
  noun: 'published layout',
  fields: z.object({ layout: jsonText }),
  uses: [],
  subject: null,
  reach: 'demand',
  editing: 'final',
});

/** One store is to set one published plan. */
export const assignments = describeTable({
  ...NEW_TABLE,
  noun: 'assignment',
  fields: z.object({ storeId: id, planId: id }),
  uses: [{ field: 'planId', table: 'publishedPlans' }],
  subject: OF_STORE,
  reach: 'store',
  editing: 'final',
});

const VERDICTS = ['accepted', 'returned'] as const;

/** A manager's answer to a visit. It is a row of its own, so it needs nothing of the store on the device. The last counts. */
export const verdicts = describeTable({
  ...NEW_TABLE,
  noun: 'verdict',
  fields: z.object({
    storeId: id,
    visitId: id,
    verdict: z.enum(VERDICTS, problem('choice')),
    note: text(2000).default(''),
  }),
  uses: [],
  subject: OF_STORE,
  reach: 'store',
  editing: 'final',
});
