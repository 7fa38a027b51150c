import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncApi } from '@/domain/protocol/wire';
import { startOver } from '@/services/conflicts/restore.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError, type CallErrorKind } from '@/services/http/call-error';

import { Puller } from './pull.service';
import { Pusher } from './push.service';
import type { SyncCompanion, SyncState, Tally, Waiting } from './sync.types';

const WAITING_REASONS: Partial<Record<CallErrorKind, Waiting['reason']>> = {
  offline: 'offline',
  unauthorized: 'signIn',
  timeout: 'busy',
  busy: 'busy',
};

function waitingFor(error: unknown): Waiting {
  if (!(error instanceof CallError)) return { reason: 'device', message: error instanceof Error ? error.message : '' };
  const { kind, message, details } = error;
  return { reason: WAITING_REASONS[kind] ?? 'refused', message, retryAfterMs: details.retryAfterMs };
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

/** Runs one sync at a time: push, then pull. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly state: StoreApi<SyncState>;
  private readonly database: LocalDatabase;
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly companions = new Set<SyncCompanion>();
  private running: Promise<void> | null = null;
  private next: Promise<void> | null = null;

  constructor({ database, api, rowsPerPage }: SyncEngineOptions) {
    this.database = database;
    this.pusher = new Pusher(database, api);
    this.puller = new Puller(database, api, rowsPerPage);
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

  private figures(): Omit<SyncState, 'online' | 'syncing' | 'waiting'> {
    const { actions, actionsPerPlanogram, conflicts, checkpoint } = this.database.journal;
    const beside = [...this.companions].flatMap((companion) => companion.outstanding?.() ?? []);
    const contested = [...conflicts.values()].map((entry) => entry.actions[0]?.planogramId ?? null);
    return {
      pending: tallyOf(
        beside.flatMap((items) => items.pending),
        actions.size,
        actionsPerPlanogram,
      ),
      conflicts: tallyOf([...contested, ...beside.flatMap((items) => items.conflicts)]),
      lastSyncAt: checkpoint.lastSyncAt,
      download: checkpoint.download,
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
      await this.pusher.push();
      await this.puller.pull();
    } catch (error) {
      if (!(error instanceof CallError) || error.kind !== 'restored') throw error;
      const upTo = error.details.reply?.upTo ?? '';
      await startOver(this.database, upTo, async (tx) => {
        for (const companion of this.companions) await companion.beforeRestore?.(tx, upTo);
      });
      await this.puller.pull();
    }
  }
}
