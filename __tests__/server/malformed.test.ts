import { creation } from '@/__tests__/support/changes';
import { aRule } from '@/__tests__/support/rows';
import { ENGINES, startTestServer, type TestClient, type TestServer } from '@/__tests__/support/server';
import { MAX_CHANGES_PER_PUSH, MAX_PUSH_BYTES } from '@/domain/protocol/wire';

describe.each(ENGINES)('malformed requests on %s', (engine) => {
  let server: TestServer;
  let client: TestClient;
  const good = creation('highlightRules', aRule());
  const withBad = (fields: object) => JSON.stringify({ changes: [good, { ...good, id: 'other', ...fields }] });

  beforeAll(async () => {
    server = await startTestServer({ engine });
    client = await server.signIn();
  });
  afterEach(async () => expect(await server.liveRows('highlightRules')).toEqual([]));
  afterAll(() => server.close());

  test.each([
    ['no body', () => '', 400, 'object'],
    ['cut-off JSON', () => '{"changes":[', 400, 'JSON'],
    ['no list', () => '{"changes":{}}', 400, 'changes'],
    ['a null change', () => JSON.stringify({ changes: [good, null] }), 400, 'changes.1'],
    ['an unknown table', () => withBad({ table: 'accounts' }), 400, 'changes.1.table'],
    ['an unknown op', () => withBad({ op: 'merge' }), 400, 'changes.1.op'],
    ['a row id that is no UUID', () => withBad({ rowId: '1' }), 400, 'changes.1.rowId'],
    ['a list as payload', () => withBad({ payload: [] }), 400, 'changes.1.payload'],
    [
      'a base that is no time',
      () => withBad({ baseUpdatedAt: '2030-02-30T00:00:00Z' }),
      400,
      'changes.1.baseUpdatedAt',
    ],
    ['a NUL in an id', () => withBad({ id: 'a\0' }), 400, 'changes.1.id'],
    ['too many changes', () => JSON.stringify({ changes: Array(MAX_CHANGES_PER_PUSH + 1).fill(good) }), 413, '20000'],
    ['too many bytes', () => withBad({ padding: 'x'.repeat(MAX_PUSH_BYTES) }), 413, String(MAX_PUSH_BYTES)],
  ])('a push with %s is refused whole, by name', async (_name, body, status, words) => {
    const headers = { 'content-type': 'application/json', connection: 'keep-alive' };
    const response = await client.send('/sync/push', { method: 'POST', headers, body: body() });
    expect([response.status, await response.json()]).toEqual([
      status,
      { error: expect.any(String), message: expect.stringContaining(words) },
    ]);
  });

  test.each([
    ['/sync/pull?since=yesterday', 400, 'since'],
    ['/sync/pull?limit=0', 400, 'limit'],
    ['/sync/pull?limit=20001', 400, '20000'],
    ['/sync/pull?limit=1&limit=2', 400, 'limit'],
    ['/sync/pull?head=%00', 400, 'head'],
    ['/sync/wait?since=1', 400, 'since'],
    ['/sync/nothing', 404, 'address'],
    ['/attachments/%00', 404, 'UUID'],
    ['/attachments/%E0', 400, 'url'],
  ])('GET %s', async (path, status, words) => {
    expect(await client.call('GET', path)).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
  });

  test.each([[{}], [{ email: 'a\0@example.com', password: 'x' }], [{ email: 'a@example.com', password: 1 }], [null]])(
    'sign-in with %j',
    async (body) => expect((await server.anonymous.call('POST', '/auth/login', body)).status).toBe(400),
  );
});
