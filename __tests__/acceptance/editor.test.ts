import { badgeSays, button, eventually, goOffline, setUpBrowser } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aFixture } from '../support/rows';
import { centreOf, restingBox } from '../support/touch';

const app = setUpBrowser();

test('3. Increase facings', async () => {
  const { rows, fixture, a } = stocked('10x1@0');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  expect(await button(page, 'Remove facing').isDisabled()).toBe(true);

  await button(page, 'Add facing').tap();
  await button(page, 'Add facing').tap();

  await editor.says('facings-count', '3');
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 0, width: 30 });
  await button(page, 'A, 3 facings').waitFor();
  await eventually(async () => expect((await app.server.row('positions', a)).facingsWide).toBe(3));
});

test('4. Overflow warning', async () => {
  const { rows, fixture, a } = stocked('10x12@0');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  await editor.says('fixture-fit', '0 cm free');

  await button(page, 'Add facing').tap();

  await editor.says('fixture-fit', 'Over by 10 cm');
  await page.getByTestId('canvas').getByText('Over by 10 cm').waitFor();
  const shelf = await restingBox(editor.fixture(fixture.id));
  const hatch = page.getByTestId('overflow-hatch');
  const over = await restingBox(hatch);
  expect(over.x).toBeCloseTo(shelf.x + shelf.width, 0);
  expect(over.width).toBeCloseTo(shelf.width / 12, 0);
  expect(await hatch.evaluate((element) => getComputedStyle(element).backgroundColor)).toMatch(/^rgba\(220, 38, 38/);
  await eventually(async () => expect((await app.server.row('positions', a)).facingsWide).toBe(13));
});

test('6. Zoom and toggles', async () => {
  const { rows, fixture, a } = stocked('20x2@40');
  const { page, fingers, ...editor } = await seedAndOpen(app, rows);
  await page.getByTestId('product-label').waitFor();
  const between = await centreOf(editor.position(a));

  for (let pinch = 0; pinch < 2; pinch++) await fingers.pinch(between, 80, 320);

  await editor.says('zoom-level', '400%');
  expect((await restingBox(editor.fixture(fixture.id))).width).toBeCloseTo(120 * 3 * 4, 0);
  const now = await centreOf(editor.position(a));
  expect(Math.hypot(now.x - between.x, now.y - between.y)).toBeLessThan(30);
  expect(await button(page, 'Zoom in').isDisabled()).toBe(true);

  await page.getByRole('switch', { name: 'Labels' }).tap();
  await page.getByTestId('product-label').waitFor({ state: 'detached' });

  await page.reload();
  await editor.says('zoom-level', '400%');
  expect(await page.getByRole('switch', { name: 'Labels' }).isChecked()).toBe(false);
});

test('8. Offline edit', async () => {
  const { rows, segment } = stocked('');
  const sign = aFixture({
    segmentId: segment.id,
    type: 'sign',
    text: 'Offers',
    xCm: 10,
    yCm: 140,
    widthCm: 60,
    heightCm: 20,
  });
  const { page, context, fingers, ...editor } = await seedAndOpen(app, { ...rows, fixtures: [sign] });
  await goOffline(page);
  await editor.fixture(sign.id).tap();
  await page.getByTestId('selection').waitFor();
  const perCm = (await restingBox(editor.fixture(sign.id))).width / 60;

  await fingers.drag(await centreOf(editor.fixture(sign.id)), { x: 30 * perCm, y: 50 * perCm });

  await badgeSays(page, '1 pending');
  expect(await app.server.row('fixtures', sign.id)).toMatchObject({ xCm: 10, yCm: 140 });
  await context.setOffline(false);
  await badgeSays(page, 'Synced');
  expect(await app.server.row('fixtures', sign.id)).toMatchObject({ xCm: 40, yCm: 90, text: 'Offers' });
});
