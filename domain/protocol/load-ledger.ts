import { groupBy } from '@/domain/group-by';
import {
  byTable,
  codeKeyOf,
  descriptorOf,
  holdsPositions,
  isLive,
  mayEdit,
  ownerOf,
  referencesIn,
  referencesOf,
  TABLE_NAMES,
  type Actor,
  type FixtureType,
  type Reference,
  type Row,
  type RowRef,
  type StampedRow,
  type TableName,
} from '@/domain/rows';
import { id as idSchema } from '@/domain/rows/values';

import { isInsidePlanogram, Ledger, receiptKey, type Receipt } from './ledger';
import type { Change, PushRequest } from './wire';

/** One workspace's stored state, read in batches. No method is called with an empty list. */
export interface LedgerSource {
  receipts(keys: string[]): Promise<Receipt[]>;
  /** Tombstones included. */
  rows(table: TableName, ids: string[]): Promise<StampedRow[]>;
  /** Of the live rows of `table` but `except`, one for each of `ids` as its `reference` and each planogram. */
  someReferrers(table: TableName, reference: Reference, ids: string[], except: string[]): Promise<StampedRow[]>;
  /** The live rows with these `codeKeyOf`s. */
  withCodes(table: TableName, codes: string[]): Promise<StampedRow[]>;
  /** How many live segments, fixtures and positions each planogram holds. */
  planogramSizes(ids: string[]): Promise<Map<string, number>>;
}

export interface Push extends PushRequest {
  actor: Actor & { storeIds?: readonly string[] | null };
}

const CHILDREN_FIRST = [...TABLE_NAMES].reverse();

/** The rows that an unchecked payload names. */
function linksOf(table: TableName, payload: Change['payload']): RowRef[] {
  const owner = descriptorOf(table).subject && payload && ownerOf(table, payload);
  return [...referencesIn(table, payload), ...(owner ? [owner] : [])].filter(
    (to) => TABLE_NAMES.includes(to.table) && idSchema.safeParse(to.rowId).success,
  );
}

function mustBeUnreferenced({ table, op, payload }: Change): boolean {
  if (op === 'delete') return table !== 'stores';
  return table === 'fixtures' && !holdsPositions(payload?.type as FixtureType);
}

function receiptKeysOf(pushes: Push[]): string[] {
  const keys = new Set<string>();
  for (const { actor, changes } of pushes) {
    for (const { id, after } of changes) {
      if (id) keys.add(receiptKey(actor.id, id));
      if (after) keys.add(receiptKey(actor.id, after));
    }
  }
  return [...keys];
}

/** The codes that these changes may give their rows. */
function codesIn(ledger: Ledger, table: TableName, changes: Change[]): string[] {
  const codes = new Set<string | null>();
  const latest = new Map<string, object>();
  for (const { rowId, op, payload } of changes) {
    const stored = ledger.get(table, rowId);
    if (stored) codes.add(codeKeyOf(table, stored));
    const proposed = { ...(latest.get(rowId) ?? stored), ...payload };
    const fields = op === 'upsert' && descriptorOf(table).fields.safeParse(proposed).data;
    if (!fields) continue;
    latest.set(rowId, fields);
    codes.add(codeKeyOf(table, fields));
  }
  return [...codes].filter((code) => code !== null);
}

/** Goes from children to parents, so that each table names what to read of the next. */
async function loadRows(ledger: Ledger, pushes: Push[], source: LedgerSource): Promise<void> {
  const wanted = byTable(() => new Set<string>());
  const hold = (table: TableName, rows: StampedRow[]): void => {
    for (const row of rows) {
      ledger.hold({ table, row });
      for (const to of [ownerOf(table, row), ...referencesIn(table, row)]) if (to) wanted[to.table].add(to.rowId);
      if ('mergedInto' in row && row.mergedInto) wanted[table].add(row.mergedInto);
    }
  };

  for (const { table, rowId, payload } of pushes.flatMap((push) => push.changes)) {
    wanted[table].add(rowId);
    for (const to of linksOf(table, payload)) wanted[to.table].add(to.rowId);
  }
  // What lies around a row is read only for a change that its author's role allows.
  const allowed = groupBy(
    pushes.flatMap(({ actor, changes }) =>
      changes.filter(({ table, op, seal }) => mayEdit(actor, table) || (seal && op === 'upsert')),
    ),
    ({ table }) => table,
  );
  const idsOf = (changes: Change[] = []): string[] => [...new Set(changes.map(({ rowId }) => rowId))];

  for (const table of CHILDREN_FIRST) {
    const changes = allowed.get(table) ?? [];
    for (const to of referencesOf(table)) {
      const emptied = idsOf(allowed.get(to.table)?.filter(mustBeUnreferenced));
      if (emptied.length > 0) hold(table, await source.someReferrers(table, to, emptied, idsOf(changes)));
    }
    while (wanted[table].size > 0) {
      const ids = [...wanted[table]].filter((id) => !ledger.get(table, id));
      wanted[table].clear();
      if (ids.length > 0) hold(table, await source.rows(table, ids));
    }
    const codes = descriptorOf(table).code ? codesIn(ledger, table, changes) : [];
    if (codes.length > 0) hold(table, await source.withCodes(table, codes));
  }
}

/** Counting a planogram's rows is the one costly read, so plain edits go without it. */
function planogramsThatMayGrow(ledger: Ledger, changes: Change[]): string[] {
  const ids = new Set<string>();
  for (const { table, rowId, op, payload } of changes) {
    const row = ledger.get(table, rowId);
    if (op === 'delete' || !isInsidePlanogram(table) || isLive(row)) continue;
    const id = ledger.enclosingId('planograms', table, { ...row, ...payload } as Row);
    if (id && ledger.get('planograms', id)) ids.add(id);
  }
  return [...ids];
}

/** Reads all that `applyPush` will ask about these pushes, in a number of calls that does not grow with them. */
export async function loadLedger(pushes: Push[], source: LedgerSource): Promise<Ledger> {
  const ledger = new Ledger();
  const changes = pushes.flatMap((push) => push.changes);

  const keys = receiptKeysOf(pushes);
  if (keys.length > 0) for (const receipt of await source.receipts(keys)) ledger.receipts.set(receipt.key, receipt);

  await loadRows(ledger, pushes, source);

  const growing = planogramsThatMayGrow(ledger, changes);
  if (growing.length > 0)
    for (const [id, size] of await source.planogramSizes(growing)) ledger.planogramSizes.set(id, size);
  return ledger;
}
