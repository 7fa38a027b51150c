import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncApi } from '@/domain/protocol/wire';
import { startOver } from '@/services/conflicts/restore.service';
import { ConflictSorter } from '@/services/conflicts/sort-conflicts.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError, type CallErrorKind } from '@/services/http/call-error';

import { alongside } from './alongside';
import { Downloader } from './downloader.service';
import { keepStores } from './kept-stores.service';
import { lineUpSegments } from './line-up.service';
import { pullNews } from './pull.service';
import { Pusher } from './push.service';
import { OutdatedServerError, ServerLink } from './server-link.service';
import type { SyncCompanion, SyncState, Tally, Waiting } from './sync.types';

/** A long download stops this often for a pull. */
const TURN_MS = 10_000;

const WAITING_REASONS: Partial<Record<CallErrorKind, Waiting['reason']>> = {
  offline: 'offline',
  unauthorized: 'signIn',
  timeout: 'busy',
  busy: 'busy',
};

function waitingFor(error: unknown): Waiting {
  if (error instanceof OutdatedServerError) return { reason: 'outdated', message: '' };
  if (!(error instanceof CallError)) return { reason: 'device', message: error instanceof Error ? error.message : '' };
  const { kind, message, details } = error;
  return { reason: WAITING_REASONS[kind] ?? 'refused', message, retryAfterMs: details.retryAfterMs };
}

/** Whether a pull would meet the same as the push that failed so. */
function stopsAll(error: unknown): boolean {
  if (!(error instanceof CallError)) return !(error instanceof OutdatedServerError);
  return error.kind === 'unauthorized' || error.kind === 'restored' || !!error.details.retryAfterMs;
}

function tallyOf(planogramIds: (string | null)[], total = 0, counted: ReadonlyMap<string, number> = new Map()): Tally {
  const byPlanogram = new Map(counted);
  for (const id of planogramIds) if (id !== null) byPlanogram.set(id, (byPlanogram.get(id) ?? 0) + 1);
  return { total: total + planogramIds.length, byPlanogram };
}

export interface SyncEngineOptions {
  database: LocalDatabase;
  api: SyncApi;
  rowsPerPage?: number;
}

/** Runs one sync at a time: push, pull, then whatever is still to be downloaded. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly state: StoreApi<SyncState>;
  private readonly database: LocalDatabase;
  private readonly link: ServerLink;
  private readonly pusher: Pusher;
  private readonly downloader: Downloader;
  private readonly sorter: ConflictSorter;
  private readonly companions = new Set<SyncCompanion>();
  private running: Promise<void> | null = null;
  private next: Promise<void> | null = null;

  constructor({ database, api, rowsPerPage }: SyncEngineOptions) {
    this.database = database;
    this.link = new ServerLink(database, api, rowsPerPage);
    this.pusher = new Pusher(database, this.link);
    this.downloader = new Downloader(database, this.link);
    this.sorter = new ConflictSorter(database);
    this.state = createStore<SyncState>(() => ({ online: true, syncing: false, waiting: null, ...this.figures() }));
    database.subscribe(() => this.recount());
  }

  /** Resolves after a sync that began no earlier than this call. It never rejects: `state.waiting` tells of failure. */
  sync(): Promise<void> {
    if (!this.running) {
      this.running = this.run();
      return this.running;
    }
    const again = (): Promise<void> => {
      this.next = null;
      return this.running ?? this.sync();
    };
    this.next ??= this.running.then(again, again);
    return this.next;
  }

  /** Fetches a planogram ahead of all else, and keeps its store. */
  openPlanogram(planogramId: string): void {
    if (this.database.holdings.hasPlanogram(planogramId)) return;
    this.downloader.hurry({ planogramId });
    this.database.feed.announce('download', [], ['holdings']);
    void this.sync();
  }

  /** Resolves once a planogram is on the device. Rejects with a `CallError` if it cannot come. */
  async ensurePlanogram(planogramId: string): Promise<void> {
    this.openPlanogram(planogramId);
    const hasAnswer = (): boolean => this.database.holdings.hasPlanogram(planogramId) || this.isUnknown(planogramId);
    if (hasAnswer()) return;
    let stop = (): void => undefined;
    const answered = new Promise<void>((resolve) => (stop = this.database.subscribe(() => hasAnswer() && resolve())));
    await Promise.race([answered, this.sync()]).finally(stop);
    if (!hasAnswer()) throw this.failure();
  }

  /** Whether the server has said, of a planogram that was opened, that it has none for this user. */
  isUnknown(planogramId: string): boolean {
    return this.downloader.isUnknown(planogramId);
  }

  /** Keeps a store from now on, and fetches it ahead of the others. */
  async openStore(storeId: string): Promise<void> {
    const { holdings } = this.database;
    if (!holdings.stores.get(storeId)?.isChosen) await keepStores(this.database, [storeId]);
    this.downloader.hurry({ storeId });
    if (!holdings.hasStore(storeId)) void this.sync();
  }

  /** Resolves once the stores are on the device, where they then stay. Rejects with a `CallError` if they cannot come. */
  async ensureStores(storeIds: string[]): Promise<void> {
    const { holdings } = this.database;
    const isAbsent = (id: string): boolean => !holdings.hasStore(id);
    if (!storeIds.some(isAbsent)) return;
    await keepStores(this.database, storeIds.filter(isAbsent));
    await this.sync();
    if (storeIds.some(isAbsent)) throw this.failure();
  }

  /** Downloads a published plan's layout that no kept store is waiting for. Rejects with a `CallError`. */
  fetchLayout(planId: string): Promise<void> {
    return this.downloader.fetchLayouts([planId]);
  }

  /** Returns the function that removes it again. */
  addCompanion(companion: SyncCompanion): () => void {
    this.companions.add(companion);
    this.recount();
    return () => {
      this.companions.delete(companion);
      this.recount();
    };
  }

  recount(): void {
    this.state.setState(this.figures());
  }

  private failure(): CallError {
    return new CallError(this.state.getState().online ? 'busy' : 'offline');
  }

  private figures(): Omit<SyncState, 'online' | 'syncing' | 'waiting'> {
    const { journal, holdings } = this.database;
    const { actions, actionsPerPlanogram, conflicts, checkpoint } = journal;
    const beside = [...this.companions].flatMap((companion) => companion.outstanding?.() ?? []);
    const contested = [...conflicts.values()].map((entry) => entry.actions[0]?.planogramId ?? null);
    const finished = holdings.isSettled;
    return {
      pending: tallyOf(
        beside.flatMap((items) => items.pending),
        actions.size,
        actionsPerPlanogram,
      ),
      conflicts: tallyOf([...contested, ...beside.flatMap((items) => items.conflicts)]),
      lastSyncAt: checkpoint.lastSyncAt,
      download: { finished, share: finished ? 1 : this.downloader.share },
    };
  }

  private async run(): Promise<void> {
    // Lets `sync` record this run before any listener can ask for another.
    await Promise.resolve();
    this.state.setState({ syncing: true });
    const waiting = await this.exchange().then(() => null, waitingFor);
    this.running = null;
    this.state.setState({ ...this.figures(), syncing: false, waiting, online: waiting?.reason !== 'offline' });
    if (!waiting) this.companions.forEach((companion) => companion.afterSync?.());
  }

  private async exchange(): Promise<void> {
    try {
      await this.takeTurns();
    } catch (error) {
      if (!(error instanceof CallError) || error.kind !== 'restored') throw error;
      const upTo = error.details.reply?.upTo ?? '';
      await startOver(this.database, upTo, async (tx) => {
        for (const companion of this.companions) await companion.beforeRestore?.(tx, upTo);
      });
      await this.takeTurns();
    }
  }

  private async takeTurns(): Promise<void> {
    for (;;) {
      // Its failure must not hold up the push, and the pull reports it.
      await this.downloader.fetchUrgent().catch(() => undefined);
      // A push that is slow or stuck holds up neither a colleague's news nor a planogram that the user opens.
      const [pushed] = await Promise.allSettled([alongside(this.pusher.push(), () => this.pull())]);
      if (pushed.status === 'rejected' && stopsAll(pushed.reason)) throw pushed.reason;
      await this.pull();
      const hasMore = await this.download();
      const hasRequeued = await this.tidyUp();
      if (pushed.status === 'rejected' && !hasMore) throw pushed.reason;
      if (!hasMore && !hasRequeued) return;
      if (pushed.status === 'rejected') continue;
      this.state.setState({ waiting: null, online: true });
      this.companions.forEach((companion) => companion.afterSync?.());
    }
  }

  /** One turn of it, beside which new edits go out. Returns whether more is to come. */
  private download(): Promise<boolean> {
    const { journal } = this.database;
    const endsAt = performance.now() + TURN_MS;
    let sentUpTo = journal.lastSeq;
    return alongside(
      this.downloader.fetchRest(() => performance.now() > endsAt),
      async () => {
        if (journal.lastSeq === sentUpTo) return;
        sentUpTo = journal.lastSeq;
        await this.pusher.push();
      },
    );
  }

  /** What the news has made necessary. Returns whether that queued anything. */
  private async tidyUp(): Promise<boolean> {
    let hasQueued = await this.sorter.sort();
    for (const planogramId of this.pusher.restacked) {
      hasQueued = (await lineUpSegments(this.database, planogramId)) || hasQueued;
      this.pusher.restacked.delete(planogramId);
    }
    return hasQueued;
  }

  private async pull(): Promise<void> {
    const { database, link, downloader } = this;
    do await downloader.fetchUrgent();
    while (!(await pullNews(database, link, () => downloader.isUrgent)));
  }
}
