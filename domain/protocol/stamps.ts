import {
  contentOf,
  descriptorOf,
  editStampOf,
  type Row,
  type RowsByTable,
  type StampedRow,
  type TableName,
} from '@/domain/rows';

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

/** What stamping a row takes of its workspace. */
export interface Stamper {
  workspaceId: string;
  clock: StampClock;
  /** A digest that only this workspace's server can make. */
  sign(text: string): string;
}

export interface Edit {
  /** Null for the command line. */
  userId: string | null;
  /** When the user made it, if not just now. */
  editedAt?: string;
  broughtBack?: string;
}

/** A field user's work needs stores and products, and so may bring back, unchanged, those that a restore lost. */
export function sealOf({ sign }: Stamper, table: TableName, row: Row): string | null {
  if (table !== 'stores' && table !== 'products') return null;
  const content = contentOf(row);
  const fields = Object.keys(content).sort();
  return sign(JSON.stringify([table, row.id, fields.map((field) => content[field])]));
}

/** The row as the server stores it after an edit, with the fields that only the server sets. */
export function stampRow(stamper: Stamper, table: TableName, row: Row, edit: Edit): StampedRow {
  const { workspaceId, clock } = stamper;
  const { parent, subject } = descriptorOf(table);
  const editedAt = edit.editedAt ?? new Date(clock.now).toISOString();
  const stamped = { ...row, updatedAt: clock.next(), updatedBy: edit.userId, editedAt };
  if (row.editStamp) stamped.editStamp = null;
  if (edit.broughtBack) stamped.broughtBack = edit.broughtBack;
  const seal = sealOf(stamper, table, row);
  if (!parent && !subject) return Object.assign(stamped, { workspaceId }, seal && { seal });
  // Only the planogram's own row counts: stamping it for a child's edit would make colleagues conflict.
  if (table === 'planograms') return Object.assign(stamped, { version: ((row as Row<'planograms'>).version ?? 0) + 1 });
  return stamped;
}

/** For a change that is nobody's edit of the row: devices pull it, and its author and time stay. */
export function stampInPassing({ clock }: Stamper, row: Row): StampedRow {
  return { ...row, editStamp: editStampOf(row), updatedAt: clock.next() };
}
