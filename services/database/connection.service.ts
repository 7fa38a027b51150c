import type { Sql, SqlDriver, Transaction } from './sql.types';

const PRIORITIES = ['edit', 'read', 'sync'] as const;

export type Priority = (typeof PRIORITIES)[number];

/** Overlapping transactions break each other, so callers take turns: edits first, sync last. */
export class Connection {
  private readonly waiting: Record<Priority, (() => void)[]> = { edit: [], read: [], sync: [] };
  private busy = false;
  private closed = false;

  constructor(private readonly driver: SqlDriver) {}

  /** No write happens between the statements of `work`. It must not ask for another turn. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.inTurn('read', () => work(this.driver));
  }

  transaction<Result>(priority: Priority, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const { driver } = this;
    return this.inTurn(priority, async () => {
      const effects: (() => void)[] = [];
      let result: Result;
      await driver.run('BEGIN IMMEDIATE');
      try {
        result = await work({
          all: (statement, params) => driver.all(statement, params),
          run: (statement, params) => driver.run(statement, params),
          afterCommit: (effect) => effects.push(effect),
        });
        await driver.run('COMMIT');
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and the first error is the one to report.
        await driver.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
      for (const effect of effects) effect();
      return result;
    });
  }

  /** Lets everyone who is already waiting finish. */
  close(): Promise<void> {
    return this.inTurn('sync', () => {
      this.closed = true;
      return this.driver.close();
    });
  }

  private async inTurn<Result>(priority: Priority, work: () => Promise<Result>): Promise<Result> {
    if (this.busy) await new Promise<void>((resolve) => this.waiting[priority].push(resolve));
    this.busy = true;
    try {
      if (this.closed) throw new Error('The local database is closed.');
      return await work();
    } finally {
      const next = PRIORITIES.map((name) => this.waiting[name]).find((callers) => callers.length > 0);
      if (next) next.shift()?.();
      else this.busy = false;
    }
  }
}
