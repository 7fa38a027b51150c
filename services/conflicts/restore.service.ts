import type { Action } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { contentOf, MAX_ROWS_PER_PLANOGRAM, rowKey, TABLE_NAMES, type RowRef } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql, Transaction } from '@/services/database/sql.types';
import { selectServerRows } from '@/services/database/stored-rows.queries';
import { NO_CHECKPOINT } from '@/services/queue/queue.queries';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import { toRefusedAction } from './fold-refusals';

const EDITABLE_TABLES = TABLE_NAMES.filter((table) => table !== 'users');

/** What the server had accepted from this user and has now lost: adds and edits top down, then deletes bottom up. */
async function lostChanges(sql: Sql, database: LocalDatabase, upTo: string): Promise<RefusedChange[]> {
  const changes: RefusedChange[] = [];
  for (const table of EDITABLE_TABLES) {
    const rows = await selectServerRows(sql, table, `WHERE updatedAt > ? AND doc ->> 'updatedBy' = ?`, [
      upTo,
      database.userId,
    ]);
    for (const row of rows) {
      // A lost file is uploaded again, so only its delete can be an entry.
      if (table === 'attachments' && !row.deleted) continue;
      const payload = row.deleted ? null : contentOf(row);
      const op = payload ? 'upsert' : 'delete';
      changes.push({ id: database.newId(), table, rowId: row.id, op, payload, baseUpdatedAt: null, row });
    }
  }
  return [...changes.filter(({ op }) => op === 'upsert'), ...changes.filter(({ op }) => op === 'delete').reverse()];
}

/** The user decides once per planogram, store and rule, and once for the whole catalogue with its files. */
function scopeOf(ref: RowRef, planogramId: string | null): string {
  return planogramId ?? (ref.table === 'products' || ref.table === 'attachments' ? 'catalogue' : rowKey(ref));
}

function toActions(database: LocalDatabase, changes: RefusedChange[], planogramId: string | null): RefusedAction[] {
  const actions: RefusedAction[] = [];
  for (let start = 0; start < changes.length; start += MAX_ROWS_PER_PLANOGRAM) {
    const part = changes.slice(start, start + MAX_ROWS_PER_PLANOGRAM);
    const { table, rowId, op } = part[0] as RefusedChange;
    const action: Action = planogramId
      ? { verb: 'edit', table: 'planograms', rowId: planogramId }
      : { verb: op === 'delete' ? 'delete' : 'edit', table, rowId };
    actions.push({ id: database.newId(), action, planogramId, createdAt: database.now().toISOString(), changes: part });
  }
  return actions;
}

async function entriesForLostWork(sql: Sql, database: LocalDatabase, upTo: string): Promise<ConflictEntry[]> {
  const lost = await lostChanges(sql, database, upTo);
  const queue = [...database.journal.actions];
  const cache = new RowCache(sql);
  await cache.load([...lost, ...queue.flatMap(({ changes }) => changes)]);
  const planogramOf = (ref: RowRef): string | null => cache.enclosing('planograms', ref)?.id ?? null;

  const actions = [
    ...[...groupBy(lost, (change) => scopeOf(change, planogramOf(change))).values()].flatMap((changes) =>
      toActions(database, changes, planogramOf(changes[0] as RefusedChange)),
    ),
    ...queue.map((action) => toRefusedAction(action, (ref) => cache.held(ref))),
  ];
  return [...groupBy(actions, ({ action, planogramId }) => scopeOf(action, planogramId)).values()].map((inScope) => {
    const { table, rowId } = (inScope[0] as RefusedAction).action;
    const cause: Cause = { table, rowId, reason: 'restored', message: null };
    return { id: database.newId(), causes: [cause], actions: inScope };
  });
}

/**
 * The server went back to a backup that ends at `upTo`. This user's later work becomes conflict entries, and the
 * device starts its download again. `beforeWipe` can still read the old rows.
 */
export function startOver(
  database: LocalDatabase,
  upTo: string,
  beforeWipe: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const { journal, lineage, feed } = database;
  return database.connection.transaction('sync', async (tx) => {
    const entries = await entriesForLostWork(tx, database, upTo);
    await beforeWipe(tx);
    await journal.saveConflicts(tx, entries);
    await journal.remove(tx, [...journal.actions]);
    await journal.advance(tx, { ...NO_CHECKPOINT, lastSyncAt: journal.checkpoint.lastSyncAt });
    for (const table of [...TABLE_NAMES, 'heldPages']) await tx.run(`DELETE FROM ${table}`);
    tx.afterCommit(() => {
      lineage.forgetStamps();
      entries.forEach((entry) => lineage.refused(entry));
      feed.announce('reset', [], [...TABLE_NAMES, 'queue', 'conflicts']);
    });
  });
}
