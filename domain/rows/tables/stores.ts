import { z } from 'zod';

import { describeTable } from '@/domain/rows/descriptor';
import { foldCase, searchText } from '@/domain/rows/fold';
import { requiredText, text } from '@/domain/rows/values';

export const storeFields = z.object({
  name: requiredText(80),
  code: requiredText(20),
  city: text(80).default(''),
});

export const stores = describeTable({
  noun: 'store',
  fields: storeFields,
  since: 1,
  laterFields: {},
  parent: null,
  uses: [],
  subject: null,
  writers: ['manager'],
  reach: 'everyone',
  givesWay: [],
  code: { of: ({ code }) => foldCase(code) },
  search: { of: ({ name, code }) => searchText(name, code) },
});
