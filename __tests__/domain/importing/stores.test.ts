import { importingDevice } from '@/__tests__/support/importing';
import { aStore } from '@/__tests__/support/rows';

test('stores are added and updated by their codes, and a repeat changes nothing', async () => {
  const { run, me, reader } = await importingDevice({
    stores: [aStore({ code: 'N1', name: 'North', city: 'Leeds' })],
  });
  const file = `Store No.;Store Name;Town\nn1;North gate;\n007;Süd;Köln\n007;Süd;Köln\n007;Other;\n;No code;\n${'9'.repeat(21)};Long;\nTotal;;`;
  const { added, updated, refused } = await run('stores', file);
  expect([added, updated]).toEqual([1, 1]);
  expect(refused).toEqual(
    ['5: code 007 is already on line 3', '6: code is missing', 'at most 20', '8: name is missing'].map((part) =>
      expect.stringContaining(part),
    ),
  );
  await me.sync();
  expect((await reader.stores()).map(({ code, name, city }) => [code, name, city]).sort()).toEqual([
    ['007', 'Süd', 'Köln'],
    ['N1', 'North gate', 'Leeds'],
  ]);
  expect((await run('stores', file)).steps).toEqual([]);
  await expect(run('stores', 'name,city\nNorth,Leeds')).rejects.toThrow('no column for code');
});
