import i18next from 'i18next';
import type { Browser } from 'playwright-core';

import { launchChromium } from '@/__tests__/support/chromium';
import { everyFixture } from '@/__tests__/support/every-fixture';
import { A4_LANDSCAPE, documentOf, listRows, printToPdf, readPdf } from '@/__tests__/support/pdf';
import { PEGBOARD, stocked } from '@/__tests__/support/plans';
import { aFixture } from '@/__tests__/support/rows';
import { seededPlanogram } from '@/bench/data/planogram';
import { lengthTerms } from '@/domain/units';
import { packShot } from '@/scripts/demo/pack-shot';
import { RANGES } from '@/scripts/demo/ranges';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

const printed = async (...source: Parameters<typeof documentOf>) =>
  readPdf(await printToPdf(browser, documentOf(...source)));

async function boxesOf(html: string, selector: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  const boxes = await page.$$eval(selector, (all) =>
    all.map((shape) => (shape as SVGRectElement).getBBox()).map(({ x, y, width, height }) => ({ x, y, width, height })),
  );
  await page.close();
  return boxes;
}

test.each([
  [0, 1],
  [20, 2],
  [21, 3],
  [529, 28],
])('%i positions fill %i pages, each row once and in order under its headings', async (count, pageCount) => {
  const pages = await printed(count ? seededPlanogram({ storeId: 'store', positions: count }) : stocked('').rows);
  expect(pages.map(({ size }) => size)).toEqual(Array(pageCount).fill(A4_LANDSCAPE));
  const numbers = pages
    .slice(1)
    .flatMap(({ text }) => [...text.matchAll(/^(\d+) Segment/gm)].map(([, number]) => Number(number)));
  expect(numbers).toEqual(Array.from({ length: count }, (_, at) => at + 1));
  for (const [at, { text }] of pages.entries()) {
    expect(text).toContain(`Page ${at + 1} of ${pageCount}`);
    expect(text.includes('Product Brand UPC')).toBe(at > 0);
  }
});

test('the list gives the drawn x, and the overflow is marked in both parts', async () => {
  const [elevation, list] = await printed(stocked('30x2@0 35x2@40').rows);
  expect(elevation!.text).toContain('Over by 10 cm');
  expect(listRows(list!)).toEqual([
    expect.stringMatching(/^1 Segment 1, shelf 1, 1st from left A Acme \d{13} 0 40 60 2 1 1$/),
    expect.stringMatching(/^2 Segment 1, shelf 1, 2nd from left B Acme \d{13} 60 40 70 2 1 1 Over by 10 cm$/),
  ]);
});

test('Letter paper takes the same pages', async () => {
  const rows = seededPlanogram({ storeId: 'store', positions: 45 });
  const [a4, letter] = [await printed(rows), await printed(rows, { paper: 'Letter' })];
  expect(letter.map(({ size }) => size)).toEqual(Array(4).fill([792, 612]));
  expect(letter.map(listRows)).toEqual(a4.map(listRows));
});

test('an inch workspace prints inches throughout', async () => {
  const { interpolation } = i18next.options;
  i18next.options.interpolation = { ...interpolation, defaultVariables: lengthTerms('in') };
  const { rows } = stocked('5.715x8@0 9.525x9@45.72', { widthCm: 121.92, yCm: 30.48 });
  const [elevation, list] = await printed(rows).finally(() => (i18next.options.interpolation = interpolation));
  expect(elevation!.text).toContain('Segment 1 · 48 in');
  expect(elevation!.text).toContain('Over by 3.75 in');
  expect(listRows(list!)[1]).toMatch(/ 18 12 33.75 9 1 1 Over by 3.75 in$/);
  expect(elevation!.text + list!.text).not.toMatch(/\bcm\b|centimetre/);
});

test('an obstruction is painted over a taller pegboard and its packs', () => {
  const { rows, segment } = stocked('10x1@0', PEGBOARD);
  rows.fixtures.push(aFixture({ segmentId: segment.id, type: 'obstruction', yCm: 0, widthCm: 15, heightCm: 180 }));
  const parts = [...documentOf(rows).matchAll(/<rect class="(board|flagged|obstruction)"/g)].map(([, part]) => part);
  expect(parts).toEqual(['board', 'flagged', 'obstruction']);
});

test('a front on its side is a rotated picture, and a side is a labelled box', async () => {
  const { rows } = stocked('10x1@0 30x1@50');
  rows.positions[0]!.orientation = 'front90';
  rows.positions[1]!.orientation = 'side';
  const images = new Map(rows.products.map(({ id }) => [id, 'data:,']));
  const drawing = documentOf(rows, { list: false, labels: false }, images);
  expect(drawing.match(/<use [^>]*matrix\([^,]*/g)).toEqual([expect.stringMatching(/image-0.*matrix\(0$/)]);
  const [elevation, list] = await printed(rows, { labels: false }, images);
  expect(elevation!.text).toMatch(/Side:\sB/);
  expect(list!.text).toMatch(/Side 50 40 8 1 1 1/);
});

test('markup in names prints as typed', async () => {
  const typed = '<b>5" & up';
  const rows = everyFixture({ name: `${typed}</title>` });
  Object.assign(rows.products[0]!, { name: typed, brand: '<i>' });
  rows.fixtures[0]!.text = `Sale ${typed}`;
  const [elevation, list] = await printed(rows);
  expect(elevation!.text).toContain(`${typed}</title>`);
  expect(elevation!.text).toContain(`Sale ${typed}`);
  expect(list!.text).toContain(`${typed} <i>`);
});

test('each option leaves its part out', async () => {
  const { rows } = stocked('30x1@0');
  const product = Object.assign(rows.products[0]!, { name: 'Muesli' });
  const [full] = await printed(rows);
  expect(full!.text).toContain(product.upc);
  expect(full!.text).toContain('Muesli');
  expect((await printed(rows, { images: false }))[0]!.text).not.toContain(product.upc);
  expect((await printed(rows, { labels: false }))[0]!.text).not.toContain('Muesli');
  expect(await printed(rows, { list: false })).toHaveLength(1);
});

test('an image is stored once however often it shows, and only missing ones give way to the UPC', async () => {
  const { rows } = stocked('10x6@0 20x1@70');
  const [pictured, missing] = rows.products;
  const picture = await packShot(RANGES.flakes, 'Honey', 'gold');
  const images = new Map([[pictured!.id, `data:image/png;base64,${picture.toString('base64')}`]]);
  const html = documentOf(rows, {}, images);
  const pdf = await printToPdf(browser, html);
  expect(html.match(/data:image/g)).toHaveLength(1);
  // The picture and its transparency.
  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
  const [elevation] = await readPdf(pdf);
  expect(elevation!.text).toContain(missing!.upc);
  expect(elevation!.text).not.toContain(pictured!.upc);
  expect(documentOf(rows, { images: false }, images)).not.toContain('data:image');
});

test.each([
  ['tall', 60, 2000],
  ['wide', 2000, 100],
])('a %s planogram fits its page to scale, with its overflow', async (_, widthCm, heightCm) => {
  const { rows } = stocked('30x99@0', { widthCm });
  rows.segments[0]!.heightCm = heightCm;
  const boxes = await boxesOf(documentOf(rows), '.panel, .outline, .alarm');
  expect(boxes).toHaveLength(3);
  expect(boxes[0]!.width / boxes[0]!.height / (widthCm / heightCm)).toBeCloseTo(1, 2);
  for (const { x, y, width, height } of boxes) {
    expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(1048);
    expect(y + height).toBeLessThanOrEqual(656);
  }
});
