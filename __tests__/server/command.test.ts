import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { buildCommand } from '@/__tests__/support/command';
import { aStore } from '@/__tests__/support/rows';
import { ENGINES, freshData, httpClient, PASSWORD, startTestServer, type TestServer } from '@/__tests__/support/server';

const command = buildCommand();
afterAll(command.remove);

const printed = (label: string, text: string) => new RegExp(`${label}: +(\\S+)`).exec(text)?.[1] as string;

describe.each(ENGINES)('the planogram command on %s', (engine) => {
  test('the first start creates an empty workspace and shows its password once', async () => {
    const data = await freshData(engine);
    const first = await command.serve(data);
    expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });
    const second = await command.serve(data);
    try {
      expect(second.output.stdout).toBe(`Serving the API at ${second.url}\n`);
      const { stdout } = first.output;
      const { token, user } = await httpClient(second.url).login(
        printed('E-mail', stdout),
        printed('Password', stdout),
      );
      expect(user.role).toBe('manager');
      expect(Object.values((await httpClient(second.url, token).pull()).tables).flat()).toEqual([user]);
    } finally {
      await second.stop();
      await data.remove();
    }
  });

  describe('while a server runs', () => {
    let server: TestServer;
    const run = (line: string, input = '') => command.run(server, line.split(' '), { input });
    beforeEach(async () => {
      server = await startTestServer({ engine });
    });
    afterEach(() => server.close());

    test('users are added, listed, given a new password, disabled and enabled', async () => {
      const manager = await server.signIn({ email: 'boss@example.com' });
      await server.seed({ stores: [aStore({ code: 'N12' })] });
      await server.addUser({ email: 'zoe@example.com', workspace: 'Zed' });
      await run('user add Ana@example.com --role field --workspace main --store n12 --password-stdin', `${PASSWORD}\n`);
      const ana = httpClient(server.url, (await manager.login('ana@example.com')).token);

      const password = printed('Password', (await run('user password ana@example.com')).stdout);
      expect((await ana.call('GET', '/sync/pull')).status).toBe(401);
      await run('user disable ana@example.com');
      expect((await run('user list')).stdout.split('\n')).toEqual([
        'E-MAIL            ROLE     WORKSPACE  STORE  STATE',
        'ana@example.com   field    Main       N12    disabled',
        'boss@example.com  manager  Main       -      active',
        'zoe@example.com   manager  Zed        -      active',
        '',
      ]);
      await run('user enable ana@example.com');
      expect((await ana.login('ana@example.com', password)).user.disabled).toBe(false);
    });

    test('a mistake is named and changes nothing', async () => {
      await server.addUser({ email: 'boss@example.com' });
      await server.addUser({ workspace: 'Other' });
      const mistakes = [
        ['user add a@example.com --role field', '--workspace: Main, Other'],
        ['user add a@example.com --role field --workspace New --password-stdin', 'password: Use 8'],
        ['user add boss@example.com --role field --workspace New', 'already has an account'],
        ['user add a@example.com --role field --workspace Main --store X', 'No store has the code X'],
        ['user disable boss@example.com', 'last manager'],
        ['user password a@example.com', 'No user'],
      ];
      for (const [line, words] of mistakes) {
        expect(await run(line)).toEqual({ code: 1, stdout: '', stderr: expect.stringContaining(words) });
      }
      const { db } = await server.storageOf();
      expect(await db.selectFrom('workspaces').select('id').execute()).toHaveLength(2);
    });

    test('a backup is made, and restored only when asked to overwrite', async () => {
      await server.addUser();
      const folder = join(server.dataDir, 'nightly');
      expect((await command.run(server, ['backup', folder])).code).toBe(0);
      await server.seed({ stores: [aStore()] });
      await server.stop();
      expect((await command.run(server, ['restore', folder])).code).toBe(1);
      expect((await command.run(server, ['restore', folder, '--overwrite'])).code).toBe(0);
      await server.start();
      expect(await server.liveRows('stores')).toEqual([]);
    });
  });
});

test('a backup of a folder with no data is refused', async () => {
  const data = await freshData();
  const folder = join(data.dataDir, 'nightly');
  expect(await command.run(data, ['backup', folder])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no data'),
  });
  expect(existsSync(folder)).toBe(false);
  await data.remove();
});
