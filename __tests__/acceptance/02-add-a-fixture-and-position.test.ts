import { button, eventually, setUpBrowser } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aProduct } from '../support/rows';

const app = setUpBrowser();

test('2. Add a fixture and position', async () => {
  const { rows } = stocked('');
  const { page, ...editor } = await seedAndOpen(app, { ...rows, fixtures: [], products: [aProduct({ widthCm: 10 })] });

  await button(page, 'Add fixture').tap();
  await button(page.getByRole('dialog'), /^Shelf/).tap();
  await editor.says('fixture-fit', '120 cm free');
  await button(page, 'Add product').tap();
  await button(page.getByRole('dialog'), /Oat flakes/).tap();

  await editor.says('facings-count', '1');
  await eventually(async () => expect(await app.server.liveRows('positions')).toMatchObject([{ xCm: 0 }]));
  const [position] = await app.server.liveRows('positions');
  expect(await editor.measure(position.id, position.fixtureId)).toEqual({ x: 0, width: 10 });
});

test('a product that has no place says why', async () => {
  const { rows } = stocked('');
  const { page } = await seedAndOpen(app, { ...rows, fixtures: [], products: [aProduct({ depthCm: 50 })] });
  const sheet = page.getByRole('dialog');

  await button(page, 'Add product').tap();
  await sheet.getByText('Nothing can hold a product yet').waitFor();
  await button(sheet, 'Choose a fixture').tap();
  await button(sheet, /^Shelf/).tap();
  await button(page, 'Add product').tap();
  await button(sheet, /Oat flakes/).tap();

  await sheet.getByText('Too deep by 5 cm').waitFor();
  expect(await page.getByTestId(/^position-/).count()).toBe(0);
});
