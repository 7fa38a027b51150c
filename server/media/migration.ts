declare module '@/server/storage/schema' {
  interface Schema {
    /** The SHA-256 of each attachment's file as it arrived, in hex. Files from before this table have none. */
    file_digests: { workspace_id: string; id: string; sha256: string };
  }
}

/** A migration: once released, it is never edited. */
export const FILE_DIGESTS = `create table file_digests (
  workspace_id text not null, id text not null, sha256 text not null, primary key (workspace_id, id))`;
