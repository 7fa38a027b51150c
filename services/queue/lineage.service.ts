import type { RowChange } from '@/domain/editing/change-set';
import { editStampOf, isLive, rowKey, sameFields, type Row } from '@/domain/rows';

import type { Journal } from './journal.service';
import { isDeliberate } from './overlay';
import type { ConflictEntry, PendingChange } from './queue.types';

export type Basis = Pick<PendingChange, 'baseUpdatedAt' | 'after'>;

/** From the stamp `since` to the stamp `until`, only this device changed the row. */
interface OwnRun {
  since: string;
  until: string | null;
}

/**
 * Decides which version an edit builds on. A screen's copy of a row can lag behind the acknowledgements of its own
 * edits, which must not conflict, or behind a colleague's edit, which must. Screens do not outlive the app, so
 * neither does this record.
 */
export class Lineage {
  private readonly runs = new Map<string, OwnRun>();
  private readonly refusals = new Map<string, { entryId: string; changeId: string }>();

  constructor(
    private readonly userId: string,
    private readonly journal: Journal,
  ) {}

  acknowledged(change: PendingChange, row: Row | null): void {
    // Deleting what a colleague had already deleted is accepted, but the tombstone is theirs.
    if (change.incidental || row?.updatedBy !== this.userId) return;
    const run = this.runs.get(rowKey(change));
    const continues = run && (change.after !== undefined || run.until === change.baseUpdatedAt);
    this.runs.set(rowKey(change), {
      since: continues ? run.since : (change.baseUpdatedAt ?? ''),
      until: editStampOf(row),
    });
  }

  refused({ id: entryId, actions }: ConflictEntry): void {
    for (const { changes } of actions) {
      for (const change of changes.filter(isDeliberate))
        this.refusals.set(rowKey(change), { entryId, changeId: change.id });
    }
  }

  /** A restored server hands out its lost stamps again. */
  forgetStamps(): void {
    this.runs.clear();
  }

  /** `previous` is the row's last pending change that was made on purpose. */
  basisOf(edit: RowChange, visible: Row | null, previous: PendingChange | undefined): Basis {
    if (edit.table === 'attachments') return { baseUpdatedAt: null };
    const current = { baseUpdatedAt: visible && editStampOf(visible), after: previous?.id };
    const { table, before, after } = edit;
    const seen = before ?? after;
    if (!seen || (isLive(visible) && sameFields(table, seen, visible))) return current;

    const asSeen = { baseUpdatedAt: visible && editStampOf(seen) };
    if (!before && !isLive(visible)) return previous || visible?.updatedBy === this.userId ? current : asSeen;

    const key = rowKey({ table, rowId: edit.id });
    const refusal = this.refusals.get(key);
    // A tap on top of a change that was refused a moment ago shares its fate.
    if (!previous && refusal && this.journal.conflicts.has(refusal.entryId))
      return { ...asSeen, after: refusal.changeId };
    // A pull can bring the device's own change before its acknowledgement does.
    if (previous && visible?.updatedBy === this.userId) return current;
    return this.onlyOwnChangesSince(key, editStampOf(seen), current.baseUpdatedAt) ? current : asSeen;
  }

  private onlyOwnChangesSince(key: string, seen: string | null, held: string | null): boolean {
    const run = this.runs.get(key);
    return seen === held || (run?.until === held && run.since <= (seen ?? ''));
  }
}
