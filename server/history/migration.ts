/** A migration: once released, it is never edited. */
export const HISTORY_TABLES: string[] = [];
