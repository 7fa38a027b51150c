import { foldCase, type Planogram, type Store } from '@/domain/rows';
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
    'SELECT storeId, count(*) AS total FROM planograms WHERE deleted = 0 GROUP BY storeId',
  );
  const countOf = new Map(counts.map(({ storeId, total }) => [storeId, total]));
  return stores.map((store) => ({ store, planogramCount: countOf.get(store.id) ?? 0 }));
}

export async function findStoreWithCode(sql: Sql, code: string): Promise<Store | undefined> {
  const stores = await selectRows(sql, 'stores', 'WHERE deleted = 0');
  return stores.find((store) => foldCase(store.code) === foldCase(code));
}

export interface ListedPlanogram {
  planogram: Planogram;
  /** The newest stamp of any row in it, or null if the server has none of them yet. */
  lastEdit: string | null;
}

export interface StoreContents {
  store: Store | null;
  planograms: ListedPlanogram[];
}

export async function selectStoreContents(sql: Sql, storeId: string): Promise<StoreContents> {
  const store = await findRow(sql, 'stores', storeId);
  const planograms = await selectRows(
    sql,
    'planograms',
    "WHERE deleted = 0 AND storeId = ? ORDER BY doc ->> 'name' COLLATE NOCASE",
    [storeId],
  );
  const stamps = await sql.all<{ id: string; stamp: string }>(
    `SELECT g.id, max(max(ifnull(g.updatedAt, ''), ifnull(s.updatedAt, ''), ifnull(f.updatedAt, ''), ifnull(p.updatedAt, ''))) AS stamp
    FROM planograms g
      LEFT JOIN segments s ON s.planogramId = g.id
      LEFT JOIN fixtures f ON f.segmentId = s.id
      LEFT JOIN positions p ON p.fixtureId = f.id
    WHERE g.deleted = 0 AND g.storeId = ? GROUP BY g.id`,
    [storeId],
  );
  const stampOf = new Map(stamps.map(({ id, stamp }) => [id, stamp]));
  return {
    store,
    planograms: planograms.map((planogram) => ({ planogram, lastEdit: stampOf.get(planogram.id) || null })),
  };
}
