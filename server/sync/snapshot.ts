import { sql, type RawBuilder } from 'kysely';

import { groupBy } from '@/domain/group-by';
import { snapshotRequest } from '@/domain/protocol/requests';
import type { SnapshotReply } from '@/domain/protocol/wire';
import { ownerOf, readAncestry, ROW_FORMAT, rowKey, type Attachment, type Row } from '@/domain/rows';
import { parseInput } from '@/server/request-refusal';
import { isAnyOf } from '@/server/storage/bulk';
import { checkHead } from '@/server/storage/heads';
import { isOf, rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import { ON_DEMAND } from '@/server/storage/save-rows';

import { isAssignedTo } from './assigned';
import { vouching, type Reader } from './pull';
import { JOINED_BODIES, PLACED_IDS, replyJson, withPlaced, withRows, type JoinedTables } from './tables-json';

const MOST_ROWS = 5000;
/** A published layout is one row, and as large as a planogram. */
const FEWEST_ROWS_EACH = 200;

interface Snapshot extends JoinedTables {
  newest: number;
  head: string;
  seen: string | null;
  placedIds: string | null;
}

async function firstThatFit(workspace: WorkspaceStorage, ids: string[], limit: number): Promise<string[]> {
  if (ids.length < 2) return ids;
  const { rows } = await sql<{ id: string; size: number }>`
    select planogram_id as id, count(*) as size from synced_rows
    where ${isAnyOf(workspace, 'planogram_id', ids.slice(0, limit / FEWEST_ROWS_EACH + 1))} group by planogram_id`.execute(
    workspace.db,
  );
  const sizes = new Map(rows.map(({ id, size }) => [id, size]));
  let total = 0;
  return ids.filter((id, at) => (total += Math.max(FEWEST_ROWS_EACH, sizes.get(id) ?? 0)) <= limit || at === 0);
}

/** A row of these stores, or the layout of a plan that one of them is to set. */
function isOpenTo(workspace: WorkspaceStorage, storeIds: string[]): RawBuilder<unknown> {
  return sql`(${isAnyOf(workspace, 'store_id', storeIds)} or store_id = ${ON_DEMAND} and ${isAssignedTo(workspace, storeIds)})`;
}

/** A file outlives what it is attached to, and is found through that row's tombstone. */
async function withDeletedOwners(workspace: WorkspaceStorage, live: JoinedTables): Promise<JoinedTables> {
  let tables = live;
  const files = JSON.parse(`[${live.attachments ?? ''}]`) as Attachment[];
  const deleted = new Map<string, Row>();
  await readAncestry(
    files.flatMap((file) => ownerOf('attachments', file) ?? []),
    async (level) => {
      for (const [table, refs] of groupBy(level, (ref) => ref.table)) {
        const ids = refs.filter((ref) => !deleted.has(rowKey(ref))).map(({ rowId }) => rowId);
        const rows = (await rowsById(workspace, table, ids)).filter((row) => row.deleted);
        for (const row of rows) deleted.set(rowKey({ table, rowId: row.id }), row);
        tables = withRows(tables, table, rows);
      }
      return (ref) => deleted.get(rowKey(ref));
    },
  );
  return tables;
}

/** A `SnapshotReply` as JSON. It leaves out planograms that are unknown, or that the caller may not see. */
export async function snapshotJson(workspace: WorkspaceStorage, { storeIds }: Reader, query: unknown): Promise<string> {
  const { head, live, placed, limit = MOST_ROWS, ...request } = parseInput(snapshotRequest, query);
  const ids = await firstThatFit(workspace, request.ids, Math.min(limit, MOST_ROWS));
  const { rows } = await sql<Snapshot>`
    select ${JOINED_BODIES}, ${vouching(workspace, head)}, ${placed ? PLACED_IDS : sql`null as "placedIds"`}
    from synced_rows where ${isAnyOf(workspace, 'planogram_id', ids)} and ${isOf(workspace)}
      ${storeIds ? sql`and ${isOpenTo(workspace, storeIds)}` : sql``}
      ${sql.raw(live ? "and (deleted = 0 or table_name = 'planograms')" : '')}`.execute(workspace.db);
  const snapshot = rows[0] as Snapshot;
  if (snapshot.seen !== head) await checkHead(workspace, head);

  const tables = live ? await withDeletedOwners(workspace, snapshot) : snapshot;
  const rest: Omit<SnapshotReply, 'tables'> = {
    ids,
    head: snapshot.head,
    format: ROW_FORMAT,
    newest: new Date(snapshot.newest).toISOString(),
  };
  return replyJson(await withPlaced(workspace, tables, snapshot.placedIds), rest);
}
