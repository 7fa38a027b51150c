import { aStockedShelf } from '@/__tests__/support/rows';
import { ENGINES, httpClient, PASSWORD, startTestServer, type TestServer } from '@/__tests__/support/server';

describe.each(ENGINES)('a client that sends only the basic fields, on %s', (engine) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ engine });
  });
  afterAll(() => server.close());

  test('signs in, pushes whole rows, pulls, meets a conflict and applies its own version', async () => {
    const { email } = await server.addUser();
    const login = await server.anonymous.call('POST', '/auth/login', { email, password: PASSWORD });
    expect(login.body.user).toMatchObject({
      email,
      role: 'manager',
      singleStoreId: null,
      workspaceId: expect.any(String),
    });
    const { call } = httpClient(server.url, login.body.token);
    const push = async (...changes) => (await call('POST', '/sync/push', { changes })).body.results;
    const upsert = (table, row, baseUpdatedAt) => ({ table, rowId: row.id, op: 'upsert', payload: row, baseUpdatedAt });

    const { tables, position } = aStockedShelf();
    const created = await push(...Object.entries(tables).map(([table, [row]]) => upsert(table, row, null)));
    expect(created.map((result) => result.status)).toEqual(Array(6).fill('ok'));

    const pulled = (await call('GET', '/sync/pull?since=1970-01-01T00:00:00Z')).body.tables;
    const [seen] = pulled.positions;
    expect(seen).toEqual({
      ...position,
      updatedAt: expect.any(String),
      editedAt: expect.any(String),
      updatedBy: login.body.user.id,
    });
    expect(pulled.planograms[0].version).toBe(1);

    await push(upsert('positions', { ...seen, facingsWide: 2 }, seen.updatedAt));
    const [conflict] = await push(upsert('positions', { ...seen, facingsWide: 5 }, seen.updatedAt));
    expect(conflict).toMatchObject({ status: 'conflict', row: { facingsWide: 2 } });

    const [mine] = await push(upsert('positions', { ...seen, facingsWide: 5 }, conflict.row.updatedAt));
    expect(mine).toMatchObject({ status: 'ok', row: { facingsWide: 5 } });

    await push({ table: 'positions', rowId: seen.id, op: 'delete', baseUpdatedAt: mine.row.updatedAt });
    const later = (await call('GET', `/sync/pull?since=${seen.updatedAt}`)).body.tables;
    expect(later).toMatchObject({ stores: [], positions: [{ id: seen.id, deleted: true }] });
  });

  test("does not take two devices' row numbers for the same change", async () => {
    const client = await server.signIn();
    const { tables, position } = aStockedShelf();
    await server.seed(tables);
    for (const facingsWide of [2, 3]) {
      const baseUpdatedAt = (await server.row('positions', position.id)).updatedAt;
      const change = {
        id: 1,
        table: 'positions',
        rowId: position.id,
        op: 'upsert',
        payload: { facingsWide },
        baseUpdatedAt,
      };
      await client.call('POST', '/sync/push', { changes: [{ ...change, createdAt: baseUpdatedAt, attempts: 0 }] });
    }
    expect(await server.row('positions', position.id)).toMatchObject({ facingsWide: 3 });
  });
});
