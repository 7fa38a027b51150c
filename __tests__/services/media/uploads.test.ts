import { mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { removed } from '@/domain/editing/change-set';
import { MEGABYTE } from '@/domain/rows';
import { CallError } from '@/services/http/call-error';
import { selectAttachments } from '@/services/media/attachments.queries';
import { MediaService } from '@/services/media/media.service';
import type { Parent } from '@/services/media/media.types';
import { SyncScheduler } from '@/services/sync/sync-scheduler.service';

import { twoDevices } from '../../support/device';
import { aJpeg, anMp4, aPdf } from '../../support/files';
import { openDiskFolder, pickedFile } from '../../support/media-folder';
import { MemoryMediaApi } from '../../support/memory-media-api';
import { aFixture, aPosition, aProduct } from '../../support/rows';
import { eventually } from '../../support/server';

const OFFLINE = new CallError('offline');
const BUSY = new CallError('busy', { status: 503 });

let root: string;
const running: MediaService[] = [];

beforeEach(() => void (root = mkdtempSync(join(tmpdir(), 'planogram-media-'))));
afterEach(() => {
  running.splice(0).forEach((media) => media.close());
  jest.useRealTimers();
  rmSync(root, { recursive: true });
});

async function setUp() {
  const world = await twoDevices();
  const onShelf: Parent = { parentType: 'fixture', parentId: world.fixture.id };
  const bytes = new Map<string, Buffer>();

  async function start(device: typeof world.me, home = join(root, 'app')) {
    const folder = await openDiskFolder(home);
    const uploads = new MemoryMediaApi(world.server, device.api, folder, bytes);
    const media = await MediaService.open({ ...device, folder, api: uploads });
    running.push(media);
    await device.sync();
    return {
      ...device,
      media,
      uploads,
      attach: async (parent = onShelf, content = aJpeg()) => (await media.attach(parent, pickedFile(home, content))).id,
      move: async (id: string, parent: Parent) => (await media.move(media.outbox.get(id)!.attachment, parent)).id,
      stateOf: (id: string) => media.outbox.get(id)?.state,
      kept: () => readdirSync(join(home, 'documents/user')),
      /** Goes online, and waits until the server has everything. */
      async sendAll() {
        device.api.failure = null;
        await device.sync();
        await eventually(() => expect(media.outbox.items).toEqual([]));
      },
      async goOffline(failure = OFFLINE) {
        device.api.failure = failure;
        await device.sync();
      },
      async restart(newHome = home) {
        media.close();
        return start(await device.reopen(), newHome);
      },
    };
  }
  return { ...world, me: await start(world.me), start, onShelf, bytes };
}

it('keeps an offline photo when the system clears the cache folder', async () => {
  const { me, bytes } = await setUp();
  await me.goOffline();
  const id = await me.attach();
  rmSync(join(root, 'app/cache'), { recursive: true });

  const again = await me.restart();
  expect([again.stateOf(id), again.counts()]).toEqual(['local', [1, 0]]);
  await again.sendAll();
  expect([bytes.get(id), again.counts()]).toEqual([aJpeg(), [0, 0]]);
});

it("keeps an offline photo when the app's folder moves", async () => {
  const { me, bytes } = await setUp();
  await me.goOffline();
  const id = await me.attach();
  renameSync(join(root, 'app'), join(root, 'updated'));

  const again = await me.restart(join(root, 'updated'));
  expect(readFileSync((await again.media.resolve(id))!)).toEqual(aJpeg());
  await again.sendAll();
  expect(bytes.get(id)).toEqual(aJpeg());
});

it('fails after five retries, each later than the last, and stays failed on that connection until Retry', async () => {
  const { me, bytes } = await setUp();
  jest.useFakeTimers();
  me.uploads.failure = BUSY;
  const id = await me.attach();
  await jest.advanceTimersByTimeAsync(600_000);

  const { attempts } = me.uploads;
  const pauses = attempts.slice(1).map((at, index) => Math.floor(Math.log2((at - attempts[index]) / 1000)));
  expect(pauses).toEqual([0, 1, 2, 3, 4]);
  await me.sync();
  await jest.advanceTimersByTimeAsync(600_000);
  expect([me.stateOf(id), me.counts(), attempts.length]).toEqual(['failed', [1, 0], 6]);

  me.uploads.failure = null;
  await me.media.retry(id);
  await jest.advanceTimersByTimeAsync(0);
  expect([bytes.get(id), me.counts()]).toEqual([aJpeg(), [0, 0]]);
});

it('tries a failed upload once more on each new connection, but not a refused one', async () => {
  const { me, bytes } = await setUp();
  jest.useFakeTimers();
  me.uploads.failure = new CallError('too_large');
  const refused = await me.attach();
  await jest.advanceTimersByTimeAsync(0);
  me.uploads.failure = BUSY;
  const id = await me.attach();
  await jest.advanceTimersByTimeAsync(600_000);
  me.uploads.attempts.length = 0;

  await me.goOffline();
  me.api.failure = null;
  await me.sync();
  await jest.advanceTimersByTimeAsync(600_000);
  expect([me.stateOf(id), me.uploads.attempts.length]).toEqual(['failed', 1]);
  me.media.noticeNewConnection();
  await jest.advanceTimersByTimeAsync(600_000);
  expect([me.stateOf(id), me.uploads.attempts.length]).toEqual(['failed', 2]);

  const again = await me.restart();
  await jest.advanceTimersByTimeAsync(0);
  expect([bytes.get(id), again.stateOf(refused)]).toEqual([aJpeg(), 'failed']);
});

it('uses no retry for a failure that made progress', async () => {
  const { me } = await setUp();
  jest.useFakeTimers();
  me.uploads.failure = OFFLINE;
  jest.spyOn(me.uploads, 'received').mockImplementation(async () => Math.min(20, me.uploads.attempts.length));
  const id = await me.attach();
  await jest.advanceTimersByTimeAsync(600_000);
  expect([me.stateOf(id), me.uploads.attempts.length]).toEqual(['failed', 20 + 6]);
});

it('uses no retry in the background, nor for a failure that is told on coming back', async () => {
  const { me, bytes } = await setUp();
  jest.useFakeTimers();
  me.uploads.failure = OFFLINE;
  const cut = me.uploads.delayNextUpload();
  const id = await me.attach();
  await cut.started;
  me.media.setInBackground(true);
  me.media.setInBackground(false);
  cut.release();
  await jest.advanceTimersByTimeAsync(0);
  me.media.setInBackground(true);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(me.media.outbox.get(id)).toMatchObject({ state: 'local', failures: 0 });

  me.uploads.failure = null;
  me.media.setInBackground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(bytes.get(id)).toEqual(aJpeg());
});

it('sends the file of a product that was merged meanwhile', async () => {
  const { me, server, product, bytes } = await setUp();
  const twin = aProduct();
  server.seed({ products: [twin] });
  await me.sync();
  await me.goOffline();
  const id = await me.attach({ parentType: 'product', parentId: twin.id });
  server.seed({ products: [{ ...twin, deleted: true, mergedInto: product.id }] });
  await me.sendAll();
  expect(bytes.get(id)).toEqual(aJpeg());
});

it('waits as long as the server asks before it retries', async () => {
  const { me } = await setUp();
  jest.useFakeTimers();
  me.uploads.failure = new CallError('busy', { status: 429, retryAfterMs: 60_000 });
  await me.attach();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(me.uploads.attempts).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(me.uploads.attempts).toHaveLength(2);
});

it.each([
  ['offline', OFFLINE],
  ['signed out', new CallError('unauthorized')],
  ['with the server down', BUSY],
])('uses no retry in an hour %s', async (_name, failure) => {
  const { me, bytes } = await setUp();
  jest.useFakeTimers();
  const scheduler = new SyncScheduler(me.engine, me.database, me.api);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  // The device finds out only when the upload fails.
  me.api.failure = failure;
  const id = await me.attach();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(me.media.outbox.get(id)).toMatchObject({ state: 'local', failures: 0 });
  expect(me.uploads.attempts).toHaveLength(1);

  me.api.failure = null;
  await me.sync();
  await jest.advanceTimersByTimeAsync(0);
  scheduler.stop();
  expect(bytes.get(id)).toEqual(aJpeg());
});

it('waits for a new parent to reach the server', async () => {
  const { me, segment, server } = await setUp();
  const shelf = aFixture({ segmentId: segment.id });
  await me.add('fixtures', shelf);
  const waiting = await me.attach({ parentType: 'fixture', parentId: shelf.id });
  const ready = await me.attach();
  const push = me.api.delayNextReply('push');
  await push.handled;
  expect([me.stateOf(waiting), me.stateOf(ready), me.counts()]).toEqual(['local', 'uploaded', [2, 0]]);

  push.release();
  await me.sendAll();
  expect([server.row('attachments', waiting).parentId, me.uploads.attempts.length]).toEqual([shelf.id, 2]);
});

it('reads no more for one more photo when many are waiting', async () => {
  const { me, server, fixture, product } = await setUp();
  const positions = Array.from({ length: 30 }, () => aPosition({ fixtureId: fixture.id, productId: product.id }));
  server.seed({ positions });
  await me.sync();
  await me.goOffline();
  const read = jest.spyOn(me.driver, 'all');
  const lettersRead: number[] = [];
  for (const { id } of positions) {
    read.mockClear();
    await me.attach({ parentType: 'position', parentId: id });
    await me.media.outbox.review();
    lettersRead.push(JSON.stringify(await Promise.all(read.mock.results.map(({ value }) => value))).length);
  }
  expect(lettersRead.at(-1)).toBeLessThan(2 * lettersRead[0]);
});

it('sends a photo while a video is still on its way, and the video again after a kill', async () => {
  const { me, onShelf, bytes } = await setUp();
  const { started } = me.uploads.delayNextUpload();
  const video = await me.attach(onShelf, anMp4());
  await started;
  const photo = await me.attach();
  await eventually(() => expect([bytes.has(photo), me.stateOf(video)]).toEqual([true, 'uploading']));

  await me.goOffline();
  const again = await me.restart();
  expect(again.stateOf(video)).toBe('local');
  await again.sendAll();
  expect(bytes.get(video)).toEqual(anMp4());
});

describe('an unsent file without a parent', () => {
  it('is a conflict of its planogram if the parent is never accepted, and can take another', async () => {
    const { me, server, store, segment, planogram, fixture, position } = await setUp();
    await me.goOffline();
    const shelf = aFixture({ segmentId: segment.id });
    await me.add('fixtures', shelf);
    const id = await me.attach({ parentType: 'fixture', parentId: shelf.id });
    const gone = { deleted: true };
    server.seed({
      positions: [{ ...position, ...gone }],
      fixtures: [{ ...fixture, ...gone }],
      segments: [{ ...segment, ...gone }],
    });
    me.api.failure = null;
    await me.sync();

    const again = await me.restart();
    expect([again.counts(), again.state().conflicts.byPlanogram.get(planogram.id)]).toEqual([[0, 2], 2]);
    const onPlanogram: Parent = { parentType: 'planogram', parentId: planogram.id };
    expect(await again.database.read((sql) => selectAttachments(sql, onPlanogram))).toMatchObject([
      { attachment: { id }, parentIsDeleted: true },
    ]);
    const moved = await again.move(id, onPlanogram);
    await again.sendAll();
    expect(server.row('attachments', moved)).toMatchObject(onPlanogram);
    expect(await again.database.read((sql) => selectAttachments(sql, onPlanogram))).toMatchObject([
      { attachment: { fileName: 'shelf.jpg' }, author: 'me@example.com', place: [store.name, planogram.name] },
    ]);
  });

  it('ends on its new parent, once, although its first upload had arrived without a reply', async () => {
    const { me, server, position, planogram, bytes } = await setUp();
    const arrive = me.uploads.upload;
    jest.spyOn(me.uploads, 'upload').mockImplementationOnce(async (...request) => {
      await arrive(...request);
      throw (me.api.failure = OFFLINE);
    });
    const id = await me.attach({ parentType: 'position', parentId: position.id });
    await eventually(() => expect([bytes.has(id), me.state().online]).toEqual([true, false]));
    await me.remove('positions', position.id);

    const onPlanogram: Parent = { parentType: 'planogram', parentId: planogram.id };
    const moved = await me.move(id, onPlanogram);
    await me.sendAll();
    expect([server.row('attachments', moved), bytes.get(moved)]).toMatchObject([onPlanogram, aJpeg()]);
    expect(await me.database.read((sql) => selectAttachments(sql, onPlanogram))).toHaveLength(1);
    expect([me.counts(), me.kept().length]).toEqual([[0, 0], 1]);
  });

  it('reaches its new parent if the app is killed half way', async () => {
    const { me, server, position, planogram, bytes } = await setUp();
    await me.goOffline();
    const id = await me.attach({ parentType: 'position', parentId: position.id });
    await me.remove('positions', position.id);
    const write = jest.spyOn(me.database, 'write').mockReturnValueOnce(new Promise(() => {}));
    void me.move(id, { parentType: 'planogram', parentId: planogram.id });
    await eventually(() => expect(write).toHaveBeenCalled());

    me.api.failure = null;
    await me.restart();
    await eventually(() => expect([...bytes.values()]).toEqual([aJpeg()]));
    expect(server.row('attachments', [...bytes.keys()][0]).parentId).toBe(planogram.id);
  });

  it('is a conflict if the store around it is deleted', async () => {
    const { me, store } = await setUp();
    await me.goOffline();
    await me.attach();
    await me.remove('stores', store.id);
    await eventually(() => expect(me.counts()).toEqual([1, 1]));
  });

  it('goes on by itself when the delete is undone', async () => {
    const { me, position, bytes } = await setUp();
    await me.goOffline();
    const id = await me.attach({ parentType: 'position', parentId: position.id });
    await me.remove('positions', position.id);
    await eventually(() => expect(me.counts()).toEqual([1, 1]));
    await me.add('positions', position);
    await me.sendAll();
    expect([bytes.has(id), me.counts()]).toEqual([true, [0, 0]]);
  });
});

it('lists a sent file on its planogram after its parent is deleted, but no picture of a product, old or new', async () => {
  const { me, position, planogram, product } = await setUp();
  const picture = await me.attach({ parentType: 'product', parentId: product.id });
  await me.attach({ parentType: 'product', parentId: product.id });
  const label = await me.attach({ parentType: 'product', parentId: product.id }, aPdf());
  await me.edit('products', product.id, { imageUrl: `/attachments/${picture}` });
  const photo = await me.attach({ parentType: 'position', parentId: position.id });
  await me.sendAll();
  const listed = async () => {
    const files = await me.database.read((sql) =>
      selectAttachments(sql, { parentType: 'planogram', parentId: planogram.id }),
    );
    return Object.fromEntries(files.map(({ attachment, parentIsDeleted }) => [attachment.id, parentIsDeleted]));
  };
  expect(await listed()).toEqual({ [label]: false, [photo]: false });
  await me.remove('positions', position.id);
  expect(await listed()).toEqual({ [photo]: true });
});

it('names the place of each file among its neighbours', async () => {
  const { me, server, planogram, segment, fixture, position, product } = await setUp();
  const upper = aFixture({ segmentId: segment.id, yCm: fixture.yCm + 40 });
  const right = aPosition({ fixtureId: fixture.id, productId: product.id, xCm: position.xCm + 60 });
  server.seed({ fixtures: [upper], positions: [right] });
  await me.sync();
  const onUpper = await me.attach({ parentType: 'fixture', parentId: upper.id });
  const onRight = await me.attach({ parentType: 'position', parentId: right.id });
  const files = await me.database.read((sql) =>
    selectAttachments(sql, { parentType: 'planogram', parentId: planogram.id }),
  );
  expect(Object.fromEntries(files.map(({ attachment, address }) => [attachment.id, address]))).toEqual({
    [onUpper]: { segment: 1, fixture: { kind: 'shelf', number: 2 } },
    [onRight]: { segment: 1, fixture: { kind: 'shelf', number: 1 }, position: { fromLeft: 2 } },
  });
});

describe('deleting', () => {
  it('a file that never left tells the server nothing', async () => {
    const { me } = await setUp();
    await me.goOffline();
    await me.media.remove(await me.attach());
    expect([me.counts(), me.kept()]).toEqual([[0, 0], []]);
  });

  it('a file does not bring it back, if the app is killed half way', async () => {
    const { me } = await setUp();
    await me.goOffline();
    const id = await me.attach();
    const remove = jest.spyOn(me.media.folder, 'remove').mockReturnValue(new Promise(() => {}));
    void me.media.remove(id);
    await eventually(() => expect(remove).toHaveBeenCalled());
    expect((await me.restart()).media.outbox.get(id)?.attachment.fileName).toBe('shelf.jpg');
  });

  it('a file on its way breaks off the upload, which cannot revive it by arriving late', async () => {
    const { me, server, bytes } = await setUp();
    const upload = me.uploads.delayNextUpload();
    const id = await me.attach();
    const signal = await upload.started;
    await me.media.remove(id);
    await me.sync();
    upload.release();
    await me.sendAll();
    expect([signal.aborted, server.row('attachments', id).deleted, bytes.size]).toEqual([true, true, 0]);
    expect([me.counts(), me.kept()]).toEqual([[0, 0], []]);
  });

  it("frees a colleague's copy", async () => {
    const { me, colleague, start } = await setUp();
    const id = await me.attach();
    await me.sendAll();
    const theirs = await start(colleague, join(root, 'theirs'));
    expect(readFileSync((await theirs.media.resolve(id))!)).toEqual(aJpeg());
    await me.act('delete', [removed('attachments', await me.row('attachments', id))]);
    await me.sync();
    await theirs.sync();
    await eventually(() => expect([theirs.kept(), me.kept()]).toEqual([[], []]));
  });
});

it('frees a shelf photo that the server has held for 30 days, but no document, product picture or unsent file', async () => {
  const { me, server, onShelf, product } = await setUp();
  const photo = await me.attach();
  const stay = [await me.attach(onShelf, aPdf()), await me.attach({ parentType: 'product', parentId: product.id })];
  await me.sendAll();
  me.uploads.failure = new CallError('too_large');
  const unsent = await me.attach();
  await eventually(() => expect(me.stateOf(unsent)).toBe('failed'));

  async function keptAfter(days: number) {
    const cursor = new Date(Date.parse(server.row('attachments', photo).updatedAt) + days * 86_400_000).toISOString();
    await me.database.write([], (tx) => me.database.journal.advance(tx, { cursor }));
    const { media } = await me.restart();
    await new Promise((resolve) => setImmediate(resolve));
    return media;
  }
  expect((await keptAfter(29)).files.has(photo)).toBe(true);
  const media = await keptAfter(31);
  await eventually(() => expect(media.files.ids().sort()).toEqual([...stay, unsent].sort()));
  expect(readFileSync((await media.resolve(photo))!)).toEqual(aJpeg());
});

describe('when the rows of a store leave the device', () => {
  async function withFiles() {
    const { me, colleague, start, product } = await setUp();
    const theirs = await start(colleague, join(root, 'theirs'));
    const copy = await theirs.attach();
    await theirs.sendAll();
    const own = await me.attach();
    const picture = await me.attach({ parentType: 'product', parentId: product.id });
    await me.sendAll();
    await me.media.resolve(copy);
    await me.goOffline();
    const unsent = await me.attach();
    const dropRows = () =>
      me.driver.exec(`DELETE FROM attachments WHERE id <> '${picture}'; DELETE FROM positions; DELETE FROM fixtures`);
    return { me, own, picture, unsent, dropRows };
  }

  it('frees its sent files at once, and no unsent one', async () => {
    const { me, picture, unsent, dropRows } = await withFiles();
    await dropRows();
    me.database.feed.announce('reset', [], ['attachments']);
    await eventually(() => expect(me.media.files.ids().sort()).toEqual([picture, unsent].sort()));
  });

  it('does not take a sent file for a recovered one after a kill', async () => {
    const { me, own, picture, unsent, dropRows } = await withFiles();
    await dropRows();
    const { media } = await me.restart();
    await eventually(() => expect(media.files.ids().sort()).toEqual([own, picture, unsent].sort()));
    expect(media.outbox.items.map(({ attachment }) => attachment.id)).toEqual([unsent]);
  });
});

it('leaves a refused file where it was', async () => {
  const { me, onShelf } = await setUp();
  await expect(me.attach(onShelf, aJpeg(20 * MEGABYTE + 1))).rejects.toMatchObject({ problem: { reason: 'size' } });
  expect([me.counts(), me.kept(), readdirSync(join(root, 'app/cache')).length]).toEqual([[0, 0], [], 1]);
});

it('queues at the next start a photo that was saved just before a kill, or on a full disk', async () => {
  const { me, server, onShelf, bytes } = await setUp();
  await me.goOffline();
  jest.spyOn(me.database, 'write').mockReturnValueOnce(new Promise(() => {}));
  void me.attach();
  await me.driver.exec('PRAGMA query_only = ON');
  await expect(me.attach(onShelf, aJpeg(3000))).rejects.toThrow('readonly');
  expect((await me.restart()).counts()).toEqual([0, 0]);
  await me.driver.exec('PRAGMA query_only = OFF');

  const again = await me.restart();
  expect(again.counts()).toEqual([2, 0]);
  await again.sendAll();
  expect([...bytes.values()]).toEqual(expect.arrayContaining([aJpeg(), aJpeg(3000)]));
  expect(server.row('attachments', [...bytes.keys()][0])).toMatchObject({ ...onShelf, fileName: 'Recovered.jpg' });
  expect((await again.restart()).uploads.attempts).toEqual([]);
});

it('reports a queued file that the device has lost, and sends the rest', async () => {
  const { me, bytes } = await setUp();
  await me.goOffline();
  const [lost, safe] = [await me.attach(), await me.attach()];
  rmSync((await me.media.resolve(lost))!);
  me.api.failure = null;
  const again = await me.restart();
  await eventually(() => expect(bytes.has(safe)).toBe(true));
  expect(again.media.outbox.get(lost)).toMatchObject({ state: 'failed', failure: { reason: 'missing' } });
});
