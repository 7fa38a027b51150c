import { groupBy } from '@/domain/group-by';
import { rowKey } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import type { ConflictEntry } from '@/services/queue/queue.types';

import { confirmAgreedRows, dormantPartOf, wokenIfUndone } from './agreed-work';
import { disagreementsIn } from './differences';
import { EntryRows, isDecidable, isFromRestore } from './entry-rows.service';
import { Replay } from './replay';
import { replaceEntries } from './resolve-conflict.service';
import { deletedSubjectOf, sortEntry } from './sort-entry';

/** All that met one deleted shelf, segment or planogram is one question. */
function joined(rows: EntryRows, entries: ConflictEntry[]): ConflictEntry[] {
  const groups = groupBy(entries, (entry) => {
    const subject = isFromRestore(entry) ? null : deletedSubjectOf(rows, entry);
    return subject ? rowKey(subject) : entry.id;
  });
  return [...groups.values()].flatMap(([first, ...others]) => {
    if (!first || others.length === 0) return first ?? [];
    const all = [first, ...others];
    return { ...first, causes: all.flatMap(({ causes }) => causes), actions: all.flatMap(({ actions }) => actions) };
  });
}

/** Leaves in each entry one real question, whenever the entries or the rows that they compare with have changed. */
export class ConflictSorter {
  private isDue = true;

  constructor(private readonly database: LocalDatabase) {
    database.subscribe(({ origin }) => (this.isDue ||= origin !== 'local' && origin !== 'acknowledged'));
  }

  /** Returns whether it queued any action again. */
  async sort(): Promise<boolean> {
    const { connection, journal } = this.database;
    if (!this.isDue || journal.allEntries.length === 0) return false;
    return connection.transaction('sync', async (tx) => {
      const hasRequeued = await this.sortAll(tx);
      tx.afterCommit(() => (this.isDue = false));
      return hasRequeued;
    });
  }

  private async sortAll(tx: Transaction): Promise<boolean> {
    const { database } = this;
    const entries = database.journal.allEntries.filter((entry) => isDecidable(database, entry));
    const rows = await EntryRows.load(tx, database, entries);
    const replay = new Replay(rows.cache);
    const sorted = entries.flatMap((entry) =>
      isFromRestore(entry) ? [confirmAgreedRows(rows, replay, entry)] : sortEntry(rows, replay, entry),
    );
    const open = joined(rows, sorted).flatMap((entry) => {
      if (entry.isDormant) return wokenIfUndone(rows, entry);
      return disagreementsIn(rows, entry).length > 0 ? [entry] : dormantPartOf(rows, entry);
    });
    await replaceEntries(tx, database, entries, open, replay.changeSets);
    return replay.changeSets.length > 0;
  }
}
