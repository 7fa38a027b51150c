import {
  byTable,
  enclosingId,
  fieldValue,
  foldCase,
  ownerOf,
  pathUp,
  referencesOf,
  rowKey,
  TABLE_NAMES,
  type Row,
  type StampedRow,
  type TableName,
} from '@/domain/rows';

import type { TableRow } from './stamps';
import type { ChangeResult } from './wire';

export interface Receipt {
  /** From `receiptKey`. */
  key: string;
  /** From `rowKey`. */
  rowKey: string;
  /** Whether the change stamped its row, and so can be the base of a chain. */
  wrote: boolean;
  result: ChangeResult;
}

export interface WrittenRow extends TableRow {
  /** The stored version that it replaces, where that is known. */
  stored?: StampedRow;
}

export function receiptKey(userId: string, changeId: string): string {
  return `${userId}/${changeId}`;
}

const INSIDE_PLANOGRAM = byTable((table) => !!pathUp(table, 'planograms')?.length);

export function isInsidePlanogram(table: TableName): boolean {
  return INSIDE_PLANOGRAM[table];
}

function codeKey(code: string): string {
  return `code/${foldCase(code)}`;
}

/** What a row can be found by: the rows that it refers to, or a store's code. */
function handlesOf(table: TableName, row: Row): string[] {
  if (table === 'stores') return [codeKey((row as Row<'stores'>).code)];
  return referencesOf(table).map((reference) =>
    rowKey({ table: reference.table, rowId: fieldValue(row, reference.field) as string }),
  );
}

/** The part of a workspace that some pushes touch, in memory, with what they have written to it so far. */
export class Ledger {
  readonly receipts = new Map<string, Receipt>();
  readonly newReceipts: Receipt[] = [];
  readonly planogramSizes = new Map<string, number>();

  private readonly tables = new Map(TABLE_NAMES.map((table) => [table, new Map<string, TableRow>()]));
  /** Built when first asked, since plain edits never do. It keeps replaced versions, which readers skip. */
  private byHandle: Map<string, Set<TableRow>> | null = null;
  private readonly journal: { before: TableRow | undefined; after: TableRow }[] = [];

  get<T extends TableName>(table: T, id: string): StampedRow<T> | null {
    return (this.entry(table, id)?.row as StampedRow<T> | undefined) ?? null;
  }

  /** Takes in a row that is already stored. */
  hold(entry: TableRow): void {
    this.tables.get(entry.table)?.set(entry.row.id, entry);
    this.index(entry);
  }

  write(after: TableRow): void {
    const before = this.entry(after.table, after.row.id);
    this.journal.push({ before, after });
    this.count(before, -1);
    this.hold(after);
    this.count(after, 1);
  }

  /** Returns a function that takes back every write from here on. */
  savepoint(): () => void {
    const length = this.journal.length;
    return () => {
      for (const { before, after } of this.journal.splice(length).reverse()) {
        this.count(after, -1);
        if (before) this.hold(before);
        else this.tables.get(after.table)?.delete(after.row.id);
        this.count(before, 1);
      }
    };
  }

  /** The last version of each written row. */
  writtenRows(): WrittenRow[] {
    const written = new Map<string, WrittenRow>();
    for (const { before, after } of this.journal) {
      const { table, row } = after;
      const key = rowKey({ table, rowId: row.id });
      written.set(key, { table, row, stored: written.has(key) ? written.get(key)?.stored : before?.row });
    }
    return [...written.values()];
  }

  addReceipt(receipt: Receipt): void {
    if (this.receipts.has(receipt.key)) return;
    this.receipts.set(receipt.key, receipt);
    this.newReceipts.push(receipt);
  }

  /** A row's live children, or a product's live positions. */
  liveReferrers(table: TableName, id: string): TableRow[] {
    return this.liveRowsBy(rowKey({ table, rowId: id }));
  }

  liveStoresWithCode(code: string): TableRow[] {
    return this.liveRowsBy(codeKey(code));
  }

  /** The planogram that a row is, or lies in. */
  planogramOf(table: TableName, row: Row): Row<'planograms'> | null {
    if (table === 'planograms') return row as Row<'planograms'>;
    const owner = ownerOf(table, row);
    const id = owner && enclosingId('planograms', owner, (ref) => this.get(ref.table, ref.rowId));
    return id ? this.get('planograms', id) : null;
  }

  private entry(table: TableName, id: string): TableRow | undefined {
    return this.tables.get(table)?.get(id);
  }

  private index(entry: TableRow): void {
    if (!this.byHandle || entry.row.deleted) return;
    for (const handle of handlesOf(entry.table, entry.row)) {
      this.byHandle.set(handle, (this.byHandle.get(handle) ?? new Set<TableRow>()).add(entry));
    }
  }

  private liveRowsBy(handle: string): TableRow[] {
    if (!this.byHandle) {
      this.byHandle = new Map();
      for (const entries of this.tables.values()) for (const entry of entries.values()) this.index(entry);
    }
    return [...(this.byHandle.get(handle) ?? [])].filter((entry) => this.entry(entry.table, entry.row.id) === entry);
  }

  private count(entry: TableRow | undefined, step: number): void {
    if (!entry || entry.row.deleted || !isInsidePlanogram(entry.table)) return;
    const planogram = this.planogramOf(entry.table, entry.row);
    if (planogram) this.planogramSizes.set(planogram.id, (this.planogramSizes.get(planogram.id) ?? 0) + step);
  }
}
