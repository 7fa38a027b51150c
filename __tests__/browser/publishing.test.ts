import { addDays } from 'date-fns';
import type { Locator, Page } from 'playwright-core';

import { dayOf, publish } from '@/domain/publishing';
import { newRow, type Row } from '@/domain/rows';
import { newVisit } from '@/domain/visits';
import { writeRows } from '@/server/storage/locked-clock';

import {
  appIsCached,
  badgeSays,
  button,
  goOffline,
  goOnline,
  seriousAxeViolations,
  setUpBrowser,
  shown,
} from '../support/browser';
import { catchPrints } from '../support/pdf';
import { newId, stocked } from '../support/plans';
import { aPlanogram, aStockedShelf, aStore } from '../support/rows';

const app = setUpBrowser();

const inDays = (days: number) => dayOf(addDays(new Date(), days));
const task = (page: Page) => shown(page.getByTestId('task'));

async function seedChain() {
  const shelf = aStockedShelf();
  const branches = Array.from({ length: 60 }, (_, at) =>
    aStore({ name: `Branch ${at + 1}`, city: at < 40 ? 'York' : 'Hull' }),
  );
  await app.server.seed({ ...shelf.tables, stores: [shelf.store, ...branches] });
  return { ...shelf, branches };
}

async function openPublish(page: Page) {
  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Publish to stores').tap();
}

test('forty stores take eight steps, offline, and a store then resets from its to-do list', async () => {
  const { store, branches, position } = await seedChain();
  const { page } = await app.openDevice({ path: `/stores/${store.id}` });
  await page.getByText('Ready offline').waitFor();
  expect(await page.getByText('To do').count()).toBe(0);
  await goOffline(page);

  const tap = (target: Locator) => () => target.tap();
  const steps = [
    tap(button(page, 'Actions for Breakfast')),
    tap(button(page, 'Publish to stores')),
    tap(button(page, 'Choose stores')),
    () => page.getByLabel('Search by name, code or city').fill('york'),
    tap(page.getByRole('checkbox', { name: /All 40/ })),
    tap(button(page, 'Done')),
    () => page.getByLabel('Due date').fill(inDays(1)),
    () => button(page, 'Publish').dblclick(),
  ];
  for (const step of steps) await step();
  expect(steps.length).toBeLessThanOrEqual(8);
  await page.getByText('Published Breakfast to 40 stores').waitFor();
  await badgeSays(page, '1 pending');
  await goOnline(page);
  await badgeSays(page, 'Synced');

  const field = (
    await app.openDevice({ role: 'field', singleStoreId: branches[0].id, path: `/stores/${branches[0].id}` })
  ).page;
  await task(field).getByText('Due tomorrow').waitFor();
  await badgeSays(field, 'Synced');
  expect(await seriousAxeViolations(field)).toEqual([]);
  await goOffline(field);
  await task(field).getByRole('button').tap();
  await field.getByRole('img', { name: /Breakfast/ }).waitFor();
  await field.getByText('Starting the reset creates one').waitFor();
  expect(await seriousAxeViolations(field)).toEqual([]);
  const nextPrint = await catchPrints(field);
  await button(field, 'Print reset pack').tap();
  await button(field, 'Export').tap();
  expect((await nextPrint()).html).toContain('Oat flakes');
  await button(field, 'Start reset').tap();
  await field.waitForURL(/planograms/);
  await field.goBack();
  await button(field, 'Continue reset').waitFor();
  await field.goBack();
  await task(field).getByText('Started').waitFor();

  await app.server.seed({ positions: [{ ...position, facingsWide: 3 }] });
  await openPublish(page);
  await page.getByText('1 difference from number 1').waitFor();
  await page.getByRole('radio', { name: 'Same as last time (40)' }).tap();
  await button(page, 'Publish').tap();
  await goOnline(field);
  await task(field).getByText('Number 2').waitFor();
  expect(await task(field).count()).toBe(2);
});

test('a plan needs a store and a day to come, and can be moved, withdrawn and put back', async () => {
  const { store } = await seedChain();
  const { page } = await app.openDevice({ path: `/stores/${store.id}` });
  await openPublish(page);
  await page.getByLabel('Note to the stores').fill('Oats first');
  await page.getByLabel('Due date').fill(inDays(-1));
  await button(page, 'Publish').tap();
  await page.getByText('Choose at least one store').waitFor();
  await page.getByText('Choose today or a later day').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await page.getByRole('radio', { name: 'All stores (61)' }).tap();
  await page.getByLabel('Due date').fill(inDays(1));
  await button(page, 'Publish').tap();

  const field = (await app.openDevice({ role: 'field', path: `/stores/${store.id}` })).page;
  await task(field).getByText('Due tomorrow').waitFor();
  await button(field, 'Actions for Breakfast').tap();
  await button(field, 'Duplicate planogram').waitFor();
  expect(await button(field, /^Publish/).count()).toBe(0);
  await button(field, 'Close').tap();

  await button(page, 'Actions for Breakfast').tap();
  await button(page, 'Published number 1').tap();
  await page.getByText('Oats first').waitFor();
  await button(page, 'Move due date').tap();
  await page.getByLabel('Due date', { exact: true }).fill(inDays(0));
  await button(page, 'Save').tap();
  await task(field).getByText('Due today').waitFor();

  await button(page, 'Withdraw').tap();
  await button(page.getByRole('alertdialog').or(page.getByRole('dialog')), 'Withdraw').tap();
  await field.getByText('To do').waitFor({ state: 'detached' });
  await button(page, 'Put back in force').tap();
  await task(field).waitFor();
});

test('a store’s list tells of overflows and the last editor, and is searched and filtered', async () => {
  const { store, position, tables } = aStockedShelf();
  const others = [
    aPlanogram({ storeId: store.id, name: 'Crème desserts', category: 'Dairy', status: 'active' }),
    aPlanogram({ storeId: store.id, name: 'Milk', category: 'Dairy', status: 'archived' }),
  ];
  await app.server.seed({ ...tables, planograms: [...tables.planograms, ...others] });
  const { page, user } = await app.openDevice({ path: `/stores/${store.id}` });
  const cards = button(page, /^Actions for/);
  await cards.nth(2).waitFor();
  await writeRows(await app.server.storageOf(), { positions: [{ ...position, facingsWide: 13 }] }, user.id);
  await page.getByText('1 overflow').waitFor();
  await page.getByText(`by ${user.email}`).waitFor();

  await page.getByLabel('Search planograms').fill('dairy');
  await button(page, 'Actions for Breakfast').waitFor({ state: 'detached' });
  expect(await cards.count()).toBe(2);
  await page.getByRole('radio', { name: 'Active' }).tap();
  await button(page, 'Actions for Milk').waitFor({ state: 'detached' });
  await page.getByLabel('Search planograms').fill('milk');
  await page.getByText('No planogram matches').waitFor();
  await page.getByLabel('Search planograms').fill('creme');
  await button(page, 'Actions for Crème desserts').waitFor();
});

test('a returned reset shows the manager’s note, also after a restart without a network', async () => {
  const { plan, rows } = stocked('10x1@0');
  const store = aStore({ id: plan.planogram.storeId });
  const { planogram, ...contents } = rows;
  const publication = { storeIds: [store.id], dueOn: inDays(-3), note: '' };
  const [published, layout, assignment] = publish(plan, publication, [], newId).changes.map(({ after }) => after!);
  const about = { storeId: store.id, planogramId: planogram.id, assignmentId: assignment.id };
  const visit = newVisit(newId(), new Date(), { kind: 'reset', finishedAt: new Date().toISOString(), ...about });
  const note = 'The top shelf is still empty';
  await app.server.seed({
    ...contents,
    stores: [store],
    planograms: [planogram],
    publishedPlans: [published as Row<'publishedPlans'>],
    publishedLayouts: [layout as Row<'publishedLayouts'>],
    assignments: [assignment as Row<'assignments'>],
    visits: [visit],
    verdicts: [newRow<'verdicts'>(newId(), { storeId: store.id, visitId: visit.id, verdict: 'returned', note })],
  });
  const { page } = await app.openDevice({ role: 'field', path: `/stores/${store.id}` });
  await appIsCached(page);
  await goOffline(page);
  await page.reload();
  await task(page).getByText(note).waitFor();
  await task(page).getByText('Returned').tap();
  await page.getByText(`Returned: ${note}`).waitFor();
  await button(page, 'Reset again').tap();
  await page.waitForURL(`/planograms/${planogram.id}`);
});
