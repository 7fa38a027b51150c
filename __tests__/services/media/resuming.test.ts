import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MEGABYTE } from '@/domain/rows';
import { attachmentPath } from '@/server/media/files';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { createMediaApi } from '@/services/media/media-api.service';
import { MediaService } from '@/services/media/media.service';

import { openDevice } from '../../support/device';
import { aJpeg, flipByte, mediaFiles } from '../../support/files';
import { openFlakyLink } from '../../support/flaky-link';
import { openDiskFolder, pickedFile } from '../../support/media-folder';
import { aStockedShelf } from '../../support/rows';
import { eventually, startTestServer } from '../../support/server';

const PHOTO = Buffer.concat([aJpeg(100), randomBytes(4 * MEGABYTE - 100)]);

const cleanUps: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function setUp(dropEvery: number) {
  const server = await startTestServer();
  const link = await openFlakyLink(server.url, dropEvery);
  const root = mkdtempSync(join(tmpdir(), 'planogram-media-'));
  cleanUps.push(server.close, link.close, () => rmSync(root, { recursive: true }));
  const { tables, fixture } = aStockedShelf();
  await server.seed(tables);
  const { token, user } = await server.signIn();
  const http = new HttpClient({ baseUrl: link.url, token });
  const me = await openDevice(createSyncApi(http), user.id);

  async function start(device = me) {
    const folder = await openDiskFolder(root);
    const media = await MediaService.open({ ...device, folder, api: createMediaApi(http, folder), firstRetryMs: 1 });
    cleanUps.push(() => media.close());
    await device.sync();
    return media;
  }

  const media = await start();
  const attach = () => media.attach({ parentType: 'fixture', parentId: fixture.id }, pickedFile(root, PHOTO));
  async function arrives(id: string, device = me) {
    await eventually(async () => expect(await device.sync().then(device.counts)).toEqual([0, 0]));
    expect(readFileSync(attachmentPath(await server.storageOf(), id)).equals(PHOTO)).toBe(true);
    expect(mediaFiles(server.dataDir)).toEqual([id]);
  }
  return { server, link, me, media, start, attach, arrives };
}

it('sends a 4 MB photo little more than once over a link that drops more often than there are retries', async () => {
  const { link, media, attach, arrives } = await setUp(500_000);
  const states = new Set<string>();
  media.outbox.state.subscribe(({ items }) => items.forEach(({ state }) => states.add(state)));
  await arrives((await attach()).id);
  expect([link.drops > 6, states.has('failed')]).toEqual([true, false]);
  expect(link.bytesUp).toBeLessThan(1.5 * PHOTO.length);
});

it('resumes after both the app and the server have restarted', async () => {
  const { server, link, me, media, start, attach, arrives } = await setUp(3.5 * MEGABYTE);
  link.onDrop = () => (link.isDown = true);
  const { id } = await attach();
  await eventually(() => expect(me.state().online).toBe(false));
  media.close();
  await server.stop();
  await server.start();
  Object.assign(link, { isDown: false, bytesUp: 0 });

  const again = await me.reopen();
  await start(again);
  await arrives(id, again);
  expect(link.bytesUp).toBeLessThan(1.2 * MEGABYTE);
});

it('sends a file again from its start if the part that the server held was damaged', async () => {
  const { server, link, me, attach, arrives } = await setUp(3.5 * MEGABYTE);
  link.onDrop = () => (link.isDown = true);
  const { id } = await attach();
  await eventually(() => expect(me.state().online).toBe(false));
  flipByte(join(server.dataDir, 'media', 'resumable', me.database.userId, id));
  Object.assign(link, { isDown: false, onDrop: () => undefined });

  await arrives(id);
});
