import type { TableName } from '@/domain/rows';

import type { ConflictReason } from './wire';

/** Why a change was not applied. */
export class Rejection {
  constructor(
    readonly reason: ConflictReason,
    readonly message: string,
  ) {}
}

export const NOUNS: Record<TableName, string> = {
  users: 'user',
  stores: 'store',
  products: 'product',
  planograms: 'planogram',
  segments: 'segment',
  fixtures: 'fixture',
  positions: 'position',
  highlightRules: 'highlight rule',
  attachments: 'attachment',
};
