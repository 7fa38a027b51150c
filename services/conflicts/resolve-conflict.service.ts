import type { ChangeSet } from '@/domain/editing/change-set';
import type { FieldValues } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import { InvalidEditError } from '@/services/database/storage-errors';
import { enqueue } from '@/services/queue/enqueue.service';
import type { ConflictEntry } from '@/services/queue/queue.types';

import { loadEntryRows } from './entry-rows.service';
import { planApplyMine } from './plan-apply-mine.service';
import { planKeepTheirs } from './plan-keep-theirs';
import { summarise } from './summarise.service';
import type { ActionSummary, Conflict } from './summary.types';

/** The entry took in more work, or was resolved, after it was shown. Nothing was changed. */
export class ConflictChangedError extends Error {
  constructor() {
    super('This conflict has changed. Look at it again.');
  }
}

function resolving<Result>(
  database: LocalDatabase,
  { shown: { entry } }: Conflict,
  work: (tx: Transaction, entry: ConflictEntry) => Promise<Result>,
): Promise<Result> {
  return database.connection.transaction('edit', async (tx) => {
    if (database.journal.conflicts.get(entry.id) !== entry) throw new ConflictChangedError();
    await database.journal.dropConflict(tx, entry.id);
    return work(tx, entry);
  });
}

async function queueAgain(tx: Transaction, database: LocalDatabase, changeSets: ChangeSet[]): Promise<void> {
  const rows = await enqueue(tx, database, changeSets);
  tx.afterCommit(() => database.feed.announce('conflict', rows, ['queue', 'conflicts']));
}

/**
 * Queues the entry's actions again, on the versions that the user was shown: if a colleague has changed one since,
 * it conflicts anew. `corrected` are the fields from the form of a blocked entry.
 */
export function applyMine(database: LocalDatabase, conflict: Conflict, corrected?: FieldValues): Promise<void> {
  const offer = conflict.applyMine;
  return resolving(database, conflict, async (tx, entry) => {
    if (offer.possible) return queueAgain(tx, database, conflict.shown.changeSets);
    if (offer.form && corrected) {
      const correction = { table: offer.form.table, rowId: offer.form.row.id, fields: corrected };
      const plan = await planApplyMine(tx, await loadEntryRows(tx, entry, database.userId), correction);
      if (plan.applyMine.possible) return queueAgain(tx, database, plan.changeSets);
    }
    throw new InvalidEditError(conflict.message ?? 'This change cannot be applied.');
  });
}

/** Returns the later actions that could not stand without the dropped one, to tell the user. */
export function keepTheirs(database: LocalDatabase, conflict: Conflict): Promise<ActionSummary[]> {
  return resolving(database, conflict, async (tx, entry) => {
    const rows = await loadEntryRows(tx, entry, database.userId);
    const { changeSets, lapsed, remaining } = planKeepTheirs(rows, database.userId);
    await database.journal.saveConflicts(tx, remaining ? [remaining] : []);
    await queueAgain(tx, database, changeSets);
    return lapsed.map((action) => summarise(rows.cache, action));
  });
}
