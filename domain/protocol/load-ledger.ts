import {
  fieldValue,
  holdsPositions,
  descriptorOf,
  referencesOf,
  TABLE_NAMES,
  type Actor,
  type FixtureType,
  type Reference,
  type StampedRow,
  type TableName,
} from '@/domain/rows';
import { id as idSchema } from '@/domain/rows/values';

import { isInsidePlanogram, Ledger, receiptKey, type Receipt } from './ledger';
import type { Change } from './wire';

/** One workspace's stored state, read in batches. No method is called with an empty list. */
export interface LedgerSource {
  receipts(keys: string[]): Promise<Receipt[]>;
  /** Tombstones included. */
  rows(table: TableName, ids: string[]): Promise<StampedRow[]>;
  /** The live rows of `table` whose `reference.field` is one of `ids`. */
  liveReferrers(table: TableName, reference: Reference, ids: string[]): Promise<StampedRow[]>;
  liveStores(): Promise<StampedRow[]>;
  /** How many live segments, fixtures and positions each planogram holds. */
  planogramSizes(ids: string[]): Promise<Map<string, number>>;
}

export interface Push {
  actor: Actor;
  changes: Change[];
}

const CHILDREN_FIRST = [...TABLE_NAMES].reverse();

function idIn(payload: Change['payload'], field: string): string | undefined {
  const value = payload?.[field];
  return value === undefined ? undefined : idSchema.safeParse(value).data;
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

/** Goes from children to parents, so that each table is read once and names what to read of the next. */
async function loadRows(ledger: Ledger, changes: Change[], source: LedgerSource): Promise<void> {
  const wanted = new Map(TABLE_NAMES.map((table) => [table, new Set<string>()]));
  const hold = (table: TableName, rows: StampedRow[]): void => {
    const references = referencesOf(table);
    for (const row of rows) {
      ledger.hold({ table, row });
      for (const to of references) wanted.get(to.table)?.add(fieldValue(row, to.field) as string);
    }
  };

  for (const { table, rowId, payload } of changes) {
    wanted.get(table)?.add(rowId);
    for (const to of referencesOf(table)) {
      const id = idIn(payload, to.field);
      if (id) wanted.get(to.table)?.add(id);
    }
  }

  const emptied = changes.filter(mustBeUnreferenced);
  for (const table of CHILDREN_FIRST) {
    for (const to of referencesOf(table)) {
      const ids = emptied.filter((change) => change.table === to.table).map((change) => change.rowId);
      if (ids.length > 0) hold(table, await source.liveReferrers(table, to, ids));
    }
    const ids = [...(wanted.get(table) ?? [])].filter((id) => !ledger.get(table, id));
    if (ids.length > 0) hold(table, await source.rows(table, ids));
  }

  if (changes.some(({ table, op }) => table === 'stores' && op === 'upsert')) hold('stores', await source.liveStores());
}

/** Counting a planogram's rows is the one costly read, so plain edits go without it. */
function planogramsThatMayGrow(ledger: Ledger, changes: Change[]): string[] {
  const ids = new Set<string>();
  for (const { table, rowId, op, payload } of changes) {
    const to = descriptorOf(table).parent;
    if (op === 'delete' || !to || !isInsidePlanogram(table)) continue;
    const row = ledger.get(table, rowId);
    const oldParentId = row ? (fieldValue(row, to.field) as string) : undefined;
    const parentId = idIn(payload, to.field) ?? oldParentId;
    if (!parentId || (parentId === oldParentId && !row?.deleted)) continue;
    const parent = ledger.get(to.table, parentId);
    const planogram = parent && ledger.planogramOf(to.table, parent);
    if (planogram) ids.add(planogram.id);
  }
  return [...ids];
}

/** Reads all that `applyPush` will ask about these pushes, in a number of calls that does not grow with them. */
export async function loadLedger(pushes: Push[], source: LedgerSource): Promise<Ledger> {
  const ledger = new Ledger();
  const changes = pushes.flatMap((push) => push.changes);

  const keys = receiptKeysOf(pushes);
  if (keys.length > 0) for (const receipt of await source.receipts(keys)) ledger.receipts.set(receipt.key, receipt);

  await loadRows(ledger, changes, source);

  const growing = planogramsThatMayGrow(ledger, changes);
  if (growing.length > 0)
    for (const [id, size] of await source.planogramSizes(growing)) ledger.planogramSizes.set(id, size);
  return ledger;
}
