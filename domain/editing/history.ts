import { rowIn, sum, withChanges, type Plan } from '@/domain/layout';
import { changedFields, descriptorOf } from '@/domain/rows';

import { reversed, type ChangeSet, type RowChange } from './change-set';
import { accept, refuse, refuseIfFull, type EditResult } from './result';

const MAX_UNDO_STEPS = 50;

/** This user's own steps, oldest first in `done`. Colleagues' edits never enter it. */
export interface History {
  done: readonly ChangeSet[];
  undone: readonly ChangeSet[];
}

export const NO_HISTORY: History = { done: [], undone: [] };

export function withStep(history: History, step: ChangeSet): History {
  return { done: [...history.done, step].slice(-MAX_UNDO_STEPS), undone: [] };
}

/** The change as it applies to the row of today, or null if that no longer says what the change expects. */
function rebased(plan: Plan, change: RowChange): RowChange | null {
  const current = rowIn(plan, change.table, change.id);
  const { table, before, after, incidental } = change;
  if (!current || !before) return current === before ? change : null;
  // Stamps are not compared, since the server's acknowledgement of our own change renews them.
  const drifted = Object.keys(changedFields(table, before, current));
  const set = after ? changedFields(table, before, after) : {};
  const isInTheWay = (field: string): boolean =>
    incidental ? field in set || field === descriptorOf(table).parent?.field : !(field in (current.gaveWay ?? {}));
  return drifted.some(isInTheWay)
    ? null
    : ({ ...change, before: current, after: after && { ...current, ...set } } as RowChange);
}

function orphanCount({ rows }: Plan): number {
  return (
    sum([...rows.fixtures.values()], ({ segmentId }) => (rows.segments.has(segmentId) ? 0 : 1)) +
    sum([...rows.positions.values()], ({ fixtureId }) => (rows.fixtures.has(fixtureId) ? 0 : 1))
  );
}

function placesDeletedProduct({ rows }: Plan, change: RowChange): boolean {
  return change.table === 'positions' && !!change.after && !!rows.products.get(change.after.productId)?.deleted;
}

function deliberateCount(changes: readonly RowChange[]): number {
  return changes.filter(({ incidental }) => !incidental).length;
}

function replay(plan: Plan, step: ChangeSet, verb: 'undo' | 'redo'): EditResult {
  const wanted = verb === 'undo' ? reversed(step.changes) : step.changes;
  const changes = wanted.map((change) => rebased(plan, change)).filter((change) => change !== null);
  // A neighbour that has been moved since stays where it is.
  const isWhole = deliberateCount(changes) === deliberateCount(wanted);
  // A colleague may also have filled a fixture that this would delete, or deleted one that this would fill.
  const leavesOrphans = orphanCount(withChanges(plan, changes)) > orphanCount(plan);
  if (!isWhole || leavesOrphans || changes.some((change) => placesDeletedProduct(plan, change))) {
    return refuse({ code: 'changedSince' });
  }
  const moreRows = sum(changes, ({ before, after }) => (before ? 0 : 1) - (after ? 0 : 1));
  return refuseIfFull(plan, moreRows) ?? accept({ ...step.action, verb }, changes);
}

export interface Travel {
  result: EditResult;
  /** Without the step, if it was refused. */
  history: History;
}

/** A new edit that takes the last step back, or null if there is none. */
export function undo(plan: Plan, { done, undone }: History): Travel | null {
  const step = done[done.length - 1];
  if (!step) return null;
  const result = replay(plan, step, 'undo');
  return { result, history: { done: done.slice(0, -1), undone: result.ok ? [...undone, step] : undone } };
}

export function redo(plan: Plan, { done, undone }: History): Travel | null {
  const step = undone[undone.length - 1];
  if (!step) return null;
  const result = replay(plan, step, 'redo');
  return { result, history: { done: result.ok ? [...done, step] : done, undone: undone.slice(0, -1) } };
}
