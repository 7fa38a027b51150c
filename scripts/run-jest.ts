import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { filesToRunAgain, type Report } from '@/__tests__/support/frozen-page';

import { run } from './run';

const JEST = 'npx jest --maxWorkers=50%';

/** Runs every test. A file that failed only since the browser froze gets one more run. */
export function runJest(): void {
  const folder = mkdtempSync(join(tmpdir(), 'planogram-report-'));
  const report = join(folder, 'jest.json');
  try {
    run(`${JEST} --json --outputFile "${report}"`);
  } catch (error) {
    const files = filesToRunAgain(JSON.parse(readFileSync(report, 'utf8')) as Report);
    if (files.length === 0) throw error;
    console.error('The browser froze. Running those files again.');
    run(`${JEST} --runTestsByPath ${files.map((file) => `"${file}"`).join(' ')}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
