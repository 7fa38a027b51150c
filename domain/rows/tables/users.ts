import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { email, id } from '@/domain/rows/values';

export const userFields = z.object({
  email,
  role: z.enum(ROLES, problem('choice')),
  singleStoreId: id.nullable(),
  disabled: z.boolean(),
});

export const users = describeTable({
  noun: 'user',
  fields: userFields,
  since: 1,
  laterFields: {},
  parent: null,
  uses: [],
  subject: null,
  reach: 'everyone',
  givesWay: [],
  code: null,
  search: null,
});
