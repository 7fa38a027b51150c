import type { Row, RowsByTable, StampedRow, TableName } from '@/domain/rows';

export interface TableRow {
  table: TableName;
  row: StampedRow;
}

export type RowTables = { [T in TableName]?: readonly RowsByTable[T][] };

/** A counter written as a date: it follows the wall clock, but never repeats or goes back. */
export class StampClock {
  constructor(
    public last: number,
    readonly now: number,
  ) {}

  next(): string {
    this.last = Math.max(this.now, this.last + 1);
    return new Date(this.last).toISOString();
  }
}

export interface Writer {
  workspaceId: string;
  /** Null for the command line. */
  userId: string | null;
  clock: StampClock;
  /** When the user made the edit, if not just now. */
  editedAt?: string;
}

const NAMES_ITS_WORKSPACE = new Set<TableName>(['users', 'stores', 'products', 'highlightRules']);

/** The row as the server stores it, with the fields that only the server sets. */
export function stampRow(table: TableName, row: Row, { workspaceId, userId, clock, editedAt }: Writer): StampedRow {
  const stamped = {
    ...row,
    updatedAt: clock.next(),
    updatedBy: userId,
    editedAt: editedAt ?? new Date(clock.now).toISOString(),
  };
  if (NAMES_ITS_WORKSPACE.has(table)) return Object.assign(stamped, { workspaceId });
  // Only the planogram's own row counts: stamping it for a child's edit would make colleagues conflict.
  if (table === 'planograms') return Object.assign(stamped, { version: ((row as Row<'planograms'>).version ?? 0) + 1 });
  return stamped;
}
