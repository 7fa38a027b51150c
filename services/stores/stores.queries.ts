import { compareText } from '@/domain/layout';
import { foldCase, sortKey, type Planogram, type Store } from '@/domain/rows';
import { findRow, searchCondition, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export interface ListedStore {
  store: Store;
  planogramCount: number;
}

export async function selectStores(sql: Sql, typed: string): Promise<ListedStore[]> {
  const { where, params } = searchCondition('stores', typed);
  const stores = await selectRows(sql, 'stores', `WHERE ${where} ORDER BY search`, params);
  const counts = await sql.all<{ storeId: string; total: number }>(
    `SELECT id AS storeId, total FROM planogramCounts
     UNION ALL SELECT id, (SELECT count(*) FROM planograms WHERE storeId = keptStores.id AND deleted = 0) FROM keptStores WHERE isListed`,
  );
  // The device's own count, which has its unsent work, comes last and so replaces the server's.
  const countOf = new Map(counts.map(({ storeId, total }) => [storeId, total]));
  return stores.map((store) => ({ store, planogramCount: countOf.get(store.id) ?? 0 }));
}

export async function findStoreWithCode(sql: Sql, code: string): Promise<Store | undefined> {
  const stores = await selectRows(sql, 'stores', 'WHERE deleted = 0');
  return stores.find((store) => foldCase(store.code) === foldCase(code));
}

export interface StoreContents {
  store: Store | null;
  /** By name. */
  planograms: Planogram[];
}

export async function selectStoreContents(sql: Sql, storeId: string): Promise<StoreContents> {
  const store = await findRow(sql, 'stores', storeId);
  const planograms = await selectRows(sql, 'planograms', 'WHERE deleted = 0 AND storeId = ?', [storeId]);
  const keyOf = new Map(planograms.map(({ id, name }) => [id, sortKey(name)]));
  planograms.sort((one, other) => compareText(keyOf.get(one.id) ?? '', keyOf.get(other.id) ?? ''));
  return { store, planograms };
}
