import { groupBy } from '@/domain/group-by';
import type { Sql, Transaction } from '@/services/database/sql.types';
import type { Journal } from '@/services/queue/journal.service';

export interface KeptStore {
  /** False if it is here only because the workspace is small. */
  isChosen: boolean;
  /** Whether the list of its planograms has come. */
  isListed: boolean;
}

interface Planned {
  id: string;
  storeId: string;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Which part of the workspace this device keeps, and how much of that has arrived. It is mirrored in memory, and the
 * mirror changes only once a transaction is durable.
 */
export class Holdings {
  private kept: ReadonlyMap<string, KeptStore> = new Map();
  private whole: ReadonlySet<string> = new Set();
  private lacking: ReadonlyMap<string, Planned[]> = new Map();
  private lackingLayouts: string[] = [];

  private constructor(private readonly journal: Journal) {}

  static async load(sql: Sql, journal: Journal): Promise<Holdings> {
    const holdings = new Holdings(journal);
    (await holdings.read(sql))();
    return holdings;
  }

  get stores(): ReadonlyMap<string, KeptStore> {
    return this.kept;
  }

  get storeIds(): string[] {
    return [...this.kept.keys()];
  }

  /** By store, the listed planograms whose rows are still to come. */
  get missing(): ReadonlyMap<string, Planned[]> {
    return this.lacking;
  }

  /** The newest published plans that kept stores are to set, and whose layouts are still to come. */
  get missingLayouts(): readonly string[] {
    return this.lackingLayouts;
  }

  get hasStoreList(): boolean {
    return !this.journal.checkpoint.owed.includes('stores');
  }

  get hasCatalogue(): boolean {
    return !this.journal.checkpoint.owed.includes('products');
  }

  /** Nothing that this device keeps is still to be downloaded. */
  get isSettled(): boolean {
    return (
      this.journal.checkpoint.owed.length + this.lackingLayouts.length === 0 &&
      this.storeIds.every((id) => this.hasStore(id))
    );
  }

  /** Whether all its rows are here and kept up to date, so that it can be edited or copied. */
  hasPlanogram(id: string): boolean {
    return this.whole.has(id);
  }

  hasStore(id: string): boolean {
    return !!this.kept.get(id)?.isListed && !this.lacking.has(id);
  }

  /** From now on the pull covers these stores. A store stays chosen, or listed, once it is. */
  async keep(tx: Transaction, ids: string[], { isChosen, isListed }: KeptStore): Promise<void> {
    await tx.run(
      `INSERT INTO keptStores SELECT value, ?, ? FROM json_each(?) WHERE true ON CONFLICT (id)
       DO UPDATE SET isChosen = max(isChosen, excluded.isChosen), isListed = max(isListed, excluded.isListed)`,
      [Number(isChosen), Number(isListed), JSON.stringify(ids)],
    );
    await this.refresh(tx);
  }

  /** The pull no longer covers these stores, so nothing in them counts as here. */
  async release(tx: Transaction, ids: string[]): Promise<void> {
    const list = [JSON.stringify(ids)];
    await tx.run(`DELETE FROM keptStores WHERE id ${IN_LIST}`, list);
    await tx.run(`DELETE FROM wholePlanograms WHERE id IN (SELECT id FROM planograms WHERE storeId ${IN_LIST})`, list);
    await this.refresh(tx);
  }

  /** Marks planograms as whole, and keeps their stores: else they would not stay so. */
  async hold(tx: Transaction, planograms: Planned[]): Promise<void> {
    const ids = JSON.stringify(planograms.map(({ id }) => id));
    await tx.run('INSERT OR IGNORE INTO wholePlanograms SELECT value FROM json_each(?)', [ids]);
    const newStores = planograms.map(({ storeId }) => storeId).filter((id) => !this.kept.has(id));
    await this.keep(tx, newStores, { isChosen: true, isListed: false });
  }

  /** Notes that the server has been asked for these layouts, so that one which it lacks is not waited for. */
  async holdLayouts(tx: Transaction, ids: string[]): Promise<void> {
    await tx.run('INSERT OR IGNORE INTO wholePlanograms SELECT value FROM json_each(?)', [JSON.stringify(ids)]);
    await this.refresh(tx);
  }

  /** The same stores stay kept, and all of them is to be downloaded again. */
  async startOver(tx: Transaction): Promise<void> {
    await tx.run('DELETE FROM wholePlanograms');
    await tx.run('DELETE FROM planogramCounts');
    await tx.run('UPDATE keptStores SET isListed = 0');
    await this.refresh(tx);
  }

  /** To be called when planograms, stores or assignments may have come or gone. */
  async refresh(tx: Transaction): Promise<void> {
    tx.afterCommit(await this.read(tx));
  }

  /** Returns the function that puts what was read into the mirror. */
  private async read(sql: Sql): Promise<() => void> {
    const kept = await sql.all<{ id: string; isChosen: number; isListed: number }>('SELECT * FROM keptStores');
    const [whole] = await sql.all<{ ids: string | null }>('SELECT group_concat(id) AS ids FROM wholePlanograms');
    const lacking = await sql.all<Planned>(
      `SELECT id, storeId FROM planograms WHERE deleted = 0 AND id NOT IN wholePlanograms
        AND storeId IN (SELECT id FROM keptStores EXCEPT SELECT id FROM stores WHERE deleted = 1)`,
    );
    const layouts = await sql.all<{ id: string }>(
      `SELECT DISTINCT id FROM (
        SELECT p.id, max(printf('%09d', p.doc ->> 'number') || p.id) FROM assignments a JOIN publishedPlans p ON p.id = a.planId
        WHERE a.storeId IN (SELECT id FROM keptStores) AND NOT p.doc ->> 'withdrawn' GROUP BY a.storeId, p.doc ->> 'sourceId'
      ) WHERE id NOT IN (SELECT id FROM publishedLayouts) AND id NOT IN wholePlanograms`,
    );
    return () => {
      this.lackingLayouts = layouts.map(({ id }) => id);
      this.kept = new Map(
        kept.map(({ id, isChosen, isListed }) => [id, { isChosen: !!isChosen, isListed: !!isListed }]),
      );
      this.whole = new Set(whole?.ids?.split(','));
      this.lacking = groupBy(lacking, ({ storeId }) => storeId);
    };
  }
}
