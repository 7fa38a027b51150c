import type { Locator, Page } from 'playwright-core';

import { badgeSays, button, eventually, setUpBrowser, shown } from '@/__tests__/support/browser';
import { editorOn } from '@/__tests__/support/editor';
import { aStockedShelf } from '@/__tests__/support/rows';
import { centreOf } from '@/__tests__/support/touch';

const app = setUpBrowser();
const { tables, store, planogram, position } = aStockedShelf();
const LIST = `/stores/${store.id}`;
const EDITOR = `/planograms/${planogram.id}`;

beforeEach(() => app.server.seed(tables));

/** The app's clock stands still meanwhile, so a slow machine cannot stretch it into two taps. */
async function doubleTap(page: Page, target: Locator, between: () => Promise<unknown>) {
  const { x, y } = await centreOf(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await between();
  await page.touchscreen.tap(x + 4, y - 4);
  await page.clock.resume();
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
}

async function openAt(path: string) {
  const { page } = await app.openDevice();
  await page.clock.install();
  await page.goto(path);
  await badgeSays(page, 'Synced');
  return page;
}

const closed = (page: Page) => page.getByRole('dialog').waitFor({ state: 'detached' });
const pathOf = (page: Page) => new URL(page.url()).pathname;

test('a double tap that closes a sheet does not reach the + behind it, and quick taps on + all count', async () => {
  const page = await openAt(EDITOR);
  const editor = editorOn(page);
  await editor.selectPosition(position.id);
  const plus = await centreOf(button(page, 'Add facing'));
  await button(page, 'More').tap();
  await centreOf(button(page, 'Close'));

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  // Slides off before it lifts, so that it does not matter which row lies over the +.
  await page.mouse.move(plus.x, plus.y);
  await page.mouse.down();
  await page.mouse.move(1, 1);
  await page.mouse.up();
  await page.keyboard.press('Escape');
  await closed(page);
  await page.touchscreen.tap(plus.x, plus.y);
  await page.clock.resume();
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  await editor.says('facings-count', '1');

  for (let tap = 0; tap < 3; tap++) await page.touchscreen.tap(plus.x, plus.y);
  await editor.says('facings-count', '4');
});

test('a double tap opens a sheet and leaves it open, and one on Delete does not answer its question', async () => {
  const page = await openAt('/stores');
  await doubleTap(page, button(page, `Actions for ${store.name}`), () => page.getByRole('dialog').waitFor());
  await doubleTap(page, button(page, 'Edit store'), () => page.getByLabel('City').waitFor());
  await doubleTap(page, button(page, 'Delete store'), () => page.getByRole('alertdialog').waitFor());
  await button(page.getByRole('alertdialog'), 'Cancel').tap();
  await button(page, 'Close').tap();
  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('stores')).toHaveLength(1);
});

test('Back closes a sheet on a page that was opened by its address, and asks before typed text is lost', async () => {
  const page = await openAt('/stores');
  const name = page.getByLabel('Name', { exact: true });
  const question = page.getByRole('alertdialog');
  await button(page, 'Add store').tap();
  await name.waitFor();
  await page.goBack();
  await closed(page);

  await button(page, 'Add store').tap();
  await name.fill('Harbour');
  await page.goBack();
  await question.waitFor();
  await page.goBack();
  await question.waitFor({ state: 'detached' });
  expect(await name.inputValue()).toBe('Harbour');
  await page.goBack();
  await button(question, 'Discard').tap();
  await closed(page);
  expect(pathOf(page)).toBe('/stores');
});

test("closed sheets leave no step behind, for the browser's Back or the app's", async () => {
  const { page } = await app.openDevice();
  const isAt = (path: string) => eventually(() => expect(pathOf(page)).toBe(path));
  async function openAndClose(opener: string) {
    await button(page, opener).tap();
    await button(page, 'Close').tap();
    await closed(page);
  }

  await openAndClose('Add store');
  await page.getByText(store.name).tap();
  await openAndClose(`Actions for ${planogram.name}`);
  await page.getByText(planogram.name).tap();
  await openAndClose('More');
  await openAndClose('More');
  await shown(button(page, 'Back')).tap();
  await isAt(LIST);

  await button(page, `Actions for ${planogram.name}`).tap();
  await page.getByRole('dialog').waitFor();
  await page.evaluate('history.go(-3)');
  await closed(page);
  await isAt(LIST);
  await page.goBack();
  await isAt('/stores');
  await shown(button(page, 'Add store')).waitFor();
});

test('after a reload with a sheet open, one Back leaves the screen and Forward returns to it', async () => {
  const { page } = await app.openDevice();
  await page.getByText(store.name).tap();
  await button(page, `Actions for ${planogram.name}`).tap();
  await page.getByRole('dialog').waitFor();
  await page.reload();
  await page.getByText(planogram.name).waitFor();

  await page.goBack();
  await shown(button(page, 'Add store')).waitFor();
  await page.goForward();
  await shown(page.getByText(planogram.name)).waitFor();
  expect(pathOf(page)).toBe(LIST);
});

test('a form that is dismissed before its first keystroke has been drawn still asks', async () => {
  const { page } = await app.openDevice();
  await button(page, 'Add store').tap();
  await page.evaluate(() =>
    addEventListener('input', () => dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' })), { once: true }),
  );
  await page.getByLabel('Name', { exact: true }).fill('Harbour');
  await button(page.getByRole('alertdialog'), 'Keep editing').tap();

  await page.getByLabel('Name', { exact: true }).fill('');
  await button(page, 'Close').tap();
  await closed(page);
});
