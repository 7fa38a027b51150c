import { differencesBetween, makeEqual, resetSteps, type Difference } from '@/domain/compare';
import { added, type ChangeSet } from '@/domain/editing';
import { planOf, withChanges, type Plan } from '@/domain/layout';
import type { Standing } from '@/domain/publishing';
import { newRow, toCm, type Product } from '@/domain/rows';

import { derivedId } from './derived-id';

/** Today's product for each id in a published plan. One that has been deleted has no entry. */
export type Catalogue = ReadonlyMap<string, Product>;

export interface Reset {
  /** Its action names the store's planogram. */
  changeSet: ChangeSet;
  steps: Difference[];
  /** Published products that the catalogue no longer has. */
  leftOut: Product[];
}

function stockedFrom(catalogue: Catalogue, { planogram, rows }: Plan): Plan {
  return planOf({
    planogram,
    segments: [...rows.segments.values()],
    fixtures: [...rows.fixtures.values()],
    positions: [...rows.positions.values()].flatMap((position) => {
      const product = catalogue.get(position.productId);
      return product ? { ...position, productId: product.id } : [];
    }),
    products: [...catalogue.values()],
  });
}

function emptyLike({ planogram, width, height }: Plan, id: string, storeId: string): Plan {
  const { name, category } = planogram;
  const size = { widthCm: toCm(width), heightCm: toCm(height) };
  return planOf({
    planogram: newRow<'planograms'>(id, { storeId, name, category, status: 'active', ...size }),
    segments: [],
    fixtures: [],
    positions: [],
    products: [],
  });
}

/**
 * Makes the store's planogram equal to the published one, or creates it. Two people who start from the same state
 * get the same rows, and the server skips what the other has done or changed since.
 */
export function planReset(
  { assignment, resets: [lastReset] }: Pick<Standing, 'assignment' | 'resets'>,
  published: Plan,
  catalogue: Catalogue,
  current: Plan | null,
): Reset {
  // The rows of an earlier reset may have been deleted, and their ids with them.
  const newIdFor = (id: string): string => derivedId(id, lastReset?.id ?? assignment.id);
  const target = stockedFrom(catalogue, published);
  const before = current ?? emptyLike(target, newIdFor(target.planogram.id), assignment.storeId);
  const layout = makeEqual(before, target, newIdFor);
  const changes = current ? layout : [added('planograms', before.planogram), ...layout];
  return {
    changeSet: {
      action: { verb: 'reset', table: 'planograms', rowId: before.planogram.id },
      changes: changes.map((change) => ({ ...change, optional: true })),
    },
    steps: resetSteps(differencesBetween(before, withChanges(before, layout, [...catalogue.values()]))),
    leftOut: [...published.rows.products.values()].filter(({ id }) => !catalogue.has(id)),
  };
}
