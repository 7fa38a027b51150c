import { seededPlanogram } from '@/bench/data/planogram';

import { button, eventually, setUpBrowser } from '../../support/browser';
import { openEditor, seedAndOpen, seedPlanogram } from '../../support/editor';
import { stocked } from '../../support/plans';
import { seedImages } from '../../support/product-images';
import { aFixture, aStore } from '../../support/rows';
import { centreOf, restingBox } from '../../support/touch';

const app = setUpBrowser();

test('a sign dragged over stock shows in the drawing, the counter and the analysis', async () => {
  const { rows, segment, fixture } = stocked('20x3@0');
  const sign = aFixture({ segmentId: segment.id, type: 'sign', yCm: 100, widthCm: 80, heightCm: 15 });
  const { page, fingers, ...editor } = await seedAndOpen(app, { ...rows, fixtures: [fixture, sign] });
  const perCm = (await restingBox(editor.fixture(fixture.id))).width / 120;
  await editor.fixture(sign.id).tap();
  await fingers.drag(await centreOf(editor.fixture(sign.id)), { x: 0, y: 50 * perCm });

  await page.getByTestId('overlap-mark').waitFor();
  await button(page, /^1 to fix/).waitFor();
  await eventually(async () => expect((await app.server.row('fixtures', sign.id)).yCm).toBe(50));
  await button(page, 'More').tap();
  await button(page, 'Analysis').tap();
  await page.getByRole('radio', { name: /^Warnings/ }).tap();
  await button(page.getByRole('dialog'), /Segment 1, sign 1.*Overlaps another fixture/).tap();
  await button(page, 'Undo').tap();
  await page.getByTestId('overfull-counter').waitFor({ state: 'detached' });
});

test('a fitted view is fitted again when a segment is resized, by a handle or by a colleague', async () => {
  const { rows, segment, fixture } = stocked('', { widthCm: 300 });
  const { page, fingers, ...editor } = await seedAndOpen(app, rows);
  const { width } = await restingBox(editor.fixture(fixture.id));
  const fillsTheView = () =>
    eventually(async () => expect((await restingBox(editor.fixture(fixture.id))).width).toBeCloseTo(width, 0));

  await page.getByTestId(`segment-${segment.id}`).tap();
  await fingers.drag(await centreOf(page.getByTestId('handle-right')), { x: -60, y: 0 });
  await eventually(async () => expect((await app.server.row('segments', segment.id)).widthCm).toBeLessThan(260));
  await fillsTheView();

  await app.server.seed({ segments: [{ ...segment, widthCm: 600 }], fixtures: [{ ...fixture, widthCm: 600 }] });
  await page.getByText('1 · 600 cm').waitFor();
  await fillsTheView();
});

test('a front on its side shows its picture rotated, and a side shows a labelled box', async () => {
  const { rows, a, b } = stocked('10x2@0 30x3@60');
  Object.assign(rows.positions[0], { orientation: 'front90', facingsHigh: 3 });
  rows.positions[1].orientation = 'side';
  await seedPlanogram(app, rows);
  await seedImages(app.server, rows.products);
  const editor = await openEditor(app, rows.planogram.id);

  const picture = editor.position(a).getByTestId('facing-images');
  expect(await picture.evaluate((element) => element.style.transform)).toBe('rotate(-90deg)');
  const [drawn, room] = [await restingBox(picture), await restingBox(editor.position(a))];
  for (const side of ['x', 'y', 'width', 'height']) expect(drawn[side]).toBeCloseTo(room[side], 0);
  expect(await editor.position(b).textContent()).toBe('Side: B');
  expect(await editor.position(b).getByTestId('facing-images').count()).toBe(0);
});

test('an overview draws small stock as blocks, and a tap on one leads to its positions', async () => {
  const rows = seededPlanogram({ storeId: aStore().id, positions: 2000 });
  const { page, ...editor } = await seedAndOpen(app, rows);
  const [{ id, fixtureId }] = rows.positions;
  await page.getByTestId('stock-block').first().waitFor();
  expect(await page.getByTestId(/^position-/).count()).toBe(0);
  expect(await page.getByTestId('canvas').locator('*').count()).toBeLessThan(1500);

  const { x, y } = await centreOf(editor.fixture(fixtureId));
  await page.touchscreen.tap(x, y);
  await editor.selectPosition(id);
  expect(await page.getByTestId('stock-block').count()).toBe(0);
});

test('no overflow label covers another, and zooming in shows them all', async () => {
  const rows = seededPlanogram({ storeId: aStore().id, positions: 130, seed: 1 });
  const positions = rows.positions.map((position) => ({ ...position, facingsWide: position.facingsWide + 1 }));
  const { page } = await seedAndOpen(app, { ...rows, positions });
  const labels = page.getByTestId('canvas').getByText(/^Over by/);
  await page.getByText('15 over').waitFor();
  expect(await labels.count()).toBe(10);
  await button(page, 'Zoom in').tap();
  await eventually(async () => expect(await labels.count()).toBe(15));
});
