import { badgeSays, button, eventually, setUpBrowser } from '../../support/browser';
import { seedAndOpen } from '../../support/editor';
import { stocked } from '../../support/plans';

const app = setUpBrowser();

test('the analysis follows offline edits, and the history says who changed an item or the planogram', async () => {
  const { rows, a, b } = stocked('10x8@0 20x2@80');
  rows.products[1].brand = 'Birch';
  const { page, context, user, ...editor } = await seedAndOpen(app, rows);
  const open = async (name: string) => {
    await button(page, 'More').tap();
    await button(page, name).tap();
  };
  const texts = (testId: string) => page.getByTestId(testId).allTextContents();
  await context.setOffline(true);
  await editor.selectPosition(b);
  await button(page, 'Add facing').tap();
  await editor.selectPosition(a);
  await button(page, 'Add facing').tap();

  await open('Analysis');
  await editor.says(
    'space-summary',
    'Space used120 of 120 cmSpace free0 cmOverflow30 cmPositions2Facings12Capacity12 packs',
  );
  expect(await texts('share')).toEqual(['Acme60%90 cm · 9 facings · 9 packs', 'Birch40%60 cm · 3 facings · 3 packs']);
  await page.getByRole('radio', { name: 'Warnings (1)' }).tap();
  await button(page.getByRole('dialog'), /Over by 30 cm/).tap();
  await page.getByTestId('facings-count').waitFor({ state: 'detached' });
  await editor.says('fixture-fit', 'Over by 30 cm');

  await open('History');
  await eventually(async () =>
    expect((await texts('history-entry')).slice(0, 2)).toEqual([
      expect.stringMatching(/ASegment 1, shelf 1, 1st from leftPending · You/),
      expect.stringMatching(/BSegment 1, shelf 1, 2nd from leftPending · You/),
    ]),
  );
  await context.setOffline(false);
  await badgeSays(page, 'Synced');
  const newest = page.getByTestId('history-entry').first();
  await newest.getByText(user.email).waitFor();
  expect(await newest.textContent()).toMatch(/, \d\d:\d\d · /);
  await newest.getByRole('button').first().tap();
  await editor.says('facings-count', '9');

  await open('Planogram details');
  await page.getByLabel('Height (cm)').fill('20');
  await button(page, 'Save').tap();
  await page.getByRole('alert').waitFor();
  await page.getByLabel('Height (cm)').fill('190');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await page.getByLabel('Name').fill('Brunch');
  await button(page, 'Save').tap();
  await open('History');
  await page.getByTestId('history-entry').getByText('Brunch').first().tap();
  expect(await page.getByLabel('Name').inputValue()).toBe('Brunch');
});
