import { readFileSync } from 'node:fs';

import type { Locator, Page } from 'playwright-core';
import readXlsxFile from 'read-excel-file/node';

import { aPhoto } from '../support/attachments';
import {
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  PHONE,
  seriousAxeViolations,
  setUpBrowser,
  shown,
  TABLET,
} from '../support/browser';
import { uploadForm } from '../support/files';
import { aFinding, aPublishedShelf } from '../support/review';

const app = setUpBrowser();

const published = aPublishedShelf();
const late = published.assignedStore({ name: 'Harbour' });
const short = published.doneStore({ name: 'Market Street' }, 3);
const exact = published.doneStore({ name: 'Station' }, 5);

beforeEach(async () => {
  for (const { tables } of [published, late, short, exact]) await app.server.seed(tables);
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const rowOf = (page: Page, store: string) =>
  shown(page.getByRole('row').or(page.getByTestId('review-row'))).filter({ hasText: store });
const rowSays = (page: Page, store: string, text: string) => rowOf(page, store).filter({ hasText: text }).waitFor();
const open = (page: Page, store: string) => button(rowOf(page, store), new RegExp(store)).tap();
const verdicts = (expected: object[]) =>
  eventually(async () => expect(await app.server.liveRows('verdicts')).toMatchObject(expected));

test.each([PHONE, TABLET])(
  'who is late and what differs takes one step, and three to export, at %j',
  async (viewport) => {
    const { page } = await app.openDevice({ viewport });
    let steps = 0;
    const step = (control: Locator) => control.tap().then(() => steps++);

    await step(tab(page, 'Review'));
    await rowSays(page, 'Harbour', 'Overdue');
    await rowSays(page, 'Market Street', 'Oat flakes: 3 wide instead of 5');
    expect(await page.getByRole('progressbar', { name: /2 of 3 done/ }).getAttribute('aria-valuenow')).toBe('67');
    expect(await seriousAxeViolations(page)).toEqual([]);
    await step(button(page, 'Export'));
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      step(button(page.getByRole('dialog'), 'Export')),
    ]);

    expect(steps).toBeLessThan(5);
    const [{ data }] = await readXlsxFile(readFileSync(await download.path()));
    const columns = ['Store', 'Late', 'What differs'].map((title) => data[0].indexOf(title));
    expect(data.slice(1).map((row) => columns.map((at) => row[at]))).toEqual([
      ['Harbour', 'yes', null],
      ['Market Street', 'no', 'Oat flakes: facings 5 → 3'],
      ['Station', 'no', null],
    ]);
  },
);

test('a visit is judged without its store on the device, and a return reaches the store’s to-do list', async () => {
  const { page } = await app.openDevice({ viewport: TABLET });
  const visitor = await app.server.signIn({ role: 'field' });
  await visitor.upload(
    uploadForm({ parentType: 'position', parentId: short.position.id }, (await aPhoto(page)).buffer),
  );
  await app.server.seed({ findings: [aFinding(short.visit.id, { name: 'Oat flakes', place: 'Segment 1, shelf 1' })] });
  await button(page, 'Actions for Market Street').tap();
  await button(page, 'Remove from this device').tap();
  await rowSays(page, 'Market Street', 'Not on this device');

  await tab(page, 'Review').tap();
  await open(page, 'Market Street');
  await page.getByRole('img', { name: 'Published plan' }).waitFor();
  await page.getByRole('img', { name: 'Shelf as found' }).waitFor();
  await page.getByTestId('finding').filter({ hasText: 'Out of stock' }).waitFor();
  await page.getByRole('group', { name: 'Photos of segment 1' }).getByTestId('visit-photo').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Open shelf.jpg').tap();
  await page.getByTestId('attachment-preview').waitFor();
  await button(page, 'Close').tap();

  await button(page, 'Return').tap();
  await page.getByLabel('What is to be done').fill('Five facings, please');
  await goOffline(page);
  await page.getByText('You are offline. This shows only').waitFor();
  await button(page, 'Return to the store').tap();
  await goOnline(page);
  await rowSays(page, 'Market Street', 'Returned, overdue');
  await verdicts([{ visitId: short.visit.id, verdict: 'returned' }]);
  await tab(page, 'Stores').tap();
  await rowSays(page, 'Market Street', 'Not on this device');

  const field = await app.openDevice({ role: 'field', path: `/stores/${short.store.id}` });
  await field.page.getByText('Five facings, please').waitFor();
  expect(await tab(field.page, 'Review').count()).toBe(0);
  await field.page.goto('/review');
  await field.page.getByText('Only managers review').waitFor();
});

test('offline it shows what the device holds, and many visits are accepted once', async () => {
  const { page } = await app.openDevice();
  await goOffline(page);
  await tab(page, 'Review').tap();
  await page.getByText('You are offline. This shows only').waitFor();
  await open(page, 'Market Street');
  await page.getByTestId('difference').filter({ hasText: '3 wide instead of 5' }).waitFor();
  await button(page, 'Back').tap();

  await page.getByRole('checkbox', { name: 'Select Breakfast in Station' }).tap();
  await page.getByRole('checkbox', { name: 'Select all visits to review' }).tap();
  await button(page, 'Accept 2').dblclick();
  await rowSays(page, 'Station', 'Accepted');

  await goOnline(page);
  await page.getByText('You are offline. This shows only').waitFor({ state: 'hidden' });
  await tab(page, 'Stores').tap();
  await badgeSays(page, 'Synced');
  await verdicts([{ verdict: 'accepted' }, { verdict: 'accepted' }]);
});

test('Select all takes the visits of rows that are not loaded, and no others than the filter’s', async () => {
  const chain = Array.from({ length: 130 }, (_, at) => published.doneStore({ name: `Chain ${at}` }, 3));
  for (const { tables } of chain) await app.server.seed(tables);
  const { page } = await app.openDevice({ viewport: TABLET, path: '/review' });
  await page.getByLabel('Search by store or planogram').fill('chain');
  await page.getByRole('radio', { name: 'All 130' }).waitFor();

  await page.getByRole('checkbox', { name: 'Select all visits to review' }).tap();
  await button(page, 'Accept 130').tap();
  await eventually(async () => {
    const answered = (await app.server.liveRows('verdicts')).map(({ visitId }) => visitId);
    expect(answered.sort()).toEqual(chain.map(({ visit }) => visit.id).sort());
  });
});

test('with nothing to review there is nothing to filter or export', async () => {
  await app.server.seed({ stores: [late, short, exact].map(({ store }) => ({ ...store, deleted: true })) });
  const { page } = await app.openDevice({ path: '/review' });
  await page.getByText('Nothing to review yet').waitFor();
  expect([await button(page, 'Export').count(), await page.getByRole('radio').count()]).toEqual([0, 0]);
});

test('on a desktop the table sorts by its headings, and products are a table too', async () => {
  const { page } = await app.openDevice({ viewport: TABLET, path: '/review' });
  const table = page.getByRole('table', { name: 'Review' });
  const firstRow = () => table.getByRole('row').nth(1);

  await button(table, 'Differences').tap();
  await firstRow().filter({ hasText: 'Market Street' }).waitFor();
  await button(table, 'Differences').tap();
  await firstRow().filter({ hasText: 'Station' }).waitFor();
  await page.getByRole('radio', { name: 'Overdue 1' }).tap();
  await firstRow().filter({ hasText: 'Harbour' }).waitFor();

  await tab(page, 'Products').tap();
  await rowSays(page, 'Oat flakes', published.product.upc);
  expect(await seriousAxeViolations(page)).toEqual([]);
  await open(page, 'Oat flakes');
  await button(page, 'Delete product').waitFor();
});
