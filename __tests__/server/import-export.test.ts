import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';
import sharp from 'sharp';

import { buildCommand } from '@/__tests__/support/command';
import { aPicture } from '@/__tests__/support/importing';
import { aProduct, aStockedShelf, aStore } from '@/__tests__/support/rows';
import { ENGINES, startTestServer, type TestServer } from '@/__tests__/support/server';
import { imageIdOf } from '@/domain/rows';
import { attachmentPath } from '@/server/media/files';

const command = buildCommand();
afterAll(command.remove);

describe.each(ENGINES)('files by command, on %s', (engine) => {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer({ engine });
    await server.storageOf();
  });
  afterEach(() => server.close());

  const run = (...args: string[]) => command.run(server, args);
  const says = (text: string) => ({ code: 0, stdout: expect.stringContaining(text) });
  const fails = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });

  function fileOf(name: string, content: string | Uint8Array = '') {
    writeFileSync(join(server.dataDir, name), content);
    return join(server.dataDir, name);
  }

  test('stores and planograms come in, go out in inches, and come back unchanged', async () => {
    expect(await run('import', 'stores', fileOf('stores.csv', 'code,name\nN1,North'))).toMatchObject(says('1 added'));
    const list = fileOf('list.csv', 'pog,shelf,upc,facings,w,h\nCans,1,04252614,3,6,12\nCans,2,96385074,1,4,9');
    const planograms = (...args: string[]) => run('import', 'planograms', list, '--depth', '6', ...args);
    expect(await planograms()).toMatchObject(fails('Use --store CODE'));
    expect(await planograms('--store', 'n1')).toMatchObject(fails('Use --segment-width'));
    expect(await planograms('--store', 'n1', '--segment-width', '48in')).toMatchObject(says('Planograms: 1 added'));
    expect(await server.liveRows('planograms')).toMatchObject([{ name: 'Cans', widthCm: 121.92 }]);

    await run('workspace', 'set', '--units', 'in');
    for (const out of [fileOf('out.csv'), fileOf('out.xlsx')]) {
      expect(await run('export', 'positions', out, '--store', 'N1')).toMatchObject(says('Wrote 2 rows'));
      expect(await run('import', 'planograms', out)).toMatchObject(says('0 updated, 1 unchanged, 0 refused'));
    }
    expect(readFileSync(join(server.dataDir, 'out.csv'), 'utf8')).toContain('Segment width (in)');
    expect(await run('export', 'stores', fileOf('out.pdf'))).toMatchObject(fails('.csv or .xlsx'));
  });

  test('a planogram is replaced only with --replace, and devices pull that', async () => {
    const { tables, store, product, position, planogram } = aStockedShelf();
    await server.seed(tables);
    const device = await server.signIn();
    const { cursor } = await device.pull();
    const list = fileOf('Breakfast.csv', 'shelf,upc,w,h,d,shelf width\n1,04252614,6,12,6,90');

    expect(
      (await run('import', 'products', fileOf('wide.csv', `upc,width_cm\n${product.upc},130`), '--dry-run')).stdout,
    ).toContain('overfill “Breakfast” in North 12');
    expect(await run('import', 'planograms', list, '--store', store.code)).toMatchObject(fails('Use --replace'));
    expect(await server.liveRows('products')).toHaveLength(1);
    expect(await run('import', 'planograms', list, '--store', store.code, '--replace')).toMatchObject(
      says('1 updated'),
    );
    const pulled = (await device.pull({ since: cursor })).tables;
    expect(pulled.planograms).toMatchObject([{ id: planogram.id, widthCm: 90 }]);
    expect(pulled.positions).toMatchObject([{ id: position.id, deleted: true }, { deleted: false }]);
  });

  test('pictures from a folder or a ZIP are scaled, and a repeat changes nothing', async () => {
    const [cola, tea] = [aProduct({ upc: '04252614' }), aProduct({ sku: 'T-1' })];
    await server.seed({ products: [cola, tea], stores: [aStore()] });
    await server.addUser();
    const picture = await aPicture(1000, 2000);
    mkdirSync(join(server.dataDir, 'shots/cans'), { recursive: true });
    fileOf('shots/cans/04252614.png', picture);
    fileOf('shots/t-1.png', picture.subarray(0, 60));
    fileOf('shots/logo.png', picture);

    const { stdout } = await run('import', 'images', join(server.dataDir, 'shots'));
    expect(stdout).toMatch(
      /logo.png: No product[^]*t-1.png: It is not a[^]*1 added, 0 updated, 0 unchanged, 2 refused/,
    );
    const id = imageIdOf((await server.row('products', cola.id))!)!;
    expect(await sharp(attachmentPath(await server.storageOf(), id)).metadata()).toMatchObject({
      width: 256,
      height: 512,
    });

    const zip = fileOf('shots.zip', zipSync({ '042100005264.png': picture, 'T-1.png': await aPicture(20, 20) }));
    expect(await run('import', 'images', zip)).toMatchObject(says('1 added, 0 updated, 1 unchanged'));
    expect(await server.liveRows('attachments')).toHaveLength(2);
  });
});
