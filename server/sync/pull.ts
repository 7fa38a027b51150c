import { sql } from 'kysely';

import { pullRequest } from '@/domain/protocol/requests';
import { MAX_ROWS_IN_UNPAGED_PULL, type PullReply } from '@/domain/protocol/wire';
import { TABLE_NAMES, type TableName } from '@/domain/rows';
import { ApiError, parseInput } from '@/server/api-error';
import { checkHead, currentHead } from '@/server/storage/heads';
import type { Scope } from '@/server/storage/rows';

async function countAfter({ db, workspaceId }: Scope, stamp: number, most = Number.MAX_SAFE_INTEGER): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from (
      select 1 from synced_rows where workspace_id = ${workspaceId} and stamp > ${stamp} limit ${most}
    ) as later`.execute(db);
  return rows[0]?.count ?? 0;
}

async function checkFitsOneReply(scope: Scope, since: number): Promise<void> {
  if ((await countAfter(scope, since, MAX_ROWS_IN_UNPAGED_PULL + 1)) <= MAX_ROWS_IN_UNPAGED_PULL) return;
  const message = `More than ${MAX_ROWS_IN_UNPAGED_PULL} rows have changed. Pull them in pages, with "limit".`;
  throw new ApiError(400, 'limit_needed', message);
}

/** A `PullReply` as JSON, joined from the stored texts without parsing them. */
export async function pullJson(scope: Scope, query: unknown): Promise<string> {
  const request = parseInput(pullRequest, query);
  const since = request.since ? Date.parse(request.since) : 0;
  const limit = request.limit ?? MAX_ROWS_IN_UNPAGED_PULL;
  await checkHead(scope, request.head);
  if (!request.limit) await checkFitsOneReply(scope, since);

  // One statement, so one snapshot.
  const { rows } = await sql<{ table_name: TableName; stamp: number; body: string }>`
    select table_name, stamp, body from synced_rows
    where workspace_id = ${scope.workspaceId} and stamp > ${since}
    order by stamp limit ${limit + 1}`.execute(scope.db);
  const hasMore = rows.length > limit;
  if (hasMore) rows.pop();
  const cursor = rows.at(-1)?.stamp ?? since;

  const bodies = new Map(TABLE_NAMES.map((table) => [table, [] as string[]]));
  for (const row of rows) bodies.get(row.table_name)?.push(row.body);
  const tables = [...bodies].map(([table, texts]) => `"${table}":[${texts.join()}]`).join();

  const rest: Omit<PullReply, 'tables'> = {
    cursor: new Date(cursor).toISOString(),
    hasMore,
    // Read after the rows, so that it vouches for all of them.
    head: await currentHead(scope),
  };
  if (since === 0) rest.remaining = hasMore ? await countAfter(scope, cursor) : 0;
  return `{"tables":{${tables}},${JSON.stringify(rest).slice(1)}`;
}
