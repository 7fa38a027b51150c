import { z } from 'zod';

import { describeTable } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { UNITS } from '@/domain/units/units';

/** A workspace has one such row, or none while all is as by default. */
export const SETTINGS_ID = '00000000-0000-7000-8000-000000000001';

const settingsFields = z.object({
  units: z.enum(UNITS, problem('choice')).default('cm'),
});

export const settings = describeTable({
  noun: 'workspace setting',
  fields: settingsFields,
  since: 2,
  laterFields: {},
  parent: null,
  uses: [],
  subject: null,
  writers: ['manager'],
  reach: 'everyone',
  givesWay: [],
  code: null,
  search: null,
});
