import type { DeletedReply } from '@/domain/history/deletions';
import { productIdsOf, type ActionReply, type HistoryReply, type WholeAction } from '@/domain/history/entries';
import { rowKey, type LookUp, type RowRef } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { readStoredRows, writeServerRows } from '@/services/database/stored-rows.queries';
import type { HttpClient } from '@/services/http/http-client.service';
import { tablesWithRows } from '@/services/sync/save-tables.service';
import type { Workspace } from '@/services/workspace/workspace.service';

/** As many of an action's changes as its card tells. */
export const CHANGES_SHOWN = 3;

/** Asks for a reply that holds the list `listName`. */
export function getListing<Reply>(http: HttpClient, path: string, listName: string, query?: object): Promise<Reply> {
  return http.request({ method: 'GET', path, query, expects: (reply) => Array.isArray(reply[listName]) });
}

export function fetchHistory(http: HttpClient, planogramId: string, before?: string): Promise<HistoryReply> {
  return getListing(http, '/history', 'entries', { planogramId, before, changes: CHANGES_SHOWN });
}

export function fetchDeleted(http: HttpClient, before?: string): Promise<DeletedReply> {
  return getListing(http, '/history/deleted', 'items', { before });
}

/** Also stores the tombstones and products that the device lacks. Newer versions of what it has are left to the pull. */
export async function fetchAction(
  { http, database, engine }: Workspace,
  planogramId: string,
  id: string,
): Promise<WholeAction> {
  const { tables, ...action } = await getListing<ActionReply>(http, '/history/action', 'changes', { planogramId, id });
  await engine.sync();
  await database.write([], async (tx) => {
    for (const [table, rows] of tablesWithRows(tables)) {
      const held = await readStoredRows(
        tx,
        rows.map((row) => ({ table, rowId: row.id })),
      );
      const lacking = rows.filter((row) => !held.get(rowKey({ table, rowId: row.id }))?.visible);
      await writeServerRows(tx, table, lacking);
    }
  });
  return action;
}

/** The device's versions of an action's rows and products. */
export async function readRowsOf(database: LocalDatabase, { changes }: WholeAction): Promise<LookUp> {
  const products = changes.flatMap(productIdsOf).map((rowId): RowRef => ({ table: 'products', rowId }));
  const held = await database.read((sql) => readStoredRows(sql, [...changes, ...products]));
  return (ref) => held.get(rowKey(ref))?.visible;
}
