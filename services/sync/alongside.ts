const EVERY_MS = 1_500;

async function endsSoon(work: Promise<unknown>): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const overdue = new Promise<false>((resolve) => (timer = setTimeout(resolve, EVERY_MS, false)));
  return Promise.race([work.then(() => true), overdue]).finally(() => clearTimeout(timer));
}

/**
 * Runs `errand` now and then for as long as `work` takes, and ends only after both. An errand that fails is not
 * reported, since the sync does the same again in its turn.
 */
export async function alongside<Result>(work: Promise<Result>, errand: () => Promise<void>): Promise<Result> {
  const ended = Promise.allSettled([work]);
  while (!(await endsSoon(ended))) await errand().catch(() => undefined);
  return work;
}
