import type { Sql, SqlValue } from './sql.types';

/** A value for each column. An object is stored as its JSON, and a boolean as 0 or 1. */
export type SqlRecord = unknown[];

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

// OR FAIL spares SQLite a journal for the statement; a failure takes back the whole transaction anyway.
const insertInto = (table: string, columns: string[]): string => `INSERT OR FAIL INTO ${table} (${columns.join()})`;

/** Inserts each item of a JSON list. `columns` gives each column's expression, in which the item is `value`. */
export function insertFromList(table: string, columns: [name: string, expression: string][], ending: string): string {
  const names = columns.map(([name]) => name);
  // The offset keeps the subquery apart, so that an item is turned into text once, not once for each column.
  return `${insertInto(table, names)} SELECT ${columns.map(([, expression]) => expression).join()}
    FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true ${ending}`;
}

/** Inserts any number of records with one statement. A lone record, as from a tap, is bound without a detour. */
export class RecordInsert {
  private readonly one: string;
  private readonly many: string;

  constructor(table: string, columns: string[], ending = '') {
    this.one = `${insertInto(table, columns)} VALUES (${columns.map(() => '?').join()}) ${ending}`;
    this.many = insertFromList(
      table,
      columns.map((name, at) => [name, `value ->> '$[${at}]'`]),
      ending,
    );
  }

  async run(sql: Sql, records: SqlRecord[]): Promise<void> {
    const [first, second] = records;
    if (first)
      await (second ? sql.run(this.many, [JSON.stringify(records)]) : sql.run(this.one, first.map(toSqlValue)));
  }
}
