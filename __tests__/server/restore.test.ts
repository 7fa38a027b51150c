import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { buildCommand } from '@/__tests__/support/command';
import { aRule } from '@/__tests__/support/rows';
import {
  ENGINES,
  eventually,
  httpClient,
  PASSWORD,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import { backUp, restore } from '@/server/backup/backup';
import { copyDatabase } from '@/server/backup/copy-database';
import { lockForRestoring } from '@/server/backup/serving-lock';
import { withStorage } from '@/server/storage/storage';

const command = buildCommand();
afterAll(() => command.remove());

describe.each(ENGINES)('a restore on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient;
  let folder: string;
  // The time stands still, so nothing can be told apart by it.
  const now = () => Date.UTC(2030, 0, 1);

  const backUpTo = async (name = 'first') => backUp(await server.storageOf(), join(folder, name));
  const change = (user: { id: string }, body: object) => manager.call('PATCH', `/users/${user.id}`, body);
  const signIn = async (email: string, password = PASSWORD) =>
    (await server.anonymous.call('POST', '/auth/login', { email, password })).body;
  async function restoreFrom(name = 'first', target = server) {
    await target.stop();
    const restoring = withStorage({ ...target, now }, (storage) =>
      restore(storage, join(folder, name), { overwrite: true }),
    );
    return (await restoring.finally(() => target.start())).accounts;
  }

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'planogram-backup-'));
    server = await startTestServer({ engine, now });
    manager = await server.signIn();
  });
  afterEach(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  test('signs everyone out, and keeps the accounts that were added or changed since', async () => {
    const add = (email: string) => server.addUser({ email, role: 'field' });
    const [off, promoted, reset] = [await add('off@x.com'), await add('promoted@x.com'), await add('reset@x.com')];
    await backUpTo();
    await change(off, { disabled: true });
    await change(promoted, { role: 'manager' });
    await change(reset, { password: 'a new password' });
    const added = await add('added@x.com');
    const abroad = await server.addUser({ email: 'abroad@x.com', workspace: 'Later' });

    const kept = [abroad, added, off, promoted, reset].map(({ email }) => email);
    expect(await restoreFrom()).toEqual({ kept, dropped: [] });
    expect((await manager.call('GET', '/sync/pull')).status).toBe(401);
    expect((await signIn(off.email)).error).toBe('disabled');
    expect((await signIn(promoted.email)).user.role).toBe('manager');
    expect((await signIn(reset.email)).error).toBe('wrong_credentials');
    expect((await signIn(reset.email, 'a new password')).user.id).toBe(reset.id);
    expect((await signIn(added.email)).user.id).toBe(added.id);
    expect((await signIn(abroad.email)).user).toMatchObject({ id: abroad.id, workspaceId: abroad.workspaceId });
  });

  test('devices pull the kept users, and each that saw a lost commit learns where the backup ends', async () => {
    const shared = await manager.pull();
    await backUpTo();
    const added = await server.addUser();
    const heads = [(await manager.pull()).head];
    await server.seed({ highlightRules: Array.from({ length: 500 }, () => aRule()) });
    heads.push((await manager.pull()).head);

    await restoreFrom();
    const device = httpClient(server.url, (await signIn(manager.user.email)).token);
    for (const head of heads) {
      const { status, body } = await device.call('GET', `/sync/pull?head=${head}`);
      expect([status, body]).toMatchObject([409, { error: 'restored', upTo: shared.cursor }]);
    }
    const { tables } = await device.pull({ since: shared.cursor, head: shared.head });
    expect([tables.users.map(({ id }) => id), tables.highlightRules]).toEqual([[added.id], []]);
  });

  test('over an older backup, it takes the newer accounts, and the id of someone who was added again', async () => {
    const ana = await server.addUser();
    await backUpTo('older');
    await change(ana, { password: 'a new password' });
    const ben = await server.addUser({ email: 'ben@x.com' });
    await backUpTo('newer');
    await server.close();

    server = await startTestServer({ engine, now: () => now() + 60_000 });
    await restoreFrom('older');
    await server.addUser({ email: ben.email, role: 'field' });
    expect((await restoreFrom('newer')).kept).toEqual([ben.email]);
    expect((await signIn(ana.email, 'a new password')).user.id).toBe(ana.id);
    expect((await signIn(ben.email)).user).toMatchObject({ id: ben.id, role: 'field' });
  });

  test("keeps no account of another server's data", async () => {
    await backUpTo();
    await server.close();
    server = await startTestServer({ engine, now });
    await server.addUser({ email: 'first@x.com' });
    expect(await restoreFrom()).toEqual({ kept: [], dropped: ['first@x.com'] });
    expect((await signIn('first@x.com')).error).toBe('wrong_credentials');
  });

  test('is refused while any server runs, goes ahead once it is killed, and says what it did', async () => {
    await backUpTo();
    const added = await server.addUser();
    const other = await command.serve(server);
    await server.stop();
    const run = () => command.run(server, ['restore', join(folder, 'first'), '--overwrite']);
    const refused = await run();
    await other.stop('SIGKILL');
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('Stop it, then restore') });
    const { code, stdout } = await run();
    expect(code).toBe(0);
    expect(stdout).toMatch(new RegExp(`2030-01-01.*signed out.*Kept .*${added.email}`, 's'));
  });

  test('keeps a server from starting meanwhile', async () => {
    await server.stop();
    await withStorage(server, async (storage) => {
      const unlock = await lockForRestoring(storage);
      const { stderr } = await command.run(server, ['serve']).finally(unlock);
      expect(stderr).toContain('being restored');
    });
  });

  if (engine === 'postgres') {
    test('is still refused after the server lost its connections', () =>
      withStorage(server, async (storage) => {
        await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
          where datname = current_database() and pid <> pg_backend_pid()`.execute(storage.db);
        await eventually(() => expect(lockForRestoring(storage).then((unlock) => unlock())).rejects.toThrow('Stop it'));
      }));
  }

  test('copies a table that no code names, there and back', async () => {
    const live = await server.storageOf();
    await withStorage({}, async (copy) => {
      for (const { db } of [live, copy]) await sql`create table later (amount bigint, note text)`.execute(db);
      await sql`insert into later values (9007199254740991, '{"a": 1}'), (null, '007')`.execute(live.db);
      await copyDatabase(live, copy);
      await sql`update later set note = 'changed'`.execute(live.db);
      await copyDatabase(copy, live);
    });
    expect((await sql`select * from later`.execute(live.db)).rows).toEqual([
      { amount: 9007199254740991, note: '{"a": 1}' },
      { amount: null, note: '007' },
    ]);
  });
});
