import { setUpChain } from '@/__tests__/support/chain';
import { creation, outcomes } from '@/__tests__/support/changes';
import { newId, stocked } from '@/__tests__/support/plans';
import { aPlanogram, aPosition, aProduct, aStore } from '@/__tests__/support/rows';
import { addPosition, deleteFixture } from '@/domain/editing';
import { added } from '@/domain/editing/change-set';
import { contentOf } from '@/domain/rows';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';

const chain = setUpChain();

async function liveContent() {
  const { users: _users, ...tables } = (await chain.server.pull({ live: true })).tables;
  return Object.fromEntries(Object.values(tables).flatMap((rows) => rows.map((row) => [row.id, contentOf(row)])));
}

async function backedUpShelf() {
  const shelf = stocked('10x2@0 10x2@20');
  await chain.seedPlanogram(shelf.rows);
  const [field, manager] = [await chain.addDevice(), await chain.addDevice('manager')];
  await chain.backUp();
  return { ...shelf, field, manager, id: shelf.rows.planogram.id };
}

test.each(['field', 'manager'] as const)(
  'a planogram that two people built comes back whole from the %s user alone',
  async (first) => {
    const world = await backedUpShelf();
    const { field, manager } = world;
    const store = aStore({ name: 'Harbour' });
    const { rows, fixture } = stocked('10x1@0 10x3@10');
    await manager.add('stores', store);
    for (const product of rows.products) await manager.add('products', product);
    await manager.act('add', [
      added('planograms', { ...rows.planogram, storeId: store.id, name: 'Tea' }),
      ...rows.segments.map((row) => added('segments', row)),
      added('fixtures', fixture),
      ...rows.positions.map((row) => added('positions', row)),
    ]);
    await manager.sync();
    await field.sync();
    await field.edit('fixtures', fixture.id, { yCm: 99 });
    await field.sync();
    await manager.sync();
    const before = await liveContent();
    await chain.restore();
    for (const device of [field, manager]) await device.sync();
    expect(await field.conflicts()).toMatchObject([
      { reason: 'restored', store: { name: 'Harbour' }, planogram: { name: 'Tea' } },
    ]);

    await world[first].applyAll();

    expect(await liveContent()).toEqual(before);
    for (const device of [field, manager]) await device.sync();
    expect([field.counts(), manager.counts()].flat()).toEqual([0, 0, 0, 0]);
  },
);

test("a field user's work brings back the product that a command imported, and only as it was", async () => {
  const { field, id, fixture, a } = await backedUpShelf();
  const product = aProduct();
  await chain.server.seed({ products: [product] });
  await field.sync();
  const { seal } = await field.row('products', product.id);
  await field.change(id, (plan) => addPosition(plan, fixture.id, product, newId));
  await field.edit('positions', a, { facingsHigh: 2 });
  await field.sync();
  const before = await liveContent();
  await chain.restore();

  const user = await chain.server.row('users', field.userId);
  const forged = [
    creation('products', { ...product, name: 'Other' } as typeof product, { seal }),
    creation('products', aProduct(), { seal }),
  ];
  expect(outcomes(await chain.server.push(user, { changes: forged }))).toEqual(['forbidden', 'forbidden']);
  await field.applyAll();
  expect(await liveContent()).toEqual(before);
});

test('what can be applied is, and the rest stays', async () => {
  const { field, manager, id, fixture, a } = await backedUpShelf();
  const product = aProduct({ name: 'Gone' });
  await chain.server.seed({ products: [product] });
  await chain.backUp();
  await field.sync();
  await field.change(id, (plan) => addPosition(plan, fixture.id, product, newId));
  await field.edit('positions', a, { facingsHigh: 2 });
  await field.sync();
  await chain.restore();
  await manager.sync();
  await manager.remove('products', product.id);
  await manager.sync();

  await field.applyAll();

  expect((await chain.server.row('positions', a)).facingsHigh).toBe(2);
  expect(await field.conflicts()).toMatchObject([
    { differenceCount: 1, applyMine: { possible: false, blocked: { reason: 'forbidden', item: { name: 'Gone' } } } },
  ]);
});

test('a card says which edits made since the restore it would overwrite', async () => {
  const { field, manager, a, b } = await backedUpShelf();
  for (const position of [a, b]) await field.edit('positions', position, { facingsWide: 3 });
  await field.sync();
  const { editedAt } = await chain.server.row('positions', b);
  await chain.restore();
  await manager.sync();
  await manager.edit('positions', a, { facingsWide: 1 });
  await manager.sync();
  await field.sync();

  const [conflict] = await field.conflicts();
  expect(conflict.applyMine.overwrites).toMatchObject([{ id: a }]);
  await applyMine(field.database, conflict);
  await field.sync();
  expect(Date.parse((await chain.server.row('positions', b)).editedAt ?? '')).toBeLessThan(
    Date.parse(editedAt ?? '') + 30_000,
  );
});

test('a user whose account was lost, and who is added again, gets their work back', async () => {
  const { rows, fixture } = await backedUpShelf();
  const lost = await chain.addDevice();
  const position = aPosition({ fixtureId: fixture.id, productId: rows.products[0].id });
  await lost.add('positions', position);
  await lost.sync();
  await lost.add('planograms', aPlanogram({ storeId: rows.planogram.storeId, name: 'Unsent' }));
  await chain.restore();

  const again = await chain.deviceOf((await chain.server.addUser('field')).id, { driver: lost.driver });
  await again.applyAll();

  expect(Object.values(await liveContent())).toEqual(
    expect.arrayContaining([contentOf(position), expect.objectContaining({ name: 'Unsent' })]),
  );
});

test('a delete of a lost row waits unseen, and is offered once a colleague brings the row back', async () => {
  const { field, manager, rows, fixture } = await backedUpShelf();
  const position = aPosition({ fixtureId: fixture.id, productId: rows.products[0].id });
  await manager.add('positions', position);
  await manager.sync();
  await field.sync();
  await field.remove('positions', position.id);
  await chain.restore();
  await field.sync();
  expect(field.counts()).toEqual([0, 0]);

  await manager.applyAll();
  await (await chain.deviceOf(field.userId, { driver: field.driver })).applyAll();
  expect((await chain.server.row('positions', position.id)).deleted).toBe(true);
});

describe('work that only undid a colleague, and so equals the backup', () => {
  async function undoneEdit(isSent: boolean) {
    const world = await backedUpShelf();
    const { field, manager, a } = world;
    await manager.edit('positions', a, { facingsWide: 3 });
    await manager.sync();
    await field.sync();
    await field.edit('positions', a, { facingsWide: 2 });
    if (isSent) await field.sync();
    await chain.restore();
    await field.sync();
    expect(field.counts()).toEqual([0, 0]);
    return world;
  }

  test.each([true, false])("keeps the colleague's older edit from coming back (sent: %s)", async (isSent) => {
    const { manager, a } = await undoneEdit(isSent);
    await manager.sync();
    expect(manager.counts()).toEqual([0, 0]);
    expect((await chain.server.row('positions', a)).facingsWide).toBe(2);
  });

  test.each(['field', 'manager'] as const)(
    'keeps a shelf that the colleague had deleted, with what was added to it, when the %s user syncs first',
    async (first) => {
      const world = await backedUpShelf();
      const { field, manager, id, fixture, rows } = world;
      await manager.change(id, (plan) => deleteFixture(plan, fixture.id));
      await manager.sync();
      await field.change(id, (plan) => addPosition(plan, fixture.id, rows.products[0], newId));
      await field.applyAll();
      const before = await liveContent();
      await chain.restore();

      for (const device of [world[first], field, manager, field]) await device.applyAll();
      expect(await liveContent()).toEqual(before);
    },
  );
});
