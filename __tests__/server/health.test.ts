import { readdirSync, renameSync } from 'node:fs';

import { sql } from 'kysely';

import { creation } from '@/__tests__/support/changes';
import { aRule } from '@/__tests__/support/rows';
import { eventually, startTestServer, type TestServer } from '@/__tests__/support/server';

let server: TestServer;
let log: jest.SpyInstance;

const health = async () => (await server.anonymous.call('GET', '/health')).status;
const healthBecomes = (status: number) => eventually(async () => expect(await health()).toBe(status));
const pragma = async (setting: string) => sql.raw(`pragma ${setting}`).execute((await server.storageOf()).db);
const logged = () => log.mock.calls.join();

beforeEach(async () => {
  log = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  server = await startTestServer();
});
afterEach(async () => {
  await server.close();
  log.mockRestore();
});

test('it fails while the database only reads, and leaves nothing behind', async () => {
  const files = readdirSync(server.dataDir);
  expect(await health()).toBe(200);
  await pragma('query_only = on');
  await healthBecomes(503);
  expect(logged()).toContain('readonly');
  await pragma('query_only = off');
  await healthBecomes(200);
  expect(readdirSync(server.dataDir)).toEqual(files);
});

test('it fails while no file can be written', async () => {
  renameSync(server.dataDir, `${server.dataDir}-away`);
  const status = await health();
  renameSync(`${server.dataDir}-away`, server.dataDir);
  expect(status).toBe(503);
});

test('it fails after a push found the disk full, which is logged as the cause', async () => {
  const client = await server.signIn();
  await pragma('max_page_count = 1');
  const changes = Array.from({ length: 500 }, () => creation('highlightRules', aRule()));
  expect((await client.call('POST', '/sync/push', { changes })).status).toBe(500);
  expect(await health()).toBe(503);
  expect(logged()).toContain('disk is full');
  expect(logged()).not.toContain('cannot rollback');
});
