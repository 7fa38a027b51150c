import type { ActionVerb, ChangeSet } from '@/domain/editing/change-set';
import type { FixtureType, Row, TableName } from '@/domain/rows';
import type { CauseReason, ConflictEntry } from '@/services/queue/queue.types';

export interface Named {
  id: string;
  name: string;
}

/** A row, with what it takes to name it in words. */
export interface Item {
  table: TableName;
  id: string;
  /** Its name; a position's product, a sign's text or a segment's number from 1. Null where it has none. */
  name: string | null;
  fixtureType: FixtureType | null;
  /** Tells one shelf from another. */
  fixtureYCm: number | null;
}

/** A reference, such as `productId`, is given as the item that it points to. */
export type ShownValue = string | number | null | Item;

export interface ActionSummary {
  id: string;
  verb: ActionVerb;
  item: Item;
  planogram: Named | null;
  store: Named | null;
  createdAt: string;
  rowCount: number;
}

export interface FieldEdit {
  field: string;
  from: ShownValue;
  to: ShownValue;
}

export interface PendingAction extends ActionSummary {
  attempts: number;
  /** What it changes on its own item. Empty for an add or a delete. */
  fields: FieldEdit[];
}

export interface RowDifference {
  item: Item;
  mine: 'present' | 'deleted';
  /** `absent`: the server has never had the row. */
  theirs: 'present' | 'deleted' | 'absent';
  /** Filled where both are present. */
  fields: { field: string; mine: ShownValue; theirs: ShownValue }[];
  /** What the colleague changed in it. */
  theirEdits: FieldEdit[];
}

export type BlockReason =
  'code_taken' | 'invalid' | 'product_in_use' | 'parent_missing' | 'holds_no_positions' | 'forbidden' | 'downloading';

export type FormRow = { [T in TableName]: { table: T; row: Row<T> } }[TableName];

/** With a `form`, open it on that row and pass what the user corrected to `applyMine`. */
export interface Blocked {
  reason: BlockReason;
  item: Item;
  usedBy: Named[];
  form: FormRow | null;
}

export interface ApplyMine {
  /** Whether any of it can be applied. */
  possible: boolean;
  /** Why the rest cannot. */
  blocked: Blocked | null;
  /** Ask first if it brings back what was deleted, deletes what the user had not seen, or undoes a newer edit. */
  restores: Item[];
  alsoDeletes: Item[];
  overwrites: Item[];
}

/** Its summary is that of the action that conflicted. */
export interface Conflict extends ActionSummary {
  reason: CauseReason;
  /** The server's own words, in English. */
  message: string | null;
  /** What a colleague deleted, if the actions lie in it. */
  deleted: Item | null;
  /** Who changed the contested row, and when. Null if the conflict is not about a newer version. */
  changedBy: string | null;
  changedAt: string | null;
  /** Later actions that failed because of it. */
  laterActionCount: number;
  /** The first of `differenceCount` rows, contested ones first. */
  differences: RowDifference[];
  differenceCount: number;
  applyMine: ApplyMine;
  /** What the user was shown, for `applyMine` and `keepTheirs` to build on. */
  shown: { entry: ConflictEntry; changeSets: ChangeSet[]; remainder: ConflictEntry[] };
}

/** The entries of one planogram, or those outside any. */
export interface ConflictGroup {
  planogram: Named | null;
  store: Named | null;
  entries: ConflictEntry[];
}
