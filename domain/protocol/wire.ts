import { MEGABYTE, type Attachment, type Role, type StampedRow, type TableName } from '@/domain/rows';

export const MAX_CHANGES_PER_PUSH = 20_000;
export const MAX_PUSH_BYTES = 16 * MEGABYTE;
export const MAX_PULL_LIMIT = 20_000;
export const MAX_ROWS_IN_UNPAGED_PULL = 200_000;
export const WAIT_MS = 10_000;

/** Every path that the server answers itself; any other belongs to the browser app. */
export const API_PREFIXES = ['/auth/', '/sync/', '/attachments', '/users', '/health'];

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
}

export type PulledTables = { [T in TableName]: StampedRow<T>[] };

export interface PullReply {
  tables: PulledTables;
  /** The last stamp in this page, to send as the next `since`. */
  cursor: string;
  hasMore: boolean;
  head: string;
  /** How many rows follow this page. Sent with a first download's first page, for its progress. */
  remaining?: number;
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
}

export interface PushRequest {
  changes: Change[];
  head?: string;
}

export type ConflictReason =
  'stale' | 'chain' | 'group' | 'parent_deleted' | 'in_use' | 'code_taken' | 'invalid' | 'forbidden';

export interface ChangeResult {
  id: string | null;
  status: 'ok' | 'conflict';
  /** The server's row, or null if it has none that the caller may see. */
  row: StampedRow | null;
  reason?: ConflictReason;
  message?: string;
}

export interface PushReply {
  results: ChangeResult[];
  head: string;
  /** If the push wrote rows: they are all that a pull from `since` would bring up to `cursor`. */
  covers?: { since: string; cursor: string };
}

export interface WaitReply {
  changed: boolean;
}

export interface UploadReply {
  remoteId: string;
  row: Attachment & { updatedAt: string };
}

/** `POST /users`, for managers. */
export interface NewUserRequest extends Credentials {
  role: Role;
  singleStoreId?: string | null;
}

/** `PATCH /users/:id`, for managers. */
export interface UserChangeRequest {
  role?: Role;
  singleStoreId?: string | null;
  disabled?: boolean;
  password?: string;
}

export interface UserReply {
  user: StampedRow<'users'>;
}

/** `POST /auth/password`. It ends every session of the user, so the reply is a new `LoginReply`. */
export interface PasswordChangeRequest {
  currentPassword: string;
  newPassword: string;
}

export interface ErrorReply {
  error: string;
  message: string;
  /** With the error `restored`: the newest stamp that the server and the caller still share. */
  upTo?: string;
}

export interface SyncApi {
  login(credentials: Credentials): Promise<LoginReply>;
  pull(request: PullRequest): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
  wait(since: string, signal: AbortSignal): Promise<WaitReply>;
}
