import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import Papa from 'papaparse';

import { aProduct, nextUpc } from '@/__tests__/support/rows';
import {
  checkCatalogueSize,
  describeFault,
  importCatalogue,
  readCatalogueTable,
  type ImportOptions,
} from '@/domain/importing';
import { gtinKey, productFields, type Product } from '@/domain/rows';

async function run(file: string | Uint8Array, options: ImportOptions = {}, stored: Product[] = []) {
  const written: Product[] = [];
  const table = readCatalogueTable(typeof file === 'string' ? Buffer.from(file) : file);
  const report = await importCatalogue(table, options, {
    rowsPerBatch: 2,
    newId: randomUUID,
    take: async ({ upcKeys, changesFor }) => {
      const known = stored.filter((product) => upcKeys.includes(gtinKey(product.upc)));
      written.push(...changesFor(known).map((change) => change.after!));
    },
  });
  return {
    ...report,
    written,
    products: written.map((p) => [p.upc, p.name, p.brand, p.widthCm, p.heightCm, p.depthCm]),
    refused: report.refused.map(({ line, fault }) => `${line}: ${describeFault(fault)}`),
  };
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
    const name = fc.stringMatching(/^[a-zé",;|'<=]([a-zé",;|'<=] ?){0,20}[a-zé",;]$/);
    const files = fc.tuple(fc.array(name, { minLength: 1, maxLength: 5 }), fc.constantFrom(',', ';', '\t'));
    const property = fc.asyncProperty(files, async ([names, delimiter]) => {
      const data = names.map((text) => [nextUpc(), text, 5, 6, 7]);
      const { written } = await run(
        Papa.unparse({ fields: ['upc', 'name', 'width', 'height', 'depth'], data }, { delimiter }),
      );
      expect(written.map((product) => productFields.parse(product).name)).toEqual(names);
    });
    await fc.assert(property, { seed: 7, numRuns: 150 });
  });
});

describe('sizes', () => {
  async function widths(header: string, cells: string[], options?: ImportOptions) {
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
    ['width', '3.25 in', 8.26],
    ['width', '3.25"', 8.26],
    ['width_mm', '12cm', 12],
    ['width', '1.25E+01', 12.5],
    ['width_mm', '1\u00a0200,5', 120.05],
    ['width', '3,125 in', 7.94],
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
    expect(await widths('width;UOM', ['100;mm', '100;EA'])).toEqual([10, 100]);
  });

  test('a number that reads both ways follows the other sizes, or is refused', async () => {
    expect(await widths('width', ['1,200', '4,5'])).toEqual([1.2, 4.5]);
    expect(await widths('width_mm', ['1,200', '45.5'])).toEqual([120, 4.55]);
    const refusal = '2: width “1,200” could mean 1.2 or 1200. Write it as one of those';
    expect(await widths('width', ['1,200', '45'])).toEqual([45, refusal]);
    expect(await widths('width', ['1,200', '4,5', '4.5'])).toEqual([4.5, 4.5, refusal]);
  });

  test.each(['n/a', 'NaN', '#REF!', 'about 12', '12 kg', '1.2.3', '3 1/4', '10-12', '0x10'])(
    '“%s” is not a length',
    async (cell) => {
      expect(await widths('width', [cell])).toEqual([`2: width “${cell}” is not a length`]);
    },
  );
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
4021457613809,Thin,0.99,10,10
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
        '11: width “0.99” is 0.99 cm, outside 1 to 2000 cm',
        '12: The row has 6 cells and the header has 5',
        '13: depth is missing',
        '14: UPC 12345678905 is already on line 4',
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
    expect(result).toMatchObject({ added: 0, updated: 1, written: [{ ...oats, widthCm: 12 }] });
  });

  test('are not rewritten when nothing differs', async () => {
    const result = await run('upc,name,width_mm\n884912129741,884912129741,100', {}, [oats]);
    expect(result).toMatchObject({ unchanged: 1, written: [] });
  });
});

describe('columns', () => {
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

describe('a file that cannot be read', () => {
  test.each([
    ['Windows-1252', Buffer.from(CLEAN, 'latin1'), 'save it as “CSV UTF-8”'],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'save it as “CSV UTF-8”'],
    ['empty', '\n \n', 'The file is empty'],
    ['only a header', 'upc,name\n', 'no rows'],
    ['no codes', 'id,width,height\n1,2,3', 'No column is headed UPC'],
    ['a header twice', 'upc,Width,width\n04252614,2,3', 'Two columns are headed “Width”'],
    ['an open quote', 'upc,name\n04252614,Cola\n012345678905,"Oats\n036000291452,Tea', 'Line 3 opens a quotation'],
    ['too many rows', `upc,name\n${'1,a\n'.repeat(200_001)}`, 'more than 200000 rows'],
    ['too many columns', `upc,name${',x'.repeat(500)}\n1`, 'more than 500 columns'],
  ])('%s', async (_, file, message) => {
    await expect(run(file)).rejects.toThrow(message);
  });

  test('too large', () => {
    expect(() => checkCatalogueSize(50 * 2 ** 20 + 1)).toThrow('larger than 50 MB');
  });
});

test('a UPC that two offline managers both added updates both products, each once', async () => {
  const upc = nextUpc();
  const [stale, current, other] = [aProduct({ upc }), aProduct({ upc, widthCm: 12 }), aProduct({ upc })];
  const { written, updated, unchanged } = await run(`upc,width\n${upc},12`, {}, [stale, other, stale, current]);
  expect([written, updated, unchanged]).toEqual([[stale, other].map((one) => ({ ...one, widthCm: 12 })), 1, 0]);
});
