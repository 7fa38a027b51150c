import type { Change, SyncApi } from '@/domain/protocol/wire';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError } from '@/services/http/call-error';
import type { QueuedAction } from '@/services/queue/queue.types';

import { RequestSize } from './request-size';
import { setAside, settlePush } from './settle.service';

const CHANGES_PER_PUSH = 2_000;

function toWire({ id: actionId, changes }: QueuedAction): Change[] {
  const groupId = changes.length > 1 ? actionId : undefined;
  return changes.map(({ was: _was, ...change }) => ({ ...change, groupId }));
}

/** Sends the queue, oldest first, in batches of whole actions. */
export class Pusher {
  private readonly size = new RequestSize(CHANGES_PER_PUSH);

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: SyncApi,
  ) {}

  /** Stops at what was queued when it began, so that steady tapping cannot hold off the pull. */
  async push(): Promise<void> {
    const lastSeq = [...this.database.journal.actions].at(-1)?.seq ?? 0;
    for (let batch = this.nextBatch(lastSeq); batch.length > 0; batch = this.nextBatch(lastSeq)) {
      await this.send(batch);
    }
  }

  private nextBatch(lastSeq: number): QueuedAction[] {
    const batch: QueuedAction[] = [];
    let changes = 0;
    for (const action of this.database.journal.actions) {
      changes += action.changes.length;
      if (action.seq > lastSeq || (batch.length > 0 && changes > this.size.current)) break;
      batch.push(action);
    }
    return batch;
  }

  private async send(batch: QueuedAction[]): Promise<void> {
    const changes = batch.flatMap(toWire);
    try {
      const reply = await this.api.push({ changes, head: this.database.journal.checkpoint.head ?? undefined });
      await settlePush(this.database, batch, reply);
      this.size.succeeded();
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      await this.recover(error, batch, changes.length);
    }
  }

  /** Returns if pushing can go on at once, and throws if it has to wait. */
  private async recover(error: CallError, batch: QueuedAction[], sent: number): Promise<void> {
    const { database, size } = this;
    const { kind, message } = error;
    if (kind === 'too_large' || kind === 'invalid') {
      const lone = batch.length === 1 ? batch[0] : undefined;
      if (lone) await setAside(database, lone, { reason: kind, message });
      else if (kind === 'too_large') size.tooLarge(sent);
      else size.halve(sent);
      return;
    }
    if (kind === 'timeout' || kind === 'offline') size.lost(sent);
    if (kind === 'timeout' || kind === 'busy') {
      await database.connection.transaction('sync', async (tx) => {
        await database.journal.countAttempt(tx, batch);
        tx.afterCommit(() => database.feed.announce('local', [], ['queue']));
      });
    }
    throw error;
  }
}
