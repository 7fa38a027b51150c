import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { groupBy } from '@/domain/group-by';
import {
  IMPORTERS,
  currentChangeSet,
  USUAL_HEADERS,
  type Field,
  type ImportJob,
  type ImportOptions,
  type ImportPlan,
  type SheetKind,
} from '@/domain/importing';
import { MAX_DIMENSION_CM, MIN_DIMENSION_CM, orderedId } from '@/domain/rows';
import {
  checkFileSize,
  describeFault,
  FileError,
  readTable,
  sameHeader,
  unpaced,
  type Fault,
  type ReadOptions,
  type Table,
} from '@/domain/sheets';
import { parseLength, type Unit } from '@/domain/units';
import { writeRows } from '@/server/storage/locked-clock';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { printPlan, printReport } from './import-report';
import { readerOf, inWorkspace, storeWithCode, type OpenWorkspace } from './open-workspace';
import { print } from './print';

export type ColumnChoice = [field: Field, header: string];

export interface SheetFlags extends ReadOptions, Pick<ImportOptions, 'unit' | 'checkDigits' | 'topShelfFirst'> {
  workspace?: string;
  dryRun?: boolean;
  column?: ColumnChoice[];
  depth?: string;
  store?: string;
  segmentWidth?: string;
  replace?: boolean;
}

const TITLES: Record<SheetKind, string> = { products: 'Products', stores: 'Stores', planograms: 'Planograms' };

/** The option that answers what a file leaves open. */
const ANSWERS: Partial<Record<Fault['key'], string>> = {
  encoding: '--encoding NAME, such as windows-1252 or utf-16le',
  noUpcColumn: '--column FIELD=HEADER',
  noColumn: '--column FIELD=HEADER',
  twoColumns: '--column FIELD=HEADER',
  checkDigits: '--check-digits missing to add it, or --check-digits present to refuse those rows',
  implausibleSizes: '--unit mm, cm, m or in',
  unknownColumnUnit: '--unit mm, cm, m or in',
  noSegmentWidth: '--segment-width LENGTH, such as 48in',
  noStoreChosen: '--store CODE',
};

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

function lengthOption(name: string, typed: string | undefined, usual: Unit): number | undefined {
  const cm = typed === undefined ? undefined : parseLength(typed, usual);
  if (cm === undefined || (cm >= MIN_DIMENSION_CM && cm <= MAX_DIMENSION_CM)) return cm;
  throw new Error(`${name} takes a length from ${MIN_DIMENSION_CM} to ${MAX_DIMENSION_CM} cm, such as 45cm or 18in.`);
}

async function jobOf(
  file: string,
  table: Table,
  flags: SheetFlags,
  { reader, units }: OpenWorkspace,
): Promise<ImportJob> {
  const { column = [], unit, checkDigits, topShelfFirst } = flags;
  const options: ImportOptions = {
    unit,
    checkDigits,
    topShelfFirst,
    columns: Object.fromEntries(column.map(([field, header]) => [field, columnHeaded(header, table.headers)])),
    depthCm: lengthOption('--depth', flags.depth, unit ?? units),
    segmentWidthCm: lengthOption('--segment-width', flags.segmentWidth, unit ?? units),
    storeId: flags.store === undefined ? undefined : (await storeWithCode(reader, flags.store)).id,
  };
  const newId = (): string => orderedId(randomUUID(), Date.now());
  return { fileName: basename(file), table, options, units, reader, mayAddProducts: true, newId };
}

/** Each step is one commit, short enough for a running server to wait for. False once someone else came between. */
async function save(workspace: WorkspaceStorage, { steps }: ImportPlan): Promise<boolean> {
  for (const step of steps) {
    const written = await writeRows(workspace, async (locked) => {
      const changeSet = await currentChangeSet(step, readerOf(locked));
      const byTable = groupBy(changeSet?.changes ?? [], ({ table }) => table);
      return Object.fromEntries(
        [...byTable].map(([table, changes]) => [
          table,
          changes.map(({ before, after }) => after ?? { ...before, deleted: true }),
        ]),
      );
    });
    if (written.length === 0) return false;
  }
  return true;
}

function checkReplacing({ planograms }: ImportPlan, { replace, dryRun }: SheetFlags): void {
  const names = planograms.flatMap(({ outcome, rows }) => (outcome === 'updated' ? `“${rows.planogram.name}”` : []));
  if (names.length === 0 || replace || dryRun) return;
  throw new Error(`The file would overwrite ${names.join(', ')}. Nothing was saved. Use --replace to agree.`);
}

function withAnswer(error: unknown, open: OpenWorkspace, table?: Table): unknown {
  const answer = error instanceof FileError && ANSWERS[error.fault.key];
  if (!answer) return error;
  const headers = table && answer.startsWith('--column') ? ` ${listed(table.headers)}` : '';
  return new Error(`${describeFault(error.fault, open.units)} Use ${answer}.${headers}`);
}

export async function importSheet(kind: SheetKind, file: string, flags: SheetFlags): Promise<void> {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${file}.`);
  checkFileSize(found.size);
  await inWorkspace(flags.workspace, async (open) => {
    let table: Table | undefined;
    try {
      table = await readTable(readFileSync(file), flags, USUAL_HEADERS[kind], unpaced);
      const job = await jobOf(file, table, flags, open);
      const planned = async (): Promise<ImportPlan> => {
        const plan = await IMPORTERS[kind](job, unpaced);
        checkReplacing(plan, flags);
        return plan;
      };
      const first = await planned();
      let rest = first;
      while (!flags.dryRun && !(await save(open.workspace, rest))) rest = await planned();
      printPlan(kind, job, first);
      if (first.report.refused.some(({ fault }) => fault.key === 'noDepth'))
        print('Use --depth LENGTH where there is none.');
      printReport(TITLES[kind], first.report, open.units, flags.dryRun);
    } catch (error) {
      throw withAnswer(error, open, table);
    }
  });
}
