import { CallError } from '@/services/http/call-error';
import { SyncScheduler } from '@/services/sync/sync-scheduler.service';

import { twoDevices } from '../../support/device';

const MINUTE = 60_000;

async function startScheduled(prepare: (world: Awaited<ReturnType<typeof twoDevices>>) => void) {
  const world = await twoDevices();
  const { engine, database, api } = world.me;
  prepare(world);
  api.calls.length = 0;
  const scheduler = new SyncScheduler(engine, database, api);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...world, scheduler };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('backs off without giving up, and tries at once on reconnect', async () => {
  const { me, scheduler } = await startScheduled(({ me }) => (me.api.failure = new CallError('offline')));
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(me.api.calls.length).toBeGreaterThan(20);
  expect(me.api.calls.length).toBeLessThan(50);
  me.api.failure = null;
  scheduler.wake();
  await jest.advanceTimersByTimeAsync(0);
  expect(me.state().online).toBe(true);
});

it('honours Retry-After, whatever is edited or reconnected', async () => {
  const busy = new CallError('busy', { retryAfterMs: MINUTE });
  const { me, scheduler, position } = await startScheduled(({ me }) => (me.api.failure = busy));
  me.api.failure = null;
  await me.edit('positions', position.id, { facingsWide: 2 });
  scheduler.wake();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(me.api.calls).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(me.counts()).toEqual([0, 0]);
});

it('sends nothing by itself after a 401', async () => {
  const { me, scheduler, position } = await startScheduled(
    ({ me }) => (me.api.failure = new CallError('unauthorized')),
  );
  await me.edit('positions', position.id, { facingsWide: 2 });
  scheduler.wake();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(me.api.calls).toHaveLength(1);
});

it('polls slowly, yet pushes at once, where waiting for news is blocked', async () => {
  const { me, position } = await startScheduled(
    ({ me }) => (me.api.wait = () => Promise.reject(new CallError('busy'))),
  );
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(me.api.calls.length).toBeLessThan(50);
  await me.edit('positions', position.id, { facingsWide: 2 });
  await jest.advanceTimersByTimeAsync(200);
  expect(me.counts()).toEqual([0, 0]);
});

it('pushes a run of taps once a second, and an edit of another row at once', async () => {
  const { me, position } = await startScheduled(() => undefined);
  const pushes = () => me.api.calls.filter((call) => call === 'push').length;
  for (let facingsWide = 2; facingsWide <= 21; facingsWide++) {
    await me.edit('positions', position.id, { facingsWide });
    await jest.advanceTimersByTimeAsync(150);
  }
  expect(pushes()).toBe(3);
  await jest.advanceTimersByTimeAsync(1000);
  expect(me.counts()).toEqual([0, 0]);

  await me.edit('positions', position.id, { facingsWide: 2 });
  await me.edit('positions', position.id, { facingsWide: 3 });
  await jest.advanceTimersByTimeAsync(150);
  await me.edit('positions', position.id, { facingsWide: 4 });
  await me.edit('fixtures', position.fixtureId, { yCm: 55 });
  await jest.advanceTimersByTimeAsync(150);
  expect(me.counts()).toEqual([0, 0]);
});
