import { randomUUID } from 'node:crypto';

import { simulate } from '../../support/simulation/simulate';
import type { Tamper } from '../../support/simulation/world';

const SEEDS = Number(process.env.SEEDS ?? 40);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

async function run(seeds: number, tamper?: Tamper) {
  const totals = { actions: 0, contested: 0, failures: [] as string[] };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + seeds; seed++) {
    try {
      const { actions, contested } = await simulate(seed, tamper);
      totals.actions += actions;
      totals.contested += contested;
    } catch (error) {
      totals.failures.push(`seed ${seed}: ${(error as Error).message}`);
    }
  }
  return totals;
}

it(
  'keeps the promise on three devices with lost, late and repeated messages, kills, wrong clocks, 401s, dropped stores and restores',
  async () => {
    const { actions, contested, failures } = await run(SEEDS);
    expect(failures).toEqual([]);
    expect(contested).toBeGreaterThan(SEEDS);
    expect(actions - contested).toBeGreaterThan(SEEDS);
  },
  120_000 + SEEDS * 2_000,
);

it('sends the same changes in the same order from the same seed', async () => {
  const sentBy = async () => {
    const sent: string[] = [];
    await run(3, (change) => (sent.push(`${change.id} ${change.op} ${change.rowId}`), change));
    return sent;
  };
  const first = await sentBy();
  expect(first.length).toBeGreaterThan(100);
  expect(await sentBy()).toEqual(first);
});

it('breaks it without receipts', async () => {
  const { failures } = await run(6, (change, isRepeat) => (isRepeat ? { ...change, id: randomUUID() } : change));
  expect(failures.join()).toMatch(/doubled|its own author/);
});

it('breaks it if making room counts as an edit', async () => {
  const { failures } = await run(6, (change) => ({ ...change, incidental: undefined }));
  expect(failures.join()).toMatch(/making room|neighbour/);
});

it('breaks it without chains', async () => {
  const { failures } = await run(6, (change) => ({ ...change, after: undefined }));
  expect(failures.join()).toMatch(/its own author/);
});
