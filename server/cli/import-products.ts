import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

import { InvalidArgumentError, Option, type Command } from 'commander';

import {
  CATALOGUE_FIELDS,
  CatalogueError,
  checkCatalogueSize,
  describeFault,
  FILE_UNITS,
  importCatalogue,
  planColumns,
  readCatalogueTable,
  sameHeader,
  SIZE_FIELDS,
  type CatalogueField,
  type CatalogueTable,
  type ImportBatch,
  type ImportOptions,
  type ImportReport,
  type Unit,
} from '@/domain/importing';
import { gtinKey, orderedId, type Product } from '@/domain/rows';
import { findWorkspace } from '@/server/accounts/workspaces';
import { readSettings } from '@/server/settings';
import { writeRows } from '@/server/storage/locked-clock';
import { rowsStampedAfter, type WorkspaceStorage } from '@/server/storage/rows';
import { withStorage } from '@/server/storage/storage';

/** Each batch is one commit, short enough for a running server to wait for. */
const ROWS_PER_BATCH = 5000;

type ColumnChoice = [field: CatalogueField, header: string];

interface Flags {
  workspace?: string;
  unit?: Unit;
  column?: ColumnChoice[];
  dryRun?: boolean;
}

function addColumnChoice(argument: string, earlier: ColumnChoice[] = []): ColumnChoice[] {
  const [name = '', ...header] = argument.split('=');
  const field = CATALOGUE_FIELDS.find((one) => sameHeader(one, name) || sameHeader(`${one}Cm`, name));
  if (!field || header.length === 0) {
    throw new InvalidArgumentError(`Write FIELD=HEADER, where FIELD is one of ${CATALOGUE_FIELDS.join(', ')}.`);
  }
  return [...earlier, [field, header.join('=')]];
}

function newId(): string {
  return orderedId(randomUUID(), Date.now());
}

function listed(headers: string[]): string {
  return `The headers are: ${headers.filter(Boolean).join(', ')}.`;
}

function columnHeaded(header: string, headers: string[]): number | null {
  if (header === '') return null;
  const alike = headers.filter((other) => sameHeader(header, other));
  const exact = alike.filter((other) => other === header);
  const [found, second] = exact.length > 0 ? exact : alike;
  if (found === undefined) throw new Error(`No column is headed “${header}”. ${listed(headers)}`);
  if (second !== undefined) throw new Error(`Two columns are headed “${header}”. Rename one.`);
  return headers.indexOf(found);
}

/** Finds products by code. Each call first reads what has been written since the last, by anyone. */
function productFinder(): (workspace: WorkspaceStorage, upcKeys: string[]) => Promise<Product[]> {
  const byId = new Map<string, Product>();
  const idsByKey = new Map<string, string[]>();
  let seen = 0;
  return async (workspace, upcKeys) => {
    for (const product of await rowsStampedAfter(workspace, 'products', seen)) {
      const key = gtinKey(product.upc);
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), product.id]);
      byId.set(product.id, product);
      seen = Date.parse(product.updatedAt);
    }
    // A product whose code has changed is still listed under the old one, where the import will not match it.
    const ids = upcKeys.flatMap((key) => idsByKey.get(key) ?? []);
    return ids.flatMap((id) => byId.get(id) ?? []).filter((product) => !product.deleted);
  };
}

function batchTaker(workspace: WorkspaceStorage, dryRun: boolean): (batch: ImportBatch) => Promise<void> {
  const find = productFinder();
  return async ({ upcKeys, changesFor }) => {
    const rowsToWrite = async (from: WorkspaceStorage): Promise<{ products: Product[] }> => ({
      products: changesFor(await find(from, upcKeys)).flatMap(({ after }) => after ?? []),
    });
    await (dryRun ? rowsToWrite(workspace) : writeRows(workspace, rowsToWrite));
  };
}

function describeColumns(table: CatalogueTable, options: ImportOptions): string {
  const { columns, units } = planColumns(table, options);
  const used = CATALOGUE_FIELDS.flatMap((field) => {
    const header = table.headers[columns[field] ?? -1];
    const size = SIZE_FIELDS.find((one) => one === field);
    const unit = size ? ` in ${units[size] ?? options.unit ?? 'cm'}` : '';
    return header === undefined ? [] : `${field} from “${header}”${unit}`;
  });
  return `Columns: ${used.join(', ')}.`;
}

function printReport({ added, updated, unchanged, refused }: ImportReport, dryRun: boolean): void {
  const lines = refused.map(({ line, fault }) => `Line ${line}: ${describeFault(fault)}`);
  const counts = `${added} added, ${updated} updated, ${unchanged} unchanged, ${refused.length} refused.`;
  console.log([...lines, dryRun ? `Dry run, nothing was saved: ${counts}` : `Products: ${counts}`].join('\n'));
  if (added + updated + unchanged === 0) throw new Error('No row of the file could be imported.');
}

async function importProducts(file: string, { workspace, unit, column = [], dryRun = false }: Flags): Promise<void> {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${file}.`);
  checkCatalogueSize(found.size);
  const table = readCatalogueTable(readFileSync(file));
  const columns = Object.fromEntries(column.map(([field, header]) => [field, columnHeaded(header, table.headers)]));
  const options = { unit, columns };
  try {
    const report = await withStorage(readSettings(), async (storage) => {
      const take = batchTaker(await findWorkspace(storage, workspace), dryRun);
      return importCatalogue(table, options, { rowsPerBatch: ROWS_PER_BATCH, newId, take });
    });
    console.log(describeColumns(table, options));
    printReport(report, dryRun);
  } catch (error) {
    if (!(error instanceof CatalogueError)) throw error;
    throw new Error(`${error.message} Use --column FIELD=HEADER. ${listed(table.headers)}`);
  }
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('bring in data from a file')
    .command('products <file>')
    .description('add and update products from a CSV file')
    .option('--workspace <name>', 'the workspace, if there are several')
    .addOption(new Option('--unit <unit>', 'the unit of sizes that name none (default: cm)').choices(FILE_UNITS))
    .option('--column <field=header>', 'read a field from this column; repeat it for others', addColumnChoice)
    .option('--dry-run', 'report what would change, and save nothing')
    .action(importProducts);
}
