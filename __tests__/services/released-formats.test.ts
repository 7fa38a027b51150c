// The files in support/released were written by released versions. Add to them; never replace one.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDevice } from '@/__tests__/support/device';
import { MemoryServer, MemorySyncApi } from '@/__tests__/support/memory-sync-api';
import { freshData, startTestServer } from '@/__tests__/support/server';
import { openNodeSqlite } from '@/__tests__/support/sqlite';
import { selectRows } from '@/services/database/rows.queries';

const released = (name: string) => join(__dirname, '../support/released', name);

test('a device database of format 1 opens with its queue and its conflict', async () => {
  const data = await freshData();
  const file = join(data.dataDir, 'device.db');
  copyFileSync(released('device-1.db'), file);
  const server = new MemoryServer();
  const user = server.addUser();
  const device = await openDevice(new MemorySyncApi(server, user), user.id, { driver: openNodeSqlite(file) });

  expect((await device.pending()).map(({ fields }) => fields)).toEqual([
    [{ field: 'yCm', from: 40, to: 55 }],
    [{ field: 'depthCm', from: 45, to: 50 }],
  ]);
  expect(await device.conflicts()).toMatchObject([
    { changedBy: 'colleague@example.com', differences: [{ fields: [{ field: 'facingsWide', mine: 2, theirs: 5 }] }] },
  ]);
  expect(await device.store.read((sql) => selectRows(sql, 'fixtures', ''))).toMatchObject([{ yCm: 55, depthCm: 50 }]);
  await device.store.close();
  await data.remove();
});

test('a server database of format 1 opens with its accounts and rows', async () => {
  const server = await startTestServer();
  await server.stop();
  copyFileSync(released('server-1.db'), join(server.dataDir, 'planogram.db'));
  await server.start();

  expect((await server.anonymous.login('manager@example.com')).user.role).toBe('manager');
  expect(await server.liveRows('stores')).toMatchObject([{ name: 'North 12' }]);
  expect(await server.liveRows('positions')).toMatchObject([{ facingsWide: 1 }]);
  await server.close();
});
