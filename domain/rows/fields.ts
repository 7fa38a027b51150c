import { z } from 'zod';

import { parseDecimal } from './length';
import { problem } from './problems';
import { count, dimension, email, id, offset, requiredText, text, upc } from './values';

export const ROLES = ['manager', 'field'] as const;
export const PLANOGRAM_STATUSES = ['draft', 'active', 'archived'] as const;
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
export const RULE_FIELDS = ['brand', 'category', 'productId', 'facingsWide'] as const;
export const RULE_OPERATORS = ['eq', 'lt', 'gt'] as const;
export const ATTACHMENT_PARENT_TYPES = ['product', 'position', 'fixture', 'planogram'] as const;
export const ATTACHMENT_KINDS = ['image', 'video', 'document'] as const;

export type Role = (typeof ROLES)[number];
export type PlanogramStatus = (typeof PLANOGRAM_STATUSES)[number];
export type FixtureType = (typeof FIXTURE_TYPES)[number];
export type AttachmentParentType = (typeof ATTACHMENT_PARENT_TYPES)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const MAX_FACINGS = { facingsWide: 99, facingsHigh: 20, facingsDeep: 50 } as const;

const MAX_SEGMENT_INDEX = 1_000_000;

export const storeFields = z.object({
  name: requiredText(80),
  code: requiredText(20),
  city: text(80).default(''),
});

export const productFields = z.object({
  upc,
  name: requiredText(200),
  brand: text(80).default(''),
  category: text(80).default(''),
  widthCm: dimension,
  heightCm: dimension,
  depthCm: dimension,
  // Never an outside address: the app sends its token with the request for the image.
  imageUrl: z
    .string(problem('imageUrl'))
    .regex(/^\/attachments\/[0-9a-f-]{36}$/i, problem('imageUrl'))
    .nullable()
    .default(null),
});

export const planogramFields = z.object({
  storeId: id,
  name: requiredText(80),
  category: text(80).default(''),
  widthCm: dimension,
  heightCm: dimension,
  status: z.enum(PLANOGRAM_STATUSES, problem('choice')).default('draft'),
});

export const segmentFields = z.object({
  planogramId: id,
  index: z.int(problem('index')).min(0, problem('index')).max(MAX_SEGMENT_INDEX, problem('index')),
  xCm: offset,
  widthCm: dimension,
  heightCm: dimension,
});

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

export const positionFields = z.object({
  fixtureId: id,
  productId: id,
  xCm: offset,
  yCm: offset,
  facingsWide: count(MAX_FACINGS.facingsWide, 'facingsWide'),
  facingsHigh: count(MAX_FACINGS.facingsHigh, 'facingsHigh'),
  facingsDeep: count(MAX_FACINGS.facingsDeep, 'facingsDeep'),
});

export const highlightRuleFields = z
  .object({
    name: requiredText(80),
    field: z.enum(RULE_FIELDS, problem('choice')),
    op: z.enum(RULE_OPERATORS, problem('choice')),
    value: requiredText(80),
    colour: z.string(problem('colour')).regex(/^#[0-9a-f]{6}$/i, problem('colour')),
  })
  .refine((rule) => rule.field !== 'facingsWide' || !Number.isNaN(parseDecimal(rule.value)), {
    ...problem('ruleNumber'),
    path: ['value'],
  });

export const attachmentFields = z.object({
  parentType: z.enum(ATTACHMENT_PARENT_TYPES, problem('choice')),
  parentId: id,
  kind: z.enum(ATTACHMENT_KINDS, problem('choice')),
  fileName: requiredText(255),
  mime: requiredText(255),
  sizeBytes: z.int().min(0),
  remoteId: id.nullable(),
});

export const userFields = z.object({
  email,
  role: z.enum(ROLES, problem('choice')),
  singleStoreId: id.nullable(),
  disabled: z.boolean(),
});
