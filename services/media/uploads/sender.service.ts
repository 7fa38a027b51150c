import { CallError } from '@/services/http/call-error';
import type { DeviceFiles } from '@/services/media/downloads/device-files.service';
import { MissingFileError } from '@/services/media/media-errors';
import type { MediaApi, OutboxItem } from '@/services/media/media.types';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

import type { Outbox } from './outbox.service';

const UPLOAD_RETRY_LIMIT = 5;
const FIRST_RETRY_MS = 1_000;

/** The pause after a failure that uses no retry although the server can be reached, in units of the first retry. */
const LONG_REST = 30;

const FINAL_REFUSALS = ['unsupported_type', 'id_taken'];

/** Videos have a lane of their own, so that photos never wait behind one. */
type Lane = 'video' | 'other';

function laneOf({ attachment }: OutboxItem): Lane {
  return attachment.kind === 'video' ? 'video' : 'other';
}

/** Sending the same bytes again would get the same answer. */
function isFinal({ kind, details }: CallError): boolean {
  return kind === 'too_large' || kind === 'invalid' || FINAL_REFUSALS.includes(details.reply?.error ?? '');
}

interface Attempt {
  id: string;
  controller: AbortController;
  /** The system cuts the transfers of an app in the background, and may say so only once it is back. */
  wasInBackground: boolean;
}

export interface SenderParts {
  outbox: Outbox;
  files: DeviceFiles;
  api: MediaApi;
  engine: SyncEngine;
  now(): Date;
  firstRetryMs?: number;
}

/** Uploads the outbox's files while syncs succeed, and decides what each failure costs. */
export class Sender {
  private readonly sending = new Map<Lane, Attempt>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  /** The most bytes of each file that the server held after a failure. */
  private readonly reached = new Map<string, number>();
  private readonly waitingForFront = new Set<string>();
  private isInBackground = false;
  private hasSynced = false;
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  afterSync(): void {
    this.hasSynced = true;
    this.sendNext();
  }

  setInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    this.sending.forEach((attempt) => (attempt.wasInBackground ||= isInBackground));
    if (!isInBackground) this.waitingForFront.forEach((id) => this.resume(id));
  }

  /** Gives each file that used up its retries one more try. */
  async retryFailed(): Promise<void> {
    const { outbox } = this.parts;
    const failed = outbox.items.filter(({ failure }) => failure?.reason === 'retries');
    for (const { attachment } of failed) await outbox.save(attachment.id, { failure: null });
    this.sendNext();
  }

  sendNext(): void {
    if (this.stopped || !this.hasSynced || this.parts.engine.state.getState().waiting) return;
    for (const item of this.parts.outbox.items) {
      const { id } = item.attachment;
      const isDue = item.state === 'local' && item.parent === 'ready' && !this.resting.has(id);
      if (isDue && !this.sending.has(laneOf(item))) void this.send(item);
    }
  }

  /** Breaks off the file's upload, and starts no other until `resume`. */
  hold(id: string): void {
    this.waitingForFront.delete(id);
    clearTimeout(this.resting.get(id));
    this.resting.set(id, undefined);
    for (const upload of this.sending.values()) if (upload.id === id) upload.controller.abort();
  }

  resume(id: string): void {
    this.waitingForFront.delete(id);
    clearTimeout(this.resting.get(id));
    this.resting.delete(id);
    this.sendNext();
  }

  stop(): void {
    this.stopped = true;
    this.resting.forEach((timer) => clearTimeout(timer));
    this.sending.forEach(({ controller }) => controller.abort());
  }

  private async send(item: OutboxItem): Promise<void> {
    const { outbox } = this.parts;
    const { id } = item.attachment;
    const controller = new AbortController();
    const attempt = { id, controller, wasInBackground: this.isInBackground };
    this.sending.set(laneOf(item), attempt);
    try {
      await this.upload(item, controller.signal).catch(async (error: unknown) => {
        outbox.mark(id, { state: 'local' });
        if (error instanceof MissingFileError) return outbox.save(id, { failure: { reason: 'missing', message: '' } });
        if (!(error instanceof CallError)) throw error;
        if (!controller.signal.aborted) await this.recover(item, attempt, error);
      });
    } catch {
      // The device could not store the outcome. The file is still queued as it was.
      this.rest(id, LONG_REST);
    }
    outbox.showProgress(id, null);
    this.sending.delete(laneOf(item));
    this.sendNext();
  }

  private async upload({ attachment, tried }: OutboxItem, signal: AbortSignal): Promise<void> {
    const { outbox, files, api, engine, now } = this.parts;
    const { id, sizeBytes } = attachment;
    const name = files.nameOf(id);
    if (!name) throw new MissingFileError();
    outbox.mark(id, { state: 'uploading' });
    if (!tried) await outbox.save(id, { tried: true });
    const { row } = await api.upload(attachment, name, {
      signal,
      now,
      onProgress: (bytes) => outbox.showProgress(id, Math.min(100, Math.floor((100 * bytes) / sizeBytes))),
    });
    this.reached.delete(id);
    outbox.mark(id, { state: 'uploaded', stamp: row.updatedAt });
    void engine.sync();
  }

  private async recover({ failures }: OutboxItem, attempt: Attempt, error: CallError): Promise<void> {
    const { id } = attempt;
    const { outbox, engine } = this.parts;
    const { kind, message, details } = error;
    const isFree = kind === 'unauthorized' || details.reply?.error === 'parent_deleted';
    if (!isFree && isFinal(error)) return outbox.save(id, { failure: { reason: 'refused', message } });

    // Only a sync tells a failed upload from a lost connection, which must use no retry. It also brings the news
    // that the parent was deleted, or that the file did arrive and only the reply was lost.
    await engine.sync();
    await outbox.review();
    if (engine.state.getState().waiting || outbox.get(id)?.parent !== 'ready') return;
    if (isFree) return this.rest(id, LONG_REST);
    if (await this.hasAdvanced(attempt)) {
      await outbox.save(id, { failures: 0 });
      return this.rest(id, 1, details.retryAfterMs);
    }
    if (attempt.wasInBackground) {
      if (this.isInBackground && !details.retryAfterMs) this.waitingForFront.add(id);
      return this.rest(id, this.isInBackground ? LONG_REST : 1, details.retryAfterMs);
    }
    if (failures >= UPLOAD_RETRY_LIMIT) return outbox.save(id, { failure: { reason: 'retries', message } });
    await outbox.save(id, { failures: failures + 1 });
    this.rest(id, 2 ** failures, details.retryAfterMs);
  }

  /** By the server's count, since bytes that left the device may have got no further than its buffers. */
  private async hasAdvanced({ id, controller }: Attempt): Promise<boolean> {
    const bytes = (await this.parts.api.received(id, controller.signal).catch(() => null)) ?? 0;
    if (bytes <= (this.reached.get(id) ?? 0)) return false;
    this.reached.set(id, bytes);
    return true;
  }

  private rest(id: string, units: number, retryAfterMs = 0): void {
    if (this.stopped) return;
    const { firstRetryMs = FIRST_RETRY_MS } = this.parts;
    // The jitter spreads out devices that the same server failed at the same moment.
    const backoffMs = firstRetryMs * units * (1 + Math.random() / 4);
    const timer = setTimeout(() => this.resume(id), retryAfterMs + backoffMs);
    this.resting.set(id, timer);
  }
}
