import { InvalidArgumentError, Option, type Command } from 'commander';

import { CHECK_DIGITS, fieldsOf, FILE_UNITS, type SheetKind } from '@/domain/importing';
import { sameHeader } from '@/domain/sheets';

import { importPictures } from './import-pictures';
import { importSheet, type ColumnChoice, type SheetFlags } from './import-sheet';

function importCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .option('--workspace <name>', 'the workspace, if there are several')
    .option('--dry-run', 'report what would change, and save nothing');
}

function sheetCommand(parent: Command, kind: SheetKind, description: string): Command {
  function addColumnChoice(argument: string, earlier: ColumnChoice[] = []): ColumnChoice[] {
    const [name = '', ...header] = argument.split('=');
    const field = fieldsOf(kind).find((one) => sameHeader(one, name) || sameHeader(`${one}Cm`, name));
    if (!field || header.length === 0) {
      throw new InvalidArgumentError(`Write FIELD=HEADER, where FIELD is one of ${fieldsOf(kind).join(', ')}.`);
    }
    return [...earlier, [field, header.join('=')]];
  }
  return importCommand(parent, `${kind} <file>`, description)
    .option('--column <field=header>', 'read a field from this column; repeat it for others', addColumnChoice)
    .option('--encoding <name>', 'of a CSV file, such as windows-1252 (default: utf-8)')
    .option('--sheet <name>', 'of a workbook (default: the one with the likeliest header)')
    .action((file: string, flags: SheetFlags) => importSheet(kind, file, flags));
}

function withProductOptions(command: Command): Command {
  return command
    .addOption(new Option('--unit <unit>', "of lengths that name none (default: the workspace's)").choices(FILE_UNITS))
    .option('--depth <length>', 'for new products without one, such as 2in')
    .addOption(
      new Option('--check-digits <state>', 'whether the codes end in their check digit').choices(CHECK_DIGITS),
    );
}

export function addImportCommands(program: Command): void {
  const parent = program.command('import').description('bring in data from files');
  withProductOptions(sheetCommand(parent, 'products', 'add and update products from a CSV or XLSX file'));
  sheetCommand(parent, 'stores', 'add and update stores from a CSV or XLSX file');
  withProductOptions(sheetCommand(parent, 'planograms', 'build planograms from a position list in CSV or XLSX'))
    .option('--store <code>', 'the store that they are for (default: the one that each row names)')
    .option('--segment-width <length>', 'where the file gives none, such as 48in')
    .option('--top-shelf-first', 'shelf 1 is the highest')
    .option('--replace', 'overwrite planograms of the same name');
  importCommand(parent, 'images <folder|zip>', 'give products images named by barcode or article number').action(
    importPictures,
  );
}
