import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { Command } from 'commander';

import { backUp, readManifest, restore } from '@/server/backup/backup';
import type { CopyReport } from '@/server/backup/copy-media';
import { readSettings } from '@/server/settings';
import { SQLITE_FILE, withStorage } from '@/server/storage/storage';

import { print, printError } from './print';

function printFiles(done: string, { files, missing }: CopyReport): void {
  print(`${done}, with ${files} attached ${files === 1 ? 'file' : 'files'}.`);
  for (const { fileName, id } of missing)
    printError(`The file of attachment ${id} (${fileName}) is missing or damaged.`);
  if (missing.length > 0) process.exitCode = 1;
}

async function runBackup(folder: string): Promise<void> {
  const settings = readSettings();
  // Run from the wrong folder, a nightly job would otherwise create a data folder there.
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, SQLITE_FILE))) {
    throw new Error(`There is no data in ${settings.dataDir}. Set DATA_DIR as for the server.`);
  }
  printFiles(`Backed up to ${folder}`, await withStorage(settings, (storage) => backUp(storage, resolve(folder))));
}

async function runRestore(folder: string, options: { overwrite?: boolean }): Promise<void> {
  const settings = readSettings();
  if (resolve(folder) === settings.dataDir) throw new Error('The backup and DATA_DIR are the same folder.');
  // Before a data folder is made for a mistyped name.
  const { madeAt } = readManifest(folder);
  const report = await withStorage(settings, (storage) => restore(storage, resolve(folder), options));
  const { kept, dropped } = report.accounts;
  printFiles(`Restored from ${folder} the data of ${madeAt}`, report);
  print('Every device is signed out. After signing in, users can bring back their later work in Sync status.');
  if (kept.length > 0) print(`Kept the accounts added or changed since the backup: ${kept.join(', ')}.`);
  else print('Accounts are as in the backup. Repeat any later change to users and passwords.');
  if (dropped.length > 0) print(`Removed the accounts of the unrelated data that was here: ${dropped.join(', ')}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description('copy the database and the attached files into a new folder')
    .action(runBackup);
  program
    .command('restore <folder>')
    .description('load a backup; stop every server first')
    .option('--overwrite', 'replace the data that is there now, but for newer accounts')
    .action(runRestore);
}
