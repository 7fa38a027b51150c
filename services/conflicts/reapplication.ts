import type { EditOrigin } from '@/domain/editing/change-set';
import {
  changedFields,
  descriptorOf,
  editStampOf,
  holdsPositions,
  isLive,
  MAX_ROWS_PER_PLANOGRAM,
  mayDeleteAttachment,
  mayEdit,
  mergedIntoOf,
  referencesIn,
  rowKey,
  sameFields,
  type FieldValues,
  type Fixture,
  type Row,
  type RowRef,
} from '@/domain/rows';
import { isDeliberate } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedAction, RefusedChange } from '@/services/queue/queue.types';

import { changesOf, type EntryRows } from './entry-rows.service';
import type { Replay } from './replay';
import type { BlockReason, Named } from './summary.types';

/** What the user corrected in the form that a blocked entry opened. */
export interface Correction extends RowRef {
  fields: FieldValues;
}

export interface Block {
  reason: BlockReason;
  ref: RowRef;
  usedBy?: Named[];
}

/** What applying an entry does besides setting the user's own fields. */
export interface SideEffect extends RowRef {
  /** `adds`: the server lacks it. `restores`: it is deleted there. `overwrites`: it was edited since a restore. */
  kind: 'adds' | 'restores' | 'alsoDeletes' | 'overwrites';
}

/** How a row that a restore lost comes back: with its own time, and the server's seal if it has one. */
export function originOf(lost: Row): EditOrigin {
  return {
    editedAt: lost.editedAt ?? undefined,
    broughtBack: editStampOf(lost) ?? undefined,
    seal: 'seal' in lost ? lost.seal : undefined,
  };
}

/** Plays an entry's actions again over the server's rows. What cannot be applied stays, and the rest is. */
export class Reapplication {
  readonly effects: SideEffect[] = [];
  readonly rest: RefusedAction[] = [];
  /** Why the first of `rest` stays. */
  block: Block | null = null;
  private readonly around: Map<string, Row>;
  private readonly own: Map<string, RefusedChange>;
  private readonly blockedRows = new Set<string>();

  /** `standing` holds, by `rowKey`, the refusals that the server would repeat. */
  constructor(
    private readonly rows: EntryRows,
    private readonly replay: Replay,
    private readonly entry: ConflictEntry,
    private readonly standing: ReadonlyMap<string, Block>,
    private readonly correction?: Correction,
  ) {
    this.around = new Map(entry.restored?.around.map(({ table, row }) => [rowKey({ table, rowId: row.id }), row]));
    this.own = new Map(
      changesOf(entry)
        .filter(isDeliberate)
        .map((change) => [rowKey(change), change]),
    );
    for (const action of entry.actions) {
      // Rows that a restore lost come from many actions, so each stands alone.
      const steps = action.changes[0]?.broughtBack ? action.changes.map((change) => [change]) : [action.changes];
      const changes = steps.filter((step) => !this.attempt(() => this.play(step))).flat();
      for (const change of changes.filter(isDeliberate)) this.blockedRows.add(rowKey(change));
      if (changes.length > 0) this.rest.push({ ...action, changes });
      replay.finish(action.action);
    }
    this.refill();
  }

  private attempt(work: () => Block | null, isOptional = false): boolean {
    const { length } = this.effects;
    const block = this.replay.attempt(work);
    if (block) this.effects.length = length;
    if (!isOptional) this.block ??= block;
    return !block;
  }

  private play(changes: RefusedChange[]): Block | null {
    for (const change of changes) {
      const block = this.playOne(change);
      if (block) return block;
    }
    return null;
  }

  private playOne(change: RefusedChange): Block | null {
    if (change.incidental) this.replay.giveWay(change);
    if (change.incidental || this.rows.isBroughtBack(change)) return null;
    const block = this.standing.get(rowKey(change)) ?? (this.blockedRows.has(rowKey(change)) ? this.block : null);
    const origin = change.broughtBack && change.row ? originOf(change.row) : undefined;
    return block ?? (change.op === 'delete' ? this.delete(change, origin) : this.upsert(change, origin));
  }

  private upsert(change: RefusedChange, origin?: EditOrigin): Block | null {
    const { replay, correction } = this;
    const row = replay.outcomeOf(
      change,
      correction && rowKey(correction) === rowKey(change) ? correction.fields : undefined,
    );
    if (!descriptorOf(change.table).fields.safeParse(row).success) return { reason: 'invalid', ref: change };
    const current = replay.current(change);
    if (isLive(current) && sameFields(change.table, current, row)) return this.ensureReferences(change, row);
    this.noteOverwrite(change);
    const block = this.ensureReferences(change, row) ?? this.checkAllowed(change, origin);
    if (!isLive(current) && (change.was ?? origin)) this.note(change, current ? 'restores' : 'adds');
    replay.put(change, row, { origin });
    return block;
  }

  private ensureReferences({ table }: RowRef, row: Row): Block | null {
    for (const ref of referencesIn(table, row)) {
      const block = this.ensureLive(ref);
      if (block) return block;
      if (ref.table === 'fixtures' && !holdsPositions((this.replay.current(ref) as Fixture).type))
        return { reason: 'holds_no_positions', ref };
    }
    return null;
  }

  /** Brings a row back if it must, as the user last had it. */
  private ensureLive(ref: RowRef): Block | null {
    const current = this.replay.current(ref);
    // A deleted store keeps its contents live, so the walk goes on past a live row. A merged product lives on in its twin.
    if (current && (!current.deleted || mergedIntoOf(current))) return this.ensureReferences(ref, current);
    const lost = this.around.get(rowKey(ref));
    const row = lost ?? current;
    if (!row) return { reason: 'parent_missing', ref };
    const origin = lost && originOf(lost);
    const block = this.ensureReferences(ref, row) ?? this.checkAllowed(ref, origin);
    this.note(ref, current ? 'restores' : 'adds');
    this.replay.put(ref, { ...row, deleted: false }, { origin });
    return block;
  }

  private delete(ref: RowRef, origin?: EditOrigin): Block | null {
    const { replay, rows } = this;
    // Nothing inside a deleted store can change, and it is out of sight already.
    const store = ref.table !== 'stores' && rows.cache.enclosing('stores', ref);
    if ((store && !isLive(replay.current({ table: 'stores', rowId: store.id }))) || !isLive(replay.current(ref)))
      return null;
    for (const child of rows.liveChildren(replay, ref)) this.delete(child);
    const own = this.own.get(rowKey(ref));
    if (own?.op === 'delete') this.noteOverwrite(own);
    else this.note(ref, 'alsoDeletes');
    replay.delete(ref, origin);
    return this.checkAllowed(ref);
  }

  private checkAllowed(ref: RowRef, origin?: EditOrigin): Block | null {
    const { actor, cache } = this.rows;
    if (!actor || (origin?.seal && !cache.held(ref))) return null;
    const file = ref.table === 'attachments' && cache.known({ table: ref.table, rowId: ref.rowId });
    return (file ? mayDeleteAttachment(actor, file) : mayEdit(actor, ref.table)) ? null : { reason: 'forbidden', ref };
  }

  private note({ table, rowId }: RowRef, kind: SideEffect['kind']): void {
    this.effects.push({ table, rowId, kind });
  }

  private noteOverwrite(change: RefusedChange): void {
    const upTo = this.entry.restored?.upTo;
    const theirs = this.rows.cache.held(change);
    if (!upTo || !isLive(theirs) || (editStampOf(theirs) ?? '') <= upTo) return;
    const { broughtBack, editedAt } = theirs;
    const isOlderLostVersion =
      broughtBack &&
      broughtBack <= (change.broughtBack ?? change.baseUpdatedAt ?? '') &&
      (editedAt ?? '') <= broughtBack;
    if (!isOlderLostVersion) this.note(change, 'overwrites');
  }

  /** Whether the user had this row, which the server does not, when they made the entry's first action. */
  private wasThere(ref: RowRef, owner: RowRef): boolean {
    if (isLive(this.replay.current(ref)) || this.own.has(rowKey(ref)) || this.entry.deletedToo?.includes(ref.rowId))
      return false;
    if (this.entry.restored) return isLive(this.around.get(rowKey(ref)));
    const { cache, database } = this.rows;
    const tombstone = cache.held(ref);
    // Where an action does not say what the user had seen, what went in one action with its owner is taken.
    const oneActionEarlier = Date.parse(cache.held(owner)?.updatedAt ?? '') - MAX_ROWS_PER_PLANOGRAM;
    const seenUpTo = Date.parse(this.entry.actions[0]?.seenUpTo ?? '') || oneActionEarlier;
    // What the user deleted stays so, unless it went with its owner, as from another of their devices.
    const isOwnDelete =
      database.isMe(tombstone?.updatedBy ?? null) && tombstone?.editedAt !== cache.held(owner)?.editedAt;
    return !!tombstone && !isOwnDelete && Date.parse(tombstone.updatedAt ?? '') > seenUpTo;
  }

  /** What has come back is filled as the user had it, and neighbours stand where they had made room. */
  private refill(): void {
    const { replay, rows, effects, entry } = this;
    // The list grows as it is walked, down to the positions.
    for (const { kind, ...owner } of effects) {
      if (kind !== 'adds' && kind !== 'restores') continue;
      for (const child of rows.childrenOf(owner)) {
        if (isLive(replay.current(owner)) && this.wasThere(child, owner))
          this.attempt(() => this.ensureLive(child), true);
      }
    }
    for (const { table, row } of this.block ? [] : (entry.restored?.around ?? [])) {
      const ref = { table, rowId: row.id };
      const current = replay.current(ref);
      const onlyMadeRoom = isLive(current) && row.editStamp && row.editStamp === editStampOf(current);
      if (onlyMadeRoom && (current.updatedAt ?? '') <= (entry.restored?.upTo ?? '')) {
        replay.put(ref, { ...current, ...changedFields(table, current, row) }, { incidental: true });
      }
    }
    const subject = effects.find(({ kind }) => kind === 'adds' || kind === 'restores') ?? entry.actions[0]?.action;
    if (subject) replay.finish({ verb: 'edit', table: subject.table, rowId: subject.rowId });
  }
}
