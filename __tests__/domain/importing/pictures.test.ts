import { zipSync } from 'fflate';

import { importingDevice, lines } from '@/__tests__/support/importing';
import { aProduct } from '@/__tests__/support/rows';
import { openPictures, planPictures } from '@/domain/importing';
import { unpaced } from '@/domain/sheets';

const PNG = Buffer.from('\x89PNG and so on', 'latin1');

const cola = aProduct({ name: 'Cola', upc: '04252614' });
const tea = aProduct({ name: 'Tea', sku: '0281' });
const jam = aProduct({ name: 'Jam', sku: 'J-7' });

async function plan(files: Record<string, Uint8Array>) {
  const { reader } = await importingDevice({
    products: [cola, tea, jam, aProduct({ sku: 'x' }), aProduct({ sku: 'X' })],
  });
  const sources = Object.entries(files).map(([path, bytes]) => ({ path, size: bytes.length, read: async () => bytes }));
  return planPictures(await openPictures(sources), reader, unpaced);
}

const FILES = {
  'cans/042100005264_back.png': PNG,
  'cans/042100005264.png': PNG,
  '281 front.PNG': PNG,
  'j-7.jpg': Buffer.from('Not a picture'),
  'x.png': PNG,
  'logo.png': PNG,
  '.DS_Store': PNG,
  '__MACOSX/cans/._042100005264.png': PNG,
};

test.each([
  ['loose', FILES],
  ['in a ZIP', { 'pictures.zip': zipSync(FILES) }],
])('pictures %s find their products by barcode or article number, and the rest are reported', async (_, files) => {
  const { pictures, report } = await plan(files);
  expect([...pictures].map(([path, { product }]) => `${path} ${product.name}`)).toEqual([
    '281 front.PNG Tea',
    'cans/042100005264.png Cola',
  ]);
  expect(lines(report.refused)).toEqual(
    [
      'x.png: Several products',
      'logo.png: No product',
      'j-7.jpg: It is not a',
      '_back.png: Its product already gets cans/',
    ].map((part) => expect.stringContaining(part)),
  );
});

test('a ZIP that is cut off, or would unpack past the limit, is refused', async () => {
  const archive = Buffer.from(zipSync({ '04252614.png': Buffer.alloc(2 ** 20) }, { level: 0 }));
  await expect(plan({ 'cut.zip': archive.subarray(0, 60) })).rejects.toThrow('damaged');
  archive.writeUInt32LE(2 ** 30, archive.lastIndexOf('04252614.png') - 22);
  await expect(plan({ 'huge.zip': archive })).rejects.toThrow('unpacks to more than 500 MB');
});
