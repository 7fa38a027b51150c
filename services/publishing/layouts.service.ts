import type { LocalDatabase } from '@/services/database/local-database.service';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

import { findLayout, type StoredLayout } from './publishing.queries';

/** Reads a published layout, and downloads it first if need be. It is `absent` if the server cannot give it now. */
export async function loadLayout(
  { database, engine }: { database: LocalDatabase; engine: SyncEngine },
  planId: string,
): Promise<StoredLayout> {
  const read = (): Promise<StoredLayout> => database.read((sql) => findLayout(sql, planId));
  const held = await read();
  return held === 'absent' ? engine.fetchLayout(planId).then(read, () => held) : held;
}
