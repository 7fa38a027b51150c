import { drawing, newId, PEGBOARD, stocked } from '@/__tests__/support/plans';
import { readLayout, writeLayout } from '@/domain/publishing';

test.each([
  ['a shelf whose packs are pushed aside', stocked('20x3@0 20x2@10 30x2@15')],
  ['a pegboard', stocked('10x2@5 10x1@50', PEGBOARD)],
])('%s is read back as it was drawn', (_, { plan }) => {
  const storeIds = [newId(), newId()];
  const read = readLayout(writeLayout({ plan, storeIds }))!;
  expect(drawing(read.plan)).toEqual(drawing(plan));
  expect(read.plan.rows.products).toEqual(plan.rows.products);
  expect(read.storeIds).toEqual(storeIds);
});

test('damaged text and a later version read as nothing', () => {
  const text = writeLayout({ plan: stocked('20x3@0').plan, storeIds: [] });
  const damaged = ['', 'null', '[]', text.slice(0, -9), text.replace('"version":1', '"version":2')];
  damaged.push(text.replace('"facingsWide":3', '"facingsWide":-3'));
  expect(damaged.map(readLayout)).toEqual(damaged.map(() => null));
});
