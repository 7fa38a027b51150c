import { twoDevices } from '@/__tests__/support/device';
import { aFixture, aPlanogram, aPosition, aProduct, aStore } from '@/__tests__/support/rows';
import { addSegment, deletePlanogram, deleteSegment, type Accepted } from '@/domain/editing';
import { added, removed, updated } from '@/domain/editing/change-set';
import { planOf } from '@/domain/layout';
import { applyMine, ConflictChangedError, keepTheirs } from '@/services/conflicts/resolve-conflict.service';

/** Saves an edit of the planogram as the device holds it, and returns the id of its subject. */
async function editPlan({ database }, planogramId: string, edit) {
  const { changeSet } = edit(planOf(await database.loadPlanogram(planogramId))) as Accepted;
  await database.commit(changeSet);
  return changeSet.action.rowId;
}

/** Offline I mirror two positions, then add a facing to each. Meanwhile a colleague changes the first. */
async function contestedMirror() {
  const world = await twoDevices();
  const { me, colleague, position, fixture, product } = world;
  const other = aPosition({ fixtureId: fixture.id, productId: product.id, xCm: 10 });
  await me.add('positions', other);
  await me.sync();
  await me.act('mirror', [
    updated('positions', await me.row('positions', other.id), { xCm: 100 }),
    updated('positions', await me.row('positions', position.id), { xCm: 110 }),
  ]);
  await me.edit('positions', position.id, { facingsHigh: 2 });
  await me.edit('positions', other.id, { facingsWide: 2 });
  await me.edit('positions', other.id, { xCm: 90 });
  await colleague.edit('positions', position.id, { facingsWide: 5 });
  await colleague.sync();
  await me.sync();
  return { ...world, other };
}

it('puts pending actions into words', async () => {
  const { me, position } = await twoDevices();
  await me.edit('positions', position.id, { facingsWide: 2 });
  expect(await me.pending()).toMatchObject([
    {
      item: { name: 'Oat flakes' },
      planogram: { name: 'Breakfast' },
      store: { name: 'North 12' },
      fields: [{ field: 'facingsWide', from: 1, to: 2 }],
    },
  ]);
});

it('holds what depends on one conflict in one entry that survives a restart, and sends the rest', async () => {
  const { me, server, position, other, planogram } = await contestedMirror();
  expect(await me.row('positions', other.id)).toMatchObject({ xCm: 10, facingsWide: 2 });
  const restarted = await me.reopen();
  expect(restarted.state().conflicts.byPlanogram.get(planogram.id)).toBe(1);
  const [conflict] = await restarted.conflicts();
  expect(conflict).toMatchObject({
    verb: 'mirror',
    reason: 'stale',
    changedBy: 'colleague@example.com',
    changedAt: server.row('positions', position.id).editedAt,
    laterActionCount: 2,
    differenceCount: 2,
  });
  expect(conflict.differences[0].fields).toEqual([
    { field: 'xCm', mine: 110, theirs: 0 },
    { field: 'facingsHigh', mine: 2, theirs: 1 },
  ]);
});

it("lines my segment up with a colleague's, and gives the planogram their summed width", async () => {
  const { me, colleague, planogram } = await twoDevices();
  for (const { database } of [me, colleague]) {
    const plan = planOf((await database.loadPlanogram(planogram.id))!);
    await database.commit((addSegment(plan, database.newId) as Accepted).changeSet);
  }
  await colleague.sync();
  await me.sync();
  const rows = (await me.database.loadPlanogram(planogram.id))!;
  const places = rows.segments.map(({ xCm }) => xCm).sort();
  expect([me.counts(), rows.planogram.widthCm, places]).toEqual([[0, 0], 360, [0, 120, 240]]);
});

describe('Apply mine', () => {
  it('sets only my fields, and only once', async () => {
    const { me, server, position, other } = await contestedMirror();
    const [conflict] = await me.conflicts();
    await applyMine(me.database, conflict);
    await expect(applyMine(me.database, conflict)).rejects.toThrow(ConflictChangedError);
    await me.sync();
    expect(me.counts()).toEqual([0, 0]);
    expect(server.row('positions', position.id)).toMatchObject({ xCm: 110, facingsHigh: 2, facingsWide: 5 });
    expect(server.row('positions', other.id)).toMatchObject({ xCm: 90, facingsWide: 2 });
  });

  it('conflicts again over a version that I was not shown', async () => {
    const { me, colleague, server, position } = await contestedMirror();
    const [shown] = await me.conflicts();
    await colleague.edit('positions', position.id, { xCm: 50 });
    await colleague.sync();
    await me.sync();
    await applyMine(me.database, shown);
    await me.sync();
    expect(me.counts()).toEqual([0, 1]);
    expect(server.row('positions', position.id).xCm).toBe(50);
  });

  it('deletes what a colleague has put inside since', async () => {
    const { me, colleague, server, fixture, position, product } = await twoDevices();
    const theirs = aPosition({ fixtureId: fixture.id, productId: product.id });
    await me.act('delete', [removed('positions', position), removed('fixtures', fixture)]);
    await colleague.add('positions', theirs);
    await colleague.sync();
    await me.sync();
    const [conflict] = await me.conflicts();
    expect(conflict).toMatchObject({ reason: 'in_use', applyMine: { alsoDeletes: [{ id: theirs.id }] } });
    await applyMine(me.database, conflict);
    await me.sync();
    expect([...server.all('positions'), ...server.all('fixtures')].map((row) => row.deleted)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('restores a deleted parent with what it held', async () => {
    const { me, colleague, server, fixture, position, product } = await twoDevices();
    const mine = aPosition({ fixtureId: fixture.id, productId: product.id });
    await me.add('positions', mine);
    await colleague.act('delete', [removed('positions', position), removed('fixtures', fixture)]);
    await colleague.sync();
    await me.sync();
    const [conflict] = await me.conflicts();
    expect(conflict).toMatchObject({
      item: { name: 'Oat flakes' },
      changedBy: 'colleague@example.com',
      applyMine: { restores: [{ id: fixture.id }, { id: position.id }] },
    });
    await applyMine(me.database, conflict);
    await me.sync();
    expect(server.row('positions', mine.id).deleted).toBe(false);
    expect(server.row('positions', position.id).deleted).toBe(false);
  });

  it('brings a renamed planogram back with the all that it held', async () => {
    const { me, colleague, server, planogram, segment, position } = await twoDevices();
    const dropped = await editPlan(colleague, planogram.id, (plan) =>
      addSegment(plan, colleague.database.newId, { widthCm: 60 }),
    );
    const kept = await editPlan(colleague, planogram.id, (plan) =>
      addSegment(plan, colleague.database.newId, { widthCm: 80 }),
    );
    await editPlan(colleague, planogram.id, (plan) => deleteSegment(plan, dropped));
    await colleague.sync();
    await me.sync();
    await editPlan(colleague, planogram.id, deletePlanogram);
    await colleague.sync();
    await me.edit('planograms', planogram.id, { name: 'Muesli' });
    await me.sync();

    const [conflict] = await me.conflicts();
    await applyMine(me.database, conflict);
    await me.sync();
    expect(server.row('planograms', planogram.id)).toMatchObject({ name: 'Muesli', widthCm: 200, deleted: false });
    expect(server.all('segments').filter(({ deleted }) => !deleted)).toMatchObject([
      { id: segment.id, xCm: 0 },
      { id: kept, xCm: 120 },
    ]);
    expect(conflict.applyMine.restores).toHaveLength(5);
    expect(server.row('positions', position.id).deleted).toBe(false);
    expect(me.counts()).toEqual([0, 0]);
  });

  it('brings a planogram back without the segment that I deleted', async () => {
    const { me, colleague, server, planogram, segment } = await twoDevices();
    const extra = await editPlan(me, planogram.id, (plan) => addSegment(plan, me.database.newId));
    await me.sync();
    await colleague.sync();
    await editPlan(colleague, planogram.id, deletePlanogram);
    await colleague.sync();
    await editPlan(me, planogram.id, (plan) => deleteSegment(plan, extra));
    await me.edit('planograms', planogram.id, { name: 'Muesli' });
    await me.sync();

    await applyMine(me.database, (await me.conflicts())[0]);
    await me.sync();
    expect(server.all('segments').filter(({ deleted }) => !deleted)).toMatchObject([{ id: segment.id }]);
    expect(server.row('planograms', planogram.id)).toMatchObject({ widthCm: 120, deleted: false });
  });

  it('does not offer a field user to restore a store', async () => {
    const { me, colleague, store, position } = await twoDevices({ role: 'field' });
    await me.edit('positions', position.id, { facingsWide: 2 });
    await colleague.remove('stores', store.id);
    await colleague.sync();
    await me.sync();
    expect(await me.conflicts()).toMatchObject([
      { applyMine: { possible: false, blocked: { reason: 'forbidden', item: { id: store.id } } } },
    ]);
  });

  it('opens the form for a taken code, and queues the work inside the store with the correction', async () => {
    const { me, server, store } = await twoDevices();
    const mine = aStore({ code: store.code });
    const planogram = aPlanogram({ storeId: mine.id });
    await me.add('stores', mine);
    await me.add('planograms', planogram);
    await me.sync();
    const [conflict, ...others] = await me.conflicts();
    expect(others).toEqual([]);
    expect(conflict.applyMine.blocked).toMatchObject({
      reason: 'code_taken',
      form: { table: 'stores', row: { id: mine.id } },
    });
    await expect(applyMine(me.database, conflict)).rejects.toThrow('Another store has the code');
    await applyMine(me.database, conflict, { code: 'FREE' });
    await me.sync();
    expect(server.row('stores', mine.id).code).toBe('FREE');
    expect(server.row('planograms', planogram.id).storeId).toBe(mine.id);
  });

  it('names the planograms that now use a product that I deleted', async () => {
    const { me, colleague, fixture } = await twoDevices();
    const product = aProduct();
    await colleague.add('products', product);
    await colleague.sync();
    await me.sync();
    await me.remove('products', product.id);
    await colleague.add('positions', aPosition({ fixtureId: fixture.id, productId: product.id }));
    await colleague.sync();
    await me.sync();
    expect(await me.conflicts()).toMatchObject([
      { applyMine: { blocked: { reason: 'product_in_use', usedBy: [{ name: 'Breakfast' }] } } },
    ]);
  });
});

describe('Keep theirs', () => {
  it('drops exactly what the card shows, and can be taken back', async () => {
    const { me, server, position, other } = await contestedMirror();
    const [conflict] = await me.conflicts();
    const undo = await keepTheirs(me.database, [conflict.shown.entry]);
    await expect(keepTheirs(me.database, [conflict.shown.entry])).rejects.toThrow(ConflictChangedError);
    await me.sync();
    expect(me.counts()).toEqual([0, 0]);
    expect(server.row('positions', position.id)).toMatchObject({ xCm: 0, facingsHigh: 1, facingsWide: 5 });
    expect(server.row('positions', other.id)).toMatchObject({ xCm: 10, facingsWide: 2 });

    await undo();
    expect(await (await me.reopen()).conflicts()).toMatchObject([{ differences: conflict.differences }]);
  });
});

test('an edit of a row that the server skipped becomes an entry, which brings the row back', async () => {
  const { me, colleague, position, fixture, product } = await twoDevices();
  const placed = aPosition({ fixtureId: fixture.id, productId: product.id, xCm: 50 });
  await me.act('add', [{ ...added('positions', placed), optional: true }]);
  await colleague.act('delete', [
    removed('positions', await colleague.row('positions', position.id)),
    removed('fixtures', await colleague.row('fixtures', fixture.id)),
  ]);
  await colleague.sync();
  const push = me.api.push.bind(me.api);
  jest.spyOn(me.api, 'push').mockImplementationOnce(async (request) => {
    await me.edit('positions', placed.id, { facingsWide: 2 });
    return push(request);
  });

  await me.sync();

  expect([me.state().waiting, me.counts()]).toEqual([null, [0, 1]]);
  await applyMine(me.database, (await me.conflicts())[0]);
  await me.sync();
  await colleague.sync();
  expect(await colleague.row('positions', placed.id)).toMatchObject({ xCm: 50, facingsWide: 2, deleted: false });
});

test('a delete of a row that the server skipped is sent, with the rest of its action', async () => {
  const { server, me, colleague, position, fixture, product } = await twoDevices();
  const [shelf, placed] = [aFixture({ segmentId: fixture.segmentId }), aPosition({ productId: product.id })];
  await me.add('fixtures', shelf);
  await me.sync();
  await colleague.sync();
  await colleague.remove('fixtures', shelf.id);
  await colleague.sync();
  await me.act('add', [{ ...added('positions', { ...placed, fixtureId: shelf.id }), optional: true }]);
  const push = me.api.push.bind(me.api);
  jest.spyOn(me.api, 'push').mockImplementationOnce(async (request) => {
    const rows = await Promise.all([placed, position].map(({ id }) => me.row('positions', id)));
    await me.act(
      'delete',
      rows.map((row) => removed('positions', row)),
    );
    return push(request);
  });

  await me.sync();
  await me.sync();

  expect(me.counts()).toEqual([0, 0]);
  expect(server.row('positions', position.id)).toMatchObject({ deleted: true });
});
