import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import Papa from 'papaparse';

import { importingDevice, workbookOf, type Given } from '@/__tests__/support/importing';
import { aProduct, aStockedShelf, nextUpc } from '@/__tests__/support/rows';
import { productFields, type Product } from '@/domain/rows';

async function run(file: string | Uint8Array, given: Given = {}, stored: Product[] = []) {
  const plan = await (await importingDevice({ products: stored })).preview('products', file, given);
  const written = plan.products;
  return { ...plan, written, products: written.map((p) => [p.upc, p.name, p.brand, p.widthCm, p.heightCm, p.depthCm]) };
}

const CLEAN = `upc,name,brand,width,height,depth
012345678905,Crème brûlée,Doña Ana,10.5,20.25,4
4021457613809,"Oats, large",Acme,19.1,30,7.62
04252614,"Tray 5""",,1200.5,3,45
`;

const SEMICOLONS = `upc;name;brand;width;height;depth
012345678905;Crème brûlée;Doña Ana;10,5;20,25;4
4021457613809;Oats, large;Acme;19,1;30;7,62
04252614;"Tray 5""";;1.200,5;3;45
`;

const withHeader = (header: string) => CLEAN.replace(/.*/, header);

describe('a file as people save it', () => {
  test.each([
    ['clean', CLEAN],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('4\n', '4\r')],
    ['semicolons and decimal commas', SEMICOLONS],
    ['tabs and decimal commas', SEMICOLONS.replaceAll(';', '\t')],
    ['a title with commas over semicolons', `Range, spring, all stores\n\n${SEMICOLONS}`],
    ['export details above the header', `sep=,\nCategory,Cereal\nBrand,All\n,,,,,\n${CLEAN}`],
    ['empty rows', CLEAN.replaceAll('\n', '\n\n  \n,,,,,\n')],
    ['other case and spacing', withHeader(' Bar Code ,PRODUCT_NAME,Brand  name,WIDTH ,Height (CM),depthCm')],
    ['other usual headers', withHeader('EAN-13,Item description,brand,W,H,D')],
    ['a space after each separator', CLEAN.replace(/,(?! )/g, ', ')],
    ['a separator after each row', CLEAN.replace(/(\d)\n/g, '$1,\n')],
    ['separate accents and no-break spaces', CLEAN.normalize('NFD').replaceAll(' ', '\u00a0')],
    ['codes formatted as numbers', CLEAN.replace('4021457613809', '"4,021,457,613,809"')],
    ['full-width digits', CLEAN.replace(/[124]/g, (digit) => '０１２３４'[Number(digit)]!)],
    ['dashes for units', CLEAN.replace('\n', '\n-,-,-,-,cm,-\n')],
    ['guarded codes', CLEAN.replace('012345678905', "'0 12345-67890 5").replace('809', '809.0')],
  ])('%s', async (_, file) => {
    expect(await run(file)).toMatchObject({
      refused: [],
      products: [
        ['012345678905', 'Crème brûlée', 'Doña Ana', 10.5, 20.25, 4],
        ['4021457613809', 'Oats, large', 'Acme', 19.1, 30, 7.62],
        ['04252614', 'Tray 5"', '', 1200.5, 3, 45],
      ],
    });
  });

  test('any text that a spreadsheet writes comes back, and as a valid product', async () => {
    const name = fc.stringMatching(/^[a-zé",;|<=]([a-zé",;|'<=] ?){0,20}[a-zé",;]$/);
    const files = fc.tuple(fc.array(name, { minLength: 1, maxLength: 5 }), fc.constantFrom(',', ';', '\t'));
    const property = fc.asyncProperty(files, async ([names, delimiter]) => {
      const data = names.map((text) => [nextUpc(), text, 5, 6, 7]);
      const { written } = await run(
        Papa.unparse({ fields: ['upc', 'name', 'width', 'height', 'depth'], data }, { delimiter }),
      );
      expect(written.map((product) => productFields.parse(product).name)).toEqual(names);
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});

describe('sizes', () => {
  async function widths(header: string, cells: string[], options?: Given) {
    const rows = cells.map((cell) => `${nextUpc()};${cell};50cm;50cm`);
    const { written, refused } = await run([`upc;${header};height;depth`, ...rows].join('\n'), options);
    return [...written.map((product) => product.widthCm), ...refused];
  }

  test.each([
    ['width_m', '0.0355131961405', 3.55],
    ['Width (mm)', '125', 12.5],
    ['WIDTHMM', '125', 12.5],
    ['Width in inches', '2', 5.08],
    ['Width in mm', '20', 2],
    ['width', '3.25 in', 8.255],
    ['width', '3.25"', 8.255],
    ['width_mm', '12cm', 12],
    ['width', '1.25E+01', 12.5],
    ['width_mm', '1\u00a0200,5', 120.05],
    ['width', '3,125 in', 7.9375],
    ['width', '3 1/4 in', 8.255],
    ['Width (in)', '2½', 6.35],
    ['Width (in)', '1-3/8', 3.4925],
    ['width_m', '0,125', 12.5],
  ])('%s of %s is %d cm', async (header, cell, cm) => {
    expect(await widths(header, [cell])).toEqual([cm]);
  });

  test('the option gives the unit only where the file does not', async () => {
    expect(await widths('width', ['100', '4 in'], { unit: 'mm' })).toEqual([10, 10.16]);
    expect(await widths('width_cm', ['100'], { unit: 'mm' })).toEqual([100]);
  });

  test('a row or a column of units counts', async () => {
    const inRow = await run('upc,width,height,depth\n,(mm),mm,in\n04252614,100,200,2');
    expect(inRow).toMatchObject({ refused: [], written: [{ widthCm: 10, heightCm: 20, depthCm: 5.08 }] });
    expect(await widths('width;UOM', ['100;MMT', '4;INH', '20;EA', '4;hands'])).toEqual([
      10,
      10.16,
      20,
      '5: “hands” is no known unit. Use mm, cm, m, in or ft',
    ]);
    expect(await widths('width;Width UOM;Weight UOM', ['100;MMT;KGM'])).toEqual([10]);
  });

  test('a unit that is unknown or implausible is asked for', async () => {
    await expect(run('upc,width,height,depth\n,hands,hands,hands\n04252614,1,2,3')).rejects.toThrow('in “hands”');
    await expect(run('upc,Width (dm)\n04252614,2', { columns: { width: 1 } })).rejects.toThrow('in “dm”');
    const bare = 'upc,w,h,d\n04252614,66,122,66';
    await expect(run(bare)).rejects.toThrow('a typical size would be 122 cm');
    await expect(run('upc,w,h,d\n04252614,0.07,0.12,0.07')).rejects.toThrow('Choose the unit');
    expect(await run(bare, { unit: 'mm' })).toMatchObject({
      written: [{ heightCm: 12.2 }],
      unitsUsed: { width: ['mm'] },
    });
    expect((await run(bare, { unit: 'cm' })).written).toMatchObject([{ heightCm: 122 }]);
  });

  test('bare numbers are in the units of the workspace', async () => {
    expect(await widths('width', ['4'], { units: 'in' })).toEqual([10.16]);
  });

  test('a depth for the file goes only to new products without one', async () => {
    const known = aProduct();
    const file = `upc,width,height,depth\n${known.upc},11,20,\n04252614,5,9,\n96385074,5,9,3`;
    expect((await run(file, {}, [known])).refused).toEqual([expect.stringContaining('3: depth is missing')]);
    expect((await run(file, { depthCm: 2 }, [known])).written.map(({ depthCm }) => depthCm)).toEqual([8, 2, 3]);
  });

  test('a thin side is saved as 1 cm and listed, but a speck is refused', async () => {
    expect(await run('upc,w,h,d\n04252614,8,12,0.3\n96385074,0.2,0.2,0.2\n012345678905,9,9,9')).toMatchObject({
      written: [{ depthCm: 1 }, { depthCm: 9 }],
      adjusted: ['2: depth is 0.3 cm, and is saved as the least size, 1 cm'],
      refused: [expect.stringContaining('3: width “0.2” is 0.2 cm')],
    });
  });

  test('a number that reads both ways follows the other sizes, or is refused', async () => {
    expect(await widths('width', ['1,200', '4,5'], { unit: 'cm' })).toEqual([1.2, 4.5]);
    expect(await widths('width_mm', ['1,200', '45.5'])).toEqual([120, 4.55]);
    const refusal = '2: width “1,200” could mean 1.2 or 1200. Write it as one of those';
    expect(await widths('width', ['1,200', '45'], { unit: 'cm' })).toEqual([45, refusal]);
    expect(await widths('width', ['1,200', '4,5', '4.5'])).toEqual([4.5, 4.5, refusal]);
  });

  test.each(['n/a', 'NaN', '#REF!', 'about 12', '12 kg', '1.2.3', '3 1/0', '4 hands', '10-12', '0x10'])(
    '“%s” is not a length',
    async (cell) => {
      expect(await widths('width', [cell])).toEqual([`2: width “${cell}” is not a length`]);
    },
  );
});

describe('codes', () => {
  const sized = (header: string, ...rows: string[]) =>
    [`${header},w,h,d`, ...rows.map((row) => `${row},5,6,7`)].join('\n');
  const codesOf = async (file: string, given?: Given) => (await run(file, given)).written.map(({ upc }) => upc);

  test('a file without check digits saves nothing until the user says so', async () => {
    // The last passes by chance.
    const file = sized('upc', '0003600029145', '0088491212974', '0425261', '402145761380', '0003600029147');
    await expect(run(file)).rejects.toThrow('of the codes fail their check digit');
    const completed = ['036000291452', '884912129741', '04252614', '4021457613809', '036000291476'];
    expect(await codesOf(file, { checkDigits: 'missing' })).toEqual(completed);
    expect((await run(file, { checkDigits: 'present' })).refused.length).toBeGreaterThan(2);
  });

  test('dropped zeros come back', async () => {
    expect(await codesOf(sized('upc', '36000291452', '1234565'))).toEqual(['036000291452', '01234565']);
  });

  test('a UPC-E and its long form are one product, and a repeat is no error', async () => {
    expect(await run(sized('upc', '01234565', '012345000065'))).toMatchObject({ added: 1, unchanged: 1, refused: [] });
    expect(await run(sized('upc', '01234565'), {}, [aProduct({ upc: '012345000065' })])).toMatchObject({ added: 0 });
  });

  test('the code comes from whichever of two columns has it', async () => {
    const file = sized('UPC,EAN', '036000291452,', ',4021457613809', 'n/a,96385074');
    expect(await codesOf(file)).toEqual(['036000291452', '4021457613809', '96385074']);
  });

  test('of two codes in a cell the first is kept, and the second reported', async () => {
    expect(await run(sized('upc', '036000291452 | 96385074'))).toMatchObject({
      written: [{ upc: '036000291452' }],
      adjusted: ['2: Saved under 036000291452. The other code, 96385074, is not kept'],
    });
  });
});

describe('refused rows', () => {
  test('each has its true line and its reason, and the rest arrive', async () => {
    const { products, refused } = await run(`Spring range

upc,name,width,height,depth
012345678905,"Two
lines",10,10,10

6.93217E+12,Rounded,10,10,10
6932170000000,Widened,10,10,10
012345678906,Typo,10,10,10
,No code,10,10,10
4021457613809,Flat,0,10,10
4021457613830,Comma,10,5,10,10
8001480020726,No depth,10,10,
12345678905,Again,20,20,20
04252614,Cr\ufffdme,10,10,10
036000291452,Short,10,10
036000291452,"Best" oats",10,10,10
036000291452,,10,10,10`);
    expect(products.map(([, name]) => name)).toEqual(['Two lines', '036000291452']);
    expect(refused).toEqual(
      [
        '7: A spreadsheet rounded the UPC to 6.93217E+12',
        '8: A spreadsheet rounded the UPC to 6932170000000',
        '9: upc “012345678906”: The check digit does not match',
        '10: The row has no UPC',
        '11: width “0” is 0 cm, outside 1 to 2000 cm',
        '12: The row has 6 cells and the header has 5',
        '13: depth is missing',
        '14: upc 012345678905 is already on line 4',
        '15: name “Cr\ufffdme” has lost a letter',
        '16: The row has 4 cells',
        '17: A quotation mark is out of place',
      ].map((start) => expect.stringContaining(start)),
    );
  });
});

describe('known products', () => {
  const oats = aProduct({ upc: '0884912129741', name: 'Oats', imageUrl: `/attachments/${randomUUID()}` });

  test('are updated by their code, and keep what the file does not say', async () => {
    const result = await run('upc,name,brand,width\n884912129741,,,12', {}, [oats]);
    expect(result).toMatchObject({
      added: 0,
      updated: 1,
      written: [{ id: oats.id, upc: oats.upc, name: 'Oats', brand: oats.brand, imageUrl: oats.imageUrl, widthCm: 12 }],
    });
  });

  test('are not rewritten when nothing differs', async () => {
    const result = await run('upc,name,width_mm\n884912129741,884912129741,100', {}, [oats]);
    expect(result).toMatchObject({ unchanged: 1, written: [] });
  });
});

describe('the preview', () => {
  test('names the planograms that new sizes would overfill', async () => {
    const { tables, product, planogram } = aStockedShelf();
    const { preview } = await importingDevice(tables);
    const overfilled = async (width: number) =>
      (await preview('products', `upc,width_cm\n${product.upc},${width}`)).overfilled;
    expect(await overfilled(120)).toEqual([]);
    expect(await overfilled(121)).toMatchObject([{ planogram: { id: planogram.id } }]);
  });

  test('is all that is saved: a colleague’s newer edit stops the import', async () => {
    const oats = aProduct();
    const { preview, me, openColleague } = await importingDevice({ products: [oats] });
    const plan = await preview('products', `upc,name,w,h,d\n${oats.upc},${oats.name},,,\n04252614,Cola,6,12,6`);
    const colleague = await openColleague();
    await colleague.edit('products', oats.id, { name: 'Rolled oats' });
    await colleague.sync();
    await me.sync();
    await expect(plan.save()).rejects.toThrow('changed the same items');
    expect([(await me.row('products', oats.id)).name, me.counts()]).toEqual(['Rolled oats', [0, 0]]);
  });

  test('still holds once the server has stamped the user’s own rows', async () => {
    const { run: save, preview, me, reader } = await importingDevice();
    await save('products', 'upc,w,h,d\n04252614,6,12,6');
    const plan = await preview('products', 'upc,name\n04252614,Cola');
    await me.sync();
    await plan.save();
    await me.sync();
    expect([me.counts(), await reader.products()]).toMatchObject([[0, 0], [{ name: 'Cola' }]]);
  });
});

describe('columns', () => {
  test.each([
    'SKU,"GTIN, UPC, EAN, or ISBN",Name,Brands,Categories,Width (cm),Height (cm),Length (cm)',
    'Variant SKU,Variant Barcode,Title,Vendor,Product Category,Width,Height,Depth',
    'Item No.,Scan Code,Item Description,Manufacturer,Department,Unit Width,Unit Height,Unit Length',
    'article_number,gtin,name,brand,category,w,h,d',
  ])('%s', async (header) => {
    const { written } = await run(`${header}\n007,04252614,Cola,Fizz,Drinks,6,12,7`);
    const fields = {
      sku: '007',
      name: 'Cola',
      brand: 'Fizz',
      category: 'Drinks',
      widthCm: 6,
      heightCm: 12,
      depthCm: 7,
    };
    expect(written).toMatchObject([fields]);
  });

  test('are found in the sheet of a workbook that has them, whose numbers are never ambiguous', async () => {
    const workbook = await workbookOf({
      Notes: [['Spring range'], ['Ask head office']],
      Range: [
        ['Range'],
        [],
        ['UPC', 'Name', 'Width', 'Height', 'Depth'],
        [36000291452, 'Tea', 1.125, 20, 5],
        [1, 'Odd'],
      ],
    });
    expect(await run(workbook)).toMatchObject({
      products: [['036000291452', 'Tea', '', 1.125, 20, 5]],
      refused: [expect.stringMatching(/^5: upc “1”/)],
    });
    await expect(run(workbook, { sheet: 'notes' })).rejects.toThrow('No column is headed UPC');
    await expect(run(workbook, { sheet: 'Autumn' })).rejects.toThrow('The sheets are: Notes, Range');
  });

  test('can be chosen or left out', async () => {
    const file = 'Sortiment\nCode;Artikel;brand;B (mm);Hoch;Tief\n04252614;Cola;Fizz;66;12,2;6,6';
    const { products } = await run(file, { columns: { upc: 0, name: 1, brand: null, width: 3, height: 4, depth: 5 } });
    expect(products).toEqual([['04252614', 'Cola', '', 6.6, 12.2, 6.6]]);
  });

  test('a name wins over a description, and a case width is not the width', async () => {
    const { products } = await run('description,name,upc,case width,width,height,depth\nLong,Cola,04252614,40,6,7,8');
    expect(products).toEqual([['04252614', 'Cola', '', 6, 7, 8]]);
  });
});

test.each([
  ['id,width,height\n1,2,3', 'No column is headed UPC'],
  ['upc,Width,width\n04252614,2,3', 'Two columns are headed “Width”'],
])('%s cannot be imported', async (file, message) => {
  await expect(run(file)).rejects.toThrow(message);
});
