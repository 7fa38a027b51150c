import { edit } from '@/__tests__/support/changes';
import { aProduct, aRule, aStockedShelf } from '@/__tests__/support/rows';
import {
  ENGINES,
  openDirectServer,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import { MAX_ROWS_IN_UNPAGED_PULL, type PullReply } from '@/domain/protocol/wire';
import { TABLE_NAMES, type StampedRow } from '@/domain/rows';

const rowsOf = (page: PullReply) => Object.values(page.tables).flat() as StampedRow[];

describe.each(ENGINES)('pull and wait on %s', (engine) => {
  let server: TestServer;
  let client: TestClient;
  let time: number;
  const { tables, position } = aStockedShelf();

  beforeEach(async () => {
    time = Date.UTC(2030, 0, 1);
    server = await startTestServer({ engine, now: () => time, trustProxy: 'loopback' });
    client = await server.signIn();
    await server.seed(tables);
  });
  afterEach(() => server.close());

  test('pages through every table in one order, and says how much follows the first page', async () => {
    const first = await client.pull({ limit: 3 });
    expect(Object.keys(first.tables)).toEqual(TABLE_NAMES);
    expect(first).toMatchObject({ hasMore: true, remaining: 4, cursor: first.tables.products[0].updatedAt });
    const second = await client.pull({ since: first.cursor, limit: 4, head: first.head });
    expect(second.hasMore).toBe(false);
    expect([...rowsOf(first), ...rowsOf(second)]).toEqual(rowsOf(await client.pull()));

    const last = await client.pull({ since: second.cursor, limit: 4 });
    expect([rowsOf(last), last.cursor, last.hasMore]).toEqual([[], second.cursor, false]);
  });

  test('a row that changes between pages comes again', async () => {
    const first = await client.pull({ limit: 3 });
    await client.push([edit('stores', first.tables.stores[0], { city: 'York' })]);
    expect((await client.pull({ since: first.cursor })).tables.stores).toMatchObject([{ city: 'York' }]);
  });

  test("no row is missed when the server's clock steps back", async () => {
    const { cursor } = await client.pull();
    time -= 86_400_000;
    await server.seed({ highlightRules: [aRule()] });
    expect((await client.pull({ since: cursor })).tables.highlightRules).toHaveLength(1);
  });

  test.each(['br', 'gzip'])('a large reply to another machine is compressed with %s', async (encoding) => {
    await server.seed({ products: Array.from({ length: 100 }, () => aProduct()) });
    const headers = { 'accept-encoding': encoding, 'x-forwarded-for': '203.0.113.5' };
    const reply = await client.call('GET', '/sync/pull', undefined, headers);
    expect([reply.headers.get('content-encoding'), reply.headers.get('cache-control')]).toEqual([encoding, 'no-store']);
    expect(reply.body).toEqual(await client.pull());
  });

  test('wait answers for news that is already there, and wakes a whole crowd for a commit', async () => {
    expect((await client.call('GET', '/sync/wait')).body).toEqual({ changed: true });
    const { cursor } = await client.pull();
    const crowd = Array.from({ length: 50 }, () => client.call('GET', `/sync/wait?since=${cursor}`));
    await client.push([edit('positions', await server.row('positions', position.id), { facingsWide: 2 })]);
    expect((await Promise.all(crowd)).map((reply) => reply.body.changed)).toEqual(Array(50).fill(true));
  });

  test('wait ends without news after its time, whatever another workspace does', async () => {
    const waiting = client.call('GET', `/sync/wait?since=${(await client.pull()).cursor}`);
    time += 1000;
    await server.seed({ highlightRules: [aRule()] }, 'Other');
    expect((await waiting).body).toEqual({ changed: false });
  });
});

test('a pull without a limit is refused past its size, and one with a limit is not', async () => {
  const server = await openDirectServer();
  await server.seed({ highlightRules: Array.from({ length: MAX_ROWS_IN_UNPAGED_PULL + 1 }, () => aRule()) });
  await expect(server.pull()).rejects.toMatchObject({ status: 400, code: 'limit_needed' });
  const { cursor, remaining } = await server.pull({ limit: 1 });
  expect(remaining).toBe(MAX_ROWS_IN_UNPAGED_PULL);
  expect((await server.pull({ since: cursor })).tables.highlightRules).toHaveLength(MAX_ROWS_IN_UNPAGED_PULL);
  await server.close();
});
