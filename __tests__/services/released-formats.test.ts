// The files in support/released were written by released versions. Add to them; never replace one.
import { copyFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';

import { openDevice } from '@/__tests__/support/device';
import { aJpeg } from '@/__tests__/support/files';
import { openDiskFolder } from '@/__tests__/support/media-folder';
import { MemoryMediaApi } from '@/__tests__/support/memory-media-api';
import { MemoryServer, MemorySyncApi } from '@/__tests__/support/memory-sync-api';
import { eventually, freshData, httpClient, startTestServer } from '@/__tests__/support/server';
import { openNodeSqlite } from '@/__tests__/support/sqlite';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';
import { selectRows } from '@/services/database/rows.queries';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { createMediaApi } from '@/services/media/media-api.service';
import { MediaService } from '@/services/media/media.service';

const released = (name: string) => join(__dirname, '../support/released', name);

/** The app starts on a copy of the file, beside an empty server. */
async function openReleasedDevice(name: string) {
  const data = await freshData();
  const file = join(data.dataDir, 'device.db');
  copyFileSync(released(name), file);
  const server = new MemoryServer();
  const user = server.addUser();
  const device = await openDevice(new MemorySyncApi(server, user), user.id, { driver: openNodeSqlite(file) });
  const close = async () => {
    await device.database.close();
    await data.remove();
  };
  return { server, device, dataDir: data.dataDir, close };
}

test.each([1, 2, 3])('a device database of format %i opens with its queue and its conflict', async (format) => {
  const { device, close } = await openReleasedDevice(`device-${format}.db`);

  expect((await device.pending()).map(({ fields }) => fields)).toEqual([
    [{ field: 'yCm', from: 40, to: 55 }],
    [{ field: 'depthCm', from: 45, to: 50 }],
  ]);
  expect(await device.conflicts()).toMatchObject([
    { changedBy: 'colleague@example.com', differences: [{ fields: [{ field: 'facingsWide', mine: 2, theirs: 5 }] }] },
  ]);
  expect(await device.database.read((sql) => selectRows(sql, 'fixtures', ''))).toMatchObject([
    { yCm: 55, depthCm: 50 },
  ]);
  await close();
});

test.each([2, 3])('a device of format %i keeps its unsent photo, and uploads it', async (format) => {
  const { server, device, dataDir, close } = await openReleasedDevice(`device-${format}.db`);
  cpSync(released(`device-${format}-media`), join(dataDir, 'documents/user'), { recursive: true });
  const folder = await openDiskFolder(dataDir);
  const api = new MemoryMediaApi(server, device.api, folder);
  const media = await MediaService.open({ ...device, folder, api });

  const [shelf] = await device.database.read((sql) => selectRows(sql, 'fixtures', ''));
  const attachment = { fileName: 'Étagère 1.jpg', parentType: 'fixture', parentId: shelf.id };
  expect(media.outbox.items).toMatchObject([{ attachment, failure: null }]);
  expect(device.counts()).toEqual([3, 1]);

  await device.sync();
  await eventually(() => expect(api.bytes.size).toBe(1));
  expect([...api.bytes.values()]).toEqual([aJpeg()]);
  expect(server.all('attachments')).toMatchObject([attachment]);
  media.close();
  await close();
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

test.each(['1.1.0', '1.2.0', '1.3.0'])(
  'a server and a device of %s, with a queue, a conflict and an unsent photo, carry on',
  async (release) => {
    const server = await startTestServer();
    await server.stop();
    cpSync(released(release), server.dataDir, { recursive: true });
    await server.start();
    const { token, user } = await server.anonymous.login('field@example.com');
    const http = new HttpClient({ baseUrl: server.url, token });
    const device = await openDevice(createSyncApi(http), user.id, {
      driver: openNodeSqlite(join(server.dataDir, 'device.db')),
    });
    const folder = await openDiskFolder(server.dataDir);
    const media = await MediaService.open({ ...device, folder, api: createMediaApi(http, folder) });
    const [planogram] = await server.liveRows('planograms');
    expect([device.counts(), device.database.holdings.hasPlanogram(planogram.id)]).toEqual([[4, 1], true]);

    await device.sync();
    await applyMine(device.database, (await device.conflicts())[0]);
    await device.sync();

    await eventually(() => expect(device.counts()).toEqual([0, 0]));
    expect(device.database.holdings.isSettled).toBe(true);
    const { body } = await httpClient(server.url, token).call('GET', `/sync/planograms?ids=${planogram.id}`);
    expect(body.tables).toMatchObject({
      fixtures: [{ yCm: 55, depthCm: 50 }],
      attachments: [{ fileName: 'Étagère 1.jpg' }],
    });
    expect(
      body.tables.positions.map(({ xCm, facingsWide, orientation }) => [xCm, facingsWide, orientation]).sort(),
    ).toEqual([
      [0, 2, 'front'],
      [70, 1, 'front'],
    ]);
    media.close();
    await device.database.close();
    await server.close();
  },
);
