import { differencesOf, photoIdsIn } from '@/domain/visits';

import { choose } from '../../support/attachments';
import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  shown,
  SMALL_PHONE,
} from '../../support/browser';
import { editorOn, openEditor } from '../../support/editor';
import { aJpeg } from '../../support/files';
import { restingBox } from '../../support/touch';
import { aResetWaiting, tablesOf } from '../../support/visits';

const app = setUpBrowser();

async function seed() {
  const world = aResetWaiting();
  await app.server.seed({ ...world.tables, ...tablesOf(world.shelf) });
  return world;
}

const kindsOnServer = async () => (await app.server.liveRows('findings')).map(({ kind }) => kind).sort();
const serverHas = (kinds: string[]) => eventually(async () => expect(await kindsOnServer()).toEqual(kinds));

test('with no network a field user resets a shelf, restarts half way and finishes, and the server gets it all', async () => {
  const { plan, assignmentId, products } = await seed();
  const { page } = await app.openDevice({ role: 'field', path: `/published/${plan.id}?assignment=${assignmentId}` });
  const { says } = editorOn(page);
  await appIsCached(page);
  await goOffline(page);
  await button(page, /^Start/).tap();

  await page
    .getByTestId('step')
    .filter({ hasText: /Remove.*Bran/ })
    .waitFor();
  await shown(page.getByTestId('canvas')).getByTestId('difference-removed').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Done').dblclick();
  await says('visit-progress', '1 of 3 done');
  await badgeSays(page, '3 pending');

  await page.reload();
  await says('visit-place', 'Step 2 of 3');
  await choose(page, 'Photo', { name: 'gap.jpg', mimeType: 'image/jpeg', buffer: aJpeg() });
  await button(page, 'Out of stock').tap();
  await says('visit-place', 'Step 3 of 3');
  await button(page, 'Done').tap();

  await page.getByText('No differences · 1 finding').waitFor();
  await page.getByText('Photos (1)').waitFor();
  await page.getByLabel('Note for the manager').fill('Muesli comes on Friday');
  await button(page, 'Finish and send').tap();
  await page.getByTestId('visit-place').waitFor({ state: 'detached' });
  await goOnline(page);
  await badgeSays(page, 'Synced');

  const [visit, ...others] = await app.server.liveRows('visits');
  expect([visit.kind, visit.note, differencesOf(visit), others]).toEqual(['reset', 'Muesli comes on Friday', [], []]);
  expect(await kindsOnServer()).toEqual(['done', 'done', 'outOfStock', 'photo']);
  const fileIds = (await app.server.liveRows('attachments')).map(({ id }) => id);
  expect(photoIdsIn(await app.server.liveRows('findings'))).toEqual(fileIds);
  const stock = (await app.server.liveRows('positions')).sort((one, other) => one.xCm - other.xCm);
  expect(stock.map(({ productId, facingsWide }) => [productId, facingsWide])).toEqual([
    [products[0].id, 3],
    [products[2].id, 1],
    [products[3].id, 2],
  ]);
});

test('a walk is readable, shows the planned count, resumes, and goes on after a delete', async () => {
  const { shelf } = await seed();
  const { page, says } = await openEditor(app, shelf.planogram.id, { role: 'field' });
  const heading = (text: string | RegExp) => page.getByTestId('walk-heading').filter({ hasText: text }).waitFor();
  await button(page, 'Walk the shelves').tap();
  await says('visit-place', '1 of 3');
  await says('zoom-level', '100%');
  await page.getByText('Plan: 3').waitFor();
  await heading(/Plan: 3.*Oats.*Segment 1, shelf 1, 1st from left/);
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, 'Add facing').tap();
  await page.getByText('Plan: 3').waitFor({ state: 'hidden' });
  expect(await app.server.liveRows('visits')).toEqual([]);
  await button(page, 'Missing').tap();
  await says('visit-progress', '1 of 3 done');
  await serverHas(['missing']);

  await page.reload();
  await heading('Bran');
  await button(page, 'Show the differences in the drawing').tap();
  await page.getByTestId('difference-added').waitFor();
  await button(page, 'Height, depth and more').tap();
  await button(page, 'Delete position').tap();
  await heading('Flakes');
  await says('visit-place', '2 of 2');
  await page.getByTestId('difference-added').waitFor({ state: 'detached' });

  await button(page, 'Note').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Torn label');
  await button(page, 'Save').tap();
  await serverHas(['missing', 'note']);
});

test('a visit is finished after its planogram has been deleted', async () => {
  const { shelf } = await seed();
  const { page } = await openEditor(app, shelf.planogram.id, { role: 'field' });
  await button(page, 'Walk the shelves').tap();
  await button(page, 'Out of stock').tap();
  await serverHas(['outOfStock']);
  await app.server.seed({ planograms: [{ ...shelf.planogram, deleted: true }] });
  await button(page, 'Finish the visit').tap();
  await page.getByText('Findings (1)').waitFor();
  await button(page, 'Finish and send').tap();
  await eventually(async () => expect((await app.server.liveRows('visits'))[0].finishedAt).not.toBeNull());
  expect(await kindsOnServer()).toEqual(['outOfStock']);
});

test('on a small phone a walk leaves a third of the screen to the drawing, and a toast covers no bar', async () => {
  const { shelf } = await seed();
  const { page } = await openEditor(app, shelf.planogram.id, { role: 'field', viewport: SMALL_PHONE });
  const toastIsUnder = (name: string) =>
    eventually(async () => {
      const { y, height } = await restingBox(button(page, name));
      expect((await restingBox(page.getByTestId('toast'))).y).toBeGreaterThan(y + height);
    });
  await button(page, 'Walk the shelves').tap();
  await button(page, 'Done').tap();
  expect((await restingBox(page.getByTestId('canvas'))).height).toBeGreaterThan(SMALL_PHONE.height / 3);

  await button(page, 'Height, depth and more').tap();
  await button(page, 'Delete position').tap();
  await toastIsUnder('Finish');
  await page.getByTestId('walk-heading').tap();
  await toastIsUnder('Close');
});

test('a double tap on a step’s box leaves it ticked', async () => {
  const { plan, assignmentId } = await seed();
  const { page } = await app.openDevice({ role: 'field', path: `/published/${plan.id}?assignment=${assignmentId}` });
  await button(page, /^Start/).tap();
  await button(page, 'Steps').tap();
  const box = page.getByRole('checkbox').first();
  await restingBox(box);
  await box.dblclick();
  await button(page, 'Close').tap();
  await badgeSays(page, 'Synced');
  await serverHas(['done']);
  await editorOn(page).says('visit-progress', '1 of 3 done');
});
