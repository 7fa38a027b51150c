import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { buildCommand } from '@/__tests__/support/command';
import { freshData, httpClient, PASSWORD } from '@/__tests__/support/server';
import { MAX_PUSH_BYTES } from '@/domain/protocol/wire';
import { checkJsonShape } from '@/server/bodies/json-shape';

const list = (length: number, item: (at: number) => string) => Array.from({ length }, (_, at) => item(at)).join();
const change = (payload: string) => `{"table":"stores","rowId":"${randomUUID()}","op":"upsert","payload":${payload}}`;
const pushOf = (changes: string) => `{"changes":[${changes}]}`;

test('the largest push passes, whatever its texts hold', () => {
  const payload = `{${list(30, (at) => `"field${at}":1`)},"saw":{"xCm":1,"yCm":2}}`;
  const text = JSON.stringify('\\"{[:,\\'.repeat(300_000));
  const body = pushOf(`${list(20_000, () => change(payload))},${change(`{"name":${text}}`)}`);
  expect(() => checkJsonShape(Buffer.from(body))).not.toThrow();
});

describe('a server with a 256 MB heap', () => {
  const command = buildCommand();
  let data: Awaited<ReturnType<typeof freshData>>;
  let server: Awaited<ReturnType<typeof command.serve>>;
  let client: ReturnType<typeof httpClient>;

  async function push(body: string | Buffer, encoding = 'identity') {
    const headers = { 'content-type': 'application/json', 'content-encoding': encoding, connection: 'keep-alive' };
    const response = await client.send('/sync/push', { method: 'POST', body: body as BodyInit, headers });
    return [response.status, (await response.json()).message];
  }

  beforeAll(async () => {
    data = await freshData();
    await command.run(data, ['user', 'add', 'a@example.com', '--role', 'field', '--password-stdin'], {
      input: PASSWORD,
    });
    server = await command.serve(data, { NODE_OPTIONS: '--max-old-space-size=256' });
    client = httpClient(server.url, (await httpClient(server.url).login('a@example.com')).token);
  });
  afterAll(async () => {
    await server.stop();
    await data.remove();
    command.remove();
  });

  test.each([
    ['keys in one object', () => pushOf(change(`{${list(1_300_000, (at) => `"${at.toString(36)}":0`)}}`))],
    ['objects and lists', () => pushOf(list(5_000_000, () => '{}'))],
    ['levels of nesting', () => pushOf(change(`{"a":${'['.repeat(7_000_000)}${']'.repeat(7_000_000)}}`))],
    ['values', () => pushOf(list(7_000_000, () => '0'))],
    ['orders of keys', () => pushOf(list(20_000, (row) => change(`{${list(40, (at) => `"k${row}_${at}":0`)}}`)))],
  ])('refuses too many %s, compressed or not', async (what, body) => {
    const json = body();
    expect(await push(json)).toEqual([413, expect.stringContaining(what)]);
    expect(await push(gzipSync(json, { level: 1 }), 'gzip')).toEqual([413, expect.stringContaining(what)]);
  });

  test('inflates a body up to the limit and no further', async () => {
    const padded = (size: number) => gzipSync(pushOf('').padEnd(size));
    expect(await push(padded(MAX_PUSH_BYTES), 'gzip')).toEqual([200, undefined]);
    expect(await push(padded(MAX_PUSH_BYTES + 1), 'gzip')).toEqual([413, expect.stringContaining('bytes')]);
  });

  test('refuses a cut gzip, and an encoding that it does not know', async () => {
    expect((await push(gzipSync(pushOf('')).subarray(0, 15), 'gzip'))[0]).toBe(400);
    expect((await push(pushOf(''), 'zstd'))[0]).toBe(415);
  });
});
