import type { Page } from 'playwright-core';

import { badgeSays, button, goOffline, setUpBrowser, signIn } from '@/__tests__/support/browser';

const app = setUpBrowser();

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await button(page, 'Sign out').tap();
}

test('one profile takes more accounts than it first has files for, and keeps unsent work', async () => {
  const { page, user, consoleProblems } = await app.openDevice();
  await goOffline(page);
  await button(page, 'Add store').tap();
  await page.getByLabel('Name', { exact: true }).fill('North 12');
  await page.getByLabel('Code', { exact: true }).fill('N12');
  await button(page, 'Save').tap();
  await badgeSays(page, '1 pending');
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
