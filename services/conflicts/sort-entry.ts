import { fieldValue, isLive, referencesIn, rowKey } from '@/domain/rows';
import { isDeliberate } from '@/services/queue/overlay';
import type { Cause, ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import type { EntryRows } from './entry-rows.service';
import type { Replay } from './replay';

/** The deleted row, such as a shelf, that an entry's first action met. */
export function deletedSubjectOf(rows: EntryRows, { causes, actions: [first] }: ConflictEntry): Cause | null {
  for (const cause of causes) {
    const change = first?.changes.find((one) => rowKey(one) === rowKey(cause));
    const gone = change && rows.deletedAround(change);
    if (gone) return { ...cause, ...gone };
  }
  return null;
}

/** An entry that is being put together, which knows the actions that cannot be decided without it. */
class Held {
  readonly entry: ConflictEntry;
  /** Rows, and single fields of rows. */
  private readonly claims = new Set<string>();
  private readonly deletedSubject: string | null;

  constructor(
    private readonly rows: EntryRows,
    start: ConflictEntry,
    first: RefusedAction,
  ) {
    this.entry = { ...start, actions: [] };
    for (const cause of start.causes) this.claims.add(rowKey(cause));
    this.add(first);
    const subject = deletedSubjectOf(rows, this.entry);
    this.deletedSubject = subject && rowKey(subject);
  }

  add(action: RefusedAction): void {
    this.entry.actions.push(action);
    for (const change of action.changes.filter(isDeliberate)) {
      if (!change.was) this.claims.add(rowKey(change));
      for (const field in change.was) this.claims.add(`${rowKey(change)}/${field}`);
    }
  }

  isNeededBy({ changes }: RefusedAction): boolean {
    return changes.filter(isDeliberate).some((change) => {
      const key = rowKey(change);
      const gone = this.rows.deletedAround(change);
      const parents = referencesIn(change.table, change.payload).filter((ref) => !isLive(this.rows.cache.held(ref)));
      const wanted = [
        key,
        ...Object.keys(change.payload ?? {}).map((field) => `${key}/${field}`),
        ...parents.map(rowKey),
      ];
      return wanted.some((claim) => this.claims.has(claim)) || (gone !== null && rowKey(gone) === this.deletedSubject);
    });
  }

  /** Rows that the user has since deleted must not come back with the entry. */
  forget(deleted: Set<string>): void {
    this.entry.actions = this.entry.actions.map((action) => {
      const changes = action.changes.filter((change) => !deleted.has(rowKey(change)));
      return changes.length < action.changes.length ? { ...action, changes } : action;
    });
  }
}

function appliesStill(rows: EntryRows, replay: Replay, changes: RefusedChange[]): boolean {
  const own = new Map(changes.map((change) => [rowKey(change), change]));
  return changes.every((change) => {
    if (change.op === 'delete') return rows.liveChildren(replay, change).every((child) => own.has(rowKey(child)));
    const hasParents = referencesIn(change.table, replay.outcomeOf(change)).every(
      (parent) => isLive(replay.current(parent)) || own.get(rowKey(parent))?.op === 'upsert',
    );
    const row = replay.current(change);
    if (!change.was) return hasParents;
    // A value that differs from the one that the user saw was set by a later edit, unless the row only made room.
    const isAsSeen = ([field, was]: [string, unknown]): boolean =>
      fieldValue(row ?? {}, field) === was || field in (row?.gaveWay ?? {});
    return hasParents && isLive(row) && Object.entries(change.was).every(isAsSeen);
  });
}

function release(replay: Replay, { action, createdAt, changes }: RefusedAction): void {
  for (const change of changes) {
    const origin = { editedAt: change.editedAt ?? createdAt };
    if (change.incidental) replay.giveWay(change);
    else if (change.op === 'delete') replay.delete(change, origin);
    else replay.put(change, replay.outcomeOf(change), { origin });
  }
  replay.finish(action);
}

/**
 * The server refuses all that is chained to a refused change. Of those later actions, this plays into `replay` the
 * ones that do not depend on it, and gives an entry of its own to each that meets another edit of a colleague.
 */
export function sortEntry(rows: EntryRows, replay: Replay, entry: ConflictEntry): ConflictEntry[] {
  const [first, ...later] = entry.actions;
  if (!first || later.length === 0) return [entry];
  const own = new Held(rows, entry, first);
  const held = [own];
  for (const action of later) {
    const changes = action.changes.filter(isDeliberate);
    const overtaken = changes.filter((change) => rows.isOvertaken(change));
    const needed = held.findLast((one) => one.isNeededBy(action));
    if (needed) {
      needed.add(action);
    } else if (overtaken.length > 0) {
      const causes = overtaken.map(({ table, rowId }): Cause => ({ table, rowId, reason: 'stale', message: null }));
      held.push(new Held(rows, { ...entry, id: action.id, causes }, action));
    } else if (!action.isRefusedItself && appliesStill(rows, replay, changes)) {
      release(replay, action);
      const deleted = new Set(changes.filter(({ op }) => op === 'delete').map(rowKey));
      if (deleted.size > 0) held.forEach((one) => one.forget(deleted));
    } else {
      own.add(action);
    }
  }
  return own.entry.actions.length === entry.actions.length ? [entry] : held.map((one) => one.entry);
}
