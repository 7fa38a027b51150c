import type Database from 'better-sqlite3';

const fresh = () => ({
  keychain: new Map<string, string>(),
  databases: new Map<string, Database.Database>(),
  /** The background tasks that the system was asked to run, with their options. */
  tasks: new Map<string, object>(),
  /** The tags that keep the screen on. */
  wakeLocks: new Set<string>(),
});

const holder = globalThis as { device?: ReturnType<typeof fresh> };

/** What the system holds. It outlives the app's modules, as it does a killed process, and lasts as long as the test file. */
export const device = (holder.device ??= fresh());
