import type { Change } from '@/domain/protocol/wire';
import { formatNeeded, ROW_FORMAT } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError } from '@/services/http/call-error';
import { isDeliberate } from '@/services/queue/overlay';
import type { QueuedAction } from '@/services/queue/queue.types';

import { RequestSize } from './request-size';
import { OutdatedServerError, type ServerLink } from './server-link.service';
import { setAside, settlePush } from './settle.service';

const CHANGES_PER_PUSH = 2_000;
/** From here on it is worth a round trip to learn whether the server takes a compressed push. */
const MANY_CHANGES = 50;
/** The format that brought incidental and optional changes, compressed pushes and brief replies. */
const BRIEF_FORMAT = 2;

function toWire({ id: actionId, createdAt, changes }: QueuedAction): Change[] {
  const groupId = changes.length > 1 ? actionId : undefined;
  return changes.map(({ was: _was, seen: _seen, ...change }) => ({ editedAt: createdAt, ...change, groupId }));
}

function formatOf({ changes }: QueuedAction): number {
  return changes.reduce(
    (format, { table, payload, incidental, optional }) =>
      Math.max(format, (incidental ?? optional) ? BRIEF_FORMAT : formatNeeded(table, payload)),
    1,
  );
}

/** Sends the queue, oldest first, in batches of whole actions. */
export class Pusher {
  /** The planograms in which it has sent an edit of a segment, until someone takes them out. */
  readonly restacked = new Set<string>();
  private readonly size = new RequestSize(CHANGES_PER_PUSH);

  constructor(
    private readonly database: LocalDatabase,
    private readonly link: ServerLink,
  ) {}

  /** Stops at what was queued when it began, so that steady tapping cannot hold off the pull. */
  async push(): Promise<void> {
    const { lastSeq } = this.database.journal;
    for (let batch = this.nextBatch(lastSeq); batch.length > 0; batch = this.nextBatch(lastSeq)) {
      await this.send(await this.understood(batch));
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

  /** The actions up to the first that the server would accept without keeping all of it. */
  private async understood(batch: QueuedAction[]): Promise<QueuedAction[]> {
    if (this.link.format === ROW_FORMAT) return batch;
    const needed = batch.map(formatOf);
    const isLarge = batch.reduce((sum, { changes }) => sum + changes.length, 0) > MANY_CHANGES;
    const format = isLarge || needed.some((each) => each > 1) ? await this.link.askFormat() : 1;
    const firstHeld = needed.findIndex((each) => each > format);
    if (firstHeld === 0) throw new OutdatedServerError();
    return firstHeld < 0 ? batch : batch.slice(0, firstHeld);
  }

  private async send(batch: QueuedAction[]): Promise<void> {
    const { database, link } = this;
    const changes = batch.flatMap(toWire);
    const startedAt = performance.now();
    try {
      const reply = await link.push({
        changes,
        sentAt: database.serverNow().toISOString(),
        brief: (link.format ?? 1) >= BRIEF_FORMAT,
      });
      this.size.succeeded(changes.length, performance.now() - startedAt);
      await settlePush(database, batch, reply);
      for (const { planogramId, changes: sent } of batch) {
        if (planogramId && sent.some((change) => change.table === 'segments' && isDeliberate(change)))
          this.restacked.add(planogramId);
      }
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
