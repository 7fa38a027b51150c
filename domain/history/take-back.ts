import { added, gaveWay, removed, updated, type RowChange } from '@/domain/editing/change-set';
import { rowIn, type Plan } from '@/domain/layout';
import {
  changedFields,
  descriptorOf,
  fieldValue,
  isLive,
  ownerOf,
  referencesIn,
  sameFields,
  asSet,
  TABLE_NAMES,
  type FieldValues,
  type LookUp,
  type Row,
  type RowRef,
} from '@/domain/rows';

import type { RecordedChange, WholeAction } from './entries';

export type Obstacle = 'nothingLeft' | 'placeGone' | 'productGone' | 'lastSegment';

export interface TakingBack {
  changes: RowChange[];
  /** Someone's later work would be overwritten or deleted, or a part of the action can no longer be taken back. */
  isChangedSince: boolean;
}

const PARENTS_FIRST = ['planograms', 'segments', 'fixtures', 'positions'] as const;

function byDepth(one: RowChange, other: RowChange): number {
  return TABLE_NAMES.indexOf(one.table) - TABLE_NAMES.indexOf(other.table);
}

function rowOf(plan: Plan, { table, rowId }: RowRef): Row | null {
  return rowIn(plan, table, rowId);
}

function isAsLeft(plan: Plan, change: RecordedChange): boolean {
  const { table, after } = change;
  const row = rowOf(plan, change);
  return row && after ? sameFields(table, row, after) || sameFields(table, asSet(row), after) : !row && !after;
}

/** Sets back only the fields that the action set. A row that it added is left to `removals`. */
function reversal(plan: Plan, change: RecordedChange, held: LookUp): RowChange[] {
  const { table, rowId, before, after } = change;
  const row = rowOf(plan, change);
  if (before && after && row) {
    const patch = changedFields(table, after, before);
    return sameFields(table, row, { ...row, ...patch }) ? [] : [updated(table, row, patch)];
  }
  if (after || row) return [];
  return [added(table, { ...held(change), ...before, id: rowId, deleted: false } as Row)];
}

/** A neighbour goes back only if it has not moved again. */
function movingBack(plan: Plan, change: RecordedChange): RowChange[] {
  const { table, before, after } = change;
  const row = rowOf(plan, change);
  if (!row || !before || !after) return [];
  const patch: FieldValues = changedFields(table, after, before);
  const watched = [...Object.keys(patch), descriptorOf(table).parent?.field ?? 'id'];
  return watched.every((field) => fieldValue(row, field) === after[field]) ? [gaveWay(table, row, patch)] : [];
}

/** The rows that the action added, with all that will lie in them after `edits`, children first. */
function removals(plan: Plan, addedIds: string[], edits: RowChange[]): RowChange[] {
  const going = new Set(addedIds);
  const edited = new Map(edits.map(({ id, after }) => [id, after]));
  return PARENTS_FIRST.flatMap((table) => {
    const rows: Row[] = table === 'planograms' ? [plan.planogram] : [...plan.rows[table].values()];
    return rows.flatMap((row) => {
      if (!going.has(row.id) && !going.has(ownerOf(table, edited.get(row.id) ?? row)?.rowId ?? '')) return [];
      going.add(row.id);
      return [removed(table, row)];
    });
  }).reverse();
}

function obstacleTo(plan: Plan, changes: RowChange[], held: LookUp): Obstacle | null {
  const outcomes = new Map(changes.map(({ id, after }) => [id, after]));
  const stays = (ref: RowRef): boolean => !!(outcomes.has(ref.rowId) ? outcomes.get(ref.rowId) : rowOf(plan, ref));
  for (const ref of changes.flatMap(({ table, after, incidental }) => (incidental ? [] : referencesIn(table, after)))) {
    if (ref.table === 'products' && !isLive(held(ref) ?? rowOf(plan, ref))) return 'productGone';
    if (ref.table !== 'products' && ref.table !== 'stores' && !stays(ref)) return 'placeGone';
  }
  const segmentIds = [...plan.rows.segments.keys(), ...changes.flatMap((c) => (c.table === 'segments' ? c.id : []))];
  const losesSegments = segmentIds.length > 0 && !segmentIds.some((rowId) => stays({ table: 'segments', rowId }));
  return losesSegments && stays({ table: 'planograms', rowId: plan.planogram.id }) ? 'lastSegment' : null;
}

/** The edit that undoes a past action on today's plan. `held` has tombstones and products. */
export function takeBack(plan: Plan, action: WholeAction, held: LookUp): TakingBack | Obstacle {
  const recorded = action.changes.filter(({ table }) => PARENTS_FIRST.some((name) => name === table));
  const addedIds = recorded.filter(({ before }) => !before).map(({ rowId }) => rowId);
  const deliberate = recorded.flatMap((change) => reversal(plan, change, held));
  const edits = [...deliberate, ...action.madeRoom.flatMap((change) => movingBack(plan, change))];
  const gone = removals(plan, addedIds, edits);
  if (deliberate.length + gone.length === 0) return 'nothingLeft';

  const goneIds = new Set(gone.map(({ id }) => id));
  const changes = [...edits.filter(({ id }) => !goneIds.has(id)).sort(byDepth), ...gone];
  const isChangedSince = gone.length > addedIds.length || !recorded.every((change) => isAsLeft(plan, change));
  return obstacleTo(plan, changes, held) ?? { changes, isChangedSince };
}
