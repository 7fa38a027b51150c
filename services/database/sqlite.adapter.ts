import type { SQLiteStatement } from 'expo-sqlite';

import { inTurn } from '@/domain/in-turn';

import type { SqlDriver, SqlValue } from './sql.types';
import { openDatabaseFile } from './storage.adapter';

export async function openSqlite(name: string): Promise<SqlDriver> {
  const database = await openDatabaseFile(`${name}.db`);

  // Preparing and finalising are a round trip each, so statements are kept.
  const statements = new Map<string, SQLiteStatement>();

  /** A statement has one cursor, so calls that a query starts together still run one by one. */
  function withStatement<Result>(
    source: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(database, async () => {
      const statement = statements.get(source) ?? (await database.prepareAsync(source));
      statements.set(source, statement);
      return work(statement);
    });
  }

  return {
    all: <Result>(source: string, params: SqlValue[] = []) =>
      withStatement(source, async (statement) => (await statement.executeAsync<Result>(params)).getAllAsync()),
    run: (source, params = []) =>
      withStatement(source, async (statement) => {
        await statement.executeAsync(params);
      }),
    exec: (script) => database.execAsync(script),
    async close() {
      // Finalising repeats the statement's last error, which its caller has already had.
      await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
