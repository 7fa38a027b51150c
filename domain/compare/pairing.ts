import { groupBy } from '@/domain/group-by';

export interface Pair<Item> {
  from: Item;
  to: Item;
}

/** Two lists, sorted into pairs and what is left over on either side. */
export interface Pairing<Item> {
  pairs: Pair<Item>[];
  from: Item[];
  to: Item[];
}

/** Pairs what is left over by each key in turn, the first with the first. */
export function pairBy<Item>(start: Pairing<Item>, ...keys: ((item: Item) => string)[]): Pairing<Item> {
  return keys.reduce((known, keyOf) => {
    const waiting = groupBy([...known.from].reverse(), keyOf);
    const pairs: Pair<Item>[] = [];
    for (const to of known.to) {
      const from = waiting.get(keyOf(to))?.pop();
      if (from) pairs.push({ from, to });
    }
    return withPairs(known, pairs);
  }, start);
}

/** More places than a real segment has fixtures. It keeps the work for thousands of them linear. */
const REACH = 40;

/**
 * Pairs each left-over item with the one that costs least, among those within reach of its own place in the list. The
 * cheapest pairs come first, and Infinity rules a pair out.
 */
export function pairCheapest<Item>(known: Pairing<Item>, costOf: (pair: Pair<Item>) => number): Pairing<Item> {
  const offers = known.from.flatMap((from, at) =>
    known.to.slice(Math.max(0, at - REACH), at + REACH + 1).map((to) => ({ from, to, cost: costOf({ from, to }) })),
  );
  const [gone, taken] = [new Set<Item>(), new Set<Item>()];
  const pairs: Pair<Item>[] = [];
  for (const { from, to } of offers.filter(({ cost }) => cost < Infinity).sort((one, other) => one.cost - other.cost)) {
    if (gone.has(from) || taken.has(to)) continue;
    gone.add(from);
    taken.add(to);
    pairs.push({ from, to });
  }
  return withPairs(known, pairs);
}

export function unpaired<Item>(from: readonly Item[], to: readonly Item[]): Pairing<Item> {
  return { pairs: [], from: [...from], to: [...to] };
}

export function withPairs<Item>(known: Pairing<Item>, pairs: readonly Pair<Item>[]): Pairing<Item> {
  const gone = new Set(pairs.map(({ from }) => from));
  const taken = new Set(pairs.map(({ to }) => to));
  return {
    pairs: [...known.pairs, ...pairs],
    from: known.from.filter((item) => !gone.has(item)),
    to: known.to.filter((item) => !taken.has(item)),
  };
}

export function zip<Item>(from: readonly Item[], to: readonly Item[]): Pair<Item>[] {
  return from.slice(0, to.length).map((item, at) => ({ from: item, to: to[at] as Item }));
}

/** The heaviest selection of `items` whose ranks rise. */
export function heaviestRun<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => number,
  weightOf: (item: Item) => number,
): Item[] {
  interface Run {
    last: Item;
    rank: number;
    weight: number;
    rest: Run | undefined;
  }
  const runs: Run[] = [];
  let best: Run | undefined;
  for (const last of items) {
    const rank = rankOf(last);
    let rest: Run | undefined;
    for (const run of runs) if (run.rank < rank && run.weight > (rest?.weight ?? 0)) rest = run;
    const run = { last, rank, weight: weightOf(last) + (rest?.weight ?? 0), rest };
    runs.push(run);
    if (run.weight > (best?.weight ?? 0)) best = run;
  }
  const kept: Item[] = [];
  for (let run = best; run; run = run.rest) kept.push(run.last);
  return kept.reverse();
}
