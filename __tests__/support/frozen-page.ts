// Once in some thousand page loads, the main thread of Chromium 156 goes to sleep and never wakes.
import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from 'playwright-core';

export const FROZEN = 'The page froze, and ran no script any more.';

/** The part of Jest's JSON report that says what failed. */
export interface Report {
  testResults: { name: string; status: string; assertionResults: { failureMessages: string[] }[] }[];
}

export function isFrozen(page: Page, patienceMs = 20_000): Promise<boolean> {
  // A page that closes or navigates rejects, which is an answer too.
  return Promise.race([page.evaluate('false').then(Boolean, () => false), delay(patienceMs, true, { ref: false })]);
}

/** The failed files, if a frozen page explains each failure. Any other failure counts, however rare. */
export function filesToRunAgain({ testResults }: Report): string[] {
  const failed = testResults.filter(({ status }) => status === 'failed');
  const onlyFroze = failed.every(({ assertionResults }) => {
    const failures = assertionResults.map(({ failureMessages }) => failureMessages.join()).filter(Boolean);
    return failures.length > 0 && failures.every((text) => text.includes(FROZEN));
  });
  return onlyFroze ? failed.map(({ name }) => name) : [];
}
