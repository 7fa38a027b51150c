#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { version } from '@/package.json';

import { addBackupCommands } from './backup';
import { addExportCommand } from './export';
import { addImportCommands } from './import';
import { printError } from './print';
import { addServeCommand } from './serve';
import { addUserCommands } from './user';
import { addWorkspaceCommands } from './workspace';

const program = new Command('planogram').description('The Planogram Editing server').version(version);
addServeCommand(program, fileURLToPath(new URL('../web', import.meta.url).href));
addUserCommands(program);
addWorkspaceCommands(program);
addBackupCommands(program);
addImportCommands(program);
addExportCommand(program);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a name with several addresses has a code but no message.
  printError(`error: ${error.message || error.code}`);
  process.exitCode = 1;
});
