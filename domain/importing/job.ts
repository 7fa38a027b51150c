import type { ChangeSet, NewId, RowChange } from '@/domain/editing/change-set';
import {
  contentOf,
  fieldValue,
  type Planogram,
  type PlanogramRows,
  type Product,
  type Row,
  type Store,
} from '@/domain/rows';
import type { Fault, Pace, Table } from '@/domain/sheets';
import type { Unit, Units } from '@/domain/units';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import type { Field } from './fields';

/** The units that a whole file can be said to be in. */
export const FILE_UNITS = ['mm', 'cm', 'm', 'in'] as const satisfies Unit[];

export const CHECK_DIGITS = ['present', 'missing'] as const;

/** What the user says of a file. */
export interface ImportOptions {
  /** The index of a field's column, or null to import nothing for it. Other fields are found by their headers. */
  columns?: Partial<Record<Field, number | null>>;
  /** For lengths whose unit the file does not give. */
  unit?: Unit;
  /** For new products whose depth the file does not give. */
  depthCm?: number;
  checkDigits?: (typeof CHECK_DIGITS)[number];
  /** Without one, each planogram goes to the store that its rows name. */
  storeId?: string;
  /** For segments whose width the file does not give. */
  segmentWidthCm?: number;
  topShelfFirst?: boolean;
}

export interface ImportJob {
  fileName: string;
  table: Table;
  options: ImportOptions;
  /** The workspace's. */
  units: Units;
  reader: WorkspaceReader;
  mayAddProducts: boolean;
  newId: NewId;
}

export interface Remark {
  /** A line, or the name of a picture. */
  place: number | string;
  fault: Fault;
}

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  /** What is left out, in the order of the file. */
  refused: Remark[];
  /** What is saved, but not quite as it stands. */
  adjusted: Remark[];
}

export function emptyReport(): ImportReport {
  return { added: 0, updated: 0, unchanged: 0, refused: [], adjusted: [] };
}

/** One action and one commit. It is right as long as `lookAgain` finds the rows that were `seen`. */
export interface Step {
  changeSet: ChangeSet;
  seen: Row[];
  lookAgain: (reader: WorkspaceReader) => Promise<Row[]>;
}

export interface ImportedPlanogram {
  rows: PlanogramRows;
  store: Store;
  outcome: 'added' | 'updated' | 'unchanged';
}

export const MOST_OVERFILLS_NAMED = 30;

/** All that an import would do. The preview shows it, and exactly this is then saved. */
export interface ImportPlan {
  report: ImportReport;
  steps: Step[];
  /** The units that each column was read in. */
  unitsUsed: Partial<Record<Field, Unit[]>>;
  /** The products, stores and planograms as they would be saved. */
  products: Product[];
  stores: Store[];
  planograms: ImportedPlanogram[];
  /** Whether a stored product gets another size. */
  resizes: boolean;
  /** The first planograms in which something would no longer fit with the new sizes. */
  overfilled: { planogram: Planogram; store: Store }[];
}

export type Importer = (job: ImportJob, pace: Pace) => Promise<ImportPlan>;

export function importPlan(report: ImportReport, parts: Partial<ImportPlan>): ImportPlan {
  for (const remarks of [report.refused, report.adjusted]) {
    remarks.sort((one, other) => Number(one.place) - Number(other.place));
  }
  return {
    report,
    steps: [],
    unitsUsed: {},
    products: [],
    stores: [],
    planograms: [],
    resizes: false,
    overfilled: [],
    ...parts,
  };
}

/** The step's changes, on the rows as they are stamped now. Null if anyone has added, changed or deleted one of those. */
export async function currentChangeSet(
  { changeSet, seen, lookAgain }: Step,
  reader: WorkspaceReader,
): Promise<ChangeSet | null> {
  const now = new Map((await lookAgain(reader)).map((row) => [row.id, row]));
  const isSame = (row: Row): boolean => {
    const current = now.get(row.id);
    if (!current || current.deleted !== row.deleted) return false;
    return Object.entries(contentOf(row)).every(([field, value]) => fieldValue(current, field) === value);
  };
  if (now.size !== seen.length || !seen.every(isSame)) return null;

  const restamped = (change: RowChange): RowChange => {
    const before = now.get(change.id);
    return before
      ? ({ ...change, before, after: change.after && { ...before, ...contentOf(change.after) } } as RowChange)
      : change;
  };
  return { ...changeSet, changes: changeSet.changes.map(restamped) };
}
