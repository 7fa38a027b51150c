import { createStore } from 'zustand/vanilla';

import { rowKey, type Attachment } from '@/domain/rows';
import type { DataChange } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { selectByIds } from '@/services/database/rows.queries';
import type { Sql, Transaction } from '@/services/database/sql.types';
import type { OutboxItem, Upload } from '@/services/media/media.types';
import { findPlanogramId } from '@/services/planograms/planogram-rows.queries';

import { deleteUploads, parentRef, selectParentStates, upsertUpload } from './uploads.queries';

export interface OutboxState {
  /** By id, oldest first. */
  items: ReadonlyMap<string, OutboxItem>;
  /** The percentage sent, by id. */
  progress: Readonly<Record<string, number>>;
}

/** `uploading` is never stored, so an upload that the app's end cut off is `local` at the next start. */
function atRest(upload: Upload): OutboxItem {
  return { ...upload, state: upload.failure ? 'failed' : 'local', parent: 'waiting' };
}

/**
 * The user's unsent files, mirrored in memory. One leaves when a pull brings its row, and not on the upload's reply:
 * only a pull moves the checkpoint by which the device would notice that a restored server has lost it.
 */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ items: new Map(), progress: {} }));
  /** The keys of the rows by which parents were judged. A ready parent stays so until one of them changes. */
  private readonly consulted = new Set<string>();
  private consultedChanged = false;

  constructor(
    private readonly database: LocalDatabase,
    uploads: Upload[],
  ) {
    this.put(uploads.map(atRest));
  }

  get items(): OutboxItem[] {
    return [...this.state.getState().items.values()];
  }

  get(id: string): OutboxItem | undefined {
    return this.state.getState().items.get(id);
  }

  /** Queues the files afresh, with all their retries. */
  async queue(tx: Transaction, attachments: Attachment[], tried: boolean): Promise<void> {
    const uploads: Upload[] = [];
    for (const attachment of attachments) {
      const { table, rowId } = parentRef(attachment);
      const planogramId = await findPlanogramId(tx, table, rowId);
      uploads.push({ attachment, planogramId, tried, failures: 0, failure: null });
    }
    for (const upload of uploads) await upsertUpload(tx, upload);
    tx.afterCommit(() => this.put(uploads.map(atRest)));
  }

  /** Stores a change to an upload, unless it has left in the meantime. */
  save(id: string, change: Partial<Upload>): Promise<void> {
    return this.database.write([], async (tx) => {
      const item = this.get(id);
      if (!item) return;
      await upsertUpload(tx, { ...item, ...change });
      const state = change.failure === undefined ? {} : { state: atRest({ ...item, ...change }).state };
      tx.afterCommit(() => this.mark(id, { ...change, ...state }));
    });
  }

  /** For what holds only while the app runs. */
  mark(id: string, change: Partial<OutboxItem>): void {
    const item = this.get(id);
    if (item) this.put([{ ...item, ...change }]);
  }

  showProgress(id: string, percent: number | null): void {
    const { [id]: shown = null, ...others } = this.state.getState().progress;
    if (percent !== shown) this.state.setState({ progress: percent === null ? others : { ...others, [id]: percent } });
  }

  drop(ids: string[]): Promise<void> {
    return this.database.write(['uploads'], async (tx) => {
      await deleteUploads(tx, ids);
      tx.afterCommit(() => {
        const items = new Map(this.state.getState().items);
        ids.forEach((id) => items.delete(id));
        this.state.setState({ items });
      });
    });
  }

  /** Returns whether the change calls for a review. */
  notice({ origin, topics, rows }: DataChange): boolean {
    if (this.state.getState().items.size === 0) return false;
    this.consultedChanged ||=
      origin === 'reset' || rows.some(({ table, id }) => this.consulted.has(rowKey({ table, rowId: id })));
    return this.consultedChanged || topics.has('uploads') || topics.has('attachments');
  }

  /** Judges the parents again, and lets go of the files that the server has or that the user has deleted. */
  async review(): Promise<void> {
    if (this.state.getState().items.size === 0) return;
    const done = await this.database.read(async (sql) => {
      const settled = await this.settledIds(sql);
      await this.judgeParents(sql, settled);
      return [...settled];
    });
    if (done.length > 0) await this.drop(done);
  }

  private async settledIds(sql: Sql): Promise<Set<string>> {
    const ids = [...this.state.getState().items.keys()];
    const pulled = await selectByIds(sql, 'attachments', ids);
    const deleted = ids.filter(
      (rowId) => this.database.journal.pendingChangesOf({ table: 'attachments', rowId }).length,
    );
    return new Set([...pulled.map(({ id }) => id), ...deleted]);
  }

  private async judgeParents(sql: Sql, settled: Set<string>): Promise<void> {
    const judgesAll = this.consultedChanged;
    const attachments = this.items.flatMap(({ attachment, parent }) =>
      judgesAll || parent !== 'ready' || settled.has(attachment.id) ? attachment : [],
    );
    const { states, consulted } = await selectParentStates(sql, attachments);
    if (judgesAll) this.consulted.clear();
    consulted.forEach((key) => this.consulted.add(key));
    this.consultedChanged = false;
    const { holdings } = this.database;
    const changed = attachments.flatMap(({ id }, index) => {
      const item = this.get(id);
      // While a download is under way, a missing parent may simply not have come yet.
      const isComplete =
        holdings.isSettled || states[index] === 'ready' || holdings.hasPlanogram(item?.planogramId ?? '');
      const parent = (isComplete && !settled.has(id) && states[index]) || 'waiting';
      return item && item.parent !== parent ? [{ ...item, parent }] : [];
    });
    if (changed.length > 0) this.put(changed);
  }

  private put(changed: OutboxItem[]): void {
    const items = new Map(this.state.getState().items);
    for (const item of changed) items.set(item.attachment.id, item);
    this.state.setState({ items });
  }
}
