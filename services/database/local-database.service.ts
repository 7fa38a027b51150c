import type { ChangeSet, NewId } from '@/domain/editing/change-set';
import type { PlanogramRows } from '@/domain/rows';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';
import { enqueue } from '@/services/queue/enqueue.service';
import { Journal } from '@/services/queue/journal.service';
import { Lineage } from '@/services/queue/lineage.service';

import { ChangeFeed, type DataChange, type Topic } from './change-feed.service';
import { Connection } from './connection.service';
import { migrate } from './migrations';
import type { Sql, SqlDriver, Transaction } from './sql.types';

/** FULL flushes every commit to disk. The cache, in KiB, holds the indexes that an import writes all over. */
const SETTINGS = 'PRAGMA synchronous = FULL; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;';

export interface LocalDatabaseOptions {
  driver: SqlDriver;
  userId: string;
  newId: NewId;
  now?: () => Date;
}

/** One user's copy of the workspace: the server's rows with the queue on top. */
export class LocalDatabase {
  readonly feed = new ChangeFeed();
  readonly lineage: Lineage;

  private constructor(
    readonly connection: Connection,
    readonly journal: Journal,
    readonly userId: string,
    readonly newId: NewId,
    readonly now: () => Date,
  ) {
    this.lineage = new Lineage(userId, journal);
  }

  static async open({ driver, userId, newId, now = () => new Date() }: LocalDatabaseOptions): Promise<LocalDatabase> {
    try {
      await driver.exec(SETTINGS);
      await migrate(driver);
      return new LocalDatabase(new Connection(driver), await Journal.load(driver), userId, newId, now);
    } catch (error) {
      await driver.close();
      throw error;
    }
  }

  /** Resolves once the rows and their pending changes are on disk. If it rejects, nothing was written. */
  async commit(...given: ChangeSet[]): Promise<void> {
    const changeSets = given.filter(({ changes }) => changes.length > 0);
    if (changeSets.length === 0) return;
    const holds = changeSets.map((changeSet) => this.feed.holdOnTop(changeSet));
    const release = (): void => holds.forEach((letGo) => letGo());
    try {
      await this.connection.transaction('edit', async (tx) => {
        const rows = await enqueue(tx, this, changeSets);
        tx.afterCommit(() => {
          release();
          this.feed.announce('local', rows, ['queue']);
        });
      });
    } finally {
      release();
    }
  }

  /** Sees every commit that was called before it. */
  read<Result>(query: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.connection.read(query);
  }

  /** For tables that never sync. Queries that depend on `topics` run again afterwards. */
  write<Result>(topics: readonly Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.connection.transaction('edit', async (tx) => {
      const result = await work(tx);
      tx.afterCommit(() => this.feed.announce('local', [], topics));
      return result;
    });
  }

  /** Subscribe first: what is announced before this resolves is already in the result. */
  loadPlanogram(id: string, alsoProducts: string[] = []): Promise<PlanogramRows | null> {
    return this.read((sql) => selectPlanogramRows(sql, id, alsoProducts));
  }

  subscribe(listener: (change: DataChange) => void): () => void {
    return this.feed.subscribe(listener);
  }

  close(): Promise<void> {
    return this.connection.close();
  }
}
