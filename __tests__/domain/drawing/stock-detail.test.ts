import { stocked } from '@/__tests__/support/plans';
import { seededPlanogram } from '@/bench/data/planogram';
import { scaleAt } from '@/domain/camera/view';
import { stockDetail } from '@/domain/drawing';
import { planOf, rightOf, topOf, walkFixtures } from '@/domain/layout';
import { toCm } from '@/domain/rows';

const shelfOf = (stock) => stocked(stock).plan.segments[0].fixtures[0];
const SMALL = '2x1@0 2x1@2 2x1@4 2x1@100 2x1@102';

test('stock too small to make out becomes blocks, and a gap stays a gap', () => {
  const { blocks, singles } = stockDetail(shelfOf(SMALL), scaleAt(0.25), 'usual');
  expect(blocks.map(({ x, width }) => [toCm(x), toCm(width)])).toEqual([
    [0, 6],
    [100, 4],
  ]);
  expect(singles).toEqual([]);
});

test('a wide position among small ones is still drawn by itself', () => {
  const { singles } = stockDetail(shelfOf(`${SMALL} 10x1@50`), scaleAt(0.25), 'usual');
  expect(singles.map(({ product }) => product.widthCm)).toEqual([10]);
});

test('one small pack among larger ones keeps its picture', () => {
  const shelf = shelfOf('2x1@0 20x1@2 20x1@22 20x1@42 20x1@62');
  expect(stockDetail(shelf, scaleAt(0.5), 'large')).toEqual({ blocks: [], singles: shelf.positions, showsPacks: true });
});

test.each([0.05, 0.25, 0.5, 0.75, 1])('at zoom %d each position is drawn once, alone or inside a block', (zoom) => {
  for (const { fixture } of walkFixtures(planOf(seededPlanogram({ storeId: 'store', positions: 3000, seed: 7 })))) {
    const { blocks, singles } = stockDetail(fixture, scaleAt(zoom), 'large');
    const held = blocks.flatMap((block) =>
      block.items.filter((item) => item.x >= block.x && rightOf(item) <= rightOf(block) && topOf(item) <= topOf(block)),
    );
    const idsOf = (items) => items.map(({ position }) => position.id).sort();
    expect(idsOf([...singles, ...held])).toEqual(idsOf(fixture.positions));
    expect(blocks.length).toBeLessThanOrEqual(4);
  }
});
