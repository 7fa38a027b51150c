import type { Topic } from './change-feed.service';
import type { LocalDatabase } from './local-database.service';
import type { Sql } from './sql.types';

const SHORTEST_REST_MS = 100;
/** A query rests this many times as long as it ran, so a list beneath the editor never crowds out its taps. */
const REST_FACTOR = 4;

export interface QueryObserver<Data> {
  next(data: Data): void;
  error(error: Error): void;
}

/** Runs `query` now and after every change to `topics`, until the returned function is called. */
export function watchQuery<Data>(
  database: LocalDatabase,
  query: (sql: Sql) => Promise<Data>,
  topics: readonly Topic[],
  observer: QueryObserver<Data>,
): () => void {
  let stopped = false;
  let busy = false;
  let outdated = false;

  async function run(): Promise<void> {
    busy = true;
    let spentMs = 0;
    try {
      await database.read(async (sql) => {
        if (stopped) return;
        outdated = false;
        const startedAt = performance.now();
        const data = await query(sql);
        spentMs = performance.now() - startedAt;
        if (!stopped) observer.next(data);
      });
    } catch (error) {
      outdated = false;
      if (!stopped) observer.error(error instanceof Error ? error : new Error(String(error)));
    }
    if (!stopped) rest = setTimeout(wake, Math.max(SHORTEST_REST_MS, spentMs * REST_FACTOR));
  }

  function wake(): void {
    busy = false;
    if (outdated) void run();
  }

  let rest: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = database.subscribe((change) => {
    if (!topics.some((topic) => change.topics.has(topic))) return;
    outdated = true;
    if (!busy) void run();
  });
  void run();
  return () => {
    stopped = true;
    clearTimeout(rest);
    unsubscribe();
  };
}
