import fc from 'fast-check';
import { strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { joinBytes, listZip, readTable, streamOf, unpaced, unpackInPieces, writeSheet } from '@/domain/sheets';

const KINDS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

interface Parts {
  strings?: string;
  styles?: string;
  settings?: string;
}

/** A header, and under it these rows of XML. */
function workbook(rows: string, { strings = '', styles = '', settings = '' }: Parts = {}) {
  const parts = {
    'xl/worksheets/range.xml': `<x:worksheet xmlns:x="main"><x:sheetData><x:row><x:c t="str"><x:v>Name</x:v></x:c>
      <x:c t="str"><x:v>UPC</x:v></x:c></x:row>${rows}</x:sheetData></x:worksheet>`,
    'xl/texts.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet>${styles}</styleSheet>`,
    'xl/workbook.xml': `<workbook xmlns:r="${KINDS}">${settings}<sheets><sheet name="Chart" r:id="c"/>
      <sheet name="Tea &amp; rice" r:id="w"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="c" Type="${KINDS}/chartsheet" Target="chart.xml"/>
      <Relationship Id="w" Type="${KINDS}/worksheet" Target="/xl/worksheets/range.xml"/>
      <Relationship Id="s" Type="${KINDS}/sharedStrings" Target="texts.xml"/></Relationships>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

function read(bytes: Uint8Array, pace = unpaced) {
  return readTable(bytes, {}, { name: [/^name$/], upc: [/^upc$/] }, pace);
}

async function firstCell(cell: string, parts?: Parts) {
  return (await read(workbook(`<row>${cell}<c><v>1</v></c></row>`, parts))).rows[0]?.cells[0];
}

test.each([
  ['<c><v>4.0063813339310003E+12</v></c>', 4006381333931.0003],
  ['<c t="inlineStr"><is><r><t>Oat </t></r><r><t>milk</t></r></is></c>', 'Oat milk'],
  ['<c t="inlineStr"><is><t> A&amp;B &#233;&#128512;&#x1F600; &amp;#128512; </t></is></c>', 'A&B é😀😀 &#128512;'],
  ['<c t="inlineStr"><is><t>a_x000D_b_x005F_x0041_<![CDATA[<&amp;>]]></t></is></c>', 'a\rb_x0041_<&amp;>'],
  ['<c t="str"><f>A1&amp;"x"</f><v>0123</v></c>', '0123'],
  ['<c t="b"><v>1</v></c>', 'true'],
  ['<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', ''],
  ['<c t="d"><v>2026-03-01T10:00:00</v></c>', '2026-03-01'],
  ['<c><f>B2</f><v/></c>', ''],
  ['<c t="s"><v>1</v></c>', '茶'],
])('%s reads as %p', async (cell, value) => {
  const strings = '<si><t/></si><si><t>茶</t><rPh sb="0" eb="1"><t>チャ</t></rPh></si>';
  expect(await firstCell(cell, { strings })).toBe(value);
});

test.each([
  [14, '', '', '2026-03-01'],
  [14, '', '<workbookPr date1904="1"/>', '2030-03-02'],
  [164, '[$-407]d\\.\\ mmm;@', '', '2026-03-01'],
  [164, 'mm:ss.00', '', '2026-03-01'],
  [164, '0.0&quot; mm&quot;', '', 46082],
  [164, '[Red]0.00\\ \\m', '', 46082],
  [164, 'General', '', 46082],
  [2, '', '', 46082],
])('a number in the format %d %s %s reads as %p', async (id, code, settings, value) => {
  const styles = `<numFmts>${code && `<numFmt numFmtId="${id}" formatCode="${code}"/>`}</numFmts>
    <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="${id}"/></cellXfs>`;
  expect(await firstCell('<c s="1"><v>46082</v></c>', { styles, settings })).toBe(value);
});

test('rows keep their numbers and cells their columns, however far apart', async () => {
  const rows = '<row r="5"><c r="C5"><v>7</v></c><c r="XFD5" s="0"/></row><row r="1000000"><c><v>8</v></c></row>';
  expect(await read(workbook(rows))).toEqual({
    headers: ['Name', 'UPC', ''],
    rows: [
      { line: 5, cells: ['', '', 7] },
      { line: 1_000_000, cells: [8, '', ''] },
    ],
    sheet: 'Tea & rice',
    sheets: ['Tea & rice'],
  });
});

test.each([
  ['a text that is not there', '<row><c t="s"><v>3</v></c></row>', 'damaged'],
  ['two values for one cell', '<row><c r="A2"><v>1</v></c><c r="A2"><v>2</v></c></row>', 'damaged'],
  ['an endless text', `<row><c t="str"><v>${'a'.repeat(5_000_000)}</v></c></row>`, 'damaged'],
  ['endless nesting', `${'<a>'.repeat(1000)}${'</a>'.repeat(1000)}`, 'damaged'],
  ['too many rows', '<row><c><v>1</v></c></row>'.repeat(200_100), 'more than 200000 rows'],
  ['too many cells', '<row><c r="XFD1"><v>1</v></c></row>'.repeat(700), 'more than 10000000 cells'],
])('%s is refused', async (_, rows, message) => {
  await expect(read(workbook(rows))).rejects.toThrow(message);
});

test('a long workbook is written and read in small steps', async () => {
  const rows = Array.from({ length: 20_000 }, (_, at) => [`Crème 茶 ${at}`, at]);
  const steps = { written: [0], read: [0] };
  const noting = (shares: number[]) => async (share: number) => void shares.push(share);
  const { bytes } = await writeSheet(
    streamOf({ name: 'Range', headers: ['Name', 'UPC'], rows }),
    'xlsx',
    noting(steps.written),
  );
  expect((await read(bytes, noting(steps.read))).rows.map(({ cells }) => cells)).toEqual(rows);
  for (const shares of Object.values(steps)) {
    expect(Math.max(...[...shares, 1].map((share, at) => share - (shares[at - 1] ?? 0)))).toBeLessThan(0.02);
  }
});

test('what is written reads the same here and in another reader', async () => {
  const piece = fc.constantFrom('<', '&amp;', '"', '_x0041_', '\r', '\n', '\x01', ' ', '😀', ']]>', '=');
  const text = fc.array(piece).map((pieces) => `a${pieces.join('')}z`);
  const cell = fc.oneof(text, fc.double({ min: 1e-9, max: 1e22, noNaN: true }));
  const property = fc.asyncProperty(fc.array(cell, { minLength: 28, maxLength: 30 }), async (row) => {
    const headers = ['Name', 'UPC', ...row.slice(2).map(() => 'More')];
    const { bytes } = await writeSheet(streamOf({ name: 'R&D', headers, rows: [row] }), 'xlsx', unpaced);
    expect((await read(bytes)).rows).toEqual([{ line: 2, cells: row }]);
    expect(await readXlsxFile(Buffer.from(bytes))).toEqual([{ sheet: 'R&D', data: [headers, row] }]);
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});

test('a file in a streamed ZIP may hold bytes that look like a header', () => {
  const content = strToU8('before PK\x03\x04 and PK\x07\x08 and PK\x01\x02, with enough after it to pass for one');
  const pieces: Uint8Array[] = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  const file = new ZipPassThrough('crème.jpg');
  zip.add(file);
  file.push(content, true);
  zip.end();
  const unpacked = [...listZip(joinBytes(pieces), 1)].map(([path, one]) => [path, joinBytes([...unpackInPieces(one)])]);
  expect(unpacked).toEqual([['crème.jpg', content]]);
});

test('a ZIP64 archive is read', () => {
  const archive = Buffer.from(
    'UEsDBC0AAAAIAPQTK165pFJm//////////8FABQAYS50eHQBABAAGAAAAAAAAAAJAAAAAAAAACtJTVQowcRcAFBLAQIeAy0AAAAIAPQTK165pFJmCQAAAP////8FAAwAAAAAAAEAAACkgQAAAABhLnR4dAEACAAYAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA/AAAAAAAAAEAAAAAAAAAAUEsGBwAAAAB/AAAAAAAAAAEAAABQSwUGAAAAAAEAAQA/AAAA/////wAA',
    'base64',
  );
  const file = listZip(archive, 1).get('a.txt')!;
  expect(Buffer.concat([...unpackInPieces(file)]).toString()).toBe('tea tea tea tea tea tea\n');
});
