import { readFileSync, writeFileSync } from 'node:fs';

import { CallError } from '@/services/http/call-error';
import type { MediaApi, MediaFolder } from '@/services/media/media.types';

import type { MemoryServer, MemorySyncApi } from './memory-sync-api';

/** Stores bytes in a map, and their rows in a `MemoryServer`. It is down whenever the user's `MemorySyncApi` is. */
export class MemoryMediaApi implements MediaApi {
  /** While set, every upload fails with it although syncs succeed. */
  failure: CallError | null = null;
  /** When each upload began. */
  readonly attempts: number[] = [];
  private hindrance: ((signal: AbortSignal) => Promise<void>) | null = null;

  constructor(
    private readonly server: MemoryServer,
    private readonly line: MemorySyncApi,
    private readonly folder: MediaFolder,
    readonly bytes = new Map<string, Buffer>(),
  ) {}

  upload: MediaApi['upload'] = async (attachment, name, { signal }) => {
    const { id } = attachment;
    const { hindrance } = this;
    this.hindrance = null;
    this.attempts.push(Date.now());
    const content = readFileSync(await this.folder.uriOf(name));
    await hindrance?.(signal);
    const failure = this.line.failure ?? this.failure;
    if (failure) throw failure;
    if (!this.server.row('attachments', id)) {
      this.bytes.set(id, content);
      this.server.seed({ attachments: [{ ...attachment, remoteId: id }] }, this.line.user.id);
    }
    return { remoteId: id, row: this.server.row('attachments', id) };
  };

  received: MediaApi['received'] = async () => null;

  lostAmong: MediaApi['lostAmong'] = async () => [];

  download: MediaApi['download'] = async ({ id }, name) => {
    const content = this.bytes.get(id);
    if (this.line.failure) throw this.line.failure;
    if (!content) throw new CallError('refused', { status: 404 });
    writeFileSync(await this.folder.uriOf(name), content);
  };

  /** The next upload reaches the server only at `release`, even if the device has given up on it. */
  delayNextUpload() {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    const started = new Promise<AbortSignal>((resolve) => {
      this.hindrance = (signal) => {
        resolve(signal);
        return released;
      };
    });
    return { started, release };
  }
}
