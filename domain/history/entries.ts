import type { Fields, FieldValues, RowRef, StampedRow, TableName } from '@/domain/rows';

/** Accounts are nobody's edit, and publishing and visits are records in themselves. */
export const RECORDED_TABLES: ReadonlySet<TableName> = new Set([
  'settings',
  'stores',
  'products',
  'planograms',
  'segments',
  'fixtures',
  'positions',
  'highlightRules',
  'attachments',
] as const);

/** All of a row's own fields. No `before` means that it was added; no `after`, that it was deleted. */
export interface RecordedChange extends RowRef {
  before: FieldValues | null;
  after: FieldValues | null;
}

/** What one accepted action did in one planogram. */
export interface HistoryEntry {
  /** The stamp of its first row. */
  id: string;
  /** Null for the command line. */
  userId: string | null;
  editedAt: string;
  /** How many rows it changed, however few of them `changes` lists. */
  changeCount: number;
  changes: RecordedChange[];
}

export interface HistoryReply {
  entries: HistoryEntry[];
  /** To send as `before`, or null on the last page. */
  next: string | null;
}

export interface WholeAction {
  changes: RecordedChange[];
  /** Rows that only gave way to the changes. */
  madeRoom: RecordedChange[];
}

/** `GET /history/action`. A device may lack the tombstones that taking it back builds on, and their products. */
export interface ActionReply extends WholeAction {
  tables: { [T in TableName]?: StampedRow<T>[] };
}

export function valuesOf({ before, after }: RecordedChange): FieldValues {
  return after ?? before ?? {};
}

/** The products that a change's position showed, before or after it. */
export function productIdsOf({ table, before, after }: RecordedChange): string[] {
  if (table !== 'positions') return [];
  return [before, after].flatMap((values) => (values as Fields<'positions'> | null)?.productId ?? []);
}

const OUTERMOST_FIRST: TableName[] = ['planograms', 'segments', 'fixtures', 'positions'];

/** The changes that say most about an action: a deleted shelf tells more than the products that went with it. */
export function mostTelling(changes: RecordedChange[], most: number): RecordedChange[] {
  const rank = ({ table, before, after }: RecordedChange): number =>
    OUTERMOST_FIRST.indexOf(table) + (before && after ? OUTERMOST_FIRST.length : 0);
  return [...changes].sort((one, other) => rank(one) - rank(other)).slice(0, most);
}
