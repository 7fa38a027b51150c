import type { SyncApi } from '@/domain/protocol/wire';
import type { DataChange } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';

import type { SyncEngine } from './sync-engine.service';
import type { SyncState } from './sync.types';

/** Lets the tap paint first. */
const WRITE_DELAY_MS = 100;
/** Edits of one row that come closer together than this are a run of taps, which is pushed once in this time. */
const RUN_MS = 1_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
/** Keeps a server that answers `wait` at once from being asked in a tight loop. */
const SHORTEST_WAIT_MS = 100;

function backoffAfter(failures: number): number {
  // The jitter spreads out devices that lost the same server at the same moment.
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** A backoff may be cut short. A wait that the server set, or for a new sign-in, may not. */
export function mayTryEarly({ waiting }: SyncState): boolean {
  return waiting?.reason !== 'signIn' && !waiting?.retryAfterMs;
}

/** Starts a sync after a write, on news from the server, and again after a failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private listening: AbortController | null = null;
  private dueAt = Infinity;
  private lastEdit = { rowId: '', at: -Infinity, isRepeat: false };
  private failures = 0;
  private failedWaits = 0;
  private unsubscribes: (() => void)[] = [];

  constructor(
    private readonly engine: SyncEngine,
    private readonly database: LocalDatabase,
    private readonly api: SyncApi,
  ) {}

  start(): void {
    this.unsubscribes = [
      this.database.subscribe((change) => this.notice(change)),
      this.engine.state.subscribe((state, previous) => previous.syncing && !state.syncing && this.planNext(state)),
    ];
    void this.engine.sync();
  }

  stop(): void {
    this.unsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
    this.cancelTimer();
    this.listening?.abort();
  }

  /** The network changed or the app came to the front. */
  wake(): void {
    if (!mayTryEarly(this.engine.state.getState())) return;
    this.failures = 0;
    void this.engine.sync();
  }

  private notice({ origin, topics, rows: [row] }: DataChange): void {
    if (origin === 'local' && row) {
      const { rowId, at } = this.lastEdit;
      const now = performance.now();
      this.lastEdit = { rowId: row.id, at: now, isRepeat: row.id === rowId && now - at < RUN_MS };
    }
    if (topics.has('queue')) this.pushSoon();
  }

  private pushSoon(): void {
    const { syncing, waiting } = this.engine.state.getState();
    const isDue = !syncing && !waiting && this.database.journal.actions.size > 0;
    const isInRun = this.lastEdit.isRepeat && performance.now() - this.lastEdit.at < RUN_MS;
    if (isDue) this.syncIn(isInRun ? RUN_MS : WRITE_DELAY_MS);
  }

  private planNext({ waiting }: SyncState): void {
    this.cancelTimer();
    if (!waiting) {
      this.failures = 0;
      this.pushSoon();
      if (!this.listening) void this.listen();
      return;
    }
    this.listening?.abort();
    if (waiting.reason === 'signIn') return;
    this.syncIn((waiting.retryAfterMs ?? 0) + backoffAfter(this.failures++));
  }

  private async listen(): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.listening = controller;
    signal.addEventListener('abort', () => (this.listening = null));
    try {
      while (!signal.aborted) await this.awaitNews(signal);
    } catch {
      if (signal.aborted) return;
      controller.abort();
      // The sync finds out what is wrong, and listening resumes once one has finished.
      this.syncIn(backoffAfter(this.failedWaits++));
    }
  }

  private async awaitNews(signal: AbortSignal): Promise<void> {
    const { journal } = this.database;
    const since = journal.checkpoint.cursor ?? '';
    const pause = new Promise((resolve) => setTimeout(resolve, SHORTEST_WAIT_MS));
    const { changed } = await this.api.wait({ since, stores: this.database.holdings.storeIds }, signal);
    this.failedWaits = 0;
    // News of this device's own push is fetched by the sync that made it; asking again shows whether more came.
    const isCovered = this.engine.state.getState().syncing || journal.checkpoint.cursor !== since;
    if (changed && !isCovered && !signal.aborted) await this.engine.sync();
    await pause;
  }

  /** A sync that is already planned for sooner stands. */
  private syncIn(delayMs: number): void {
    const dueAt = performance.now() + delayMs;
    if (dueAt >= this.dueAt) return;
    this.cancelTimer();
    this.dueAt = dueAt;
    this.timer = setTimeout(() => {
      this.cancelTimer();
      void this.engine.sync();
    }, delayMs);
  }

  private cancelTimer(): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
    this.dueAt = Infinity;
  }
}
