import { performance } from 'node:perf_hooks';
import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';

import { inTurn } from '@/domain/in-turn';
import type { StoreReview } from '@/domain/review';
import { inPiecesOf } from '@/domain/sheets/pace';
import { isAnyOf } from '@/server/storage/bulk';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { isBehind, workOneSlice } from './catch-up';

const STORES_PER_READ = 20;

const REST_MS = { caughtUp: 2000, busy: 200, idle: 5 };

/** The share of a rest that the server may spend on other work, and still count as idle. */
const IDLE_SHARE = 0.2;

/** Holds one workspace's summaries in memory, and keeps the stored ones up to date in the server's spare time. */
export class ReviewKeeper {
  private held = new Map<string, { version: string; review: StoreReview }>();

  constructor(private readonly workspace: WorkspaceStorage) {}

  /** Of every live store, as stored now. Callers take turns, so that a store is read once for all of them. */
  reviews(): Promise<StoreReview[]> {
    return inTurn(this, () => this.readChanged());
  }

  async keepUp(signal: AbortSignal): Promise<void> {
    for (let rest = REST_MS.caughtUp; ;) {
      const before = performance.eventLoopUtilization();
      await delay(rest, undefined, { signal, ref: false }).catch(() => undefined);
      if (signal.aborted) return;
      const isBusy = performance.eventLoopUtilization(before).utilization > IDLE_SHARE;
      // While the database is away nothing can be done. Requests report the failure.
      const hasWorked = await this.takeTurn().catch(() => false);
      rest = hasWorked ? REST_MS[isBusy ? 'busy' : 'idle'] : REST_MS.caughtUp;
    }
  }

  private async takeTurn(): Promise<boolean> {
    const hasWork = await isBehind(this.workspace);
    await (hasWork ? workOneSlice(this.workspace) : this.reviews());
    return hasWork;
  }

  private async readChanged(): Promise<StoreReview[]> {
    const { db, workspaceId } = this.workspace;
    const stores = db.selectFrom('review_stores').where('workspace_id', '=', workspaceId);
    const current: typeof this.held = new Map();
    const changed: string[] = [];
    for (const { store_id, version } of await stores.select(['store_id', 'version']).execute()) {
      const held = this.held.get(store_id);
      if (held?.version === version) current.set(store_id, held);
      else changed.push(store_id);
    }
    for (const ids of inPiecesOf(STORES_PER_READ, changed)) {
      await nextTurn();
      const piece = stores.select(['store_id', 'version', 'body']).where(isAnyOf(this.workspace, 'store_id', ids));
      for (const { store_id, version, body } of await piece.execute())
        current.set(store_id, { version, review: JSON.parse(body) as StoreReview });
    }
    this.held = current;
    return [...current.values()].map(({ review }) => review);
  }
}
