import { WAIT_MS } from '@/domain/protocol/wire';
import { isAnyOf } from '@/server/storage/bulk';
import type { Storage } from '@/server/storage/storage';

import { StoreStamps } from './store-stamps';

/** How often to look for commits of other processes: a second server, or the command line. */
const POLL_MS = 100;

/**
 * Each woken device pulls, so waking a crowd after every commit would bury the pushes under pulls.
 * A few are woken at once, and a crowd in turns, which also lets each of them pull several commits in one go.
 */
const TURN_MS = 20;
const WOKEN_PER_TURN = 10;
const MOST_TURNS = 20;

interface Waiter {
  workspaceId: string;
  since: number;
  /** Null for all. */
  stores: readonly string[] | null;
  answer(changed: boolean): void;
}

/** Holds `/sync/wait` calls until a row that the caller would pull has a stamp newer than theirs. */
export class WaitingRoom {
  private readonly waiters = new Set<Waiter>();
  /** The workspaces that were waited on since the last poll. */
  private readonly watched = new Set<string>();
  private readonly stamps = new Map<string, StoreStamps>();
  private readonly poller = setInterval(() => void this.poll(), POLL_MS).unref();
  private turn: NodeJS.Timeout | null = null;
  private wokenThisTurn = 0;
  private polling = false;
  private closed = false;

  constructor(private readonly storage: Storage) {
    storage.commitListeners.add(this.learn);
  }

  /** `onHangUp` takes a function to call if the caller stops listening. */
  wait(wish: Omit<Waiter, 'answer'>, onHangUp: (stop: () => void) => void): Promise<boolean> {
    return new Promise((resolve) => {
      if (this.closed) return resolve(false);
      const answer = (changed: boolean): void => {
        clearTimeout(timeout);
        this.waiters.delete(waiter);
        resolve(changed);
      };
      const waiter = { ...wish, answer };
      const timeout = setTimeout(() => answer(this.hasNews(waiter)), WAIT_MS);
      this.waiters.add(waiter);
      this.watched.add(wish.workspaceId);
      onHangUp(() => answer(false));
      if (this.hasNews(waiter)) this.wake();
    });
  }

  close(): void {
    this.closed = true;
    clearInterval(this.poller);
    this.storage.commitListeners.delete(this.learn);
    for (const waiter of this.waiters) waiter.answer(false);
  }

  private hasNews({ workspaceId, since, stores }: Waiter): boolean {
    return this.stamps.get(workspaceId)?.hasNews(since, stores) ?? false;
  }

  private readonly learn = (workspaceId: string, stamp: number): void => {
    const known = this.stamps.get(workspaceId);
    if (known) return known.advanceTo(stamp);
    this.stamps.set(workspaceId, new StoreStamps({ ...this.storage, workspaceId }, stamp, () => this.wake()));
    this.wake();
  };

  private wake(): void {
    const most = Math.max(WOKEN_PER_TURN, this.waiters.size / MOST_TURNS);
    for (const waiter of this.waiters) {
      if (this.wokenThisTurn >= most) break;
      if (!this.hasNews(waiter)) continue;
      this.wokenThisTurn++;
      waiter.answer(true);
    }
    if (this.wokenThisTurn === 0 || this.turn) return;
    this.turn = setTimeout(() => {
      this.turn = null;
      this.wokenThisTurn = 0;
      this.wake();
    }, TURN_MS).unref();
  }

  private async poll(): Promise<void> {
    for (const waiter of this.waiters) this.watched.add(waiter.workspaceId);
    if (this.polling || this.watched.size === 0) return;
    this.polling = true;
    const ids = [...this.watched];
    this.watched.clear();
    const query = this.storage.db
      .selectFrom('workspaces')
      .select(['id', 'stamp'])
      .where(isAnyOf(this.storage, 'id', ids));
    // While the database is away there is no news; pushes and pulls report the failure.
    for (const { id, stamp } of await query.execute().catch(() => [])) this.learn(id, stamp);
    this.polling = false;
  }
}
