import type { Locator, Page } from 'playwright-core';

import {
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
} from '../support/browser';
import { deletion, edit, grouped } from '../support/changes';
import { openEditor } from '../support/editor';
import { aProduct, aStockedShelf } from '../support/rows';

const app = setUpBrowser();

async function openHistory(page: Page) {
  await button(page, 'More').tap();
  await button(page, 'History').tap();
  return page.getByTestId('history-entry');
}

function says(locator: Locator, pattern: RegExp) {
  return eventually(async () => expect(await locator.innerText()).toMatch(pattern));
}

test('History says who changed what and where, and takes it back after a question if it has changed since', async () => {
  const { tables, planogram, position } = aStockedShelf();
  await app.server.seed({ ...tables, positions: [{ ...position, facingsWide: 5 }] });
  const colleague = await app.server.signIn({ role: 'field', email: 'kim@example.com' });
  const stored = () => app.server.row('positions', position.id);
  await colleague.push([edit('positions', await stored(), { facingsWide: 3 })]);
  const { page } = await openEditor(app, planogram.id);
  const entries = await openHistory(page);
  await says(
    entries.first(),
    /Oat flakes\s+Segment 1, shelf 1, 1st from left\s+.*\d\d:\d\d · kim@example.com\s+Facings wide: 5 → 3/,
  );
  expect(await seriousAxeViolations(page)).toEqual([]);

  await colleague.push([edit('positions', await stored(), { facingsWide: 4, facingsHigh: 2 })]);
  await says(entries.first(), /3 → 4/);
  await button(entries.filter({ hasText: '5 → 3' }), 'Take back').tap();
  await button(page.getByRole('alertdialog'), 'Take back anyway').tap();
  await eventually(async () => expect(await stored()).toMatchObject({ facingsWide: 5, facingsHigh: 2 }));
  await says(entries.first(), /\d\d:\d\d · [^]*4 → 5/);
});

test('a deletion from before the device came is taken back, and offline that can be taken back again', async () => {
  const { tables, planogram, fixture, position } = aStockedShelf();
  await app.server.seed(tables);
  const colleague = await app.server.signIn({ role: 'field' });
  await colleague.push(
    grouped(
      deletion('positions', await app.server.row('positions', position.id)),
      deletion('fixtures', await app.server.row('fixtures', fixture.id)),
    ),
  );
  const { page, ...editor } = await openEditor(app, planogram.id);
  const entries = await openHistory(page);
  await says(entries.first(), /Shelf\s+Segment 1[^]*Deleted\s+Oat flakes · Deleted/);
  await button(entries.first(), 'Take back').tap();
  await eventually(async () => expect(await app.server.liveRows('positions')).toHaveLength(1));
  await button(page, 'Close').tap();

  await goOffline(page);
  await editor.selectPosition(position.id);
  await button(page, 'Add facing').tap();
  await openHistory(page);
  await page.getByText('The full history needs a connection.').waitFor();
  await says(entries.first(), /Pending · You\s+Facings wide: 1 → 2/);
  await button(entries.first(), 'Take back').tap();
  await says(entries.first(), /2 → 1/);
  await button(page, 'Close').tap();
  await goOnline(page);
  await badgeSays(page, 'Synced');
  expect(await app.server.row('positions', position.id)).toMatchObject({ facingsWide: 1, deleted: false });
});

test('a manager restores one planogram, then the rest of a mass deletion in one go, and opens them', async () => {
  const shelves = [aStockedShelf(), aStockedShelf(), aStockedShelf()];
  const eraser = await app.server.signIn({ role: 'field', email: 'kim@example.com' });
  for (const { tables } of shelves) {
    await app.server.seed(tables);
    for (const table of ['positions', 'fixtures', 'segments', 'planograms'] as const)
      await eraser.push([deletion(table, await app.server.row(table, tables[table][0].id))]);
  }
  const { page } = await app.openDevice({ path: '/account' });
  await button(page, 'Deleted').tap();
  await page.getByText('kim@example.com deleted 3 planograms').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Restore Breakfast').first().tap();
  await page.getByText('kim@example.com deleted 2 planograms').waitFor();
  await button(page, 'Restore all').tap();
  await button(page.getByRole('alertdialog'), 'Restore').tap();
  await page.getByText('Nothing is deleted').waitFor();

  await page.goto(`${app.server.url}/planograms/${shelves[0].planogram.id}`);
  await page.getByTestId(`position-${shelves[0].position.id}`).waitFor();
});

test('a product is replaced in twelve stores in six steps, with its overflow shown first', async () => {
  const [old, successor] = [aProduct({ name: 'Oat flakes' }), aProduct({ name: 'Jumbo oats', widthCm: 13 })];
  await app.server.seed({ products: [old, successor] });
  for (let at = 0; at < 12; at++) {
    const { tables, position } = aStockedShelf();
    const positions = [{ ...position, productId: old.id, facingsWide: at === 0 ? 10 : 2 }];
    await app.server.seed({ ...tables, products: [], positions });
  }
  const { page } = await app.openDevice({ path: '/stores' });
  const sheet = page.getByRole('dialog', { name: 'Replace everywhere' });
  const steps = [
    () => page.getByRole('tab', { name: 'Products' }).tap(),
    () => button(page, /Oat flakes/).tap(),
    () => button(page, 'Replace everywhere').tap(),
    () => sheet.getByRole('searchbox').or(sheet.getByRole('textbox')).fill('jumbo'),
    async () => {
      await button(sheet, /Jumbo oats/).tap();
      await sheet.getByText('Segment 1, shelf 1: Over by 10 cm').waitFor();
      expect(await seriousAxeViolations(page)).toEqual([]);
    },
    () => button(sheet, 'Replace in 12 planograms').tap(),
  ];
  for (const step of steps) await step();
  await sheet.getByText('Replaced in 12 planograms.').waitFor();
  const positions = await app.server.liveRows('positions');
  expect(positions.map(({ productId }) => productId)).toEqual(Array(12).fill(successor.id));
});

test('a manager merges products that share a barcode, and their positions follow', async () => {
  const { tables, product, position } = aStockedShelf();
  await app.server.seed(tables);
  const twin = aProduct({ upc: product.upc, name: 'Oat flakes, new pack' });
  await app.server.seed({ products: [twin] });
  const { page } = await app.openDevice({ path: '/products' });
  const notice = page.getByText('1 product has the same UPC as another.');
  await notice.waitFor();
  await button(page, 'Merge').tap();
  await button(page.getByRole('alertdialog'), 'Merge').tap();
  await notice.waitFor({ state: 'detached' });
  expect(await app.server.row('positions', position.id)).toMatchObject({ productId: twin.id });
});

test('the planograms that block a deletion lead to the replacement, and to each of them', async () => {
  const { tables, position } = aStockedShelf();
  await app.server.seed(tables);
  const { page } = await app.openDevice({ path: '/products' });
  await button(page, /Oat flakes/).tap();
  await button(page, 'Delete product').tap();
  const blocked = page.getByRole('dialog', { name: 'This product is in use' });
  await button(blocked, 'Replace everywhere').tap();
  await button(page.getByRole('dialog', { name: 'Replace everywhere' }), 'Close').tap();
  await button(page, 'Delete product').tap();
  await button(blocked, /Breakfast/).tap();
  await page.getByTestId(`position-${position.id}`).waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});
