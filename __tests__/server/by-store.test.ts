import { creation, deletion, edit, grouped, outcomes } from '@/__tests__/support/changes';
import { aPosition, aProduct, aRowOf, aRule, aStockedShelf } from '@/__tests__/support/rows';
import { ENGINES, startTestServer, type TestClient, type TestServer } from '@/__tests__/support/server';

describe.each(ENGINES)('sync by store on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient;
  let limited: TestClient;
  const [north, south] = [aStockedShelf(), aStockedShelf()];
  const get = async (client: TestClient, path: string) => (await client.call('GET', path)).body;
  const idsOf = (rows) => rows.map(({ id }) => id);

  beforeEach(async () => {
    server = await startTestServer({ engine });
    for (const { tables } of [north, south]) await server.seed(tables);
    manager = await server.signIn();
    limited = await server.signIn({ role: 'field', storeIds: [north.store.id] });
  });
  afterEach(() => server.close());

  test("a pull by stores pages through the shared rows and theirs, and ends at the workspace's stamp", async () => {
    await server.seed({ positions: [{ ...south.position, facingsWide: 2 }] });
    const pulled: string[] = [];
    let page = { cursor: '', hasMore: true, planogramCounts: {}, tables: { positions: [], stores: [] } };
    while (page.hasMore) {
      page = await get(manager, `/sync/pull?limit=2&stores=${north.store.id}&since=${page.cursor}`);
      pulled.push(...idsOf(page.tables.stores), ...idsOf(page.tables.positions));
    }
    expect(pulled).toEqual([north.store.id, north.position.id, south.store.id]);
    expect(page.cursor).toBe((await server.row('positions', south.position.id)).updatedAt);
    const { body } = await manager.call('POST', '/sync/pull', { stores: [], tables: ['stores'] });
    expect([body.tables.products, body.planogramCounts]).toEqual([[], { [north.store.id]: 1, [south.store.id]: 1 }]);
  });

  test('a snapshot holds the live rows of a planogram, and on request its products', async () => {
    await server.seed({
      positions: [aPosition({ fixtureId: north.fixture.id, productId: south.product.id, deleted: true })],
    });
    const { tables } = await get(manager, `/sync/planograms?ids=${north.planogram.id}&live=true&placed=true`);
    expect([tables.planograms, tables.fixtures, tables.positions, tables.products].map(idsOf)).toEqual(
      [north.planogram, north.fixture, north.position, north.product].map(({ id }) => [id]),
    );
  });

  test('a snapshot answers only the planograms that fit its limit, and a page of large rows ends early', async () => {
    const both = `/sync/planograms?ids=${north.planogram.id},${south.planogram.id}`;
    expect((await get(manager, `${both}&limit=1`)).ids).toEqual([north.planogram.id]);
    expect((await get(manager, both)).tables.planograms).toHaveLength(2);

    const visit = {
      storeId: north.store.id,
      planogramId: north.planogram.id,
      kind: 'reset',
      startedAt: new Date().toISOString(),
    } as const;
    await server.seed({ visits: [1, 2, 3].map(() => aRowOf('visits', { ...visit, steps: ' '.repeat(5_000_000) })) });
    const page = await get(limited, '/sync/pull?tables=visits&limit=100');
    expect([page.tables.visits.length, page.hasMore]).toEqual([2, true]);
  });

  test('a limited user can neither read nor write another store, whatever they ask', async () => {
    expect(idsOf((await limited.pull()).tables.positions)).toEqual([north.position.id]);
    expect(await get(limited, `/sync/pull?stores=${south.store.id}`)).toMatchObject({
      denied: [south.store.id],
      tables: { positions: [] },
    });
    expect((await get(limited, `/sync/planograms?ids=${south.planogram.id}&placed=true`)).tables).toMatchObject({
      positions: [],
      products: [],
    });
    expect(await get(limited, `/catalogue/uses/${south.product.id}`)).toEqual({ uses: [], hasMore: false });
    expect((await get(manager, `/catalogue/uses/${south.product.id}`)).uses).toMatchObject([
      { planogramName: 'Breakfast' },
    ]);

    const theirs = await server.row('positions', south.position.id);
    const reply = await limited.push([
      edit('positions', theirs, { facingsWide: 2 }),
      edit('positions', theirs, { xCm: 5 }, { incidental: { xCm: 0, fixtureId: south.fixture.id } }),
      creation('positions', aPosition({ fixtureId: south.fixture.id, productId: south.product.id })),
      ...grouped(creation('highlightRules', aRule({ name: '' })), deletion('positions', theirs)),
    ]);
    expect(outcomes(reply)).toEqual(['forbidden', 'forbidden', 'forbidden', 'invalid', 'forbidden']);
    expect(reply.results.map(({ row }) => row)).toEqual(Array(5).fill(null));
  });

  test('a published layout is open only to the stores that are to set it, and is not sent back by a push', async () => {
    const plan = aRowOf('publishedPlans', {
      sourceId: south.planogram.id,
      number: 1,
      name: 'Spring',
      dueOn: '2030-01-01',
    });
    const layout = { ...aRowOf('publishedLayouts', { layout: ' '.repeat(30_000) }), id: plan.id };
    const assign = ({ store }) =>
      server.seed({ assignments: [aRowOf('assignments', { storeId: store.id, planId: plan.id })] });
    const layouts = async () => (await get(limited, `/sync/planograms?ids=${plan.id}`)).tables.publishedLayouts.length;
    await server.seed({ publishedPlans: [plan], publishedLayouts: [layout] });
    await assign(south);
    expect(await layouts()).toBe(0);
    expect((await limited.push([deletion('publishedLayouts', layout)])).results[0]).not.toHaveProperty('row');
    await assign(north);
    expect(await layouts()).toBe(1);
  });

  test('a limited user gets only the published plans of their stores, also of one that they gain later', async () => {
    const plans = ['For north', 'For south'].map((name) =>
      aRowOf('publishedPlans', { sourceId: south.planogram.id, number: 1, name, dueOn: '2030-01-01' }),
    );
    const assignments = [north, south].map(({ store }, at) =>
      aRowOf('assignments', { storeId: store.id, planId: plans[at].id }),
    );
    await server.seed({ publishedPlans: plans, assignments });
    const names = async (query: string) =>
      (await get(limited, `/sync/pull?${query}`)).tables.publishedPlans.map(({ name }) => name);
    for (const query of ['', 'stores=none', `stores=${south.store.id}&limit=100`])
      expect(await names(query)).toEqual(['For north']);

    await manager.call('PATCH', `/users/${limited.user.id}`, { storeIds: [north.store.id, south.store.id] });
    expect(await names(`stores=${south.store.id}&tables=assignments`)).toEqual(['For south']);
  });

  test('no row moves to another store or planogram', async () => {
    const reply = await manager.push([
      edit('planograms', await server.row('planograms', north.planogram.id), { storeId: south.store.id }),
      edit('positions', await server.row('positions', north.position.id), { fixtureId: south.fixture.id }),
    ]);
    expect(outcomes(reply)).toEqual(['invalid', 'invalid']);
  });

  test('a wait is woken by its own store and not by another', async () => {
    const { cursor } = await manager.pull();
    await get(manager, '/sync/wait');
    const woken: string[] = [];
    const waits = [north, south].map(({ store }) =>
      get(manager, `/sync/wait?since=${cursor}&stores=${store.id}`).then(
        ({ changed }) => changed && woken.push(store.id),
      ),
    );
    await server.seed({ positions: [south.position] });
    await waits[1];
    await manager.pull();
    expect(woken).toEqual([south.store.id]);
    await server.seed({ products: [aProduct()] });
    await waits[0];
    expect(woken).toHaveLength(2);
  });

  test('making room changes no other field, and a brief reply does not repeat what was sent', async () => {
    const seen = await server.row('positions', north.position.id);
    const incidental = { xCm: 0, facingsWide: 1, fixtureId: north.fixture.id };
    await limited.push([edit('positions', seen, { xCm: 5, facingsWide: 9 }, { incidental })]);
    const moved = await server.row('positions', seen.id);
    expect(moved).toMatchObject({ xCm: 5, facingsWide: 1, updatedBy: null, editedAt: seen.editedAt });

    const { body } = await limited.call('POST', '/sync/push', {
      brief: true,
      changes: [edit('positions', moved, { facingsHigh: 2 })],
    });
    const [{ row, set }] = body.results;
    expect([row, 'facingsHigh' in set]).toEqual([undefined, false]);
    expect({ ...moved, facingsHigh: 2, ...set }).toEqual(await server.row('positions', seen.id));
  });
});
