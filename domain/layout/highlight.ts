import { foldCase, parseDecimal, type HighlightRule } from '@/domain/rows';

import type { Stock } from './fixture-layout';
import { compareText } from './geometry';

type Condition = Pick<HighlightRule, 'field' | 'op' | 'value'>;

function comparedWithRule({ field, value }: Condition, { position, product }: Stock): number {
  if (field === 'facingsWide') return position.facingsWide - parseDecimal(value);
  return compareText(foldCase(field === 'productId' ? product.id : product[field]), foldCase(value));
}

/** Text compares ignoring case, and facings as a number. */
export function matchesRule(rule: Condition, stock: Stock): boolean {
  const order = comparedWithRule(rule, stock);
  return rule.op === 'eq' ? order === 0 : rule.op === 'lt' ? order < 0 : order > 0;
}
