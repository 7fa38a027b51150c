import type { Locator, Page } from 'playwright-core';

import { badgeSays, button, eventually, goOffline, goOnline, PHONE, setUpBrowser, TABLET } from '../../support/browser';
import { seedAndOpen } from '../../support/editor';
import { stocked } from '../../support/plans';
import { aFixture, aProduct, aRule, aSegment, aStore } from '../../support/rows';
import { restingBox } from '../../support/touch';

const app = setUpBrowser();

const pickerOn = (page: Page) => page.getByRole('dialog', { name: 'Add product' });

/** Mostly one to four, as on real shelves, and seldom the same twice running. */
const FACINGS = [2, 1, 3, 3, 2, 4, 1, 2, 2, 3, 1, 1, 4, 2, 3];

describe('three segments of six shelves with 90 products take at most 200 steps', () => {
  test.each([
    ['by tapping on a phone', PHONE, 191],
    ['by code on a tablet', TABLET, 119],
  ])(
    '%s',
    async (_how, viewport, expected) => {
      const store = aStore();
      const products = Array.from({ length: 90 }, (_, at) =>
        aProduct({ name: `Pack ${at + 1}`, widthCm: 6 + (at % 4), depthCm: 5 + (at % 7) }),
      );
      const facingsOf = (at: number) => FACINGS[at % FACINGS.length];
      await app.server.seed({ stores: [store], products });
      const { page } = await app.openDevice({ viewport, path: `/stores/${store.id}` });
      const picker = pickerOn(page);
      let steps = 0;
      const tap = (control: Locator) => control.tap().then(() => steps++);
      const type = (field: Locator, text: string) => field.fill(text).then(() => steps++);

      await tap(button(page, 'Add planogram'));
      const fields = {
        Name: 'Aisle',
        'Width (cm)': '360',
        'Height (cm)': '200',
        Segments: '3',
        'Shelves per segment': '6',
      };
      for (const [label, text] of Object.entries(fields)) await type(page.getByLabel(label, { exact: true }), text);
      await tap(button(page, 'Save'));
      await tap(button(page, /^Aisle/));
      await tap(button(page, 'Add product'));
      for (const [at, { name, upc }] of products.entries()) {
        if (at > 0 && at % 5 === 0) await tap(button(picker, 'Next fixture'));
        if (viewport === TABLET) {
          // Typed without a tap, since the search keeps the focus.
          await page.keyboard.insertText(`${upc}*${facingsOf(at)}`);
          await page.keyboard.press('Enter');
          steps++;
        } else {
          const count = picker.getByRole('radio', { name: String(facingsOf(at)) });
          if (!(await count.isChecked())) await tap(count);
          await tap(picker.getByText(name, { exact: true }));
        }
        await button(page, new RegExp(`^${name} ?[\\d.]+ cm wide`)).waitFor();
      }
      await tap(button(picker, 'Close'));
      await tap(button(page, 'More'));
      await tap(button(page.getByRole('dialog'), 'Fill depth'));
      await page.getByText('Filled 90 positions to depth').waitFor();
      await badgeSays(page, 'Synced');

      expect(steps).toBeLessThanOrEqual(200);
      expect(steps).toBe(expected);
      const segments = await app.server.liveRows('segments');
      const indexOf = (id: string) => segments.find((segment) => segment.id === id)!.index;
      const shelves = (await app.server.liveRows('fixtures')).sort(
        (one, other) => indexOf(one.segmentId) - indexOf(other.segmentId) || other.yCm - one.yCm,
      );
      await eventually(async () => {
        const positions = (await app.server.liveRows('positions')).sort((one, other) => one.xCm - other.xCm);
        expect(shelves.flatMap(({ id }) => positions.filter(({ fixtureId }) => fixtureId === id))).toMatchObject(
          products.map(({ id, depthCm }, at) => ({
            productId: id,
            fixtureId: shelves[Math.floor(at / 5)].id,
            facingsWide: facingsOf(at),
            facingsDeep: Math.floor(45 / depthCm),
          })),
        );
      });
    },
    300_000,
  );
});

test('the picker keeps its search, marks what is placed, takes exact codes only, and leaves + in use', async () => {
  const { rows } = stocked('');
  const [oats, rice] = [aProduct({ name: 'Oat flakes' }), aProduct({ name: 'Rice', sku: 'R-7' })];
  const { page, ...editor } = await seedAndOpen(app, { ...rows, products: [oats, rice] }, { viewport: TABLET });
  const picker = pickerOn(page);
  const search = picker.getByRole('textbox');
  await button(page, 'Add product').tap();
  await page.keyboard.type('oat');
  await page.keyboard.press('Enter');
  await picker.getByTestId('products-matching-oat').getByText('Oat flakes').tap();
  await picker.getByText('Placed').waitFor();
  expect(await search.inputValue()).toBe('oat');
  await button(page, 'Add facing').tap();
  await editor.says('facings-count', '2');

  await search.fill('');
  await page.keyboard.type('r-7');
  await page.keyboard.press('Delete');
  await page.keyboard.press('Enter');
  await editor.says('fixture-fit', '90 cm free');
  await page.keyboard.type('4006381333931\n');
  await picker.getByText('No product has the code 4006381333931').waitFor();

  await page.keyboard.press('Escape');
  await picker.waitFor({ state: 'detached' });
  await editor.says('facings-count', '1');
});

test('after a delete the next product goes to the same shelf', async () => {
  const { rows, fixture, a } = stocked('10x1@0');
  const other = aSegment({ planogramId: rows.planogram.id, index: 1 });
  rows.segments.push(other);
  rows.fixtures.push(aFixture({ segmentId: other.id }));
  rows.products.push(aProduct({ name: 'Rice' }));
  const { page, ...editor } = await seedAndOpen(app, rows, { viewport: TABLET });
  await editor.selectPosition(a);
  await button(page, 'Delete position').tap();
  await button(page, 'Add product').tap();
  await editor.says('picker-target', 'Segment 1, shelf 1');
  await pickerOn(page).getByText('Rice').tap();
  await eventually(async () =>
    expect(await app.server.liveRows('positions')).toMatchObject([
      { fixtureId: fixture.id, productId: rows.products[1].id },
    ]),
  );
});

test('a position is turned, replaced, copied and pasted offline', async () => {
  const { rows, fixture, a } = stocked('10x2@0');
  const rice = aProduct({ name: 'Rice', heightCm: 25 });
  const { page, ...editor } = await seedAndOpen(app, { ...rows, products: [...rows.products, rice] });
  const choose = async (action: string) => {
    await button(page, 'Height, depth and more').tap();
    await button(page.getByRole('dialog'), action).tap();
  };
  await goOffline(page);
  await editor.selectPosition(a);
  await button(page, 'Turn').tap();
  await page.getByRole('radio', { name: /^Front, turned/ }).tap();
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 0, width: 40 });
  await choose('Replace');
  await page.getByRole('dialog').getByText('Rice').tap();
  await editor.says('fixture-fit', '70 cm free');
  await choose('Fill depth');
  await choose('Copy');
  await choose('Paste');
  await editor.says('fixture-fit', '20 cm free');

  await goOnline(page);
  const stock = { productId: rice.id, orientation: 'front90', facingsWide: 2, facingsDeep: 5 };
  await eventually(async () => expect(await app.server.liveRows('positions')).toMatchObject([stock, stock]));
});

test("a segment's shelves are spaced, copied to the others, and stocked by pasting", async () => {
  const { rows, fixture, segment } = stocked('10x1@0');
  const other = aSegment({ planogramId: rows.planogram.id, index: 1 });
  rows.segments.push(other);
  rows.fixtures.push(aFixture({ segmentId: segment.id, yCm: 160 }), aFixture({ segmentId: other.id, yCm: 10 }));
  const { page, ...editor } = await seedAndOpen(app, rows, { viewport: TABLET });
  const choose = async (action: string) => {
    await button(page, 'Actions').tap();
    await button(page.getByRole('dialog'), action).tap();
  };
  const copies = async () => (await app.server.liveRows('fixtures')).filter(({ segmentId }) => segmentId === other.id);
  await editor.fixture(fixture.id).tap();
  await choose('Space evenly');
  await choose('Copy fixtures to all segments');
  await button(page.getByRole('alertdialog'), 'Replace').tap();
  await eventually(async () => expect((await copies()).map(({ yCm }) => yCm).sort()).toEqual([110, 40]));

  await choose('Copy fixture');
  const target = (await copies()).find(({ yCm }) => yCm === 40)!;
  await editor.fixture(target.id).tap();
  await editor.says('fixture-fit', '120 cm free');
  await choose('Paste');
  await editor.says('fixture-fit', '110 cm free');
  expect(await copies()).toHaveLength(2);
});

test.each(['500', '-20'])('x = %s is refused beside its field', async (x) => {
  const { rows, a } = stocked('30x1@10');
  const { page, ...editor } = await seedAndOpen(app, rows, { viewport: TABLET });
  await editor.selectPosition(a);
  await button(page, 'Details').tap();
  await page.getByLabel('From left (cm)').fill(x);
  await button(page, 'Save').tap();
  await page.locator('[aria-label="From left (cm)"][aria-invalid=true]').waitFor();
  expect((await app.server.row('positions', a)).xCm).toBe(10);
});

test('with a highlight on, − and + are whole on a low screen, and the header names the store', async () => {
  const { rows, a } = stocked('30x2@10');
  await app.server.seed({ highlightRules: [aRule()] });
  const { page, ...editor } = await seedAndOpen(app, rows, { viewport: { width: 780, height: 336 } });
  await page.getByText('North 12 · Cereal · 120 × 180 cm').waitFor();
  await button(page, 'Highlight').tap();
  await page.getByRole('radio', { name: /^Acme/ }).tap();
  await button(page, 'Walk the shelves').tap();
  await editor.position(a).waitFor();
  const walking = await restingBox(button(page, 'Add facing'));
  expect(walking.y + walking.height).toBeLessThanOrEqual(336);
  await button(page, 'Stop the walk').tap();
  const plus = await restingBox(button(page, 'Add facing'));
  expect(plus.y + plus.height).toBeLessThanOrEqual((await restingBox(button(page, 'Add fixture'))).y);
});
