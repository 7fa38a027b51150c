import { writeFile } from 'node:fs/promises';

import { Argument, type Command } from 'commander';

import { EXPORT_KINDS, exportSheet, type ExportKind } from '@/domain/exporting';
import { SHEET_FORMATS, streamOf, unpaced, writeSheet } from '@/domain/sheets';

import { exportVisits } from './export-visits';
import { inWorkspace, storeWithCode } from './open-workspace';
import { print } from './print';

async function runExport(
  kind: ExportKind | 'visits',
  file: string,
  flags: { workspace?: string; store?: string },
): Promise<void> {
  const format = SHEET_FORMATS.find((ending) => file.toLowerCase().endsWith(`.${ending}`));
  if (!format) throw new Error('The name of the file must end in .csv or .xlsx.');
  const { bytes, rowCount } = await inWorkspace(flags.workspace, async ({ workspace, reader, units }) => {
    const storeIds = flags.store === undefined ? undefined : [(await storeWithCode(reader, flags.store)).id];
    const sheet =
      kind === 'visits'
        ? streamOf(await exportVisits(workspace, storeIds?.[0]))
        : exportSheet({ kind, units, reader, storeIds });
    return writeSheet(sheet, format, unpaced);
  });
  await writeFile(file, bytes);
  print(`Wrote ${rowCount} ${rowCount === 1 ? 'row' : 'rows'} to ${file}.`);
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('write data to a CSV or XLSX file')
    .addArgument(new Argument('<what>').choices([...EXPORT_KINDS, 'visits']))
    .argument('<file>', 'its ending chooses the format')
    .option('--workspace <name>', 'the workspace, if there are several')
    .option('--store <code>', 'only this store, or the products that stand in it')
    .action(runExport);
}
