import {
  byTable,
  descriptorOf,
  fieldValue,
  referencesOf,
  type FieldValues,
  type Row,
  type TableName,
} from '@/domain/rows';

import { insertFromList, RecordInsert, type SqlRecord } from './record-insert';

/** The columns that a table's indexes are built on, each with how a row gives its value. */
type IndexedColumns = Record<string, (row: Row) => unknown>;

function indexedColumnsOf(table: TableName): IndexedColumns {
  const { subject, search } = descriptorOf(table);
  const references = [...referencesOf(table), ...(subject ? [subject] : [])];
  return {
    deleted: (row) => row.deleted,
    ...(search && { search: (row) => search.of(row as object as FieldValues) }),
    ...Object.fromEntries(references.map(({ field }) => [field, (row: Row) => fieldValue(row, field)])),
  };
}

/** The fields in which the server's version differs. A whole copy would split the row's page on its first edit. */
function beneath(row: Row, server: Row | null): object | 'null' {
  if (!server) return 'null';
  const differing = Object.keys(row).filter((field) => fieldValue(row, field) !== fieldValue(server, field));
  return Object.fromEntries(differing.map((field) => [field, fieldValue(server, field) ?? null]));
}

/** The ways to write a table's rows. */
class RowUpsert {
  readonly always: RecordInsert;
  /** Takes a `toList`. */
  readonly ifNewer: string;
  /** SQLite rewrites the index pages of every column that is set, changed or not, and most edits move nothing. */
  readonly leavingIndexes: RecordInsert;
  private readonly indexed: IndexedColumns[string][];

  private readonly searchOf?: IndexedColumns[string];

  constructor(table: TableName) {
    const indexed = indexedColumnsOf(table);
    this.indexed = Object.values(indexed);
    this.searchOf = indexed.search;
    const content = ['updatedAt', 'doc', 'server'];
    const all = [...content, ...Object.keys(indexed)];
    const setting = (changed: string[]): string =>
      `ON CONFLICT (id) DO UPDATE SET ${changed.map((column) => `${column} = excluded.${column}`).join()}`;
    this.always = new RecordInsert(table, ['id', ...all], setting(all));
    this.leavingIndexes = new RecordInsert(table, ['id', ...all], setting(content));

    const row = this.searchOf ? '$[0]' : '$';
    const special: Record<string, string> = {
      doc: this.searchOf ? `value -> '${row}'` : 'value',
      server: 'NULL',
      search: `value ->> '$[1]'`,
    };
    this.ifNewer = insertFromList(
      table,
      ['id', ...all].map((column) => [column, special[column] ?? `value ->> '${row}.${column}'`]),
      `${setting(all)} WHERE excluded.updatedAt > updatedAt`,
    );
  }

  /** The server's rows go in as they came, since a download is spent mostly on making and reading this text. */
  toList(rows: Row[]): string {
    const { searchOf } = this;
    return JSON.stringify(searchOf ? rows.map((row) => [row, searchOf(row)]) : rows);
  }

  /** `server` is the version beneath the row's pending changes, or the row itself if it has none. */
  toRecord(row: Row, server: Row | null): SqlRecord {
    const record: SqlRecord = [row.id, row.updatedAt, row, server === row ? null : beneath(row, server)];
    for (const valueOf of this.indexed) record.push(valueOf(row));
    return record;
  }

  indexesAlike(one: Row, other: Row): boolean {
    return this.indexed.every((valueOf) => valueOf(one) === valueOf(other));
  }
}

export const UPSERTS = byTable((table) => new RowUpsert(table));
