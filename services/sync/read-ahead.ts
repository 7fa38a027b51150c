/** Lets the next request leave, and a waiting tap be answered, between reading a reply and saving it. */
function pause(next: Promise<unknown>): Promise<unknown> {
  // A paused Android app fires no timer.
  return Promise.race([new Promise((resolve) => setTimeout(resolve)), next.catch(() => undefined)]);
}

/** Saves a run of replies, asking for each while the one before it is saved. `fetchNext` ends the run with null. */
export async function readAhead<Reply>(
  first: Promise<Reply>,
  fetchNext: (reply: Reply) => Promise<Reply> | null,
  save: (reply: Reply) => Promise<void>,
): Promise<void> {
  // Each step takes its reply over from the last, so that no more than two are ever held.
  async function step(reply: Reply): Promise<Reply | null> {
    const fetching = fetchNext(reply);
    // Both must end before a failure is reported, or the next sync would run beside them.
    const [next, saved] = await Promise.allSettled([
      fetching,
      fetching ? pause(fetching).then(() => save(reply)) : save(reply),
    ]);
    if (saved.status === 'rejected') throw saved.reason;
    if (next.status === 'rejected') throw next.reason;
    return next.value;
  }
  for (let reply: Reply | null = await first; reply;) reply = await step(reply);
}
