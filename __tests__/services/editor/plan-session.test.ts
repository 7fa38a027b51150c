import {
  added,
  addPosition,
  changeSet,
  deletePlanogram,
  deletePosition,
  setFacings,
  singleChange,
  updated,
} from '@/domain/editing';
import { findFixture } from '@/domain/layout';
import { toLength } from '@/domain/rows';
import { LocalDatabase } from '@/services/database/local-database.service';
import { currentEditor, openEditor } from '@/services/editor/editor.state';

import { twoDevices } from '../../support/device';
import { drawn, newId, stocked } from '../../support/plans';
import { aFixture, aProduct } from '../../support/rows';
import { eventually } from '../../support/server';
import { openNodeSqlite } from '../../support/sqlite';

const state = () => currentEditor.getState();
const facings = (id) => drawn(state().plan, id).position.facingsWide;
const setWide = (id, facingsWide) => (plan) => setFacings(plan, id, { facingsWide });

async function opened() {
  const driver = openNodeSqlite();
  const database = await LocalDatabase.open({ driver, userId: newId(), newId });
  const shelf = stocked('10x1@0 10x1@50');
  const { planogram, ...lists } = shelf.rows;
  const changes = [
    added('planograms', planogram),
    ...Object.entries(lists).flatMap(([table, rows]) => rows.map((row) => added(table, row))),
  ];
  await database.commit(changeSet({ verb: 'add', table: 'planograms', rowId: planogram.id }, changes));
  const failures = [];
  const close = openEditor(planogram.id, database, (error) => failures.push(error.message));
  await eventually(() => expect(state().status).toBe('ready'));
  const stored = async (id) =>
    (await database.loadPlanogram(planogram.id)).positions.find((row) => row.id === id).facingsWide;
  return {
    ...shelf,
    driver,
    database,
    failures,
    close,
    stored,
    session: state().session,
    pending: () => database.journal.actions.size - 1,
  };
}

test('taps are drawn before they are saved, and no earlier save or reload takes one back', async () => {
  const { session, a, stored, pending } = await opened();
  const seen = [];
  const stop = currentEditor.subscribe(() => seen.push(facings(a)));
  for (let count = 2; count <= 21; count++) {
    if (count % 3 === 0) session.refresh();
    session.run(setWide(a, count));
    expect(facings(a)).toBe(count);
    await Promise.resolve();
  }
  expect([await stored(a), pending()]).toEqual([21, 20]);
  stop();
  expect(seen).toEqual([...seen].sort((one, other) => one - other));
});

test('a failed write goes back on screen, says why and leaves no undo step', async () => {
  const { session, driver, a, failures } = await opened();
  await driver.exec('PRAGMA query_only = ON');
  session.run(setWide(a, 2));
  session.run(setWide(a, 3));
  expect(facings(a)).toBe(3);
  await eventually(() => expect(facings(a)).toBe(1));
  expect(failures).toEqual(Array(2).fill('attempt to write a readonly database'));
  expect(state().history.done).toEqual([]);
});

test('a preview is saved once, when it ends, even if that is because the editor closes', async () => {
  const { session, a, close, stored, pending } = await opened();
  session.preview(setWide(a, 4));
  session.endPreview(false);
  expect(facings(a)).toBe(1);
  for (const count of [2, 3, 4]) session.preview(setWide(a, count));
  expect([facings(a), await stored(a)]).toEqual([4, 1]);
  close();
  expect([await stored(a), pending()]).toEqual([4, 1]);
});

test("others' edits arrive under a preview, keep the selection and stay out of the history", async () => {
  const { session, database, rows, segment, fixture, a, b } = await opened();
  currentEditor.setState({ selection: { kind: 'position', id: a } });
  session.preview(setWide(a, 4));

  await database.commit(singleChange(updated('positions', rows.positions[1], { facingsWide: 2 })));
  await database.commit(singleChange(updated('products', rows.products[1], { widthCm: 15 })));
  const product = aProduct();
  await database.commit(singleChange(added('products', product)));
  await database.commit(addPosition(state().plan, fixture.id, product, newId).changeSet);
  await database.commit(singleChange(added('fixtures', aFixture({ segmentId: segment.id, yCm: 100 }))));

  await eventually(() => expect(state().plan.rows.fixtures.size).toBe(2));
  expect([facings(a), facings(b), findFixture(state().plan, fixture.id).fixture.used]).toEqual([4, 2, toLength(80)]);
  expect([state().selection.id, state().history.done]).toEqual([a, []]);
});

test('a planogram that is deleted while it is open is reported as missing', async () => {
  const { database } = await opened();
  await database.commit(deletePlanogram(state().plan).changeSet);
  await eventually(() => expect(state()).toMatchObject({ status: 'missing', plan: null }));
});

test.each(['me', 'colleague'])('an undo onto a product deleted by %s is dropped, not queued', async (who) => {
  const world = await twoDevices();
  const { me, planogram, position, product } = world;
  const close = openEditor(planogram.id, me.database, () => undefined);
  await eventually(() => expect(state().status).toBe('ready'));
  state().session.run((plan) => deletePosition(plan, position.id));
  await eventually(() => expect(me.counts()).toEqual([1, 0]));
  await me.sync();
  await world[who].sync();
  await world[who].remove('products', product.id);
  await world.colleague.sync();
  if (who === 'colleague') await me.sync();
  // Waits behind the editor's own reload.
  await me.database.loadPlanogram(planogram.id);

  expect(state().session.travel('undo')).toEqual({ ok: false, refusal: { code: 'changedSince' } });
  await me.sync();
  expect([state().history.done, me.counts()]).toEqual([[], [0, 0]]);
  close();
});
