import { SETTINGS_ID } from '@/domain/rows';

import { button, eventually, setUpBrowser, shown, TABLET } from '../support/browser';
import { openEditor, seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';

const app = setUpBrowser();

test("a manager's choice of inches reaches an open editor at once, and a restart shows no centimetres", async () => {
  const { rows, a } = stocked('10.16x2@0', { widthCm: 121.92 });
  const field = await seedAndOpen(app, rows, { role: 'field', viewport: TABLET });
  await field.selectPosition(a);
  await field.says('fixture-fit', '101.6 cm free');
  const { page } = await app.openDevice({ path: '/account' });

  await page.getByRole('radio', { name: 'Inches' }).tap();

  await field.says('fixture-fit', '40 in free');
  expect(await field.page.locator('body').innerText()).not.toMatch(/\bcm\b/);
  await field.page.addInitScript(() => {
    new MutationObserver(() => {
      if (/\d cm\b/.test(document.body?.innerText ?? '')) console.error('Centimetres were shown');
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await field.page.reload();
  await field.page.getByText('1 · 48 in').waitFor();
  await field.page.goto('/account');
  await shown(field.page.getByText('Sign out')).waitFor();
  expect(await field.page.getByRole('radio', { name: 'Inches' }).count()).toBe(0);

  await page.getByRole('radio', { name: 'Centimetres' }).tap();
  await eventually(async () => expect((await app.server.row('settings', SETTINGS_ID)).units).toBe('cm'));
});

test('a length field takes any unit, refuses in inches, and leaves untouched lengths as they are', async () => {
  const { rows, fixture } = stocked('');
  const manager = await seedAndOpen(app, rows);
  await manager.page.goto('/account');
  await manager.page.getByRole('radio', { name: 'Inches' }).tap();
  await eventually(async () => expect(await app.server.liveRows('settings')).toHaveLength(1));
  const { page, ...editor } = await openEditor(app, rows.planogram.id);
  await editor.fixture(fixture.id).tap();
  await button(page, 'Details').tap();
  expect(await page.getByLabel('Width (in)').inputValue()).toBe('47.24');

  await page.getByLabel('Width (in)').fill('47');
  await page.getByLabel('Width (in)').fill('47.24');
  await page.getByLabel('Thickness (in)').fill('1/8');
  await button(page, 'Save').tap();
  await page.getByText('Enter a length from 0.4 to 787.4 in').waitFor();
  await page.getByLabel('Thickness (in)').fill('1 1/4');
  await page.getByLabel('Depth (in)').fill('400 mm');
  await button(page, 'Save').tap();

  await eventually(async () =>
    expect(await app.server.row('fixtures', fixture.id)).toMatchObject({
      widthCm: 120,
      heightCm: 3.175,
      depthCm: 40,
      yCm: 40,
    }),
  );
});
