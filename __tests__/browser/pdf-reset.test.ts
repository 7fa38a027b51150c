import type { Page } from 'playwright-core';

import { badgeSays, button, goOffline, seriousAxeViolations, setUpBrowser, shown } from '../support/browser';
import { catchPrints, printToPdf, readPdf } from '../support/pdf';
import { aResetWaiting, tablesOf } from '../support/visits';

const app = setUpBrowser();

const choice = (page: Page, name: string) => page.getByRole('radio', { name });

async function openOffline(pathOf) {
  const reset = aResetWaiting();
  await app.server.seed({ ...reset.tables, ...tablesOf(reset.shelf) });
  const { page } = await app.openDevice({ role: 'field', path: pathOf(reset) });
  await badgeSays(page, 'Synced');
  await goOffline(page);
  const nextPrint = await catchPrints(page);
  async function exported() {
    await button(page, 'Export').tap();
    const { html, title } = await nextPrint();
    await button(page, 'Export').waitFor({ state: 'hidden' });
    const pages = await readPdf(await printToPdf(app.browser, html));
    return { title, text: pages.map(({ text }) => text.replace(/\s+/g, ' ')).join(' ') };
  }
  return { ...reset, page, exported };
}

const THE_RESET = /Published plan 1 · Due 1 Jan 2099 · 3 steps.*Bran Remove.*Muesli Add, 2 wide.*Oats Set to 3 wide/;

test('the editor prints the pack of the published plan or of the shelf, offline', async () => {
  const { page, store, exported } = await openOffline(({ shelf }) => `/planograms/${shelf.planogram.id}`);
  await button(page, 'PDF').tap();
  await choice(page, 'Reset pack').tap();
  await choice(page, 'Published plan 1').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  expect(await exported()).toEqual({
    title: `Reset pack - Cereal - ${store.code}`,
    text: expect.stringMatching(THE_RESET),
  });

  await button(page, 'PDF').tap();
  await choice(page, 'Reset pack').tap();
  await choice(page, 'Shelf as it stands').tap();
  const { text } = await exported();
  expect(text).toMatch(/Add \(3\).*Oats Add, 2 wide.*Bran Add, 1 wide/);
  expect(text).not.toMatch(/Muesli|Published/);
});

test('a reset that is under way still prints its steps', async () => {
  const { page, exported } = await openOffline(({ store }) => `/stores/${store.id}`);
  await shown(page.getByTestId('task')).getByRole('button').tap();
  await button(page, 'Start reset').tap();
  await page.waitForURL(/planograms/);
  await page.goBack();
  await button(page, 'Continue reset').waitFor();
  await button(page, 'Print reset pack').tap();
  expect((await exported()).text).toMatch(THE_RESET);
});
