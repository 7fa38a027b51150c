import { FairLine } from '@/server/accounts/fair-line';

test('callers take turns, a few jobs run at once, and a failed job frees its place', async () => {
  const line = new FairLine(2);
  const started: string[] = [];
  let running = 0;
  let most = 0;
  const run = (caller: string) =>
    line.run(caller, async () => {
      started.push(caller);
      most = Math.max(most, ++running);
      await new Promise(setImmediate);
      running--;
      if (caller === 'flood') throw new Error('Wrong');
    });
  await Promise.allSettled([...Array.from({ length: 300 }, () => run('flood')), run('shop')]);
  expect([started.indexOf('shop'), started.length, most, line.isCrowded]).toEqual([3, 301, 2, false]);
});
