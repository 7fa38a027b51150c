import { Option, type Command } from 'commander';

import { newRow, SETTINGS_ID } from '@/domain/rows';
import { UNITS, type Units } from '@/domain/units';
import { findWorkspace } from '@/server/accounts/workspaces';
import { readSettings } from '@/server/settings';
import { writeRows } from '@/server/storage/locked-clock';
import { withStorage } from '@/server/storage/storage';

import { print } from './print';

async function runSet({ workspace, units }: { workspace?: string; units: Units }): Promise<void> {
  await withStorage(readSettings(), async (storage) =>
    writeRows(await findWorkspace(storage, workspace), { settings: [newRow<'settings'>(SETTINGS_ID, { units })] }),
  );
  print(`Lengths are now shown in ${units === 'in' ? 'inches' : 'centimetres'}.`);
}

export function addWorkspaceCommands(program: Command): void {
  program
    .command('workspace')
    .description('change the settings of a workspace')
    .command('set')
    .description('set the units that screens, PDFs and exports use')
    .addOption(new Option('--units <units>').choices(UNITS).makeOptionMandatory())
    .option('--workspace <name>', 'needed if there are several')
    .action(runSet);
}
