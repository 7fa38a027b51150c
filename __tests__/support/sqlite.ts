import Database from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/services/database/sql.types';

/** The device's SQL on a real SQLite in Node, with the phone's page size and journal mode. */
export function openNodeSqlite(path = ':memory:'): SqlDriver {
  const database = new Database(path);
  database.exec('PRAGMA page_size = 8192; PRAGMA journal_mode = WAL');
  const statements = new Map<string, Database.Statement>();
  const prepared = (source: string) => {
    if (!statements.has(source)) statements.set(source, database.prepare(source));
    return statements.get(source) as Database.Statement;
  };
  return {
    all: async <Result>(source: string, params: SqlValue[] = []) => prepared(source).all(params) as Result[],
    run: async (source, params = []) => void prepared(source).run(params),
    exec: async (script) => void database.exec(script),
    close: async () => void database.close(),
  };
}
