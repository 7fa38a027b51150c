import { descriptorOf, TABLE_NAMES } from '@/domain/rows';

import { selectRows } from './rows.queries';
import type { Sql, SqlDriver } from './sql.types';

/**
 * `doc` is the row that the user sees, as JSON; the other columns repeat what queries filter by.
 * `server` is NULL unless changes are pending. Then it holds the fields that, laid over `doc`, give the server's
 * version (JSON null if it has none).
 */
function rowTable(name: string, ...columns: string[]): string {
  return `CREATE TABLE ${name} (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt TEXT,
    deleted INTEGER NOT NULL,
    ${columns.map((column) => `${column} TEXT NOT NULL,`).join(' ')}
    server TEXT,
    doc TEXT NOT NULL
  );`;
}

/** Append only: a device may hold unsent work under any released version. */
export const MIGRATIONS = [
  `
  ${rowTable('users')}
  ${rowTable('stores', 'search')}
  ${rowTable('products', 'search')}
  ${rowTable('planograms', 'storeId')}
  ${rowTable('segments', 'planogramId')}
  ${rowTable('fixtures', 'segmentId')}
  ${rowTable('positions', 'fixtureId', 'productId')}
  ${rowTable('highlightRules')}
  ${rowTable('attachments', 'parentId')}
  CREATE INDEX products_by_search ON products (search) WHERE deleted = 0;
  CREATE INDEX planograms_by_store ON planograms (storeId);
  CREATE INDEX segments_by_planogram ON segments (planogramId);
  CREATE INDEX fixtures_by_segment ON fixtures (segmentId);
  CREATE INDEX positions_by_fixture ON positions (fixtureId);
  CREATE INDEX positions_by_product ON positions (productId);
  CREATE INDEX attachments_by_parent ON attachments (parentId);

  CREATE TABLE pendingChanges (
    seq INTEGER PRIMARY KEY,
    attempts INTEGER NOT NULL DEFAULT 0,
    action TEXT,
    change TEXT NOT NULL
  );
  CREATE TABLE conflicts (id TEXT PRIMARY KEY NOT NULL, entry TEXT NOT NULL);
  CREATE TABLE heldPages (seq INTEGER PRIMARY KEY, tables TEXT NOT NULL);
  CREATE TABLE checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), doc TEXT NOT NULL);
  `,
  'CREATE TABLE uploads (id TEXT PRIMARY KEY NOT NULL, doc TEXT NOT NULL)',
  '/* Changes no table. It keeps out earlier versions, which would take `server` for a whole row. */',
  // A device that has finished its download keeps all that it has. Any other begins again, by store.
  `
  ${rowTable('settings')}
  ${rowTable('publishedPlans')}
  ${rowTable('publishedLayouts')}
  ${rowTable('assignments', 'planId', 'storeId')}
  ${rowTable('visits', 'storeId')}
  ${rowTable('findings', 'visitId')}
  ${rowTable('verdicts', 'storeId')}
  CREATE INDEX assignments_by_store ON assignments (storeId);
  CREATE INDEX visits_by_store ON visits (storeId);
  CREATE INDEX findings_by_visit ON findings (visitId);
  CREATE INDEX verdicts_by_store ON verdicts (storeId);
  CREATE TABLE keptStores (id TEXT PRIMARY KEY NOT NULL, isChosen INTEGER NOT NULL, isListed INTEGER NOT NULL);
  CREATE TABLE wholePlanograms (id TEXT PRIMARY KEY NOT NULL);
  CREATE TABLE planogramCounts (id TEXT PRIMARY KEY NOT NULL, total INTEGER NOT NULL);

  DELETE FROM checkpoint WHERE NOT doc ->> '$.download.finished';
  ${['users', 'stores', 'products', 'planograms', 'segments', 'fixtures', 'positions', 'highlightRules', 'attachments']
    .map((table) => `DELETE FROM ${table} WHERE NOT EXISTS (SELECT 1 FROM checkpoint) AND server IS NULL;`)
    .join(' ')}
  INSERT INTO keptStores SELECT stores.id, 1, 1 FROM checkpoint, stores;
  INSERT INTO wholePlanograms SELECT planograms.id FROM checkpoint, planograms;
  INSERT INTO planogramCounts SELECT storeId, count(*) FROM planograms WHERE deleted = 0 GROUP BY storeId;
  UPDATE checkpoint SET doc = json_patch(doc, '{"download":null,"format":1,"owed":[],"isFirstDownload":false}');
  `,
];

/** A release may search and sort by other text than the one that stored the rows. */
async function renewSearchTexts(sql: Sql): Promise<void> {
  for (const table of TABLE_NAMES) {
    const { search } = descriptorOf(table);
    if (!search) continue;
    const texts = (await selectRows(sql, table, '')).map((row) => [row.id, search.of({ ...row })]);
    await sql.run(`UPDATE ${table} SET search = value ->> 1 FROM json_each(?) WHERE ${table}.id = value ->> 0`, [
      JSON.stringify(texts),
    ]);
  }
}

/** Returns the version that it found, which is 0 for a new database. */
export async function migrate(driver: SqlDriver, migrations: readonly string[] = MIGRATIONS): Promise<number> {
  const [stored] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error('The data on this device was saved by a newer version of the app. Update the app to open it.');
  }
  if (version === migrations.length) return version;
  await driver.exec(`BEGIN; ${migrations.slice(version).join(';')};`);
  await renewSearchTexts(driver);
  await driver.exec(`PRAGMA user_version = ${migrations.length}; COMMIT;`);
  return version;
}
