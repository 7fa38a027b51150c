import type { Browser } from 'playwright-core';

import { launchChromium } from '@/__tests__/support/chromium';
import { everyFixture } from '@/__tests__/support/every-fixture';
import { A4_LANDSCAPE, documentOf, printToPdf, readPdf } from '@/__tests__/support/pdf';
import { scanPdf } from '@/__tests__/support/pdf-scanner';
import { after, newId, rowsOf, stocked } from '@/__tests__/support/plans';
import { aProduct } from '@/__tests__/support/rows';
import { seededPlanogram } from '@/bench/data/planogram';
import { differencesBetween, resetSteps } from '@/domain/compare';
import * as edits from '@/domain/editing';
import { overlap } from '@/domain/layout';
import { gtinKey } from '@/domain/rows';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

const pack = (rows, given = {}) => printToPdf(browser, documentOf(rows, { kind: 'pack', ...given }));

async function boxesOf(html: string, selector: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  return page
    .$$eval(selector, (all) => all.map((shape) => shape.getBoundingClientRect().toJSON()))
    .finally(() => page.close());
}

test.each(['A4', 'Letter'])('on %s, every sort of code scans as itself', async (paper) => {
  const codes = ['4006381333931', '036000291452', '36000291469', '96385074', '04252614', '10012345678902'];
  const { rows } = stocked('10x1@0 10x1@10 10x1@20 10x1@30 10x1@40 10x1@50');
  rows.products.forEach((product, at) => (product.upc = codes[at]));
  const scanned = await scanPdf(browser, await pack(rows, { paper }));
  expect(scanned.flat().map(gtinKey)).toEqual(codes.map(gtinKey));
});

test('with no earlier layout, each segment has its page and each product its row', async () => {
  const rows = everyFixture();
  const pdf = await pack(rows);
  const pages = await readPdf(pdf);
  expect(pages.map(({ size }) => size)).toEqual(Array(5).fill(A4_LANDSCAPE));
  for (const part of ['Segment 1 · 120 cm', 'Shelf 2', '95 cm', '×6', '7 Crème fraîche 7 6 wide']) {
    expect(pages[0].text).toContain(part);
  }
  expect(pages[1].text).toContain('Pegboard 2');
  expect(pages.map(({ text }) => text).join()).toMatch(/Segment 2, pegboard 1, row 2, column 14/);
  expect((await scanPdf(browser, pdf)).flat().sort()).toEqual(rows.products.map(({ upc }) => upc).sort());
});

test('the lists say what to remove, move and add, under the numbers of the drawing', async () => {
  const { plan, rows, a, b, c, fixture } = stocked('10x1@0 10x1@10 10x1@20 10x1@30 10x1@40');
  const fresh = aProduct({ name: '<b>New</b>' });
  const target = [
    (now) => edits.setFacings(now, a, { facingsWide: 2 }),
    (now) => edits.dropPosition(now, b, { fixtureId: fixture.id, xCm: 110, yCm: 0 }),
    (now) => edits.deletePosition(now, c),
    (now) => edits.addPosition(now, fixture.id, fresh, newId),
  ].reduce((now, edit) => after(now, edit(now)), plan);
  const steps = resetSteps(differencesBetween(plan, target));
  const pdf = await pack(rowsOf(target), { steps, list: false });
  const [, lists, ...more] = await readPdf(pdf);
  expect(more).toEqual([]);
  expect(lists.text.replace(/\s+/g, ' ')).toMatch(
    new RegExp(
      [
        'Remove \\(1\\).* Segment 1, shelf 1, 3rd from left C Remove',
        'Move \\(1\\).* 5 Segment 1, shelf 1, 5th from left B Move here from Segment 1, shelf 1, 2nd from left',
        'Add \\(1\\).*<b>New</b> Add, 1 wide',
        'Facings and turns \\(1\\).* 1 Segment 1, shelf 1, 1st from left A Set to 2 wide \\(was 1 wide\\)',
      ].join('.*'),
    ),
  );
  const [first, second, third] = rows.products;
  expect((await scanPdf(browser, pdf))[1]).toEqual([third, second, fresh, first].map(({ upc }) => upc));
  expect((await readPdf(await pack(rowsOf(target), { steps }))).map(({ text }) => text).join()).toContain(
    'All products (5)',
  );
});

test.each([
  ['planogram', 'every fixture', everyFixture()],
  ['pack', 'every fixture', everyFixture()],
  ['planogram', 'a long aisle', seededPlanogram({ storeId: 'store', positions: 200 })],
  ['pack', 'a long aisle', seededPlanogram({ storeId: 'store', positions: 200 })],
] as const)('in the %s of %s, no badge covers a name or a code', async (kind, _, rows) => {
  const images = new Map(rows.products.filter((_, at) => at % 2).map(({ id }) => [id, 'data:,']));
  const html = documentOf(rows, { kind }, images);
  const badges = await boxesOf(html, '.badge, .count, .alarm');
  const texts = await boxesOf(html, 'main > svg text.dark, .spread text.dark');
  // A line of text is taller than its letters.
  const inner = ({ x, y, width, height }) => ({ x: x + 0.75, y: y + 0.75, width: width - 1.5, height: height - 1.5 });
  expect(Math.min(badges.length, texts.length)).toBeGreaterThanOrEqual(rows.positions.length);
  expect(badges.filter((badge) => texts.some((text) => overlap(badge, inner(text))))).toEqual([]);
});

test('an aisle of 720 cm takes its page from top to bottom', async () => {
  const { plan, segment } = stocked('10x1@0');
  const aisle = Array.from({ length: 5 }).reduce<typeof plan>(
    (now) => after(now, edits.duplicateSegment(now, segment.id, newId)),
    plan,
  );
  const html = documentOf(rowsOf(aisle), { list: false });
  const [[body], panels] = [await boxesOf(html, 'main'), await boxesOf(html, '.panel')];
  const span = Math.max(...panels.map(({ bottom }) => bottom)) - Math.min(...panels.map(({ top }) => top));
  expect(span / body.height).toBeGreaterThan(0.95);
  expect((6 * panels[0].width * panels[0].height) / (body.width * body.height)).toBeGreaterThan(0.55);
});
