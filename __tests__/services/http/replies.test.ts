import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';

import { openDevice } from '../../support/device';
import { aStockedShelf } from '../../support/rows';
import { startTestServer, type TestServer } from '../../support/server';

/** Returns true if it dealt with the request itself. */
type Meddler = (response: ServerResponse, body: string) => boolean;

const answer = (response: ServerResponse, status: number, body = '<html></html>', headers = {}) =>
  Boolean(response.writeHead(status, headers).end(body));

let server: TestServer;
let client: Awaited<ReturnType<TestServer['signIn']>>;
let meddle: Meddler;

const proxy = createServer(async (request, response) => {
  const body = await text(request.headers['content-encoding'] ? request.pipe(createGunzip()) : request);
  if (meddle(response, body)) return;
  const reply = await client.call(request.method ?? '', request.url ?? '', body ? JSON.parse(body) : undefined);
  answer(response, reply.status, JSON.stringify(reply.body));
});

beforeAll(async () => {
  server = await startTestServer();
  client = await server.signIn();
  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve));
});

afterAll(async () => {
  proxy.closeAllConnections();
  proxy.close();
  await server.close();
});

/** A device behind the proxy, with one edit pending. */
async function withPendingEdit() {
  meddle = () => false;
  const shelf = aStockedShelf();
  await server.seed(shelf.tables);
  const options = { baseUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, timeoutMs: 60_000 };
  const me = await openDevice(createSyncApi(new HttpClient(options)), client.user.id);
  await me.sync();
  await me.edit('positions', shelf.position.id, { facingsWide: 2 });
  return { me, options, ...shelf };
}

it.each<[string, Meddler, object, number]>([
  ['a dropped connection', (response) => Boolean(response.destroy()), { reason: 'offline' }, 0],
  ["a portal's page", (response) => answer(response, 200), { reason: 'offline' }, 0],
  ['JSON of another shape', (response) => answer(response, 200, '{"results":[],"head":""}'), { reason: 'offline' }, 0],
  ['no reply in time', () => true, { reason: 'busy' }, 1],
  ['408', (response) => answer(response, 408), { reason: 'busy' }, 1],
  ['429', (response) => answer(response, 429, '', { 'retry-after': '7' }), { reason: 'busy', retryAfterMs: 7000 }, 1],
  [
    'a Retry-After of a week',
    (response) => answer(response, 429, '', { 'retry-after': '604800' }),
    { retryAfterMs: 3_600_000 },
    1,
  ],
  ['503', (response) => answer(response, 503), { reason: 'busy' }, 1],
  ['401', (response) => answer(response, 401), { reason: 'signIn' }, 0],
  ["a proxy's 400", (response) => answer(response, 400), { reason: 'refused' }, 0],
  [
    '403',
    (response) => answer(response, 403, '{"error":"x","message":"No."}'),
    { reason: 'refused', message: 'No.' },
    0,
  ],
])('keeps the queue and the cursor after %s', async (name, meddler, waiting, attempts) => {
  const { me, options, position } = await withPendingEdit();
  const { cursor } = me.database.journal.checkpoint;
  meddle = meddler;
  if (name === 'no reply in time') options.timeoutMs = 50;
  await me.sync();
  expect(me.state().waiting).toMatchObject(waiting);
  const restarted = await me.reopen();
  expect(await restarted.pending()).toMatchObject([{ attempts }]);
  expect(restarted.database.journal.checkpoint.cursor).toBe(cursor);

  meddle = () => false;
  options.timeoutMs = 60_000;
  await restarted.sync();
  expect([(await server.row('positions', position.id)).facingsWide, restarted.counts()]).toEqual([2, [0, 0]]);
});

it.each<[string, Meddler]>([
  ['answers 413', (response) => answer(response, 413)],
  ['hangs up', (response) => Boolean(response.destroy())],
])('gets 1,000 edits past a proxy that %s over 20 kB', async (_name, refuse) => {
  const { me, position } = await withPendingEdit();
  for (let xCm = 1; xCm < 1000; xCm++) await me.edit('positions', position.id, { xCm });
  meddle = (response, body) => body.length > 20_000 && refuse(response, body);
  for (let tries = 0; tries < 100 && me.counts()[0] > 0; tries++) await me.sync();
  expect([(await server.row('positions', position.id)).xCm, me.counts()]).toEqual([999, [0, 0]]);
});

it.each([
  [400, 'invalid'],
  [422, 'invalid'],
  [413, 'too_large'],
])('sets aside the one action that gets a %i, and sends the rest', async (status, reason) => {
  const { me, position, fixture, planogram } = await withPendingEdit();
  await me.edit('planograms', planogram.id, { name: 'Poison' });
  await me.edit('fixtures', fixture.id, { yCm: 66 });
  meddle = (response, body) => body.includes('Poison') && answer(response, status, '{"error":"x","message":"Not so."}');
  await me.sync();
  expect(await me.conflicts()).toMatchObject([{ reason, message: 'Not so.', item: { id: planogram.id } }]);
  expect((await server.row('positions', position.id)).facingsWide).toBe(2);
  expect((await server.row('fixtures', fixture.id)).yCm).toBe(66);
});
