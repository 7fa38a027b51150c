import type { Page } from 'playwright-core';

import { button, eventually, seriousAxeViolations, goOffline, setUpBrowser } from '@/__tests__/support/browser';
import { aProduct, nextUpc } from '@/__tests__/support/rows';

const app = setUpBrowser();

async function chooseFile(page: Page, content: string | Buffer, label = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).tap()]);
  await chooser.setFiles({ name: 'range.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

function counts(page: Page) {
  const kinds = ['added', 'updated', 'unchanged', 'refused'];
  return Promise.all(kinds.map(async (kind) => Number(await page.getByTestId(`import-${kind}`).innerText())));
}

test('a manager chooses a column and the unit, sees the refused rows, and imports offline', async () => {
  const oats = aProduct({ upc: '0884912129741' });
  await app.server.seed({ products: [oats] });
  const { page, context } = await app.openDevice({ path: '/products' });
  await button(page, /Oat flakes/).waitFor();
  await goOffline(page);
  await button(page, 'Import').tap();

  const rows = Array.from({ length: 1200 }, (_, index) => `${nextUpc()};Crème ${index};66,5;122;66`);
  const file = [
    '\ufeffSpring range',
    'Code;Name;Width;Height;Depth',
    '884912129741;;125;200;80',
    '6.93217E+12;Tea;50;50;50',
  ];
  await chooseFile(page, [...file, ...rows].join('\r\n'));
  await page.getByText('No column is headed UPC').waitFor();

  await button(page, 'UPC: Not imported').tap();
  await page.getByRole('radio', { name: 'Code' }).tap();
  await page.getByRole('radio', { name: 'mm', exact: true }).tap();
  await page.getByText('6.65 × 12.2 × 6.6 cm').first().waitFor();
  expect(await counts(page)).toEqual([1200, 1, 0, 1]);
  expect(await page.getByTestId('refused-row').innerText()).toMatch(/Line 4\s+A spreadsheet rounded the UPC/);
  expect(await seriousAxeViolations(page)).toEqual([]);

  await button(page, 'Import 1201 products').tap();
  await button(page, 'Show products').tap();
  await button(page, /Crème 0/).waitFor();
  expect(await app.server.liveRows('products')).toHaveLength(1);

  await context.setOffline(false);
  await eventually(async () => expect(await app.server.liveRows('products')).toHaveLength(1201));
  expect(await app.server.row('products', oats.id)).toMatchObject({ name: 'Oat flakes', widthCm: 12.5 });
});

test('a file that is not UTF-8 is refused, and a file imported twice changes nothing', async () => {
  const { page } = await app.openDevice({ path: '/import' });
  const file = 'upc,name,width,height,depth\n04252614,Crème,6,7,8';

  await chooseFile(page, Buffer.from(file, 'latin1'));
  await page.getByText('save it as “CSV UTF-8”').waitFor();

  await chooseFile(page, file);
  await button(page, 'Import 1 product').tap();
  await button(page, 'Show products').waitFor();

  await chooseFile(page, file, 'Choose another file');
  await button(page, 'Nothing to import').waitFor();
  expect(await counts(page)).toEqual([0, 0, 1, 0]);
});
