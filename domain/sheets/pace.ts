/**
 * Long work awaits this between small pieces, with how much is done from 0 to 1. The caller may show that,
 * let a screen paint, or reject to end the work.
 */
export type Pace = (share: number) => Promise<void>;

export const unpaced: Pace = () => Promise.resolve();

/** For the part of the work that lies between two shares of the whole. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + share * (to - from));
}

export function inPiecesOf<Item>(size: number, items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

const ITEMS_PER_PIECE = 200;

export async function eachPaced<Item>(items: readonly Item[], pace: Pace, handle: (item: Item) => void): Promise<void> {
  for (let at = 0; at < items.length; at += ITEMS_PER_PIECE) {
    await pace(at / items.length);
    for (const item of items.slice(at, at + ITEMS_PER_PIECE)) handle(item);
  }
}

/** As `groupBy`, for a list that is too long for one turn. An item without a key is left out. */
export async function groupPaced<Item, Key>(
  items: readonly Item[],
  pace: Pace,
  keyOf: (item: Item) => Key | undefined,
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await eachPaced(items, pace, (item) => {
    const key = keyOf(item);
    if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}
