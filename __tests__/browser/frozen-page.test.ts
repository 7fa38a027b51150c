import { launchChromium } from '../support/chromium';
import { filesToRunAgain, FROZEN, isFrozen } from '../support/frozen-page';

test('a page is frozen if it runs no script, and not if it is closed', async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    expect(await isFrozen(page)).toBe(false);
    await Promise.all([
      page.waitForEvent('console'),
      page.evaluate('void setTimeout(() => { console.log(1); for (;;); })'),
    ]);
    expect(await isFrozen(page, 500)).toBe(true);
    await page.context().close();
    expect(await isFrozen(page)).toBe(false);
  } finally {
    await browser.close();
  }
});

const file = (name: string, status: string, ...failures: string[][]) => ({
  name,
  status,
  assertionResults: failures.map((failureMessages) => ({ failureMessages })),
});

test.each([
  ['a freeze', file('b', 'passed', []), ['a']],
  ['a freeze and another failure', file('b', 'failed', [FROZEN], ['Expected 3']), []],
  ['a freeze and a file that did not load', file('b', 'failed'), []],
])('after %s, the right files run again', (_, other, again) => {
  expect(filesToRunAgain({ testResults: [file('a', 'failed', [], ['Timeout', FROZEN]), other] })).toEqual(again);
});
