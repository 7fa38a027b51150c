import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Schema } from './schema';
import type { Storage } from './storage';

const RECORDS_PER_STATEMENT = 5000;

const INTEGER_COLUMNS = new Set([
  'stamp',
  'deleted',
  'wrote',
  'committed_at',
  'used_at',
  'tried_at',
  'row_format',
  'planograms',
]);

/** `column in (…)` with the list as one parameter, however long it is. */
export function isAnyOf({ engine }: Storage, column: string, values: string[]): RawBuilder<SqlBool> {
  return engine === 'postgres'
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts records, each a list in the order of `columns`. An object in a record is stored as its JSON. */
export async function insertMany(
  { db, engine }: Storage,
  into: { table: keyof Schema; columns: readonly string[]; onConflict?: string },
  records: readonly unknown[][],
): Promise<void> {
  const values = into.columns.map((column, at) =>
    INTEGER_COLUMNS.has(column) ? `cast(value ->> ${at} as bigint)` : `value ->> ${at}`,
  );
  const elements = engine === 'postgres' ? 'json_array_elements' : 'jsonb_each';
  const insert = sql.raw(`insert into ${into.table} (${into.columns.join()}) select ${values.join()} from ${elements}`);
  // Without a where clause, SQLite reads "on conflict" as the start of a join.
  const ending = sql.raw(`where true ${into.onConflict ?? ''}`);
  for (let from = 0; from < records.length; from += RECORDS_PER_STATEMENT) {
    await sql`${insert}(${JSON.stringify(records.slice(from, from + RECORDS_PER_STATEMENT))}) ${ending}`.execute(db);
  }
}
