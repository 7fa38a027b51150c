import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seededPlanogram } from '@/bench/data/planogram';

import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  openDevice,
  openStatus,
  seriousAxeViolations,
  setUpBrowser,
  shown,
  signIn,
} from '../support/browser';
import { editorOn, seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aProduct, aStockedShelf, aStore } from '../support/rows';
import { httpClient, startTestServer, WEB_DIR } from '../support/server';
import { restingBox } from '../support/touch';

const app = setUpBrowser();

const strip = (page) => page.getByTestId('waiting-strip');
const stripSays = (page, text) => strip(page).filter({ hasText: text }).waitFor();
const serverFacings = (id, count, server = app.server) =>
  eventually(async () => expect((await server.row('positions', id)).facingsWide).toBe(count));

/** Where every control on the open screen is. */
function controls(page) {
  return shown(page.locator('[role=button], [role=link], [role=tab], [role=switch], button, input')).evaluateAll(
    (elements) => elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

async function expectStillWhileOffline(page, sign = strip(page)) {
  const before = await controls(page);
  await goOffline(page);
  await sign.waitFor();
  const { y, height } = await restingBox(sign);
  expect(await controls(page)).toEqual(before);
  expect(before.filter(({ top, bottom }) => top < y + height && bottom > y)).toEqual([]);
  await goOnline(page);
  await sign.waitFor({ state: 'detached' });
  expect(await controls(page)).toEqual(before);
}

test('nothing moves or is covered when the connection changes, and Back from Sync status finds the editor as it was', async () => {
  const { rows, a } = stocked('10x2@0');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await editor.selectPosition(a);
  await button(page, 'Add facing').tap();
  await button(page, 'Zoom out').tap();
  await serverFacings(a, 3);
  await badgeSays(page, 'Synced');
  const drawn = await restingBox(editor.position(a));
  await expectStillWhileOffline(page);

  for (const leave of [() => button(page, 'Back').tap(), () => page.goBack()]) {
    await openStatus(page);
    await page.getByText('Nothing is pending').waitFor();
    await expectStillWhileOffline(page);
    await openStatus(page);
    await leave();
    await button(page, 'Add facing').waitFor();
    expect(await page.getByText('Sync status').count()).toBe(0);
    expect(await restingBox(editor.position(a))).toEqual(drawn);
  }
  await button(page, 'Undo').tap();
  await editor.says('facings-count', '2');

  await openStatus(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Products' }).tap();
  await page.getByText(rows.products[0].upc).waitFor();
  await expectStillWhileOffline(page);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await button(page, 'Sign out').tap();
  await button(page, 'Sign in').waitFor();
  await expectStillWhileOffline(page, page.getByText('Connect to sign in'));
});

test('each reason to wait is explained, editing goes on, and the queue drains after signing in again', async () => {
  const { rows, a } = stocked('10x2@0');
  const { page, context, user, ...editor } = await seedAndOpen(app, rows);
  await page.clock.install();
  let answer = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to our Wi-Fi</h1>' });
  await context.route('**/sync/push', (route) => answer(route));
  const noteSays = (text) => page.getByTestId('sync-note').filter({ hasText: text }).waitFor();
  await editor.selectPosition(a);
  await button(page, 'Add facing').tap();
  await stripSays(page, 'Offline');
  await openStatus(page);
  await noteSays('If this Wi-Fi has a sign-in page');

  for (const [reply, inStrip, inNote] of [
    [{ status: 503 }, 'Sync is delayed', 'cannot answer right now'],
    [{ status: 403, json: { error: 'blocked', message: 'Not from here.' } }, 'Sync was refused', 'Not from here.'],
    [{ status: 429, headers: { 'retry-after': '600' } }, 'Sync is delayed', 'a pause of 10 minutes'],
  ] as const) {
    answer = (route) => route.fulfill(reply);
    await button(page, 'Sync now').tap();
    await noteSays(inNote);
    await stripSays(page, inStrip);
  }

  const unanswered = new Promise((resolve) => (answer = resolve));
  await page.clock.fastForward('11:00');
  await unanswered;
  await page.clock.fastForward('00:15');
  await noteSays('took too long');
  await page.getByText(/Tried \d+ times/).waitFor();

  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('planogram-session')!));
  await httpClient(app.server.url, token).send('/auth/logout', { method: 'POST' });
  await context.unrouteAll();
  await page.clock.fastForward('00:31');
  await stripSays(page, 'Sign in again');
  await button(page, 'Back').tap();
  await button(page, 'Add facing').tap();
  await badgeSays(page, '2 pending');
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Sign in').tap();
  await button(page, 'Not now').tap();
  await button(page, 'Sign in').tap();
  await signIn(page, user.email);

  await serverFacings(a, 4);
  await strip(page).waitFor({ state: 'detached' });
  await editor.says('facings-count', '4');
  await button(page, 'Undo').tap();
  await serverFacings(a, 3);
});

test('one large action may take longer than 15 s while its upload moves', async () => {
  const rows = seededPlanogram({ storeId: aStore().id, positions: 2000 });
  const { page, context } = await seedAndOpen(app, rows);
  await page.clock.install();
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.upload.addEventListener('progress', () => window.dispatchEvent(new Event('uploaded')));
      send.call(this, body);
    };
  });
  const failed: string[] = [];
  page.on('requestfailed', (request) => request.method() === 'POST' && failed.push(request.url()));
  const cdp = await context.newCDPSession(page);
  const limitUpload = (uploadThroughput) =>
    cdp.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await cdp.send('Network.enable');
  await limitUpload(4_000);
  await button(page, 'More').tap();
  await button(page, 'Mirror planogram').tap();

  for (let step = 0; step < 4; step++) {
    await page.evaluate(() => new Promise((resolve) => window.addEventListener('uploaded', () => resolve(null))));
    await page.clock.fastForward('00:05');
  }

  await badgeSays(page, '1 pending');
  await limitUpload(-1);
  await badgeSays(page, 'Synced');
  expect(failed).toEqual([]);
});

test('a planogram can be edited while the catalogue is still to come, and a second tab waits its turn', async () => {
  const { tables, store, planogram, position } = aStockedShelf();
  await app.server.seed(tables);
  await app.server.seed({ products: Array.from({ length: 20 }, () => aProduct()) });
  const { page, context } = await app.openProfile();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route('**/sync/pull*', async (route) => {
    if (new URL(route.request().url()).searchParams.get('tables')?.includes('products')) await released;
    // The app gives this request up whenever something more urgent comes.
    await route.continue().catch(() => undefined);
  });
  await signIn(page, (await app.server.addUser()).email);
  await stripSays(page, 'You can work meanwhile');
  await page.getByText(store.name).tap();
  await page.getByText(planogram.name).tap();
  await editorOn(page).selectPosition(position.id);
  await button(page, 'Add facing').tap();
  await serverFacings(position.id, 2);
  await badgeSays(page, 'Downloading');
  await openStatus(page);
  await page.getByRole('progressbar', { name: 'Download' }).waitFor();

  release();
  await page.getByText('Everything is synced').waitFor();
  await button(page, 'Back').tap();
  await page.waitForURL(`/planograms/${planogram.id}`);

  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByText('Already open in another tab').waitFor();
  expect(second.url()).toBe(page.url());
  await page.close();
  await button(second, 'Try again').tap();
  await button(second, /, 2 facings$/).waitFor();
});

test('a new version of the app sends what the old one queued', async () => {
  const webDir = mkdtempSync(join(tmpdir(), 'planogram-web-'));
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const rewrite = (name, from, to) =>
    writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));
  const server = await startTestServer({ webDir });
  const { tables, planogram, position } = aStockedShelf();
  try {
    await server.seed(tables);
    const { page, context } = await openDevice(app.browser, server, { path: `/planograms/${planogram.id}` });
    await appIsCached(page);
    await context.route('**/sync/push', (route) => route.abort());
    await editorOn(page).selectPosition(position.id);
    await button(page, 'Add facing').tap();
    await badgeSays(page, '1 pending');

    rewrite('index.html', '<body>', '<body id="next-version">');
    rewrite('sw.js', /"index\.html",revision:"/, '$&next');
    await page.evaluate(async () => {
      const replaced = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      await (await navigator.serviceWorker.ready).update();
      await replaced;
    });
    await page.reload();

    await page.locator('#next-version').waitFor();
    await badgeSays(page, '1 pending');
    await context.unrouteAll();
    await serverFacings(position.id, 2, server);
  } finally {
    await server.close();
    rmSync(webDir, { recursive: true });
  }
});
