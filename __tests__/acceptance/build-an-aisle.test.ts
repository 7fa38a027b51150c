import type { Page } from 'playwright-core';

import { FIXTURE_TYPES } from '@/domain/rows';

import { button, eventually, PHONE, setUpBrowser, TABLET } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aProduct } from '../support/rows';

const app = setUpBrowser();

function sheetsOn(page: Page) {
  const sheet = page.getByRole('dialog');
  const closed = () => sheet.waitFor({ state: 'detached' });
  return {
    sheet,
    async choose(opener: string, row: string) {
      await button(page, opener).tap();
      await button(sheet, new RegExp(`^${row}`)).tap();
    },
    async save(fields: Record<string, string>) {
      for (const [label, value] of Object.entries(fields)) await sheet.getByLabel(label, { exact: true }).fill(value);
      await button(sheet, 'Save').tap();
      await closed();
    },
  };
}

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('a six-segment aisle with every fixture type is built on a %s', async (_size, viewport) => {
  const { rows } = stocked('');
  const { page } = await seedAndOpen(app, { ...rows, fixtures: [], products: [aProduct()] }, { viewport });
  const { sheet, choose, save } = sheetsOn(page);

  await choose('Add fixture', 'Shelf');
  await choose('Add product', 'Oat flakes');
  await button(sheet, 'Close').tap();
  await choose('Add fixture', 'Sign');
  await button(page, 'Details').tap();
  await save({ 'Sign text': 'Crème & céréales' });
  await choose('Actions', 'Duplicate segment');
  await choose('Actions', 'Add segment');
  await choose('Add fixture', 'Multi-row pegboard');
  await button(page, 'Details').tap();
  await save({ 'Peg pitch (cm)': '5,5' });
  for (const fixtures of [['Single-row pegboard', 'Bin'], ['Bar', 'Chest'], ['Obstruction']]) {
    await choose('Add fixture', 'Add segment');
    for (const fixture of fixtures) await choose('Add fixture', fixture);
  }
  await choose('Actions', 'Select its segment');
  await choose('Actions', 'Details');
  await save({ 'Width (cm)': '60' });
  await choose('More', 'Planogram details');
  await sheet.getByRole('radio', { name: 'Active' }).tap();
  await save({ Name: 'Aisle 4' });

  await eventually(async () =>
    expect(await app.server.row('planograms', rows.planogram.id)).toMatchObject({
      name: 'Aisle 4',
      status: 'active',
      widthCm: 660,
    }),
  );
  const fixtures = await app.server.liveRows('fixtures');
  expect(new Set(fixtures.map(({ type }) => type))).toEqual(new Set(FIXTURE_TYPES));
  expect(fixtures.filter(({ text }) => text === 'Crème & céréales')).toHaveLength(2);
  expect(fixtures.find(({ type }) => type === 'pegboard_multi')?.pegPitchCm).toBe(5.5);
  expect(await app.server.liveRows('segments')).toHaveLength(6);
  expect(await app.server.liveRows('positions')).toHaveLength(2);
});

test("a position's details show the drawn x, refuse bad values and keep a colleague's change", async () => {
  const { rows, b } = stocked('10x3@0 10x1@10');
  const { page, ...editor } = await seedAndOpen(app, rows);
  const { sheet, choose, save } = sheetsOn(page);
  await editor.selectPosition(b);
  await choose('Height, depth and more', 'Details');
  expect(await sheet.getByLabel('From left (cm)').inputValue()).toBe('30');

  await sheet.getByLabel('Facings deep', { exact: true }).fill('0');
  await button(sheet, 'Save').tap();
  await sheet.getByText('Enter a whole number from 1 to 50').waitFor();
  await sheet.getByLabel('Facings deep', { exact: true }).fill('6');
  await button(sheet, 'Save').tap();
  await sheet.getByText('Too deep by 3 cm').waitFor();
  await button(sheet, 'Product details').tap();
  await button(page.getByRole('dialog', { name: 'Edit product' }), 'Close').tap();
  await app.server.seed({ positions: [{ ...rows.positions[1], facingsWide: 2 }] });
  await editor.says('facings-count', '2');
  await save({ 'Facings deep': '5', 'From left (cm)': '70' });

  await eventually(async () =>
    expect(await app.server.row('positions', b)).toMatchObject({ xCm: 70, facingsWide: 2, facingsDeep: 5 }),
  );
});

test('a fixture closes its gaps, and is deleted after a question that counts its positions', async () => {
  const { rows, fixture, b } = stocked('10x1@0 10x1@100');
  const { page, ...editor } = await seedAndOpen(app, rows);
  const { choose } = sheetsOn(page);
  await editor.fixture(fixture.id).tap();
  await choose('Actions', 'Close gaps');
  await eventually(async () => expect((await app.server.row('positions', b)).xCm).toBe(10));

  await choose('Actions', 'Delete fixture');
  await page.getByText('Its 2 positions are deleted with it.').waitFor();
  await button(page, 'Delete').tap();

  await eventually(async () => expect(await app.server.liveRows('fixtures')).toEqual([]));
  expect(await app.server.liveRows('positions')).toEqual([]);
});
