import { badgeSays, button, eventually, goOffline, setUpBrowser } from '../../support/browser';
import { seedAndOpen } from '../../support/editor';
import { stocked } from '../../support/plans';
import { aFixture, aPosition, aSegment } from '../../support/rows';
import { apart, centreOf, restingBox } from '../../support/touch';

const app = setUpBrowser();

const serverHas = (table, id, fields) =>
  eventually(async () => expect(await app.server.row(table, id)).toMatchObject(fields));

async function open(rows, shelfId, { offline = false } = {}) {
  const editor = await seedAndOpen(app, rows);
  if (offline) await goOffline(editor.page);
  const perCm = (await restingBox(editor.fixture(shelfId))).width / 120;
  /** A move of so many centimetres to the right and up. */
  return { ...editor, cm: (x, y) => ({ x: x * perCm, y: -y * perCm }) };
}

const plus = (spot, by) => ({ x: spot.x + by.x, y: spot.y + by.y });

test('only the selected product drags, and a tap that slips is still a tap', async () => {
  const { rows, segment, fixture, a } = stocked('20x1@0');
  const upper = aFixture({ segmentId: segment.id, yCm: 100 });
  const { page, context, fingers, cm, ...editor } = await open({ ...rows, fixtures: [fixture, upper] }, fixture.id, {
    offline: true,
  });
  const before = await centreOf(editor.position(a));

  await fingers.drag(before, { x: 40, y: 0 });
  expect((await centreOf(editor.position(a))).x).toBeGreaterThan(before.x + 20);
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 0, width: 20 });
  await button(page, 'Fit').tap();
  await eventually(async () => expect(await centreOf(editor.position(a))).toEqual(before));

  for (let tap = 0; tap < 2; tap++) await fingers.drag(before, { x: 2, y: 0 });
  await editor.says('facings-count', '1');
  expect(await button(page, 'Undo').isDisabled()).toBe(true);

  await fingers.drag(before, cm(50, 58));
  await badgeSays(page, '1 pending');
  await context.setOffline(false);
  await serverHas('positions', a, { fixtureId: upper.id, xCm: 50 });
});

test("a colleague's edit disturbs neither a drag nor a pinch", async () => {
  const { rows, fixture, a, b } = stocked('20x1@0 10x1@90');
  const { page, fingers, cm, ...editor } = await open(rows, fixture.id);
  async function colleagueSets(facingsWide) {
    await app.server.seed({ positions: [{ ...rows.positions[1], facingsWide }] });
    await eventually(async () =>
      expect(await editor.position(b).getAttribute('aria-label')).toBe(`B, ${facingsWide} facings`),
    );
  }
  await editor.selectPosition(a);
  const start = await centreOf(editor.position(a));

  await fingers.down(start);
  await fingers.moveTo([plus(start, cm(20, 0))]);
  await colleagueSets(2);
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 20, width: 20 });
  await fingers.moveTo([plus(start, cm(40, 0))]);
  await fingers.up();
  await serverHas('positions', a, { xCm: 40 });

  const centre = await centreOf(editor.position(a));
  await fingers.down(...apart(centre, 40));
  await fingers.moveTo(apart(centre, 120));
  const midway = await restingBox(editor.fixture(fixture.id));
  await colleagueSets(3);
  expect(await restingBox(editor.fixture(fixture.id))).toEqual(midway);
  await fingers.up();
  await eventually(async () =>
    expect(parseInt(await page.getByTestId('zoom-level').textContent())).toBe(Math.round(midway.width / 3.6)),
  );
  await badgeSays(page, 'Synced');
  await serverHas('positions', a, { xCm: 40 });
  await serverHas('positions', b, { facingsWide: 3 });
});

test('a shelf moves, and its handles keep working after a resize', async () => {
  const { rows, fixture } = stocked('10x1@0');
  const { page, fingers, cm, ...editor } = await open(rows, fixture.id);
  await editor.fixture(fixture.id).tap();
  await editor.says('fixture-fit', '110 cm free');

  await fingers.drag(await centreOf(editor.fixture(fixture.id)), cm(0, 35));
  await serverHas('fixtures', fixture.id, { yCm: 75 });
  for (const [edge, by, free] of [
    ['right', -30, 80],
    ['right', -20, 60],
    ['left', 25, 35],
  ]) {
    await fingers.drag(await centreOf(page.getByTestId(`handle-${edge}`)), cm(by, 0));
    await editor.says('fixture-fit', `${free} cm free`);
  }
  await serverHas('fixtures', fixture.id, { xCm: 25, yCm: 75, widthCm: 45 });
});

test('a segment is reordered by its tab and resized by its handle', async () => {
  const { rows, segment, fixture } = stocked('10x1@0');
  const second = aSegment({ planogramId: rows.planogram.id, index: 1, xCm: 120 });
  const { page, fingers, cm } = await open({ ...rows, segments: [segment, second] }, fixture.id);
  const tab = page.getByTestId(`segment-${segment.id}`);
  await tab.tap();
  await button(page, 'Mirror segment').waitFor();

  await fingers.drag(await centreOf(tab), cm(110, 0));
  await serverHas('segments', segment.id, { index: 1, xCm: 120 });
  await fingers.drag(await centreOf(page.getByTestId('handle-right')), cm(-40, 0));
  await serverHas('planograms', rows.planogram.id, { widthCm: 200 });
  await serverHas('fixtures', fixture.id, { widthCm: 80 });
});

test('a product held at the edge pans the view to the last segment, and can be left there', async () => {
  const { rows, segment, fixture, a } = stocked('20x1@0');
  const further = [1, 2, 3].map((index) => aSegment({ planogramId: rows.planogram.id, index, xCm: index * 120 }));
  const last = aFixture({ segmentId: further[2].id, yCm: fixture.yCm });
  const aisle = { ...rows, segments: [segment, ...further], fixtures: [fixture, last] };
  const { page, fingers, ...editor } = await open(aisle, fixture.id);
  await editor.position(a).tap();
  const start = await centreOf(editor.position(a));
  await editor.selectPosition(a);
  expect((await restingBox(editor.fixture(last.id))).x).toBeGreaterThan(390);

  await fingers.down(start);
  await fingers.moveTo([{ x: 385, y: start.y }]);
  await eventually(async () => {
    const { x, width } = await restingBox(editor.fixture(last.id));
    expect(Math.round(x + width)).toBe(360);
  });
  await fingers.moveTo([{ x: (await centreOf(editor.fixture(last.id))).x, y: start.y }]);
  // Measuring also rests the finger: a browser takes the tap after a flick as stopping it.
  expect(await editor.measure(a, last.id)).toEqual({ x: 50, width: 20 });
  await fingers.up();
  await serverHas('positions', a, { fixtureId: last.id, xCm: 50 });

  await button(page, 'Undo').tap();
  await serverHas('positions', a, { fixtureId: fixture.id, xCm: 0 });
  expect(await centreOf(editor.position(a))).toMatchObject({ y: start.y });
  expect((await restingBox(editor.position(a))).x).toBeGreaterThan(0);
});

test('deleting a segment asks first, takes its stock along, closes the gap and can be undone', async () => {
  const { rows, segment, fixture, a, b } = stocked('10x1@0 10x1@50');
  const second = aSegment({ planogramId: rows.planogram.id, index: 1, xCm: 120 });
  const shelf = aFixture({ segmentId: second.id });
  const kept = aPosition({ fixtureId: shelf.id, productId: rows.products[0].id });
  const both = { segments: [segment, second], fixtures: [fixture, shelf], positions: [...rows.positions, kept] };
  const { page, ...editor } = await open({ ...rows, ...both }, fixture.id);
  const question = page.getByRole('alertdialog');
  await page.getByTestId(`segment-${segment.id}`).tap();
  await button(page, 'Actions').tap();

  await button(page, 'Delete segment').tap();
  await question.getByText('Its 2 positions are deleted with it.').waitFor();
  await button(question, 'Cancel').tap();
  expect(await editor.position(a).count()).toBe(1);

  await button(page, 'Delete segment').tap();
  await button(question, 'Delete').tap();
  await editor.position(a).waitFor({ state: 'detached' });
  await serverHas('segments', segment.id, { deleted: true });
  await serverHas('fixtures', fixture.id, { deleted: true });
  await serverHas('segments', second.id, { index: 0, xCm: 0 });
  await serverHas('planograms', rows.planogram.id, { widthCm: 120 });
  expect((await app.server.liveRows('positions')).map(({ id }) => id)).toEqual([kept.id]);

  await page.getByTestId(`segment-${second.id}`).tap();
  await button(page, 'Actions').tap();
  expect(await button(page, /^Delete segment/).isDisabled()).toBe(true);
  await button(page, 'Close').tap();

  await button(page, 'Undo').first().tap();
  await serverHas('positions', b, { deleted: false, xCm: 50 });
  await serverHas('segments', second.id, { index: 1, xCm: 120 });
  expect(await editor.measure(b, fixture.id)).toEqual({ x: 50, width: 10 });
});

test('a long aisle opens as an overview, and a tap, the buttons and the wheel zoom it', async () => {
  const { rows, segment, fixture, a } = stocked('40x2@0');
  const rest = aSegment({ planogramId: rows.planogram.id, index: 1, widthCm: 1200 });
  const { page, ...editor } = await open({ ...rows, segments: [segment, rest] }, fixture.id);
  await editor.says('zoom-level', 'Fit');

  await editor.position(a).tap();
  await eventually(async () => expect((await restingBox(editor.fixture(fixture.id))).width).toBeGreaterThan(250));
  for (const zoom of ['100%', '150%']) {
    await button(page, 'Zoom in').tap();
    await editor.says('zoom-level', zoom);
  }
  await page.mouse.move(200, 300);
  for (let turn = 0; turn < 8; turn++) await page.mouse.wheel(0, 300);
  await editor.says('zoom-level', '25%');
  await button(page, 'Fit').tap();
  await editor.says('zoom-level', 'Fit');
});

test('the menu mirrors the whole planogram as one step', async () => {
  const { rows, fixture, a } = stocked('10x3@0');
  const { page, ...editor } = await open(rows, fixture.id);
  await button(page, 'More').tap();
  await button(page, 'Mirror planogram').tap();
  await serverHas('positions', a, { xCm: 90 });
  await page.keyboard.press('Control+z');
  await serverHas('positions', a, { xCm: 0 });
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 0, width: 30 });
});
