import type { ChangeSet } from '@/domain/editing/change-set';
import type { FieldValues } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import { InvalidEditError } from '@/services/database/storage-errors';
import { enqueue } from '@/services/queue/enqueue.service';
import type { ConflictEntry } from '@/services/queue/queue.types';

import { EntryRows, isDecidable } from './entry-rows.service';
import { planApplyMine, remainderOf } from './plan-apply-mine.service';
import { Replay } from './replay';
import type { Conflict } from './summary.types';

/** The entry took in more work, or was resolved, after it was shown. Nothing was changed. */
export class ConflictChangedError extends Error {
  constructor() {
    super('This conflict has changed. Look at it again.');
  }
}

/** Puts `after` in the place of `before`, and queues what has left the entries. */
export async function replaceEntries(
  tx: Transaction,
  database: LocalDatabase,
  before: ConflictEntry[],
  after: ConflictEntry[],
  changeSets: ChangeSet[] = [],
): Promise<void> {
  const { journal, lineage, feed } = database;
  const keptIds = new Set(after.map(({ id }) => id));
  const dropped = before.filter(({ id }) => !keptIds.has(id));
  const stored = new Set(journal.allEntries);
  const changed = after.filter((entry) => !stored.has(entry));
  if (dropped.length + changed.length + changeSets.length === 0) return;
  await journal.dropConflicts(
    tx,
    dropped.map(({ id }) => id),
  );
  await journal.saveConflicts(tx, changed);
  const rows = await enqueue(tx, database, changeSets);
  tx.afterCommit(() => {
    changed.forEach((entry) => lineage.refused(entry));
    feed.announce('conflict', rows, ['queue', 'conflicts']);
  });
}

function deciding<Result>(
  database: LocalDatabase,
  shown: ConflictEntry[],
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.connection.transaction('edit', (tx) => {
    if (shown.some((entry) => database.journal.conflicts.get(entry.id) !== entry)) throw new ConflictChangedError();
    return work(tx);
  });
}

/**
 * Queues the entry's actions again, on the versions that the user was shown: if a colleague has changed one since,
 * it conflicts anew. `corrected` are the fields from the form of a blocked entry.
 */
export function applyMine(database: LocalDatabase, conflict: Conflict, corrected?: FieldValues): Promise<void> {
  const { applyMine: offer, shown } = conflict;
  const { entry } = shown;
  return deciding(database, [entry], async (tx) => {
    if (offer.possible) return replaceEntries(tx, database, [entry], shown.remainder, shown.changeSets);
    const form = offer.blocked?.form;
    if (form && corrected) {
      const rows = await EntryRows.load(tx, database, [entry]);
      const replay = new Replay(rows.cache);
      const plan = await planApplyMine(tx, rows, replay, entry, {
        table: form.table,
        rowId: form.row.id,
        fields: corrected,
      });
      if (plan.block?.ref.rowId !== form.row.id)
        return replaceEntries(tx, database, [entry], remainderOf(rows, entry, plan), replay.changeSets);
    }
    throw new InvalidEditError(conflict.message ?? 'This change cannot be applied.');
  });
}

/** Applies all that can be of these entries, on the rows as they are. Returns how many entries stay. */
export function applyAllMine(database: LocalDatabase, shown: ConflictEntry[]): Promise<number> {
  return deciding(database, shown, async (tx) => {
    const entries = shown.filter((entry) => isDecidable(database, entry));
    const rows = await EntryRows.load(tx, database, entries);
    const replay = new Replay(rows.cache);
    const remainders: ConflictEntry[] = [];
    for (const entry of entries)
      remainders.push(...remainderOf(rows, entry, await planApplyMine(tx, rows, replay, entry)));
    await replaceEntries(tx, database, entries, remainders, replay.changeSets);
    return shown.length - entries.length + remainders.filter(({ isDormant }) => !isDormant).length;
  });
}

/** Drops all that the entries hold. Returns the function that brings them back. */
export async function keepTheirs(database: LocalDatabase, shown: ConflictEntry[]): Promise<() => Promise<void>> {
  await deciding(database, shown, (tx) => replaceEntries(tx, database, shown, []));
  return () => deciding(database, [], (tx) => replaceEntries(tx, database, [], shown));
}
