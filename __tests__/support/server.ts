import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';

import type { RowTables } from '@/domain/protocol/stamps';
import type {
  Change,
  LoginReply,
  PullReply,
  PullRequest,
  PushReply,
  PushRequest,
  SnapshotReply,
  SnapshotRequest,
} from '@/domain/protocol/wire';
import type { Role, StampedRow, TableName } from '@/domain/rows';
import { addUser } from '@/server/accounts/team';
import { findOrCreateWorkspace } from '@/server/accounts/workspaces';
import { startHttpServer, type RunningServer, type ServerOptions } from '@/server/http-server';
import { withLockedClock, writeRow, writeRows } from '@/server/storage/locked-clock';
import { liveRows, rowById } from '@/server/storage/rows';
import { closeStorage, openStorage, type Storage } from '@/server/storage/storage';
import { pullJson, type Reader } from '@/server/sync/pull';
import { push } from '@/server/sync/push';
import { snapshotJson } from '@/server/sync/snapshot';

import { anId } from './ids';
import { aRowOf } from './rows';

export const PASSWORD = 'correct horse battery';
export const WEB_DIR = join(__dirname, '../../dist/web');

export type Engine = Storage['engine'];

/** For `describe.each`: SQLite, and PostgreSQL too when TEST_DATABASE_URL is set. */
export const ENGINES: Engine[] = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

/** Repeats `check` until it stops throwing. */
export async function eventually<T>(check: () => Promise<T> | T): Promise<T> {
  const giveUpAt = Date.now() + 30_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await delay(20);
    }
  }
}

async function administer(statement: string) {
  const client = new pg.Client({ connectionString: process.env.TEST_DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, with an empty database of its own on PostgreSQL. */
export async function freshData(engine: Engine = 'sqlite') {
  const dataDir = mkdtempSync(join(tmpdir(), 'planogram-test-'));
  const name = `planogram_test_${randomUUID().replaceAll('-', '')}`;
  let databaseUrl: string | undefined;
  if (engine === 'postgres') {
    await administer(`create database ${name}`);
    const url = new URL(process.env.TEST_DATABASE_URL as string);
    url.pathname = name;
    databaseUrl = url.href;
  }
  const remove = async () => {
    rmSync(dataDir, { recursive: true, force: true });
    if (databaseUrl) await administer(`drop database ${name} with (force)`);
  };
  return { dataDir, databaseUrl, remove };
}

/** `call` returns any reply; the other methods throw unless it is a 200. */
export function httpClient(url: string, token?: string) {
  const send = (path: string, init: RequestInit = {}) =>
    fetch(url + path, {
      ...init,
      // No pooled connection outlives a restart of the server.
      headers: { connection: 'close', ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
    });
  const call = async (method: string, path: string, body?: unknown, headers: Record<string, string> = {}) => {
    const response = await send(path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  };
  const ok = async <T>(method: string, path: string, body?: unknown): Promise<T> => {
    const reply = await call(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    send,
    call,
    upload: async (form: FormData) => {
      // Kept alive, as by a real client, so that a refusal can be read while the file is still being sent.
      const response = await send('/attachments', {
        method: 'POST',
        body: form,
        headers: { connection: 'keep-alive' },
      });
      return { status: response.status, body: await response.json() };
    },
    login: (email: string, password = PASSWORD) => ok<LoginReply>('POST', '/auth/login', { email, password }),
    pull: (request: PullRequest = {}) =>
      ok<PullReply>('GET', `/sync/pull?${new URLSearchParams(JSON.parse(JSON.stringify(request)))}`),
    push: (changes: Change[], head?: string) => ok<PushReply>('POST', '/sync/push', { changes, head }),
  };
}

export interface TestUser {
  email?: string;
  role?: Role;
  singleStoreId?: string | null;
  storeIds?: string[] | null;
  workspace?: string;
}

export interface TestServerOptions extends Partial<ServerOptions> {
  engine?: Engine;
  /** Serve the built browser app. */
  web?: boolean;
  now?: () => number;
}

const WORKSPACE = 'Main';

/** The real server, in this process, on a free port and empty data. End with `close`. */
export async function startTestServer({ engine, web, now, ...options }: TestServerOptions = {}) {
  const data = await freshData(engine);
  const settings = { host: '127.0.0.1', port: 0, webDir: web ? WEB_DIR : undefined, ...options };
  let storage = await openStorage({ ...data, now });
  let running: RunningServer | null = await startHttpServer(storage, settings);
  const { url } = running;
  const storageOf = (workspace = WORKSPACE) => findOrCreateWorkspace(storage, workspace);
  let usersMade = 0;

  const server = {
    url,
    dataDir: data.dataDir,
    databaseUrl: data.databaseUrl,
    storageOf,
    anonymous: httpClient(url),

    /** A manager unless told otherwise. Everyone's password is PASSWORD. */
    async addUser({
      workspace,
      role = 'manager',
      email = `${role}${++usersMade}@example.com`,
      ...rest
    }: TestUser = {}) {
      return addUser(await storageOf(workspace), { email, role, password: PASSWORD, ...rest });
    },

    /** Adds a user and returns a client that is signed in as them. */
    async signIn(given: TestUser = {}) {
      const { token, user } = await server.anonymous.login((await server.addUser(given)).email);
      return { ...httpClient(url, token), token, user };
    },

    /** Writes rows, new or changed, as an import would. */
    async seed(tables: RowTables, workspace?: string) {
      await writeRows(await storageOf(workspace), tables);
    },

    async row<T extends TableName>(table: T, id: string, workspace?: string) {
      return (await rowById(await storageOf(workspace), table, id)) as StampedRow<T>;
    },

    async liveRows<T extends TableName>(table: T, workspace?: string) {
      return liveRows(await storageOf(workspace), table);
    },

    /** Keeps the data, for `start`. */
    async stop() {
      if (!running) return;
      await running.close();
      running = null;
      await closeStorage(storage);
    },

    /** Starts again after `stop`, on the same port. */
    async start() {
      storage = await openStorage({ ...data, now });
      running = await startHttpServer(storage, { ...settings, port: Number(new URL(url).port) });
    },

    async close() {
      await server.stop();
      await data.remove();
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestClient = Awaited<ReturnType<TestServer['signIn']>>;

const UNLIMITED: Reader = { storeIds: null };

/** The real push and pull on SQLite in memory, with no HTTP, timers or password hashing. It throws RequestRefusal. */
export async function openDirectServer(now?: () => number) {
  const workspace = await findOrCreateWorkspace(await openStorage({ now }), WORKSPACE);
  let usersMade = 0;
  return {
    workspace,
    async addUser(role: Role = 'manager', id: string = anId()) {
      const fields = { email: `${role}${++usersMade}@example.com`, role, singleStoreId: null, disabled: false };
      const user = { ...aRowOf('users', fields), id };
      return (await withLockedClock(workspace, (locked) => writeRow(locked, 'users', user, null))).value;
    },
    seed: (tables: RowTables) => writeRows(workspace, tables),
    row: async <T extends TableName>(table: T, id: string) => (await rowById(workspace, table, id)) as StampedRow<T>,
    push: (user: StampedRow<'users'>, request: PushRequest) => push(workspace, user, request),
    pull: async (request: PullRequest = {}, reader = UNLIMITED) =>
      JSON.parse(await pullJson(workspace, reader, request)) as PullReply,
    snapshot: async (request: SnapshotRequest, reader = UNLIMITED) =>
      JSON.parse(await snapshotJson(workspace, reader, request)) as SnapshotReply,
    close: () => closeStorage(workspace),
  };
}
