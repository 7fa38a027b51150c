import { SecondTabError } from './storage-errors';

/** The browser's file system has no shared memory, which WAL needs. */
export const JOURNAL_MODE: string = 'DELETE';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2_000;

let claimed = false;

/** SQLite's worker keeps every database file open until the page closes, so the lock is held as long. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  if (!window.isSecureContext) throw new Error('This browser stores data only for an HTTPS address or localhost.');
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('planogram-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new SecondTabError()));
  });
  claimed = true;
  // Not awaited: Firefox asks the user, and the app works whatever the answer.
  navigator.storage.persist().catch(() => undefined);
}
