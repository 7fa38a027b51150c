import type {
  PulledTables,
  PullReply,
  PullRequest,
  PushReply,
  PushRequest,
  ServerState,
  SnapshotReply,
  SnapshotRequest,
  SyncApi,
} from '@/domain/protocol/wire';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError } from '@/services/http/call-error';

import { RequestSize } from './request-size';
import { rowCountOf } from './save-tables.service';

/** Larger pages come no quicker, and hold up taps for longer while they are read. */
const MOST_ROWS_PER_PAGE = 2_500;
const ROWS_IN_FIRST_PAGE = 1_000;
/** A call that fails sooner had no connection at all, which no smaller page would mend. */
const QUICK_FAILURE_MS = 1_000;

/** The server would lose a part of what the device sends, or cannot give it what it asks for. */
export class OutdatedServerError extends Error {}

/** Makes the sync calls with the device's head, and learns from them the server's format and the link's rate. */
export class ServerLink {
  private readonly size: RequestSize;
  private knownFormat: number | null = null;

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: SyncApi,
    rowsPerPage = MOST_ROWS_PER_PAGE,
  ) {
    this.size = new RequestSize(rowsPerPage, ROWS_IN_FIRST_PAGE);
  }

  /** Null until a call has succeeded, and after a failed one, since the server may have been replaced. */
  get format(): number | null {
    return this.knownFormat;
  }

  async askFormat(): Promise<number> {
    const since = this.database.journal.checkpoint.cursor ?? undefined;
    return (
      this.knownFormat ?? (await this.call(this.api.pull({ since, stores: [], limit: 1, head: this.head }))).format ?? 1
    );
  }

  /** `head` is that of a reply that is still being saved. */
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply> {
    return this.measured(this.api.pull({ head: this.head, ...request, limit: this.size.current }, signal), signal);
  }

  snapshot(request: SnapshotRequest, signal?: AbortSignal): Promise<SnapshotReply> {
    return this.measured(this.api.snapshot({ head: this.head, limit: this.size.current, ...request }, signal), signal);
  }

  push(request: PushRequest): Promise<PushReply> {
    return this.call(this.api.push({ ...request, head: this.head }));
  }

  private get head(): string | undefined {
    return this.database.journal.checkpoint.head ?? undefined;
  }

  private async call<Reply extends ServerState>(answer: Promise<Reply>): Promise<Reply> {
    try {
      const reply = await answer;
      this.knownFormat = reply.format ?? 1;
      return reply;
    } catch (error) {
      this.knownFormat = null;
      throw error;
    }
  }

  private async measured<Reply extends ServerState & { tables: PulledTables }>(
    answer: Promise<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply> {
    const startedAt = performance.now();
    try {
      const reply = await this.call(answer);
      this.size.succeeded(rowCountOf(reply.tables), performance.now() - startedAt);
      return reply;
    } catch (error) {
      const wasCutOff =
        error instanceof CallError && !signal?.aborted && performance.now() - startedAt > QUICK_FAILURE_MS;
      if (wasCutOff) this.size.lost(this.size.current);
      throw error;
    }
  }
}
