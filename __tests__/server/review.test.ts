import { randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import Papa from 'papaparse';

import { creation, deletion, edit, outcomes } from '@/__tests__/support/changes';
import { buildCommand } from '@/__tests__/support/command';
import { aJpeg, uploadForm } from '@/__tests__/support/files';
import { aFinding, aPublishedShelf, FAR_OFF, LONG_AGO } from '@/__tests__/support/review';
import { aPlanogram, aPosition, aProduct, aStore } from '@/__tests__/support/rows';
import {
  ENGINES,
  eventually,
  httpClient,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import { compareShelf, mayReturn, reviewQuery, type ReviewReply } from '@/domain/review';
import { newRow } from '@/domain/rows';
import { newVisit } from '@/domain/visits';
import { backUp, restore } from '@/server/backup/backup';
import { catchUp, isBehind } from '@/server/review/catch-up';
import { withStorage } from '@/server/storage/storage';
import { HttpClient } from '@/services/http/http-client.service';
import { fetchReview } from '@/services/review/review-api.service';

const command = buildCommand();
afterAll(command.remove);

describe.each(ENGINES)('the review on %s', (engine) => {
  const published = aPublishedShelf();
  const late = published.assignedStore({ name: 'North 12', code: 'N12' });
  const done = published.doneStore({ name: 'North 2', code: 'N2' }, 3);
  const overfull = published.shelfIn(done.store.id, 13, 'Crème');
  let server: TestServer;
  let manager: TestClient;

  const get = (path: string, query: object = {}, client: Pick<TestClient, 'call'> = manager) =>
    client.call('GET', `/reports/review${path}?${new URLSearchParams({ today: '2030-01-01', ...query })}`);
  const review = (query?: object, client?: Pick<TestClient, 'call'>) =>
    eventually(async (): Promise<ReviewReply> => {
      const { body } = await get('', query, client);
      expect(body.isCurrent).toBe(true);
      return body;
    });
  const lines = async (query?: object) =>
    (await review(query)).rows.map(({ store, name, state }) => `${store.code} ${name} ${state}`);
  const rowOf = async (search: string) => (await review({ search })).rows[0];
  const answer = (visitId: string, verdict: 'accepted' | 'returned') =>
    manager.push([
      creation('verdicts', newRow<'verdicts'>(randomUUID(), { storeId: done.store.id, visitId, verdict, note: '' })),
    ]);

  beforeEach(async () => {
    server = await startTestServer({ engine });
    manager = await server.signIn();
    for (const { tables } of [published, late, done, overfull]) await server.seed(tables);
  });
  afterEach(() => server.close());

  test('lists what is late, done and only edited, with each plan’s progress', async () => {
    await server.seed({ findings: [aFinding(done.visit.id), aFinding(done.visit.id, { kind: 'done' })] });
    await manager.upload(uploadForm({ parentType: 'position', parentId: done.position.id }, aJpeg()));

    expect(await review()).toMatchObject({
      rows: [
        { store: { code: 'N12' }, name: 'Breakfast', planogramId: null, state: 'overdue', isLate: true },
        { state: 'done', isLate: false, differences: 1, outOfStock: 1, overflows: 0, photos: 1 },
        { name: 'Crème', state: 'edited', plan: null, visit: null, differences: null, overflows: 1 },
      ],
      counts: { all: 3, late: 1, toReview: 1, open: 1, accepted: 0, unplanned: 1 },
      plans: [{ plan: { id: published.plan.id, dueOn: LONG_AGO }, stores: 2, done: 1, late: 1 }],
    });
    expect(await lines({ today: LONG_AGO, view: 'open' })).toEqual(['N12 Breakfast due']);
    expect(await lines({ search: 'creme NORTH' })).toEqual(['N2 Crème edited']);
    expect(await lines({ sort: 'store', planId: published.plan.id })).toEqual([
      'N2 Breakfast done',
      'N12 Breakfast overdue',
    ]);
    expect(await lines({ sort: 'overflows', order: 'descending', limit: 1 })).toEqual(['N2 Crème edited']);
    expect((await get('', { limit: 2001 })).status).toBe(400);
  });

  test('follows every kind of change', async () => {
    await review();
    await server.seed({ products: [{ ...published.product, widthCm: 9 }] });
    expect(await rowOf('creme')).toMatchObject({ overflows: 0 });

    await manager.push([deletion('positions', await server.row('positions', overfull.position.id))]);
    expect(await rowOf('creme')).toMatchObject({ edit: { by: manager.user.id } });

    const finding = aFinding(done.visit.id);
    await server.seed({ findings: [finding] });
    expect(await rowOf('n2 breakfast')).toMatchObject({ outOfStock: 1 });
    await server.seed({ findings: [{ ...finding, deleted: true }] });
    expect(await rowOf('n2 breakfast')).toMatchObject({ outOfStock: 0 });

    await answer(done.visit.id, 'returned');
    expect(await lines({ view: 'late' })).toEqual(['N12 Breakfast overdue', 'N2 Breakfast returned']);
    await server.seed({ publishedPlans: [{ ...published.plan, dueOn: FAR_OFF }] });
    expect(await lines({ view: 'late' })).toEqual([]);
    await answer(done.visit.id, 'accepted');
    await server.seed({ publishedPlans: [{ ...published.plan, withdrawn: true }] });
    await server.seed({
      stores: [{ ...done.store, code: 'X' }],
      planograms: [{ ...overfull.planogram, deleted: true }],
    });
    expect(await lines()).toEqual(['X Breakfast accepted']);

    await server.seed({ stores: [{ ...done.store, deleted: true }] });
    expect(await lines()).toEqual([]);
  });

  test('a product that keeps its size has no planogram counted again', async () => {
    await review();
    const { db } = await server.storageOf();
    const versions = () => db.selectFrom('review_stores').select('version').orderBy('store_id').execute();
    const before = await versions();
    await server.seed({ products: [{ ...published.product, name: 'Rolled oats' }] });
    await review();
    expect(await versions()).toEqual(before);
  });

  test('a later check neither hides a reset that awaits an answer, nor is lost behind it', async () => {
    const opening = {
      storeId: done.store.id,
      assignmentId: null,
      kind: 'check',
      finishedAt: `${FAR_OFF}T09:00:00.000Z`,
    } as const;
    const check = newVisit(randomUUID(), new Date(), { ...opening, planogramId: done.planogram.id });
    await server.seed({ visits: [check, newVisit(randomUUID(), new Date(), { ...opening, planogramId: null })] });
    const awaiting = async () => (await review({ view: 'toReview' })).rows.map(({ name, visit }) => name && visit?.id);

    expect(await awaiting()).toEqual([done.visit.id, '']);
    await answer(done.visit.id, 'accepted');
    expect(await awaiting()).toEqual(['', check.id]);
  });

  test('each finding at large, and the visit of a deleted planogram, waits for an answer of its own', async () => {
    const [ofDeleted, earlier, later] = [overfull.planogram.id, null, null].map((planogramId, at) =>
      newVisit(randomUUID(), new Date(), {
        storeId: done.store.id,
        planogramId,
        assignmentId: null,
        kind: 'check',
        finishedAt: `${FAR_OFF}T0${at}:00:00.000Z`,
      }),
    );
    await server.seed({
      visits: [ofDeleted, earlier, later],
      findings: [aFinding(ofDeleted.id)],
      planograms: [{ ...overfull.planogram, deleted: true }],
    });
    await answer(done.visit.id, 'accepted');
    const awaiting = async () => (await review({ view: 'toReview' })).rows.map(({ visit }) => visit?.id);

    for (const { id } of [later, earlier]) {
      expect(await awaiting()).toEqual([id]);
      await answer(id, 'accepted');
    }
    expect(await awaiting()).toEqual([ofDeleted.id]);
    const { detail } = (await get('/detail', { storeId: done.store.id, id: 'store' })).body;
    expect(detail).toMatchObject({ visit: { id: ofDeleted.id }, findings: [{ kind: 'outOfStock' }], shelf: null });
    await answer(ofDeleted.id, 'accepted');
    expect(await awaiting()).toEqual([]);
  });

  test('a visit comes with both plans and its photos, and its shelf is drawn as it was left', async () => {
    await manager.upload(uploadForm({ parentType: 'position', parentId: done.position.id }, aJpeg()));
    await review();
    const detail = async (id = done.planogram.id) => (await get('/detail', { storeId: done.store.id, id })).body.detail;

    const found = compareShelf(await detail());
    expect(found).toMatchObject({ hasChanged: false, differences: [{ kind: 'facings', to: { facingsWide: 3 } }] });
    expect([...found.photos.keys()]).toEqual([1]);
    expect(mayReturn(await detail())).toBe(true);
    expect((await detail(done.assignment.id)).visit.id).toBe(done.visit.id);
    expect(await detail(randomUUID())).toBeNull();

    const position = await server.row('positions', done.position.id);
    const [{ row: wider }] = (await manager.push([edit('positions', position, { facingsWide: 5 })])).results;
    const other = aProduct();
    const added = aPosition({ fixtureId: done.fixture.id, productId: other.id });
    const later = [deletion('positions', wider!), creation('products', other), creation('positions', added)];
    expect(outcomes(await manager.push(later))).toEqual(['ok', 'ok', 'ok']);
    const left = compareShelf(await detail());
    expect(left).toMatchObject({ isAsFound: true, hasChanged: true, marks: found.differences });
    expect([...left.shelf!.rows.positions.values()]).toMatchObject([{ id: position.id, facingsWide: 3 }]);

    const withoutHistory = compareShelf({ ...(await detail()), asFound: null });
    expect(withoutHistory).toMatchObject({ isAsFound: false, hasChanged: true, differences: found.differences });
  });

  test('a visit that arrives late is drawn without a colleague’s later edit, and compared if it could not compare', async () => {
    const visitor = await server.signIn({ role: 'field' });
    const { updatedAt } = await server.row('positions', done.position.id);
    const visit = { ...done.visit, id: randomUUID(), kind: 'check', finishedAt: updatedAt, differences: null };
    await eventually(() => expect(Date.now()).toBeGreaterThan(Date.parse(updatedAt)));
    await manager.push([edit('positions', { id: done.position.id, updatedAt }, { facingsWide: 9 })]);
    await visitor.push([creation('visits', visit)]);
    await review();

    const query = { storeId: done.store.id, id: done.planogram.id, visitId: visit.id };
    expect(compareShelf((await get('/detail', query)).body.detail)).toMatchObject({
      isAsFound: true,
      differences: [{ kind: 'facings', to: { facingsWide: 3 } }],
    });
  });

  test('every check waits for an answer of its own, also behind a later one that has its answer', async () => {
    const checks = [0, 1, 2].map((at) =>
      newVisit(randomUUID(), new Date(), {
        storeId: done.store.id,
        planogramId: overfull.planogram.id,
        assignmentId: null,
        kind: 'check',
        finishedAt: `${FAR_OFF}T0${at}:00:00.000Z`,
      }),
    );
    await server.seed({ visits: checks });
    await answer(checks[2].id, 'returned');

    const filter = { view: 'toReview', search: 'creme' };
    expect(await review(filter)).toMatchObject({
      rows: [{ state: 'returned', visit: { id: checks[1].id }, alsoAwaiting: [checks[0].id] }],
      awaiting: 2,
    });
    expect((await get('/awaiting', filter)).body.rows).toEqual([
      { store: { id: done.store.id }, id: overfull.planogram.id, visitIds: [checks[1].id, checks[0].id] },
    ]);
    for (const { id } of checks.slice(0, 2)) await answer(id, 'accepted');
    expect(await lines(filter)).toEqual([]);
  });

  test('keeps to managers and to their workspace', async () => {
    await review();
    const [field, stranger] = [await server.signIn({ role: 'field' }), await server.signIn({ workspace: 'Other' })];
    const query = { storeId: done.store.id, id: done.planogram.id };
    for (const path of ['', '/awaiting', '/detail', '/export']) {
      expect((await get(path, query, field)).status).toBe(403);
      expect((await get(path, query, server.anonymous)).status).toBe(401);
    }
    expect(await review({}, stranger)).toMatchObject({ rows: [], plans: [] });
    expect((await get('/detail', query, stranger)).body.detail).toBeNull();
    expect((await get('/export', query, stranger)).body.rows).toEqual([]);
  });

  test('catches up unasked, and agrees across two servers, a restart and a restore', async () => {
    await manager.pull();
    await eventually(async () => expect(await isBehind(await server.storageOf())).toBe(false));
    const before = await lines();
    const backup = join(server.dataDir, 'backup');
    await backUp(await server.storageOf(), backup);

    const second = await command.serve(server);
    try {
      const other = httpClient(second.url, manager.token);
      await review({}, other);
      const planograms = Array.from({ length: 300 }, (_, at) => aPlanogram({ storeId: late.store.id, name: `A${at}` }));
      await server.seed({ planograms });
      const [here, there] = await Promise.all([review(), review({}, other)]);
      expect(here.counts.all).toBe(303);
      expect(there).toEqual(here);
    } finally {
      await second.stop();
    }

    await server.stop();
    await withStorage(server, (storage) => restore(storage, backup, { overwrite: true }));
    await server.start();
    manager = await server.signIn({ email: 'later@example.com' });
    expect(await lines()).toEqual(before);
    await server.seed({ planograms: [aPlanogram({ storeId: late.store.id, name: 'Tea' })] });
    expect(await lines({ search: 'tea' })).toEqual(['N12 Tea edited']);
  });

  test('lists and exports every row once, over several pages', async () => {
    const stores = [aStore(), aStore(), aStore()];
    const planograms = stores.flatMap(({ id }) => Array.from({ length: 1001 }, () => aPlanogram({ storeId: id })));
    await server.seed({ stores, planograms });
    await review();
    const first = (await get('/export')).body;
    const second = (await get('/export', { after: first.next })).body;
    expect(second.next).toBeNull();
    expect(first.rows.length + second.rows.length).toBe(3006);
    expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(3006);

    const http = new HttpClient({ baseUrl: server.url, token: manager.token });
    const { rows } = await fetchReview(http, { ...reviewQuery.parse({ today: '2030-01-01' }), limit: 3200 });
    expect(new Set(rows.map(({ id }) => id)).size).toBe(3006);
  });

  test('the command exports visits with names, while no server runs', async () => {
    await manager.call('PATCH', `/users/${manager.user.id}`, { name: '=Night shift' });
    await manager.push([
      creation('visits', { ...done.visit, id: randomUUID(), finishedAt: `${FAR_OFF}T09:00:00.000Z` } as never),
    ]);
    await server.stop();
    const file = join(server.dataDir, 'visits.csv');

    expect(await command.run(server, ['export', 'visits', file, '--store', 'n2'])).toMatchObject({ code: 0 });

    expect(Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Store: 'North 2', State: 'done', 'Visited by': "'=Night shift", 'What differs': 'Oat flakes: facings 5 → 3' },
      { Planogram: 'Crème', State: 'edited', Overflows: '1' },
    ]);
  });
});

test('a database of the first release is summarised after its upgrade', async () => {
  const server = await startTestServer();
  try {
    await server.stop();
    copyFileSync(join(__dirname, '../support/released/server-1.db'), join(server.dataDir, 'planogram.db'));
    await server.start();
    const manager = await server.signIn({ email: 'new@example.com' });
    await eventually(async () =>
      expect((await manager.call('GET', '/reports/review?today=2030-01-01')).body.rows).toMatchObject([
        { store: { name: 'North 12' }, state: 'edited', overflows: 0 },
      ]),
    );
  } finally {
    await server.close();
  }
});

test('the summaries that 1.2.0 stored are made again, though no row has changed', async () => {
  const server = await startTestServer();
  try {
    await server.stop();
    const file = join(server.dataDir, 'planogram.db');
    copyFileSync(join(__dirname, '../support/released/1.2.0/planogram.db'), file);
    new Database(file)
      .exec(
        `delete from review_stale; delete from review_progress; delete from review_stores;
        insert into review_progress select id, stamp from workspaces;
        insert into review_stores select workspace_id, id, 'old', '{}' from synced_rows where table_name = 'stores'`,
      )
      .close();
    await server.start();
    const workspace = await server.storageOf();
    const versions = async () =>
      (await workspace.db.selectFrom('review_stores').select('version').execute()).map(({ version }) => version);
    expect(await versions()).toContain('old');
    await catchUp(workspace);
    expect(await versions()).not.toContain('old');
  } finally {
    await server.close();
  }
});
