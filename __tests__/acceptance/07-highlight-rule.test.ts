import { button, eventually, setUpBrowser } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aRule } from '../support/rows';

const app = setUpBrowser();

const ORANGE = /F97316|249, 115, 22/i;

test('7. Highlight rule', async () => {
  const { rows, a, b, c } = stocked('20x1@0 20x2@20 20x1@60');
  rows.products[1].brand = 'Birch';
  rows.products[2].brand = 'ACME';
  await app.server.seed({ highlightRules: [aRule()] });
  const { page, position } = await seedAndOpen(app, rows);
  const tinted = (expected: boolean[]) =>
    eventually(async () => {
      const drawn = await Promise.all([a, b, c].map((id) => position(id).evaluate((element) => element.outerHTML)));
      expect(drawn.map((html) => ORANGE.test(html))).toEqual(expected);
    });
  await tinted([false, false, false]);

  await button(page, 'Highlight').tap();
  await page.getByRole('radio', { name: 'Brand = Acme' }).tap();

  await tinted([true, false, true]);
  await page.getByTestId('legend').getByText('2 positions').waitFor();

  await button(page, 'Turn highlight off').tap();
  await tinted([false, false, false]);
});

test('a highlight rule is created, edited and deleted', async () => {
  const { page } = await seedAndOpen(app, stocked('20x1@0 10x10@20').rows);
  const onServer = (expected: object[]) =>
    eventually(async () => expect(await app.server.liveRows('highlightRules')).toMatchObject(expected));

  await button(page, 'Highlight').tap();
  await button(page, 'New rule').tap();
  await page.getByLabel('Name', { exact: true }).fill('Wide');
  await page.getByRole('radio', { name: 'Facings wide' }).tap();
  await page.getByRole('radio', { name: 'More than' }).tap();
  await page.getByLabel('Value').fill('two');
  await button(page, 'Save').tap();
  await page.getByText('Facings compare with a number').waitFor();
  await page.getByLabel('Value').fill('2');
  await button(page, 'Save').tap();
  await page.getByTestId('legend').getByText('1 position').waitFor();
  await onServer([{ name: 'Wide', field: 'facingsWide', op: 'gt', value: '2' }]);

  await button(page, 'Edit Wide').tap();
  await page.getByRole('radio', { name: 'Product' }).tap();
  await button(page, 'Choose a product').tap();
  await page.getByRole('dialog', { name: 'Choose a product' }).getByText('A', { exact: true }).tap();
  await page.getByRole('radio', { name: 'Green' }).tap();
  await button(page, 'Save').tap();
  await page.getByTestId('legend').getByText('Product = A').waitFor();
  await onServer([{ field: 'productId', op: 'eq', colour: '#16A34A' }]);

  await button(page, 'Edit Wide').tap();
  await button(page, 'Delete rule').tap();
  await button(page, 'Delete').tap();
  await page.getByTestId('legend').waitFor({ state: 'detached' });
  await onServer([]);
});
