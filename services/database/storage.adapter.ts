export const JOURNAL_MODE: string = 'WAL';

/** A phone app has its files to itself, and the system never evicts them. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
