import { setUpBrowser } from '@/__tests__/support/browser';

const app = setUpBrowser();

test.each([
  ['delete Navigator.prototype.storage', 'It lacks private file storage.'],
  ['StorageManager.prototype.getDirectory = () => Promise.reject(new Error())', 'It lacks private file storage.'],
  ['delete Navigator.prototype.storage; delete Navigator.prototype.locks', 'It lacks private file storage, Web Locks.'],
  ["Object.defineProperty(window, 'isSecureContext', { value: false })", 'Open the app at an https:// address'],
])('after %s, the app says so in place of the sign-in', async (script, message) => {
  const { page } = await app.openProfile();
  await page.addInitScript(script);
  await page.reload();
  await page.getByText('This browser cannot store your work').waitFor();
  expect(await page.getByRole('main').innerText()).toContain(message);
  expect(await page.getByLabel('E-mail').count()).toBe(0);
});
