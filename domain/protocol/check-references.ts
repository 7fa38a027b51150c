import {
  codeKeyOf,
  descriptorOf,
  holdsPositions,
  isLive,
  MAX_ROWS_PER_PLANOGRAM,
  referencesIn,
  type Row,
  type RowRef,
  type TableName,
} from '@/domain/rows';

import { isInsidePlanogram, type Ledger } from './ledger';
import { Rejection } from './rejection';

const MOST_PLANOGRAMS_NAMED = 10;

const STORE_DELETED = new Rejection('parent_deleted', 'Its store was deleted.');

function nounOf(table: TableName): string {
  return descriptorOf(table).noun;
}

/** A row that is only about another outlives that one's store, too. */
function isInDeletedStore(ledger: Ledger, table: TableName, row: Row): boolean {
  const storeId = descriptorOf(table).parent && ledger.enclosingId('stores', table, row);
  return !!storeId && ledger.get('stores', storeId)?.deleted === true;
}

function checkProductUnused(ledger: Ledger, productId: string): Rejection | null {
  const names = new Map<string, string>();
  for (const { table, row } of ledger.liveReferrers('products', productId)) {
    const planogram = ledger.get('planograms', ledger.enclosingId('planograms', table, row) ?? '');
    if (planogram && !isInDeletedStore(ledger, 'planograms', planogram)) names.set(planogram.id, planogram.name);
    if (names.size > MOST_PLANOGRAMS_NAMED) break;
  }
  if (names.size === 0) return null;
  const named = [...names.values()].sort().slice(0, MOST_PLANOGRAMS_NAMED);
  return new Rejection(
    'in_use',
    `This product is used in ${named.join(', ')}${names.size > named.length ? ' and more' : ''}.`,
  );
}

function checkEmpty(ledger: Ledger, table: TableName, id: string): Rejection | null {
  const [child] = ledger.liveReferrers(table, id);
  return child ? new Rejection('in_use', `This ${nounOf(table)} still holds a ${nounOf(child.table)}.`) : null;
}

function checkDelete(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  if (table === 'stores') return null;
  return table === 'products' ? checkProductUnused(ledger, row.id) : checkEmpty(ledger, table, row.id);
}

function checkParentsLive(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  for (const to of referencesIn(table, row)) {
    const parent = ledger.get(to.table, to.rowId);
    if (!parent) return new Rejection('parent_deleted', `Its ${nounOf(to.table)} is not on the server.`);
    if (parent.deleted) return new Rejection('parent_deleted', `Its ${nounOf(to.table)} was deleted.`);
  }
  return isInDeletedStore(ledger, table, row) ? STORE_DELETED : null;
}

/** Devices get rows by their store and planogram, and those of the old one would never learn of the move. */
function checkStaysPut(ledger: Ledger, table: TableName, before: Row | null, after: Row): Rejection | null {
  for (const around of ['planograms', 'stores'] as const) {
    const [from, to] = [before, after].map((row) => row && ledger.enclosingId(around, table, row));
    if (from && from !== to)
      return new Rejection('invalid', `A ${nounOf(table)} cannot move to another ${nounOf(around)}.`);
  }
  return null;
}

/** Call once the row's whole group is written: one that replaces a full planogram's rows may add before it deletes. */
export function checkRoom(ledger: Ledger, { table, rowId }: RowRef, before: Row | null): Rejection | null {
  const isAdded = isInsidePlanogram(table) && !isLive(before);
  const row = isAdded ? ledger.get(table, rowId) : null;
  const planogramId = row && ledger.enclosingId('planograms', table, row);
  if (!planogramId || (ledger.planogramSizes.get(planogramId) ?? 0) <= MAX_ROWS_PER_PLANOGRAM) return null;
  return new Rejection(
    'invalid',
    `A planogram holds at most ${MAX_ROWS_PER_PLANOGRAM} segments, fixtures and positions.`,
  );
}

/** Twins that are stored already can still be edited. */
function checkCodeFree(ledger: Ledger, table: TableName, before: Row | null, after: Row): Rejection | null {
  const keepsCode = isLive(before) && codeKeyOf(table, before) === codeKeyOf(table, after);
  if (keepsCode || !ledger.otherWithCodeOf(table, after)) return null;
  const code = 'upc' in after ? after.upc : (after as Row<'stores'>).code;
  return new Rejection('code_taken', `Another ${nounOf(table)} has the code ${code}.`);
}

function checkTableRule(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  if (table === 'fixtures' && !holdsPositions((row as Row<'fixtures'>).type)) return checkEmpty(ledger, table, row.id);
  if (table === 'positions') {
    const fixture = ledger.get('fixtures', (row as Row<'positions'>).fixtureId);
    if (fixture && !holdsPositions(fixture.type))
      return new Rejection('invalid', 'Obstructions and signs hold no products.');
  }
  return null;
}

/** Whether the rest of the workspace allows a row to become `after`. Nothing cascades, and geometry is not judged. */
export function checkReferences(ledger: Ledger, table: TableName, before: Row | null, after: Row): Rejection | null {
  if (before && isInDeletedStore(ledger, table, before)) return STORE_DELETED;
  if (after.deleted) return checkDelete(ledger, table, after);
  return (
    checkParentsLive(ledger, table, after) ??
    checkStaysPut(ledger, table, before, after) ??
    checkCodeFree(ledger, table, before, after) ??
    checkTableRule(ledger, table, after)
  );
}
