import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { dimension, id, offset } from '@/domain/rows/values';

const MAX_SEGMENT_INDEX = 1_000_000;

export const segmentFields = z.object({
  planogramId: id,
  index: z.int(problem('index')).min(0, problem('index')).max(MAX_SEGMENT_INDEX, problem('index')),
  xCm: offset,
  widthCm: dimension,
  heightCm: dimension,
});

export const segments = describeTable({
  noun: 'segment',
  fields: segmentFields,
  since: 1,
  laterFields: {},
  parent: { field: 'planogramId', table: 'planograms' },
  uses: [],
  subject: null,
  writers: ROLES,
  reach: 'store',
  givesWay: ['index', 'xCm'],
  code: null,
  search: null,
});
