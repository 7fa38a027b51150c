import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { parseDecimal } from '@/domain/rows/length';
import { problem } from '@/domain/rows/problems';
import { requiredText } from '@/domain/rows/values';

export const RULE_FIELDS = ['brand', 'category', 'productId', 'facingsWide'] as const;
export const RULE_OPERATORS = ['eq', 'lt', 'gt'] as const;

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

export const highlightRules = describeTable({
  noun: 'highlight rule',
  fields: highlightRuleFields,
  since: 1,
  laterFields: {},
  parent: null,
  uses: [],
  subject: null,
  writers: ROLES,
  reach: 'everyone',
  givesWay: [],
  code: null,
  search: null,
});
