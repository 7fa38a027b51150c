import {
  MAX_PLANOGRAMS_PER_SNAPSHOT,
  type PullReply,
  type PullRequest,
  type SnapshotReply,
} from '@/domain/protocol/wire';
import { descriptorOf, ROW_FORMAT, TABLE_NAMES, type TableName } from '@/domain/rows';
import { id as idSchema } from '@/domain/rows/values';
import type { LocalDatabase } from '@/services/database/local-database.service';

import { readAhead } from './read-ahead';
import { finishDownloads, saveLayouts, saveListPage, saveOwedPage, saveSnapshot } from './save-download.service';
import { rowCountOf } from './save-tables.service';
import { OutdatedServerError, type ServerLink } from './server-link.service';

const USUAL_PLANOGRAM_ROWS = 300;

/** What grows with a chain, and so comes after the stores. The catalogue brings its pictures' rows. */
const LARGE_TABLES: TableName[][] = [['users'], ['products', 'attachments']];

const LISTED_TABLES = TABLE_NAMES.filter((table) => {
  const { parent, subject, reach } = descriptorOf(table);
  return reach === 'store' && (parent?.table === 'stores' || subject?.field === 'storeId');
});

type Job = (signal?: AbortSignal) => Promise<void>;

/** Fetches what the device keeps and does not have yet, first what the user is waiting for. */
export class Downloader {
  /** Planograms that the user has opened. */
  private readonly opened = new Set<string>();
  private readonly unknown = new Set<string>();
  /** Asked for in this turn. One that did not come is of a store that the next pull will report as denied. */
  private readonly asked = new Set<string>();
  private openStoreId: string | null = null;
  private background: AbortController | null = null;
  private shouldYield = (): boolean => false;
  private rowsFetched = 0;
  /** Of the planograms that have come, to judge the others by. It starts with one of the usual size. */
  private readonly seen = { planograms: 1, rows: USUAL_PLANOGRAM_ROWS };
  private hasFinished = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly link: ServerLink,
  ) {
    // Rows of a lost store may have been waiting for an entry to be decided.
    database.subscribe(({ origin }) => (this.hasFinished &&= origin !== 'conflict'));
  }

  get isUrgent(): boolean {
    return this.urgentJob() !== null;
  }

  /** From 0 to 1, by an estimate of the rows to come. */
  get share(): number {
    const { owed, owedFrom } = this.database.journal.checkpoint;
    const unsized = owed.length > 0 && !owedFrom ? this.rowsFetched + 1 : 0;
    const left = this.missingRows() + (owedFrom?.rowsLeft ?? unsized);
    return this.rowsFetched / Math.max(1, this.rowsFetched + left);
  }

  isUnknown(planogramId: string): boolean {
    return this.unknown.has(planogramId) && !this.opened.has(planogramId);
  }

  /** Whatever else is on its way gives the link up. */
  hurry(wanted: { planogramId: string } | { storeId: string }): void {
    if ('storeId' in wanted) this.openStoreId = wanted.storeId;
    else this.opened.add(wanted.planogramId);
    if (this.isUrgent) this.background?.abort();
  }

  /** A layout never changes, so it can be fetched beside a sync. */
  async fetchLayouts(ids: readonly string[], signal?: AbortSignal): Promise<void> {
    await saveLayouts(this.database, await this.snapshot(ids, signal));
  }

  async fetchUrgent(): Promise<void> {
    this.shouldYield = () => false;
    for (let job = this.urgentJob(); job; job = this.urgentJob()) await job();
  }

  /** Returns whether more is to come, once `shouldYield` has let it stop. */
  async fetchRest(shouldYield: () => boolean): Promise<boolean> {
    this.asked.clear();
    for (;;) {
      await this.fetchUrgent();
      const job = this.nextJob();
      if (!job) break;
      this.hasFinished = false;
      if (shouldYield()) return true;
      this.shouldYield = shouldYield;
      const { signal } = (this.background = new AbortController());
      await job(signal).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    }
    if (!this.database.holdings.isSettled) return false;
    if (!this.hasFinished) await finishDownloads(this.database);
    this.hasFinished = true;
    this.rowsFetched = 0;
    return false;
  }

  private urgentJob(): Job | null {
    const { holdings, journal } = this.database;
    if (!holdings.hasStoreList)
      return this.owedJob(journal.checkpoint.owed.filter((table) => !LARGE_TABLES.flat().includes(table)));
    const [planogramId] = this.opened;
    if (planogramId) return () => this.fetchOpened(planogramId);
    const storeId = this.openStoreId;
    return storeId && holdings.stores.get(storeId)?.isListed === false ? this.listJob([storeId]) : null;
  }

  private nextJob(): Job | null {
    const { holdings, journal } = this.database;
    const { owed, owedFrom } = journal.checkpoint;
    const unlisted = holdings.storeIds.filter((id) => !holdings.stores.get(id)?.isListed);
    if (unlisted.length > 0) return this.listJob(unlisted);
    const contested = this.contestedIds().find((id) => !holdings.hasPlanogram(id) && !this.unknown.has(id));
    if (contested) return () => this.fetchOpened(contested);
    const missing = this.missingIds();
    const layouts = holdings.missingLayouts;
    if (missing.length === 0 && layouts.length > 0) return (signal) => this.fetchLayouts(layouts, signal);
    if (missing.length > 0 && this.arePlanogramsNext()) return (signal) => this.fetchPlanograms(missing, signal);
    const tables =
      owedFrom?.tables ?? LARGE_TABLES.find((group) => group.every((table) => owed.includes(table))) ?? owed;
    return tables.length > 0 ? this.owedJob(tables) : null;
  }

  private isCatalogueLarger(): boolean {
    const { owedFrom } = this.database.journal.checkpoint;
    const missing = this.missingRows();
    return missing > 0 && !!owedFrom?.tables.includes('products') && owedFrom.rowsLeft > missing;
  }

  /** An estimate. */
  private missingRows(): number {
    return (this.missingIds().length * this.seen.rows) / this.seen.planograms;
  }

  /** Until the catalogue is here, each planogram brings its products along. It goes first if that would be more. */
  private arePlanogramsNext(): boolean {
    return this.database.journal.checkpoint.owed.length === 0 || this.isCatalogueLarger();
  }

  private contestedIds(): string[] {
    return [...this.database.journal.conflicts.values()].flatMap(({ actions }) => actions[0]?.planogramId ?? []);
  }

  /** Those of the open store first. */
  private missingIds(): string[] {
    const { missing } = this.database.holdings;
    const first = missing.get(this.openStoreId ?? '') ?? [];
    return [...new Set([first, ...missing.values()])].flat().flatMap(({ id }) => (this.asked.has(id) ? [] : id));
  }

  /** The user's lost work is then compared with what was deleted, and with the marks of earlier visits, too. */
  private get isRecovering(): boolean {
    return this.database.journal.checkpoint.isRecovering;
  }

  private pages(
    request: PullRequest,
    save: (page: PullReply) => Promise<void>,
    goesOn: () => boolean,
    signal?: AbortSignal,
  ): Promise<void> {
    const fetchPage = async (since?: string): Promise<PullReply> => {
      if ((this.link.format ?? ROW_FORMAT) < ROW_FORMAT) throw new OutdatedServerError();
      const page = await this.link.pull({ ...request, since, live: !this.isRecovering }, signal);
      if ((page.format ?? 1) < ROW_FORMAT) throw new OutdatedServerError();
      this.rowsFetched += rowCountOf(page.tables);
      return page;
    };
    return readAhead(
      fetchPage(request.since),
      (page) => (page.hasMore && goesOn() ? fetchPage(page.cursor) : null),
      save,
    );
  }

  private owedJob(tables: TableName[]): Job {
    return (signal) => {
      const { database } = this;
      const { owedFrom, isFirstDownload } = database.journal.checkpoint;
      // On a first download, the rows in stores come with their planograms.
      const stores = isFirstDownload ? [] : database.holdings.storeIds;
      const since = owedFrom?.tables.join() === tables.join() ? owedFrom.since : undefined;
      const goesOn = (): boolean => !this.shouldYield() && !this.isCatalogueLarger();
      return this.pages({ tables, stores, since }, (page) => saveOwedPage(database, tables, page), goesOn, signal);
    };
  }

  private listJob(stores: string[]): Job {
    return (signal) =>
      this.pages(
        { tables: this.isRecovering ? [...LISTED_TABLES, 'findings'] : LISTED_TABLES, stores },
        (page) => saveListPage(this.database, stores, page),
        () => true,
        signal,
      );
  }

  private async snapshot(ids: readonly string[], signal?: AbortSignal): Promise<SnapshotReply> {
    // Unsent work is laid over the server's rows and compared with them, deleted ones too.
    const withUnsentWork = new Set([...this.contestedIds(), ...this.database.journal.actionsPerPlanogram.keys()]);
    const request = {
      ids: ids.slice(0, MAX_PLANOGRAMS_PER_SNAPSHOT),
      placed: !this.database.holdings.hasCatalogue,
      live: !this.isRecovering && !ids.some((id) => withUnsentWork.has(id)),
    };
    const reply = await this.link.snapshot(request, signal);
    this.rowsFetched += rowCountOf(reply.tables);
    this.seen.planograms += reply.tables.planograms.length;
    this.seen.rows += reply.tables.positions.length;
    return reply;
  }

  private async fetchOpened(id: string): Promise<void> {
    const { database } = this;
    // An address can hold anything.
    if (!database.holdings.hasPlanogram(id) && idSchema.safeParse(id).success)
      await saveSnapshot(database, await this.snapshot([id]), true);
    if (database.holdings.hasPlanogram(id)) this.unknown.delete(id);
    else this.unknown.add(id);
    this.opened.delete(id);
    database.feed.announce('download', [], ['holdings']);
  }

  private fetchPlanograms(missing: string[], signal?: AbortSignal): Promise<void> {
    return readAhead(
      this.snapshot(missing, signal),
      ({ ids }) => {
        for (const id of missing.splice(0, ids.length)) this.asked.add(id);
        const goesOn = missing.length > 0 && !this.shouldYield() && this.arePlanogramsNext();
        return goesOn ? this.snapshot(missing, signal) : null;
      },
      (reply) => saveSnapshot(this.database, reply, false),
    );
  }
}
