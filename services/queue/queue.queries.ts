import { bringUpToDate, descriptorOf, ROW_FORMAT, TABLE_NAMES } from '@/domain/rows';
import { RecordInsert } from '@/services/database/record-insert';
import { selectDocs } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

import type { ActionHeader, Checkpoint, ConflictEntry, PendingChange, QueuedAction } from './queue.types';

export const NO_CHECKPOINT: Checkpoint = {
  cursor: null,
  head: null,
  lastSyncAt: null,
  clockOffsetMs: 0,
  userIds: [],
  format: ROW_FORMAT,
  // A file of a product lies in no store.
  owed: TABLE_NAMES.filter((table) => descriptorOf(table).reach === 'everyone' || table === 'attachments'),
  owedFrom: null,
  removedStores: [],
  isFirstDownload: true,
  isRecovering: false,
};

export async function selectQueue(sql: Sql): Promise<QueuedAction[]> {
  const records = await selectDocs<[number, number, ActionHeader | null, PendingChange]>(
    sql,
    `SELECT json_array(seq, attempts, json(action), json(change)) AS doc FROM pendingChanges ORDER BY seq`,
  );
  const actions: QueuedAction[] = [];
  for (const [seq, attempts, header, change] of records) {
    if (header) actions.push({ ...header, seq, attempts, changes: [change] });
    else actions[actions.length - 1]?.changes.push(change);
  }
  return actions;
}

const QUEUE_INSERT = new RecordInsert('pendingChanges', ['seq', 'action', 'change']);

/** One record per change. The first of an action also holds the action's header. */
export function insertActions(sql: Sql, actions: QueuedAction[]): Promise<void> {
  const records = actions.flatMap(({ seq, id, action, planogramId, createdAt, seenUpTo, changes }) =>
    changes.map((change, index) => [
      seq + index,
      index === 0 ? { id, action, planogramId, createdAt, seenUpTo } : null,
      change,
    ]),
  );
  return QUEUE_INSERT.run(sql, records);
}

function seqsOf(actions: readonly QueuedAction[]): string {
  return JSON.stringify(actions.flatMap(({ seq, changes }) => changes.map((_, index) => seq + index)));
}

export function deleteActions(sql: Sql, actions: readonly QueuedAction[]): Promise<void> {
  return sql.run('DELETE FROM pendingChanges WHERE seq IN (SELECT value FROM json_each(?))', [seqsOf(actions)]);
}

export function raiseAttempts(sql: Sql, actions: readonly QueuedAction[]): Promise<void> {
  return sql.run('UPDATE pendingChanges SET attempts = attempts + 1 WHERE seq IN (SELECT value FROM json_each(?))', [
    seqsOf(actions),
  ]);
}

export async function selectConflicts(sql: Sql): Promise<ConflictEntry[]> {
  const entries = await selectDocs<ConflictEntry>(sql, 'SELECT entry AS doc FROM conflicts ORDER BY rowid');
  for (const { actions, restored } of entries) {
    for (const { table, row } of [...actions.flatMap(({ changes }) => changes), ...(restored?.around ?? [])]) {
      if (row) bringUpToDate(table, row);
    }
  }
  return entries;
}

export function upsertConflicts(sql: Sql, entries: ConflictEntry[]): Promise<void> {
  return sql.run(
    `INSERT INTO conflicts (id, entry) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET entry = excluded.entry`,
    [JSON.stringify(entries)],
  );
}

export function deleteConflicts(sql: Sql, ids: string[]): Promise<void> {
  return sql.run('DELETE FROM conflicts WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

export async function selectCheckpoint(sql: Sql): Promise<Checkpoint> {
  const [checkpoint] = await selectDocs<Checkpoint>(sql, 'SELECT doc FROM checkpoint');
  const { format, owed, ...rest } = { ...NO_CHECKPOINT, ...checkpoint };
  // An earlier app skipped the rows of the tables that it did not know.
  const skipped = TABLE_NAMES.filter(
    (table) => descriptorOf(table).since > format && descriptorOf(table).reach !== 'demand',
  );
  return { ...rest, format: ROW_FORMAT, owed: [...owed, ...skipped] };
}

export function upsertCheckpoint(sql: Sql, checkpoint: Checkpoint): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO checkpoint (id, doc) VALUES (1, ?)', [JSON.stringify(checkpoint)]);
}
