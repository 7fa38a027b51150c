import type { Receipt } from '@/domain/protocol/ledger';
import type { ChangeResult } from '@/domain/protocol/wire';

import { insertMany, isAnyOf } from './bulk';
import type { Storage } from './storage';

export async function receiptsByKey(storage: Storage, keys: string[]): Promise<Receipt[]> {
  const found = await storage.db
    .selectFrom('receipts')
    .selectAll()
    .where(isAnyOf(storage, 'id', keys))
    .execute();
  return found.map(({ id, row_key, wrote, result }) => ({
    key: id,
    rowKey: row_key,
    isBase: wrote === 1,
    result: JSON.parse(result) as ChangeResult,
  }));
}

export function saveReceipts(storage: Storage, receipts: Receipt[]): Promise<void> {
  const records = receipts.map(({ key, rowKey, isBase, result }) => [key, rowKey, Number(isBase), result]);
  return insertMany(storage, { table: 'receipts', columns: ['id', 'row_key', 'wrote', 'result'] }, records);
}
