import type { AttachmentParentType, FixtureType } from './fields';
import type { TableName } from './tables';

export interface Reference {
  field: string;
  table: TableName;
}

/** What each row lives in: store → planogram → segment → fixture → position. */
export const PARENT_OF: Partial<Record<TableName, Reference>> = {
  planograms: { field: 'storeId', table: 'stores' },
  segments: { field: 'planogramId', table: 'planograms' },
  fixtures: { field: 'segmentId', table: 'segments' },
  positions: { field: 'fixtureId', table: 'fixtures' },
};

/** The one reference that is not to a parent. */
export const PRODUCT_OF_POSITION: Reference = { field: 'productId', table: 'products' };

/** An attachment outlives its parent, so this reference never blocks a delete. */
export const ATTACHMENT_PARENT_TABLES = {
  product: 'products',
  position: 'positions',
  fixture: 'fixtures',
  planogram: 'planograms',
} as const satisfies Record<AttachmentParentType, TableName>;

/** The rows that must be live for a row of `table` to be written. */
export function referencesOf(table: TableName): Reference[] {
  const parent = PARENT_OF[table];
  if (!parent) return [];
  return table === 'positions' ? [parent, PRODUCT_OF_POSITION] : [parent];
}

export function holdsPositions(type: FixtureType): boolean {
  return type !== 'obstruction' && type !== 'sign';
}
