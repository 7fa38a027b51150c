import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { Command } from 'commander';

import { backUp, checkIsBackup, restore } from '@/server/backup/backup';
import type { CopyReport } from '@/server/backup/copy-media';
import { readSettings } from '@/server/settings';
import { SQLITE_FILE, withStorage } from '@/server/storage/storage';

function print(done: string, { files, missing }: CopyReport): void {
  console.log(`${done}, with ${files} attached ${files === 1 ? 'file' : 'files'}.`);
  for (const { fileName, id } of missing) console.error(`The file of attachment ${id} (${fileName}) is missing.`);
  if (missing.length > 0) process.exitCode = 1;
}

async function runBackup(folder: string): Promise<void> {
  const settings = readSettings();
  // Run from the wrong folder, a nightly job would otherwise create a data folder there.
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, SQLITE_FILE))) {
    throw new Error(`There is no data in ${settings.dataDir}. Set DATA_DIR as for the server.`);
  }
  print(`Backed up to ${folder}`, await withStorage(settings, (storage) => backUp(storage, resolve(folder))));
}

async function runRestore(folder: string, options: { overwrite?: boolean }): Promise<void> {
  const settings = readSettings();
  if (resolve(folder) === settings.dataDir) throw new Error('The backup and DATA_DIR are the same folder.');
  checkIsBackup(folder);
  print(
    `Restored from ${folder}`,
    await withStorage(settings, (storage) => restore(storage, resolve(folder), options)),
  );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description('copy the database and the attached files into a new folder')
    .action(runBackup);
  program
    .command('restore <folder>')
    .description('load a backup; stop every server first')
    .option('--overwrite', 'replace the data that is there now')
    .action(runRestore);
}
