import { groupBy } from '@/domain/group-by';
import { addressOf, findItem, planOf, type Address } from '@/domain/layout';
import type { Row, RowRef } from '@/domain/rows';
import type { RowCache } from '@/services/database/row-cache.service';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

const ITEM_KINDS = { fixtures: 'fixture', positions: 'position' } as const;

type ItemRow = RowRef & { table: keyof typeof ITEM_KINDS };

function liveIn<T extends 'segments' | 'fixtures' | 'positions'>(
  sql: Sql,
  table: T,
  field: string,
  parents: (Row | null)[],
): Promise<Row<T>[]> {
  const ids = JSON.stringify(parents.flatMap((parent) => parent?.id ?? []));
  return selectRows(sql, table, `WHERE deleted = 0 AND ${field} IN (SELECT value FROM json_each(?))`, [ids]);
}

/**
 * By id, the places of those of `refs` that are live fixtures or positions. A place is counted among its siblings, so
 * only they are read, however large the planogram.
 */
export async function selectAddresses(sql: Sql, cache: RowCache, refs: RowRef[]): Promise<Map<string, Address>> {
  const addresses = new Map<string, Address>();
  const items = refs.filter((ref): ref is ItemRow => ref.table in ITEM_KINDS);
  for (const [planogram, own] of groupBy(items, (item) => cache.enclosing('planograms', item))) {
    if (!planogram) continue;
    const segments = await liveIn(sql, 'segments', 'planogramId', [planogram]);
    const fixtures = await liveIn(
      sql,
      'fixtures',
      'segmentId',
      own.map((item) => cache.enclosing('segments', item)),
    );
    const stocked = own.filter(({ table }) => table === 'positions').map((item) => cache.enclosing('fixtures', item));
    const positions = await liveIn(sql, 'positions', 'fixtureId', stocked);
    const products = await selectByIds(sql, 'products', new Set(positions.map(({ productId }) => productId)));
    const plan = planOf({ planogram, segments, fixtures, positions, products });
    for (const { table, rowId } of own) {
      const place = findItem(plan, { kind: ITEM_KINDS[table], id: rowId });
      if (place) addresses.set(rowId, addressOf(plan, place));
    }
  }
  return addresses;
}
