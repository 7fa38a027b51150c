import type { ChangeSet } from '@/domain/editing/change-set';
import {
  descriptorOf,
  holdsPositions,
  isLive,
  mayDeleteAttachment,
  mayEdit,
  referencesIn,
  rowKey,
  type FieldValues,
  type Fixture,
  type Row,
  type RowRef,
} from '@/domain/rows';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramsPlacing } from '@/services/planograms/planogram-rows.queries';
import { withPatches } from '@/services/queue/overlay';
import type { RefusedChange } from '@/services/queue/queue.types';

import type { EntryRows } from './entry-rows.service';
import { lineUpSegments, restoreSegments } from './line-up.service';
import { Replay } from './replay';
import { itemOf } from './summarise.service';
import type { ApplyMine, BlockReason, FormRow, Item, Named } from './summary.types';

export interface ApplyPlan {
  applyMine: ApplyMine;
  changeSets: ChangeSet[];
}

/** What the user corrected in the form that a blocked entry opened. */
export interface Correction extends RowRef {
  fields: FieldValues;
}

interface Block {
  reason: BlockReason;
  ref: RowRef;
  usedBy?: Named[];
}

/** Plays an entry's actions again over the server's rows, and notes what else that takes or why it cannot work. */
class Reapplication {
  readonly replay: Replay;
  readonly restores: RowRef[] = [];
  readonly alsoDeletes: RowRef[] = [];
  block: Block | null = null;
  private readonly deletedByUser: Set<string>;

  constructor(
    private readonly rows: EntryRows,
    private readonly correction?: Correction,
  ) {
    this.replay = new Replay(rows.cache);
    this.deletedByUser = new Set(rows.changes.filter(({ op }) => op === 'delete').map(rowKey));
    for (const { action, changes } of rows.entry.actions) {
      for (const change of changes) {
        if (change.op === 'delete') this.delete(change);
        else this.upsert(change);
      }
      this.replay.finish(action);
    }
  }

  private upsert(change: RefusedChange): void {
    const isCorrected = this.correction && rowKey(this.correction) === rowKey(change);
    const row = this.replay.outcomeOf(change, isCorrected ? this.correction?.fields : undefined);
    if (!descriptorOf(change.table).fields.safeParse(row).success) this.block ??= { reason: 'invalid', ref: change };
    this.restoreParents(change, row);
    this.checkAllowed(change);
    this.replay.put(change, row);
  }

  private restoreParents({ table }: RowRef, row: Row): void {
    for (const ref of referencesIn(table, row)) {
      const parent = this.replay.current(ref);
      if (!parent) {
        this.block ??= { reason: 'parent_missing', ref };
        continue;
      }
      if (ref.table === 'fixtures' && !holdsPositions((parent as Fixture).type)) {
        this.block ??= { reason: 'holds_no_positions', ref };
      }
      // A deleted store keeps its contents live, so the walk goes on past a live parent.
      this.restoreParents(ref, parent);
      if (isLive(parent)) continue;
      this.checkAllowed(ref);
      this.restores.push(ref);
      this.replay.put(ref, { ...parent, deleted: false });
    }
  }

  private delete(ref: RowRef): void {
    const { replay, rows } = this;
    // Nothing inside a deleted store can change, and it is out of sight already.
    const isHidden = ref.table !== 'stores' && this.isInDeletedStore(ref);
    if (isHidden || !isLive(replay.current(ref))) return;
    for (const child of rows.descendants.liveChildren(replay, ref)) this.delete(child);
    if (!this.deletedByUser.has(rowKey(ref))) this.alsoDeletes.push(ref);
    this.checkAllowed(ref);
    replay.delete(ref);
  }

  private isInDeletedStore(ref: RowRef): boolean {
    const store = this.rows.cache.enclosing('stores', ref);
    return store !== null && !isLive(this.replay.current({ table: 'stores', rowId: store.id }));
  }

  private checkAllowed(ref: RowRef): void {
    const { actor, cache } = this.rows;
    const file = ref.table === 'attachments' && cache.known({ table: ref.table, rowId: ref.rowId });
    const isAllowed = !actor || (file ? mayDeleteAttachment(actor, file) : mayEdit(actor, ref.table));
    if (!isAllowed) this.block ??= { reason: 'forbidden', ref };
  }
}

/** The server would say the same again, unless the row is corrected. */
function standingRefusal({ entry, changes }: EntryRows): Block | null {
  for (const { reason, table, rowId } of entry.causes) {
    const isUpsert = changes.some((change) => change.rowId === rowId && change.op === 'upsert');
    if (isUpsert && (reason === 'code_taken' || reason === 'invalid')) return { reason, ref: { table, rowId } };
  }
  return null;
}

async function productInUse(sql: Sql, changeSets: ChangeSet[]): Promise<Block | null> {
  const changes = changeSets.flatMap((set) => set.changes);
  const leaving = changes.filter(({ table, after }) => table === 'positions' && !after).map(({ id }) => id);
  for (const { table, id, after } of changes) {
    const planograms = table === 'products' && !after ? await selectPlanogramsPlacing(sql, id, leaving) : [];
    const usedBy = planograms.map((planogram) => ({ id: planogram.id, name: planogram.name }));
    if (usedBy.length > 0) return { reason: 'product_in_use', ref: { table, rowId: id }, usedBy };
  }
  return null;
}

function formFor({ cache, changes }: EntryRows, { reason, ref }: Block): FormRow | null {
  if (reason !== 'code_taken' && reason !== 'invalid' && reason !== 'product_in_use') return null;
  const upserts = changes.filter(({ rowId, op }) => rowId === ref.rowId && op === 'upsert');
  const row = withPatches(cache.known(ref), upserts);
  return row && ({ table: ref.table, row } as FormRow);
}

export async function planApplyMine(sql: Sql, rows: EntryRows, correction?: Correction): Promise<ApplyPlan> {
  const { replay, restores, alsoDeletes, block: found } = new Reapplication(rows, correction);
  const block = found ?? (correction ? null : standingRefusal(rows)) ?? (await productInUse(sql, replay.changeSets));
  const toItem = (ref: RowRef): Item => itemOf(rows.cache, ref);
  if (!block) {
    restores.push(...(await restoreSegments(sql, rows, replay)));
    await lineUpSegments(sql, rows.cache, replay);
    const applyMine = { possible: true, restores: restores.map(toItem), alsoDeletes: alsoDeletes.map(toItem) } as const;
    return { applyMine, changeSets: replay.changeSets };
  }
  const { reason, ref, usedBy = [] } = block;
  return {
    applyMine: { possible: false, reason, item: toItem(ref), usedBy, form: formFor(rows, block) },
    changeSets: [],
  };
}
