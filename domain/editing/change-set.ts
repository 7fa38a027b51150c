import { sameFields, type Row, type TableName } from '@/domain/rows';

/** Of an edit that is made again: when the user first made it, and the lost version that it brings back. */
export interface EditOrigin {
  editedAt?: string;
  broughtBack?: string;
  seal?: string;
}

/** One row before and after an edit. No `before` means that it is added; no `after`, that it is deleted. */
export type RowChange<T extends TableName = TableName> = {
  [K in T]: {
    table: K;
    id: string;
    before: Row<K> | null;
    after: Row<K> | null;
    incidental?: true;
    /** Part of an action that a colleague may also take: the server skips it where it would conflict. */
    optional?: true;
    origin?: EditOrigin;
  };
}[T];

/** Stored in the queue, so a released verb is never renamed. */
export type ActionVerb =
  | 'add'
  | 'edit'
  | 'delete'
  | 'facings'
  | 'move'
  | 'resize'
  | 'mirror'
  | 'duplicate'
  | 'closeGaps'
  | 'import'
  | 'publish'
  | 'reset'
  | 'start'
  | 'mark'
  | 'unmark'
  | 'finish'
  | 'takeBack'
  | 'undo'
  | 'redo';

/** What the user did, and to which item, so that the queue can say it in words. */
export interface Action {
  verb: ActionVerb;
  table: TableName;
  rowId: string;
}

/**
 * One action: one undo step, one pending item and one group on the wire. It changes each row at most once,
 * adds parents before their children and deletes children before their parents.
 */
export interface ChangeSet {
  action: Action;
  changes: RowChange[];
}

export type NewId = () => string;

export function added<T extends TableName>(table: T, row: Row<T>): RowChange {
  return { table, id: row.id, before: null, after: row } as RowChange;
}

export function updated<T extends TableName>(table: T, row: Row<T>, patch: Partial<Row<T>>): RowChange {
  return { table, id: row.id, before: row, after: { ...row, ...patch } } as RowChange;
}

/**
 * The row only makes room for another's edit, in the fields that its descriptor lists under `givesWay`.
 * That is nobody's edit of it: it conflicts with nothing, and no card, count or "edited by" tells of it.
 */
export function gaveWay<T extends TableName>(table: T, row: Row<T>, patch: Partial<Row<T>>): RowChange {
  return { ...updated(table, row, patch), incidental: true };
}

export function removed<T extends TableName>(table: T, row: Row<T>): RowChange {
  return { table, id: row.id, before: row, after: null } as RowChange;
}

function changesAnything({ table, before, after }: RowChange): boolean {
  return before === null || after === null || !sameFields(table, before, after);
}

/** Leaves out rows that stay as they are, since writing them would invent conflicts. */
export function changeSet(action: Action, changes: RowChange[]): ChangeSet {
  return { action, changes: changes.filter(changesAnything) };
}

/** The action that consists of one row's change. */
export function singleChange(change: RowChange): ChangeSet {
  const verb = change.before === null ? 'add' : change.after === null ? 'delete' : 'edit';
  return changeSet({ verb, table: change.table, rowId: change.id }, [change]);
}

/** The changes that take these back, in the opposite order so that references still hold. */
export function reversed(changes: readonly RowChange[]): RowChange[] {
  return changes.map((change) => ({ ...change, before: change.after, after: change.before }) as RowChange).reverse();
}
