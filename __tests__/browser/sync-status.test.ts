import { cpSync, renameSync, rmSync } from 'node:fs';

import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  seriousAxeViolations,
  goOffline,
  goOnline,
  setUpBrowser,
  openStatus,
} from '../support/browser';
import { openEditor, seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aPosition, aStore } from '../support/rows';
import { restingBox } from '../support/touch';

const app = setUpBrowser();

const serverHas = (table, id, fields) =>
  eventually(async () => expect(await app.server.row(table, id)).toMatchObject(fields));

/** A position of 2 facings, raised to 3 on a device that is offline. */
async function addFacingOffline() {
  const { rows, a } = stocked('10x2@0');
  const mine = await seedAndOpen(app, rows);
  await appIsCached(mine.page);
  await goOffline(mine.page);
  await mine.selectPosition(a);
  await button(mine.page, 'Add facing').tap();
  await mine.says('facings-count', '3');
  await badgeSays(mine.page, '1 pending');
  return { rows, a, mine };
}

async function reconnectToConflict({ page }) {
  await goOnline(page);
  await badgeSays(page, '1 conflict');
  await openStatus(page);
  return page.getByTestId('conflict');
}

test.each([
  ['Apply mine', 3],
  ['Keep theirs', 1],
])('two browsers change the same facings, and "%s" leaves both with %i', async (choice, facingsWide) => {
  const { rows, a, mine } = await addFacingOffline();
  const theirs = await openEditor(app, rows.planogram.id, { role: 'field' });
  await theirs.selectPosition(a);
  await button(theirs.page, 'Remove facing').tap();
  await serverHas('positions', a, { facingsWide: 1 });

  const conflict = await reconnectToConflict(mine);

  await conflict.getByText(`Changed by ${theirs.user.email}`).waitFor();
  const text = await conflict.textContent();
  expect(await conflict.getByRole('group').getAttribute('aria-label')).toBe('Facings wide: mine 3, theirs 1');
  expect(text).toContain('Changed the facings of A');
  expect(text).toContain(`${aStore().name} › ${rows.planogram.name}`);
  expect(await seriousAxeViolations(mine.page)).toEqual([]);

  await button(conflict, choice).tap();

  await mine.page.getByText('Nothing is pending').waitFor();
  await badgeSays(mine.page, 'Synced');
  await serverHas('positions', a, { facingsWide });
  await theirs.says('facings-count', String(facingsWide));
  await button(mine.page, 'Back').tap();
  await mine.says('facings-count', String(facingsWide));
});

test('a reload with no network keeps the queue, which is sent once the network is back', async () => {
  const { a, mine } = await addFacingOffline();
  const { page } = mine;
  await openStatus(page);
  await page.getByTestId('pending-action').waitFor();

  await page.reload();

  expect(await page.getByTestId('pending-action').textContent()).toContain('Facings wide: 2 → 3');
  await button(page, 'Sync now').tap();
  await page.getByText('Working offline').waitFor();
  await badgeSays(page, '1 pending');
  await serverHas('positions', a, { facingsWide: 2 });

  await goOnline(page);

  await page.getByText('Everything is synced').waitFor();
  await serverHas('positions', a, { facingsWide: 3 });
});

test('applying mine asks before it brings back a deleted shelf', async () => {
  const { rows, a, mine } = await addFacingOffline();
  const [shelf] = rows.fixtures;
  await app.server.seed({
    fixtures: [{ ...shelf, deleted: true }],
    positions: [{ ...rows.positions[0], deleted: true }],
  });
  const conflict = await reconnectToConflict(mine);
  const question = mine.page.getByRole('alertdialog');
  await conflict.getByText('Shelf at 40 cm was deleted elsewhere').waitFor();

  await button(conflict, 'Apply mine').tap();
  expect(await question.textContent()).toContain('brings back what was deleted: Shelf');
  await button(question, 'Cancel').tap();
  await badgeSays(mine.page, '1 conflict');
  await button(conflict, 'Apply mine').tap();
  await button(question, 'Apply mine').tap();

  await serverHas('fixtures', shelf.id, { deleted: false });
  await serverHas('positions', a, { deleted: false, facingsWide: 3 });
});

test('keeping theirs can be undone, and applying my delete names what else goes', async () => {
  const { rows, a, b, fixture } = stocked('10x2@0 10x1@20');
  const mine = await seedAndOpen(app, rows);
  const { page } = mine;
  const sheet = page.getByRole('dialog');
  const question = page.getByRole('alertdialog');
  await goOffline(page);
  await button(page, 'More').tap();
  await button(sheet, 'Mirror planogram').tap();
  await mine.selectPosition(b);
  await button(page, 'Height, depth and more').tap();
  await button(sheet, 'Mirror position').tap();
  await badgeSays(page, '2 pending');
  await app.server.seed({ positions: [{ ...rows.positions[0], facingsHigh: 2 }] });
  const conflict = await reconnectToConflict(mine);
  await conflict.getByText('Includes 1 later change of yours.').waitFor();

  await button(conflict, 'Keep theirs').tap();

  await button(page.getByRole('status'), 'Undo').tap();
  await conflict.getByText('They changed Facings high: 1 → 2').waitFor();
  await button(conflict, 'Keep theirs').tap();
  await badgeSays(page, 'Synced');
  await serverHas('positions', b, { xCm: 20 });

  await button(page, 'Back').tap();
  await goOffline(page);
  await restingBox(mine.fixture(fixture.id));
  await mine.fixture(fixture.id).tap();
  await button(page, 'Actions').tap();
  await button(sheet, 'Delete fixture').tap();
  await button(question, 'Delete').tap();
  await badgeSays(page, '1 pending');
  const added = aPosition({ fixtureId: fixture.id, productId: rows.products[1].id, xCm: 60 });
  await app.server.seed({ positions: [added] });
  await reconnectToConflict(mine);

  await button(conflict, 'Apply mine').tap();
  expect(await question.textContent()).toContain('This also deletes what was added since: B.');
  await button(question, 'Apply mine').tap();

  await serverHas('fixtures', fixture.id, { deleted: true });
  for (const id of [a, b, added.id]) await serverHas('positions', id, { deleted: true });
});

test('after the server goes back to a backup, the lost edit is offered and applied again', async () => {
  const { a, mine } = await addFacingOffline();
  const { server } = app;
  const backup = `${server.dataDir}-backup`;
  await server.stop();
  cpSync(server.dataDir, backup, { recursive: true });
  await server.start();
  await goOnline(mine.page);
  await badgeSays(mine.page, 'Synced');
  await goOffline(mine.page);
  await server.stop();
  rmSync(server.dataDir, { recursive: true });
  renameSync(backup, server.dataDir);
  await server.start();

  const conflict = await reconnectToConflict(mine);

  await conflict.getByText('restored from a backup').waitFor();
  await conflict.getByRole('group', { name: 'Facings wide: mine 3, theirs 2' }).waitFor();
  await button(conflict, 'Apply mine').tap();
  await serverHas('positions', a, { facingsWide: 3 });
  await button(mine.page, 'Back').tap();
  await mine.selectPosition(a);
  await mine.says('facings-count', '3');
});

test('a store whose code was taken meanwhile is corrected in a form and then accepted', async () => {
  const device = await app.openDevice();
  const { page } = device;
  const sheet = page.getByRole('dialog');
  await goOffline(page);
  await button(page, 'Add store').first().tap();
  await sheet.getByLabel('Name').fill('Harbour');
  await sheet.getByLabel('Code').fill('H1');
  await button(sheet, 'Save').tap();
  await badgeSays(page, '1 pending');
  await app.server.seed({ stores: [aStore({ code: 'H1' })] });
  const conflict = await reconnectToConflict(device);
  await conflict.getByText('needs a code that no other has').waitFor();

  await button(conflict, 'Apply mine').tap();
  await sheet.getByLabel('Code').fill('H2');
  await button(sheet, 'Correct and apply').tap();

  await eventually(async () =>
    expect(await app.server.liveRows('stores')).toContainEqual(
      expect.objectContaining({ name: 'Harbour', code: 'H2' }),
    ),
  );
  await badgeSays(page, 'Synced');
});

test('a double tap decides one card, and the rest are decided at once after one question', async () => {
  const { rows, a, b, c } = stocked('10x2@0 10x2@20 10x2@40');
  const mine = await seedAndOpen(app, rows);
  const { page } = mine;
  await goOffline(page);
  for (const id of [a, b, c]) {
    await mine.selectPosition(id);
    await button(page, 'Add facing').tap();
  }
  await badgeSays(page, '3 pending');
  await app.server.seed({ positions: rows.positions.map((row) => ({ ...row, facingsWide: 1 })) });
  await goOnline(page);
  await badgeSays(page, '3 conflicts');
  await openStatus(page);

  const { x, y, width, height } = await restingBox(button(page, 'Keep theirs').first());
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(200);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await badgeSays(page, '2 conflicts');
  await button(page, 'Decide several at once').tap();
  await page.getByText('in these 2 conflicts').waitFor();
  await button(page, 'Apply all of mine').tap();

  await badgeSays(page, 'Synced');
  for (const [id, facingsWide] of [
    [a, 1],
    [b, 3],
    [c, 3],
  ] as const)
    await serverHas('positions', id, { facingsWide });
});
