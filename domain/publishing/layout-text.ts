import { z } from 'zod';

import { drawnFields } from '@/domain/editing';
import { planOf, type Plan } from '@/domain/layout';
import {
  fixtureFields,
  newRow,
  planogramFields,
  positionFields,
  productFields,
  segmentFields,
  toCm,
  type Fields,
  type TableName,
} from '@/domain/rows';
import { id } from '@/domain/rows/values';

/** A later version may add fields under this number. It takes a new one only if this reader would misread it. */
const VERSION = 1;

const layoutText = z.object({
  version: z.literal(VERSION),
  storeIds: z.array(id),
  planogram: planogramFields.extend({ id }),
  segments: z.array(segmentFields.extend({ id })),
  fixtures: z.array(fixtureFields.extend({ id })),
  positions: z.array(positionFields.extend({ id })),
  products: z.array(productFields.extend({ id })),
});

export interface PublishedLayout {
  /** Its rows have the ids that they had in the source, and its products are as they were then. */
  plan: Plan;
  /** The stores that it went to. */
  storeIds: string[];
}

/** The planogram as it is drawn, with copies of its products, so that no later edit changes it. */
export function writeLayout({ plan, storeIds }: PublishedLayout): string {
  const fixtures = plan.segments.flatMap((segment) => segment.fixtures);
  const items = fixtures.flatMap((fixture) => fixture.positions);
  // Parsing drops what the server has stamped on the rows.
  const content = layoutText.parse({
    version: VERSION,
    storeIds,
    planogram: plan.planogram,
    segments: plan.segments.map(({ segment, x }, index) => ({ ...segment, index, xCm: toCm(x) })),
    fixtures: fixtures.map(({ fixture }) => fixture),
    positions: fixtures.flatMap((layout) =>
      layout.positions.map((item) => ({ ...item.position, ...drawnFields(layout, item) })),
    ),
    products: [...new Map(items.map(({ product }) => [product.id, product])).values()],
  });
  return JSON.stringify(content);
}

function rowOf<T extends TableName>(fields: Fields<T> & { id: string }): ReturnType<typeof newRow<T>> {
  return newRow<T>(fields.id, fields);
}

/** Null if the text is damaged or of a later version. */
export function readLayout(text: string): PublishedLayout | null {
  try {
    const { storeIds, planogram, segments, fixtures, positions, products } = layoutText.parse(JSON.parse(text));
    const plan = planOf({
      planogram: rowOf<'planograms'>(planogram),
      segments: segments.map(rowOf<'segments'>),
      fixtures: fixtures.map(rowOf<'fixtures'>),
      positions: positions.map(rowOf<'positions'>),
      products: products.map(rowOf<'products'>),
    });
    return { plan, storeIds };
  } catch {
    return null;
  }
}
