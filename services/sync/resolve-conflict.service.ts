import type { ChangeSet } from '@/domain/editing/change-set';
import { enqueue } from '@/services/database/enqueue.service';
import type { LocalStore } from '@/services/database/local-store.service';
import type { ConflictEntry, FieldValues } from '@/services/database/queue.types';
import type { Transaction } from '@/services/database/sql.types';
import { InvalidEditError } from '@/services/database/storage-errors';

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
  store: LocalStore,
  { shown: { entry } }: Conflict,
  work: (tx: Transaction, entry: ConflictEntry) => Promise<Result>,
): Promise<Result> {
  return store.connection.transaction('edit', async (tx) => {
    if (store.journal.conflicts.get(entry.id) !== entry) throw new ConflictChangedError();
    await store.journal.dropConflict(tx, entry.id);
    return work(tx, entry);
  });
}

async function queueAgain(tx: Transaction, store: LocalStore, changeSets: ChangeSet[]): Promise<void> {
  const rows = await enqueue(tx, store, changeSets);
  tx.afterCommit(() => store.feed.announce('conflict', rows, ['queue', 'conflicts']));
}

/**
 * Queues the entry's actions again, on the versions that the user was shown: if a colleague has changed one since,
 * it conflicts anew. `corrected` are the fields from the form of a blocked entry.
 */
export function applyMine(store: LocalStore, conflict: Conflict, corrected?: FieldValues): Promise<void> {
  const offer = conflict.applyMine;
  return resolving(store, conflict, async (tx, entry) => {
    if (offer.possible) return queueAgain(tx, store, conflict.shown.changeSets);
    if (offer.form && corrected) {
      const correction = { table: offer.form.table, rowId: offer.form.row.id, fields: corrected };
      const plan = await planApplyMine(tx, await loadEntryRows(tx, entry, store.userId), correction);
      if (plan.applyMine.possible) return queueAgain(tx, store, plan.changeSets);
    }
    throw new InvalidEditError(conflict.message ?? 'This change cannot be applied.');
  });
}

/** Returns the later actions that could not stand without the dropped one, to tell the user. */
export function keepTheirs(store: LocalStore, conflict: Conflict): Promise<ActionSummary[]> {
  return resolving(store, conflict, async (tx, entry) => {
    const rows = await loadEntryRows(tx, entry, store.userId);
    const { changeSets, lapsed, remaining } = planKeepTheirs(rows, store.userId);
    await store.journal.saveConflicts(tx, remaining ? [remaining] : []);
    await queueAgain(tx, store, changeSets);
    return lapsed.map((action) => summarise(rows.cache, action));
  });
}
