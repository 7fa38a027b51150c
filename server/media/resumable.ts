import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { FileStore } from '@tus/file-store';
import { MemoryLocker, Server, type ServerOptions } from '@tus/server';

import type { Checksum } from '@/domain/media/checksum';
import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { flush, nameOnDisk, resumableFolder } from './files';
import { checkAsSent, identifyFile, type ReceivedFile } from './receive-file';

/** Bounds the disk space that one account can hold with uploads that it never finishes. */
const MOST_UNFINISHED = 20;

/** A request on a link that died holds its upload until the next one asks for it, and this much longer. */
const DRAIN_MS = 500;

export interface UploadName {
  userId: string;
  /** The attachment's id, which the device chose. */
  id: string;
}

function keyOf({ userId, id }: UploadName): string {
  return `${nameOnDisk(userId)}/${nameOnDisk(id)}`;
}

/** Files that arrive in pieces, by the tus protocol. Each user has a folder, so nobody reaches another's upload. */
export class ResumableUploads {
  private readonly locker = new MemoryLocker();
  private opened: FileStore | undefined;

  constructor(private readonly storage: Storage) {}

  /** Made on first use, since it creates its folder in the background, where a failure ends the process. */
  private async store(): Promise<FileStore> {
    const directory = resumableFolder(this.storage);
    if (!this.opened) await mkdir(directory, { recursive: true });
    return (this.opened ??= new FileStore({ directory }));
  }

  /** Answers tus requests for this upload alone. */
  async serverFor(name: UploadName, path: string, onResponseError: ServerOptions['onResponseError']): Promise<Server> {
    return new Server({
      path,
      datastore: await this.store(),
      locker: this.locker,
      lockDrainTimeout: DRAIN_MS,
      allowedOrigins: () => false,
      namingFunction: () => keyOf(name),
      getFileIdFromRequest: () => keyOf(name),
      generateUrl: () => `${path}/${name.id}`,
      onResponseError,
    });
  }

  /** Drops the uploads that have stood still longest. Their devices start them again. */
  async makeRoomFor(userId: string): Promise<void> {
    const folder = join(resumableFolder(this.storage), nameOnDisk(userId));
    const names = (await readdir(folder).catch(() => [])).filter((name) => !name.endsWith('.json'));
    const uploads = await Promise.all(
      names.map(async (name) => ({ name, at: (await stat(join(folder, name)).catch(() => null))?.mtimeMs ?? 0 })),
    );
    for (const { name } of uploads.sort((one, other) => other.at - one.at).slice(MOST_UNFINISHED - 1)) {
      await this.discard(`${nameOnDisk(userId)}/${name}`);
    }
  }

  /** Hands the whole, checked file to `keep`. If that fails the bytes stay, so that another try need not send them. */
  async finish<T>(name: UploadName, sent: Checksum, keep: (file: ReceivedFile) => Promise<T>): Promise<T> {
    const key = keyOf(name);
    const lock = this.locker.newLock(key);
    await lock.lock(new AbortController().signal, () => undefined);
    try {
      const kept = await keep(await this.wholeFile(key, sent));
      await this.discard(key);
      return kept;
    } finally {
      await lock.unlock();
    }
  }

  private async wholeFile(key: string, sent: Checksum): Promise<ReceivedFile> {
    const upload = await (await this.store()).getUpload(key).catch(() => null);
    if (!upload?.storage || upload.offset !== upload.size) {
      throw new RequestRefusal(409, 'incomplete', 'The server does not have all of this upload.');
    }
    await flush(upload.storage.path);
    try {
      await checkAsSent(upload.storage.path, sent);
      return await identifyFile(upload.storage.path, upload.metadata?.filetype ?? '');
    } catch (error) {
      if (error instanceof RequestRefusal) await this.discard(key);
      throw error;
    }
  }

  private async discard(key: string): Promise<void> {
    const { directory, configstore } = await this.store();
    await rm(join(directory, key), { force: true });
    await configstore.delete(key).catch(() => undefined);
  }
}
