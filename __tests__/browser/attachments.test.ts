import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { MEGABYTE } from '@/domain/rows';
import { attachmentPath } from '@/server/media/files';

import { aPhoto, aVideo, choose, fileCard, fileIs, openAttachmentsTab } from '../support/attachments';
import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  TABLET,
  type DeviceOptions,
} from '../support/browser';
import { openEditor, seedAndOpen } from '../support/editor';
import { aHeic, aJpeg, aPdf, mediaFiles } from '../support/files';
import { stocked } from '../support/plans';

const app = setUpBrowser();

const PDF = { name: 'Fitting guide.pdf', mimeType: 'application/pdf', buffer: aPdf() };

async function onAShelf(options?: DeviceOptions) {
  const { rows, fixture } = stocked('');
  const device = await seedAndOpen(app, rows, options);
  await device.fixture(fixture.id).tap();
  await button(device.page, 'Details').tap();
  await openAttachmentsTab(device.page);
  return { ...device, rows, shelf: fixture, photo: await aPhoto(device.page) };
}

async function openPlanogramFiles(page: Page) {
  await button(page, 'More').tap();
  await button(page, 'Planogram details').tap();
  await openAttachmentsTab(page);
}

async function seesPicture(page: Page, name: string) {
  await fileCard(page, name).getByRole('button').first().tap();
  const picture = page.getByTestId('attachment-preview').getByRole('img', { name });
  await eventually(async () => expect(await picture.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBe(640));
}

test('an offline photo outlives its original and a reload, is warned of at sign-out, and then uploads', async () => {
  const { page, photo } = await onAShelf();
  await appIsCached(page);
  await goOffline(page);
  const folder = mkdtempSync(join(tmpdir(), 'planogram-photo-'));
  writeFileSync(join(folder, photo.name), photo.buffer);
  await choose(page, 'Gallery', join(folder, photo.name));
  await fileIs(page, 'shelf.jpg', 'Local');
  rmSync(folder, { recursive: true });

  await page.goto('/account');
  await button(page, 'Sign out').tap();
  await page.getByText('Sign out with unsent work?').waitFor();
  await page.goto('/sync-status');
  await fileCard(page, 'shelf.jpg').getByText('North 12 › Breakfast › Segment 1, shelf 1').waitFor();
  await badgeSays(page, '1 pending');
  await seesPicture(page, 'shelf.jpg');

  await goOnline(page);
  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('attachments')).toMatchObject([{ sizeBytes: photo.buffer.length }]);
});

test("a colleague sees a shelf's files on the planogram, keeps what they opened, and only a manager deletes", async () => {
  const { page, photo, rows } = await onAShelf({ role: 'field' });
  await choose(page, 'Gallery', photo, aVideo(180));
  await choose(page, 'Document', PDF);
  for (const name of ['shelf.jpg', 'aisle.webm', PDF.name]) await fileIs(page, name, 'Uploaded');
  expect(await seriousAxeViolations(page)).toEqual([]);

  const colleague = (await openEditor(app, rows.planogram.id, { role: 'field' })).page;
  await openPlanogramFiles(colleague);
  await fileCard(colleague, 'shelf.jpg').getByText('Segment 1, shelf 1', { exact: true }).waitFor();
  expect(await button(colleague, /^Delete /).count()).toBe(0);
  await seesPicture(colleague, 'shelf.jpg');
  await appIsCached(colleague);
  await goOffline(colleague);
  await colleague.reload();
  await openPlanogramFiles(colleague);
  await seesPicture(colleague, 'shelf.jpg');
  await button(colleague.getByRole('dialog', { name: 'shelf.jpg' }), 'Close').tap();
  await fileCard(colleague, 'aisle.webm').tap();
  await colleague.getByText('Connect to download it').waitFor();
  await goOnline(colleague);
  await button(colleague, 'Try again').tap();
  const video = colleague.locator('video');
  await eventually(async () => expect(await video.evaluate((element: HTMLVideoElement) => element.duration)).toBe(180));

  const manager = (await openEditor(app, rows.planogram.id, { viewport: TABLET })).page;
  await button(manager, 'More').tap();
  await button(manager, 'History').tap();
  await fileIs(manager, 'aisle.webm', 'Uploaded');
  await button(manager, 'Delete shelf.jpg').tap();
  await button(manager.getByRole('alertdialog'), 'Delete').tap();
  await fileCard(page, 'shelf.jpg').waitFor({ state: 'detached' });
  await eventually(() => expect(mediaFiles(app.server.dataDir)).toHaveLength(2));
});

test('a file past a limit is refused by name, and the rest of the pick is attached', async () => {
  const { page, photo } = await onAShelf();
  const huge = { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: aJpeg(20 * MEGABYTE + 1) };
  const disguised = { name: 'page.png', mimeType: 'image/png', buffer: Buffer.from('<html><p>Hello</p></html>') };
  const heic = { name: 'IMG_1.heic', mimeType: 'image/heic', buffer: aHeic() };
  const empty = { name: 'blank.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) };
  await choose(page, 'Document', empty);
  await page.getByText('blank.pdf is empty.').waitFor();
  await choose(page, 'Gallery', huge, aVideo(185), disguised, heic, photo);

  await page.getByText('huge.jpg is 20.1 MB. The limit for images is 20 MB.').waitFor();
  await page.getByText('aisle.webm is too long. The limit for videos is 3 minutes.').waitFor();
  await page.getByText('IMG_1.heic cannot be attached.').waitFor();
  await page.getByText('page.png cannot be attached. The accepted types are JPG, PNG').waitFor();
  await fileIs(page, 'shelf.jpg', 'Uploaded');
  expect(mediaFiles(app.server.dataDir)).toHaveLength(1);
});

test('a refused recording outlasts Escape, and can be saved as a download', async () => {
  const { page } = await onAShelf();
  const video = aVideo(185);
  await choose(page, 'Take video', video);
  await button(page, 'Discard').waitFor();
  await page.keyboard.press('Escape');
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').tap()]);
  expect([saved.suggestedFilename(), readFileSync(await saved.path())]).toEqual([video.name, video.buffer]);
  await button(page, 'Done').tap();
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
});

test('a download that the browser has no room for does not count as being offline', async () => {
  const { page, rows } = await onAShelf();
  await choose(page, 'Gallery', { name: 'large.jpg', mimeType: 'image/jpeg', buffer: aJpeg(15 * MEGABYTE) });
  await fileIs(page, 'large.jpg', 'Uploaded');

  const colleague = await openEditor(app, rows.planogram.id);
  const tools = await colleague.context.newCDPSession(colleague.page);
  await tools.send('Storage.overrideQuotaForOrigin', { origin: app.server.url, quotaSize: 12 * MEGABYTE });
  await openPlanogramFiles(colleague.page);
  await fileCard(colleague.page, 'large.jpg').getByRole('button').first().tap();
  await colleague.page.getByText('no room for this file').waitFor();
  // The file takes all the room for a moment. A sync that writes just then fails too, and expo-sqlite logs that.
  const logged = colleague.consoleProblems.splice(0);
  expect(logged.filter((text) => !/disk I\/O error|cannot rollback/.test(text))).toEqual([]);
});

test('a file that the server lost says so, and comes back from the device that took it', async () => {
  const { page, photo, rows } = await onAShelf({ role: 'field' });
  await choose(page, 'Gallery', photo);
  await fileIs(page, 'shelf.jpg', 'Uploaded');
  await badgeSays(page, 'Synced');
  const [{ id }] = await app.server.liveRows('attachments');
  const path = attachmentPath(await app.server.storageOf(), id);
  truncateSync(path, 100);

  const colleague = (await openEditor(app, rows.planogram.id)).page;
  await openPlanogramFiles(colleague);
  await fileCard(colleague, 'shelf.jpg').getByRole('button').first().tap();
  await colleague.getByText('The server has lost this file.').waitFor();
  await page.reload();
  await eventually(() => expect(readFileSync(path).length).toBe(photo.buffer.length));
  await button(colleague, 'Try again').tap();
  await colleague.getByTestId('attachment-preview').waitFor();
});

test('a photo zooms by buttons, a double tap and a pinch, and is saved whole', async () => {
  const { page, context } = await onAShelf();
  const photo = await aPhoto(page, 'bay.jpg', 3000);
  await choose(page, 'Gallery', photo);
  await fileCard(page, 'bay.jpg').getByRole('button').first().tap();
  const viewer = page.getByRole('dialog', { name: 'bay.jpg' });
  const zoomIs = (zoom: number) =>
    eventually(async () => expect((await page.getByTestId('photo').boundingBox())!.width / 390).toBeCloseTo(zoom, 1));
  await zoomIs(1);
  expect(await seriousAxeViolations(page)).toEqual([]);

  for (let step = 0; step < 3; step++) await button(viewer, 'Zoom in').tap();
  await zoomIs(3000 / 390);
  await eventually(async () => expect(await button(viewer, 'Zoom in').isDisabled()).toBe(true));

  const tools = await context.newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
    tools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 450, id })) });
  for (const zoom of [1, 3]) {
    await Promise.all([1, 2].flatMap(() => [touch('touchStart', 100), touch('touchEnd')]));
    await zoomIs(zoom);
  }
  await touch('touchStart', 20, 370);
  for (let step = 1; step <= 16; step++) await touch('touchMove', 20 + 10 * step, 370 - 10 * step);
  await touch('touchEnd');
  await zoomIs(1);

  let downloads = 0;
  page.on('download', () => downloads++);
  const [saved] = await Promise.all([page.waitForEvent('download'), button(viewer, 'Save').dblclick()]);
  expect([saved.suggestedFilename(), photo.buffer.equals(readFileSync(await saved.path()))]).toEqual(['bay.jpg', true]);
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  expect(downloads).toBe(1);
});

test('a refused upload says why, and Retry sends it', async () => {
  const { page, context, photo } = await onAShelf();
  await context.route('**/attachments/uploads', (route) => route.fulfill({ status: 413, body: 'Too large' }), {
    times: 1,
  });
  await choose(page, 'Take photo', photo);
  await fileIs(page, 'shelf.jpg', 'Failed');
  await page.getByText('The server refused this file.').waitFor();

  await button(page, 'Retry').tap();
  await fileIs(page, 'shelf.jpg', 'Uploaded');
});

test('a photo of a shelf that a colleague deleted meanwhile can move to the planogram', async () => {
  const { page, photo, rows, shelf } = await onAShelf();
  await goOffline(page);
  await choose(page, 'Take photo', photo);
  await fileIs(page, 'shelf.jpg', 'Local');
  await app.server.seed({ fixtures: [{ ...shelf, deleted: true }] });
  await goOnline(page);
  await badgeSays(page, '1 conflict');

  await page.goto('/sync-status');
  await fileCard(page, 'shelf.jpg').getByText('Shelf (deleted)').waitFor();
  await button(page, 'Attach elsewhere').tap();
  await button(page.getByRole('dialog'), /Breakfast/).tap();

  await badgeSays(page, 'Synced');
  expect(await app.server.liveRows('attachments')).toMatchObject([{ parentId: rows.planogram.id }]);
});

test("a product's tab keeps the typed text of its form, and hands a document over under its name", async () => {
  const { rows } = stocked('10x1@0');
  await app.server.seed({ products: rows.products });
  const { page } = await app.openDevice({ path: '/products' });
  await page.getByText(rows.products[0].upc).tap();
  await page.getByLabel('Brand', { exact: true }).fill('Nordkorn');
  await openAttachmentsTab(page);
  await choose(page, 'Document', PDF);
  await fileIs(page, PDF.name, 'Uploaded');

  await page.evaluate(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }));
  const [saved] = await Promise.all([page.waitForEvent('download'), fileCard(page, PDF.name).tap()]);
  expect([saved.suggestedFilename(), readFileSync(await saved.path())]).toEqual([PDF.name, PDF.buffer]);

  await page.getByRole('radio', { name: 'Details' }).tap();
  expect(await page.getByLabel('Brand', { exact: true }).inputValue()).toBe('Nordkorn');
  expect(await app.server.liveRows('attachments')).toMatchObject([{ parentType: 'product', kind: 'document' }]);
});
