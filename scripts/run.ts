import { execSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the project's root. It prints to standard error, since the caller's output may be JSON. */
export function run(command: string, env: Record<string, string | undefined> = {}): void {
  execSync(command, {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
