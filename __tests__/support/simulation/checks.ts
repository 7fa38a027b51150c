import assert from 'node:assert/strict';

import type { Change } from '@/domain/protocol/wire';
import { contentOf, enclosingId, mayUseStore, TABLE_NAMES, type Row, type TableName } from '@/domain/rows';
import { selectRows } from '@/services/database/rows.queries';

import type { Phone } from './phone';
import type { DirectServer, Network } from './world';

type Tables = Record<TableName, Row[]>;

const find = (tables: Tables, table: TableName, id: string) => tables[table].find((row) => row.id === id);

const comparable = (rows: Row[]) => rows.map((row) => ({ gaveWay: null, ...row }));

export function checkNothingLost(phone: Phone, { outcomes }: Network) {
  for (const { id, changes } of phone.counted.values()) {
    const isApplied = outcomes.some(({ ok, change }) => ok && change.id === changes[0].id);
    assert(isApplied || phone.contested.has(id), 'lost');
  }
}

/** A restore forgets its receipts, so this holds only without one. */
export function checkAppliedOnce(phone: Phone, { outcomes }: Network) {
  for (const { id, changes } of phone.counted.values()) {
    const answers = changes.map((change) => outcomes.filter((outcome) => outcome.change.id === change.id));
    const applied = answers.filter((ofChange) => ofChange.some(({ ok }) => ok));
    assert(applied.length === 0 || applied.length === changes.length, 'half applied');
    assert(applied.length === 0 || !phone.contested.has(id), 'doubled: both applied and in conflict');
    for (const ofChange of applied) assert(new Set(ofChange.map(({ stamp }) => stamp)).size === 1, 'doubled');
  }
}

/** Only a colleague's deliberate edit of the same row makes an edit stale. */
export function checkNoInventedConflict(phone: Phone, { outcomes }: Network) {
  for (const { userId, change, reason, stamp } of outcomes) {
    if (userId !== phone.userId) continue;
    assert(!change.incidental || [undefined, 'group', 'forbidden'].includes(reason), 'making room conflicted');
    assert(!change.optional || reason !== 'stale', 'a reset that two people started conflicted');
    if (reason !== 'stale') continue;
    // An action that was bound to fail may reach the server late, when its other rows have moved on too.
    const isInSameAction = (other: Change) => change.groupId !== undefined && other.groupId === change.groupId;
    if (outcomes.some((other) => other.reason === 'chain' && isInSameAction(other.change))) continue;
    // An edit of a row whose add the server skipped has nothing to build on.
    const add = outcomes.find((other) => other.change.optional && other.change.id === change.after);
    if (add && outcomes.find((other) => other.stamp === add.stamp)?.change.op === 'delete') continue;
    // A pull can slide a colleague's version in beneath an unanswered change, which still hides it from the user.
    const chained = outcomes.find((other) => other.change.id === change.after)?.stamp;
    const base = chained && chained < (change.baseUpdatedAt ?? '') ? chained : (change.baseUpdatedAt ?? '');
    const overtookIt = outcomes.some(
      (other) =>
        other.ok &&
        other.userId !== userId &&
        !other.change.incidental &&
        other.change.rowId === change.rowId &&
        other.stamp > base &&
        other.stamp <= stamp,
    );
    assert(overtookIt, 'in conflict with its own author, or with a neighbour');
  }
}

/** The device has all live rows of what it keeps, exactly as the server does, and keeps only what it may. */
export async function checkConverged(phone: Phone, server: DirectServer) {
  const truth: Tables = (await server.pull()).tables;
  const restarted = await phone.app.reopen();
  const { holdings } = restarted.database;
  assert.equal(restarted.state().pending.total, 0, 'a queue did not drain');
  assert.equal(restarted.state().conflicts.total, phone.app.state().conflicts.total, 'a conflict entry was lost');
  assert(holdings.isSettled, 'a download did not end');
  const user = await server.row('users', phone.userId);
  assert(
    holdings.storeIds.every((id) => mayUseStore(user, id)),
    'a store is kept without access',
  );
  // Findings from before a store was kept stay on the server.
  for (const table of TABLE_NAMES.filter((name) => name !== 'findings')) {
    const isKept = ({ id, deleted }: Row) => {
      const storeId =
        table !== 'stores' && enclosingId('stores', { table, rowId: id }, (ref) => find(truth, ref.table, ref.rowId));
      return !deleted && (!storeId || holdings.stores.has(storeId));
    };
    const held = await restarted.database.read((sql) => selectRows(sql, table, 'ORDER BY updatedAt'));
    assert.deepEqual(
      comparable(held.filter(isKept)),
      comparable(truth[table].filter(isKept)),
      `${table} did not converge`,
    );
  }
}

/** Each row that was live is so again, with all that people had set on purpose. */
export function checkBroughtBack(before: Tables, after: Tables) {
  for (const table of TABLE_NAMES.filter((name) => name !== 'users')) {
    for (const lost of before[table].filter(({ deleted }) => !deleted)) {
      const row = find(after, table, lost.id);
      // What a command wrote comes back only if someone's work refers to it.
      if (!row && lost.updatedBy === null && lost.updatedAt) continue;
      assert(row && !row.deleted, `one of the ${table} did not come back`);
      const shifted = { ...lost.gaveWay, ...row.gaveWay };
      assert.deepEqual(
        { ...contentOf(row), ...shifted },
        { ...contentOf(lost), ...shifted },
        `one of the ${table} came back changed`,
      );
    }
  }
}
