import { randomUUID } from 'node:crypto';

import type { Change, PushReply } from '@/domain/protocol/wire';
import type { RowMeta, TableName } from '@/domain/rows';

type Seen = Pick<RowMeta, 'id' | 'updatedAt'>;

export function edit(table: TableName, seen: Seen, payload: object, more: Partial<Change> = {}): Change {
  const change = { id: randomUUID(), table, rowId: seen.id, baseUpdatedAt: seen.updatedAt };
  return { ...change, op: 'upsert', payload: { ...payload }, ...more };
}

export function creation(table: TableName, row: Seen, more: Partial<Change> = {}): Change {
  return edit(table, row, row, { baseUpdatedAt: null, ...more });
}

export function deletion(table: TableName, seen: Seen, more: Partial<Change> = {}): Change {
  return edit(table, seen, {}, { op: 'delete', payload: null, ...more });
}

export function grouped(...changes: Change[]): Change[] {
  const groupId = randomUUID();
  return changes.map((change) => ({ ...change, groupId }));
}

/** "ok", or the reason for the conflict, for each change. */
export function outcomes({ results }: PushReply) {
  return results.map((result) => result.reason ?? result.status);
}
