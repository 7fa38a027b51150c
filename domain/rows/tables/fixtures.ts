import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { dimension, id, offset, text } from '@/domain/rows/values';

export const FIXTURE_TYPES = [
  'shelf',
  'pegboard_multi',
  'pegboard_single',
  'obstruction',
  'sign',
  'bin',
  'chest',
  'bar',
] as const;

export type FixtureType = (typeof FIXTURE_TYPES)[number];

export function holdsPositions(type: FixtureType): boolean {
  return type !== 'obstruction' && type !== 'sign';
}

export const fixtureFields = z.object({
  segmentId: id,
  type: z.enum(FIXTURE_TYPES, problem('choice')),
  xCm: offset,
  yCm: offset,
  widthCm: dimension,
  heightCm: dimension,
  depthCm: dimension,
  pegPitchCm: dimension.nullable().default(null),
  text: text(200).nullable().default(null),
});

export const fixtures = describeTable({
  noun: 'fixture',
  fields: fixtureFields,
  since: 1,
  laterFields: {},
  parent: { field: 'segmentId', table: 'segments' },
  uses: [],
  subject: null,
  writers: ROLES,
  reach: 'store',
  givesWay: ['xCm', 'widthCm'],
  code: null,
  search: null,
});
