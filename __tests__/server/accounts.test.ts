import { randomUUID } from 'node:crypto';

import { creation, outcomes } from '@/__tests__/support/changes';
import { aRowOf, aStore } from '@/__tests__/support/rows';
import {
  ENGINES,
  httpClient,
  PASSWORD,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import { limitGuesses } from '@/server/accounts/sign-in-limit';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe.each(ENGINES)('accounts on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient, ana: TestClient;
  let time = Date.UTC(2030, 0, 1);
  let workspace: string;

  beforeAll(async () => {
    server = await startTestServer({ engine, now: () => time, trustProxy: 'loopback' });
  });
  beforeEach(async () => {
    time += DAY;
    workspace = randomUUID();
    manager = await server.signIn({ workspace });
    ana = await server.signIn({ workspace, role: 'field' });
  });
  afterAll(() => server.close());

  const pullStatus = async (client) => (await client.call('GET', '/sync/pull')).status;
  const tryPassword = (email: string, password: string, from = '203.0.113.5') =>
    server.anonymous.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });
  const change = (by: TestClient, whom: TestClient, body: object) => by.call('PATCH', `/users/${whom.user.id}`, body);

  describe('sessions', () => {
    test('the e-mail ignores case and spaces, and a wrong password reads like an unknown e-mail', async () => {
      expect((await tryPassword(` ${ana.user.email.toUpperCase()} `, PASSWORD)).body.user).toEqual(ana.user);
      const wrong = await tryPassword(ana.user.email, 'wrong');
      expect(wrong.status).toBe(401);
      expect((await tryPassword('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
    });

    test.each([
      'GET /sync/pull',
      'GET /sync/wait',
      'POST /sync/push',
      'POST /attachments',
      'POST /users',
      'POST /auth/password',
    ])('%s needs a token', async (route) => {
      const [method, path] = route.split(' ');
      expect((await server.anonymous.call(method, path)).status).toBe(401);
      expect((await httpClient(server.url, 'made-up').call(method, path)).status).toBe(401);
    });

    test('neither tokens nor passwords are stored as they are', async () => {
      const { db } = await server.storageOf(workspace);
      const stored = [
        await db.selectFrom('sessions').selectAll().execute(),
        await db.selectFrom('accounts').selectAll().execute(),
      ];
      expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${ana.token}|${PASSWORD}`));
      expect(JSON.stringify(await ana.pull())).not.toContain('argon2');
    });

    test('signing out ends that token alone', async () => {
      const tablet = httpClient(server.url, (await ana.login(ana.user.email)).token);
      expect((await ana.call('POST', '/auth/logout')).status).toBe(200);
      expect([await pullStatus(ana), await pullStatus(tablet)]).toEqual([401, 200]);
    });

    test('a token lasts while it is used, and ends after 30 days without', async () => {
      time += 29 * DAY;
      expect(await pullStatus(ana)).toBe(200);
      time += 29 * DAY;
      expect([await pullStatus(ana), await pullStatus(manager)]).toEqual([200, 401]);
    });

    test('changing my password needs the old one, and ends my other sessions', async () => {
      const request = (currentPassword, newPassword) =>
        ana.call('POST', '/auth/password', { currentPassword, newPassword });
      expect((await request('wrong', 'a new password')).status).toBe(403);
      expect((await request(PASSWORD, 'short')).status).toBe(400);
      const { body } = await request(PASSWORD, 'cr\u00e8me fra\u00eeche');
      expect([await pullStatus(ana), await pullStatus(httpClient(server.url, body.token))]).toEqual([401, 200]);
      expect((await tryPassword(ana.user.email, PASSWORD)).status).toBe(401);
      expect((await tryPassword(ana.user.email, 'cre\u0300me frai\u0302che')).status).toBe(200);
    });
  });

  describe('the sign-in limit', () => {
    const failFrom = async (attempts: { email: string; address: string }[]) => {
      const stored = await server.storageOf(workspace);
      for (const attempt of attempts) await limitGuesses(stored, attempt, async () => null);
    };

    test('stops guesses at one account for a while, but not a colleague there or its owner elsewhere', async () => {
      for (let tries = 0; tries < 10; tries++) expect((await tryPassword(ana.user.email, 'guess')).status).toBe(401);
      const refused = await tryPassword(ana.user.email, PASSWORD);
      expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
      expect((await tryPassword(ana.user.email, PASSWORD, '198.51.100.1, 203.0.113.5')).status).toBe(429);
      expect((await tryPassword(manager.user.email, PASSWORD)).status).toBe(200);
      expect((await tryPassword(ana.user.email, PASSWORD, '203.0.113.6')).status).toBe(200);
      time += 15 * MINUTE;
      expect((await tryPassword(ana.user.email, PASSWORD)).status).toBe(200);
    });

    test('parallel guesses get no more tries', async () => {
      const replies = await Promise.all(Array.from({ length: 25 }, () => tryPassword(ana.user.email, 'guess')));
      expect(replies.filter((reply) => reply.status !== 429)).toHaveLength(10);
    });

    test('many devices can sign in to one account at the same moment', async () => {
      const replies = await Promise.all(Array.from({ length: 25 }, () => tryPassword(ana.user.email, PASSWORD)));
      expect(replies.map((reply) => reply.status)).toEqual(Array(25).fill(200));
    });

    test('an address that tries many accounts gets one try at each', async () => {
      await failFrom(Array.from({ length: 100 }, (_, at) => ({ email: `${at}@example.com`, address: '203.0.113.5' })));
      expect((await tryPassword(manager.user.email, PASSWORD)).status).toBe(200);
      expect((await tryPassword(ana.user.email, 'guess')).status).toBe(401);
      expect((await tryPassword(ana.user.email, 'guess')).status).toBe(429);
    });

    test('a right password gets in amid 300 guesses at other e-mails from the same address', async () => {
      const guesses = Array.from({ length: 300 }, (_, at) => tryPassword(`nobody${at}@example.com`, 'guess'));
      expect((await tryPassword(ana.user.email, PASSWORD)).status).toBe(200);
      expect(new Set((await Promise.all(guesses)).map(({ status }) => status))).toEqual(new Set([401]));
    });

    test('guesses from many addresses add up, until a manager sets a new password', async () => {
      await failFrom(Array.from({ length: 100 }, (_, at) => ({ email: ana.user.email, address: `198.51.100.${at}` })));
      expect((await tryPassword(ana.user.email, PASSWORD)).status).toBe(429);
      await change(manager, ana, { password: 'a new password' });
      expect((await tryPassword(ana.user.email, 'a new password')).status).toBe(200);
    });
  });

  describe('the team', () => {
    test('a manager adds a user, who syncs as a row and can sign in', async () => {
      const store = aStore();
      await server.seed({ stores: [store] }, workspace);
      const request = { email: 'Ben@Example.com', password: PASSWORD, role: 'field', singleStoreId: store.id };
      const { body } = await manager.call('POST', '/users', request);
      expect(body.user).toMatchObject({
        email: 'ben@example.com',
        singleStoreId: store.id,
        updatedBy: manager.user.id,
      });
      expect((await ana.pull()).tables.users).toContainEqual(body.user);
      expect((await ana.login('ben@example.com')).user).toEqual(body.user);
      expect((await manager.call('POST', '/users', request)).body.error).toBe('email_taken');
    });

    test('only a manager of the same workspace changes it', async () => {
      const stranger = await server.signIn();
      const theirStore = aStore();
      await server.seed({ stores: [theirStore] });
      expect(
        (await ana.call('POST', '/users', { email: 'c@example.com', password: PASSWORD, role: 'manager' })).status,
      ).toBe(403);
      expect((await change(ana, ana, { role: 'manager' })).status).toBe(403);
      expect((await change(stranger, ana, { disabled: true })).status).toBe(404);
      expect((await change(manager, ana, { singleStoreId: theirStore.id })).status).toBe(400);
      expect((await change(manager, ana, { email: 'c@example.com' })).status).toBe(400);
      expect(await server.row('users', ana.user.id, workspace)).toEqual(ana.user);
    });

    test('a field user is limited to chosen stores, among which the pinned one must be', async () => {
      const [north, south, gone] = [aStore(), aStore(), aStore()];
      await server.seed({ stores: [north, south, { ...gone, deleted: true }] }, workspace);
      expect(ana.user.storeIds).toBeNull();
      const limited = await change(manager, ana, { storeIds: [south.id, north.id, south.id], singleStoreId: north.id });
      expect(limited.body.user.storeIds).toEqual([north.id, south.id].sort());
      expect((await change(manager, ana, { storeIds: [north.id, south.id] })).body).toEqual(limited.body);

      for (const refused of [
        { storeIds: [south.id] },
        { storeIds: [north.id, gone.id] },
        { role: 'manager', storeIds: [north.id] },
      ]) {
        expect((await change(manager, ana, refused)).body.error).toBe('invalid');
      }
      expect((await change(manager, ana, { role: 'manager' })).body.user.storeIds).toBeNull();
    });

    test('a new user can be limited to 500 stores', async () => {
      const stores = Array.from({ length: 500 }, () => aStore());
      await server.seed({ stores }, workspace);
      const storeIds = stores.map(({ id }) => id).sort();
      const request = { email: 'limited@example.com', password: PASSWORD, role: 'field', storeIds };
      expect((await manager.call('POST', '/users', request)).body.user.storeIds).toEqual(storeIds);
    });

    test('a new role holds from the next request', async () => {
      await change(manager, ana, { role: 'manager' });
      expect(outcomes(await ana.push([creation('stores', aStore())]))).toEqual(['ok']);
    });

    test('disabling ends sessions for good and refuses sign-in until it is undone', async () => {
      await change(manager, ana, { disabled: true });
      expect((await tryPassword(ana.user.email, PASSWORD)).body.error).toBe('disabled');
      await change(manager, ana, { disabled: false });
      expect([await pullStatus(ana), (await tryPassword(ana.user.email, PASSWORD)).status]).toEqual([401, 200]);
    });

    test('the last manager stays, also when two step down at once', async () => {
      expect((await change(manager, manager, { disabled: true })).body.error).toBe('last_manager');
      await change(manager, ana, { role: 'manager' });
      const replies = await Promise.all([manager, ana].map((one) => change(one, one, { role: 'field' })));
      expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    });
  });
});

test('a user whose limit is lifted pulls the published plans of all stores', async () => {
  const server = await startTestServer();
  try {
    const store = aStore();
    const plan = aRowOf('publishedPlans', { sourceId: randomUUID(), number: 1, name: 'Spring', dueOn: '2030-01-01' });
    await server.seed({ stores: [store], publishedPlans: [plan] });
    const [manager, limited] = [await server.signIn(), await server.signIn({ role: 'field', storeIds: [store.id] })];
    const { cursor } = await limited.pull();
    await manager.call('PATCH', `/users/${limited.user.id}`, { role: 'manager' });
    expect((await limited.pull({ since: cursor })).tables.publishedPlans).toMatchObject([{ name: 'Spring' }]);
  } finally {
    await server.close();
  }
});
