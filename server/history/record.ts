import { groupBy } from '@/domain/group-by';
import { ACTION_KINDS, type PastAction } from '@/domain/history/deletions';
import { RECORDED_TABLES, type RecordedChange } from '@/domain/history/entries';
import type { WrittenRow } from '@/domain/protocol/ledger';
import type { TableRow } from '@/domain/protocol/stamps';
import {
  changedFields,
  contentOf,
  enclosingId,
  isLive,
  ownerOf,
  rowKey,
  sameFields,
  type FieldValues,
  type LookUp,
  type RowRef,
  type StampedRow,
  type TableName,
} from '@/domain/rows';
import { insertMany } from '@/server/storage/bulk';
import { rowsById, type WorkspaceStorage } from '@/server/storage/rows';
import { saveRows } from '@/server/storage/save-rows';

declare module '@/server/storage/schema' {
  interface Schema {
    /** One action's part in one planogram. */
    history: {
      workspace_id: string;
      planogram_id: string;
      /** That of its first row. */
      stamp: number;
      user_id: string | null;
      /** The index of its kind in `ACTION_KINDS`, which is 0 unless it only deleted. */
      deleted: number;
      /** A `StoredAction`. */
      body: string;
    };
  }
}

/** The `planogram_id` of stores, products, rules and settings. */
export const NO_PLANOGRAM = '';

/** An edit's `before` holds only the fields that differ from `after`. */
type StoredChange = [table: TableName, rowId: string, before: FieldValues | null, after: FieldValues | null];

export type StoredAction = [editedAt: string, changes: StoredChange[], madeRoom: StoredChange[]];

interface Action {
  userId: string | null;
  /** Whether its changes said when the user made them. */
  isDated?: boolean;
  written: WrittenRow[];
}

function pack({ table, row, stored }: WrittenRow): StoredChange {
  const after = row.deleted ? null : contentOf(row);
  const before = isLive(stored) ? (after ? changedFields(table, row, stored) : contentOf(stored)) : null;
  return [table, row.id, before, after];
}

export function unpack([table, rowId, before, after]: StoredChange): RecordedChange {
  return { table, rowId, before: before && { ...after, ...before }, after };
}

function isRecorded({ table, row, stored }: WrittenRow): boolean {
  if (!RECORDED_TABLES.has(table)) return false;
  return isLive(stored) ? row.deleted || !sameFields(table, stored, row) : !row.deleted;
}

function kindOf(deliberate: WrittenRow[], isDated = false): PastAction['kind'] {
  if (deliberate.some(({ row }) => !row.deleted)) return 'edit';
  return isDated ? 'dated' : 'deletion';
}

function planogramFinder(lookUp: LookUp): (written: TableRow) => string {
  const byOwner = new Map<string, string>();
  return ({ table, row }) => {
    if (table === 'planograms') return row.id;
    const owner = ownerOf(table, row);
    if (!owner) return NO_PLANOGRAM;
    const id = byOwner.get(owner.rowId) ?? enclosingId('planograms', owner, lookUp) ?? NO_PLANOGRAM;
    byOwner.set(owner.rowId, id);
    return id;
  };
}

/** Call in the commit that stores the rows. `lookUp` has all that they lie in. */
export function recordActions(workspace: WorkspaceStorage, actions: Action[], lookUp: LookUp): Promise<void> {
  const planogramOf = planogramFinder(lookUp);
  const records: unknown[][] = [];
  for (const { userId, isDated, written } of actions) {
    for (const [planogramId, rows] of groupBy(written.filter(isRecorded), planogramOf)) {
      const deliberate = rows.filter(({ row }) => !row.editStamp);
      const first = deliberate[0]?.row;
      if (!first) continue;
      const madeRoom = rows.filter(({ row }) => row.editStamp);
      const body: StoredAction = [first.editedAt ?? first.updatedAt, deliberate.map(pack), madeRoom.map(pack)];
      const kind = ACTION_KINDS.indexOf(kindOf(deliberate, isDated));
      records.push([workspace.workspaceId, planogramId, Date.parse(first.updatedAt), userId, kind, body]);
    }
  }
  const columns = ['workspace_id', 'planogram_id', 'stamp', 'user_id', 'deleted', 'body'];
  return insertMany(workspace, { table: 'history', columns }, records);
}

/** The stored versions of `refs`, by `rowKey`. */
async function readStored(workspace: WorkspaceStorage, refs: RowRef[]): Promise<Map<string, TableRow>> {
  const found = new Map<string, TableRow>();
  for (const [table, wanted] of groupBy(refs, (ref) => ref.table)) {
    const rows = await rowsById(workspace, table, [...new Set(wanted.map(({ rowId }) => rowId))]);
    for (const row of rows) found.set(rowKey({ table, rowId: row.id }), { table, row });
  }
  return found;
}

/** Stores rows that come by no push, and records them as one action. */
export async function saveAsAction(
  workspace: WorkspaceStorage,
  userId: string | null,
  rows: TableRow[],
): Promise<void> {
  const refOf = ({ table, row }: TableRow): RowRef => ({ table, rowId: row.id });
  const recorded = rows.filter(({ table }) => RECORDED_TABLES.has(table));
  const before = await readStored(workspace, recorded.map(refOf));
  await saveRows(workspace, rows);

  const known = new Map<string, StampedRow>();
  for (let level = recorded; level.length > 0;) {
    for (const entry of level) known.set(rowKey(refOf(entry)), entry.row);
    const owners = level.flatMap(({ table, row }) => ownerOf(table, row) ?? []);
    const unread = owners.filter((owner) => !known.has(rowKey(owner)));
    level = [...(await readStored(workspace, unread)).values()];
  }
  const written = recorded.map((entry) => ({ ...entry, stored: before.get(rowKey(refOf(entry)))?.row }));
  await recordActions(workspace, [{ userId, written }], (ref) => known.get(rowKey(ref)));
}
