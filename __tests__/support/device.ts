import { added, removed, singleChange, updated, type ActionVerb, type RowChange } from '@/domain/editing/change-set';
import type { SyncApi } from '@/domain/protocol/wire';
import type { Role, Row, TableName } from '@/domain/rows';
import { selectConflictViews } from '@/services/conflicts/describe-conflict.service';
import { selectPendingActions } from '@/services/conflicts/summarise.service';
import type { DataChange } from '@/services/database/change-feed.service';
import { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { SqlDriver } from '@/services/database/sql.types';
import { SyncEngine } from '@/services/sync/sync-engine.service';

import { anId } from './ids';
import { MemoryServer, MemorySyncApi } from './memory-sync-api';
import { aStockedShelf } from './rows';
import { openNodeSqlite } from './sqlite';

export interface DeviceOptions {
  driver?: SqlDriver;
  now?: () => Date;
  rowsPerPage?: number;
}

/** The real store and engine on real SQLite. Nothing syncs until the test says so. */
export async function openDevice<Api extends SyncApi>(api: Api, userId: string, options: DeviceOptions = {}) {
  const { driver = openNodeSqlite(), now, rowsPerPage } = options;
  const database = await LocalDatabase.open({ driver, userId, newId: anId, now });
  const engine = new SyncEngine({ database, api, rowsPerPage });
  const announced: DataChange[] = [];
  database.subscribe((change) => announced.push(change));
  const row = async <T extends TableName>(table: T, id: string) =>
    (await database.read((sql) => findRow(sql, table, id))) as Row<T>;
  return {
    api,
    driver,
    database,
    engine,
    announced,
    row,
    sync: () => engine.sync(),
    state: () => engine.state.getState(),
    counts: () => [engine.state.getState().pending.total, engine.state.getState().conflicts.total],
    pending: () => database.read((sql) => selectPendingActions(sql, database.journal)),
    conflicts: () => database.read((sql) => selectConflictViews(sql, database)),
    add: <T extends TableName>(table: T, fresh: Row<T>) => database.commit(singleChange(added(table, fresh))),
    edit: async <T extends TableName>(table: T, id: string, patch: Partial<Row<T>>) =>
      database.commit(singleChange(updated(table, await row(table, id), patch))),
    remove: async (table: TableName, id: string) => database.commit(singleChange(removed(table, await row(table, id)))),
    /** One action of several rows, named after the last. */
    act(verb: ActionVerb, changes: RowChange[]) {
      const { table, id } = changes.at(-1) as RowChange;
      return database.commit({ action: { verb, table, rowId: id }, changes });
    },
    /** The app starts again on the same database, with nothing left in memory. */
    reopen: () => openDevice(api, userId, { ...options, driver }),
  };
}

/** A stand-in server with one stocked shelf, and two users whose devices have downloaded it. */
export async function twoDevices(options: DeviceOptions & { role?: Role } = {}) {
  const server = new MemoryServer();
  const shelf = aStockedShelf();
  const users = [
    server.addUser(options.role, 'me@example.com'),
    server.addUser('manager', 'colleague@example.com'),
  ] as const;
  server.seed(shelf.tables);
  const me = await openDevice(new MemorySyncApi(server, users[0]), users[0].id, options);
  const colleague = await openDevice(new MemorySyncApi(server, users[1]), users[1].id);
  await me.sync();
  await colleague.sync();
  return { server, me, colleague, ...shelf };
}
