import { removed, singleChange } from '@/domain/editing/change-set';
import type { Attachment } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Transaction } from '@/services/database/sql.types';
import { DeviceFiles } from '@/services/media/downloads/device-files.service';
import { Sweeper } from '@/services/media/downloads/sweeper.service';
import { Intake } from '@/services/media/picking/intake.service';
import { Mender } from '@/services/media/uploads/mender.service';
import { Outbox } from '@/services/media/uploads/outbox.service';
import { Sender } from '@/services/media/uploads/sender.service';
import { selectSentAfter, selectUploads } from '@/services/media/uploads/uploads.queries';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

import { MissingFileError } from './media-errors';
import type { MediaApi, MediaFolder, OutboxItem, Parent, PickedFile } from './media.types';

export interface MediaOptions {
  database: LocalDatabase;
  engine: SyncEngine;
  folder: MediaFolder;
  api: MediaApi;
  firstRetryMs?: number;
}

/** An unsent file whose parent was deleted or never accepted. It counts as a conflict until it has another. */
export function isStranded({ parent, state }: OutboxItem): boolean {
  return parent === 'gone' && state !== 'uploading' && state !== 'uploaded';
}

export function isPending(item: OutboxItem): boolean {
  return item.state !== 'uploaded' && !isStranded(item);
}

/** One user's attachments on this device. */
export class MediaService {
  private readonly database: LocalDatabase;
  readonly folder: MediaFolder;
  private readonly intake: Intake;
  private readonly sender: Sender;
  private readonly mender: Mender;
  private readonly sweeper: Sweeper;
  private readonly cleanUps: (() => void)[];
  /** True until a sync succeeds after a start or an outage. */
  private wasDisconnected = true;

  private constructor(
    { database, engine, folder, api, firstRetryMs }: MediaOptions,
    readonly files: DeviceFiles,
    readonly outbox: Outbox,
    closing: AbortController,
  ) {
    this.database = database;
    this.folder = folder;
    this.intake = new Intake(database, folder, files, outbox);
    this.sender = new Sender({ outbox, files, api, engine, firstRetryMs, now: () => database.now() });
    this.mender = new Mender({ database, engine, files, api });
    this.sweeper = new Sweeper(database, files, outbox);
    const planogramsOf = (counts: (item: OutboxItem) => boolean): (string | null)[] =>
      outbox.items.filter(counts).map(({ planogramId }) => planogramId);
    this.cleanUps = [
      () => this.sender.stop(),
      () => this.mender.stop(),
      () => closing.abort(),
      () => folder.close?.(),
      database.subscribe((change) => {
        if (change.topics.has('attachments') || change.origin === 'reset') this.sweeper.markDue();
        // Removing a store frees its space at once, with no connection too.
        if (change.origin === 'reset') this.inBackground(this.sweeper.sweep());
        if (outbox.notice(change)) this.inBackground(this.review());
      }),
      outbox.state.subscribe(({ items }, previous) => items !== previous.items && engine.recount()),
      engine.state.subscribe(({ waiting }) => (this.wasDisconnected ||= waiting !== null)),
      engine.addCompanion({
        afterSync: () => this.inBackground(this.afterSync()),
        beforeRestore: (tx, upTo) => this.queueLostFiles(tx, upTo),
        outstanding: () => ({ pending: planogramsOf(isPending), conflicts: planogramsOf(isStranded) }),
      }),
    ];
  }

  /** Open it before the first sync, which may find that the server was restored. */
  static async open(options: MediaOptions): Promise<MediaService> {
    const { database, folder, api } = options;
    const [names, uploads] = await Promise.all([folder.list(), database.read(selectUploads)]);
    const outbox = new Outbox(database, uploads);
    await outbox.review();
    const closing = new AbortController();
    const media = new MediaService(options, new DeviceFiles(folder, api, closing.signal, names), outbox, closing);
    await media.intake.recover(names);
    media.inBackground(media.sweeper.sweep());
    return media;
  }

  /**
   * Resolves once the file and its attachment are on disk, and needs no connection. It rejects with a
   * `RefusedFileError` for a file past a limit. The caller releases `picked`, which may be the only copy.
   */
  attach(parent: Parent, picked: PickedFile): Promise<Attachment> {
    return this.intake.attach(parent, picked);
  }

  /**
   * A URI to show the attachment by, after downloading it if need be. Null if the device knows no such attachment.
   * It rejects with a `CallError` if the download fails.
   */
  async resolve(id: string): Promise<string | null> {
    if (!this.files.has(id)) {
      const attachment = await this.database.read((sql) => findRow(sql, 'attachments', id));
      if (attachment) await this.files.download(attachment);
    }
    return this.files.uriOf(id);
  }

  async retry(id: string): Promise<void> {
    await this.outbox.save(id, { failures: 0, failure: null });
    this.sender.resume(id);
  }

  /** An upload that fails while the app is in the background uses no retry. */
  setInBackground(isInBackground: boolean): void {
    this.sender.setInBackground(isInBackground);
  }

  /** Tries failed uploads again, and asks whether the server has lost any file meanwhile. */
  noticeNewConnection(): void {
    this.inBackground(this.sender.retryFailed());
    void this.mender.check();
  }

  /** Gives an unsent file another parent. It takes a new id, since the server may hold it under the old parent. */
  async move({ id, fileName, createdAt, editedAt }: Attachment, parent: Parent): Promise<Attachment> {
    const uri = await this.files.uriOf(id);
    if (!uri) throw new MissingFileError();
    const moved = await this.intake.attach(parent, { uri, name: fileName }, { createdAt, editedAt });
    await this.remove(id);
    return moved;
  }

  /** If the server may have the file, a delete is queued, whose tombstone also stops an upload that arrives late. */
  async remove(id: string): Promise<void> {
    const { database, outbox, sender } = this;
    sender.hold(id);
    try {
      const sent = await database.read((sql) => findRow(sql, 'attachments', id));
      const unsent = outbox.get(id);
      const reachedServer = sent ?? (unsent?.tried ? unsent.attachment : null);
      if (reachedServer) await database.commit(singleChange(removed('attachments', reachedServer)));
      // The file goes first, since one without an entry would be queued again.
      await this.files.remove(id);
      if (unsent) await outbox.drop([id]);
    } finally {
      sender.resume(id);
    }
  }

  close(): void {
    this.cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  }

  private async review(): Promise<void> {
    await this.outbox.review();
    this.sender.sendNext();
  }

  private async afterSync(): Promise<void> {
    const pulledUpTo = this.database.journal.checkpoint.cursor ?? '';
    await this.outbox.review();
    this.sendAgain(({ stamp }) => stamp !== undefined && stamp <= pulledUpTo);
    this.sender.afterSync();
    if (this.wasDisconnected) this.noticeNewConnection();
    this.wasDisconnected = false;
    await this.sweeper.sweep();
  }

  /** For files that the server took, and that a pull should have brought back by now. */
  private sendAgain(isLost: (item: OutboxItem) => boolean): void {
    for (const item of this.outbox.items) {
      if (item.state === 'uploaded' && isLost(item)) this.outbox.mark(item.attachment.id, { state: 'local' });
    }
  }

  private async queueLostFiles(tx: Transaction, upTo: string): Promise<void> {
    this.sweeper.forgetRows();
    const unsent = (await selectSentAfter(tx, this.database.userId, upTo))
      .filter(({ id }) => this.files.has(id))
      .map((attachment) => ({
        ...attachment,
        editedAt: attachment.createdAt,
        updatedAt: null,
        updatedBy: null,
        remoteId: null,
      }));
    await this.outbox.queue(tx, unsent, true);
    tx.afterCommit(() => this.sendAgain(() => true));
  }

  /** A failed read or write leaves every file queued, and the next sync comes back to it. */
  private inBackground(work: Promise<void>): void {
    work.catch(() => undefined);
  }
}
