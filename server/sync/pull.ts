import { sql, type RawBuilder } from 'kysely';

import { pullRequest } from '@/domain/protocol/requests';
import { MAX_ROWS_IN_UNPAGED_PULL, type PullReply, type PullRequest } from '@/domain/protocol/wire';
import { mayUseStore, MEGABYTE, ROW_FORMAT, type User } from '@/domain/rows';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { isAnyOf } from '@/server/storage/bulk';
import { checkHead, timesOf } from '@/server/storage/heads';
import type { WorkspaceStorage } from '@/server/storage/rows';
import { EVERY_STORE } from '@/server/storage/save-rows';

import { isAssignedTo, withAssignedPlans } from './assigned';
import { JOINED_BODIES, PLACED_IDS, replyJson, withPlaced, type JoinedTables } from './tables-json';

const PAGE_BYTES = 8 * MEGABYTE;

export type Reader = Pick<User, 'storeIds'>;

interface Selection extends Pick<PullRequest, 'tables' | 'live'>, Reader {
  /** Null for all. */
  stores: string[] | null;
}

/** The stores whose rows a caller gets, or null for all. */
export function storesFor(reader: Reader, asked: string[] | undefined): string[] | null {
  return asked ? [...new Set(asked)].filter((id) => mayUseStore(reader, id)) : reader.storeIds;
}

/** The first selected rows after `since`. By store it reads only those stores, however many others have changed. */
function rowsAfter(
  workspace: WorkspaceStorage,
  selection: Selection,
  since: number,
  limit: number,
  columns = 'stamp',
): RawBuilder<unknown> {
  const { stores, tables, live, storeIds } = selection;
  const selected = sql`workspace_id = ${workspace.workspaceId} and stamp > ${since}
    ${tables ? sql`and ${isAnyOf(workspace, 'table_name', tables)}` : sql``} ${sql.raw(live ? 'and deleted = 0' : '')}
    ${storeIds ? sql`and (table_name <> 'publishedPlans' or ${isAssignedTo(workspace, storeIds)})` : sql``}`;
  const select = sql.raw(`select ${columns} from synced_rows`);
  const first = sql`order by stamp limit ${limit}`;
  if (!stores) return sql`${select} where ${selected} ${first}`;
  const places = [EVERY_STORE, ...stores];
  return workspace.engine === 'sqlite'
    ? sql`${select} indexed by rows_by_store where ${isAnyOf(workspace, 'store_id', places)} and ${selected} ${first}`
    : sql`select later.* from unnest(cast(${places} as text[])) as place, lateral (
        ${select} where store_id = place and ${selected} ${first}) as later ${first}`;
}

/** A page's rows. Some, such as visits, are far larger than others, so a page also ends after `PAGE_BYTES`. */
function pageRows(
  workspace: WorkspaceStorage,
  selection: Selection,
  since: number,
  limit: number | undefined,
): RawBuilder<unknown> {
  const sized = rowsAfter(
    workspace,
    selection,
    since,
    limit ?? MAX_ROWS_IN_UNPAGED_PULL,
    'stamp, octet_length(body) as size',
  );
  const stamps = sql`select stamp from (select stamp, sum(size) over (order by stamp) - size as ahead from (${sized}) as sized) as summed
    ${limit ? sql`where ahead < ${PAGE_BYTES}` : sql``}`;
  const isAmongThem = workspace.engine === 'sqlite' ? sql`in (${stamps})` : sql`= any(array(${stamps}))`;
  return sql`select table_name, stamp, product_id, body from synced_rows where workspace_id = ${workspace.workspaceId} and stamp ${isAmongThem}`;
}

async function countAfter(
  workspace: WorkspaceStorage,
  selection: Selection,
  since: number,
  most: number,
): Promise<number> {
  const later = rowsAfter(workspace, selection, since, most);
  const { rows } = await sql<{ count: number }>`select count(*) as count from (${later}) as later`.execute(
    workspace.db,
  );
  return rows[0]?.count ?? 0;
}

async function checkFitsOneReply(workspace: WorkspaceStorage, selection: Selection, since: number): Promise<void> {
  if ((await countAfter(workspace, selection, since, MAX_ROWS_IN_UNPAGED_PULL + 1)) <= MAX_ROWS_IN_UNPAGED_PULL) return;
  const message = `More than ${MAX_ROWS_IN_UNPAGED_PULL} rows have changed. Pull them in pages, with "limit".`;
  throw new RequestRefusal(400, 'limit_needed', message);
}

interface Page extends JoinedTables {
  count: number;
  bytes: number | null;
  last: number | null;
  newest: number;
  head: string;
  seen: string | null;
  placedIds?: string | null;
  /** The members of a JSON object. */
  counts?: string | null;
}

/** Selects the workspace's `newest` stamp and `head`, and as `seen` its head at the stamp of the caller's. */
export function vouching({ workspaceId }: WorkspaceStorage, head: string | undefined): RawBuilder<unknown> {
  return sql`(select stamp from workspaces where id = ${workspaceId}) as newest,
    (select head from workspaces where id = ${workspaceId}) as head,
    (select head from heads where workspace_id = ${workspaceId} and stamp = ${timesOf(head).stamp}) as seen`;
}

/** One statement, so the rows and the head that vouches for them come from one snapshot. */
async function readPage(
  workspace: WorkspaceStorage,
  selection: Selection,
  request: PullRequest,
  since: number,
): Promise<Page> {
  const counts = sql`, (select string_agg('"' || store_id || '":' || planograms, ',') from planogram_counts
    where workspace_id = ${workspace.workspaceId} and stamp > ${since}) as counts`;
  const hasCounts = request.stores && (request.tables?.includes('stores') ?? true);
  const { rows } = await sql<Page>`
    select ${JOINED_BODIES}, count(*) as count, sum(octet_length(body)) as bytes, max(stamp) as last, ${vouching(workspace, request.head)}
      ${request.placed ? sql`, ${PLACED_IDS}` : sql``} ${hasCounts ? counts : sql``}
    from (${pageRows(workspace, selection, since, request.limit)}) as page`.execute(workspace.db);
  return rows[0] as Page;
}

/** A `PullReply` as JSON. */
export async function pullJson(workspace: WorkspaceStorage, reader: Reader, query: unknown): Promise<string> {
  const request = parseInput(pullRequest, query);
  const { head, limit = MAX_ROWS_IN_UNPAGED_PULL } = request;
  const since = request.since ? Date.parse(request.since) : 0;
  const selection = { ...request, storeIds: reader.storeIds, stores: storesFor(reader, request.stores) };
  if (!request.limit) await checkFitsOneReply(workspace, selection, since);

  const page = await readPage(workspace, selection, request, since);
  if (page.seen !== head) await checkHead(workspace, head);

  const last = page.last ?? since;
  const isFirst = since === 0;
  const later =
    page.count < limit && (page.bytes ?? 0) < PAGE_BYTES
      ? 0
      : await countAfter(workspace, selection, last, isFirst ? Number.MAX_SAFE_INTEGER : 1);
  const denied = request.stores?.filter((id) => !mayUseStore(reader, id));
  const rest: Omit<PullReply, 'tables'> = {
    cursor: new Date(later > 0 ? last : Math.max(last, page.newest)).toISOString(),
    hasMore: later > 0,
    head: page.head,
    format: ROW_FORMAT,
    newest: new Date(page.newest).toISOString(),
    now: new Date(workspace.now()).toISOString(),
    remaining: isFirst ? later : undefined,
    planogramCounts: page.counts ? (JSON.parse(`{${page.counts}}`) as Record<string, number>) : undefined,
    denied: denied?.length ? denied : undefined,
  };
  const tables = reader.storeIds ? await withAssignedPlans(workspace, page) : page;
  return replyJson(await withPlaced(workspace, tables, page.placedIds ?? null), rest);
}
