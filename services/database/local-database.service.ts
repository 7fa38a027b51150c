import type { ChangeSet, NewId } from '@/domain/editing/change-set';
import type { PlanogramRows } from '@/domain/rows';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';
import { enqueue } from '@/services/queue/enqueue.service';
import { Journal } from '@/services/queue/journal.service';
import { Lineage } from '@/services/queue/lineage.service';
import { Holdings } from '@/services/sync/holdings.service';

import { ChangeFeed, type DataChange, type Topic } from './change-feed.service';
import { Connection } from './connection.service';
import { migrate } from './migrations';
import { selectRows } from './rows.queries';
import type { Sql, SqlDriver, Transaction } from './sql.types';

/** FULL flushes every commit to disk. The cache, in KiB, holds the indexes that an import writes all over. */
const SETTINGS = 'PRAGMA synchronous = FULL; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;';

export interface LocalDatabaseOptions {
  driver: SqlDriver;
  userId: string;
  /** Finds the ids that the user had before a restore lost their account. */
  email?: string;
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
    readonly holdings: Holdings,
    readonly userId: string,
    readonly newId: NewId,
    readonly now: () => Date,
    /** Whether opening it has created it. */
    readonly isNew: boolean,
  ) {
    this.lineage = new Lineage(userId, journal);
  }

  static async open({
    driver,
    userId,
    email,
    newId,
    now = () => new Date(),
  }: LocalDatabaseOptions): Promise<LocalDatabase> {
    try {
      await driver.exec(SETTINGS);
      const isNew = (await migrate(driver)) === 0;
      const journal = await Journal.load(driver);
      const database = new LocalDatabase(
        new Connection(driver),
        journal,
        await Holdings.load(driver, journal),
        userId,
        newId,
        now,
        isNew,
      );
      if (!database.isMe(userId)) await database.noteUserIds(email);
      return database;
    } catch (error) {
      await driver.close();
      throw error;
    }
  }

  /** The time by the server's clock, as far as the device knows it. */
  serverNow(): Date {
    return new Date(this.now().getTime() + this.journal.checkpoint.clockOffsetMs);
  }

  isMe(userId: string | null): boolean {
    return userId !== null && this.journal.checkpoint.userIds.includes(userId);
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

  private noteUserIds(email = ''): Promise<void> {
    return this.connection.transaction('edit', async (tx) => {
      const former = await selectRows(tx, 'users', `WHERE doc ->> 'email' = ?`, [email]);
      const userIds = new Set([...this.journal.checkpoint.userIds, ...former.map(({ id }) => id), this.userId]);
      await this.journal.advance(tx, { userIds: [...userIds] });
    });
  }
}
