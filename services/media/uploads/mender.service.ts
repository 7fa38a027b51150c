import { MOST_FILES_CHECKED } from '@/domain/media/lost-files';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { DeviceFiles } from '@/services/media/downloads/device-files.service';
import type { MediaApi } from '@/services/media/media.types';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

import { selectMendable } from './uploads.queries';

const CHECK_EVERY_MS = 300_000;

export interface MenderParts {
  database: LocalDatabase;
  engine: SyncEngine;
  files: DeviceFiles;
  api: MediaApi;
}

/** Asks whether the server still has the files that this device holds, and sends again those that it has lost. */
export class Mender {
  private readonly stopping = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isChecking = false;

  constructor(private readonly parts: MenderParts) {}

  /** Checks now, and then at intervals. */
  async check(): Promise<void> {
    if (this.isChecking || this.stopping.signal.aborted) return;
    clearTimeout(this.timer);
    this.isChecking = true;
    try {
      while (!this.parts.engine.state.getState().waiting && (await this.mendSome()));
    } catch {
      // The next check finds the same files, and resumes them.
    }
    this.isChecking = false;
    if (!this.stopping.signal.aborted) this.timer = setTimeout(() => void this.check(), CHECK_EVERY_MS);
  }

  stop(): void {
    this.stopping.abort();
    clearTimeout(this.timer);
  }

  /** Resolves with whether more may be lost than this round could ask about. */
  private async mendSome(): Promise<boolean> {
    const { database, files, api } = this.parts;
    const { signal } = this.stopping;
    const held = await database.read((sql) => selectMendable(sql, files.ids(), database.userId, MOST_FILES_CHECKED));
    if (held.length === 0) return false;
    const lost = new Set(
      await api.lostAmong(
        held.map(({ id }) => id),
        signal,
      ),
    );
    const transfer = { signal, onProgress: () => undefined, now: () => database.now() };
    let mended = 0;
    for (const attachment of held) {
      const name = files.nameOf(attachment.id);
      if (!name || !lost.has(attachment.id)) continue;
      // A file that fails must not hold back the others.
      mended += await api.upload(attachment, name, transfer).then(
        () => 1,
        () => 0,
      );
    }
    return mended > 0 && held.length === MOST_FILES_CHECKED;
  }
}
