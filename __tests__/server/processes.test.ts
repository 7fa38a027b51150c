import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { creation, grouped, outcomes } from '@/__tests__/support/changes';
import { buildCommand } from '@/__tests__/support/command';
import { anMp4, mediaFiles } from '@/__tests__/support/files';
import { aRule, aStockedShelf } from '@/__tests__/support/rows';
import {
  ENGINES,
  eventually,
  httpClient,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import type { Change, ChangeResult } from '@/domain/protocol/wire';
import { MEGABYTE } from '@/domain/rows';
import { writeRows } from '@/server/storage/locked-clock';

const command = buildCommand();
afterAll(command.remove);

const anAction = () => grouped(...[1, 2, 3].map(() => creation('highlightRules', aRule())));

describe.each(ENGINES)('server processes on %s', (engine) => {
  let server: TestServer;
  let client: TestClient;
  let running: Awaited<ReturnType<typeof command.serve>>[];
  const serve = async () => {
    const started = await command.serve(server);
    running.push(started);
    return { ...started, ...httpClient(started.url, client.token) };
  };

  beforeEach(async () => {
    running = [];
    server = await startTestServer({ engine });
    client = await server.signIn();
  });
  afterEach(async () => {
    await Promise.all(running.map((one) => one.stop()));
    await server.close();
  });

  test('SIGKILL amid pushes loses no acknowledged change, halves no action and doubles none', async () => {
    await server.stop();
    const sent: Change[][] = [];
    const acknowledged: ChangeResult[] = [];
    for (let round = 1; round <= 3; round++) {
      const victim = await serve();
      const pushers = Array.from({ length: 6 }, async () => {
        for (;;) {
          const action = anAction();
          sent.push(action);
          const reply = await victim.push(action).catch(() => null);
          if (!reply) return;
          acknowledged.push(...reply.results);
        }
      });
      const enough = acknowledged.length + 60;
      await eventually(() => expect(acknowledged.length).toBeGreaterThan(enough));
      await victim.stop('SIGKILL');
      await Promise.all(pushers);
    }

    await server.start();
    const stored = new Map((await client.pull()).tables.highlightRules.map((row) => [row.id, row]));
    for (const { row } of acknowledged) expect(stored.get(row!.id)).toEqual(row);
    for (const action of sent) expect([0, 3]).toContain(action.filter(({ rowId }) => stored.has(rowId)).length);
    expect(new Set(outcomes(await client.push(sent.flat())))).toEqual(new Set(['ok']));
    expect((await client.pull()).tables.highlightRules).toEqual(expect.arrayContaining([...stored.values()]));
  });

  test('eight concurrent writers, in three processes, hide no row from a puller', async () => {
    const others = await Promise.all([serve(), serve()]);
    const workspace = await server.storageOf();
    const written: string[] = [];
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        for (let turn = 0; turn < 60; turn++) {
          const rule = aRule();
          // A server takes its pushes in turn, so most writers go straight to the database, on connections of their own.
          await (others[writer]?.push([creation('highlightRules', rule)]) ??
            writeRows(workspace, { highlightRules: [rule] }));
          written.push(rule.id);
        }
      }),
    ).finally(() => (writing = false));

    const pulled: string[] = [];
    for (let since: string | undefined, more = true; more;) {
      const wasWriting = writing;
      const page = await others[0].pull({ since, limit: 7 });
      pulled.push(...page.tables.highlightRules.map((rule) => rule.id));
      since = page.cursor;
      more = wasWriting || page.hasMore;
    }
    await writers;
    expect(pulled.sort()).toEqual(written.sort());
  });

  test('two servers share news, receipts, heads and sign-outs', async () => {
    const other = await serve();
    const news = other.call('GET', `/sync/wait?since=${(await other.pull()).cursor}`);
    const action = anAction();
    const [here, there] = await Promise.all([client.push(action), client.push(action)]);
    expect((await news).body).toEqual({ changed: true });
    const replies = [here, there, await other.push(action, here.head)];
    for (const { results, head } of replies) expect([results, head]).toEqual([here.results, here.head]);
    // Only the push that wrote the rows may move a cursor past them.
    expect(replies.filter(({ covers }) => covers)).toHaveLength(1);
    await client.call('POST', '/auth/logout');
    expect((await other.call('GET', '/sync/pull')).status).toBe(401);
  });
});

(process.platform === 'linux' ? test : test.skip)(
  'a 200 MB video streams through, and a byte more is refused',
  async () => {
    const server = await startTestServer();
    const { token } = await server.signIn();
    const { tables, fixture } = aStockedShelf();
    await server.seed(tables);
    const child = await command.serve(server);
    const peakBytes = () =>
      Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) * 1024;

    function* form(megabytes: number, extra: string) {
      for (const [name, value] of Object.entries({ parentType: 'fixture', parentId: fixture.id })) {
        yield `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
      }
      yield '--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\nContent-Type: video/mp4\r\n\r\n';
      yield* Array(megabytes).fill(anMp4(MEGABYTE));
      yield `${extra}\r\n--b--\r\n`;
    }
    const upload = (megabytes: number, extra = '') =>
      new Promise((resolve, reject) => {
        const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
        const sending = request(`${child.url}/attachments`, { method: 'POST', headers }, (reply) =>
          resolve(json(reply)),
        );
        Readable.from(form(megabytes, extra)).pipe(sending.on('error', reject));
      });

    try {
      await upload(1);
      const before = peakBytes();
      expect(await upload(200)).toMatchObject({ row: { kind: 'video', sizeBytes: 200 * MEGABYTE } });
      expect(peakBytes() - before).toBeLessThan(50 * MEGABYTE);
      expect(await upload(200, 'x')).toMatchObject({ error: 'too_large' });
      expect(mediaFiles(server.dataDir)).toHaveLength(2);
    } finally {
      await child.stop();
      await server.close();
    }
  },
);
