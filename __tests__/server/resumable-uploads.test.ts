import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync, utimesSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { aJpeg, aPdf, mediaFiles } from '@/__tests__/support/files';
import { aStockedShelf } from '@/__tests__/support/rows';
import { eventually, startTestServer, type TestClient, type TestServer } from '@/__tests__/support/server';
import { MEGABYTE } from '@/domain/rows';

const PATH = '/attachments/uploads';
const TUS = { 'tus-resumable': '1.0.0' };
const PIECE = { ...TUS, 'content-type': 'application/offset+octet-stream' };
const { tables, fixture } = aStockedShelf();

let server: TestServer;
let ana: TestClient, ben: TestClient;
let id: string;

beforeAll(async () => {
  server = await startTestServer();
  await server.seed(tables);
  [ana, ben] = [await server.signIn({ role: 'field' }), await server.signIn({ role: 'field' })];
});
beforeEach(() => {
  rmSync(join(server.dataDir, 'media'), { recursive: true, force: true });
  id = randomUUID();
});
afterAll(() => server.close());

function create(length: number | string = 2000, { type = 'image/jpeg', as = id, client = ana } = {}) {
  const metadata = `id ${btoa(as)},filetype ${btoa(type)}`;
  return client.send(PATH, {
    method: 'POST',
    headers: { ...TUS, 'upload-length': String(length), 'upload-metadata': metadata },
  });
}

const patch = (offset: number, bytes: Buffer, client = ana) =>
  client.send(`${PATH}/${id}`, {
    method: 'PATCH',
    headers: { ...PIECE, 'upload-offset': String(offset) },
    body: new Uint8Array(bytes),
  });

const offsetFor = async (client = ana) =>
  (await client.send(`${PATH}/${id}`, { method: 'HEAD', headers: TUS })).headers.get('upload-offset');

const finish = (parentId = fixture.id, client = ana) =>
  client.call('POST', `${PATH}/${id}/finish`, { parentType: 'fixture', parentId, fileName: 'shelf.jpg' });

test('pieces become an attachment only once they are all there', async () => {
  expect((await create()).headers.get('location')).toBe(`${PATH}/${id}`);
  await patch(0, aJpeg().subarray(0, 1500));
  expect((await finish()).body.error).toBe('incomplete');
  expect((await patch(1000, aJpeg().subarray(1000))).status).toBe(409);
  expect((await patch(1500, aJpeg())).status).toBe(413);
  await patch(1500, aJpeg().subarray(1500));

  expect((await finish()).body).toMatchObject({ remoteId: id, row: { sizeBytes: 2000, createdBy: ana.user.id } });
  expect(Buffer.from(await (await ben.send(`/attachments/${id}`)).arrayBuffer())).toEqual(aJpeg());
  expect(mediaFiles(server.dataDir)).toEqual([id]);
});

test('an upload is only its own user’s', async () => {
  await create();
  await patch(0, aJpeg());
  expect([await offsetFor(ben), (await patch(0, aJpeg(), ben)).status]).toEqual([null, 404]);
  expect((await finish(fixture.id, ben)).body.error).toBe('incomplete');
  await create(2000, { client: ben });
  expect(await offsetFor()).toBe('2000');
  expect((await server.anonymous.send(PATH, { method: 'POST' })).status).toBe(401);
});

test('a bad start is refused before any byte is sent', async () => {
  const replies = [
    create(20 * MEGABYTE + 1),
    create(201 * MEGABYTE, { type: 'x' }),
    create(''),
    create(9, { as: '../up' }),
  ];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([413, 413, 400, 400]);
  expect(mediaFiles(server.dataDir)).toEqual([]);
});

test.each([
  ['a disguised file', aPdf(), 'application/pdf'],
  ['an empty file', Buffer.alloc(0), 'empty'],
])('%s is refused as in a form, and leaves nothing behind', async (_name, bytes, words) => {
  await create(bytes.length);
  await patch(0, bytes);
  expect(await finish()).toMatchObject({ status: 415, body: { message: expect.stringContaining(words) } });
  expect(mediaFiles(server.dataDir)).toEqual([]);
});

test('the bytes outlast a refusal of their parent', async () => {
  await create();
  await patch(0, aJpeg());
  expect((await finish(randomUUID())).body.error).toBe('parent_deleted');
  expect((await finish()).status).toBe(200);
});

test('a request on a link that died without a word does not hold the upload', async () => {
  await create();
  const headers = { ...PIECE, authorization: `Bearer ${ana.token}`, 'upload-offset': 0, 'content-length': 2000 };
  const silent = request(`${server.url}${PATH}/${id}`, { method: 'PATCH', headers }).on('error', () => undefined);
  silent.write(aJpeg().subarray(0, 700));
  await eventually(async () => expect(await offsetFor()).toBe('700'));
  await patch(700, aJpeg().subarray(700));
  expect((await finish()).status).toBe(200);
  silent.destroy();
});

test('a user keeps at most 20 unfinished uploads', async () => {
  for (let count = 0; count < 25; count++) await create(2000, { as: randomUUID() });
  expect(mediaFiles(server.dataDir).filter((name) => !name.endsWith('.json'))).toHaveLength(20);
});

test('an abandoned upload is removed, but not an old one that still moves', async () => {
  const abandoned = randomUUID();
  await Promise.all([create(), create(2000, { as: abandoned })]);
  const folder = join(server.dataDir, 'media', 'resumable', ana.user.id);
  for (const name of readdirSync(folder)) if (name !== id) utimesSync(join(folder, name), 0, 0);
  await server.stop();
  await server.start();
  expect(mediaFiles(server.dataDir).sort()).toEqual([id, `${id}.json`]);
});
