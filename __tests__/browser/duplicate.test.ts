import { button, setUpBrowser } from '../support/browser';
import { aStockedShelf, aStore } from '../support/rows';

const app = setUpBrowser();

async function openDuplicate(inSingleStore: boolean) {
  const { tables, store } = aStockedShelf();
  await app.server.seed({ ...tables, stores: [store, aStore({ name: 'South', code: 'S1' })] });
  const singleStoreId = inSingleStore ? store.id : null;
  const { page } = await app.openDevice({ role: 'field', singleStoreId, path: `/stores/${store.id}` });
  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Duplicate planogram').tap();
  await button(page, 'Save').waitFor();
  return page;
}

test('a duplicate says which store it went to', async () => {
  const page = await openDuplicate(false);
  await button(page, /^Store:/).tap();
  await page.getByRole('radio', { name: 'South (S1)' }).tap();
  await button(page, 'Save').tap();
  await page.getByText('Created Breakfast copy in South').waitFor();
});

test('in single-store mode a duplicate stays in its store', async () => {
  const page = await openDuplicate(true);
  expect(await button(page, /^Store:/).count()).toBe(0);
  await button(page, 'Save').tap();
  await page.getByText('Created Breakfast copy in North 12').waitFor();
});
