import type { Page } from 'playwright-core';

import { appIsCached, badgeSays, button, goOffline, setUpBrowser, signIn } from '@/__tests__/support/browser';

const app = setUpBrowser();

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await button(page, 'Sign out').tap();
}

async function addStoreOffline(page: Page) {
  await goOffline(page);
  await button(page, 'Add store').tap();
  await page.getByLabel('Name', { exact: true }).fill('North 12');
  await page.getByLabel('Code', { exact: true }).fill('N12');
  await button(page, 'Save').tap();
  await badgeSays(page, '1 pending');
}

test('one profile takes more accounts than it first has files for, and keeps unsent work', async () => {
  const { page, user, consoleProblems } = await app.openDevice();
  await addStoreOffline(page);
  await signOut(page);
  await button(page.getByRole('alertdialog'), 'Sign out').tap();
  await page.getByLabel('E-mail').waitFor();
  await page.context().setOffline(false);

  for (let account = 2; account <= 8; account++) {
    await signIn(page, (await app.server.addUser()).email);
    if (account === 6) {
      await page.getByText('Reload this page to make room').waitFor();
      await page.reload();
    }
    await badgeSays(page, 'Synced');
    await signOut(page);
  }
  await signIn(page, user.email);
  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('stores')).toMatchObject([{ code: 'N12' }]);
  // expo-sqlite logs the full pool, and each file that it takes in.
  expect(new Set(consoleProblems.splice(0))).toEqual(
    new Set(['cannot create file', 'Disassociating file with bad digest.']),
  );
});

test('a saved session that cannot be read offers a new sign-in, which sends the unsent work', async () => {
  const { page, user } = await app.openDevice();
  await appIsCached(page);
  await addStoreOffline(page);
  await page.evaluate("localStorage.setItem('planogram-session', 'undecipherable')");
  await page.reload();
  await page.getByText('Your data could not be opened').waitFor();
  await button(page, 'Sign in again').tap();
  await page.getByText('Connect to sign in').waitFor();

  await page.context().setOffline(false);
  await signIn(page, user.email);
  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('stores')).toMatchObject([{ code: 'N12' }]);
});

/** Leaves the app, and holds its files as the worker of a page that has just closed can. Resolves to the release. */
async function holdFiles(page: Page) {
  await page.goto('about:blank');
  const holder = await page.context().newPage();
  const script = `(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const hold = (file) => file.createSyncAccessHandle().catch(() => hold(file));
    self.held = await Promise.all((await Array.fromAsync(pool.values())).map(hold));
    postMessage('held');
  })()`;
  await holder
    .context()
    .route('**/holder.js', (route) => route.fulfill({ contentType: 'text/javascript', body: script }));
  await holder.goto('/health');
  await holder.evaluate(`new Promise((held) => ((window.holder = new Worker('/holder.js')).onmessage = () => held()))`);
  return () => holder.close();
}

test('a start waits for the files that the last page still holds, and keeps its address', async () => {
  const { page } = await app.openDevice();
  const release = await holdFiles(page);
  const addresses = new Set();
  page.on('framenavigated', (frame) => addresses.add(new URL(frame.url()).pathname));

  await page.goto('/products');
  await page.waitForEvent('load');
  await release();

  await page.getByLabel('Name, UPC or brand').waitFor();
  expect([...addresses]).toEqual(['/products']);
});

test('files that stay held end in a message, and Try again opens them once they are free', async () => {
  const { page } = await app.openDevice();
  const release = await holdFiles(page);

  await page.goto('/products');
  await page.getByText('Your data could not be opened').waitFor();
  await release();
  await button(page, 'Try again').tap();

  await page.getByLabel('Name, UPC or brand').waitFor();
  expect(new URL(page.url()).pathname).toBe('/products');
});
