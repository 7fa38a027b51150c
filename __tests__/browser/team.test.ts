import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  appIsCached,
  button,
  eventually,
  seriousAxeViolations,
  setUpBrowser,
  shown,
  signIn as typeSignIn,
} from '@/__tests__/support/browser';
import { aProduct, aStore } from '@/__tests__/support/rows';
import { PASSWORD } from '@/__tests__/support/server';
import { backUp, restore } from '@/server/backup/backup';
import { withStorage } from '@/server/storage/storage';

const app = setUpBrowser();

test('a manager adds a user, sets their store and role, resets their password and disables them', async () => {
  const stores = Array.from({ length: 30 }, (_, index) => aStore({ name: `Branch ${index}`, code: `B${index}` }));
  await app.server.seed({ stores });
  const { page, user: manager } = await app.openDevice({ path: '/account' });
  const signIn = (password: string) => app.server.anonymous.login('ana@example.com', password);
  await button(page, /^Team/).tap();

  await button(page, 'Add user').tap();
  await page.getByLabel('E-mail', { exact: true }).fill(manager.email);
  await page.getByLabel('First password').fill('short');
  await button(page, 'Save').tap();
  await page.getByText('Use 8 to 200 characters').waitFor();
  await page.getByLabel('First password').fill('first password');
  await button(page, 'Save').tap();
  await page.getByText('already has an account').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);

  await page.getByLabel('E-mail', { exact: true }).fill('Ana@example.com');
  await button(page, 'Single store: Off').tap();
  await page.getByLabel('Search', { exact: true }).fill('b27');
  await page.getByRole('radio', { name: 'Branch 27 (B27)' }).tap();
  await button(page, 'Save').tap();
  await button(page, /ana@example.com.*Branch 27/).tap();
  expect((await signIn('first password')).user).toMatchObject({ role: 'field', singleStoreId: stores[27]!.id });

  await page.getByRole('radio', { name: 'Manager' }).tap();
  await button(page, 'Save').tap();
  await button(page, /ana@example.com.*Branch 27.*Manager/).tap();

  await button(page, 'Reset password').tap();
  const reset = page.getByRole('dialog', { name: 'Reset password' });
  await reset.getByLabel('New password').fill('second password');
  await button(reset, 'Save').tap();
  await reset.waitFor({ state: 'detached' });
  expect((await signIn('second password')).user.role).toBe('manager');

  await button(page, 'Disable account').tap();
  await button(page, 'Disable').tap();
  await button(page, 'Enable account').waitFor();
  await expect(signIn('second password')).rejects.toThrow('disabled');

  await button(page, 'Enable account').tap();
  await button(page, 'Disable account').waitFor();
  expect((await signIn('second password')).user.disabled).toBe(false);
});

test('the last manager stays, and changes need a connection', async () => {
  const { page, context, user } = await app.openDevice({ path: '/team' });
  await button(page, /You/).tap();

  await button(page, 'Disable account').tap();
  await button(page, 'Disable').tap();
  await page.getByText('This is the last manager').waitFor();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Field merchandiser' }).tap();
  await button(page, 'Save').tap();
  await page.getByText('This needs a connection').waitFor();
  await page.getByText('Changes to the team need a connection').waitFor();

  await context.setOffline(false);
  await button(page, 'Save').tap();
  await page.getByText('This is the last manager').waitFor();
  expect(await app.server.row('users', user.id)).toMatchObject({ role: 'manager', disabled: false });
});

test('a field user has no Team, changes their own password and stays signed in', async () => {
  const { page, user } = await app.openDevice({ role: 'field', path: '/account' });
  await button(page, /^Change password/).tap();
  expect(await button(page, /^Team/).count()).toBe(0);

  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByLabel('New password again').fill('a new passwort');
  await button(page, 'Save').tap();
  await page.getByText('This differs from the new password').waitFor();

  await page.getByLabel('New password again').fill('a new password');
  await button(page, 'Save').tap();
  await page.getByText('The current password is wrong').waitFor();

  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save').tap();
  await page.getByText('Your password is changed').waitFor();
  expect((await app.server.anonymous.login(user.email, 'a new password')).user.id).toBe(user.id);

  await app.server.seed({ products: [aProduct()] });
  await page.goto('/products');
  await button(page, /Oat flakes/).waitFor();
  await page.goto('/team');
  await page.getByText('Only managers change the team').waitFor();
});

test('a manager limits a field user to some of 500 stores, and lifts the limit', async () => {
  const stores = Array.from({ length: 500 }, (_, at) =>
    aStore({ name: `Branch ${at}`, code: `B${at}`, city: at % 50 ? 'York' : 'Leeds' }),
  );
  await app.server.seed({ stores });
  const ana = await app.server.addUser({ email: 'ana@example.com', role: 'field', singleStoreId: stores[1].id });
  const { page } = await app.openDevice({ path: '/team' });
  const tick = (name: string) => page.getByRole('checkbox', { name }).tap();
  const search = (text: string) => page.getByLabel('Search by name, code or city').fill(text);
  const save = async (card: RegExp) => {
    await button(page, 'Save').tap();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await button(page, card).tap();
    return app.server.row('users', ana.id);
  };

  await button(page, /ana@/).tap();
  await page.getByRole('radio', { name: 'Chosen stores' }).tap();
  await search('leeds');
  await tick('All 10 listed');
  await search('b499');
  await tick('Branch 499');
  await page.getByText('11 of 500 chosen').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Done').tap();
  const storeIds = [...stores.filter(({ city }) => city === 'Leeds'), stores[499]].map(({ id }) => id).sort();
  expect(await save(/ana@.*11 stores/)).toMatchObject({ storeIds, singleStoreId: null });

  await button(page, 'Change (11 stores)').tap();
  await tick('Branch 499');
  await button(page, 'Done').tap();
  expect((await save(/ana@.*10 stores/)).storeIds).toHaveLength(10);

  await page.getByRole('radio', { name: 'All stores' }).tap();
  expect((await save(/ana@.*All stores/)).storeIds).toBeNull();
});

test('a manager sends a pinned user back to their store', async () => {
  const store = aStore({ name: 'North' });
  await app.server.seed({ stores: [store] });
  const ana = await app.server.addUser({ email: 'ana@example.com', role: 'field', singleStoreId: store.id });
  const { page } = await app.openDevice({ path: '/team' });
  await button(page, /ana@/).tap();
  await button(page, 'Send back to North').tap();
  await page.getByText('to North again').waitFor();
  expect((await app.server.row('users', ana.id)).pinnedAt).not.toBe(ana.pinnedAt);
});

test.each([
  ['at once', false],
  ['at the next Save, if the connection stays away', true],
])('a password change whose reply is lost is found out %s', async (_when, staysAway) => {
  const { page, context, user } = await app.openDevice({ path: '/account' });
  await context.route('**/auth/password', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  if (staysAway) await context.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await button(page, /^Change password/).tap();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByLabel('New password again').fill('a new password');
  await button(page, 'Save').tap();
  if (staysAway) {
    await page.getByText('your password may have changed').waitFor();
    await button(page, 'Save').tap();
  }
  await page.getByText('Your password is changed').waitFor();
  expect(await button(page, 'Sign in again').count()).toBe(0);
  expect((await app.server.anonymous.login(user.email, 'a new password')).user.id).toBe(user.id);
});

test('Account has a button to sign in again once the session has ended', async () => {
  const { page, user } = await app.openDevice({ role: 'field', path: '/account' });
  await (await app.server.signIn()).call('PATCH', `/users/${user.id}`, { password: 'a new password' });
  await button(page, 'Sign in again').tap();
  await page.getByLabel('Password', { exact: true }).fill('a new password');
  await button(page, 'Sign in').tap();
  await page.waitForURL('/account');
  expect(await button(page, 'Sign in again').count()).toBe(0);
});

test('a sign-out out of reach asks to connect after a reload, and ends the token later', async () => {
  const { page } = await app.openDevice({ path: '/account' });
  await appIsCached(page);
  await app.server.stop();
  await button(page, 'Sign out').tap();
  await page.waitForURL('/sign-in');
  await page.reload();
  await page.getByText('Connect to sign in').waitFor();

  await app.server.start();
  await page.getByText('Connect to sign in').waitFor({ state: 'detached' });
  const { db } = await app.server.storageOf();
  await eventually(async () => expect(await db.selectFrom('sessions').selectAll().execute()).toEqual([]));
});

test("someone who is added again finds the browser's database that 1.1.0 named", async () => {
  await app.server.addUser();
  const folder = mkdtempSync(join(tmpdir(), 'planogram-backup-'));
  await backUp(await app.server.storageOf(), folder);
  const { page, user } = await app.openDevice({ path: '/account' });
  const storageNames = () => page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  const names = await storageNames();
  await button(page, 'Sign out').tap();
  await page.waitForURL('/sign-in');
  await page.evaluate(() => localStorage.clear());

  await app.server.stop();
  rmSync(app.server.dataDir, { recursive: true });
  await withStorage(app.server, (storage) => restore(storage, folder));
  rmSync(folder, { recursive: true });
  await app.server.start();
  await app.server.addUser({ email: user.email });
  await page.reload();
  await typeSignIn(page, user.email);
  await shown(page.getByTestId('sync-badge')).waitFor();
  expect(await storageNames()).toEqual(names);
});
