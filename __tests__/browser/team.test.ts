import { button, seriousAxeViolations, setUpBrowser } from '@/__tests__/support/browser';
import { aProduct, aStore } from '@/__tests__/support/rows';
import { PASSWORD } from '@/__tests__/support/server';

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
  await button(page, 'Single store: All stores').tap();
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
