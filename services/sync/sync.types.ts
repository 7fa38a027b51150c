import type { Transaction } from '@/services/database/sql.types';
import type { Checkpoint } from '@/services/queue/queue.types';

/** Why the last sync did not finish. */
export interface Waiting {
  /** `busy` is a slow or failing server, `refused` any other 4xx, and `device` a failure to store the reply. */
  reason: 'offline' | 'signIn' | 'busy' | 'refused' | 'device';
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
  /** The first download. Planograms are read-only until it has finished. */
  download: Checkpoint['download'];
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
