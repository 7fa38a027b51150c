import { randomUUID } from 'node:crypto';

import { planOf } from '@/domain/layout';
import type { RowTables } from '@/domain/protocol/stamps';
import { publish } from '@/domain/publishing';
import type { PlanogramRows, PublishedPlan } from '@/domain/rows';

import { aFixture, aPlanogram, aPosition, aProduct, aSegment, aStore } from './rows';

/** One shelf. `{ Oats: 2 }` is two facings of that product, which is 20 cm wide. */
export function shelfOf(storeId: string, products: PlanogramRows['products'], facings: Record<string, number>) {
  const planogram = aPlanogram({ storeId, name: 'Cereal', widthCm: 120 });
  const segment = aSegment({ planogramId: planogram.id, widthCm: 120 });
  const fixture = aFixture({ segmentId: segment.id });
  let xCm = 0;
  const positions = Object.entries(facings).map(([name, facingsWide]) => {
    const productId = products.find((product) => product.name === name)!.id;
    xCm += facingsWide * 20;
    return aPosition({ fixtureId: fixture.id, productId, facingsWide, xCm: xCm - facingsWide * 20 });
  });
  return { planogram, segments: [segment], fixtures: [fixture], positions, products };
}

export function tablesOf({ planogram, segments, fixtures, positions }: PlanogramRows): RowTables {
  return { planograms: [planogram], segments, fixtures, positions };
}

/** The rows of one published number, ready to seed. */
export function publishedTo(storeId: string, source: PlanogramRows, earlier: PublishedPlan[] = []) {
  const { changes } = publish(
    planOf(source),
    { storeIds: [storeId], dueOn: '2099-01-01', note: '' },
    earlier,
    randomUUID,
  );
  return {
    tables: Object.fromEntries(changes.map(({ table, after }) => [table, [after]])) as RowTables,
    plan: changes[0].after as PublishedPlan,
    assignmentId: changes[2].id,
  };
}

/** A store whose shelf is three steps from its published plan: remove Bran, add Muesli, and give Oats a third facing. */
export function aResetWaiting() {
  const store = aStore();
  const products = ['Oats', 'Bran', 'Flakes', 'Muesli'].map((name) => aProduct({ name, widthCm: 20 }));
  const shelf = shelfOf(store.id, products, { Oats: 2, Bran: 1, Flakes: 1 });
  const source = shelfOf(randomUUID(), products, { Oats: 3, Flakes: 1, Muesli: 2 });
  const { tables, ...published } = publishedTo(store.id, source);
  return { store, products, shelf, source, ...published, tables: { stores: [store], products, ...tables } };
}
