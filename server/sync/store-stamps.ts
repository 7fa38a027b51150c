import { sql } from 'kysely';

import type { WorkspaceStorage } from '@/server/storage/rows';
import { EVERY_STORE } from '@/server/storage/save-rows';

/** Reading which stores a larger run of stamps touched would hold up pushes, so it counts as news for all. */
const MOST_ROWS_READ = 20_000;

/** Follows the newest stamp of each store of a workspace, so that a device is woken only for rows that it would get. */
export class StoreStamps {
  private readonly byStore = new Map<string, number>();
  private known: number;
  private isReading = false;

  constructor(
    private readonly workspace: WorkspaceStorage,
    private newest: number,
    private readonly onNews: () => void,
  ) {
    this.known = newest;
    this.byStore.set(EVERY_STORE, newest);
  }

  /** `stores` is null for all. */
  hasNews(since: number, stores: readonly string[] | null): boolean {
    const isNewer = (store: string): boolean => (this.byStore.get(store) ?? 0) > since;
    return stores ? isNewer(EVERY_STORE) || stores.some(isNewer) : this.known > since;
  }

  advanceTo(stamp: number): void {
    this.newest = stamp;
    if (!this.isReading) void this.catchUp();
  }

  private async catchUp(): Promise<void> {
    this.isReading = true;
    while (this.known !== this.newest) {
      const upTo = this.newest;
      // A lower stamp means a restore, after which the old ones would wake every waiter for nothing, for good.
      if (upTo < this.known) this.byStore.clear();
      const touched = upTo < this.known ? null : await this.read(upTo).catch(() => null);
      for (const [store, stamp] of touched ?? [[EVERY_STORE, upTo]]) this.byStore.set(store, stamp);
      this.known = upTo;
      this.onNews();
    }
    this.isReading = false;
  }

  /** Null if there is too much to read. A row that has been stamped again meanwhile is found at its new stamp. */
  private async read(upTo: number): Promise<[string, number][] | null> {
    const { db, workspaceId } = this.workspace;
    const { rows } = await sql<{ store: string; stamp: number; total: number }>`
      select store_id as store, max(stamp) as stamp, count(*) as total from (
        select store_id, stamp from synced_rows where workspace_id = ${workspaceId} and stamp > ${this.known} and stamp <= ${upTo}
        order by stamp limit ${MOST_ROWS_READ}
      ) as later group by store_id`.execute(db);
    const isWhole = rows.reduce((sum, { total }) => sum + total, 0) < MOST_ROWS_READ;
    return isWhole ? rows.map(({ store, stamp }) => [store, stamp]) : null;
  }
}
