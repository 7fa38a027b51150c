import type { PullReply, SyncApi } from '@/domain/protocol/wire';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { CallError } from '@/services/http/call-error';
import type { Checkpoint } from '@/services/queue/queue.types';

import { RequestSize } from './request-size';
import { savePage } from './save-page.service';

const ROWS_PER_PAGE = 5_000;

/** Lets the request for the next page leave, and a waiting tap be answered, between reading a page and storing it. */
function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Fetches the server's news, asking for the next page while the last one is stored. */
export class Puller {
  private readonly size: RequestSize;

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: SyncApi,
    rowsPerPage = ROWS_PER_PAGE,
  ) {
    this.size = new RequestSize(rowsPerPage);
  }

  async pull(): Promise<void> {
    let page: PullReply | null = await this.fetchAfter(this.database.journal.checkpoint);
    while (page) page = await this.saveAndFetchNext(page);
  }

  private async saveAndFetchNext(page: PullReply): Promise<PullReply | null> {
    // Both must end before a failure is reported, or the next sync would run beside them.
    const [next, stored] = await Promise.allSettled([
      page.hasMore ? this.fetchAfter(page) : null,
      page.hasMore ? pause().then(() => savePage(this.database, page)) : savePage(this.database, page),
    ]);
    if (stored.status === 'rejected') throw stored.reason;
    if (next.status === 'rejected') throw next.reason;
    return next.value;
  }

  private async fetchAfter({ cursor, head }: Pick<Checkpoint, 'cursor' | 'head'>): Promise<PullReply> {
    const limit = this.size.current;
    try {
      const page = await this.api.pull({ since: cursor ?? undefined, head: head ?? undefined, limit });
      this.size.succeeded();
      return page;
    } catch (error) {
      if (error instanceof CallError && error.kind === 'timeout') this.size.lost(limit);
      throw error;
    }
  }
}
