import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
} from '@/__tests__/support/browser';
import { editorOn } from '@/__tests__/support/editor';
import { holdUpBarcode, launchWithCamera } from '@/__tests__/support/fake-camera';
import { aFixture, aPosition, aProduct, aStockedShelf } from '@/__tests__/support/rows';

const folder = mkdtempSync(join(tmpdir(), 'planogram-camera-'));
const film = join(folder, 'camera.y4m');
const UNKNOWN = '4006381333931';

holdUpBarcode(film, UNKNOWN);
const app = setUpBrowser(() => launchWithCamera(film));
afterAll(() => rmSync(folder, { recursive: true }));

/** Oats stand on two shelves, and cola on none. */
const shelf = aStockedShelf();
const oats = Object.assign(shelf.product, { upc: '5012345678900', sku: 'A-10442' });
const cola = aProduct({ name: 'Cola', upc: '042100005264' });
const upper = aFixture({ segmentId: shelf.segment.id, yCm: 100 });
const second = aPosition({ fixtureId: upper.id, productId: oats.id, facingsWide: 3 });
const STORE = `/stores/${shelf.store.id}`;
const EDITOR = `/planograms/${shelf.planogram.id}`;

async function openOffline(path: string, { role = 'field', mayUseCamera = true } = {}) {
  await app.server.seed(shelf.tables);
  await app.server.seed({ products: [cola], fixtures: [upper], positions: [second] });
  const { page, context } = await app.openDevice({ role });
  if (mayUseCamera) await context.grantPermissions(['camera']);
  await appIsCached(page);
  await goOffline(page);
  await page.goto(path);
  return page;
}

async function scan(page: Page, ...barcode: [string, string?]) {
  holdUpBarcode(film, ...barcode);
  // A second tap in the same spot would count as a double tap.
  await page.waitForTimeout(450);
  await button(page, 'Scan barcode').last().tap();
}

test('with no network, a field user scans a pack, goes to one of its places and comes back for the other', async () => {
  const page = await openOffline(STORE);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await button(page, 'Find product').tap();
  await page.getByText('Where does it go?').waitFor();
  expect(requests.filter((url) => /zxing|decoder/.test(url))).toEqual([]);

  await scan(page, oats.upc);
  const places = page.getByTestId(/^place-/);
  await places.first().waitFor();
  expect(await places.allInnerTexts()).toEqual([
    expect.stringMatching(/^Breakfast\s+Segment 1, shelf 2, 1st from left\s+3 facings/),
    expect.stringMatching(/^Breakfast\s+Segment 1, shelf 1, 1st from left\s+1 facing/),
  ]);
  expect(requests.some((url) => /zxing_reader.*\.wasm$/.test(url))).toBe(true);
  expect(requests.filter((url) => !url.includes(app.server.url))).toEqual([]);
  expect(await seriousAxeViolations(page)).toEqual([]);

  await places.first().tap();
  await editorOn(page).says('facings-count', '3');
  await page.goBack();
  await places.last().tap();
  await editorOn(page).says('facings-count', '1');
});

test('a batch number is passed over, and the camera is off once the scanner has closed', async () => {
  const page = await openOffline(STORE);
  await button(page, 'Find product').tap();
  await scan(page, 'LOT7', 'CODE128');
  await page.waitForFunction(() => (window.stream = document.querySelector('video')?.srcObject)?.active);
  await page.waitForTimeout(1000);
  await page.keyboard.press('Escape');
  await page.waitForFunction(() => !window.stream.active);
  expect(await page.getByRole('dialog').count()).toBe(1);
});

test('a refused camera says so, and typing and a hardware scanner still work', async () => {
  const page = await openOffline(STORE, { mayUseCamera: false });
  await button(page, 'Find product').tap();
  await scan(page, oats.upc);
  await page.getByText('Camera access needed').waitFor();
  await page.getByLabel('Or type the code').fill(cola.upc);
  await button(page, 'Use code').tap();
  await page.getByText('Not placed in this store').waitFor();

  // One code after another, first with the focus on a button.
  await page.keyboard.type(`${UNKNOWN}\n`);
  await page.getByText(`No product has the code ${UNKNOWN}`).waitFor();
  await page.getByLabel('Barcode or name').focus();
  await page.keyboard.type(`${cola.upc}\n${oats.sku}\n`);
  await page.getByTestId(`place-${second.id}`).waitFor();
  await page.keyboard.type('col\n');
  await page.getByText('Not placed in this store').waitFor();
});

test('in the editor a scan goes from place to place, and a hardware scanner presses nothing', async () => {
  const page = await openOffline(EDITOR);
  const { says } = editorOn(page);
  await scan(page, oats.upc);
  await says('facings-count', '3');
  await page.getByText('Place 1 of 2').waitFor();

  await button(page, 'Add facing').focus();
  await page.keyboard.type(`${oats.sku}\n`);
  await says('facings-count', '1');
  await page.keyboard.type(`${oats.upc}\n`);
  await says('facings-count', '3');
  expect(await button(page, 'Undo').isDisabled()).toBe(true);
});

test('a pack that is not in the planogram is added, or put in place of the selection', async () => {
  const page = await openOffline(EDITOR);
  await editorOn(page).selectPosition(second.id);
  await scan(page, '04252614', 'UPCE');
  await button(page, 'Put it in place of the selection').tap();
  await button(page, 'Cola, 3 facings').waitFor();

  await page.keyboard.press('Control+z');
  await button(page, 'Oat flakes, 3 facings').waitFor();
  await page.keyboard.type(`${UNKNOWN}\n`);
  await page.getByText(`No product has the code ${UNKNOWN}`).waitFor();
  await page.keyboard.type(`${cola.upc}\n`);
  await page.waitForTimeout(450);
  await button(page, 'Add it').tap();
  await button(page, /^Cola, 1 facing/).waitFor();
  await badgeSays(page, 'pending');
});

test('an unknown code is kept as a finding, which reaches the server with the network', async () => {
  const page = await openOffline(STORE);
  await button(page, 'Find product').tap();
  await scan(page, UNKNOWN);
  await button(page, 'Keep as a finding').tap();
  await page.getByText('Kept as a finding').waitFor();
  await goOnline(page);
  await eventually(async () =>
    expect(await app.server.liveRows('findings')).toMatchObject([{ kind: 'unknownCode', text: UNKNOWN }]),
  );
});

test('the scanner fills the catalogue’s search and the UPC field, and a product lists its places', async () => {
  const page = await openOffline('/products', { role: 'manager' });
  await scan(page, cola.upc, 'UPC');
  await page.getByTestId(`products-matching-${cola.upc}`).getByText('Cola').waitFor();

  await page.getByLabel('Name, UPC or brand').fill('oat');
  await button(page, /^Oat flakes/).tap();
  await page.getByRole('dialog').waitFor();
  await scan(page, UNKNOWN);
  await eventually(async () => expect(await page.getByLabel('UPC', { exact: true }).inputValue()).toBe(UNKNOWN));

  await page.getByTestId(`place-${second.id}`).getByText('North 12 · Breakfast').tap();
  await editorOn(page).says('facings-count', '3');
  await page.goBack();
  expect(await page.getByLabel('UPC', { exact: true }).inputValue()).toBe(UNKNOWN);
});
