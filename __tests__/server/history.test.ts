import { randomUUID } from 'node:crypto';

import type { HistoryReply } from '@/domain/history/entries';
import type { Job } from '@/domain/history/jobs';
import type { TableName } from '@/domain/rows';

import { creation, deletion, edit, grouped, outcomes } from '../support/changes';
import { aJpeg } from '../support/files';
import { aFixture, aPlanogram, aPosition, aProduct, aSegment, aStore } from '../support/rows';
import { ENGINES, eventually, startTestServer, type TestClient, type TestServer } from '../support/server';

describe.each(ENGINES)('on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient;
  let field: TestClient;
  let skew = 0;
  const [store, product] = [aStore(), aProduct({ widthCm: 10, depthCm: 10 })];

  beforeEach(async () => {
    skew = 0;
    server = await startTestServer({ engine, now: () => Date.now() + skew });
    [manager, field] = [await server.signIn(), await server.signIn({ role: 'field' })];
    await server.seed({ stores: [store], products: [product] });
  });
  afterEach(() => server.close());

  async function seedShelves(count = 1, storeId = store.id) {
    const shelves = Array.from({ length: count }, (_, at) => {
      const planogram = aPlanogram({ storeId, name: `Plan ${at}` });
      const segment = aSegment({ planogramId: planogram.id });
      const fixture = aFixture({ segmentId: segment.id, widthCm: 120, depthCm: 40 });
      const [a, b] = [0, 50].map((xCm) =>
        aPosition({ fixtureId: fixture.id, productId: product.id, xCm, facingsWide: 5, facingsDeep: 4 }),
      );
      return { planogram, segment, fixture, a, b };
    });
    await server.seed({
      planograms: shelves.map((one) => one.planogram),
      segments: shelves.map((one) => one.segment),
      fixtures: shelves.map((one) => one.fixture),
      positions: shelves.flatMap(({ a, b }) => [a, b]),
    });
    return shelves;
  }
  type Shelf = Awaited<ReturnType<typeof seedShelves>>[number];

  const removal = async (table: TableName, { id }: { id: string }) => deletion(table, await server.row(table, id));
  const removals = ({ planogram, segment, fixture, a, b }: Shelf) =>
    Promise.all([
      removal('positions', a),
      removal('positions', b),
      removal('fixtures', fixture),
      removal('segments', segment),
      removal('planograms', planogram),
    ]);
  const historyOf = async ({ planogram }: Shelf, more = '', client = manager): Promise<HistoryReply> =>
    (await client.call('GET', `/history?planogramId=${planogram.id}${more}`)).body;
  const deleted = async (query = '') => (await manager.call('GET', `/history/deleted${query}`)).body;
  const start = async (task: object, id = randomUUID()): Promise<Job> =>
    (await manager.call('POST', '/history/jobs', { id, task })).body;
  const ended = ({ id }: Job): Promise<Job> =>
    eventually(async () => {
      const { body } = await manager.call('GET', `/history/jobs/${id}`);
      expect(body.done).toBe(body.total ?? 0);
      return body;
    });
  const restore = async (table: string, { id }: { id: string }) =>
    ended(await start({ kind: 'restore', table, rowId: id }));
  const liveIds = async (table: TableName) => (await server.liveRows(table)).map(({ id }) => id).sort();

  async function upload({ fixture }: Shelf) {
    const form = new FormData();
    form.append('parentType', 'fixture');
    form.append('parentId', fixture.id);
    form.append('file', new Blob([new Uint8Array(aJpeg())]), 'shelf.jpg');
    return (await field.upload(form)).body.remoteId as string;
  }

  test('an action is recorded once, with who, when and its values, but without what only made room', async () => {
    const [shelf] = await seedShelves();
    const [a, b] = [await server.row('positions', shelf.a.id), await server.row('positions', shelf.b.id)];
    const changes = grouped(
      edit('positions', a, { facingsWide: 3 }),
      edit('positions', b, { xCm: 30 }, { incidental: { xCm: 50, fixtureId: b.fixtureId } }),
    );
    await field.push(changes);
    await field.push(changes);
    expect(outcomes(await manager.push([edit('positions', a, { facingsWide: 9 })]))).toEqual(['stale']);

    const { entries } = await historyOf(shelf);
    expect(entries).toMatchObject([
      {
        userId: field.user.id,
        editedAt: (await server.row('positions', a.id)).editedAt,
        changeCount: 1,
        changes: [
          { table: 'positions', rowId: a.id, before: { facingsWide: 5, xCm: 0 }, after: { facingsWide: 3, xCm: 0 } },
        ],
      },
      { userId: null, changeCount: 5 },
    ]);
    const whole = await field.call('GET', `/history/action?planogramId=${shelf.planogram.id}&id=${entries[0].id}`);
    expect(whole.body.madeRoom).toMatchObject([{ rowId: b.id, before: { xCm: 50 }, after: { xCm: 30 } }]);
  });

  test('uploads, file deletes and imports are recorded, and pages go back without a gap', async () => {
    const [shelf] = await seedShelves();
    await field.call('DELETE', `/attachments/${await upload(shelf)}`, {});
    await server.seed({ positions: [{ ...shelf.a, facingsWide: 2 }] });
    const first = await historyOf(shelf, '&limit=3');
    expect(first.entries.map(({ changes }) => changes)).toMatchObject([
      [{ before: { facingsWide: 5 }, after: { facingsWide: 2 } }],
      [{ table: 'attachments', before: { fileName: 'shelf.jpg' }, after: null }],
      [{ table: 'attachments', before: null, after: { fileName: 'shelf.jpg' } }],
    ]);
    expect(await historyOf(shelf, `&changes=1&before=${first.next}`)).toMatchObject({
      entries: [{ changeCount: 5, changes: [{ table: 'planograms', before: null }] }],
      next: null,
    });
  });

  test('history keeps to the workspace, the role and the stores', async () => {
    const other = aStore();
    await server.seed({ stores: [other] });
    const [{ planogram }] = await seedShelves();
    const limited = await server.signIn({ role: 'field', storeIds: [other.id] });
    const stranger = await server.signIn({ workspace: 'Other' });
    const path = `/history?planogramId=${planogram.id}`;
    const statusOf = async (client: TestClient, address: string) => (await client.call('GET', address)).status;
    expect([await statusOf(field, path), await statusOf(limited, path), await statusOf(stranger, path)]).toEqual([
      200, 404, 404,
    ]);
    for (const address of ['/history', '/history/deleted', '/history/jobs', `/catalogue/all-uses/${product.id}`])
      expect(await statusOf(field, address)).toBe(403);
    expect((await stranger.call('GET', '/history')).body.entries).toEqual([]);
    expect((await manager.call('GET', '/history')).body.entries[0].changes).toMatchObject([{ rowId: other.id }]);
    expect(await statusOf(manager, `${path}&before=yesterday`)).toBe(400);
    const task = { kind: 'restore', table: 'planograms', rowId: planogram.id };
    expect((await field.call('POST', '/history/jobs', { id: randomUUID(), task })).status).toBe(403);
    expect((await stranger.call('POST', '/history/jobs', { id: randomUUID(), task })).status).toBe(404);
  });

  test.each([true, false])('a planogram comes back as it was just before, with history: %s', async (hasHistory) => {
    const [shelf] = await seedShelves();
    const fileId = await upload(shelf);
    const [earlier, ...rest] = await removals(shelf);
    await field.push([earlier]);
    skew = 5000;
    await field.push(grouped(...rest));
    await manager.push([await removal('products', product)]);
    if (!hasHistory) await (await server.storageOf()).db.deleteFrom('history').execute();
    expect((await deleted()).items).toMatchObject([
      { table: 'planograms', name: 'Plan 0', store: { name: store.name }, userId: field.user.id },
    ]);

    expect(await restore('planograms', shelf.planogram)).toMatchObject({ changed: 1, failed: 0 });
    expect(await liveIds('positions')).toEqual([shelf.b.id]);
    expect(await liveIds('products')).toEqual([product.id]);
    expect((await field.send(`/attachments/${fileId}`)).status).toBe(200);
    expect((await deleted()).items).toEqual([]);
    expect((await historyOf(shelf)).entries[0]).toMatchObject({ userId: manager.user.id, changeCount: 4 });
  });

  test('what an edit removed stays away when a script then deletes the rest row by row', async () => {
    const [shelf] = await seedShelves();
    const [removed] = await removals(shelf);
    await field.push(grouped(edit('positions', await server.row('positions', shelf.b.id), { xCm: 0 }), removed));
    await field.push((await removals(shelf)).slice(1));

    await restore('planograms', shelf.planogram);
    expect(await liveIds('positions')).toEqual([shelf.b.id]);
  });

  test('what was removed in the app stays away, whether a script or the app then deletes the planogram', async () => {
    const [byScript, byApp] = await seedShelves(2);
    const asInApp = (...changes) =>
      field.push(grouped(...changes).map((change) => ({ ...change, editedAt: new Date().toISOString() })));
    const [first, ...rest] = await removals(byScript);
    await asInApp(first);
    for (const change of rest) await field.push([change]);
    const emptying = await removals(byApp);
    await asInApp(...emptying.slice(0, 3));
    await asInApp(...emptying.slice(3));

    for (const { planogram } of [byScript, byApp]) await restore('planograms', planogram);
    expect([await liveIds('positions'), await liveIds('fixtures')]).toEqual([[byScript.b.id], [byScript.fixture.id]]);
    expect(await liveIds('segments')).toHaveLength(2);
  });

  test('what a script deleted in several pushes comes back in one go, and nothing that others deleted', async () => {
    const shelves = await seedShelves(4);
    const [ofManager, ...ofField] = await Promise.all(shelves.map(removals));
    await manager.push(grouped(...ofManager));
    for (let step = 0; step < 5; step++) {
      skew += 60_000;
      await field.push(ofField.map((changes) => changes[step]));
    }
    const { massDeletions, next } = await deleted('?limit=3');
    expect(massDeletions).toMatchObject([{ userId: field.user.id, planograms: 3, stores: 0 }]);
    expect((await deleted(`?before=${next}`)).items).toMatchObject([{ name: 'Plan 0' }]);

    expect(await ended(await start({ kind: 'restoreAll', ...massDeletions[0] }))).toMatchObject({ changed: 3 });
    expect(await liveIds('positions')).toEqual(
      shelves
        .slice(1)
        .flatMap(({ a, b }) => [a.id, b.id])
        .sort(),
    );
  });

  test('a store comes back with its products, unless another has taken its code', async () => {
    await seedShelves();
    const rival = aStore({ code: store.code });
    await manager.push([await removal('stores', store), await removal('products', product), creation('stores', rival)]);
    expect((await restore('stores', store)).failures).toEqual([
      { name: store.name, message: `Another store has the code ${store.code}.` },
    ]);
    await manager.push([await removal('stores', rival)]);
    await restore('stores', store);
    expect([await liveIds('stores'), await liveIds('products')]).toEqual([[store.id], [product.id]]);
  });

  test('a product is replaced in the chosen planograms, as previewed', async () => {
    const [chosen, left] = await seedShelves(2);
    const [wide, deep] = [aProduct({ widthCm: 13, depthCm: 20 }), aProduct({ depthCm: 50 })];
    await server.seed({ products: [wide, deep] });
    expect((await manager.call('GET', `/catalogue/all-uses/${product.id}`)).body.uses).toHaveLength(2);
    const swap = { oldId: product.id, newId: wide.id, planogramIds: [chosen.planogram.id] };
    expect((await manager.call('POST', '/catalogue/replacement-preview', swap)).body.previews).toMatchObject([
      { replaced: 2, kept: [], misfits: [{ code: 'overflow', cm: 10, address: { segment: 1 } }] },
    ]);

    expect(await ended(await start({ kind: 'replace', ...swap, newId: deep.id }))).toMatchObject({ failed: 1 });
    expect(await ended(await start({ kind: 'replace', ...swap }))).toMatchObject({ changed: 1, failed: 0 });
    expect(await server.row('positions', chosen.b.id)).toMatchObject({
      productId: wide.id,
      xCm: 50,
      facingsWide: 5,
      facingsDeep: 2,
    });
    expect(await server.row('positions', left.b.id)).toMatchObject({ productId: product.id });
    expect((await historyOf(chosen)).entries[0]).toMatchObject({ userId: manager.user.id, changeCount: 2 });
  });

  test('a job that a restart cut off goes on by itself, and a repeat starts nothing', async () => {
    const shelves = await seedShelves(200);
    const successor = aProduct({ depthCm: 10 });
    await server.seed({ products: [successor] });
    const planogramIds = shelves.map(({ planogram }) => planogram.id);
    const task = { kind: 'replace', oldId: product.id, newId: successor.id, planogramIds };
    const job = await start(task);
    await server.stop();
    await server.start();
    const unreplaced = async () => (await server.liveRows('positions')).filter((row) => row.productId === product.id);
    expect(await unreplaced()).not.toEqual([]);

    await field.pull({ limit: 1 });
    await eventually(async () => expect(await unreplaced()).toEqual([]));
    expect(await start(task, job.id as never)).toMatchObject({ done: 200, changed: 200 });
  });
});
