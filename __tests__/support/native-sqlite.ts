// The part of expo-sqlite that the app uses, on real SQLite. A database lasts as long as its test file.
import type Database from 'better-sqlite3';

import { device } from './native-device';
import { requireOutsideJest } from './outside-jest';

const Sqlite = requireOutsideJest<typeof Database>('better-sqlite3');
const { databases } = device;

export async function openDatabaseAsync(name: string) {
  const database = databases.get(name) ?? new Sqlite(':memory:');
  databases.set(name, database);
  return {
    execAsync: async (script: string) => void database.exec(script),
    closeAsync: async () => {},
    async prepareAsync(source: string) {
      const statement = database.prepare(source);
      return {
        finalizeAsync: async () => {},
        async executeAsync(params: unknown[]) {
          // better-sqlite3 binds ?1 and ?2 by name.
          const bound = /\?\d/.test(source) ? Object.fromEntries(params.map((value, at) => [at + 1, value])) : params;
          const rows = statement.reader ? statement.all(bound) : (statement.run(bound), []);
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}
