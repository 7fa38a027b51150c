import {
  fieldValue,
  foldForSearch,
  gtinKey,
  referencesOf,
  TABLE_NAMES,
  type Product,
  type Row,
  type Store,
  type TableName,
} from '@/domain/rows';

/** The columns that a table's indexes are built on, each with how a row gives its value. */
type IndexedColumns = Record<string, (row: Row) => unknown>;

function storeSearch({ name, code }: Store): string {
  return foldForSearch(`${name}\n${code}`);
}

function productSearch({ name, brand, category, upc }: Product): string {
  // An imported product whose UPC stands in for its name has only its category to be found by. The key comes last.
  return foldForSearch(`${name}\n${brand}\n${name === upc ? category : ''}\n${gtinKey(upc)}`);
}

function indexedColumnsOf(table: TableName): IndexedColumns {
  const deleted = (row: Row): boolean => row.deleted;
  if (table === 'stores') return { deleted, search: (row) => storeSearch(row as Store) };
  if (table === 'products') return { deleted, search: (row) => productSearch(row as Product) };
  const references = table === 'attachments' ? ['parentId'] : referencesOf(table).map(({ field }) => field);
  return { deleted, ...Object.fromEntries(references.map((field) => [field, (row: Row) => fieldValue(row, field)])) };
}

/** Writes a table's rows with one statement, whose parameter is a JSON list of `toRecord`s. */
class RowUpsert {
  readonly always: string;
  readonly ifNewer: string;
  /** SQLite rewrites the index pages of every column that is set, changed or not, and most edits move nothing. */
  readonly leavingIndexes: string;
  private readonly indexed: IndexedColumns[string][];

  constructor(table: TableName) {
    const indexed = indexedColumnsOf(table);
    this.indexed = Object.values(indexed);
    const columns = ['id', 'updatedAt', 'doc', 'server', ...Object.keys(indexed)];
    // OR FAIL spares SQLite a journal for the statement; a failure takes back the whole transaction anyway.
    // The offset keeps the subquery apart, so that a record is turned into text once, not once for each column.
    const setting = (changed: string[]): string => `
      INSERT OR FAIL INTO ${table} (${columns.join()}) SELECT ${columns.map((_, at) => `value ->> '$[${at}]'`).join()}
      FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${changed.map((column) => `${column} = excluded.${column}`).join()}`;
    this.always = setting(columns.slice(1));
    this.ifNewer = `${this.always} WHERE excluded.updatedAt > updatedAt`;
    this.leavingIndexes = setting(['updatedAt', 'doc', 'server']);
  }

  /** `server` is the version beneath the row's pending changes, or the row itself if it has none. */
  toRecord(row: Row, server: Row | null = row): unknown[] {
    const record: unknown[] = [row.id, row.updatedAt, row, server === row ? null : (server ?? 'null')];
    for (const valueOf of this.indexed) record.push(valueOf(row));
    return record;
  }

  indexesAlike(one: Row, other: Row): boolean {
    return this.indexed.every((valueOf) => valueOf(one) === valueOf(other));
  }
}

export const UPSERTS = Object.fromEntries(TABLE_NAMES.map((table) => [table, new RowUpsert(table)])) as Record<
  TableName,
  RowUpsert
>;
