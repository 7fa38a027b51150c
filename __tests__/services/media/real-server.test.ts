import { mkdtempSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backUp, restore } from '@/server/backup/backup';
import { attachmentPath } from '@/server/media/files';
import { closeStorage, openStorage } from '@/server/storage/storage';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';
import { CallError } from '@/services/http/call-error';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { createMediaApi, STALL_MS } from '@/services/media/media-api.service';
import { MediaService } from '@/services/media/media.service';
import type { Transfer } from '@/services/media/media.types';
import { untilStalled } from '@/services/media/until-stalled';

import { openDevice } from '../../support/device';
import { aJpeg, mediaFiles } from '../../support/files';
import { openDiskFolder, pickedFile } from '../../support/media-folder';
import { aFixture, aStockedShelf } from '../../support/rows';
import { eventually, startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
let root: string;
let media: MediaService;
let signInAgain: () => Promise<void>;

beforeEach(async () => {
  server = await startTestServer();
  root = mkdtempSync(join(tmpdir(), 'planogram-media-'));
});
afterEach(async () => {
  jest.useRealTimers();
  media.close();
  await server.close();
  rmSync(root, { recursive: true });
});

async function setUp() {
  const shelf = aStockedShelf();
  await server.seed(shelf.tables);
  const { token, user } = await server.signIn();
  const http = new HttpClient({ baseUrl: server.url, token });
  signInAgain = async () => void (http.token = (await server.anonymous.login(user.email)).token);
  const me = await openDevice(createSyncApi(http), user.id);
  const folder = await openDiskFolder(root);
  const api = createMediaApi(http, folder);
  media = await MediaService.open({ ...me, folder, api, firstRetryMs: 1 });
  await me.sync();
  return {
    ...shelf,
    me,
    api,
    folder,
    afterUpload(then: () => Promise<void>) {
      const { upload } = api;
      jest.spyOn(api, 'upload').mockImplementationOnce((...request) => upload(...request).finally(then));
    },
    upload: jest.spyOn(folder, 'upload'),
    attach: (parentId = shelf.fixture.id, content = aJpeg(), name?: string) =>
      media.attach({ parentType: 'fixture', parentId }, pickedFile(root, content, name)),
    allSent: () => eventually(() => expect(media.outbox.items).toEqual([])),
  };
}

async function goBackToBackup() {
  await server.stop();
  const storage = await openStorage({ dataDir: server.dataDir });
  await restore(storage, join(root, 'backup'), { overwrite: true });
  await closeStorage(storage);
  rmSync(join(server.dataDir, 'media'), { recursive: true });
  await server.start();
  await signInAgain();
}

const storedBytes = async (id: string) => readFileSync(attachmentPath(await server.storageOf(), id));

it('stores one file when the reply to an upload is dropped', async () => {
  const { me, afterUpload, upload, attach, allSent } = await setUp();
  afterUpload(() => Promise.reject(new CallError('offline')));
  const { id } = await attach();
  await allSent();
  expect([mediaFiles(server.dataDir), upload.mock.calls.length, me.counts()]).toEqual([[id], 1, [0, 0]]);
  expect(await server.liveRows('attachments')).toHaveLength(1);
});

it("does not take a Wi-Fi portal's page for the server's reply", async () => {
  const { upload, attach, allSent } = await setUp();
  upload.mockResolvedValueOnce({ status: 200, body: '<html>Welcome</html>', headers: {} });
  const { id } = await attach();
  await allSent();
  expect(await storedBytes(id)).toEqual(aJpeg());
});

it('turns the refusal for a parent that was just deleted into a conflict, with no retry used', async () => {
  const { me, fixture, upload, attach } = await setUp();
  await server.seed({ fixtures: [{ ...fixture, deleted: true }] });
  const { id } = await attach();
  await eventually(() => expect(me.counts()).toEqual([0, 1]));
  expect([upload.mock.calls.length, media.outbox.get(id)?.failures, media.files.has(id)]).toEqual([1, 0, true]);
});

it('fails at once, in the words of the server, for content that only the server can judge', async () => {
  const { fixture, upload, attach } = await setUp();
  const { id } = await attach(fixture.id, Buffer.from('504b0304140000000800', 'hex'), 'Prices.xlsx');
  const failure = { reason: 'refused', message: expect.stringContaining('XLSX') };
  await eventually(() => expect(media.outbox.get(id)).toMatchObject({ state: 'failed', failure }));
  expect(upload).toHaveBeenCalledTimes(1);
});

it('uploads again what a restored server lost, once its parent is back', async () => {
  const { me, segment, attach, allSent } = await setUp();
  await backUp(await server.storageOf(), join(root, 'backup'));
  const shelf = aFixture({ segmentId: segment.id });
  await me.add('fixtures', shelf);
  const [onOld, onNew] = [await attach(), await attach(shelf.id, aJpeg(3000))];
  await allSent();

  await goBackToBackup();
  await eventually(async () => expect(await me.sync().then(me.counts)).toEqual([0, 2]));
  expect(await storedBytes(onOld.id)).toEqual(aJpeg());
  await applyMine(me.database, (await me.conflicts())[0]);
  await me.sync();
  await allSent();
  expect([await storedBytes(onNew.id), me.counts()]).toEqual([aJpeg(3000), [0, 0]]);
});

it('offers again the delete of a file that a restored server brought back', async () => {
  const { me, attach, allSent } = await setUp();
  const { id } = await attach();
  await allSent();
  await backUp(await server.storageOf(), join(root, 'backup'));
  await media.remove(id);
  await me.sync();

  await goBackToBackup();
  await eventually(async () => expect(await me.sync().then(me.counts)).toEqual([0, 1]));
  expect(await server.liveRows('attachments')).toHaveLength(1);
  await applyMine(me.database, (await me.conflicts())[0]);
  await me.sync();
  expect([await server.liveRows('attachments'), me.counts()]).toEqual([[], [0, 0]]);
});

it('uploads again what the server lost between its reply and the next pull', async () => {
  const { me, product, afterUpload, attach, allSent } = await setUp();
  await backUp(await server.storageOf(), join(root, 'backup'));
  afterUpload(goBackToBackup);
  const { id } = await attach();
  await eventually(() => expect(media.outbox.get(id)?.state).toBe('uploaded'));

  await server.seed({ products: [{ ...product, name: 'Later' }] });
  await eventually(async () => expect(await me.sync().then(me.state)).toMatchObject({ waiting: null }));
  await allSent();
  expect(await storedBytes(id)).toEqual(aJpeg());
});

it('times out on a stall, however long a transfer that moves takes', async () => {
  await setUp();
  jest.useFakeTimers();
  let request!: Transfer;
  const outcome = untilStalled({ signal: new AbortController().signal, onProgress() {} }, STALL_MS, (given) => {
    request = given;
    return new Promise((_resolve, reject) => given.signal.addEventListener('abort', reject));
  }).catch((error) => error);
  for (let step = 1; step <= 100; step++) {
    jest.advanceTimersByTime(STALL_MS - 1);
    request.onProgress(step);
  }
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(STALL_MS);
  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it('sends again by itself the files that the server has lost or cut short', async () => {
  const { me, attach, allSent } = await setUp();
  const [lost, cut] = [await attach(), await attach(undefined, aJpeg(3000))];
  await allSent();
  const storage = await server.storageOf();
  rmSync(attachmentPath(storage, lost.id));
  truncateSync(attachmentPath(storage, cut.id), 100);

  await server.stop();
  await me.sync();
  await server.start();
  await me.sync();
  await eventually(async () =>
    expect([await storedBytes(lost.id), await storedBytes(cut.id)]).toEqual([aJpeg(), aJpeg(3000)]),
  );
});

it('dates a photo by when it was taken, on a device whose clock is a year ahead, also after it moves', async () => {
  const { me, planogram, attach, allSent } = await setUp();
  const DAY_MS = 86_400_000;
  const clock = jest.spyOn(me.database, 'now').mockReturnValue(new Date(Date.now() + 365 * DAY_MS));
  await server.stop();
  await me.sync();
  const [photo, toMove] = [await attach(), await attach()];
  clock.mockReturnValue(new Date(Date.parse(photo.createdAt) + DAY_MS));
  await media.move(toMove, { parentType: 'planogram', parentId: planogram.id });
  await server.start();
  await me.sync();
  await allSent();
  const ages = (await server.liveRows('attachments')).map(
    (row) => Date.parse(row.updatedAt) - Date.parse(row.createdAt),
  );
  expect(ages.map((age) => Math.round(age / 60_000))).toEqual([1440, 1440]);
});
