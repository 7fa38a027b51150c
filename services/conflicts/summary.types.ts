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

export interface PendingAction extends ActionSummary {
  attempts: number;
  /** What it changes on its own item. Empty for an add or a delete. */
  fields: { field: string; from: ShownValue; to: ShownValue }[];
}

export interface RowDifference {
  item: Item;
  mine: 'present' | 'deleted';
  /** `absent`: the server has never had the row. */
  theirs: 'present' | 'deleted' | 'absent';
  /** Filled where both are present. */
  fields: { field: string; mine: ShownValue; theirs: ShownValue }[];
}

export type BlockReason =
  'code_taken' | 'invalid' | 'product_in_use' | 'parent_missing' | 'holds_no_positions' | 'forbidden' | 'downloading';

export type FormRow = { [T in TableName]: { table: T; row: Row<T> } }[TableName];

export type ApplyMine =
  /** Ask first if it `restores` deleted parents or `alsoDeletes` items that the user had not seen. */
  | { possible: true; restores: Item[]; alsoDeletes: Item[] }
  /** With a `form`, open it on that row and pass what the user corrected to `applyMine`. */
  | { possible: false; reason: BlockReason; item: Item; usedBy: Named[]; form: FormRow | null };

/** Its summary is that of the action that conflicted. */
export interface Conflict extends ActionSummary {
  reason: CauseReason;
  /** The server's own words, in English. */
  message: string | null;
  /** Who changed the contested row, by e-mail address, and when. Null if the conflict is not about a newer version. */
  changedBy: string | null;
  changedAt: string | null;
  /** Later actions that failed because of it. */
  laterActionCount: number;
  /** The first of `differenceCount` rows, contested ones first. */
  differences: RowDifference[];
  differenceCount: number;
  applyMine: ApplyMine;
  /** What the user was shown, for `applyMine` and `keepTheirs` to build on. */
  shown: { entry: ConflictEntry; changeSets: ChangeSet[] };
}
