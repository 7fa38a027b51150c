import { setUpChain } from '@/__tests__/support/chain';
import { newId, stocked } from '@/__tests__/support/plans';
import { aProduct } from '@/__tests__/support/rows';
import {
  addPosition,
  deleteFixture,
  deletePosition,
  dropPosition,
  mirrorPlanogram,
  moveFixture,
  NO_HISTORY,
  setFacings,
  undo,
  withStep,
  type Accepted,
} from '@/domain/editing';
import { walkPositions } from '@/domain/layout';
import { toCm } from '@/domain/rows';
import { applyAllMine, keepTheirs } from '@/services/conflicts/resolve-conflict.service';
import { findLastEdit } from '@/services/planograms/last-edit.queries';

const chain = setUpChain();

/** A, B and C side by side on 120 cm, and two users who have them. */
async function oneShelf() {
  const { rows, a, b, c, fixture } = stocked('10x2@0 10x2@20 10x2@40');
  const d = aProduct({ name: 'D' });
  await chain.seedPlanogram({ ...rows, products: [...rows.products, d] });
  const [one, two] = [await chain.addDevice(), await chain.addDevice('manager')];
  const id = rows.planogram.id;
  const edits = {
    facings: (position: string, facingsWide: number) => (plan) => setFacings(plan, position, { facingsWide }),
    drag: (position: string, xCm: number) => (plan) =>
      dropPosition(plan, position, { fixtureId: fixture.id, xCm, yCm: 0 }),
    addD: (plan) => addPosition(plan, fixture.id, d, newId),
    remove: (position: string) => (plan) => deletePosition(plan, position),
  };
  async function shelfOnceSynced(first = one, second = two) {
    for (const device of [first, second, first]) await device.sync();
    const [shelf, again] = await Promise.all(
      [one, two].map(async (device) =>
        [...walkPositions(await device.plan(id))]
          .map(({ position: item }) => `${item.product.name}${item.position.facingsWide}@${toCm(item.x)}`)
          .join(' '),
      ),
    );
    expect(again).toBe(shelf);
    return shelf;
  }
  return { one, two, id, a, b, c, fixture, edits, shelfOnceSynced };
}

describe.each([false, true])('making room, with the order reversed: %s', (isReversed) => {
  async function settled({ one, two, shelfOnceSynced }) {
    const shelf = await (isReversed ? shelfOnceSynced(two, one) : shelfOnceSynced(one, two));
    expect([one.counts(), two.counts()].flat()).toEqual([0, 0, 0, 0]);
    return shelf;
  }

  test('+ on B and a drag of C both hold, and only their own rows count as edited', async () => {
    const world = await oneShelf();
    const { one, two, id, a, b, c, edits } = world;
    await one.change(id, edits.facings(b, 3));
    await two.change(id, edits.drag(c, 0));
    expect(await two.pending()).toMatchObject([{ rowCount: 1 }]);
    expect(await settled(world)).toBe('C2@0 A2@20 B3@40');
    const authors = await Promise.all(
      [a, b, c].map(async (row) => (await chain.server.row('positions', row)).updatedBy),
    );
    expect(authors).toEqual([null, one.userId, two.userId]);
  });

  test('an add and a delete after a + on A meet no edit of the neighbours', async () => {
    const world = await oneShelf();
    const { one, two, id, a, b, c, edits } = world;
    await one.change(id, edits.facings(a, 3));
    await world.shelfOnceSynced();
    await one.change(id, edits.facings(b, 1));
    await two.change(id, edits.addD);
    await two.change(id, edits.remove(c));
    expect(await settled(world)).toBe('A3@0 B1@30 D1@70');
  });

  test('the same count twice is no conflict, also by way of another', async () => {
    const world = await oneShelf();
    const { one, two, id, a, b, edits } = world;
    for (const device of [one, two]) await device.change(id, edits.facings(a, 3));
    await one.change(id, edits.facings(b, 4));
    for (const count of [3, 4]) await two.change(id, edits.facings(b, count));
    await one.sync();
    expect(await settled(world)).toBe('A3@0 B4@30 C2@70');
  });
});

test('a neighbour that has made room does not stand in the way of an undo', async () => {
  const { one, two, id, b, c, edits, shelfOnceSynced } = await oneShelf();
  const { changeSet } = edits.facings(b, 3)(await one.plan(id)) as Accepted;
  await one.database.commit(changeSet);
  await two.change(id, edits.drag(c, 0));
  await shelfOnceSynced();
  await one.change(id, (plan) => undo(plan, withStep(NO_HISTORY, changeSet))!.result);
  expect(await shelfOnceSynced()).toBe('C2@0 A2@20 B2@40');
});

test('a card says what the colleague did, and nothing of room that the row made', async () => {
  const { one, two, id, a, b, c, edits } = await oneShelf();
  await two.change(id, edits.drag(c, 0));
  await two.change(id, edits.facings(a, 5));
  await two.change(id, edits.drag(b, 100));
  await two.sync();
  for (const position of [a, b]) await one.change(id, edits.facings(position, 3));
  await one.sync();
  expect(
    (await one.conflicts()).map(({ differences }) =>
      differences.map(({ fields, theirEdits }) => ({ fields, theirEdits })),
    ),
  ).toEqual([
    [
      {
        fields: [{ field: 'facingsWide', mine: 3, theirs: 5 }],
        theirEdits: [{ field: 'facingsWide', from: 2, to: 5 }],
      },
    ],
    [{ fields: [{ field: 'facingsWide', mine: 3, theirs: 2 }], theirEdits: [{ field: 'xCm', from: 20, to: 100 }] }],
  ]);
});

test('edits that do not depend on the contested one go through, and Keep theirs does what the card shows', async () => {
  const { one, two, id, a, b, c, edits, shelfOnceSynced } = await oneShelf();
  await one.change(id, edits.facings(b, 1));
  for (const edit of [edits.facings(b, 3), edits.facings(a, 3), edits.addD, edits.remove(c)])
    await two.change(id, edit);
  expect(await shelfOnceSynced()).toMatch(/^A3@0 B1@\d+ D1@\d+$/);
  const conflicts = await two.conflicts();
  expect(conflicts).toMatchObject([{ laterActionCount: 0, differences: [{ item: { name: 'B' } }] }]);
  await keepTheirs(two.database, [conflicts[0].shown.entry]);
  expect(await shelfOnceSynced()).toMatch(/^A3@0 B1@\d+ D1@\d+$/);
});

test('a row deleted after a refused mirror stays deleted when the mirror is applied', async () => {
  const { one, two, id, a, b, c, edits, shelfOnceSynced } = await oneShelf();
  await one.change(id, edits.facings(b, 1));
  for (const edit of [mirrorPlanogram, edits.facings(a, 1), edits.remove(c)]) await two.change(id, edit);
  expect(await shelfOnceSynced()).toBe('A1@0 B1@20');
  await two.applyAll();
  expect(await shelfOnceSynced()).toBe('B1@80 A1@100');
});

test('work on a shelf that was deleted is one card, which brings the shelf back as the user had it', async () => {
  const { one, two, id, a, b, c, fixture, edits, shelfOnceSynced } = await oneShelf();
  await two.change(id, edits.remove(c));
  await shelfOnceSynced(two, one);
  await two.change(id, (plan) => deleteFixture(plan, fixture.id));
  await two.sync();
  await one.change(id, edits.facings(a, 1));
  await one.change(id, (plan) => moveFixture(plan, fixture.id, { ...fixture, yCm: 90 }));
  await one.sync();
  expect(await one.conflicts()).toMatchObject([{ deleted: { id: fixture.id }, applyMine: { possible: true } }]);
  await one.applyAll();
  expect(await shelfOnceSynced()).toBe('A1@0 B2@20');
  expect(await chain.server.row('fixtures', fixture.id)).toMatchObject({ yCm: 90, deleted: false });
  expect((await chain.server.row('positions', b)).facingsWide).toBe(2);
});

test('many conflicts are decided at once', async () => {
  const { one, two, id, a, b, c, edits, shelfOnceSynced } = await oneShelf();
  for (const position of [a, b, c]) {
    await one.change(id, edits.facings(position, 1));
    await two.change(id, edits.facings(position, 3));
  }
  await shelfOnceSynced();
  expect(await applyAllMine(two.database, [...two.database.journal.conflicts.values()])).toBe(0);
  expect(await shelfOnceSynced(two, one)).toBe('A3@0 B3@30 C3@60');
});

test('an offline edit keeps its day, before and after it is sent, on a device whose clock is a year out', async () => {
  const { id, a, edits } = await oneShelf();
  const DAY_MS = 86_400_000;
  const device = await chain.addDevice('field', {
    now: () => new Date(Date.now() + chain.clock.aheadMs - 365 * DAY_MS),
  });
  const monday = Date.now() + (chain.clock.aheadMs = DAY_MS);
  const lastEdit = async () => Date.parse((await device.database.read((sql) => findLastEdit(sql, id)))?.editedAt ?? '');
  await device.change(id, edits.facings(a, 3));
  const shown = [await lastEdit()];
  chain.clock.aheadMs += DAY_MS;
  await device.sync();
  shown.push(await lastEdit(), Date.parse((await chain.server.row('positions', a)).editedAt ?? ''));
  expect(shown.map((time) => Math.round((time - monday) / 600_000) + 0)).toEqual([0, 0, 0]);
});

test("agreeing on a count does not license overwriting the colleague's move", async () => {
  const { one, two, id, c, edits, shelfOnceSynced } = await oneShelf();
  for (const edit of [edits.facings(c, 3), edits.drag(c, 90)]) await one.change(id, edit);
  for (const edit of [edits.facings(c, 3), edits.facings(c, 2), edits.drag(c, 60)]) await two.change(id, edit);
  expect(await shelfOnceSynced()).toBe('A2@0 B2@20 C2@90');
  expect(await two.conflicts()).toMatchObject([
    { differences: [{ fields: [{ field: 'xCm', mine: 60, theirs: 90 }] }] },
  ]);
});

test("a shelf that the user's other device deleted also comes back whole", async () => {
  const { one, id, fixture, shelfOnceSynced } = await oneShelf();
  const tablet = await chain.deviceOf(one.userId);
  await tablet.change(id, (plan) => deleteFixture(plan, fixture.id));
  await tablet.sync();
  await one.change(id, (plan) => moveFixture(plan, fixture.id, { ...fixture, yCm: 90 }));
  await one.applyAll();
  expect(await shelfOnceSynced()).toBe('A2@0 B2@20 C2@40');
});

test('a shelf comes back without what a colleague added to it and took off again', async () => {
  const { one, two, id, a, b, c, fixture, edits, shelfOnceSynced } = await oneShelf();
  await two.change(id, edits.addD);
  const [d] = [...walkPositions(await two.plan(id))]
    .map(({ position }) => position.position.id)
    .filter((each) => ![a, b, c].includes(each));
  await two.change(id, edits.remove(d));
  await two.change(id, (plan) => deleteFixture(plan, fixture.id));
  await two.sync();
  await one.change(id, edits.facings(a, 1));
  await one.applyAll();
  expect(await shelfOnceSynced()).toBe('A1@0 B2@20 C2@40');
});
