import { twoDevices } from '@/__tests__/support/device';
import { newId } from '@/__tests__/support/plans';
import { aStore } from '@/__tests__/support/rows';
import { planOf } from '@/domain/layout';
import { amend, publish, type StoreAssignment } from '@/domain/publishing';
import { imageUrlOf, newRow } from '@/domain/rows';
import { selectAssignedProducts } from '@/services/media/product-images/product-images.queries';
import { loadLayout } from '@/services/publishing/layouts.service';
import { selectNumbers, selectToDo } from '@/services/publishing/publishing.queries';

const TODAY = '2027-03-10';

type Device = Awaited<ReturnType<typeof twoDevices>>['me'];

async function publishFrom({ database }: Device, planogramId: string, storeIds: string[], note = '') {
  const plan = planOf((await database.loadPlanogram(planogramId))!);
  const earlier = await database.read((sql) => selectNumbers(sql, planogramId));
  const changeSet = publish(plan, { storeIds, dueOn: TODAY, note }, earlier, newId);
  await database.commit(changeSet);
  return changeSet.action.rowId;
}

const toDo = async ({ database }: Device, storeId: string) =>
  (await database.read((sql) => selectToDo(sql, storeId, TODAY))) as StoreAssignment[];

test('publishing to 500 stores is one queued action, and keeps none of them on the device', async () => {
  const { server, me, planogram } = await twoDevices({ role: 'manager' });
  const stores = Array.from({ length: 500 }, () => aStore());
  server.seed({ stores });
  await me.sync();
  await me.engine.ensureStores([planogram.storeId]);
  const kept = me.database.holdings.storeIds;
  await publishFrom(
    me,
    planogram.id,
    stores.map(({ id }) => id),
  );
  expect(await me.pending()).toHaveLength(1);
  await me.sync();
  expect(me.counts()).toEqual([0, 0]);
  expect(me.database.holdings.storeIds).toEqual(kept);
});

test('a published plan stays as it was when its product is resized and its shelf is changed', async () => {
  const { me, colleague, store, planogram, product, position } = await twoDevices({ role: 'manager' });
  const planId = await publishFrom(me, planogram.id, [store.id]);
  await me.edit('products', product.id, { widthCm: 33 });
  await me.edit('positions', position.id, { facingsWide: 2 });
  await me.sync();
  await colleague.sync();
  const layout = await loadLayout(colleague, planId);
  const { rows } = typeof layout === 'string' ? { rows: null } : layout.plan;
  expect([rows?.products.get(product.id)?.widthCm, rows?.positions.get(position.id)?.facingsWide]).toEqual([10, 1]);
});

test('two managers who publish the same number offline leave one task, the same for both', async () => {
  const { me, colleague, store, planogram } = await twoDevices({ role: 'manager' });
  await publishFrom(me, planogram.id, [store.id], 'Mine');
  await publishFrom(colleague, planogram.id, [store.id], 'Theirs');
  for (const device of [me, colleague, me]) await device.sync();
  const tasks = await toDo(me, store.id);
  expect(tasks).toMatchObject([{ state: 'due', planogramId: planogram.id, plan: { number: 1 } }]);
  expect(await toDo(colleague, store.id)).toEqual(tasks);
  expect([me.counts(), colleague.counts()].flat()).toEqual([0, 0, 0, 0]);
});

test('pictures are wanted for a waiting plan, as published and as they are now, whatever other layouts hold', async () => {
  const { me, store, planogram, product } = await twoDevices({ role: 'manager' });
  const [then, now] = [imageUrlOf(newId()), imageUrlOf(newId())];
  const wanted = async () => (await me.database.read(selectAssignedProducts)).map(({ imageUrl }) => imageUrl).sort();
  await me.edit('products', product.id, { imageUrl: then });
  const planId = await publishFrom(me, planogram.id, [store.id]);
  await me.edit('products', product.id, { imageUrl: now });
  for (const layout of ['{"products":', '{"products":["x",{"imageUrl":7}]}']) {
    const id = newId();
    await me.add('publishedLayouts', newRow<'publishedLayouts'>(id, { layout }));
    await me.add('assignments', newRow<'assignments'>(newId(), { storeId: store.id, planId: id }));
  }
  expect(await wanted()).toEqual([then, now].sort());
  await me.database.commit(amend(await me.row('publishedPlans', planId), { withdrawn: true }));
  expect(await wanted()).toEqual([]);
});
