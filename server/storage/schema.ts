import type { Generated } from 'kysely';

import type { TableName } from '@/domain/rows';

/** Times and stamps are milliseconds since 1970. */
export interface Schema {
  workspaces: {
    id: string;
    name: string;
    /** The clock: the last stamp given out. */
    stamp: number;
    head: string;
    /** Signs seals. */
    secret: Generated<string>;
    /** The `ROW_FORMAT` that its rows were last brought up to. */
    row_format: Generated<number>;
  };
  heads: { workspace_id: string; stamp: number; committed_at: number; head: string };
  /** Every synced row, as the JSON that a pull sends, beside the few columns that queries need. */
  synced_rows: {
    workspace_id: string;
    table_name: TableName;
    id: string;
    stamp: number;
    deleted: number;
    /** The two references are null on a tombstone, so their indexes hold live rows only. */
    parent_id: string | null;
    product_id: string | null;
    /** What the row is or lies in, which never changes. The store is empty for a row that every device gets. */
    store_id: string;
    planogram_id: string | null;
    /** A live row's `codeKeyOf`. */
    code: string | null;
    body: string;
  };
  /** Each store's live planograms, as of the commit that last changed their number. */
  planogram_counts: { workspace_id: string; store_id: string; stamp: number; planograms: number };
  receipts: { id: string; row_key: string; wrote: number; result: string };
  /** The part of a user that never syncs. */
  accounts: { user_id: string; workspace_id: string; email: string; password_hash: string };
  sessions: { token_hash: string; user_id: string; used_at: number };
  sign_in_attempts: { id: string; email: string; address: string; tried_at: number };
}
