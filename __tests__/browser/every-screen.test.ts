import type { Page } from 'playwright-core';

import { button, eventually, seriousAxeViolations, setUpBrowser, shown, SMALL_PHONE } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { everyFixture } from '../support/every-fixture';
import { restingBox } from '../support/touch';

const app = setUpBrowser();

const LONG_NAME = 'Crème Brûlée Żółć Ñandú '.padEnd(80, 'W');

/** The controls to tap from a route, by the start of their names. Each tap shows a screen, a sheet or a question. */
const TOURS = {
  editor: [
    ['Add fixture', 'Close', 'Add product', 'Close', 'PDF', 'Close', 'Highlight', 'New rule', 'Close', 'Close'],
    ['More', 'Planogram details', 'Attachments', 'Close', 'More', 'Analysis', 'Warnings', 'Close'],
    ['More', 'History', 'Close', '1 over', 'Details', 'Close', 'Actions', 'Delete fixture', 'Cancel'],
    ['Select its segment', 'Actions', 'Details', 'Close', 'Clear selection', 'Walk the shelves'],
    [
      'Facings wide',
      'Close',
      'Turn',
      'Close',
      'Height, depth',
      'Replace',
      'Close',
      'Height, depth',
      'Details',
      'Close',
    ],
  ].flat(),
  tabs: [
    ['Back', 'Add planogram', 'Close', 'Actions for', 'Duplicate', 'Close', 'Back'],
    ['Actions for North', 'Edit store', 'Close', 'Sync'],
    ['Products', 'Crème fraîche 1', 'Delete product', 'Close', 'Close', 'Import', 'Back'],
    ['Account', 'Change password', 'Close', 'Team', 'Add user', 'Single store', 'Close', 'Close', 'boss@'],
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

function controlsPastTheSide(page: Page) {
  return page
    .locator('[role=button]:not([data-testid=canvas] *), input')
    .evaluateAll((all) =>
      all.filter((one) => one.getBoundingClientRect().right > innerWidth).map((one) => one.ariaLabel),
    );
}

test.each(['editor', 'tabs'] as const)(
  'the screens of the %s pass axe and fit a small phone',
  async (tour) => {
    const rows = everyFixture({ name: LONG_NAME });
    const { page } = await seedAndOpen(app, rows, { viewport: SMALL_PHONE, email: 'boss@example.com' });
    for (const step of TOURS[tour]) {
      await control(page, step).tap();
      if (['Close', 'Cancel'].includes(step)) continue;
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
