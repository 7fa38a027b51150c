import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { workbookOf } from '@/__tests__/support/importing';
import { USUAL_HEADERS } from '@/domain/importing';
import { checkFileSize, readTable, unpaced, type ReadOptions } from '@/domain/sheets';

const MEGABYTE = 2 ** 20;
const SHEET = 'xl/worksheets/sheet1.xml';

function read(file: string | Uint8Array, options: ReadOptions = {}) {
  return readTable(Buffer.from(file), options, USUAL_HEADERS.products, unpaced);
}

async function workbookWith(change: (xml: string) => string) {
  const parts = unzipSync(
    await workbookOf({
      Range: [
        ['upc', 'name'],
        [1, 'Tea'],
      ],
    }),
  );
  return Buffer.from(zipSync({ ...parts, [SHEET]: strToU8(change(strFromU8(parts[SHEET]!))) }));
}

/** Sets the size that the archive's directory claims for the sheet. */
function claiming(size: number, archive: Buffer) {
  archive.writeUInt32LE(size, archive.lastIndexOf(SHEET) - 22);
  return archive;
}

test.each([
  ['windows-1252', Buffer.from('upc,name\n1,Cr\xe8me \x80', 'latin1'), 'Crème €'],
  ['utf-16le', Buffer.from('\ufeffupc\tname\r\n1\tCrème', 'utf16le'), 'Crème'],
  ['utf-16le', Buffer.from('upc,name\n1,Tea', 'utf16le'), 'Tea'],
  ['shift_jis', Buffer.from('upc,name\n1,\x92\x83', 'latin1'), '茶'],
])('%s is refused until it is named', async (encoding, file, name) => {
  await expect(read(file)).rejects.toThrow('not UTF-8 text. Choose the encoding');
  expect((await read(file, { encoding })).rows).toMatchObject([{ cells: ['1', name] }]);
});

test('cells and line numbers are right wherever the pieces of a long file end', async () => {
  const text = fc.stringMatching(/^[a-z][é茶",\n ]{0,12}[a-z]$/);
  const property = fc.asyncProperty(fc.array(text, { minLength: 3, maxLength: 9 }), async (texts) => {
    const data = Array.from({ length: 5000 }, (_, at) => [String(at), texts[at % texts.length]!]);
    const { rows } = await read(Papa.unparse([['upc', 'name'], ...data], { newline: '\n' }).replaceAll('\n', '\r\n'));
    expect(rows.map(({ cells }) => cells).join('|')).toBe(data.join('|'));
    expect(rows.at(-1)?.line).toBe(data.slice(0, -1).join('\n').split('\n').length + 2);
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
});

test.each([
  ['empty', () => '\n \n', 'The file is empty'],
  ['only a header', () => 'upc,name\n', 'no rows'],
  ['an open quote', () => 'upc,name\n1,Cola\n2,"Oats\n3,Tea', 'Line 3 opens a quotation'],
  ['too many rows', () => `upc,name\n${'1,a\n'.repeat(200_001)}`, 'more than 200000 rows'],
  ['too many columns', () => `upc,name${',x'.repeat(500)}\n1`, 'more than 500 columns'],
  ['49 MB of blank lines', () => `upc,name\n1,a${'\n'.repeat(49 * MEGABYTE)}`, 'more than 500000 lines'],
  ['a 49 MB row', () => `upc,name\n1${','.repeat(49 * MEGABYTE)}`, 'Line 2 is longer than'],
  ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old XLS format'],
  ['half a workbook', async () => (await workbookWith((xml) => xml)).subarray(0, 1500), 'damaged'],
  ['a workbook with broken XML', () => workbookWith((xml) => xml.slice(0, -30)), 'damaged'],
  ['a ZIP of something else', () => zipSync({ 'a.txt': strToU8('a') }), 'damaged'],
  [
    'a workbook that unpacks too large',
    async () => claiming(201 * MEGABYTE, await workbookWith((xml) => xml + randomBytes(MEGABYTE).toString('hex'))),
    'unpacks to',
  ],
  ['one that hides its size', async () => claiming(900, await workbookWith((xml) => xml.padEnd(MEGABYTE))), 'damaged'],
  ['a cell in the far corner', () => workbookWith((xml) => xml.replace('"B2"', '"XFD999999"')), 'columns'],
  ['endless empty rows', () => workbookWith((xml) => xml.replace('<row', `${'<row/>'.repeat(600_000)}<row`)), 'lines'],
  ['a row past the last', () => workbookWith((xml) => xml.replace('r="2"', 'r="9000000000"')), 'damaged'],
])('%s is refused', async (_, make, message) => {
  await expect(read(await make())).rejects.toThrow(message);
});

test('a file past the limit is refused by its size alone', () => {
  expect(() => checkFileSize(50 * MEGABYTE + 1)).toThrow('larger than 50 MB');
});
