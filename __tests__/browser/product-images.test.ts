import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Locator, Page } from 'playwright-core';

import { choose } from '@/__tests__/support/attachments';
import {
  appIsCached,
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  signIn,
} from '@/__tests__/support/browser';
import { openEditor, seedPlanogram } from '@/__tests__/support/editor';
import { catchPrints, printToPdf, readPdf } from '@/__tests__/support/pdf';
import { stocked } from '@/__tests__/support/plans';
import { seedImages } from '@/__tests__/support/product-images';
import { aRule } from '@/__tests__/support/rows';
import { restingBox } from '@/__tests__/support/touch';

const app = setUpBrowser();

const GREEN = [0, 128, 0, 255];

/** Green, but for a clear strip at the top. */
function aPicture(format: 'png' | 'jpeg', width = 1000, height = 2000) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'green';
  pen.fillRect(0, height / 10, width, height);
  const buffer = format === 'png' ? canvas.encodeSync('png') : canvas.encodeSync('jpeg');
  return { name: `pack.${format}`, mimeType: `image/${format}`, buffer };
}

async function decode(bytes: Buffer) {
  const image = await loadImage(bytes);
  const { width, height } = image;
  const pen = createCanvas(width, height).getContext('2d');
  pen.drawImage(image, 0, 0);
  const colourAt = (across: number, down: number) => [...pen.getImageData(width * across, height * down, 1, 1).data];
  return { width, height, colourAt };
}

/** Looks at the screen itself, in the middle of the first and the last of three facings. */
async function isPainted(position: Locator) {
  await eventually(async () => {
    const { colourAt } = await decode(await position.page().screenshot({ clip: await restingBox(position) }));
    expect([colourAt(1 / 6, 0.4), colourAt(5 / 6, 0.4)]).toEqual([GREEN, GREEN]);
  });
}

const openProduct = (page: Page, name: string) => button(page, new RegExp(`^${name} .* cm$`)).tap();

async function pick(page: Page, source: string, file: ReturnType<typeof aPicture>) {
  await choose(page, source, file);
  await page.getByRole('img', { name: 'Product image' }).waitFor();
}

async function storedImage(productId: string) {
  const { imageUrl } = await app.server.row('products', productId);
  const reply = await (await app.server.signIn()).send(imageUrl!);
  return { type: reply.headers.get('content-type'), ...(await decode(Buffer.from(await reply.arrayBuffer()))) };
}

test('an image picked offline reaches a colleague, stays there offline, and can be removed', async () => {
  const { rows, a } = stocked('20x3@0');
  const [product] = rows.products;
  await seedPlanogram(app, rows);
  const { page: manager } = await app.openDevice({ path: '/products' });
  const field = await openEditor(app, rows.planogram.id, { role: 'field' });
  const downloads: string[] = [];
  field.page.on('request', (request) => request.url().includes('/attachments') && downloads.push(request.url()));

  await goOffline(manager);
  await openProduct(manager, 'A');
  await pick(manager, 'Pick image', aPicture('png'));
  expect(await seriousAxeViolations(manager)).toEqual([]);
  await button(manager, 'Save').tap();
  await button(manager, /^A.* cm$/)
    .getByTestId('product-image')
    .waitFor();
  await goOnline(manager);

  await isPainted(field.position(a));
  const stored = await storedImage(product.id);
  expect(stored).toMatchObject({ type: 'image/png', width: 256, height: 512 });
  expect(stored.colourAt(0.5, 0)[3]).toBe(0);

  await appIsCached(field.page);
  await goOffline(field.page);
  await field.page.reload();
  await isPainted(field.position(a));
  expect(downloads).toHaveLength(1);
  await goOnline(field.page);

  await openProduct(manager, 'A');
  await button(manager, 'Remove image').tap();
  await button(manager, 'Save').tap();
  await field.page.getByTestId('facing-images').waitFor({ state: 'detached' });
});

test('a new product takes a photo, which can be replaced; a file that is no image is refused', async () => {
  const { page } = await app.openDevice({ path: '/products' });
  await button(page, 'Add product').tap();
  await choose(page, 'Pick image', { ...aPicture('png'), buffer: Buffer.from('not a picture') });
  await page.getByText('This file could not be read as an image').waitFor();
  await pick(page, 'Take photo', aPicture('jpeg'));
  await button(page, 'Close').tap();
  await button(page, 'Keep editing').tap();
  const values = { Name: 'Tea', UPC: '884912129741', 'Width (cm)': '8', 'Height (cm)': '16', 'Depth (cm)': '4' };
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label, { exact: true }).fill(value);
  await button(page, 'Save').tap();
  const isStored = (expected: object) =>
    eventually(async () =>
      expect(await storedImage((await app.server.liveRows('products'))[0].id)).toMatchObject(expected),
    );
  await isStored({ type: 'image/jpeg', height: 512 });

  await openProduct(page, 'Tea');
  await button(page, 'Remove image').tap();
  await pick(page, 'Pick image', aPicture('png', 60, 90));
  await button(page, 'Save').tap();
  await isStored({ type: 'image/png', width: 60, height: 90 });
});

test('the toggle hides images, which leave labels, overflow and highlights in sight', async () => {
  const { rows, a, b } = stocked('20x3@0 35x2@60');
  rows.products[1].brand = 'Birch';
  await seedPlanogram(app, rows);
  await app.server.seed({ highlightRules: [aRule()] });
  await seedImages(app.server, rows.products);
  const { page, position } = await openEditor(app, rows.planogram.id);
  const pictures = page.getByTestId('facing-images');
  await eventually(async () => expect(await pictures.count()).toBe(2));
  expect(await page.getByTestId('product-label').allInnerTexts()).toEqual(['A', 'B']);
  await page.getByTestId('overflow-hatch').waitFor();

  await button(page, 'Highlight').tap();
  await page.getByRole('radio', { name: 'Brand = Acme' }).tap();
  await eventually(async () => expect(await position(a).innerHTML()).toContain('249, 115, 22'));
  expect(await position(b).innerHTML()).not.toContain('249, 115, 22');

  await page.getByRole('switch', { name: 'Images' }).tap();
  await eventually(async () => expect(await pictures.count()).toBe(0));
  await page.getByRole('switch', { name: 'Images' }).tap();
  await eventually(async () => expect(await pictures.count()).toBe(2));
});

test('a planogram that is ready offline prints its images, and the UPC of one that was never uploaded', async () => {
  const { rows } = stocked('20x1@0 20x1@20 20x1@40');
  rows.products[2].imageUrl = `/attachments/${rows.products[2].id}`;
  await seedPlanogram(app, rows);
  await seedImages(app.server, rows.products.slice(0, 2));
  const { page, context } = await app.openProfile();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await context.route('**/attachments/*', (route) => held.then(() => route.continue()));
  await signIn(page, (await app.server.addUser()).email);
  await page.getByText('North 12').tap();
  await page.getByText('2 images to download').waitFor();
  release();
  await page.getByText('Ready offline').waitFor();

  await goOffline(page);
  await page.getByText(rows.planogram.name, { exact: true }).tap();
  const nextPrint = await catchPrints(page);
  await button(page, 'PDF').tap();
  await page.getByText('1 image is not on this device yet').waitFor();
  await button(page, 'Export').tap();
  const pdf = await printToPdf(app.browser, (await nextPrint()).html);
  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
  const [elevation] = await readPdf(pdf);
  expect(rows.products.map(({ upc }) => elevation.text.includes(upc))).toEqual([false, false, true]);
});
