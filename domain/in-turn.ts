const lastTurns = new WeakMap<object, Promise<unknown>>();

/** Runs after the earlier work of `owner`, however that ended. */
export function inTurn<Result>(owner: object, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(owner) ?? Promise.resolve()).then(work, work);
  lastTurns.set(owner, turn);
  return turn;
}
