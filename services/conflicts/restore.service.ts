import type { Action } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import {
  contentOf,
  editStampOf,
  MAX_ROWS_PER_PLANOGRAM,
  ownerOf,
  referencesIn,
  rowKey,
  TABLE_NAMES,
  type Row,
  type RowRef,
  type TableName,
} from '@/domain/rows';
import { selectInside } from '@/services/database/inside.queries';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql, Transaction } from '@/services/database/sql.types';
import { readStoredRows, selectServerRows } from '@/services/database/stored-rows.queries';
import { isDeliberate } from '@/services/queue/overlay';
import { NO_CHECKPOINT } from '@/services/queue/queue.queries';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import { changesOf } from './entry-rows.service';
import { toRefusedAction } from './fold-refusals';
import { originOf } from './reapplication';

const EDITABLE_TABLES = TABLE_NAMES.filter((table) => table !== 'users');
const PUBLISHING: TableName[] = ['publishedPlans', 'publishedLayouts', 'assignments', 'verdicts'];

/**
 * The versions that the server has lost of this user's rows, and of those beneath the user's queue: adds and edits
 * top down, then deletes bottom up.
 */
async function lostChanges(sql: Sql, database: LocalDatabase, upTo: string): Promise<RefusedChange[]> {
  const changes: RefusedChange[] = [];
  for (const table of EDITABLE_TABLES) {
    for (const row of await selectServerRows(sql, table, 'WHERE updatedAt > ? ORDER BY updatedAt', [upTo])) {
      const ref = { table, rowId: row.id };
      const isNeeded = database.isMe(row.updatedBy) || database.journal.pendingChangesOf(ref).some(isDeliberate);
      // A lost file is uploaded again, so only its delete can be an entry.
      if (!isNeeded || (editStampOf(row) ?? '') <= upTo || (table === 'attachments' && !row.deleted)) continue;
      const payload = row.deleted ? null : contentOf(row);
      changes.push({
        id: database.newId(),
        ...ref,
        op: payload ? 'upsert' : 'delete',
        payload,
        baseUpdatedAt: null,
        ...originOf(row),
        row,
      });
    }
  }
  return [...changes.filter(({ op }) => op === 'upsert'), ...changes.filter(({ op }) => op === 'delete').reverse()];
}

/** The user decides once per planogram, store and rule, once for the catalogue and once for all that was published. */
function topicOf(cache: RowCache, ref: RowRef): string {
  if (PUBLISHING.includes(ref.table)) return 'publishing';
  const isInCatalogue = ref.table === 'products' || ref.table === 'attachments';
  return (
    planogramIdOf(cache, ref) ?? (isInCatalogue ? 'catalogue' : (cache.enclosing('stores', ref)?.id ?? rowKey(ref)))
  );
}

function planogramIdOf(cache: RowCache, ref: RowRef): string | null {
  return cache.enclosing('planograms', ref)?.id ?? cache.enclosing('visits', ref)?.planogramId ?? null;
}

function toActions(database: LocalDatabase, changes: RefusedChange[], planogramId: string | null): RefusedAction[] {
  const createdAt = changes.reduce((last, { editedAt = '' }) => (editedAt > last ? editedAt : last), '');
  const actions: RefusedAction[] = [];
  for (let start = 0; start < changes.length; start += MAX_ROWS_PER_PLANOGRAM) {
    const part = changes.slice(start, start + MAX_ROWS_PER_PLANOGRAM);
    const { table, rowId, op } = part[0] as RefusedChange;
    const action: Action = planogramId
      ? { verb: 'edit', table: 'planograms', rowId: planogramId }
      : { verb: op === 'delete' ? 'delete' : 'edit', table, rowId };
    actions.push({ id: database.newId(), action, planogramId, createdAt, changes: part });
  }
  return actions;
}

async function entriesForLostWork(sql: Sql, database: LocalDatabase, upTo: string): Promise<ConflictEntry[]> {
  const lost = await lostChanges(sql, database, upTo);
  const queue = [...database.journal.actions];
  const cache = new RowCache(sql);
  await cache.load([...lost, ...queue.map(({ action }) => action), ...queue.flatMap(({ changes }) => changes)]);

  const actions = [
    ...[...groupBy(lost, (change) => topicOf(cache, change)).values()].flatMap((changes) =>
      toActions(database, changes, planogramIdOf(cache, changes[0] as RefusedChange)),
    ),
    ...queue.map((action) => toRefusedAction(action, (ref) => cache.held(ref))),
  ];
  return [...groupBy(actions, ({ action, planogramId }) => planogramId ?? topicOf(cache, action)).values()].map(
    (onTopic) => {
      const { table, rowId } = (onTopic[0] as RefusedAction).action;
      const cause: Cause = { table, rowId, reason: 'restored', message: null };
      return { id: database.newId(), causes: [cause], actions: onTopic };
    },
  );
}

/** Gives an entry the server's old version of its planogram and of all that its rows refer to, whoever wrote them. */
async function withSurroundings(sql: Sql, entry: ConflictEntry, upTo: string): Promise<ConflictEntry> {
  const around = new Map<string, { table: TableName; row: Row }>();
  const linksOf = (table: TableName, row: object | null): RowRef[] => [
    ...referencesIn(table, row),
    ...(row ? [ownerOf(table, row) ?? []].flat() : []),
  ];
  for (const known of entry.restored?.around ?? [])
    around.set(rowKey({ table: known.table, rowId: known.row.id }), known);
  const planogramId = entry.actions[0]?.planogramId;
  const inside = planogramId ? await selectInside(sql, [{ table: 'planograms', rowId: planogramId }]) : [];
  let level = [
    ...inside.filter(({ table }) => table !== 'attachments'),
    ...changesOf(entry).flatMap(({ table, row, payload }) => [...linksOf(table, row), ...referencesIn(table, payload)]),
  ];
  while (level.length > 0) {
    const found = [...(await readStoredRows(sql, level))].flatMap(([key, { table, server }]) =>
      server && !server.deleted ? [{ key, table, row: server }] : [],
    );
    for (const { key, table, row } of found) around.set(key, { table, row });
    level = found.flatMap(({ table, row }) => linksOf(table, row)).filter((ref) => !around.has(rowKey(ref)));
  }
  const earlier = entry.restored?.upTo ?? upTo;
  return { ...entry, restored: { upTo: earlier < upTo ? earlier : upTo, around: [...around.values()] } };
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
  const { journal, holdings, lineage, feed } = database;
  return database.connection.transaction('sync', async (tx) => {
    const entries: ConflictEntry[] = [];
    for (const entry of [...journal.allEntries, ...(await entriesForLostWork(tx, database, upTo))]) {
      entries.push(await withSurroundings(tx, entry, upTo));
    }
    await beforeWipe(tx);
    await journal.saveConflicts(tx, entries);
    await journal.remove(tx, [...journal.actions]);
    const { lastSyncAt, clockOffsetMs, userIds, removedStores } = journal.checkpoint;
    await journal.advance(tx, {
      ...NO_CHECKPOINT,
      isRecovering: true,
      lastSyncAt,
      clockOffsetMs,
      userIds,
      removedStores,
    });
    for (const table of [...TABLE_NAMES, 'heldPages']) await tx.run(`DELETE FROM ${table}`);
    // The work may lie in a store that the user has removed from the device since.
    const inPlanograms = entries.filter(({ actions }) => actions[0]?.planogramId);
    const named = inPlanograms
      .flatMap(({ restored }) => restored?.around ?? [])
      .filter(({ table }) => table === 'stores');
    await holdings.keep(
      tx,
      named.map(({ row }) => row.id),
      { isChosen: true, isListed: false },
    );
    await holdings.startOver(tx);
    tx.afterCommit(() => {
      lineage.forgetStamps();
      entries.forEach((entry) => lineage.refused(entry));
      feed.announce('reset', [], [...TABLE_NAMES, 'queue', 'conflicts', 'holdings']);
    });
  });
}
