/** A migration: once released, it is never edited. */
export const REVIEW_TABLES: string[] = [];
