import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { id, jsonText, text } from '@/domain/rows/values';

import { OF_STORE } from './publishing';

const OWN_TABLE = {
  since: 2,
  laterFields: {},
  uses: [],
  givesWay: [],
  code: null,
  search: null,
  writers: ROLES,
  reach: 'store',
  editing: 'own',
} as const;

const time = z.iso.datetime(problem('date'));

const VISIT_KINDS = ['check', 'reset'] as const;

/** One person's check or reset of one planogram. It names what it is about, and blocks no edit or delete of it. */
export const visits = describeTable({
  ...OWN_TABLE,
  noun: 'visit',
  fields: z.object({
    storeId: id,
    /** Null for what was found in a store at large. */
    planogramId: id.nullable(),
    /** What the shelf is held against, if anything. */
    assignmentId: id.nullable().default(null),
    kind: z.enum(VISIT_KINDS, problem('choice')),
    startedAt: time,
    finishedAt: time.nullable().default(null),
    note: text(2000).default(''),
    /** A reset's way from the old layout to the new. */
    steps: jsonText.nullable().default(null),
    /** From the published plan to the shelf, at the finish. */
    differences: jsonText.nullable().default(null),
  }),
  parent: null,
  subject: OF_STORE,
});

const FINDING_KINDS = ['done', 'outOfStock', 'missing', 'unknownCode', 'note', 'photo'] as const;

/** One mark in a visit. It never changes the layout. */
export const findings = describeTable({
  ...OWN_TABLE,
  noun: 'finding',
  fields: z.object({
    visitId: id,
    kind: z.enum(FINDING_KINDS, problem('choice')),
    positionId: id.nullable().default(null),
    productId: id.nullable().default(null),
    /** Which of the visit's steps it ticks off, from 0. */
    step: z.int(problem('index')).min(0, problem('index')).nullable().default(null),
    /** The product's or the file's name, since either may go. */
    name: text(255).default(''),
    /** The place in words as it was then, since the position may move or go. */
    place: text(200).default(''),
    /** The note, the unknown code, or the id of a photo's attachment. */
    text: text(2000).default(''),
  }),
  parent: { field: 'visitId', table: 'visits' },
  subject: null,
});
