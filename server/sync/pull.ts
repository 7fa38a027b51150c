import { sql } from 'kysely';

import { pullRequest } from '@/domain/protocol/requests';
import { MAX_ROWS_IN_UNPAGED_PULL, type PullReply } from '@/domain/protocol/wire';
import { TABLE_NAMES, type TableName } from '@/domain/rows';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import { checkHead, timesOf } from '@/server/storage/heads';
import type { WorkspaceStorage } from '@/server/storage/rows';

async function countAfter(
  { db, workspaceId }: WorkspaceStorage,
  stamp: number,
  most = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from (
      select 1 from synced_rows where workspace_id = ${workspaceId} and stamp > ${stamp} limit ${most}
    ) as later`.execute(db);
  return rows[0]?.count ?? 0;
}

async function checkFitsOneReply(workspace: WorkspaceStorage, since: number): Promise<void> {
  if ((await countAfter(workspace, since, MAX_ROWS_IN_UNPAGED_PULL + 1)) <= MAX_ROWS_IN_UNPAGED_PULL) return;
  const message = `More than ${MAX_ROWS_IN_UNPAGED_PULL} rows have changed. Pull them in pages, with "limit".`;
  throw new RequestRefusal(400, 'limit_needed', message);
}

type Page = Record<TableName, string | null> & {
  count: number;
  last: number | null;
  head: string;
  seen: string | null;
};

const JOINED_BODIES = sql.raw(
  TABLE_NAMES.map((table) => `string_agg(body, ',') filter (where table_name = '${table}') as "${table}"`).join(),
);

/** One statement, so the rows and the head that vouches for them come from one snapshot. */
async function readPage(
  { db, workspaceId }: WorkspaceStorage,
  since: number,
  limit: number,
  seenStamp: number,
): Promise<Page> {
  const { rows } = await sql<Page>`
    select ${JOINED_BODIES}, count(*) as count, max(stamp) as last,
      (select head from workspaces where id = ${workspaceId}) as head,
      (select head from heads where workspace_id = ${workspaceId} and stamp = ${seenStamp}) as seen
    from (
      select table_name, stamp, body from synced_rows
      where workspace_id = ${workspaceId} and stamp > ${since} order by stamp limit ${limit}
    ) as page`.execute(db);
  return rows[0] as Page;
}

/** One curly quote would make a device decode the whole page the slow way, and hold it at two bytes a character. */
function escapedToAscii(json: string): string {
  return json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** A `PullReply` as JSON, which the database joins from the stored texts. No row is parsed. */
export async function pullJson(workspace: WorkspaceStorage, query: unknown): Promise<string> {
  const { head, limit, ...request } = parseInput(pullRequest, query);
  const since = request.since ? Date.parse(request.since) : 0;
  if (!limit) await checkFitsOneReply(workspace, since);

  const pageSize = limit ?? MAX_ROWS_IN_UNPAGED_PULL;
  const page = await readPage(workspace, since, pageSize, timesOf(head).stamp);
  if (page.seen !== head) await checkHead(workspace, head);

  const cursor = page.last ?? since;
  const isFirst = since === 0;
  const later = page.count < pageSize ? 0 : await countAfter(workspace, cursor, isFirst ? undefined : 1);
  const rest: Omit<PullReply, 'tables'> = {
    cursor: new Date(cursor).toISOString(),
    hasMore: later > 0,
    head: page.head,
    remaining: isFirst ? later : undefined,
  };
  const tables = TABLE_NAMES.map((table) => `"${table}":[${escapedToAscii(page[table] ?? '')}]`).join();
  return `{"tables":{${tables}},${JSON.stringify(rest).slice(1)}`;
}
