import { buildCommand } from '@/__tests__/support/command';
import { startTestServer } from '@/__tests__/support/server';

const command = buildCommand();
afterAll(command.remove);

test('workspace set changes the units, both ways, and refuses others', async () => {
  const server = await startTestServer();
  const set = (units: string) => command.run(server, ['workspace', 'set', '--units', units]);
  try {
    await server.addUser();
    for (const [units, name] of [
      ['in', 'inches'],
      ['cm', 'centimetres'],
    ]) {
      expect(await set(units)).toMatchObject({ code: 0, stdout: `Lengths are now shown in ${name}.\n` });
      expect(await server.liveRows('settings')).toMatchObject([{ units }]);
    }
    expect(await set('ft')).toMatchObject({ code: 1, stderr: expect.stringContaining('cm, in') });
  } finally {
    await server.close();
  }
});
