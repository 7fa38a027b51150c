import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  PHONE,
  seriousAxeViolations,
  goOffline,
  goOnline,
  setUpBrowser,
  shown,
  signIn,
  TABLET,
} from '@/__tests__/support/browser';
import { aPlanogram, aProduct, aStockedShelf, aStore } from '@/__tests__/support/rows';

const app = setUpBrowser();

test('sign-in names a wrong password, and needs a connection', async () => {
  const user = await app.server.addUser();
  const { page, context } = await app.openProfile();
  await signIn(page, user.email, 'not the password');
  expect(await page.getByRole('alert').innerText()).toMatch(/password/i);
  expect(await seriousAxeViolations(page)).toEqual([]);
  await context.setOffline(true);
  await signIn(page, user.email);
  await page.getByText('Connect to sign in').waitFor();
});

test('a store edited offline survives a reload and a sign-out, then syncs', async () => {
  const store = aStore({ code: 'N1' });
  await app.server.seed({ stores: [store, aStore({ name: 'South', code: 'S1' })] });
  const { page, user } = await app.openDevice();
  await appIsCached(page);
  await goOffline(page);
  await button(page, 'Actions for North 12').tap();
  await button(page, 'Edit store').tap();
  await page.getByLabel('Code').fill('s1');
  await button(page, 'Save').tap();
  await page.getByText('South already has this code').waitFor();
  await page.getByLabel('Code').fill('N2');
  await button(page, 'Save').tap();
  await badgeSays(page, '1 pending');
  await page.reload();
  await badgeSays(page, '1 pending');

  await page.getByRole('tab', { name: 'Account' }).tap();
  await button(page, 'Sign out').tap();
  await button(page.getByRole('alertdialog'), 'Sign out').tap();
  await page.getByLabel('E-mail').waitFor();
  await goOnline(page);
  await signIn(page, user.email);
  await badgeSays(page, 'Synced');
  expect((await app.server.row('stores', store.id)).code).toBe('N2');
});

test('Enter submits a form once, and leads to a field that is wrong', async () => {
  const { page } = await app.openDevice();
  await button(page, 'Add store').first().tap();
  await page.getByLabel('Name', { exact: true }).fill('Harbour');
  await page.keyboard.press('Enter');
  await page.locator('[aria-label="Code"][aria-invalid="true"]:focus').waitFor();
  await page.keyboard.type('H1');
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);
  await page.getByText('Harbour').waitFor();
  await eventually(async () => expect(await app.server.liveRows('stores')).toMatchObject([{ code: 'H1' }]));
  await badgeSays(page, 'Synced');
});

test.each([PHONE, TABLET])('a planogram is created, mirrored, copied and deleted at %j', async (viewport) => {
  const { tables, store, position } = aStockedShelf();
  await app.server.seed(tables);
  const { page } = await app.openDevice({ viewport, role: 'field' });
  const names = async () => (await app.server.liveRows('planograms')).map(({ name }) => name).sort();
  await page.getByText(store.name).waitFor();
  expect(await button(page, 'Add store').count()).toBe(0);
  await page.getByText(store.name).tap();

  await button(page, 'Add planogram').tap();
  await page.getByLabel('Name', { exact: true }).fill('Crème');
  await page.getByLabel('Segments').fill('3');
  await button(page, 'Save').tap();
  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Mirror planogram').tap();
  await eventually(async () => expect((await app.server.row('positions', position.id)).xCm).toBe(110));
  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Duplicate planogram').tap();
  await button(page, 'Save').tap();
  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Delete planogram').tap();
  await button(page, 'Delete').tap();
  await eventually(async () => expect(await names()).toEqual(['Breakfast copy', 'Crème']));
  expect((await app.server.liveRows('segments')).filter(({ widthCm }) => widthCm === 40)).toHaveLength(3);
});

test('single-store mode shows the pinned store, and a search switches it offline', async () => {
  const [north, south] = [aStore(), aStore({ name: 'South' })];
  await app.server.seed({ stores: [north, south] });
  const { page } = await app.openDevice({ role: 'field', singleStoreId: north.id });
  await page.getByText('North 12').waitFor();
  expect(await page.getByText('South').count()).toBe(0);
  await appIsCached(page);
  await goOffline(page);
  await page.getByLabel('Search to switch store').fill('sou');
  await page.getByText('South').tap();
  await page.getByText('No planograms yet').waitFor();
  await button(page, 'Back').tap();
  expect(await page.getByLabel('Search to switch store').inputValue()).toBe('');
  await page.reload();
  await shown(page.getByText('South')).waitFor();
  expect(await page.getByText('North 12').count()).toBe(0);
});

test('a new workspace leads its manager from the first store to the products and to the first planogram', async () => {
  const store = aStore();
  await app.server.seed({ stores: [store] });
  const { page } = await app.openDevice();
  const step = page.getByTestId('next-step');
  await step.getByText('Next: the products').tap();
  await page.getByText('No products yet').waitFor();

  await app.server.seed({ products: [aProduct()] });
  await page.getByRole('tab', { name: 'Stores' }).tap();
  await step.getByText('Next: the first planogram').tap();
  await page.getByText('No planograms yet').waitFor();

  await app.server.seed({ planograms: [aPlanogram({ storeId: store.id })] });
  await button(page, 'Back').tap();
  await page.getByText('1 planogram').waitFor();
  await step.waitFor({ state: 'detached' });
});
