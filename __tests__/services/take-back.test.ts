import { randomUUID } from 'node:crypto';

import {
  addFixture,
  addPosition,
  addSegment,
  deleteFixture,
  deletePosition,
  deleteSegment,
  dropPosition,
  duplicateSegment,
  mirrorPlanogram,
  moveSegment,
  resizeSegment,
  setFacings,
  type EditResult,
} from '@/domain/editing';
import { takeBack, type TakingBack } from '@/domain/history/take-back';
import { planOf, type Plan } from '@/domain/layout';
import type { SyncApi } from '@/domain/protocol/wire';
import { contentOf, type PlanogramRows } from '@/domain/rows';
import { readAction, readHistory } from '@/server/history/read';
import { selectUnsentActions } from '@/services/history/held.queries';
import { readRowsOf } from '@/services/history/history.service';

import { openDevice } from '../support/device';
import { changesOf, stocked } from '../support/plans';
import { aSegment, aStore } from '../support/rows';
import { openDirectServer } from '../support/server';

const { rows, segment, fixture, a, b } = stocked('10x2@0 20x2@20 10x1@60');
const planogramId = rows.planogram.id;
const second = aSegment({ planogramId, index: 1, xCm: 120 });

type Edit = (plan: Plan) => EditResult;

async function setUp() {
  const server = await openDirectServer();
  const user = await server.addUser();
  await server.seed({
    ...rows,
    stores: [aStore({ id: rows.planogram.storeId })],
    planograms: [{ ...rows.planogram, widthCm: 240 }],
    segments: [segment, second],
  });
  const api = { ...server, push: (request) => server.push(user, request) } as Partial<SyncApi> as SyncApi;
  const device = await openDevice(api, user.id);
  const { database } = device;
  await device.sync();
  const load = async () => (await database.loadPlanogram(planogramId)) as PlanogramRows;
  const newestAction = async () => {
    const [{ id }] = (await readHistory(server.workspace, user, { planogramId })).entries;
    const { changes, madeRoom } = await readAction(server.workspace, user, { planogramId, id });
    return { changes, madeRoom };
  };
  type Recorded = Awaited<ReturnType<typeof newestAction>>;
  const outcomeOf = async (action: Recorded) =>
    takeBack(planOf(await load()), action, await readRowsOf(database, action));
  return {
    device,
    newestAction,
    outcomeOf,
    async contents() {
      const { planogram, segments, fixtures, positions } = await load();
      return Object.fromEntries(
        [planogram, ...segments, ...fixtures, ...positions].map((row) => [row.id, contentOf(row)]),
      );
    },
    async make(edit: Edit) {
      await device.act('edit', changesOf(edit(planOf(await load()))));
      const [unsent] = await database.read((sql) => selectUnsentActions(sql, database.journal, planogramId));
      await device.sync();
      const recorded = await newestAction();
      expect(unsent).toMatchObject(recorded);
      return recorded;
    },
    async undo(action: Recorded) {
      const { changes, isChangedSince } = (await outcomeOf(action)) as TakingBack;
      await device.act('takeBack', changes);
      await device.sync();
      expect(device.counts()).toEqual([0, 0]);
      return isChangedSince;
    },
  };
}

const EDITS: Record<string, Edit> = {
  facings: (plan) => setFacings(plan, a, { facingsWide: 5 }),
  'a move that pushes neighbours': (plan) => dropPosition(plan, a, { fixtureId: fixture.id, xCm: 45, yCm: 0 }),
  'a new position': (plan) => addPosition(plan, fixture.id, rows.products[0], randomUUID, { afterId: a }),
  'a deleted position': (plan) => deletePosition(plan, b),
  'a deleted fixture': (plan) => deleteFixture(plan, fixture.id),
  'a new segment': (plan) => addSegment(plan, randomUUID),
  'a copied segment': (plan) => duplicateSegment(plan, segment.id, randomUUID),
  'a moved segment': (plan) => moveSegment(plan, segment.id, 1),
  'a resized segment': (plan) => resizeSegment(plan, segment.id, { widthCm: 100 }),
  'a deleted segment': (plan) => deleteSegment(plan, segment.id),
  'a mirror': mirrorPlanogram,
};

test.each(Object.keys(EDITS))('%s is taken back exactly, and so is the taking back', async (name) => {
  const { contents, make, undo, newestAction, outcomeOf } = await setUp();
  const before = await contents();
  const action = await make(EDITS[name]);
  const after = await contents();
  expect(await undo(action)).toBe(false);
  expect(await contents()).toEqual(before);
  expect(await outcomeOf(action)).toBe('nothingLeft');
  expect(await undo(await newestAction())).toBe(false);
  expect(await contents()).toEqual(after);
});

test('what was put on an added fixture since goes with it, after a question', async () => {
  const { contents, make, undo } = await setUp();
  const before = await contents();
  const action = await make((plan) => addFixture(plan, second.id, 'shelf', randomUUID));
  await make((plan) => addPosition(plan, action.changes[0].rowId, rows.products[0], randomUUID));
  expect(await undo(action)).toBe(true);
  expect(await contents()).toEqual(before);
});

test('a position does not come back without its product or its fixture', async () => {
  const { device, make, outcomeOf } = await setUp();
  const action = await make((plan) => deletePosition(plan, a));
  await device.remove('products', rows.products[0].id);
  expect(await outcomeOf(action)).toBe('productGone');
  await make((plan) => deleteFixture(plan, fixture.id));
  expect(await outcomeOf(action)).toBe('placeGone');
});

test('the last segment stays', async () => {
  const { make, outcomeOf } = await setUp();
  const action = await make((plan) => addSegment(plan, randomUUID));
  for (const { id } of [segment, second]) await make((plan) => deleteSegment(plan, id));
  expect(await outcomeOf(action)).toBe('lastSegment');
});
