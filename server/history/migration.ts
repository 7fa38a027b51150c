/** A migration: once released, it is never edited. */
export const HISTORY_TABLES: string[] = [
  `create table history (
    workspace_id text not null, planogram_id text not null, stamp bigint not null, user_id text,
    deleted integer not null, body text not null, primary key (workspace_id, planogram_id, stamp))`,
  `create index deleted_places on synced_rows ((workspace_id || ''), stamp)
    where deleted = 1 and table_name in ('planograms', 'stores')`,
  `create table jobs (
    workspace_id text not null, id text not null, user_id text not null, finished integer not null,
    old_id text, new_id text, progress text not null, targets text not null, primary key (workspace_id, id))`,
];
