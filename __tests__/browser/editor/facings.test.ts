import { badgeSays, button, eventually, seriousAxeViolations, setUpBrowser, TABLET } from '../../support/browser';
import { openEditor, seedAndOpen } from '../../support/editor';
import { PEGBOARD, stocked } from '../../support/plans';
import { aFixture, aPosition, aSegment } from '../../support/rows';
import { centreOf, restingBox } from '../../support/touch';

const app = setUpBrowser();

const serverHas = (id, fields) =>
  eventually(async () => expect(await app.server.row('positions', id)).toMatchObject(fields));

test('two users offline add facings on one shelf, and both see the sum overflow with no conflict', async () => {
  const { rows, a, b } = stocked('20x2@0 30x2@40');
  const one = await seedAndOpen(app, rows, { role: 'field' });
  const other = await openEditor(app, rows.planogram.id, { role: 'field' });
  for (const [user, id] of [
    [one, a],
    [other, b],
  ]) {
    await user.context.setOffline(true);
    await user.selectPosition(id);
    await button(user.page, 'Add facing').tap();
    await badgeSays(user.page, '1 pending');
  }
  await one.says('fixture-fit', '0 cm free');

  for (const user of [one, other]) await user.context.setOffline(false);

  for (const user of [one, other]) {
    await user.says('fixture-fit', 'Over by 30 cm');
    await user.says('facings-count', '3');
    await badgeSays(user.page, 'Synced');
  }
});

test('twenty taps as fast as they come add twenty, while pushes and pulls go on', async () => {
  const { rows, a, b } = stocked('2x1@0 10x1@60');
  const { page, fingers, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  const plus = await centreOf(button(page, 'Add facing'));

  for (let tap = 1; tap <= 20; tap++) {
    await Promise.all([fingers.down(plus), fingers.up()]);
    if (tap % 5 === 0) await app.server.seed({ positions: [{ ...rows.positions[1], facingsWide: tap / 5 }] });
  }

  await editor.says('facings-count', '21');
  await serverHas(a, { facingsWide: 21 });
  await eventually(async () => expect(await editor.position(b).getAttribute('aria-label')).toBe('B, 4 facings'));
  await badgeSays(page, 'Synced');
  await editor.says('facings-count', '21');
});

test('a thumb that slides on + counts, one that slides off does not, and a mouse counts once', async () => {
  const { rows, a } = stocked('2x1@0');
  const { page, fingers, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  const plus = await centreOf(button(page, 'Add facing'));

  for (const slide of [
    { x: 25, y: 0 },
    { x: 0, y: -60 },
  ]) {
    await Promise.all([
      fingers.down(plus),
      fingers.moveTo([{ x: plus.x + slide.x, y: plus.y + slide.y }], 1),
      fingers.up(),
    ]);
  }
  await button(page, 'Add facing').click();

  await editor.says('facings-count', '3');
  await badgeSays(page, 'Synced');
  await serverHas(a, { facingsWide: 3 });
});

test('a held button repeats up to the limit, as one change and one undo step', async () => {
  const { rows, a } = stocked('1x92@0');
  const { page, context, fingers, ...editor } = await seedAndOpen(app, rows);
  await context.setOffline(true);
  await editor.selectPosition(a);

  await fingers.down(await centreOf(button(page, 'Add facing')));
  await editor.says('facings-count', '99');
  await fingers.up();

  await badgeSays(page, '1 pending');
  expect(await button(page, 'Add facing').isDisabled()).toBe(true);
  await button(page, 'Undo').tap();
  await editor.says('facings-count', '92');
  expect(await button(page, 'Undo').isDisabled()).toBe(true);

  await fingers.down(await centreOf(button(page, 'Remove facing')));
  await eventually(async () => expect(Number(await page.getByTestId('facings-count').textContent())).toBeLessThan(90));
  await fingers.up();
  await badgeSays(page, '3 pending');
});

test('a typed count is checked, and the keyboard counts, walks and undoes', async () => {
  const { rows, a } = stocked('10x1@0 10x5@60');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  await page.getByTestId('facings-count').tap();
  const field = page.getByRole('textbox', { name: 'Facings wide' });
  for (const typed of ['0', '100', '2.5', 'abc', '-']) {
    await field.fill(typed);
    await field.press('Enter');
    await page.getByText('Enter a whole number from 1 to 99').waitFor();
    await editor.says('facings-count', '1');
  }
  await field.fill('4');
  await button(page, 'Save').tap();
  await editor.says('announcement', '4 facings. 30 cm free');
  await page.getByText('3 more fit').waitFor();

  for (const [key, count] of [
    ['+', '5'],
    ['+', '6'],
    ['-', '5'],
    ['Control+z', '6'],
    ['ArrowRight', '5'],
  ]) {
    await page.keyboard.press(key);
    await editor.says('facings-count', count);
  }
});

test('a deleted position comes back through Undo in its toast', async () => {
  const { rows, a } = stocked('10x3@20');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  await button(page, 'Height, depth and more').tap();
  await button(page, 'Delete position').tap();
  await serverHas(a, { deleted: true });
  await editor.position(a).waitFor({ state: 'detached' });

  await button(page.getByRole('status').filter({ hasText: 'Deleted A' }), 'Undo').tap();

  await editor.says('facings-count', '3');
  await serverHas(a, { deleted: false, xCm: 20 });
  await badgeSays(page, 'Synced');
});

test('on a pegboard a + with no room is refused, naming what is in the way', async () => {
  const { rows, a } = stocked('5.08x2@33.02 9x1@43.18', PEGBOARD);
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  await button(page, 'Add facing').tap();
  await page.getByText('B is in the way').waitFor();
  await editor.says('facings-count', '2');
});

test('facings high warn, facings deep are refused, and a position mirrors', async () => {
  const { rows, fixture, a } = stocked('10x3@0', { yCm: 140, depthCm: 20 });
  const { page, ...editor } = await seedAndOpen(app, rows, { viewport: TABLET });
  await editor.selectPosition(a);
  await button(page, 'Stack one more').tap();
  await page.getByText('Too tall by 3 cm', { exact: true }).waitFor();
  await button(page, 'One more deep').tap();
  await button(page, 'One more deep').tap();
  await page.getByText('Too deep by 4 cm').waitFor();
  await button(page, 'Mirror position').tap();
  await serverHas(a, { facingsHigh: 2, facingsDeep: 2, xCm: 90 });
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 90, width: 30 });
});

test('the overfull counter and the arrows bring each place into view', async () => {
  const { rows, a } = stocked('10x13@0');
  const far = aSegment({ planogramId: rows.planogram.id, index: 1, widthCm: 900 });
  const shelf = aFixture({ segmentId: far.id, xCm: 800, widthCm: 100 });
  const position = aPosition({ fixtureId: shelf.id, productId: rows.products[0].id, facingsWide: 12 });
  const { page, ...editor } = await seedAndOpen(app, {
    ...rows,
    segments: [...rows.segments, far],
    fixtures: [...rows.fixtures, shelf],
    positions: [...rows.positions, position],
  });
  const isInView = async (locator) => {
    const { x, y } = await centreOf(locator);
    const canvas = await restingBox(page.getByTestId('canvas'));
    return x > 0 && x < canvas.width && y > canvas.y && y < canvas.y + canvas.height;
  };
  await editor.says('zoom-level', 'Fit');

  for (const [fit, id] of [
    ['Over by 10 cm', a],
    ['Over by 20 cm', position.id],
    ['Over by 10 cm', a],
  ]) {
    await page.getByTestId('overfull-counter').filter({ hasText: '2 over' }).tap();
    await editor.says('fixture-fit', fit);
    await eventually(async () => expect(await isInView(editor.position(id))).toBe(true));
  }
  await editor.selectPosition(a);
  await button(page, 'Next position').tap();
  await editor.says('facings-count', '12');
  await eventually(async () => expect(await isInView(editor.position(position.id))).toBe(true));
  expect(await seriousAxeViolations(page)).toEqual([]);
});

test('a link opens at its item, and a product that grows is redrawn', async () => {
  const { rows, fixture, b } = stocked('20x3@0 30x2@60');
  const { page, ...editor } = await seedAndOpen(app, rows, { path: `/planograms/${rows.planogram.id}?item=${b}` });
  await editor.says('facings-count', '2');
  await app.server.seed({ products: [{ ...rows.products[0], widthCm: 20.1 }] });
  await editor.says('fixture-fit', 'Over by 0.3 cm');
  expect(await editor.measure(b, fixture.id)).toEqual({ x: 60.3, width: 60 });
  await page.getByText('No room for more').waitFor();
});
