import { twoDevices } from '@/__tests__/support/device';
import { stocked } from '@/__tests__/support/plans';
import { aFixture, aSegment } from '@/__tests__/support/rows';
import { selectMisfits } from '@/services/catalogue/product-uses.queries';

test('new sizes name each place where they would be too wide, tall or deep', async () => {
  const { server, me, store } = await twoDevices();
  const { rows, segment, fixture } = stocked('30x2@0 30x1@60');
  const [a, b] = rows.products;
  server.seed({
    products: rows.products,
    planograms: [{ ...rows.planogram, storeId: store.id }],
    segments: [aSegment({ planogramId: rows.planogram.id }), { ...segment, index: 1, xCm: 120 }],
    fixtures: [fixture, aFixture({ segmentId: segment.id, yCm: 70 })],
    positions: rows.positions,
  });
  await me.sync();
  const misfits = (...resized) => me.database.read((sql) => selectMisfits(sql, resized));

  expect(await misfits({ ...a, widthCm: 45 })).toEqual([]);
  expect(await misfits({ ...a, widthCm: 45, heightCm: 30 }, { ...b, widthCm: 31, depthCm: 50 })).toMatchObject([
    { storeName: store.name, code: 'overflow', cm: 1, address: { segment: 2, fixture: { kind: 'shelf', number: 1 } } },
    { code: 'tooTall', cm: 3, address: { position: { fromLeft: 1 } } },
    { code: 'tooDeep', cm: 5, address: { position: { fromLeft: 2 } } },
  ]);
});
