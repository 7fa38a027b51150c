import { randomUUID } from 'node:crypto';

let nextId: () => string = randomUUID;

export const anId = () => nextId();

/** Ids decide the order of rows, so a seeded run makes them from its seed. */
export async function withIdsFrom<Result>(source: () => string, work: () => Promise<Result>) {
  nextId = source;
  return work().finally(() => (nextId = randomUUID));
}
