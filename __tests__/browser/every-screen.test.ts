import type { Page } from 'playwright-core';

import { button, eventually, seriousAxeViolations, setUpBrowser, shown, SMALL_PHONE } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { everyFixture } from '../support/every-fixture';
import { restingBox } from '../support/touch';

const app = setUpBrowser();

const LONG_NAME = 'Crème Brûlée Żółć Ñandú '.padEnd(80, 'W');

/** The browser's Back, which closes the newest sheet or question. */
const BACK_KEY = 'back key';

/** The controls to tap from a route, by the start of their names. Each tap shows a screen, a sheet or a question. */
const TOURS = {
  editor: [
    ['Add fixture', BACK_KEY, 'Add product', 'Close', 'PDF', BACK_KEY, 'Highlight', 'New rule', BACK_KEY, BACK_KEY],
    ['More', 'Planogram details', 'Attachments', BACK_KEY, 'More', 'Analysis', 'Warnings', BACK_KEY],
    ['More', 'History', BACK_KEY, '1 over', 'Details', BACK_KEY, 'Actions', 'Delete fixture', BACK_KEY],
    ['Select its segment', 'Actions', 'Details', BACK_KEY, 'Clear selection', 'Walk the shelves'],
    [
      'Facings wide',
      BACK_KEY,
      'Turn',
      BACK_KEY,
      'Height, depth',
      'Replace',
      BACK_KEY,
      'Height, depth',
      'Details',
      BACK_KEY,
    ],
  ].flat(),
  tabs: [
    ['Back', 'Add planogram', BACK_KEY, 'Actions for', 'Duplicate', BACK_KEY, 'Back'],
    ['Actions for North', 'Edit store', BACK_KEY, 'Sync'],
    ['Products', 'Crème fraîche 1', 'Delete product', BACK_KEY, BACK_KEY, 'Import', 'Back'],
    ['Account', 'Change password', BACK_KEY, 'Team', 'Add user', 'Single store', BACK_KEY, BACK_KEY, 'boss@'],
  ].flat(),
};

function control(page: Page, start: string) {
  const name = new RegExp(`^${start}`);
  const [asButton, asTab, asRadio] = (['button', 'tab', 'radio'] as const).map((role) =>
    page.getByRole(role, { name }),
  );
  // The newest sheet is last in the page.
  return shown(asButton.or(asTab).or(asRadio)).last();
}

async function closeWithBack(page: Page) {
  const titles = () => page.locator('[role$=dialog]').evaluateAll((all) => all.map((one) => one.ariaLabel));
  const [open, url] = [await titles(), page.url()];
  await page.evaluate(() => history.back());
  await eventually(async () => expect(await titles()).not.toContain(open.at(-1)));
  expect(await titles()).toEqual(expect.arrayContaining(open.slice(0, -1)));
  expect(page.url()).toBe(url);
}

function controlsPastTheSide(page: Page) {
  return page
    .locator('[role=button]:not([data-testid=canvas] *), input')
    .evaluateAll((all) =>
      all.filter((one) => one.getBoundingClientRect().right > innerWidth).map((one) => one.ariaLabel),
    );
}

test.each(['editor', 'tabs'] as const)(
  'the screens of the %s pass axe, fit a small phone and close with Back',
  async (tour) => {
    const rows = everyFixture({ name: LONG_NAME });
    const { page } = await seedAndOpen(app, rows, { viewport: SMALL_PHONE, email: 'boss@example.com' });
    for (const step of TOURS[tour]) {
      if (step === BACK_KEY) {
        await closeWithBack(page);
        continue;
      }
      await control(page, step).tap();
      // A pressed control is dimmed for a moment.
      await page.waitForFunction(() => !document.querySelector(':active') && document.getAnimations().length === 0);
      const faults = [...(await seriousAxeViolations(page)), ...(await controlsPastTheSide(page))];
      expect({ step, faults }).toEqual({ step, faults: [] });
    }
  },
  240_000,
);

test('a form keeps its text and its button in reach when the phone turns', async () => {
  const { page } = await app.openDevice();
  await button(page, 'Add store').tap();
  await page.getByLabel('Name').fill(LONG_NAME);
  await restingBox(button(page, 'Save'));

  await page.setViewportSize({ width: 844, height: 340 });

  await eventually(async () => {
    await button(page, 'Save').scrollIntoViewIfNeeded();
    const { y, height } = await restingBox(button(page, 'Save'));
    expect(y + height).toBeLessThan(340);
  });
  expect(await page.getByLabel('Name').inputValue()).toBe(LONG_NAME);
});

test('a manager reaches every tab on a phone that lies on its side', async () => {
  const { page } = await app.openDevice({ viewport: { width: 740, height: 336 } });
  const { y, height } = await restingBox(page.getByRole('tab', { name: 'Account' }));
  expect(y + height).toBeLessThanOrEqual(336);
});
