import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { edit, grouped } from '@/__tests__/support/changes';
import { aJpeg, flipByte, mediaFiles, uploadForm } from '@/__tests__/support/files';
import { aRule, aStockedShelf } from '@/__tests__/support/rows';
import { ENGINES, httpClient, startTestServer, type TestClient, type TestServer } from '@/__tests__/support/server';
import { findWorkspace } from '@/server/accounts/workspaces';
import { backUp, restore } from '@/server/backup/backup';
import { attachmentPath } from '@/server/media/files';
import { liveRows } from '@/server/storage/rows';
import { withStorage } from '@/server/storage/storage';

describe.each(ENGINES)('backup and restore on %s', (engine) => {
  let server: TestServer;
  let client: TestClient;
  let folder: string;
  let time: number;
  const { tables, fixture, position } = aStockedShelf();
  const attach = async () =>
    (await client.upload(uploadForm({ parentType: 'fixture', parentId: fixture.id }, aJpeg()))).body.remoteId;
  const backUpLive = (into = folder) => withStorage(server, (storage) => backUp(storage, into));
  const restoreInto = async (target: TestServer, options = {}) => {
    await target.stop();
    await withStorage(target, (storage) => restore(storage, folder, options)).finally(() => target.start());
  };

  beforeEach(async () => {
    time = Date.UTC(2030, 0, 1);
    folder = mkdtempSync(join(tmpdir(), 'planogram-backup-'));
    server = await startTestServer({ engine, now: () => time });
    client = await server.signIn();
    await server.seed(tables);
  });
  afterEach(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  test.each(ENGINES)('rows, files, accounts and receipts arrive whole on %s', async (targetEngine) => {
    await server.seed({ highlightRules: Array.from({ length: 6000 }, () => aRule({ name: 'Crème "5\\" 🍓' })) });
    const change = edit('positions', await server.row('positions', position.id), { facingsWide: 2 });
    const { results } = await client.push([change]);
    const id = await attach();
    expect(await backUpLive()).toEqual({ files: 1, missing: [] });

    const target = await startTestServer({ engine: targetEngine, now: () => time });
    try {
      await restoreInto(target);
      const there = httpClient(target.url, (await target.anonymous.login(client.user.email)).token);
      const original = await client.pull();
      expect(await there.pull({ head: original.head })).toEqual(original);
      expect((await there.push([change])).results).toEqual(results);
      expect(Buffer.from(await (await there.send(`/attachments/${id}`)).arrayBuffer())).toEqual(aJpeg());
    } finally {
      await target.close();
    }
  });

  test('a backup taken amid edits, uploads and deletes holds whole actions and every file it lists', async () => {
    let busy = true;
    const working = (async () => {
      let file = await attach();
      for (let xCm = 1; busy; xCm++) {
        const moved = [
          edit('fixtures', await server.row('fixtures', fixture.id), { xCm }),
          edit('positions', await server.row('positions', position.id), { xCm }),
        ];
        await client.push(grouped(...moved));
        await client.call('DELETE', `/attachments/${file}`);
        file = await attach();
      }
    })();
    try {
      for (let round = 0; round < 8; round++) {
        const dataDir = join(folder, randomUUID());
        expect((await backUpLive(dataDir)).missing).toEqual([]);
        await withStorage({ dataDir }, async (storage) => {
          const copy = await findWorkspace(storage);
          expect((await liveRows(copy, 'positions'))[0].xCm).toBe((await liveRows(copy, 'fixtures'))[0].xCm);
          expect(mediaFiles(dataDir)).toEqual(
            expect.arrayContaining((await liveRows(copy, 'attachments')).map(({ id }) => id)),
          );
        });
      }
    } finally {
      busy = false;
      await working;
    }
  });

  test('a file that the disk has lost is reported', async () => {
    const id = await attach();
    rmSync(join(server.dataDir, 'media'), { recursive: true });
    expect(await backUpLive()).toMatchObject({ files: 0, missing: [{ id }] });
  });

  test('a damaged file is reported, and left for the devices to send again', async () => {
    const id = await attach();
    flipByte(attachmentPath(await server.storageOf(), id));
    expect(await backUpLive()).toMatchObject({ files: 0, missing: [{ id }] });
    expect((await client.call('POST', '/attachments/check', { ids: [id] })).body.lost).toEqual([id]);
  });

  test('a restore mends a damaged file, and names one that is damaged in the backup too, however old', async () => {
    const [mended, lost] = [await attach(), await attach()];
    const live = await server.storageOf();
    await live.db.deleteFrom('file_digests').execute();
    await backUpLive();
    for (const id of [mended, lost]) flipByte(attachmentPath(live, id));
    flipByte(attachmentPath({ ...live, dataDir: folder }, lost));

    await server.stop();
    const report = await withStorage(server, (storage) => restore(storage, folder, { overwrite: true }));
    expect(report).toMatchObject({ files: 1, missing: [{ id: lost }] });
    expect(readFileSync(attachmentPath(live, mended))).toEqual(aJpeg());
  });

  test('nothing is overwritten unasked, and an unfinished backup is refused', async () => {
    await backUpLive();
    await server.seed({ highlightRules: [aRule()] });
    await expect(backUpLive()).rejects.toThrow('not empty');
    await expect(restoreInto(server)).rejects.toThrow('--overwrite');
    const database = join(folder, 'planogram.db');
    flipByte(database, readFileSync(database).indexOf('Oat flakes'));
    await expect(restoreInto(server, { overwrite: true })).rejects.toThrow('is damaged');
    writeFileSync(join(folder, 'backup.json'), '{"madeAt":"2030-01-01T00:00:00.000Z","files":0}');
    truncateSync(database, statSync(database).size - 100);
    await expect(restoreInto(server, { overwrite: true })).rejects.toThrow('is damaged');
    truncateSync(database);
    await expect(restoreInto(server, { overwrite: true })).rejects.toThrow('holds no data');
    rmSync(join(folder, 'backup.json'));
    await expect(restoreInto(server, { overwrite: true })).rejects.toThrow('not a whole backup');
    expect(await server.liveRows('highlightRules')).toHaveLength(1);
  });

  test('an empty database, as a command run in the wrong folder leaves, is not backed up', async () => {
    const backUpEmpty = withStorage({ dataDir: join(folder, 'wrong') }, (empty) => backUp(empty, join(folder, 'to')));
    await expect(backUpEmpty).rejects.toThrow('no data');
  });

  test('a device that saw a lost commit is told how far the server still agrees', async () => {
    const shared = await client.pull();
    await backUpLive();
    // So many rows that their stamps run ahead of the time, past those of the first commit after the restore.
    await server.seed({ highlightRules: Array.from({ length: 2000 }, () => aRule()) });
    const lost = await client.pull();
    await restoreInto(server, { overwrite: true });
    client = { ...client, ...httpClient(server.url, (await client.login(client.user.email)).token) };
    time += 1000;
    await server.seed({ highlightRules: [aRule()] });

    const refusal = { status: 409, body: { error: 'restored', upTo: shared.cursor } };
    const changes = [edit('positions', lost.tables.positions[0], { facingsWide: 2 })];
    expect(await client.call('POST', '/sync/push', { changes, head: lost.head })).toMatchObject(refusal);
    expect(await client.call('GET', `/sync/pull?since=${lost.cursor}&head=${lost.head}`)).toMatchObject(refusal);
    const { tables: since } = await client.pull({ since: shared.cursor, head: shared.head });
    expect([since.highlightRules.length, since.positions.length]).toEqual([1, 0]);
  });

  test('a head of no known shape counts as a restore', async () => {
    expect((await client.call('GET', '/sync/pull?head=unknown')).body.upTo).toBe('1970-01-01T00:00:00.000Z');
  });
});
