import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { added, singleChange } from '@/domain/editing/change-set';
import { backUp, restore } from '@/server/backup/backup';
import { withStorage } from '@/server/storage/storage';
import { SessionService, type SessionPorts } from '@/services/auth/session.service';
import { selectRows } from '@/services/database/rows.queries';
import { SecondTabError } from '@/services/database/storage-errors';

import { openDiskFolder } from '../../support/media-folder';
import { aRule } from '../../support/rows';
import { eventually, httpClient, PASSWORD, startTestServer, type TestServer } from '../../support/server';
import { openNodeSqlite } from '../../support/sqlite';

let server: TestServer;
let folder: string;
let saved: string | null;
let signOuts: string | null;
const notes = new Map<string, string>();
const wakes = new Set<() => void>();
const started: SessionService[] = [];

async function startApp(ports: Partial<SessionPorts> = {}) {
  const session = new SessionService({
    serverUrl: () => server.url,
    vault: {
      read: async () => saved,
      write: async (value) => void (saved = value),
      clear: async () => void (saved = null),
    },
    signOutVault: {
      read: async () => signOuts,
      write: async (value) => void (signOuts = value),
      clear: async () => void (signOuts = null),
    },
    notes: {
      getItem: async (key) => notes.get(key) ?? null,
      setItem: async (key, value) => void notes.set(key, value),
    },
    listStorageNames: async () => (existsSync(join(folder, 'documents')) ? readdirSync(join(folder, 'documents')) : []),
    openDatabase: async (name) => openNodeSqlite(join(folder, name)),
    openMediaFolder: (name) => openDiskFolder(folder, name),
    digest: async (text) => createHash('sha256').update(text).digest('hex'),
    newId: randomUUID,
    watchWakeSignals(wake) {
      wakes.add(wake);
      return () => wakes.delete(wake);
    },
    ...ports,
  });
  started.push(session);
  await session.restore();
  const open = () => {
    const state = session.state.getState();
    if (state.status !== 'open') throw new Error(`The session is ${state.status}.`);
    return state;
  };
  const signIn = async ({ email }: { email: string }) => {
    await eventually(() => session.signIn({ email, password: PASSWORD }));
    await open().workspace.engine.sync();
  };
  const addRule = () => open().workspace.database.commit(singleChange(added('highlightRules', aRule())));
  return { session, open, signIn, addRule };
}

async function signOutWithUnsentRule(user: { email: string }) {
  const app = await startApp();
  await app.signIn(user);
  await server.stop();
  await app.addRule();
  await app.session.signOut();
  await server.start();
  return app;
}

beforeEach(async () => {
  server = await startTestServer();
  folder = mkdtempSync(join(tmpdir(), 'planogram-device-'));
  saved = signOuts = null;
  notes.clear();
  wakes.clear();
});

afterEach(async () => {
  for (const session of started.splice(0)) await session.signOut();
  await server.close();
  rmSync(folder, { recursive: true });
});

it('opens a saved session offline, and only for the server that issued it', async () => {
  const user = await server.addUser();
  await (await startApp()).signIn(user);
  await server.stop();
  expect((await startApp()).open().user.id).toBe(user.id);
  const elsewhere = await startApp({ serverUrl: () => `${server.url}/other` });
  expect(elsewhere.session.state.getState().status).toBe('signedOut');
});

it('keeps unsent work at sign-out, and never shows or sends it as another user', async () => {
  const [first, second] = [await server.addUser(), await server.addUser()];
  const app = await signOutWithUnsentRule(first);
  await app.signIn(second);
  expect(app.open().workspace.engine.state.getState().pending.total).toBe(0);
  expect(await server.liveRows('highlightRules')).toEqual([]);
  await app.signIn(first);
  expect(await server.liveRows('highlightRules')).toMatchObject([{ updatedBy: first.id }]);
});

it('goes on editing after a 401, and sends the work after the next sign-in', async () => {
  const user = await server.addUser();
  const app = await startApp();
  await app.signIn(user);
  await app.open().workspace.http.request({ method: 'POST', path: '/auth/logout', body: {} });
  await app.addRule();
  await eventually(() => expect(app.open().needsSignIn).toBe(true));
  await app.signIn(user);
  expect(app.open().needsSignIn).toBe(false);
  expect(await server.liveRows('highlightRules')).toHaveLength(1);
});

it.each<[string, () => unknown]>([
  ['the connection returns', () => wakes.forEach((wake) => wake())],
  ['the app starts again', () => startApp()],
])('ends a token that was signed out offline when %s', async (_when, goOn) => {
  const app = await startApp();
  await app.signIn(await server.addUser());
  const stolen = httpClient(server.url, app.open().workspace.http.token as string);
  await server.stop();
  await app.session.signOut();
  expect(await app.session.isServerInReach()).toBe(false);
  await server.start();
  expect((await stolen.call('GET', '/sync/pull')).status).toBe(200);
  await goOn();
  await eventually(() => expect(signOuts).toBeNull());
  expect((await stolen.call('GET', '/sync/pull')).status).toBe(401);
});

it.each([
  ['this version', () => {}],
  ['1.1.0, which left no notes', () => notes.clear()],
])('opens the database that %s made for someone who is added again after a restore', async (_maker, age) => {
  const colleague = await server.addUser();
  await backUp(await server.storageOf(), join(folder, 'backup'));
  const before = await server.addUser();
  const app = await startApp();
  await app.signIn(colleague);
  await app.signIn(before);
  const { storageName } = app.open().workspace;
  await server.stop();
  await app.addRule();
  await app.session.signOut();
  age();

  rmSync(server.dataDir, { recursive: true });
  await withStorage(server, (storage) => restore(storage, join(folder, 'backup')));
  await server.start();
  const again = await server.addUser({ email: before.email });
  await app.signIn(again);
  expect(app.open()).toMatchObject({ user: { id: again.id }, workspace: { storageName } });
  const { conflicts } = app.open().workspace.engine.state.getState();
  // Sent, or waiting in Sync status to be brought back.
  expect((await server.liveRows('highlightRules')).length + conflicts.total).toBe(1);

  // The old id's row has gone with the new download.
  await app.session.signOut();
  await app.signIn(again);
  expect(app.open().workspace.storageName).toBe(storageName);
});

it('gives the same e-mail in another workspace a database of its own', async () => {
  const before = await server.addUser();
  const app = await signOutWithUnsentRule(before);
  notes.clear();
  await server.stop();
  rmSync(server.dataDir, { recursive: true });
  await server.start();
  await app.signIn(await server.addUser({ email: before.email }));
  expect(await app.open().workspace.database.read((sql) => selectRows(sql, 'highlightRules', ''))).toEqual([]);
});

it('asks for a sign-in when the token is refused while the session is still opening', async () => {
  const app = await startApp();
  await app.signIn(await server.addUser());
  await app.open().workspace.http.request({ method: 'POST', path: '/auth/logout', body: {} });
  const slowNotes = { getItem: async () => null, setItem: () => delay(500) };
  const restarted = await startApp({ notes: slowNotes });
  await eventually(() => expect(restarted.open().needsSignIn).toBe(true));
});

it('follows a change of role', async () => {
  const manager = await server.signIn();
  const user = await server.addUser({ role: 'field' });
  const app = await startApp();
  await app.signIn(user);
  await manager.call('PATCH', `/users/${user.id}`, { role: 'manager' });
  await eventually(() => expect(app.open().user.role).toBe('manager'));
});

it('reaches unsent work by a new sign-in when the saved session cannot be read', async () => {
  const user = await server.addUser();
  await signOutWithUnsentRule(user);

  saved = 'undecipherable';
  const app = await startApp();
  expect(app.session.state.getState()).toMatchObject({ status: 'failed', reason: 'storage' });
  app.session.skipSavedSession();
  expect([app.session.state.getState().status, saved]).toEqual(['signedOut', 'undecipherable']);
  await app.signIn(user);
  expect(await server.liveRows('highlightRules')).toHaveLength(1);
});

it('reports a second tab without signing out', async () => {
  await (await startApp()).signIn(await server.addUser());
  const { session } = await startApp({ openDatabase: () => Promise.reject(new SecondTabError()) });
  expect(session.state.getState()).toMatchObject({ status: 'failed', reason: 'secondTab' });
  expect(saved).not.toBeNull();
});

test('a session that the keychain kept through a reinstall is ended, on the server too', async () => {
  const vault = {
    outlivesApp: true,
    read: async () => saved,
    write: async (value: string) => void (saved = value),
    clear: async () => void (saved = null),
  };
  await (await startApp({ vault })).signIn(await server.addUser());
  const { token } = JSON.parse(saved ?? '');
  expect((await startApp({ vault })).open().status).toBe('open');

  const reinstalled = await startApp({ vault, openDatabase: async () => openNodeSqlite() });

  expect([reinstalled.session.state.getState().status, saved]).toEqual(['signedOut', null]);
  await eventually(async () =>
    expect((await httpClient(server.url, token).call('GET', '/sync/pull')).status).toBe(401),
  );
});
