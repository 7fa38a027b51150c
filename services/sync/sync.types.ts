import type { Transaction } from '@/services/database/sql.types';

/** Why the last sync did not finish. */
export interface Waiting {
  /** `busy` is a slow or failing server, `refused` any other 4xx, `outdated` a server older than the app, and `device` a failure to store the reply. */
  reason: 'offline' | 'signIn' | 'busy' | 'refused' | 'outdated' | 'device';
  message: string;
  /** How long the server asked to be left alone. */
  retryAfterMs?: number;
}

export interface Tally {
  total: number;
  byPlanogram: ReadonlyMap<string, number>;
}

export interface Tallies {
  /** In actions: moving a sign is one, and so is mirroring a planogram. */
  pending: Tally;
  conflicts: Tally;
}

export interface SyncState extends Tallies {
  online: boolean;
  syncing: boolean;
  waiting: Waiting | null;
  lastSyncAt: string | null;
  /** Of all that the device keeps. To learn whether one thing is here, ask `holdings`. */
  download: { finished: boolean; share: number };
}

/** Work that travels beside the queue, such as uploads. */
export interface SyncCompanion {
  /** Called after every sync that finished. Sync does not wait for what it starts. */
  afterSync?(): void;
  /** Runs in the transaction that empties the tables after a restore, while the old rows can still be read. */
  beforeRestore?(tx: Transaction, upTo: string): Promise<void>;
  /** The planogram id, or null, of each item to add to the counts. Call `SyncEngine.recount` when they change. */
  outstanding?(): { pending: (string | null)[]; conflicts: (string | null)[] };
}
