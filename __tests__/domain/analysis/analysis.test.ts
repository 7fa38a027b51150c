import { PEGBOARD, stocked } from '@/__tests__/support/plans';
import { aFixture } from '@/__tests__/support/rows';
import { analyse, sharesOfShelf } from '@/domain/analysis';
import { planOf } from '@/domain/layout';
import { toLength } from '@/domain/rows';

test('adds up space, facings and capacity, and counts no room on signs', () => {
  const { rows, segment } = stocked('10x3@0 7.62x2@60');
  Object.assign(rows.positions[0], { facingsHigh: 2, facingsDeep: 4 });
  rows.fixtures.push(aFixture({ segmentId: segment.id, type: 'sign', yCm: 160 }));

  expect(analyse(planOf(rows))).toEqual({
    room: toLength(120),
    used: toLength(45.24),
    free: toLength(74.76),
    overflow: 0,
    positions: 2,
    facings: 5,
    capacity: 26,
  });
});

test('an overfull shelf takes nothing from the free space of another', () => {
  const { rows, segment } = stocked('10x13@0');
  rows.fixtures.push(aFixture({ segmentId: segment.id, yCm: 100 }));

  expect(analyse(planOf(rows))).toMatchObject({
    room: toLength(240),
    used: toLength(120),
    free: toLength(120),
    overflow: toLength(10),
  });
});

test.each([
  ['a shelf in the same place', '10x3@0', [{}], 120, 90],
  ['two more', '10x3@0', [{}, {}], 120, 90],
  ['two short ones that overlap each other too', '10x3@0', [{ widthCm: 50 }, { xCm: 30, widthCm: 50 }], 120, 90],
  ['an empty one in the place of a full one', '10x12@0', [{}], 120, 0],
  ['a pegboard behind it, which is no overlap', '10x3@0', [{ type: 'pegboard_single', heightCm: 60 }], 240, 210],
])('the width that a shelf shares is free only once: %s', (_, stock, others, room, free) => {
  const { rows } = stocked(stock);
  const { id, ...shelf } = rows.fixtures[0];
  rows.fixtures.push(...others.map((other, at) => ({ ...shelf, ...other, id: `${id}${at}` })));

  expect(analyse(planOf(rows))).toMatchObject({ room: toLength(room), free: toLength(free), overflow: 0 });
});

test('shares are by width, widest first, and brands group ignoring case', () => {
  const { rows } = stocked('10x1@0 20x1@10 5x4@30');
  rows.products[1].brand = 'ACME';
  rows.products[2].brand = '';
  const shares = (by: 'brand' | 'category' | 'product') =>
    sharesOfShelf(planOf(rows), by).map(({ name, share, facings }) => [name, share, facings]);

  expect(shares('brand')).toEqual([
    ['Acme', 0.6, 2],
    ['', 0.4, 4],
  ]);
  expect(shares('category')).toEqual([['Cereal', 1, 6]]);
  expect(shares('product')).toEqual([
    ['B', 0.4, 1],
    ['C', 0.4, 4],
    ['A', 0.2, 1],
  ]);
});

test('a pegboard is measured as its shares are, row by row', () => {
  const { rows } = stocked('50x2@0 50x1@0', PEGBOARD);
  rows.positions[1].yCm = 50.8;
  const plan = planOf(rows);

  expect(analyse(plan)).toMatchObject({ room: toLength(240), used: toLength(150), free: toLength(90) });
  expect(sharesOfShelf(plan, 'brand')).toMatchObject([{ width: toLength(150) }]);
});

test('an empty shelf is all free and has no shares', () => {
  const { plan } = stocked('');

  expect(analyse(plan)).toMatchObject({ used: 0, free: toLength(120), capacity: 0 });
  expect(sharesOfShelf(plan, 'brand')).toEqual([]);
});
