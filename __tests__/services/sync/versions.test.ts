import { twoDevices } from '@/__tests__/support/device';
import { aPlanogram } from '@/__tests__/support/rows';
import { duplicatePlanogram, type Accepted } from '@/domain/editing';
import { planOf } from '@/domain/layout';
import { newRow, SETTINGS_ID } from '@/domain/rows';
import { CallError } from '@/services/http/call-error';
import { selectUnits } from '@/services/settings/settings.queries';

test('a field that an older server would lose holds the queue from there on, until the server is updated', async () => {
  const { me, server, position, fixture } = await twoDevices();
  server.format = 1;
  const device = await me.reopen();
  await device.edit('positions', position.id, { facingsWide: 2 });
  await device.edit('positions', position.id, { orientation: 'side' });
  server.seed({ fixtures: [{ ...fixture, yCm: 70 }] });
  await device.sync();
  expect([device.counts(), device.state().waiting?.reason]).toEqual([[1, 0], 'outdated']);
  expect(server.row('positions', position.id)).toMatchObject({ facingsWide: 2, orientation: 'front' });
  expect((await device.row('fixtures', fixture.id)).yCm).toBe(70);

  server.format = 2;
  await device.sync();
  await device.sync();
  expect([device.counts(), server.row('positions', position.id).orientation]).toEqual([[0, 0], 'side']);
});

test('an upgraded app fetches the rows of a table that it skipped before', async () => {
  const { me, server } = await twoDevices();
  server.seed({ settings: [newRow<'settings'>(SETTINGS_ID, { units: 'in' })] });
  await me.sync();
  await me.driver.exec(`DELETE FROM settings; UPDATE checkpoint SET doc = json_set(doc, '$.format', 1)`);
  const upgraded = await me.reopen();
  await upgraded.sync();
  expect(await upgraded.database.read(selectUnits)).toBe('in');
});

test("a row stored before a field existed does not send that field's default", async () => {
  const { me, position } = await twoDevices();
  await me.driver.exec(`UPDATE positions SET doc = json_remove(doc, '$.orientation', '$.editedAt')`);
  await me.edit('positions', position.id, { facingsWide: 2 });
  expect([...me.database.journal.actions].map(({ changes }) => changes[0].payload)).toEqual([{ facingsWide: 2 }]);
});

test('a copy keeps a field that only a newer version knows', async () => {
  const { me, planogram } = await twoDevices();
  await me.driver.exec(`UPDATE positions SET doc = json_set(doc, '$.capping', 2)`);
  const plan = planOf((await me.database.loadPlanogram(planogram.id))!);
  await me.database.commit((duplicatePlanogram(plan, {}, me.database.newId) as Accepted).changeSet);
  const [{ changes }] = me.database.journal.actions;
  expect(changes.at(-1)?.payload).toMatchObject({ capping: 2 });
});

test('a push that hangs, or keeps failing, does not stop the pull', async () => {
  const { me, server, store, position } = await twoDevices();
  const hasPlanogram = async ({ id }) => (await me.row('planograms', id)) !== null;
  await me.edit('positions', position.id, { facingsWide: 2 });
  const [early, late] = [aPlanogram({ storeId: store.id }), aPlanogram({ storeId: store.id })];
  server.seed({ planograms: [early] });
  const arrived = new Promise((resolve) =>
    me.database.subscribe(({ origin }) => origin === 'remote' && resolve(origin)),
  );
  me.api.push = () => arrived.then(() => Promise.reject(new CallError('timeout')));
  await me.sync();
  server.seed({ planograms: [late] });
  await me.sync();
  expect([await hasPlanogram(early), await hasPlanogram(late), me.counts(), me.state().waiting?.reason]).toEqual([
    true,
    true,
    [1, 0],
    'busy',
  ]);
});
