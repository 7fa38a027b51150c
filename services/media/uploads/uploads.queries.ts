import {
  ancestryOf,
  ATTACHMENT_PARENT_TABLES,
  isLive,
  mergedIntoOf,
  readAncestry,
  rowKey,
  type Attachment,
  type LookUp,
  type RowRef,
} from '@/domain/rows';
import { selectDocs, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { readStoredRows, type StoredRow } from '@/services/database/stored-rows.queries';
import type { Parent, ParentState, Upload } from '@/services/media/media.types';

const MOST_MERGES = 10;

/** Oldest first. */
export function selectUploads(sql: Sql): Promise<Upload[]> {
  return selectDocs(sql, 'SELECT doc FROM uploads ORDER BY rowid LIMIT -1');
}

export function upsertUpload(sql: Sql, { attachment, planogramId, tried, failures, failure }: Upload): Promise<void> {
  return sql.run('INSERT INTO uploads (id, doc) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET doc = excluded.doc', [
    attachment.id,
    JSON.stringify({ attachment, planogramId, tried, failures, failure }),
  ]);
}

export function deleteUploads(sql: Sql, ids: string[]): Promise<void> {
  return sql.run('DELETE FROM uploads WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** The live files that the server took from this user after `stamp`. */
export function selectSentAfter(sql: Sql, userId: string, stamp: string): Promise<Attachment[]> {
  return selectRows(sql, 'attachments', `WHERE deleted = 0 AND updatedAt > ? AND doc ->> 'createdBy' = ?`, [
    stamp,
    userId,
  ]);
}

/** A random choice of those of `ids` that the server would take from this user again: their own, or a manager's any. */
export function selectMendable(sql: Sql, ids: string[], userId: string, limit: number): Promise<Attachment[]> {
  return selectRows(
    sql,
    'attachments',
    `WHERE id IN (
      SELECT id FROM attachments WHERE id IN (SELECT value FROM json_each(?)) AND deleted = 0
        AND (doc ->> 'createdBy' = ? OR (SELECT doc ->> 'role' FROM users WHERE id = ?) = 'manager')
      ORDER BY random() LIMIT ?
    )`,
    [JSON.stringify(ids), userId, userId, limit],
  );
}

export function parentRef({ parentType, parentId }: Parent): RowRef {
  return { table: ATTACHMENT_PARENT_TABLES[parentType], rowId: parentId };
}

/** The server gives the files of a merged product to the twin that took its place. */
async function followMerges(
  refs: RowRef[],
  read: (refs: RowRef[]) => Promise<LookUp>,
  hops = MOST_MERGES,
): Promise<RowRef[]> {
  const rowOf = await read(refs);
  const twins = refs.map((ref) => {
    const twinId = mergedIntoOf(rowOf(ref) ?? null);
    return twinId ? { ...ref, rowId: twinId } : ref;
  });
  return hops > 0 && twins.some((twin, at) => twin !== refs[at]) ? followMerges(twins, read, hops - 1) : refs;
}

/** Judges each parent with all that it lies in, up to its store. `consulted` has the keys of the rows that decided. */
export async function selectParentStates(
  sql: Sql,
  parents: Parent[],
): Promise<{ states: ParentState[]; consulted: Set<string> }> {
  const rows = new Map<string, StoredRow>();
  const visible: LookUp = (ref) => rows.get(rowKey(ref))?.visible;
  const read = async (refs: RowRef[]): Promise<LookUp> => {
    for (const [key, row] of await readStoredRows(sql, refs)) rows.set(key, row);
    return visible;
  };
  const takers = await followMerges(parents.map(parentRef), read);
  await readAncestry(takers, (level) => read(level.filter((ref) => !rows.has(rowKey(ref)))));
  const states = takers.map((taker): ParentState => {
    const ancestry = ancestryOf(taker, visible).map((ref) => rows.get(rowKey(ref)));
    if (!ancestry.every((row) => isLive(row?.visible))) return 'gone';
    return ancestry.every((row) => isLive(row?.server)) ? 'ready' : 'waiting';
  });
  return { states, consulted: new Set(rows.keys()) };
}
