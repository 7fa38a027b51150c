import { setUpChain } from '@/__tests__/support/chain';
import { aStore } from '@/__tests__/support/rows';
import { asTables, seededPlanogram } from '@/bench/data/planogram';
import { exportSheet, type ExportReader, type ExportScope } from '@/domain/exporting';
import { unpaced, writeSheet } from '@/domain/sheets';
import { readerOf } from '@/server/cli/open-workspace';
import { exportReaderOf } from '@/services/exporting/export-reader.service';

const chain = setUpChain();

async function exported(reader: ExportReader, scope: ExportScope = {}) {
  const { bytes } = await writeSheet(exportSheet({ ...scope, kind: 'positions', units: 'cm', reader }), 'csv', unpaced);
  return Buffer.from(bytes).toString();
}

/** Too many stores to keep them all. The device keeps the first, and the second's planograms need several replies. */
async function largeChain() {
  const stores = Array.from({ length: 30 }, (_, at) => aStore({ code: `S${at}` }));
  const planograms = Array.from({ length: 9 }, (_, seed) =>
    seededPlanogram({ storeId: stores[Math.sign(seed)].id, positions: 600, seed, name: `Aisle ${seed}` }),
  );
  await chain.server.seed({ stores });
  for (const rows of planograms) await chain.server.seed(asTables(rows));
  await chain.server.seed({ positions: [{ ...planograms[1].positions[0], deleted: true }] });
  await chain.server.seed({ planograms: [{ ...planograms[2].planogram, deleted: true }] });
  const device = await chain.deviceOf((await chain.server.addUser('manager')).id);
  await device.engine.ensureStores([stores[0].id]);
  return { stores, planograms, device, reader: exportReaderOf(device, device.api) };
}

test('a device exports the whole chain as the command does, with its unsent edits, and keeps no more than before', async () => {
  const { stores, planograms, device, reader } = await largeChain();
  await device.edit('positions', planograms[0].positions[0].id, { facingsWide: 77 });
  await device.edit('products', planograms[1].positions[1].productId, { name: 'Renamed' });

  const file = await exported(reader);
  expect(file.trim().split('\r\n')).toHaveLength(8 * 600);
  expect(device.database.holdings.storeIds).toEqual([stores[0].id]);
  expect(await device.driver.all('SELECT id FROM positions')).toHaveLength(600);
  await device.sync();
  expect(file).toBe(await exported(readerOf(chain.server.workspace)));
});

test('offline, a kept store is exported, and any other is refused rather than left out', async () => {
  const { stores, device } = await largeChain();
  const offline = () => Promise.reject(new Error('No connection'));
  const reader = exportReaderOf(device, { ...device.api, pull: offline, snapshot: offline });

  expect(await exported(reader, { storeIds: [stores[0].id] })).toContain('Aisle 0');
  await expect(exported(reader)).rejects.toThrow('not on this device');
});
