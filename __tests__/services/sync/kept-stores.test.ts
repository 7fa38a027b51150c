import { setUpChain } from '@/__tests__/support/chain';
import { openDevice } from '@/__tests__/support/device';
import { stocked } from '@/__tests__/support/plans';
import { aPlanogram, aProduct, aStore } from '@/__tests__/support/rows';
import { duplicatePlanogram, mirrorPlanogram } from '@/domain/editing';
import { CallError } from '@/services/http/call-error';
import { selectStores } from '@/services/stores/stores.queries';
import { removeStore, UnsentWorkError } from '@/services/sync/kept-stores.service';

const chain = setUpChain();

/** Two stocked stores, among too many to keep them all. */
async function largeChain() {
  const [north, south] = [stocked('10x2@0 10x1@20'), stocked('10x3@0')].map((shelf) => ({
    ...shelf,
    id: shelf.rows.planogram.id,
    storeId: shelf.rows.planogram.storeId,
  }));
  for (const { rows } of [north, south]) await chain.seedPlanogram(rows);
  await chain.server.seed({ stores: Array.from({ length: 30 }, () => aStore()) });
  return { north, south };
}

const countOf = async ({ driver }, table: string) => (await driver.all(`SELECT id FROM ${table}`)).length;

async function changeUser(id: string, patch: object) {
  await chain.server.seed({ users: [{ ...(await chain.server.row('users', id)), ...patch }] });
}

test('a pinned user gets their store and every count, and neither tombstones nor the rows of other stores', async () => {
  const { north, south } = await largeChain();
  await chain.server.seed({
    positions: [{ ...north.rows.positions[1], deleted: true }],
    products: [aProduct({ deleted: true })],
  });
  const { id } = await chain.server.addUser('field');
  await changeUser(id, { singleStoreId: north.storeId });
  const device = await chain.deviceOf(id);

  expect([device.database.holdings.storeIds, await countOf(device, 'positions')]).toEqual([[north.storeId], 1]);
  expect(device.api.received.filter(({ deleted }) => deleted)).toEqual([]);

  device.api.received.length = 0;
  await chain.server.seed({ planograms: [aPlanogram({ storeId: south.storeId })], positions: south.rows.positions });
  await device.sync();
  expect(device.api.received).toEqual([]);
  const listed = await device.database.read((sql) => selectStores(sql, ''));
  expect(listed.find(({ store }) => store.id === south.storeId)?.planogramCount).toBe(2);
});

test('a planogram opened by its address is whole before the catalogue comes', async () => {
  const { south } = await largeChain();
  await chain.server.seed({ products: [aProduct()] });
  const { id } = await chain.server.addUser('field');
  const { engine, database } = await openDevice(chain.apiFor(id), id);
  const whenWhole = new Promise((resolve) =>
    database.subscribe(
      () =>
        database.holdings.hasPlanogram(south.id) &&
        resolve(Promise.all([database.holdings.hasCatalogue, database.loadPlanogram(south.id)])),
    ),
  );
  engine.openPlanogram(south.id);
  expect(await whenWhole).toMatchObject([false, { products: [{ name: 'A' }] }]);
  await engine.sync();
});

test('an opened planogram comes at once, and one that the server lacks is known to be missing', async () => {
  const { south } = await largeChain();
  const device = await chain.addDevice();
  const unknown = aPlanogram().id;
  await Promise.all([device.engine.ensurePlanogram(south.id), device.engine.ensurePlanogram(unknown)]);
  await device.sync();
  expect([device.database.holdings.hasStore(south.storeId), device.engine.isUnknown(unknown)]).toEqual([true, true]);
  expect((await device.plan(south.id)).rows.positions.size).toBe(1);
});

test('offline, an absent store is refused and not taken for empty', async () => {
  const { south } = await largeChain();
  const device = await chain.addDevice();
  device.api.pull = device.api.snapshot = () => Promise.reject(new CallError('offline'));
  await expect(device.engine.ensureStores([south.storeId])).rejects.toMatchObject({ kind: 'offline' });
  await expect(device.engine.ensurePlanogram(south.id)).rejects.toMatchObject({ kind: 'offline' });
});

test('a store is not removed under unsent work, keeps only the rows that a restore would need, and comes back true', async () => {
  const { north } = await largeChain();
  const device = await chain.addDevice();
  await device.engine.ensureStores([north.storeId]);
  await device.edit('positions', north.a, { facingsWide: 5 });
  await expect(removeStore(device.database, north.storeId)).rejects.toThrow(UnsentWorkError);
  await device.sync();
  await removeStore(device.database, north.storeId);
  expect([device.database.holdings.hasPlanogram(north.id), await countOf(device, 'positions')]).toEqual([false, 1]);

  await chain.server.seed({ positions: [{ ...north.rows.positions[0], deleted: true }] });
  await device.sync();
  await device.engine.ensureStores([north.storeId]);
  expect([...(await device.plan(north.id)).rows.positions.keys()]).toEqual([north.b]);
});

test('a copy into another store keeps that store', async () => {
  const { north, south } = await largeChain();
  const device = await chain.addDevice();
  await device.engine.ensureStores([north.storeId]);
  const copyId = await device.change(north.id, (plan) =>
    duplicatePlanogram(plan, { storeId: south.storeId }, device.database.newId),
  );
  expect(device.database.holdings.hasPlanogram(copyId)).toBe(true);
  await device.sync();
  expect(device.database.holdings.hasPlanogram(south.id)).toBe(true);
});

test('a workspace that outgrows a device leaves it the stores that its user opened', async () => {
  const [opened, other] = [stocked('10x1@0'), stocked('10x1@0')].map(({ rows }) => rows);
  for (const rows of [opened, other]) await chain.seedPlanogram(rows);
  const device = await chain.addDevice();
  expect(device.database.holdings.storeIds).toHaveLength(2);
  await device.engine.openStore(opened.planogram.storeId);
  await chain.server.seed({ stores: Array.from({ length: 30 }, () => aStore()) });
  await device.sync();
  expect([device.database.holdings.storeIds, await countOf(device, 'positions')]).toEqual([
    [opened.planogram.storeId],
    1,
  ]);
});

test('a user who loses a store keeps their unsent edit as a conflict, and gets nothing more of it', async () => {
  const { north, south } = await largeChain();
  const device = await chain.addDevice();
  await device.engine.ensureStores([north.storeId, south.storeId]);
  await device.edit('positions', north.a, { facingsWide: 5 });
  await changeUser(device.userId, { storeIds: [south.storeId] });
  await device.sync();
  expect(await device.conflicts()).toMatchObject([{ reason: 'forbidden' }]);
  expect(device.database.holdings.storeIds).toEqual([south.storeId]);
  await device.engine.ensurePlanogram(north.id);
  expect(device.engine.isUnknown(north.id)).toBe(true);
});

test('an edit that is refused beside a conflict is not sent again and again, but waits with it', async () => {
  const { north, south } = await largeChain();
  const device = await chain.addDevice();
  await device.engine.ensureStores([north.storeId]);
  await device.change(north.id, mirrorPlanogram);
  await chain.server.seed({ positions: [{ ...north.rows.positions[0], facingsHigh: 2 }] });
  await device.sync();
  await device.edit('positions', north.b, { facingsDeep: 3 });
  await changeUser(device.userId, { storeIds: [south.storeId] });
  const { push } = device.api;
  let pushes = 0;
  device.api.push = (request) => (++pushes > 5 ? Promise.reject(new CallError('offline')) : push(request));

  await device.sync();

  expect([pushes, device.counts()]).toEqual([1, [0, 1]]);
  expect([...device.database.journal.conflicts.values()][0].actions).toHaveLength(2);
});

test('an address that holds no id is missing, and holds up nothing', async () => {
  const device = await chain.addDevice();
  await device.engine.ensurePlanogram('not-an-id');
  await device.sync();
  expect([device.engine.isUnknown('not-an-id'), device.state().waiting]).toEqual([true, null]);
});

test('a row that arrives while its store is being removed does not outlive its delete', async () => {
  const { north } = await largeChain();
  const { fixture, rows } = north;
  const device = await chain.addDevice();
  await device.engine.ensureStores([north.storeId]);
  await chain.server.seed({ positions: rows.positions });
  const { pull } = device.api;
  jest.spyOn(device.api, 'pull').mockImplementationOnce(async (request) => {
    await removeStore(device.database, north.storeId);
    return pull(request);
  });
  await device.sync();
  await chain.server.seed({
    fixtures: [{ ...fixture, deleted: true }],
    positions: rows.positions.map((position) => ({ ...position, deleted: true })),
  });
  await device.sync();
  await device.engine.ensureStores([north.storeId]);

  await chain.server.seed({ fixtures: [fixture] });
  await device.sync();

  expect(await device.database.loadPlanogram(north.id)).toMatchObject({
    fixtures: [{ id: fixture.id }],
    positions: [],
  });
});
