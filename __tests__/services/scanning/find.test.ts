import { twoDevices } from '@/__tests__/support/device';
import { everyFixture } from '@/__tests__/support/every-fixture';
import { aPosition, aProduct, aStockedShelf } from '@/__tests__/support/rows';
import { asTables, seededPlanogram } from '@/bench/data/planogram';
import { addressOf, planOf, walkPositions } from '@/domain/layout';
import { dropLateIndexes } from '@/services/database/late-indexes.queries';
import { findInStore } from '@/services/scanning/find.queries';
import { selectPlaces } from '@/services/scanning/places.queries';

async function aDevice() {
  const world = await twoDevices();
  const { server, me, store, fixture } = world;
  return {
    ...world,
    async stock(placed, unplaced = []) {
      const positions = placed.map(({ id }, at) =>
        aPosition({ fixtureId: fixture.id, productId: id, xCm: 20 + at * 10 }),
      );
      server.seed({ products: [...placed, ...unplaced], positions });
      await me.sync();
    },
    /** Each match's name, and how many places it has. */
    async find(text, { isWhole = true, limit = 6 } = {}) {
      const found = await me.database.read((sql) => findInStore(sql, store.id, { text, isWhole }, limit));
      const lines = found.products.map(({ product, places }) => `${product.name}: ${places.length}`);
      return found.hasMore ? [...lines, '…'] : lines;
    },
  };
}

test('every place has the address that the whole planogram gives it', async () => {
  const { server, me, store } = await twoDevices();
  const plans = [everyFixture({ storeId: store.id }), seededPlanogram({ storeId: store.id, positions: 140, seed: 77 })];
  for (const rows of plans) server.seed(asTables(rows));
  await me.sync();
  for (const rows of plans) {
    const plan = planOf(rows);
    for (const { id } of rows.products) {
      const places = await me.database.read((sql) => selectPlaces(sql, [id], store.id));
      expect(places.map(({ position, address }) => [position.id, address])).toEqual(
        walkPositions(plan)
          .filter(({ position }) => position.product.id === id)
          .map((place) => [place.position.position.id, addressOf(plan, place)]),
      );
    }
  }
});

test('a code is found in any of its forms, and never as a part of another', async () => {
  const { stock, find } = await aDevice();
  await stock([
    aProduct({ name: 'Cola', upc: '042100005264', sku: '5074' }),
    aProduct({ name: 'Rice', upc: '4009638507402' }),
  ]);
  for (const code of ['042100005264', '0042100005264', '04252614', '5074'])
    expect(await find(code)).toEqual(['Cola: 1']);
  expect(await find('96385074')).toEqual([]);
  expect(await find('96385074', { isWhole: false })).toEqual(['Rice: 1']);
  expect(await find('507402')).toEqual(['Rice: 1']);
});

test.each([true, false])('what the store places comes first (the download has ended: %s)', async (isIndexed) => {
  const { me, stock, find } = await aDevice();
  const teas = [...'ABCDEF'].map((letter) => aProduct({ name: `Tea ${letter}` }));
  await stock(teas.slice(4), teas.slice(0, 4));
  if (!isIndexed) await dropLateIndexes(me.driver);
  expect(await find('tea', { limit: 3 })).toEqual(['Tea E: 1', 'Tea F: 1', 'Tea A: 0', '…']);
  expect(await find('tea')).toEqual(['Tea E: 1', 'Tea F: 1', 'Tea A: 0', 'Tea B: 0', 'Tea C: 0', 'Tea D: 0']);
});

test('another store’s places are listed only for the product, and deleted ones nowhere', async () => {
  const { server, me, product, planogram, find } = await aDevice();
  const other = aStockedShelf();
  other.store.name = 'East 3';
  other.position.productId = product.id;
  server.seed({ ...other.tables, products: [] });
  await me.sync();
  await me.engine.ensureStores([other.store.id]);
  const stores = async () =>
    (await me.database.read((sql) => selectPlaces(sql, [product.id], null))).map(({ storeName }) => storeName);
  expect(await find('oat')).toEqual(['Oat flakes: 1']);
  expect(await stores()).toEqual(['East 3', 'North 12']);

  await me.remove('planograms', planogram.id);
  expect(await find('oat')).toEqual(['Oat flakes: 0']);
  await me.remove('stores', other.store.id);
  expect(await stores()).toEqual([]);
});
