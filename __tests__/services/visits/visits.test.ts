import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { planOf, walkPositions } from '@/domain/layout';
import { differencesOf } from '@/domain/visits';
import { backUp, restore } from '@/server/backup/backup';
import { withStorage } from '@/server/storage/storage';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { addFinding, setMark } from '@/services/visits/findings.service';
import { finishVisit } from '@/services/visits/finish.service';
import { startReset } from '@/services/visits/reset.service';
import { selectOpenVisit } from '@/services/visits/visit.state';
import { selectTasks } from '@/services/visits/visits.queries';

import { openDevice } from '../../support/device';
import { startTestServer, type TestServer } from '../../support/server';
import { aResetWaiting, publishedTo, shelfOf, tablesOf } from '../../support/visits';

let server: TestServer;
let world: ReturnType<typeof aResetWaiting>;

beforeEach(async () => {
  server = await startTestServer();
  world = aResetWaiting();
  await server.seed(world.tables);
});
afterEach(() => server.close());

const PUBLISHED = ['Oats 3', 'Flakes 1', 'Muesli 2'];

const stockTheStore = () => server.seed(tablesOf(world.shelf));
const muesli = () => world.products[3];
const kindsOnServer = async () => (await server.liveRows('findings')).map(({ kind }) => kind).sort();

async function person(role: 'field' | 'manager' = 'field') {
  const { token, user } = await server.signIn({ role });
  const http = new HttpClient({ baseUrl: server.url, token });
  const device = await openDevice(createSyncApi(http), user.id);
  await device.sync();
  const { database } = device;
  const site = { storeId: world.store.id, planogramId: world.shelf.planogram.id };
  const visit = () => database.read((sql) => selectOpenVisit(sql, database, site.planogramId));
  const places = async () => walkPositions(planOf((await database.loadPlanogram(site.planogramId))!));
  return {
    ...device,
    site,
    visit,
    places,
    signInAgain: async () => void (http.token = (await server.anonymous.login(user.email)).token),
    async start(assignmentId = world.assignmentId) {
      const started = await startReset(device, assignmentId);
      site.planogramId = started.planogramId;
      return started;
    },
    tick: (step: number) => setMark(database, site, { step }, 'done'),
    finish: async (note = '') => finishVisit(database, (await visit()).visitId!, note),
    shelf: async () =>
      (await places()).map(({ position }) => `${position.product.name} ${position.position.facingsWide}`),
  };
}

test('a reset makes the shelf equal to the plan, keeps what stays, and reports what differs at the finish', async () => {
  await stockTheStore();
  const me = await person();
  await Promise.all([me.start(), me.start()]);
  expect(await me.shelf()).toEqual(PUBLISHED);
  expect((await me.visit()).steps.map(({ kind }) => kind)).toEqual(['removed', 'added', 'facings']);
  await me.edit('positions', world.shelf.positions[0].id, { facingsWide: 2 });
  await me.finish('One facing short');
  expect((await me.pending()).map(({ verb, item }) => `${verb} ${item.name}`)).toEqual([
    'reset Cereal',
    'start Cereal',
    'edit Oats',
    'finish Cereal',
  ]);
  await me.sync();

  const [visit, ...others] = await server.liveRows('visits');
  expect([visit.note, others, me.counts()]).toEqual(['One facing short', [], [0, 0]]);
  expect(differencesOf(visit)).toMatchObject([{ kind: 'facings', from: { facingsWide: 3 }, to: { facingsWide: 2 } }]);
  await expect(me.start()).rejects.toMatchObject({ reason: 'closed' });
});

test('what was found in a reset that a newer number overtakes reaches the manager with the newer one', async () => {
  await stockTheStore();
  const me = await person();
  await me.start();
  await me.tick(0);
  await setMark(me.database, me.site, { step: 1, name: 'Muesli' }, 'outOfStock');
  await addFinding(me.database, me.site, { kind: 'note', text: 'The shelf is bent' });
  const newer = publishedTo(world.store.id, world.source, [world.plan]);
  await server.seed(newer.tables);
  await me.sync();

  await me.start(newer.assignmentId);
  expect((await me.visit()).findings).toMatchObject([
    { kind: 'outOfStock', name: 'Muesli', step: null },
    { kind: 'note', text: 'The shelf is bent' },
  ]);
});

test('quick marks start one check, leave one mark on a position, and never touch the layout', async () => {
  await stockTheStore();
  const me = await person();
  const [oats, bran] = world.shelf.positions.map(({ id }) => ({ positionId: id }));
  await Promise.all([
    setMark(me.database, me.site, oats, 'done'),
    setMark(me.database, me.site, oats, 'outOfStock'),
    setMark(me.database, me.site, bran, 'missing'),
    setMark(me.database, me.site, bran, null),
  ]);
  await me.sync();
  expect(await server.liveRows('visits')).toMatchObject([{ kind: 'check', assignmentId: world.assignmentId }]);
  expect([await kindsOnServer(), await me.shelf()]).toEqual([['outOfStock'], ['Oats 2', 'Bran 1', 'Flakes 1']]);
});

test('an unknown code from the store at large is a finished check, or joins the open visit', async () => {
  const me = await person();
  const keep = () => addFinding(me.database, { storeId: world.store.id }, { kind: 'unknownCode', text: '123' });
  await keep();
  await me.start();
  await keep();
  await me.sync();
  const checks = (await server.liveRows('visits')).filter(({ kind }) => kind === 'check');
  expect(checks).toMatchObject([{ planogramId: null, finishedAt: expect.any(String) }]);
  expect([(await me.visit()).findings.length, await kindsOnServer()]).toEqual([1, ['unknownCode', 'unknownCode']]);
});

test.each([true, false])('two people start one reset offline (the store has the planogram: %s)', async (isStocked) => {
  if (isStocked) await stockTheStore();
  const people = [await person(), await person()];
  for (const one of people) {
    await one.start();
    await one.tick(0);
  }
  const [first, second] = people;
  const ids = (await first.places()).map(({ position }) => position.position.id);
  await first.edit('positions', ids[2], { facingsWide: 1 });
  await second.edit('positions', ids[1], { facingsDeep: 2 });
  await second.edit('positions', ids[0], { facingsHigh: 2 });
  for (const one of [first, second, first]) await one.sync();

  for (const one of people)
    expect([await one.shelf(), one.counts()]).toEqual([
      ['Oats 3', 'Flakes 1', 'Muesli 1'],
      [0, 0],
    ]);
  expect([
    (await server.row('positions', ids[1])).facingsDeep,
    (await server.row('positions', ids[0])).facingsHigh,
  ]).toEqual([2, 2]);
  expect([await server.liveRows('planograms'), await server.liveRows('visits')].map(({ length }) => length)).toEqual([
    1, 2,
  ]);
  expect(await kindsOnServer()).toEqual(['done', 'done']);
});

test('whoever joins a reset gets its steps, and undoes none of the corrections', async () => {
  await stockTheStore();
  const first = await person();
  await first.start();
  await first.edit('positions', world.shelf.positions[0].id, { facingsWide: 1 });
  await first.sync();
  const second = await person();
  await second.start();
  expect([(await second.visit()).steps.length, (await second.shelf())[0]]).toEqual([3, 'Oats 1']);
});

test('a returned reset brings back what a colleague took out after the first', async () => {
  await stockTheStore();
  const first = await person();
  await first.start();
  await first.remove('positions', (await first.places())[2].position.position.id);
  const { visitId } = await first.visit();
  await first.finish();
  await first.sync();
  const verdict = { id: first.database.newId(), storeId: world.store.id, visitId, verdict: 'returned', note: '' };
  await server.seed({ verdicts: [{ ...verdict, deleted: false }] } as never);
  const second = await person();
  await second.start();
  await second.sync();
  expect([await second.shelf(), (await second.visit()).steps.length, second.counts()]).toEqual([PUBLISHED, 1, [0, 0]]);
});

test.each(['superseded', 'withdrawn'])('a visit goes on against its own number when that is %s', async (news) => {
  await stockTheStore();
  const me = await person();
  await me.start();
  await me.tick(0);
  const next = { ...shelfOf(world.store.id, world.products, { Bran: 4 }), planogram: world.source.planogram };
  next.segments[0].planogramId = next.planogram.id;
  const withdrawal = { publishedPlans: [{ ...world.plan, withdrawn: true }] };
  await server.seed(news === 'withdrawn' ? withdrawal : publishedTo(world.store.id, next, [world.plan]).tables);
  await me.sync();
  await me.start();
  expect(await me.visit()).toMatchObject({ news, planId: world.plan.id, marks: new Map([[0, 'done']]) });
  await me.finish();
  await me.sync();
  expect([(await server.liveRows('visits')).map(differencesOf), me.counts()]).toEqual([[[]], [0, 0]]);
});

test('a product that was resized since publishing is set as published, with no difference', async () => {
  await server.seed({ products: [{ ...world.products[0], widthCm: 35 }] });
  const me = await person();
  await me.start();
  await me.finish();
  await me.sync();
  expect([await me.shelf(), (await server.liveRows('visits')).map(differencesOf)]).toEqual([PUBLISHED, [[]]]);
});

test('a product that was deleted since publishing is left out and reported', async () => {
  await server.seed({ products: [{ ...muesli(), deleted: true }] });
  const me = await person();
  expect((await me.start()).leftOut).toMatchObject([{ name: 'Muesli' }]);
  await me.sync();
  expect([await me.shelf(), me.counts()]).toEqual([
    ['Oats 3', 'Flakes 1'],
    [0, 0],
  ]);
  expect(await server.liveRows('findings')).toMatchObject([{ kind: 'missing', name: 'Muesli' }]);
});

test('a product that is deleted while the reset starts offline costs no mark and no conflict', async () => {
  await stockTheStore();
  const [me, manager] = [await person(), await person('manager')];
  await me.start();
  await me.tick(1);
  await manager.remove('products', muesli().id);
  for (const one of [manager, me]) await one.sync();
  expect([await me.shelf(), me.counts(), await kindsOnServer()]).toEqual([['Oats 3', 'Flakes 1'], [0, 0], ['done']]);
});

test('a product that a reset has placed cannot be deleted', async () => {
  const [me, manager] = [await person(), await person('manager')];
  await me.start();
  await manager.remove('products', muesli().id);
  for (const one of [me, manager, me]) await one.sync();
  expect([await me.shelf(), (await server.row('products', muesli().id)).deleted]).toEqual([PUBLISHED, false]);
});

test('a visit whose planogram is deleted keeps its marks and can be finished', async () => {
  await stockTheStore();
  const me = await person();
  await me.start();
  await setMark(me.database, me.site, { step: 1 }, 'outOfStock');
  const gone = Object.entries(tablesOf(world.shelf)).map(([table, rows]) => [
    table,
    rows.map((row) => ({ ...row, deleted: true })),
  ]);
  await server.seed(Object.fromEntries(gone));
  await me.sync();
  expect(await me.database.loadPlanogram(me.site.planogramId)).toBeNull();
  const stranded = async (userId: string) =>
    (await me.database.read((sql) => selectTasks(sql, world.store.id, '2030-01-01', userId))).filter(
      (task) => 'strandedIn' in task,
    );
  const [{ updatedBy }] = await server.liveRows('visits');
  expect(await stranded(updatedBy!)).toEqual([{ strandedIn: me.site.planogramId, name: 'Cereal' }]);
  expect([await stranded('a colleague'), me.database.holdings.hasPlanogram(me.site.planogramId)]).toEqual([[], true]);
  await me.finish('It went');
  await me.sync();
  expect(await stranded(updatedBy!)).toEqual([]);
  expect(await server.liveRows('visits')).toMatchObject([{ note: 'It went', differences: null }]);
  expect([await kindsOnServer(), me.counts()]).toEqual([['outOfStock'], [0, 0]]);
});

test.each(['before the reset', 'during the visit', 'its last mark'])(
  'a visit comes back after a restore to %s',
  async (time) => {
    const folder = mkdtempSync(join(tmpdir(), 'planogram-visits-'));
    const takeBackup = async () => backUp(await server.storageOf(), join(folder, 'backup'));
    await stockTheStore();
    const me = await person();
    if (time === 'before the reset') await takeBackup();
    await me.start();
    await me.tick(0);
    await me.sync();
    if (time === 'during the visit') await takeBackup();
    await me.tick(1);
    await me.sync();
    await setMark(me.database, me.site, { step: 2 }, 'missing');
    if (time === 'its last mark') {
      await me.sync();
      await takeBackup();
      await server.seed({ stores: [{ ...world.store, city: 'York' }] });
      await me.sync();
    }

    await server.stop();
    await withStorage(server, (storage) => restore(storage, join(folder, 'backup'), { overwrite: true }));
    rmSync(folder, { recursive: true });
    await server.start();
    await me.signInAgain();
    await me.sync();
    for (const conflict of await me.conflicts()) await applyMine(me.database, conflict);
    await me.sync();

    expect([await me.shelf(), me.counts(), await kindsOnServer()]).toEqual([
      PUBLISHED,
      [0, 0],
      ['done', 'done', 'missing'],
    ]);
    expect((await me.visit()).marks.size).toBe(3);
    await me.finish();
    await me.sync();
    expect((await server.liveRows('visits')).map(differencesOf)).toEqual([[]]);
  },
);
