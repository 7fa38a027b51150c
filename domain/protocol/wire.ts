import { MEGABYTE, type Attachment, type StampedRow, type TableName } from '@/domain/rows';

export const MAX_CHANGES_PER_PUSH = 20_000;
export const MAX_PUSH_BYTES = 16 * MEGABYTE;
export const MAX_PULL_LIMIT = 20_000;
export const MAX_ROWS_IN_UNPAGED_PULL = 200_000;
export const MAX_PLANOGRAMS_PER_SNAPSHOT = 50;
export const WAIT_MS = 10_000;

/** Every path that the server answers itself; any other belongs to the browser app. */
export const API_PREFIXES = [
  '/auth/',
  '/sync/',
  '/attachments',
  '/users',
  '/catalogue/',
  '/history',
  '/reports/',
  '/health',
];

export interface Credentials {
  email: string;
  password: string;
}

export interface LoginReply {
  token: string;
  user: StampedRow<'users'>;
}

export interface PullRequest {
  since?: string;
  limit?: number;
  head?: string;
  /** Narrows the rows that lie in a store to these stores. */
  stores?: string[];
  tables?: TableName[];
  /** Leaves out tombstones. */
  live?: boolean;
  /** Adds the products that the page's positions place. */
  placed?: boolean;
}

export interface SnapshotRequest extends Pick<PullRequest, 'head' | 'live' | 'placed' | 'limit'> {
  /** Of planograms, or of published layouts. */
  ids: string[];
}

export type WaitRequest = Pick<PullRequest, 'since' | 'stores'>;

/** What every sync reply says of the server. A server of format 1 sends only the head. */
export interface ServerState {
  head: string;
  /** Its `ROW_FORMAT`. */
  format?: number;
}

export type PulledTables = { [T in TableName]: StampedRow<T>[] };

export interface PullReply extends ServerState {
  tables: PulledTables;
  /** To send as the next `since`: the last stamp in this page, or the workspace's if no page follows. */
  cursor: string;
  hasMore: boolean;
  /** How many rows follow this page. Sent with a first page, for its progress. */
  remaining?: number;
  /** The workspace's stamp, and the time, as the page was read. */
  newest?: string;
  now?: string;
  /** For a pull by stores: the counts that have changed, by store, and the stores that the caller may not use. */
  planogramCounts?: Record<string, number>;
  denied?: string[];
}

/** Whole planograms, as they were at the stamp `newest`. */
export interface SnapshotReply extends ServerState {
  tables: PulledTables;
  /** Those of the request's ids that it answers: the first, and as many more as fit in `limit` rows. */
  ids: string[];
  newest: string;
}

export interface Change {
  /** Makes a repeat harmless: the server answers it from its receipt. */
  id?: string;
  table: TableName;
  rowId: string;
  op: 'upsert' | 'delete';
  payload: Record<string, unknown> | null;
  baseUpdatedAt: string | null;
  /** The previous queued change of this row, whose stamp is then the base. */
  after?: string;
  /** Consecutive changes that share it apply together or not at all. */
  groupId?: string;
  /** When the user made it, by the clock that gives the push's `sentAt`. */
  editedAt?: string;
  /** Marks a change that only makes room. It holds what the payload's fields were, and the row's parent. */
  incidental?: Record<string, unknown>;
  /** Where it would be `stale`, `parent_deleted` or `in_use`, it is `ok` and writes nothing. */
  optional?: boolean;
  /** The stamp of the version, lost in a restore, that this change brings back. */
  broughtBack?: string;
  /** That version's `seal`, if it has one. */
  seal?: string;
}

export interface PushRequest {
  changes: Change[];
  head?: string;
  sentAt?: string;
  /** Allows a result to give `set` in place of `row`. */
  brief?: boolean;
}

export type ConflictReason =
  'stale' | 'chain' | 'group' | 'parent_deleted' | 'in_use' | 'code_taken' | 'invalid' | 'forbidden';

export interface ChangeResult {
  id: string | null;
  status: 'ok' | 'conflict';
  /** The server's row, or null if it has none that the caller may see. Absent if it is very large. */
  row?: StampedRow | null;
  /** What makes the server's row of the change's base with its payload on top. */
  set?: Record<string, unknown> & { updatedAt: string };
  /** On a change that found its values set already, and on those chained to it: that version, and those fields. */
  agreed?: { stamp: string; fields: string[] };
  /** The product that was kept in place of this one, if their values differ. */
  twin?: StampedRow<'products'>;
  reason?: ConflictReason;
  message?: string;
}

export interface PushReply extends ServerState {
  results: ChangeResult[];
  /** If the push wrote rows: they are all that a pull from `since` would bring up to `cursor`. */
  covers?: { since: string; cursor: string };
}

export interface WaitReply {
  changed: boolean;
}

/** `GET /catalogue/uses/:productId`: the first planograms that place a product. */
export interface ProductUsesReply {
  uses: { planogramId: string; planogramName: string; storeId: string; storeName: string }[];
  hasMore: boolean;
}

export interface UploadReply {
  remoteId: string;
  row: Attachment & { updatedAt: string };
}

export interface UserReply {
  user: StampedRow<'users'>;
}

export interface ErrorReply {
  error: string;
  message: string;
  /** With the error `restored`: the newest stamp that the server and the caller still share. */
  upTo?: string;
}

export interface SyncApi {
  login(credentials: Credentials): Promise<LoginReply>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
  snapshot(request: SnapshotRequest, signal?: AbortSignal): Promise<SnapshotReply>;
  wait(request: WaitRequest, signal: AbortSignal): Promise<WaitReply>;
}
