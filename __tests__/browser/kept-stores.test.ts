import { choose } from '../support/attachments';
import {
  appIsCached,
  badgeSays,
  button,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  shown,
} from '../support/browser';
import { editorOn } from '../support/editor';
import { stocked } from '../support/plans';
import { aStore } from '../support/rows';

const app = setUpBrowser();

/** One stocked store, among too many to keep them all. */
async function largeChain() {
  const { rows, a } = stocked('10x2@0');
  const { planogram, ...rest } = rows;
  const store = aStore({ id: planogram.storeId, name: 'Harbour 2' });
  const others = Array.from({ length: 30 }, (_, at) => aStore({ name: `Harbour ${at + 10}` }));
  await app.server.seed({ stores: [store, ...others], planograms: [planogram], ...rest });
  return { store, planogram, a };
}

test('a store that is not on the device says so offline, and can be kept and removed', async () => {
  const { planogram, a } = await largeChain();
  const { page } = await app.openDevice({ role: 'field' });
  const card = shown(page.getByRole('button', { name: /^Harbour 2\b/ }));
  const choose = async (action: string) => {
    await button(page, 'Actions for Harbour 2').tap();
    await button(page.getByRole('dialog'), action).tap();
  };
  expect(await card.textContent()).toMatch(/1 planogram.*Not on this device/);
  expect(await seriousAxeViolations(page)).toEqual([]);
  await appIsCached(page);

  await choose('Keep offline');
  await card.getByText('On this device', { exact: true }).waitFor();
  await goOffline(page);
  await page.goto(`/planograms/${planogram.id}`);
  await editorOn(page).selectPosition(a);
  await button(page, 'Add facing').tap();
  await badgeSays(page, '1 pending');
  await page.goto('/stores');
  await choose('Remove from this device');
  await page.getByText('This store has unsent changes').waitFor();

  await goOnline(page);
  await badgeSays(page, 'Synced');
  await choose('Remove from this device');
  await card.getByText('Not on this device').waitFor();
  await goOffline(page);
  await card.tap();
  await page.getByText('This store is not on this device').waitFor();
  await page.goto(`/planograms/${planogram.id}`);
  await page.getByText('This planogram is not on this device').waitFor();

  await goOnline(page);
  await editorOn(page).selectPosition(a);
  await editorOn(page).says('facings-count', '3');
});

test("a limited user sees only their stores, and another store's planogram is missing", async () => {
  const { planogram } = await largeChain();
  const own = aStore({ name: 'Mine' });
  await app.server.seed({ stores: [own] });
  const { page } = await app.openDevice({ role: 'field', storeIds: [own.id] });
  await page.getByText('Mine', { exact: true }).waitFor();
  expect(await page.getByText(/^Harbour/).count()).toBe(0);
  await page.goto(`/planograms/${planogram.id}`);
  await page.getByText('This planogram is no longer here').waitFor();
});

test('new sizes are said to be checked only here, until every stocked store is on the device', async () => {
  const { store } = await largeChain();
  const [product] = await app.server.liveRows('products');
  const { page } = await app.openDevice({ path: '/import?kind=products' });
  const caveat = shown(page.getByText('checked only in the stores on this device'));
  const sizes = { name: 'sizes.csv', mimeType: 'text/csv', buffer: Buffer.from(`upc,width_cm\n${product.upc},90`) };
  const preview = () => choose(page, 'Choose a file', sizes);

  await preview();
  await caveat.waitFor();

  await page.goto('/products');
  await button(page, new RegExp(product.upc)).tap();
  await page.getByLabel('Brand', { exact: true }).fill('Other');
  expect(await caveat.count()).toBe(0);
  await page.getByLabel('Width (cm)').fill('90');
  await caveat.waitFor();

  await page.goto(`/stores/${store.id}`);
  await page.getByText('Ready offline').waitFor();
  await page.goto('/import?kind=products');
  await preview();
  await page.getByText('something no longer fits').waitFor();
  expect(await caveat.count()).toBe(0);
});
