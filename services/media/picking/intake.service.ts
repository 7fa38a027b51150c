import { admitFile, RefusedFileError, type FileFacts } from '@/domain/media/admit-file';
import { contentTypeOf, HEIC } from '@/domain/media/content-type';
import { newRow, type Attachment } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { selectByIds } from '@/services/database/rows.queries';
import type { DeviceFiles } from '@/services/media/downloads/device-files.service';
import { idInName, parentInName } from '@/services/media/file-names';
import { NotQueuedError } from '@/services/media/media-errors';
import type { MediaFolder, Parent, PickedFile } from '@/services/media/media.types';
import type { Outbox } from '@/services/media/uploads/outbox.service';
import { parentRef } from '@/services/media/uploads/uploads.queries';

/** A file's own name is lost with its entry. */
const RECOVERED_NAME = 'Recovered';

/** Brings files into the outbox: the content first and then its entry, so that no entry promises what is not there. */
export class Intake {
  constructor(
    private readonly database: LocalDatabase,
    private readonly folder: MediaFolder,
    private readonly files: DeviceFiles,
    private readonly outbox: Outbox,
  ) {}

  /** A file that only changes its parent keeps its `times`. */
  async attach(
    parent: Parent,
    picked: PickedFile,
    times?: Pick<Attachment, 'createdAt' | 'editedAt'>,
  ): Promise<Attachment> {
    const { folder, database } = this;
    const { sizeBytes, head } = await folder.measure(picked);
    const mime = contentTypeOf(head, picked.name);
    if (mime === HEIC) return this.attachAsJpeg(parent, picked);
    const facts = admitFile({ ...picked, mime, sizeBytes });
    const attachment = { ...this.attachmentOf(database.newId(), parent, facts), ...times };
    await this.files.keep(attachment, picked);
    await this.queue(attachment).catch(({ message }: Error) => {
      throw new NotQueuedError(message);
    });
    return attachment;
  }

  /** Queues the originals among `names` that a kill, a sign-out or a full disk left without an entry. */
  async recover(names: string[]): Promise<void> {
    const { database, folder, outbox } = this;
    // Until the first download ends, a sent file's row may simply not have come yet.
    if (!database.holdings.isSettled) return;
    const unqueued = names.filter((name) => parentInName(name) && !outbox.get(idInName(name)));
    if (unqueued.length === 0) return;
    const sent = await database.read((sql) => selectByIds(sql, 'attachments', unqueued.map(idInName)));
    const sentIds = new Set(sent.map(({ id }) => id));
    for (const name of unqueued) {
      const [id, parent] = [idInName(name), parentInName(name)];
      if (!parent || sentIds.has(id)) continue;
      // With no parent either, it was sent, and its store has since left the device.
      const { table, rowId } = parentRef(parent);
      if ((await database.read((sql) => selectByIds(sql, table, [rowId]))).length === 0) continue;
      try {
        const { sizeBytes, head } = await folder.measure({ uri: await folder.uriOf(name), name });
        const facts = admitFile({ name: RECOVERED_NAME, mime: contentTypeOf(head, name), sizeBytes });
        await this.queue(this.attachmentOf(id, parent, facts));
      } catch {
        // The disk may still be full. The file stays for the next start.
      }
    }
  }

  private async attachAsJpeg(parent: Parent, picked: PickedFile): Promise<Attachment> {
    const converted = await this.folder.toJpeg(picked).catch(() => {
      throw new RefusedFileError({ reason: 'type' });
    });
    return this.attach(parent, converted).finally(() => this.folder.release(converted));
  }

  private attachmentOf(id: string, { parentType, parentId }: Parent, facts: FileFacts): Attachment {
    const row = newRow<'attachments'>(id, { parentType, parentId, ...facts, remoteId: null });
    return { ...row, createdBy: this.database.userId, createdAt: this.database.now().toISOString() };
  }

  private queue(attachment: Attachment): Promise<void> {
    return this.database.write(['uploads'], (tx) => this.outbox.queue(tx, [attachment], false));
  }
}
