import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import { CallError } from '@/services/http/call-error';
import type { DeviceFiles } from '@/services/media/downloads/device-files.service';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

/** A browser opens six connections to a server, and sync and uploads need theirs. */
const AT_ONCE = 3;
const NOT_ON_SERVER = [404, 410];
const FIRST_REST_MS = 2_000;
const LONGEST_REST_MS = 300_000;

export interface FetcherParts {
  database: LocalDatabase;
  engine: SyncEngine;
  files: DeviceFiles;
}

/** Downloads images a few at a time while the server can be reached. */
export class ImageFetcher {
  private readonly urgent = new Set<string>();
  private readonly ahead = new Set<string>();
  private readonly running = new Set<string>();
  /** The server has their rows but not their files. They are tried again after a reconnection or a restart. */
  private readonly lost = new Set<string>();
  private readonly unsubscribe: () => void;
  private rest: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;

  constructor(private readonly parts: FetcherParts) {
    this.unsubscribe = parts.engine.state.subscribe(({ waiting, syncing }, previous) => {
      if (!waiting && previous.waiting) this.reconnect();
      else if (!syncing && previous.syncing) this.startNext();
    });
  }

  /** For images that the user is waiting for. */
  fetchFirst(ids: Iterable<string>): void {
    this.queue(this.urgent, ids);
  }

  /** Replaces the earlier list, whose planograms the device may no longer keep. */
  fetchAhead(ids: Iterable<string>): void {
    this.ahead.clear();
    this.queue(this.ahead, ids);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.rest);
    this.unsubscribe();
  }

  private queue(line: Set<string>, ids: Iterable<string>): void {
    for (const id of ids) if (this.isNeeded(id)) line.add(id);
    this.startNext();
  }

  private isNeeded(id: string): boolean {
    return !this.parts.files.has(id) && !this.lost.has(id);
  }

  private reconnect(): void {
    this.lost.forEach((id) => this.ahead.add(id));
    this.lost.clear();
    this.resume();
  }

  private resume(): void {
    clearTimeout(this.rest);
    this.rest = undefined;
    this.startNext();
  }

  private startNext(): void {
    const { waiting, syncing } = this.parts.engine.state.getState();
    if (this.stopped || this.rest || waiting) return;
    // On a slow link, pictures that nobody is looking at must not hold back rows.
    for (const line of syncing ? [this.urgent] : [this.urgent, this.ahead]) {
      for (const id of line) {
        if (this.running.size >= AT_ONCE) return;
        if (this.running.has(id)) continue;
        line.delete(id);
        if (this.isNeeded(id)) void this.fetch(id);
      }
    }
  }

  private async fetch(id: string): Promise<void> {
    const { database, files } = this.parts;
    this.running.add(id);
    try {
      // With no row, its uploader has not sent it yet, and asking the server would be in vain.
      const attachment = await database.read((sql) => findRow(sql, 'attachments', id));
      if (attachment?.kind === 'image') {
        await files.download(attachment);
        this.failures = 0;
      }
    } catch (error) {
      if (error instanceof CallError && NOT_ON_SERVER.includes(error.details.status ?? 0)) this.lost.add(id);
      else this.restAfterFailure(id);
    }
    this.running.delete(id);
    this.startNext();
  }

  private restAfterFailure(id: string): void {
    this.ahead.add(id);
    if (this.stopped || this.rest) return;
    this.rest = setTimeout(() => this.resume(), Math.min(LONGEST_REST_MS, FIRST_REST_MS * 2 ** this.failures++));
  }
}
