import { compareText, sum, type FixtureLayout, type Plan, type Stock } from '@/domain/layout';
import { parseDecimal, type HighlightRule } from '@/domain/rows';

import { nameKey } from './name-key';

type Condition = Pick<HighlightRule, 'field' | 'op' | 'value'>;

function comparedWithRule({ field, value }: Condition, { position, product }: Stock): number {
  if (field === 'facingsWide') return position.facingsWide - parseDecimal(value);
  return compareText(nameKey(field === 'productId' ? product.id : product[field]), nameKey(value));
}

/** Text compares ignoring case and accents, and facings as a number. */
export function matchesRule(rule: Condition, stock: Stock): boolean {
  const order = comparedWithRule(rule, stock);
  return rule.op === 'eq' ? order === 0 : rule.op === 'lt' ? order < 0 : order > 0;
}

const counted = new WeakMap<FixtureLayout, { rule: Condition; count: number }>();

function matchesOn(layout: FixtureLayout, rule: Condition): number {
  const known = counted.get(layout);
  if (known?.rule === rule) return known.count;
  const count = sum(layout.positions, (item) => +matchesRule(rule, item));
  counted.set(layout, { rule, count });
  return count;
}

/** How many positions match. After a tap it looks at that one fixture again. */
export function matchCount(plan: Plan, rule: Condition): number {
  return sum(plan.segments, ({ fixtures }) => sum(fixtures, (layout) => matchesOn(layout, rule)));
}
