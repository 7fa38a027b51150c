import { creation } from '@/__tests__/support/changes';
import { aRule } from '@/__tests__/support/rows';
import { eventually, startTestServer, type TestServer } from '@/__tests__/support/server';
import { startSlowLink } from '@/__tests__/support/slow-link';
import type { PullReply, PushReply } from '@/domain/protocol/wire';
import { HttpClient, type HttpRequest } from '@/services/http/http-client.service';

const SILENCE_MS = 1500;

let server: TestServer;
let link: Awaited<ReturnType<typeof startSlowLink>>;
let http: HttpClient;

const rules = (length: number) => Array.from({ length }, (_, at) => aRule({ name: `Crème ${at} 🍓` }));
const pull = (more: Partial<HttpRequest> = {}) =>
  http.request<PullReply>({ method: 'GET', path: '/sync/pull', ...more });
const push = (count: number, more: Partial<HttpRequest> = {}) => {
  const body = { changes: rules(count).map((rule) => creation('highlightRules', rule)) };
  return http.request<PushReply>({ method: 'POST', path: '/sync/push', body, ...more });
};

beforeEach(async () => {
  server = await startTestServer();
  link = await startSlowLink(server.url);
  http = new HttpClient({ baseUrl: link.url, token: (await server.signIn()).token, timeoutMs: SILENCE_MS });
});

afterEach(async () => {
  link.close();
  await server.close();
});

it('waits for a reply that keeps coming', async () => {
  await server.seed({ highlightRules: rules(1000) });
  await pull();
  link.rates.down = link.carried.down / 3;
  const startedAt = Date.now();
  const reply = await pull();
  expect(reply.tables.highlightRules).toHaveLength(1000);
  expect(Date.now() - startedAt).toBeGreaterThan(SILENCE_MS);
});

it('waits for a body that the system took at once and sends slowly', async () => {
  link.rates.up = 10_000;
  const startedAt = Date.now();
  expect((await push(100)).results).toHaveLength(100);
  expect(Date.now() - startedAt).toBeGreaterThan(SILENCE_MS);
});

it('gives up on a reply that stops half-way, however large the request was', async () => {
  link.rates.down = 20_000;
  const failure = push(3000).catch((error) => error);
  await eventually(() => expect(link.carried.down).toBeGreaterThan(5000));
  link.rates.down = 0;
  expect(await failure).toMatchObject({ kind: 'timeout' });
});

it('gives up on a link that carries nothing', async () => {
  link.rates.up = 0;
  await expect(push(1)).rejects.toMatchObject({ kind: 'timeout' });
});

it('compresses a large body only when told that the server takes it', async () => {
  await push(2000);
  const plain = link.carried.up;
  expect(plain).toBeGreaterThan(JSON.stringify(rules(2000).map((rule) => creation('highlightRules', rule))).length);
  await push(2000, { compress: true });
  expect(link.carried.up - plain).toBeLessThan(plain / 3);
  expect((await server.liveRows('highlightRules')).filter(({ name }) => name === 'Crème 1999 🍓')).toHaveLength(2);
});

it('sends nothing for a call that was cancelled while its body was compressed', async () => {
  const controller = new AbortController();
  const call = push(2000, { compress: true, signal: controller.signal });
  controller.abort();
  await expect(call).rejects.toMatchObject({ kind: 'offline' });
  expect(link.carried.up).toBe(0);
});
