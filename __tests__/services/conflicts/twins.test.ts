import { setUpChain } from '@/__tests__/support/chain';
import { stocked } from '@/__tests__/support/plans';
import { aPosition, aProduct } from '@/__tests__/support/rows';
import { added } from '@/domain/editing/change-set';
import { mergeTwins } from '@/server/catalogue/merge-twins';

const chain = setUpChain();

const liveProducts = async () => (await chain.server.pull({ live: true })).tables.products;

test('two imports of one file leave one product for a code, and ask only where the values differ', async () => {
  const { rows, fixture } = stocked('');
  await chain.seedPlanogram(rows);
  const [first, second] = [await chain.addDevice('manager'), await chain.addDevice('manager')];
  const kept = [aProduct(), aProduct()];
  const twins = [aProduct({ upc: `0${kept[0].upc}` }), aProduct({ upc: kept[1].upc, widthCm: 12 })];
  await first.act(
    'import',
    kept.map((row) => added('products', row)),
  );
  await second.act(
    'import',
    twins.map((row) => added('products', row)),
  );
  const position = aPosition({ fixtureId: fixture.id, productId: twins[0].id });
  await second.add('positions', position);
  await first.sync();
  await second.sync();

  expect((await liveProducts()).map(({ id }) => id)).toEqual(kept.map(({ id }) => id));
  expect((await second.row('positions', position.id)).productId).toBe(kept[0].id);
  expect(await second.conflicts()).toMatchObject([
    { reason: 'twin', differences: [{ fields: [{ field: 'widthCm', mine: 12, theirs: 10 }] }] },
  ]);
  await second.applyAll();
  expect(await liveProducts()).toMatchObject([{ widthCm: 10 }, { id: kept[1].id, widthCm: 12 }]);
});

test('a product cannot take the code of another', async () => {
  const [one, other] = [aProduct(), aProduct()];
  await chain.server.seed({ products: [one, other] });
  const manager = await chain.addDevice('manager');
  await manager.edit('products', one.id, { upc: other.upc });
  await manager.sync();
  expect(await manager.conflicts()).toMatchObject([{ reason: 'code_taken' }]);
});

test('stored twins merge into the one edited last, under an offline edit of a position that follows', async () => {
  const { rows, a } = stocked('10x2@0');
  await chain.seedPlanogram(rows);
  chain.clock.aheadMs = 1000;
  const newer = aProduct({ upc: rows.products[0].upc });
  await chain.server.seed({ products: [newer] });
  const field = await chain.addDevice();
  await field.edit('positions', a, { facingsWide: 3 });

  await expect(mergeTwins(chain.server.workspace, { id: field.userId, role: 'field' })).rejects.toMatchObject({
    status: 403,
  });
  expect(await mergeTwins(chain.server.workspace, await chain.server.addUser())).toBe(1);
  await field.sync();

  expect(await liveProducts()).toMatchObject([{ id: newer.id }]);
  expect([await field.row('positions', a), field.counts()]).toMatchObject([
    { productId: newer.id, facingsWide: 3 },
    [0, 0],
  ]);
});
