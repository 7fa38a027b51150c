import {
  descriptorOf,
  fieldValue,
  holdsPositions,
  MAX_ROWS_PER_PLANOGRAM,
  referencesOf,
  type Row,
  type TableName,
} from '@/domain/rows';

import { isInsidePlanogram, type Ledger } from './ledger';
import { Rejection } from './rejection';

const MOST_PLANOGRAMS_NAMED = 10;

const STORE_DELETED = new Rejection('parent_deleted', 'Its store was deleted.');

function isInDeletedStore(ledger: Ledger, table: TableName, row: Row): boolean {
  const planogram = ledger.planogramOf(table, row);
  return planogram !== null && ledger.get('stores', planogram.storeId)?.deleted === true;
}

function checkProductUnused(ledger: Ledger, productId: string): Rejection | null {
  const names = new Map<string, string>();
  for (const { table, row } of ledger.liveReferrers('products', productId)) {
    const planogram = ledger.planogramOf(table, row);
    if (planogram && !isInDeletedStore(ledger, 'planograms', planogram)) names.set(planogram.id, planogram.name);
  }
  if (names.size === 0) return null;
  const named = [...names.values()].sort().slice(0, MOST_PLANOGRAMS_NAMED);
  const rest = names.size > named.length ? ` and ${names.size - named.length} more` : '';
  return new Rejection('in_use', `This product is used in ${named.join(', ')}${rest}.`);
}

function checkEmpty(ledger: Ledger, table: TableName, id: string): Rejection | null {
  const [child] = ledger.liveReferrers(table, id);
  return child
    ? new Rejection('in_use', `This ${descriptorOf(table).noun} still holds a ${descriptorOf(child.table).noun}.`)
    : null;
}

function checkDelete(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  if (table === 'stores') return null;
  return table === 'products' ? checkProductUnused(ledger, row.id) : checkEmpty(ledger, table, row.id);
}

function checkParentsLive(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  for (const to of referencesOf(table)) {
    const parent = ledger.get(to.table, fieldValue(row, to.field) as string);
    if (!parent) return new Rejection('parent_deleted', `Its ${descriptorOf(to.table).noun} is not on the server.`);
    if (parent.deleted) return new Rejection('parent_deleted', `Its ${descriptorOf(to.table).noun} was deleted.`);
  }
  return isInDeletedStore(ledger, table, row) ? STORE_DELETED : null;
}

function checkRoom(ledger: Ledger, table: TableName, before: Row | null, after: Row): Rejection | null {
  const planogram = isInsidePlanogram(table) ? ledger.planogramOf(table, after) : null;
  if (!planogram) return null;
  if (before && !before.deleted) {
    if (ledger.planogramOf(table, before)?.id === planogram.id) return null;
    // It would carry its contents past the size limit uncounted.
    if (table !== 'positions')
      return new Rejection('invalid', `A ${descriptorOf(table).noun} cannot move to another planogram.`);
  }
  if ((ledger.planogramSizes.get(planogram.id) ?? 0) < MAX_ROWS_PER_PLANOGRAM) return null;
  return new Rejection(
    'invalid',
    `A planogram holds at most ${MAX_ROWS_PER_PLANOGRAM} segments, fixtures and positions.`,
  );
}

function checkTableRule(ledger: Ledger, table: TableName, row: Row): Rejection | null {
  if (table === 'stores') {
    const { code } = row as Row<'stores'>;
    const taken = ledger.liveStoresWithCode(code).some((other) => other.row.id !== row.id);
    return taken ? new Rejection('code_taken', `Another store has the code ${code}.`) : null;
  }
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
    checkTableRule(ledger, table, after) ??
    checkRoom(ledger, table, before, after)
  );
}
