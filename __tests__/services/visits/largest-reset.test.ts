import { randomUUID } from 'node:crypto';

import { deflateSync } from 'fflate';

import { seededPlanogram } from '@/bench/data/planogram';
import { differencesBetween } from '@/domain/compare';
import { updated } from '@/domain/editing';
import { planOf } from '@/domain/layout';
import { differencesOf, stepsOf } from '@/domain/visits';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { finishVisit } from '@/services/visits/finish.service';
import { startReset } from '@/services/visits/reset.service';

import { openDevice } from '../../support/device';
import { aStore } from '../../support/rows';
import { eventually, startTestServer } from '../../support/server';
import { publishedTo, tablesOf } from '../../support/visits';

const POSITIONS = 9700;

test('a plan of the largest size is set in place of another, and its visit reports every difference', async () => {
  const server = await startTestServer();
  try {
    const store = aStore();
    const [shelf, source] = [store.id, randomUUID()].map((storeId, at) =>
      seededPlanogram({ storeId, positions: POSITIONS, seed: at + 1, name: 'Aisle' }),
    );
    const { tables, assignmentId } = publishedTo(store.id, source);
    const products = [...shelf.products, ...source.products];
    await server.seed({ stores: [store], products, ...tablesOf(shelf), ...tables });
    const manager = await server.signIn();
    const me = await openDevice(
      createSyncApi(new HttpClient({ baseUrl: server.url, token: manager.token })),
      manager.user.id,
    );
    await me.sync();

    const { planogramId } = await startReset(me, assignmentId);
    await me.sync();
    const set = (await me.database.loadPlanogram(planogramId))!;
    const [started] = await server.liveRows('visits');
    expect([me.counts(), differencesBetween(planOf(source), planOf(set))]).toEqual([[0, 0], []]);
    expect(stepsOf(started)).toHaveLength(2 * POSITIONS);

    await me.act(
      'edit',
      set.positions.map((row) => updated('positions', row, { facingsDeep: 1, orientation: 'side' })),
    );
    await finishVisit(me.database, started.id, '');
    await me.sync();
    const left = differencesBetween(planOf(source), planOf((await me.database.loadPlanogram(planogramId))!));
    expect(left).toHaveLength(2 * POSITIONS);
    expect(differencesOf(await server.row('visits', started.id))).toEqual(left);
    await eventually(async () => {
      const { body } = await manager.call('GET', '/reports/review/export?today=2030-01-01');
      expect(body.rows).toMatchObject([
        { differences: left.length, whatDiffers: expect.stringContaining(`and ${left.length - 100} more`) },
      ]);
    });
  } finally {
    await server.close();
  }
});

test('a list that unpacks to more than two plans can differ by counts as damaged', () => {
  const rest = Buffer.from(deflateSync(Buffer.from(`[${' '.repeat(60_000_000)}]`), { level: 1 })).toString('base64');
  const side = { id: '', address: { segment: 1 }, box: { x: 0, y: 0, width: 1, height: 1 }, widthCm: 1, heightCm: 1 };
  const added = { kind: 'segment', from: null, to: side };
  expect(differencesOf({ differences: JSON.stringify([added]) })).toEqual([added]);
  expect(differencesOf({ differences: JSON.stringify([{ ...added, rest }]) })).toBeNull();
});
