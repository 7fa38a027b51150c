import { groupBy } from '@/domain/group-by';
import type { Planogram, PlanogramRows } from '@/domain/rows';

type MixedRows = Omit<PlanogramRows, 'planogram'> & { planograms: Planogram[] };

/** Sorts out rows that were read together. Of two products with one id, the later counts. */
export function byPlanogram(rows: MixedRows): PlanogramRows[] {
  const segmentsOf = groupBy(rows.segments, ({ planogramId }) => planogramId);
  const fixturesOf = groupBy(rows.fixtures, ({ segmentId }) => segmentId);
  const positionsOf = groupBy(rows.positions, ({ fixtureId }) => fixtureId);
  const productOf = new Map(rows.products.map((product) => [product.id, product]));
  return rows.planograms.map((planogram) => {
    const segments = segmentsOf.get(planogram.id) ?? [];
    const fixtures = segments.flatMap(({ id }) => fixturesOf.get(id) ?? []);
    const positions = fixtures.flatMap(({ id }) => positionsOf.get(id) ?? []);
    const products = [...new Set(positions.flatMap(({ productId }) => productOf.get(productId) ?? []))];
    return { planogram, segments, fixtures, positions, products };
  });
}
