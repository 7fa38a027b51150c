import type { Descriptor, TableName } from '@/domain/rows/descriptor';

import { attachments } from './attachments';
import { fixtures } from './fixtures';
import { highlightRules } from './highlight-rules';
import { planograms } from './planograms';
import { positions } from './positions';
import { products } from './products';
import { assignments, publishedLayouts, publishedPlans, verdicts } from './publishing';
import { segments } from './segments';
import { settings } from './settings';
import { stores } from './stores';
import { users } from './users';
import { findings, visits } from './visits';

export * from './attachments';
export * from './fixtures';
export * from './highlight-rules';
export * from './planograms';
export * from './positions';
export * from './products';
export * from './publishing';
export * from './segments';
export * from './settings';
export * from './stores';
export * from './users';
export * from './visits';

export const TABLES = {
  users,
  settings,
  stores,
  products,
  planograms,
  segments,
  fixtures,
  positions,
  highlightRules,
  attachments,
  publishedPlans,
  publishedLayouts,
  assignments,
  visits,
  findings,
  verdicts,
} satisfies Record<TableName, unknown>;

/** For code that treats every table alike. */
export function descriptorOf(table: TableName): Descriptor {
  return TABLES[table] as Descriptor;
}
