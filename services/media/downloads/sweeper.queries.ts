import type { Sql } from '@/services/database/sql.types';

async function selectIdsAmong(sql: Sql, ids: string[], condition: string, ...params: string[]): Promise<string[]> {
  const found = await sql.all<{ id: string }>(
    `SELECT id FROM attachments WHERE id IN (SELECT value FROM json_each(?)) AND ${condition}`,
    [JSON.stringify(ids), ...params],
  );
  return found.map(({ id }) => id);
}

/** Those of `ids` that have a row on this device, live or not. */
export function selectKnownIds(sql: Sql, ids: string[]): Promise<string[]> {
  return selectIdsAmong(sql, ids, 'true');
}

/** Those of `ids` that the server has deleted. One whose delete is still queued may yet be refused. */
export function selectDeletedIds(sql: Sql, ids: string[]): Promise<string[]> {
  return selectIdsAmong(sql, ids, 'deleted = 1 AND server IS NULL');
}

/** Those of `ids` that are shelf photos or videos, and that the server has held since before `stamp`. */
export function selectOldFootageIds(sql: Sql, ids: string[], stamp: string): Promise<string[]> {
  const isFootage = `doc ->> 'kind' <> 'document' AND doc ->> 'parentType' <> 'product'`;
  return selectIdsAmong(sql, ids, `updatedAt < ? AND ${isFootage}`, stamp);
}
