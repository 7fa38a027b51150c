import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { choose } from '@/__tests__/support/attachments';
import {
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  shown,
} from '@/__tests__/support/browser';
import { aPicture, workbookOf } from '@/__tests__/support/importing';
import { aProduct, aStockedShelf, nextUpc } from '@/__tests__/support/rows';

const app = setUpBrowser();

function chooseFile(page: Page, content: string | Buffer, label = 'Choose a file') {
  return choose(page, label, { name: 'range.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

function radio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function counts(page: Page) {
  const kinds = ['added', 'updated', 'unchanged', 'refused'];
  return Promise.all(kinds.map(async (kind) => Number(await page.getByTestId(`import-${kind}`).innerText())));
}

test('stores, a catalogue, pictures and planograms fill an empty workspace offline in under 40 steps', async () => {
  const upcs = Array.from({ length: 1800 }, nextUpc);
  const folder = join(app.server.dataDir, 'shots');
  mkdirSync(folder);
  for (const name of [upcs[0], upcs[1], 'A-2', 'logo'])
    writeFileSync(join(folder, `${name}.png`), await aPicture(60, 90));
  const stores = Array.from({ length: 60 }, (_, at) => [`S${at}`, `Store ${at}`, 'Leeds']);
  const products = upcs.map((upc, at) => `${upc},A-${at},0.06,0.15,${at % 100 ? 0.04 : 0.004}`);
  const positions = upcs.slice(0, 120).map((upc, at) => `Aisle ${at % 3},${at % 2},${at % 5},${at},${upc},2.0`);

  const { page } = await app.openDevice();
  await goOffline(page);
  let steps = 0;
  const tap = (target: Locator) => (steps++, target.tap());
  async function bringIn(what: string, pick: () => Promise<void>, start: string, answer = async () => {}) {
    await tap(button(page, `Import ${what}`));
    // A tap, and the choice in the system's picker.
    steps += 2;
    await pick();
    await answer();
    await tap(button(page, start));
    await tap(button(page, 'Done'));
  }

  await tap(page.getByRole('tab', { name: 'Products' }));
  await tap(button(page, 'Import'));
  await bringIn(
    'stores',
    async () => chooseFile(page, await workbookOf({ Stores: [['Code', 'Name', 'City'], ...stores] })),
    'Import 60 stores',
  );
  await bringIn(
    'products',
    () => chooseFile(page, ['gtin,article_number,width_m,height_m,depth_m', ...products].join('\n')),
    'Import 1800 products',
    () => page.getByText('Adjusted (18)').waitFor(),
  );
  await bringIn(
    'images',
    () => choose(page, 'Choose a folder', folder),
    'Import 3 images',
    () => page.getByText('No product has this UPC or article number').waitFor(),
  );
  await bringIn(
    'planograms',
    () => chooseFile(page, ['POG,Bay,Shelf,Position,UPC,Facings', ...positions].join('\n')),
    'Import 3 planograms',
    async () => {
      await tap(button(page, 'Store: Choose a store'));
      await tap(radio(page, 'Store 2'));
      await page.getByText('how wide the shelves are').waitFor();
      steps++;
      await page.getByLabel('Width of a segment (cm)').fill('100');
      await page.getByRole('img', { name: 'Drawing of Aisle 0' }).waitFor();
      expect(await page.getByTestId('sketched-position').count()).toBe(40);
      expect(await seriousAxeViolations(page)).toEqual([]);
    },
  );
  expect(steps).toBeLessThan(40);
  expect(await app.server.liveRows('stores')).toEqual([]);

  await goOnline(page);
  await eventually(async () => {
    const tables = ['stores', 'products', 'attachments', 'planograms', 'positions'] as const;
    const rows = await Promise.all(tables.map((table) => app.server.liveRows(table)));
    expect(rows.map(({ length }) => length)).toEqual([60, 1800, 3, 3, 120]);
  });
  await button(page, 'Import images').tap();
  await choose(page, 'Choose a folder', folder);
  await button(page, 'Nothing to import').waitFor();
  expect(await counts(page)).toEqual([0, 0, 3, 1]);
});

test('the encoding, a column, the unit and the check digits are asked for, and the column is remembered', async () => {
  const { page } = await app.openDevice({ path: '/import?kind=products' });
  const file = (...rows: string[]) => ['Spring range', 'Code;Name;Width;Height', ...rows].join('\r\n');
  await chooseFile(page, Buffer.from(file('3600029145;Crème;66,5;122', '6.93217E+12;Tea;90;150'), 'latin1'));
  await page.getByText('The file is not UTF-8 text').waitFor();
  await button(page, 'Encoding: UTF-8').tap();
  await radio(page, 'Western European (Windows-1252)').tap();
  await page.getByText('It then reads “Crème”').waitFor();
  await button(page, 'UPC: Not imported').tap();
  await radio(page, 'Code').tap();
  await radio(page, 'Add a digit to every code').tap();
  await page.getByText('a typical size would be 122 cm').waitFor();
  await radio(page, 'mm').tap();
  await page.getByLabel('Depth of packs (cm)').fill('2 in');
  await page.getByText('6.65 × 12.2 × 5.08 cm').waitFor();
  expect(await counts(page)).toEqual([1, 0, 0, 1]);
  expect(await page.getByTestId('refused-row').innerText()).toMatch(/Line 4\s+A spreadsheet rounded the UPC/);
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Import 1 product').dblclick();
  await eventually(async () => expect(await app.server.liveRows('products')).toMatchObject([{ upc: '036000291452' }]));

  await page.goto('/import?kind=products');
  await chooseFile(page, file('036000291452;Crème;6,65;12,2'));
  await button(page, 'Nothing to import').waitFor();
  expect(await counts(page)).toEqual([0, 0, 1, 0]);
});

test('a long list of refused rows grows on request, to its end', async () => {
  const { page } = await app.openDevice({ path: '/import?kind=products' });
  const rows = Array.from({ length: 120 }, () => `${nextUpc()},Oats,wide,20,8`);
  await chooseFile(page, ['upc,name,width,height,depth', `${nextUpc()},Rye,10,20,8`, ...rows].join('\n'));
  for (const [shown, more] of [
    [5, 100],
    [105, 15],
  ]) {
    await button(page, `Show ${more} more`).waitFor();
    expect(await page.getByTestId('refused-row').count()).toBe(shown);
    await button(page, `Show ${more} more`).tap();
  }
  await button(page, /^Show \d+ more/).waitFor({ state: 'detached' });
  expect(await page.getByTestId('refused-row').count()).toBe(120);
});

test('the preview follows a colleague’s edit, and names what would be overfilled', async () => {
  const { tables, product } = aStockedShelf();
  const other = aProduct();
  await app.server.seed({ ...tables, products: [product, other] });
  const { page } = await app.openDevice({ path: '/import?kind=products' });
  await chooseFile(page, `upc,name,width_cm\n${product.upc},,130\n${other.upc},${other.name},`);
  await button(page, 'Import 1 product').waitFor();
  await page.getByText('no longer fits in Breakfast (North 12)').waitFor();
  await app.server.seed({ products: [{ ...other, name: 'Rolled oats' }] });
  await button(page, 'Import 2 products').waitFor();
});

test('a field user exports positions, and is asked before the changed list replaces the planogram', async () => {
  const { tables, position } = aStockedShelf();
  await app.server.seed(tables);
  const { page } = await app.openDevice({ role: 'field', path: '/products' });
  await button(page, 'Export').tap();
  await button(page, 'Export positions').tap();
  expect(await button(page, 'Import products').count()).toBe(0);
  await radio(page, 'CSV').tap();
  const [download] = await Promise.all([page.waitForEvent('download'), shown(button(page, 'Export')).last().tap()]);
  expect(download.suggestedFilename()).toBe('Positions.csv');
  const list = readFileSync(await download.path(), 'utf8');

  await button(page, 'Import planograms').tap();
  await chooseFile(page, list);
  await button(page, 'Nothing to import').waitFor();
  await chooseFile(page, list.replace('Breakfast,1,1,1,1,', 'Breakfast,1,1,1,4,'), 'Choose another file');
  await button(page, 'Import 1 planogram').tap();
  await button(page, 'Replace').tap();
  await eventually(async () =>
    expect(await app.server.row('positions', position.id)).toMatchObject({ facingsWide: 4 }),
  );
});
