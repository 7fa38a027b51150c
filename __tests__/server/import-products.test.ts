import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildCommand } from '@/__tests__/support/command';
import { aProduct, nextUpc } from '@/__tests__/support/rows';
import { ENGINES, startTestServer, type TestServer } from '@/__tests__/support/server';

const command = buildCommand();
afterAll(command.remove);

describe.each(ENGINES)('planogram import products, beside a running server on %s', (engine) => {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer({ engine });
    await server.storageOf();
  });
  afterEach(() => server.close());

  function run(content: string | Buffer, ...args: string[]) {
    const file = join(server.dataDir, 'range.csv');
    writeFileSync(file, content);
    return command.run(server, ['import', 'products', file, ...args]);
  }

  test('adds, updates and lists refused rows, and devices pull the result', async () => {
    const oats = aProduct({ upc: '0884912129741' });
    const same = aProduct();
    const deleted = aProduct({ upc: '04252614', deleted: true });
    await server.seed({ products: [oats, same, deleted] });
    const device = await server.signIn();
    const { cursor } = await device.pull();

    const { code, stdout } = await run(`EAN;Width (mm);Height (mm);Depth (mm)
884912129741;125,5;200;80
${same.upc};100;200;80
6.93217E+12;10;10;10
04252614;66;122;66`);

    expect(code).toBe(0);
    expect(stdout).toContain('width from “Width (mm)” in mm');
    expect(stdout).toContain('Line 4: A spreadsheet rounded the UPC to 6.93217E+12');
    expect(stdout).toContain('1 added, 1 updated, 1 unchanged, 1 refused');
    expect((await device.pull({ since: cursor })).tables.products).toMatchObject([
      { id: oats.id, upc: oats.upc, name: oats.name, brand: oats.brand, widthCm: 12.55 },
      { upc: '04252614', name: '04252614', widthCm: 6.6, deleted: false },
    ]);
  });

  test('takes columns, a unit and a workspace, and a dry run saves nothing', async () => {
    await server.storageOf('South');
    const file = 'Art. no,Label,brand,Across,height,depth\n04252614,Cola,Fizz,2,4,2';
    const args = [
      '--unit',
      'in',
      ...['upc=art no', 'name=Label', 'brand=', 'width=Across'].flatMap((c) => ['--column', c]),
    ];

    expect(await run(file, ...args)).toMatchObject({ code: 1, stderr: expect.stringContaining('--workspace') });
    expect((await run(file, ...args, '--workspace', 'south', '--dry-run')).stdout).toContain('1 added');
    expect(await server.liveRows('products', 'South')).toEqual([]);

    await run(file, ...args, '--workspace', 'south');
    expect(await server.liveRows('products', 'South')).toMatchObject([{ name: 'Cola', brand: '', widthCm: 5.08 }]);
    expect(await server.liveRows('products')).toEqual([]);
  });

  test('takes an encoding, a depth and missing check digits, shows a sample, and prints no escapes', async () => {
    const file = Buffer.from('upc,name,w,h\n3600029145,Cr\xe8me,3 in,4 in\n\x1b[2J,x,5,5', 'latin1');
    const { stdout } = await run(file, '--encoding', 'latin1', '--depth', '2in', '--check-digits', 'missing');
    expect(stdout).toContain('width from “w” in inches');
    expect(stdout).toContain('036000291452 Crème, 7.62 × 10.16 × 5.08 cm');
    expect(stdout).not.toContain('\x1b');
    expect(await server.liveRows('products')).toMatchObject([{ upc: '036000291452', depthCm: 5.08 }]);
  });

  test('two imports of one file at once add each product once', async () => {
    const file = join(server.dataDir, 'large.csv');
    writeFileSync(file, ['upc,w,h,d', ...Array.from({ length: 11_000 }, () => `${nextUpc()},5,6,7`)].join('\n'));
    const runs = await Promise.all([1, 2].map(() => command.run(server, ['import', 'products', file])));
    expect(runs).toMatchObject([{ code: 0 }, { code: 0 }]);
    expect(await server.liveRows('products')).toHaveLength(11_000);
  });

  test('says why a file cannot be imported', async () => {
    const failure = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });
    expect(await run(Buffer.from('upc,name\n04252614,Crème', 'latin1'))).toMatchObject(failure('--encoding NAME'));
    expect(await run('upc,w,h,d\n04252614,66,122,66')).toMatchObject(failure('Use --unit'));
    expect(await run('upc,w,h,d\n3600029145,6,12,6')).toMatchObject(failure('--check-digits missing'));
    expect(await run('upc,w,h\n04252614,6,12', '--depth', 'deep')).toMatchObject(failure('--depth takes a length'));
    expect(await run('id,width\n1,2')).toMatchObject(failure('--column FIELD=HEADER. The headers are: id, width.'));
    expect(await run('id,width\n1,2', '--column', 'upc=code')).toMatchObject(failure('No column is headed “code”'));
    expect(await run('id,width\n1,2', '--column', 'price=id')).toMatchObject(failure('FIELD is one of upc'));
    expect(await run('upc,width\n1,2')).toMatchObject(failure('No row of the file could be imported'));

    const huge = join(server.dataDir, 'range.csv');
    truncateSync(huge, 60 * 2 ** 20);
    expect(await command.run(server, ['import', 'products', huge])).toMatchObject(failure('larger than 50 MB'));
    expect(await command.run(server, ['import', 'products', `${huge}.old`])).toMatchObject(failure('no file at'));
    expect(await server.liveRows('products')).toEqual([]);
  });
});
