import type { Sql, SqlValue } from './sql.types';

/** A value for each column. An object is stored as its JSON, and a boolean as 0 or 1. */
export type SqlRecord = unknown[];

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** Inserts any number of records with one statement. A lone record, as from a tap, is bound without a detour. */
export class RecordInsert {
  private readonly one: string;
  private readonly many: string;

  constructor(table: string, columns: string[], ending = '') {
    // OR FAIL spares SQLite a journal for the statement; a failure takes back the whole transaction anyway.
    const insert = `INSERT OR FAIL INTO ${table} (${columns.join()})`;
    this.one = `${insert} VALUES (${columns.map(() => '?').join()}) ${ending}`;
    // The offset keeps the subquery apart, so that a record is turned into text once, not once for each column.
    this.many = `${insert} SELECT ${columns.map((_, at) => `value ->> '$[${at}]'`).join()}
      FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true ${ending}`;
  }

  async run(sql: Sql, records: SqlRecord[]): Promise<void> {
    if (records.length > 0) await sql.run(...this.statementFor(records));
  }

  /** For an `ending` that returns something. */
  async all<Result>(sql: Sql, records: SqlRecord[]): Promise<Result[]> {
    return records.length > 0 ? sql.all(...this.statementFor(records)) : [];
  }

  private statementFor(records: SqlRecord[]): [string, SqlValue[]] {
    const [first, second] = records;
    return first && !second ? [this.one, first.map(toSqlValue)] : [this.many, [JSON.stringify(records)]];
  }
}
