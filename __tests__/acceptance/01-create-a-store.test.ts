import { badgeSays, button, setUpBrowser } from '@/__tests__/support/browser';

const app = setUpBrowser();

test('check 1: create a store', async () => {
  const { page } = await app.openDevice();
  await page.getByText('No stores yet').waitFor();
  await button(page, 'Add store').tap();
  await page.getByLabel('Name', { exact: true }).fill('North 12');
  await page.getByLabel('Code').fill('X12');
  await button(page, 'Save').tap();
  await page.getByText('North 12').waitFor();

  await page.getByLabel('Search stores').fill('south');
  await page.getByText('Nothing matches').waitFor();
  await page.getByLabel('Search stores').fill('nor');
  await page.getByText('North 12').waitFor();
  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('stores')).toMatchObject([{ name: 'North 12', code: 'X12' }]);
});
