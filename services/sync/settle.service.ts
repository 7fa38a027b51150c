import type { ChangeResult, PushReply } from '@/domain/protocol/wire';
import { bringUpToDate, rowKey, type Row } from '@/domain/rows';
import { dependentsOf, foldRefusals, type FailedAction } from '@/services/conflicts/fold-refusals';
import { entryForTwins } from '@/services/conflicts/twin-entry';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import { readStoredRows, writeStoredRows, type StoredRow } from '@/services/database/stored-rows.queries';
import { newerOf, withPatches } from '@/services/queue/overlay';
import type { Cause, PendingChange, QueuedAction } from '@/services/queue/queue.types';

function causesOf(action: QueuedAction, results: Map<string, ChangeResult>): Cause[] {
  return action.changes.flatMap(({ id, table, rowId }) => {
    const { status, reason = 'stale', message = null } = results.get(id) ?? {};
    return status === 'conflict' && reason !== 'group' ? [{ table, rowId, reason, message }] : [];
  });
}

/** The server's row after a change. `held` is the version on the device: the change's base, or a newer one. */
function rowIn(
  result: ChangeResult | undefined,
  { table, rowId, payload }: PendingChange,
  held: Row | null,
): Row | null {
  const row = result?.set ? ({ id: rowId, ...held, ...payload, ...result.set } as Row) : result?.row;
  return row ? bringUpToDate(table, row) : null;
}

/** Takes actions out of the queue: the accepted ones for good, the refused ones into conflict entries. */
async function settle(
  tx: Transaction,
  database: LocalDatabase,
  accepted: QueuedAction[],
  refused: FailedAction[],
  results: Map<string, ChangeResult>,
): Promise<void> {
  const { journal, lineage, feed } = database;
  const changesOf = (actions: QueuedAction[]): PendingChange[] => actions.flatMap(({ changes }) => changes);
  const answered = [...accepted, ...refused.map(({ action }) => action)];
  const rows = await readStoredRows(tx, changesOf(answered));
  const isUnknownToServer = (change: PendingChange): boolean =>
    !rows.get(rowKey(change))?.server && !results.get(change.id)?.row && !results.get(change.id)?.set;

  const skipped = changesOf(accepted).filter(({ id, optional }) => optional && results.get(id)?.row === null);
  const unmade = { refused: changesOf(refused.map(({ action }) => action)), skipped };
  const dependents = dependentsOf(unmade, journal.actions, new Set(answered), isUnknownToServer);
  const unread = changesOf(dependents.map(({ action }) => action)).filter((change) => !rows.has(rowKey(change)));
  for (const [key, row] of await readStoredRows(tx, unread)) rows.set(key, row);
  const refusals = [...refused, ...dependents];
  const entries = foldRefusals(journal.conflicts.values(), refusals, (ref) => rows.get(rowKey(ref))?.visible ?? null);

  const leaving = [...accepted, ...refusals.map(({ action }) => action)];
  const settled = new Set(changesOf(leaving));
  const answers = new Map<PendingChange, Row | null>();
  for (const change of settled) {
    const row = rows.get(rowKey(change));
    if (!row) continue;
    answers.set(change, rowIn(results.get(change.id), change, row.server));
    row.server = newerOf(row.server, answers.get(change) ?? null);
  }
  const deletedToo = changesOf(accepted).filter(
    (change) => change.op === 'delete' && !database.isMe(answers.get(change)?.updatedBy ?? null),
  );
  if (deletedToo.length > 0)
    for (const entry of entries)
      entry.deletedToo = [...(entry.deletedToo ?? []), ...deletedToo.map(({ rowId }) => rowId)];
  entries.push(...entryForTwins(accepted, results, database.newId));
  for (const row of rows.values()) {
    const remaining = journal.pendingChangesOf(row).filter((change) => !settled.has(change));
    row.visible = withPatches(row.server, remaining);
  }
  await writeStoredRows(tx, rows.values());
  await journal.remove(tx, leaving);
  await journal.saveConflicts(tx, entries);

  tx.afterCommit(() => {
    for (const change of changesOf(accepted)) lineage.acknowledged(change, answers.get(change) ?? null);
    entries.forEach((entry) => lineage.refused(entry));
    const takenBack = new Set(changesOf(refusals.map(({ action }) => action)).map(rowKey));
    const rowsWhere = (wasRefused: boolean): StoredRow[] =>
      [...rows].filter(([key]) => takenBack.has(key) === wasRefused).map(([, row]) => row);
    if (accepted.length > 0) feed.announce('acknowledged', rowsWhere(false), ['queue']);
    if (entries.length > 0) feed.announce('conflict', rowsWhere(true), ['queue', 'conflicts']);
  });
}

/** Removes the pushed actions and stores the rows of the reply, in one transaction. */
export function settlePush(database: LocalDatabase, pushed: QueuedAction[], reply: PushReply): Promise<void> {
  const results = new Map(reply.results.map((result) => [result.id ?? '', result]));
  const accepted: QueuedAction[] = [];
  const refused: FailedAction[] = [];
  for (const action of pushed) {
    if (action.changes.every(({ id }) => results.get(id)?.status === 'ok')) accepted.push(action);
    else refused.push({ action, causes: causesOf(action, results) });
  }
  return database.connection.transaction('sync', async (tx) => {
    await settle(tx, database, accepted, refused, results);
    const { head, covers } = reply;
    const { cursor } = database.journal.checkpoint;
    // If nobody else has written since the last pull, the next one would only bring these rows back.
    await database.journal.advance(tx, { head, cursor: covers?.since === cursor ? covers.cursor : cursor });
  });
}

/** For an action whose whole request was refused, so that the rest of the queue can go on. */
export function setAside(
  database: LocalDatabase,
  action: QueuedAction,
  why: Pick<Cause, 'reason' | 'message'>,
): Promise<void> {
  const { table, rowId } = action.action;
  const refusal = { action, causes: [{ table, rowId, ...why }] };
  return database.connection.transaction('sync', (tx) => settle(tx, database, [], [refusal], new Map()));
}
