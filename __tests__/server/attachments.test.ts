import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { deletion } from '@/__tests__/support/changes';
import { aJpeg, anMp4, aPdf, flipByte, mediaFiles, uploadForm } from '@/__tests__/support/files';
import { aProduct, aStockedShelf } from '@/__tests__/support/rows';
import {
  ENGINES,
  eventually,
  freshData,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@/__tests__/support/server';
import { MEGABYTE } from '@/domain/rows';
import { backUp } from '@/server/backup/backup';
import { copyFilesOf, type CopyReport } from '@/server/backup/copy-media';
import { attachmentPath } from '@/server/media/files';

describe.each(ENGINES)('attachments on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient, ana: TestClient, ben: TestClient;
  let shelf: ReturnType<typeof aStockedShelf>;
  let onShelf: Record<string, string>;

  beforeAll(async () => {
    server = await startTestServer({ engine });
    manager = await server.signIn();
    ana = await server.signIn({ role: 'field' });
    ben = await server.signIn({ role: 'field' });
  });
  beforeEach(async () => {
    rmSync(join(server.dataDir, 'media'), { recursive: true, force: true });
    shelf = aStockedShelf();
    await server.seed(shelf.tables);
    onShelf = { parentType: 'fixture', parentId: shelf.fixture.id, id: randomUUID() };
  });
  afterAll(() => server.close());

  const download = async (client: TestClient, headers = {}) => {
    const response = await client.send(`/attachments/${onShelf.id}`, { headers });
    return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
  };

  test('an upload becomes a synced row, and a colleague gets the same bytes', async () => {
    const { body } = await ana.upload(uploadForm({ ...onShelf, fileName: 'Crème "top" shelf.jpg' }, aJpeg()));
    expect(body).toMatchObject({
      remoteId: onShelf.id,
      row: { ...onShelf, kind: 'image', mime: 'image/jpeg', sizeBytes: 2000, createdBy: ana.user.id, deleted: false },
    });
    expect(body.row.fileName).toBe('Crème "top" shelf.jpg');
    expect((await ben.pull()).tables.attachments).toContainEqual(body.row);
    expect((await download(ben)).bytes).toEqual(aJpeg());
  });

  test('needs no id, and takes the fields after the file too', async () => {
    const form = uploadForm({}, aPdf(), 'Übersicht.pdf', 'application/octet-stream');
    form.set('parentType', 'planogram');
    form.set('parentId', shelf.planogram.id);
    const { body } = await ana.upload(form);
    expect(body.row).toMatchObject({ id: body.remoteId, kind: 'document', fileName: 'Übersicht.pdf' });
  });

  test('repeated and parallel uploads store one file and one row', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => ana.upload(uploadForm(onShelf, aJpeg()))));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
    expect(new Set(replies.map((reply) => reply.body.row.updatedAt)).size).toBe(1);
    expect(mediaFiles(server.dataDir)).toEqual([onShelf.id]);
  });

  test('a file that differs from its checksum is not stored', async () => {
    const sha256 = createHash('sha256').update(aJpeg()).digest('hex');
    const send = (bytes: Buffer) => ana.upload(uploadForm({ ...onShelf, sha256 }, bytes));
    expect(await send(aJpeg().fill(7, 500, 501))).toMatchObject({ status: 409, body: { error: 'damaged' } });
    expect(mediaFiles(server.dataDir)).toEqual([]);
    expect((await send(aJpeg())).status).toBe(200);
  });

  const check = async (client: TestClient) =>
    (await client.call('POST', '/attachments/check', { ids: [onShelf.id, randomUUID()] })).body.lost;

  describe.each([
    ['lost', (path: string) => rmSync(path)],
    ['cut short', (path: string) => truncateSync(path, 1000)],
    ['damaged', flipByte],
  ])('a file that is %s', (_name, damage) => {
    async function uploadAndDamage(between = async () => {}) {
      await ana.upload(uploadForm(onShelf, aJpeg()));
      await between();
      expect(await check(ana)).toEqual([]);
      damage(attachmentPath(await server.storageOf(), onShelf.id));
    }

    test.each(['uploader', 'manager'])('is not served, and the %s can mend it, but with no other file', async (who) => {
      const mender = who === 'manager' ? manager : ana;
      await uploadAndDamage();
      const { status, bytes } = await download(ben, { range: 'bytes=0-99' });
      expect([status, JSON.parse(bytes.toString()).error]).toEqual([410, 'file_lost']);
      expect([await check(mender), await check(ben)]).toEqual([[onShelf.id], []]);
      expect((await ben.upload(uploadForm(onShelf, aJpeg()))).body.error).toBe('id_taken');
      expect((await mender.upload(uploadForm(onShelf, aJpeg(3000)))).body.error).toBe('id_taken');
      expect((await mender.upload(uploadForm(onShelf, aJpeg().fill(7, 500, 501)))).body.error).toBe('id_taken');
      expect((await mender.upload(uploadForm(onShelf, aJpeg()))).body.row.createdBy).toBe(ana.user.id);
      expect((await download(ben)).bytes).toEqual(aJpeg());
    });

    test('is reported by a backup, and mended from a good one', async () => {
      const storage = await server.storageOf();
      const [good, late] = [await freshData(), await freshData()];
      await uploadAndDamage(async () => void (await backUp(storage, good.dataDir)));
      const ids = ({ missing }: CopyReport) => missing.map(({ id }) => id);
      expect(ids(await backUp(storage, late.dataDir))).toContain(onShelf.id);
      expect(mediaFiles(late.dataDir)).toEqual([]);

      expect(ids(await copyFilesOf(storage, { ...storage, dataDir: good.dataDir }, storage))).not.toContain(onShelf.id);
      expect((await download(ben)).bytes).toEqual(aJpeg());
      await Promise.all([good.remove(), late.remove()]);
    });
  });

  test('a file for a merged product goes to the twin that is left', async () => {
    const [first, second] = [aProduct(), aProduct()];
    await server.seed({
      products: [
        { ...first, deleted: true, mergedInto: second.id },
        { ...second, deleted: true, mergedInto: shelf.product.id },
      ],
    });
    const { body } = await ana.upload(uploadForm({ parentType: 'product', parentId: first.id }, aJpeg()));
    expect(body.row.parentId).toBe(shelf.product.id);
  });

  test("a user who is limited to other stores finds none of this one's files, but those of products", async () => {
    const elsewhere = aStockedShelf();
    await server.seed(elsewhere.tables);
    const cleo = await server.signIn({ role: 'field' });
    await cleo.upload(uploadForm(onShelf, aJpeg()));
    await manager.call('PATCH', `/users/${cleo.user.id}`, { storeIds: [elsewhere.store.id] });

    expect([(await download(cleo)).status, await byCall(cleo)]).toEqual([404, 'not_found']);
    for (const id of [onShelf.id, randomUUID()]) {
      expect((await cleo.upload(uploadForm({ ...onShelf, id }, aJpeg()))).body.error).toBe('parent_deleted');
    }
    expect((await download(ben)).status).toBe(200);
    for (const parent of [
      { parentType: 'product', parentId: shelf.product.id },
      { parentType: 'position', parentId: elsewhere.position.id },
    ]) {
      const { body } = await cleo.upload(uploadForm(parent, aJpeg()));
      expect((await cleo.send(`/attachments/${body.remoteId}`)).status).toBe(200);
    }
  });

  test('serves ranges', async () => {
    await ana.upload(uploadForm(onShelf, anMp4(), 'aisle.mp4', 'video/mp4'));
    const part = await download(ben, { range: 'bytes=100-199' });
    expect([part.status, part.headers.get('content-range')]).toEqual([206, 'bytes 100-199/2000']);
    expect(part.bytes).toEqual(anMp4().subarray(100, 200));
    expect((await download(ben, { range: 'bytes=5000-' })).status).toBe(416);
  });

  test('a browser is told to save the file as its real type, never to run it', async () => {
    await ana.upload(uploadForm({ ...onShelf, fileName: "it's\r\n.html" }, aJpeg(), 'a.html', 'text/html'));
    expect(Object.fromEntries((await download(ben)).headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': "attachment; filename*=UTF-8''it%27s%0D%0A.html.jpg",
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  test('a file of exactly the limit is accepted', async () => {
    expect((await ana.upload(uploadForm(onShelf, aJpeg(20 * MEGABYTE)))).body.row.sizeBytes).toBe(20 * MEGABYTE);
  });

  test.each([
    ['an image a byte too large', () => aJpeg(20 * MEGABYTE + 1), 'image/jpeg', 413, '20 MB'],
    ['an image far too large', () => aJpeg(40 * MEGABYTE), 'image/jpeg', 413, '20 MB'],
    ['a large image of no stated type', () => aJpeg(21 * MEGABYTE), 'application/octet-stream', 413, '20 MB'],
    ['a large document', () => aPdf(51 * MEGABYTE), 'application/pdf', 413, '50 MB'],
    ['a page sent as an image', () => Buffer.from('<html><body>Hello</body></html>'), 'image/jpeg', 415, 'JPG'],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'image/svg+xml', 415, 'JPG'],
    ['a PDF sent as an image', aPdf, 'image/png', 415, 'application/pdf'],
    ['a broken archive', () => Buffer.from('504b0304140000000800', 'hex'), 'application/pdf', 415, 'DOCX'],
    ['an empty file', () => Buffer.alloc(0), 'application/pdf', 415, 'empty'],
  ])('%s is refused and leaves nothing behind', async (_name, bytes, type, status, words) => {
    const reply = await ana.upload(uploadForm(onShelf, bytes(), 'file', type));
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
    expect(mediaFiles(server.dataDir)).toEqual([]);
    expect(await server.row('attachments', onShelf.id)).toBeNull();
  });

  test('a malformed form is refused and leaves nothing behind', async () => {
    const twoFiles = uploadForm(onShelf, aJpeg());
    twoFiles.append('other', new Blob(['x']), 'other.jpg');
    const noFile = uploadForm(onShelf, aJpeg());
    noFile.delete('file');
    for (const form of [twoFiles, noFile, uploadForm({ ...onShelf, id: '../up' }, aJpeg()), uploadForm({}, aJpeg())]) {
      expect((await ana.upload(form)).status).toBe(400);
    }
    expect((await ana.call('POST', '/attachments', onShelf)).status).toBe(400);
    const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    expect((await ana.send('/attachments', { method: 'POST', headers, body: cutOff })).status).toBe(400);
    expect(mediaFiles(server.dataDir)).toEqual([]);
  });

  test('an upload that breaks off leaves nothing behind', async () => {
    const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'multipart/form-data; boundary=b' };
    const upload = request(`${server.url}/attachments`, { method: 'POST', headers }).on('error', () => undefined);
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(aJpeg(100_000));
    await eventually(() => expect(mediaFiles(server.dataDir)).toHaveLength(1));
    upload.destroy();
    await eventually(() => expect(mediaFiles(server.dataDir)).toEqual([]));
  });

  test("a start clears a killed server's partial upload, but not one under way", async () => {
    const incoming = join(server.dataDir, 'media', 'incoming');
    mkdirSync(incoming, { recursive: true });
    for (const name of ['old', 'fresh']) writeFileSync(join(incoming, name), 'x');
    utimesSync(join(incoming, 'old'), 0, 0);
    await server.stop();
    await server.start();
    expect(mediaFiles(server.dataDir)).toEqual(['fresh']);
  });

  test('needs a live parent in a live store, and outlives it', async () => {
    const onPosition = { parentType: 'position', parentId: shelf.position.id };
    await ana.upload(uploadForm({ ...onShelf, ...onPosition }, aJpeg()));
    const { results } = await ana.push([deletion('positions', await server.row('positions', shelf.position.id))]);
    expect(results[0].status).toBe('ok');
    expect((await download(ben)).status).toBe(200);

    await server.seed({ stores: [{ ...shelf.store, deleted: true }] });
    for (const parent of [onPosition, { ...onShelf, id: randomUUID() }, { ...onPosition, parentId: randomUUID() }]) {
      expect(await ana.upload(uploadForm(parent, aJpeg()))).toMatchObject({
        status: 409,
        body: { error: 'parent_deleted' },
      });
    }
    expect(mediaFiles(server.dataDir)).toEqual([onShelf.id]);
  });

  const byCall = async (client: TestClient) => (await client.call('DELETE', `/attachments/${onShelf.id}`)).body.error;
  const byPush = async (client: TestClient) =>
    (await client.push([deletion('attachments', { id: onShelf.id, updatedAt: null })])).results[0].reason;

  describe.each([
    ['a call', byCall],
    ['a push', byPush],
  ])('deleting by %s', (_name, remove) => {
    test.each(['uploader', 'manager'])('is open to the %s, not to a colleague', async (who) => {
      await ana.upload(uploadForm(onShelf, aJpeg()));
      expect(await remove(ben)).toBe('forbidden');
      expect((await download(ben)).status).toBe(200);
      expect(await remove(who === 'manager' ? manager : ana)).toBeUndefined();
      expect((await download(ben)).status).toBe(404);
      expect(mediaFiles(server.dataDir)).toEqual([]);
    });

    test('keeps a late upload from reviving the file', async () => {
      expect(await remove(ana)).toBeUndefined();
      expect((await ana.upload(uploadForm(onShelf, aJpeg()))).body.row.deleted).toBe(true);
      expect(mediaFiles(server.dataDir)).toEqual([]);
    });
  });

  test('another workspace can neither read, delete nor attach', async () => {
    const stranger = await server.signIn({ workspace: 'Other' });
    await ana.upload(uploadForm(onShelf, aJpeg()));
    expect((await download(stranger)).status).toBe(404);
    expect((await stranger.upload(uploadForm(onShelf, aJpeg()))).body.error).toBe('parent_deleted');
    await byCall(stranger);
    expect((await download(ana)).bytes).toEqual(aJpeg());
    expect((await server.anonymous.call('GET', `/attachments/${onShelf.id}`)).status).toBe(401);
  });
});
