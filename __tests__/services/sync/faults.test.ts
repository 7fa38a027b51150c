import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { removed } from '@/domain/editing/change-set';
import type { SyncApi } from '@/domain/protocol/wire';
import type { Attachment } from '@/domain/rows';
import { backUp, restore } from '@/server/backup/backup';
import { closeStorage, openStorage } from '@/server/storage/storage';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';
import { selectServerRows } from '@/services/database/stored-rows.queries';
import { CallError } from '@/services/http/call-error';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { SyncScheduler } from '@/services/sync/sync-scheduler.service';

import { openDevice, twoDevices } from '../../support/device';
import { MemorySyncApi } from '../../support/memory-sync-api';
import { aFixture, aPosition, aProduct, aStockedShelf } from '../../support/rows';
import { eventually, openDirectServer, startTestServer } from '../../support/server';

it('gives 3 facings and no conflict for two taps during a slow push', async () => {
  const { me, server, position } = await twoDevices();
  await me.edit('positions', position.id, { facingsWide: 2 });
  const reply = me.api.delayNextReply('push');
  const syncing = me.sync();
  await reply.handled;
  await me.edit('positions', position.id, { facingsWide: 3 });
  reply.release();
  await syncing;
  expect((await me.row('positions', position.id)).facingsWide).toBe(3);
  await me.sync();
  expect([server.row('positions', position.id).facingsWide, me.counts()]).toEqual([3, [0, 0]]);
});

it('keeps the move of a shelf whose add is in flight', async () => {
  const { me, server, segment } = await twoDevices();
  const shelf = aFixture({ segmentId: segment.id });
  await me.add('fixtures', shelf);
  const reply = me.api.delayNextReply('push');
  void me.sync();
  await reply.handled;
  await me.edit('fixtures', shelf.id, { yCm: 99 });
  reply.release();
  await me.sync();
  expect([server.row('fixtures', shelf.id).yCm, me.counts()]).toEqual([99, [0, 0]]);
});

it('keeps a row deleted between its push and the pull that brings it back', async () => {
  const { me, server, segment } = await twoDevices();
  const shelf = aFixture({ segmentId: segment.id });
  await me.add('fixtures', shelf);
  const page = me.api.delayNextReply('pull');
  const syncing = me.sync();
  await page.handled;
  await me.remove('fixtures', shelf.id);
  page.release();
  await syncing;
  expect(await me.row('fixtures', shelf.id)).toBeNull();
  await me.sync();
  expect(server.row('fixtures', shelf.id).deleted).toBe(true);
});

it('keeps an edit made while a pull is being applied', async () => {
  const { me, server, position, fixture } = await twoDevices();
  server.seed({ fixtures: [{ ...fixture, yCm: 70 }], products: Array.from({ length: 2000 }, () => aProduct()) });
  const page = me.api.delayNextReply('pull');
  const syncing = me.sync();
  await page.handled;
  page.release();
  await Promise.all([syncing, me.edit('positions', position.id, { xCm: 30 })]);
  await me.sync();
  expect([(await me.row('fixtures', fixture.id)).yCm, server.row('positions', position.id).xCm]).toEqual([70, 30]);
});

/** Lets `pages` pulls through, then fails until the returned function is called. */
function cutAfter(api: MemorySyncApi, pages: number) {
  const { pull } = api;
  api.pull = (request) => (pages-- <= 0 ? Promise.reject(new CallError('offline')) : pull(request));
  return () => (api.pull = pull);
}

it('resumes a first download that was killed at any call, and has every index after it', async () => {
  const { me, server, planogram } = await twoDevices();
  const indexesOf = ({ driver }: typeof me) =>
    driver.all(`SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name`);
  server.seed({ products: Array.from({ length: 7 }, () => aProduct()) });
  for (const pages of [0, 1, 2, 3, 4, 5]) {
    const api = new MemorySyncApi(server, me.api.user);
    const reconnect = cutAfter(api, pages);
    const fresh = await openDevice(api, api.user.id, { rowsPerPage: 3 });
    await fresh.sync();
    reconnect();
    const restarted = await fresh.reopen();
    expect(restarted.state().download.finished).toBe(false);
    await restarted.sync();
    expect(restarted.state().download.finished).toBe(true);
    expect((await restarted.database.loadPlanogram(planogram.id))?.positions).toHaveLength(1);
    expect(await restarted.database.read((sql) => selectServerRows(sql, 'products', '', []))).toHaveLength(8);
    expect(await indexesOf(fresh)).toEqual(await indexesOf(me));
  }
});

it('shows nothing of a later pull until its last page, across a restart', async () => {
  const { me, server, planogram, fixture, product } = await twoDevices({ rowsPerPage: 3 });
  server.seed({
    positions: Array.from({ length: 7 }, () => aPosition({ fixtureId: fixture.id, productId: product.id })),
  });
  const reconnect = cutAfter(me.api, 2);
  await me.sync();
  reconnect();
  expect((await me.database.loadPlanogram(planogram.id))?.positions).toHaveLength(1);
  const restarted = await me.reopen();
  await restarted.sync();
  expect((await restarted.database.loadPlanogram(planogram.id))?.positions).toHaveLength(8);
});

it('keeps the order of edits made with the clock a year ahead, then behind', async () => {
  let year = 2031;
  const { me, server, position } = await twoDevices({ now: () => new Date(year, 0) });
  await me.edit('positions', position.id, { facingsWide: 2 });
  year = 2001;
  await me.edit('positions', position.id, { facingsWide: 3 });
  const restarted = await me.reopen();
  await restarted.sync();
  expect([server.row('positions', position.id).facingsWide, restarted.counts()]).toEqual([3, [0, 0]]);
});

it('queues the delete of an attachment that the server has not seen', async () => {
  const { me, server } = await twoDevices();
  const file = { id: aProduct().id, updatedAt: null } as Attachment;
  await me.act('delete', [removed('attachments', file)]);
  await me.sync();
  expect([server.row('attachments', file.id).deleted, me.counts()]).toEqual([true, [0, 0]]);
});

it('syncs by itself after a write, on news and after a lost reply', async () => {
  const { me, colleague, position } = await twoDevices();
  const schedulers = [me, colleague].map(({ engine, database, api }) => new SyncScheduler(engine, database, api));
  schedulers.forEach((scheduler) => scheduler.start());
  try {
    me.api.loseNextReply('push');
    await me.edit('positions', position.id, { facingsWide: 4 });
    await eventually(async () => expect((await colleague.row('positions', position.id)).facingsWide).toBe(4));
    await eventually(() => expect(me.counts()).toEqual([0, 0]));
  } finally {
    schedulers.forEach((scheduler) => scheduler.stop());
  }
});

it('turns work that a restored server lost into a conflict entry that can be applied', async () => {
  const server = await startTestServer();
  const folder = mkdtempSync(join(tmpdir(), 'planogram-backup-'));
  try {
    const { tables, position, segment, planogram } = aStockedShelf();
    const { token, user } = await server.signIn();
    await server.seed(tables);
    const http = new HttpClient({ baseUrl: server.url, token });
    const me = await openDevice(createSyncApi(http), user.id);
    await me.sync();
    await backUp(await server.storageOf(), join(folder, 'copy'));
    const shelf = aFixture({ segmentId: segment.id });
    await me.add('fixtures', shelf);
    await me.edit('positions', position.id, { facingsWide: 4 });
    await me.sync();
    await me.edit('fixtures', shelf.id, { yCm: 120 });

    await server.stop();
    const storage = await openStorage({ dataDir: server.dataDir });
    await restore(storage, join(folder, 'copy'), { overwrite: true });
    await closeStorage(storage);
    await server.start();
    http.token = (await server.anonymous.login(user.email)).token;
    const beforeRestore = jest.fn(async () => {});
    me.engine.addCompanion({ beforeRestore });
    await eventually(async () => expect(await me.sync().then(me.state)).toMatchObject({ waiting: null }));

    expect(beforeRestore).toHaveBeenCalledTimes(1);
    expect((await me.row('positions', position.id)).facingsWide).toBe(1);
    const conflicts = await me.conflicts();
    expect(conflicts).toMatchObject([{ reason: 'restored', planogram: { id: planogram.id }, differenceCount: 2 }]);
    await applyMine(me.database, conflicts[0]);
    await me.sync();
    expect(me.counts()).toEqual([0, 0]);
    expect((await server.row('positions', position.id)).facingsWide).toBe(4);
    expect((await server.row('fixtures', shelf.id)).yCm).toBe(120);
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
});

it("does not download its own edits again, and skips no colleague's", async () => {
  const server = await openDirectServer();
  const { tables, position, fixture } = aStockedShelf();
  const user = await server.addUser();
  await server.seed(tables);
  const pulled: string[] = [];
  const api: Pick<SyncApi, 'push' | 'pull' | 'snapshot'> = {
    snapshot: server.snapshot,
    push: (request) => server.push(user, request),
    async pull(request) {
      const page = await server.pull(request);
      pulled.push(...Object.values(page.tables).flatMap((rows) => rows.map(({ id }) => id)));
      return page;
    },
  };
  const me = await openDevice(api as SyncApi, user.id);
  await me.sync();

  pulled.length = 0;
  await me.edit('positions', position.id, { facingsWide: 2 });
  await me.sync();
  expect(pulled).toEqual([]);
  expect(await me.row('positions', position.id)).toEqual(await server.row('positions', position.id));

  await server.seed({ fixtures: [{ ...fixture, yCm: 77 }] });
  await me.edit('positions', position.id, { facingsWide: 3 });
  await me.sync();
  expect((await me.row('fixtures', fixture.id)).yCm).toBe(77);
  await server.close();
});

it("keeps the server's version of a row beneath pending changes, empty fields included", async () => {
  const { me, server, fixture } = await twoDevices();
  await me.edit('fixtures', fixture.id, { text: 'Offers', yCm: 77 });
  await me.remove('fixtures', fixture.id);
  expect(await me.database.read((sql) => selectServerRows(sql, 'fixtures', '', []))).toEqual([
    { ...server.row('fixtures', fixture.id), text: null },
  ]);
});
