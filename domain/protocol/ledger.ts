import {
  byTable,
  codeKeyOf,
  enclosingId,
  ownerOf,
  pathUp,
  referencesIn,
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
  /** Whether its row is as the change meant it, and so can be the base of a chain. */
  isBase: boolean;
  result: ChangeResult;
}

export interface WrittenRow extends TableRow {
  /** The stored version that it replaces, where that is known. */
  stored?: StampedRow;
}

/** What one accepted group wrote, in order. */
export interface AcceptedAction {
  userId: string;
  /** Whether its changes said when the user made them. */
  isDated: boolean;
  written: WrittenRow[];
}

export function receiptKey(userId: string, changeId: string): string {
  return `${userId}/${changeId}`;
}

const INSIDE_PLANOGRAM = byTable((table) => !!pathUp(table, 'planograms')?.length);

export function isInsidePlanogram(table: TableName): boolean {
  return INSIDE_PLANOGRAM[table];
}

/** What a row can be found by: its code, or the rows that it refers to. */
function handlesOf(table: TableName, row: Row): string[] {
  const code = codeKeyOf(table, row);
  return code ? [code] : referencesIn(table, row).map(rowKey);
}

/** The part of a workspace that some pushes touch, in memory, with what they have written to it so far. */
export class Ledger {
  readonly receipts = new Map<string, Receipt>();
  readonly newReceipts: Receipt[] = [];
  readonly actions: AcceptedAction[] = [];
  readonly planogramSizes = new Map<string, number>();

  private readonly tables = new Map(TABLE_NAMES.map((table) => [table, new Map<string, TableRow>()]));
  /** Built when first asked, since plain edits never do. It keeps replaced versions until a reader meets them. */
  private byHandle: Map<string, Set<TableRow>> | null = null;
  private readonly journal: { before: TableRow | undefined; after: TableRow }[] = [];
  private closedUpTo = 0;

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

  /** The writes since the last call are one action. */
  closeAction(userId: string, isDated: boolean): void {
    const written = this.journal.slice(this.closedUpTo).map(({ before, after }) => ({ ...after, stored: before?.row }));
    this.closedUpTo = this.journal.length;
    if (written.length > 0) this.actions.push({ userId, isDated, written });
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

  /** Some of a row's live children, or of a product's live positions: at least one in each planogram that has any. */
  liveReferrers(table: TableName, id: string): Iterable<TableRow> {
    return this.liveRowsBy(rowKey({ table, rowId: id }));
  }

  otherWithCodeOf(table: TableName, row: Row): StampedRow | null {
    const code = codeKeyOf(table, row);
    const others = [...(code ? this.liveRowsBy(code) : [])].map((other) => other.row).filter(({ id }) => id !== row.id);
    // Of twins that are stored already, it is the same one in whatever order they were read.
    return others.sort((one, other) => (one.id < other.id ? -1 : 1))[0] ?? null;
  }

  /** The id of the row of `around` that `row` lies in. */
  enclosingId(around: TableName, table: TableName, row: Row): string | null {
    const owner = ownerOf(table, row);
    return owner && enclosingId(around, owner, (ref) => this.get(ref.table, ref.rowId));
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

  private *liveRowsBy(handle: string): Generator<TableRow> {
    if (!this.byHandle) {
      this.byHandle = new Map();
      for (const entries of this.tables.values()) for (const entry of entries.values()) this.index(entry);
    }
    const entries = this.byHandle.get(handle);
    for (const entry of entries ?? []) {
      if (this.entry(entry.table, entry.row.id) === entry) yield entry;
      else entries?.delete(entry);
    }
  }

  private count(entry: TableRow | undefined, step: number): void {
    if (!entry || entry.row.deleted || !isInsidePlanogram(entry.table)) return;
    const id = this.enclosingId('planograms', entry.table, entry.row);
    if (id) this.planogramSizes.set(id, (this.planogramSizes.get(id) ?? 0) + step);
  }
}
