declare module '@/server/storage/schema' {
  interface Schema {
    /** Rows up to this stamp have been looked at, and what they outdate has been marked. */
    review_progress: { workspace_id: string; stamp: number };
    /** Rows whose facts are to be worked out again. */
    review_stale: { workspace_id: string; store_id: string; table_name: string; id: string };
    /** The little that the review needs of each planogram, visit, assignment and verdict. */
    review_facts: { workspace_id: string; store_id: string; table_name: string; id: string; body: string };
    /** Each live store's `StoreReview`. The version is random, so that none recurs after a restore. */
    review_stores: { workspace_id: string; store_id: string; version: string; body: string };
  }
}

/** A migration: once released, it is never edited. The tables start empty, and fill from the rows. */
export const REVIEW_TABLES: string[] = [
  'create table review_progress (workspace_id text primary key, stamp bigint not null)',
  `create table review_stale (
    workspace_id text not null, store_id text not null, table_name text not null, id text not null,
    primary key (workspace_id, store_id, table_name, id))`,
  `create table review_facts (
    workspace_id text not null, store_id text not null, table_name text not null, id text not null, body text not null,
    primary key (workspace_id, store_id, table_name, id))`,
  `create table review_stores (
    workspace_id text not null, store_id text not null, version text not null, body text not null,
    primary key (workspace_id, store_id))`,
];

/** A migration for a release that sums up the same facts in another way. */
export const RENEW_STORE_REVIEWS = `
  insert into review_stale (workspace_id, store_id, table_name, id)
  select workspace_id, store_id, 'stores', store_id from review_stores where true on conflict do nothing`;
