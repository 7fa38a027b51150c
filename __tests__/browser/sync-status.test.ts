import {
  appIsCached,
  badgeSays,
  button,
  eventually,
  seriousAxeViolations,
  goOffline,
  goOnline,
  setUpBrowser,
  shown,
} from '../support/browser';
import { openEditor, seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';
import { aStore } from '../support/rows';

const app = setUpBrowser();

const serverHas = (table, id, fields) =>
  eventually(async () => expect(await app.server.row(table, id)).toMatchObject(fields));

async function openStatus(page) {
  await shown(page.getByTestId('sync-badge')).tap();
  await page.waitForURL('/sync-status');
}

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

  await mine.page.getByText('Nothing is waiting').waitFor();
  await badgeSays(mine.page, 'Synced');
  await serverHas('positions', a, { facingsWide });
  await theirs.says('facings-count', String(facingsWide));
  await mine.page.goto(`/planograms/${rows.planogram.id}`);
  await mine.selectPosition(a);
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
  await page.getByText('The server cannot be reached.').waitFor();
  await badgeSays(page, '1 pending');
  await serverHas('positions', a, { facingsWide: 2 });

  await goOnline(page);

  await page.getByText('Up to date').waitFor();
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

  await button(conflict, 'Apply mine').tap();
  expect(await question.textContent()).toContain('brings back what was deleted: Shelf');
  await button(question, 'Cancel').tap();
  await badgeSays(mine.page, '1 conflict');
  await button(conflict, 'Apply mine').tap();
  await button(question, 'Apply mine').tap();

  await serverHas('fixtures', shelf.id, { deleted: false });
  await serverHas('positions', a, { deleted: false, facingsWide: 3 });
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
  await conflict.getByText('needs a code that no other store has').waitFor();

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
