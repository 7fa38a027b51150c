import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { sql } from 'kysely';

import { ENGINES, eventually, freshData, startTestServer, type TestServer } from '@/__tests__/support/server';
import { startHttpServer } from '@/server/http-server';
import { readSettings } from '@/server/settings';
import { openStorage, withStorage } from '@/server/storage/storage';

const folder = mkdtempSync(join(tmpdir(), 'planogram-serving-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe('the browser app', () => {
  const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
  let server: TestServer;
  const fetchPage = async (path: string, headers = {}) => {
    const response = await server.anonymous.send(path, { headers });
    return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
  };

  beforeAll(async () => {
    const webDir = join(folder, 'web');
    mkdirSync(webDir);
    const files = {
      'index.html': 'page',
      'sw.js': 'worker',
      [BUNDLE]: 'code',
      [`${BUNDLE}.br`]: brotliCompressSync('code'),
    };
    for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);
    server = await startTestServer({ webDir });
  });
  afterAll(() => server.close());

  test.each(['/', '/stores', '/planograms/12?tab=a.b'])('%s gets the page, which is never stale', async (path) => {
    expect(await fetchPage(path)).toMatchObject({
      status: 200,
      text: 'page',
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    });
  });

  test('only hashed files are cached for good, and they go compressed to who can read that', async () => {
    expect(await fetchPage('/sw.js')).toMatchObject({ text: 'worker', 'cache-control': 'no-cache' });
    expect(await fetchPage(`/${BUNDLE}`, { 'accept-encoding': 'br' })).toMatchObject({
      text: 'code',
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(await fetchPage(`/${BUNDLE}`, { 'accept-encoding': 'identity' })).not.toHaveProperty('content-encoding');
  });

  test.each(['/old-bundle.js', '/sync/nothing', '/users'])('%s is not answered with the page', async (path) => {
    expect(await fetchPage(path)).toMatchObject({ status: 404, text: expect.stringContaining('not_found') });
  });
});

describe('listening', () => {
  test('plain HTTP stays on this machine', async () => {
    await withStorage({}, (storage) =>
      expect(startHttpServer(storage, { host: '0.0.0.0', port: 0 })).rejects.toThrow('TLS_CERT'),
    );
  });

  test('HTTPS is served with the given certificate, also with no browser app', async () => {
    const tls = { certFile: join(folder, 'cert.pem'), keyFile: join(folder, 'key.pem') };
    const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
    const files = ['-keyout', tls.keyFile, '-out', tls.certFile];
    execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', ...subject, ...files], {
      stdio: 'ignore',
    });
    const server = await startTestServer({ tls, webDir: join(folder, 'absent') });
    const reply = await new Promise<IncomingMessage>((resolve, reject) =>
      get(`${server.url}/health`, { ca: readFileSync(tls.certFile) }, resolve).on('error', reject),
    ).finally(server.close);
    expect(reply.resume()).toMatchObject({
      statusCode: 200,
      headers: { 'strict-transport-security': expect.any(String) },
    });
  });

  test('settings have safe defaults, and a wrong one is named', () => {
    expect(readSettings({ HOST: '', TRUST_PROXY: 'false' })).toEqual({
      host: '127.0.0.1',
      port: 8080,
      dataDir: join(process.cwd(), 'planogram-data'),
    });
    expect(readSettings({ TRUST_PROXY: '1' }).trustProxy).toContain('loopback');
    expect(() => readSettings({ PORT: 'http' })).toThrow('PORT');
    expect(() => readSettings({ TLS_CERT: 'cert.pem' })).toThrow('TLS_KEY');
    expect(() => readSettings({ DATABASE_URL: 'mysql://db' })).toThrow('DATABASE_URL');
  });
});

test.each(ENGINES)('data from a newer version is left alone, on %s', async (engine) => {
  const data = await freshData(engine);
  await withStorage(data, ({ db }) => sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db));
  await expect(openStorage(data)).rejects.toThrow('newer version');
  await data.remove();
});

(ENGINES.includes('postgres') ? test : test.skip)('the server outlives its PostgreSQL connections', async () => {
  const server = await startTestServer({ engine: 'postgres' });
  const client = await server.signIn();
  await withStorage(server, ({ db }) =>
    sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db),
  );
  await eventually(async () => expect((await client.pull()).tables.users).toHaveLength(1));
  await server.close();
});
