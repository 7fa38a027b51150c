// Serves the app on made-up data, in a folder of its own.
import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '@/scripts/run';
import { serve } from '@/server/cli/serve';
import { readSettings } from '@/server/settings';
import { SQLITE_FILE, withStorage } from '@/server/storage/storage';

import { seedDemo } from './seed';

const FOLDER = 'planogram-demo-data';

/** Fills another folder and then renames it, so that an interrupted start leaves no half-made demo. */
async function makeDemo(dataDir: string): Promise<void> {
  const unfinished = `${dataDir}.unfinished`;
  rmSync(unfinished, { recursive: true, force: true });
  const logins = await withStorage({ dataDir: unfinished }, seedDemo);
  renameSync(unfinished, dataDir);
  console.log(`Created the demo in ${FOLDER}, with a manager and a field user. The passwords are shown only now.`);
  for (const { email, password } of logins) console.log(`  E-mail:   ${email}\n  Password: ${password}`);
}

async function main(): Promise<void> {
  // DATA_DIR and DATABASE_URL may name real data.
  const settings = readSettings({ ...process.env, DATA_DIR: FOLDER, DATABASE_URL: undefined });
  if (existsSync(join(settings.dataDir, SQLITE_FILE))) {
    console.log(`Using the demo in ${FOLDER}. Delete that folder to start afresh, with new passwords.`);
  } else {
    await makeDemo(settings.dataDir);
  }
  await serve(settings, join(ROOT, 'dist/web'));
}

main().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
