import {
  contentOf,
  fieldValue,
  isLive,
  mergedIntoOf,
  type Position,
  type Product,
  type Row,
  type StampedRow,
  type TableName,
} from '@/domain/rows';

import type { Ledger } from './ledger';

/** The product that stands for `id`: itself, or the one that it was merged into. */
function survivorOf(ledger: Ledger, id: string): string {
  const keptId = mergedIntoOf(ledger.get('products', id));
  return keptId ? survivorOf(ledger, keptId) : id;
}

/** A code has one live product. One that is added with a taken code is stored as merged, and its positions follow. */
export function withoutTwins(ledger: Ledger, table: TableName, before: Row | null, row: Row): Row {
  if (row.deleted) return row;
  if (table === 'positions') {
    const productId = survivorOf(ledger, (row as Position).productId);
    return productId === (row as Position).productId ? row : ({ ...row, productId } as Position);
  }
  if (table !== 'products' || isLive(before)) return row;
  const kept = ledger.otherWithCodeOf(table, row);
  if (kept) return { ...row, deleted: true, mergedInto: kept.id } as Product;
  return 'mergedInto' in row ? ({ ...row, mergedInto: null } as Product) : row;
}

/** What a merged product says that the one kept in its place does not. How its code is written is no difference. */
export function unmergedFields(twin: Row, kept: Row): Record<string, unknown> {
  const { upc: _upc, ...content } = contentOf(twin);
  return Object.fromEntries(
    Object.entries(content).filter(([field, value]) => !!value && value !== fieldValue(kept, field)),
  );
}

/** The product that took the place of `row`, if that lost any of its values by it. */
export function differingTwin(ledger: Ledger, row: Row | null): StampedRow<'products'> | null {
  const kept = ledger.get('products', mergedIntoOf(row) ?? '');
  return row && kept && Object.keys(unmergedFields(row, kept)).length > 0 ? kept : null;
}
