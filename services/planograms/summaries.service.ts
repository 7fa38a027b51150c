import { overfullFixtures, planOf } from '@/domain/layout';
import { displayName, imageIdOf, ownerOf } from '@/domain/rows';
import type { ChangedRow, DataChange } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { selectByIds, selectDocs } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectKnownImageIds } from '@/services/media/product-images/product-images.queries';
import { isDeliberate } from '@/services/queue/overlay';

import { findLastEdit } from './last-edit.queries';
import { selectPlanogramRows } from './planogram-rows.queries';

/** Some screenfuls of cards. */
const MOST_KEPT = 60;

export const SUMMARY_TOPICS = [
  'planograms',
  'segments',
  'fixtures',
  'positions',
  'products',
  'attachments',
  'users',
  'holdings',
] as const;

export interface PlanogramSummary {
  editedAt: string | null;
  editor: string | null;
  overflows: number;
  newPhotos: number;
  /** The product images that it shows. */
  imageIds: string[];
}

/** What takes all of a planogram's rows to work out. */
interface Digest extends Pick<PlanogramSummary, 'editedAt' | 'overflows' | 'imageIds'> {
  editorId: string | null;
  itemIds: ReadonlySet<string>;
  productIds: ReadonlySet<string>;
}

function touches({ itemIds, productIds }: Digest, { table, id, row }: ChangedRow): boolean {
  const owner = row && ownerOf(table, row);
  return itemIds.has(id) || productIds.has(id) || (!!owner && itemIds.has(owner.rowId));
}

async function countPhotos(sql: Sql, parentIds: Iterable<string>, since: string): Promise<number> {
  const [count = 0] = await selectDocs<number>(
    sql,
    `SELECT count(*) AS doc FROM attachments WHERE parentId IN (SELECT value FROM json_each(?)) AND deleted = 0
      AND attachments.doc ->> 'kind' = 'image' AND attachments.doc ->> 'createdAt' >= ?`,
    [JSON.stringify([...parentIds]), since],
  );
  return count;
}

/** What the cards of a store's list tell. A planogram's rows are read when its card shows, and again only after a change in it. */
export class PlanogramSummaries {
  private static readonly byDatabase = new WeakMap<LocalDatabase, PlanogramSummaries>();
  private readonly digests = new Map<string, Digest>();

  private constructor(private readonly database: LocalDatabase) {
    database.subscribe((change) => this.forgetChanged(change));
  }

  static of(database: LocalDatabase): PlanogramSummaries {
    const summaries = PlanogramSummaries.byDatabase.get(database) ?? new PlanogramSummaries(database);
    PlanogramSummaries.byDatabase.set(database, summaries);
    return summaries;
  }

  /** A query. It gives null until the planogram's rows are on the device. */
  readonly select = async (sql: Sql, planogramId: string, photosSince: string): Promise<PlanogramSummary | null> => {
    if (!this.database.holdings.hasPlanogram(planogramId)) return null;
    const digest = this.digests.get(planogramId) ?? (await this.digest(sql, planogramId));
    if (!digest) return null;
    this.keep(planogramId, digest);
    const [editor] = await selectByIds(sql, 'users', digest.editorId ? [digest.editorId] : []);
    return {
      editedAt: digest.editedAt,
      editor: editor ? displayName(editor) : null,
      overflows: digest.overflows,
      newPhotos: await countPhotos(sql, digest.itemIds, photosSince),
      imageIds: await selectKnownImageIds(sql, digest.imageIds),
    };
  };

  private async digest(sql: Sql, planogramId: string): Promise<Digest | null> {
    const rows = await selectPlanogramRows(sql, planogramId, []);
    const last = await findLastEdit(sql, planogramId);
    if (!rows || !last) return null;
    // A row names its author only once the server has accepted the edit.
    const isUnsent = this.database.journal.pendingChangesOf(last).some(isDeliberate);
    return {
      editedAt: last.editedAt,
      editorId: isUnsent ? this.database.userId : last.updatedBy,
      overflows: overfullFixtures(planOf(rows)).length,
      imageIds: rows.products.flatMap((product) => imageIdOf(product) ?? []),
      itemIds: new Set(last.allIds.split(',')),
      productIds: new Set(rows.positions.map(({ productId }) => productId)),
    };
  }

  /** The map's order is that of use, so the first entry is the one to drop. */
  private keep(planogramId: string, digest: Digest): void {
    this.digests.delete(planogramId);
    this.digests.set(planogramId, digest);
    const [oldest] = this.digests.keys();
    if (oldest && this.digests.size > MOST_KEPT) this.digests.delete(oldest);
  }

  private forgetChanged({ origin, rows }: DataChange): void {
    for (const [id, digest] of this.digests) {
      const isHeld = origin !== 'reset' && this.database.holdings.hasPlanogram(id);
      if (!isHeld || rows.some((row) => touches(digest, row))) this.digests.delete(id);
    }
  }
}
