import type { Address } from '@/domain/layout';
import { displayName, type Attachment } from '@/domain/rows';
import { itemOf } from '@/services/conflicts/summarise.service';
import type { Item } from '@/services/conflicts/summary.types';
import { RowCache } from '@/services/database/row-cache.service';
import { selectDocs } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { parentRef, selectUploads } from '@/services/media/uploads/uploads.queries';

import { selectAddresses } from './addresses.queries';
import type { Parent, Upload } from './media.types';

export interface ListedFile {
  attachment: Attachment;
  /** The uploader's name. */
  author: string | null;
  parent: Item;
  parentIsDeleted: boolean;
  /** Where a live fixture or position stands in its planogram. */
  address: Address | null;
  /** The names of the store and planogram around it, outermost first. */
  place: string[];
}

type Found = Pick<Upload, 'attachment'> & Partial<Pick<Upload, 'planogramId'>>;

async function described(sql: Sql, found: Found[]): Promise<ListedFile[]> {
  const cache = new RowCache(sql);
  const planogramRef = (rowId: string): { table: 'planograms'; rowId: string } => ({ table: 'planograms', rowId });
  await cache.load(
    found.flatMap(({ attachment, planogramId }) => [
      parentRef(attachment),
      { table: 'users', rowId: attachment.createdBy },
      ...(planogramId ? [planogramRef(planogramId)] : []),
    ]),
  );
  const addresses = await selectAddresses(
    sql,
    cache,
    found.map(({ attachment }) => parentRef(attachment)),
  );
  return found.map(({ attachment, planogramId }) => {
    const parent = parentRef(attachment);
    const inside = planogramId ? planogramRef(planogramId) : parent;
    const author = cache.known({ table: 'users', rowId: attachment.createdBy });
    return {
      attachment,
      author: author ? displayName(author) : null,
      parent: itemOf(cache, parent),
      parentIsDeleted: cache.held(parent)?.deleted ?? true,
      address: addresses.get(parent.rowId) ?? null,
      place: [cache.enclosing('stores', inside), cache.enclosing('planograms', inside)].flatMap(
        (row) => row?.name ?? [],
      ),
    };
  });
}

/** Deleted fixtures and positions count too, since a file outlives its parent. */
const PARENTS_WITHIN = `
  f AS (SELECT id FROM fixtures WHERE segmentId IN (SELECT id FROM segments WHERE planogramId = (SELECT id FROM own))),
  p AS (SELECT id, productId, deleted FROM positions WHERE fixtureId IN f),
  parents AS (
    SELECT id FROM own UNION SELECT id FROM f UNION SELECT id FROM p UNION SELECT productId FROM p WHERE deleted = 0
  )`;

/**
 * A parent's files, sent or not, newest first. A planogram's include those of everything in it.
 * A product's picture is left to its form. Nothing marks an earlier picture, so a planogram leaves out every image
 * that a manager gave a product.
 */
export async function selectAttachments(sql: Sql, { parentId }: Parent): Promise<ListedFile[]> {
  const attachments = await selectDocs<Attachment>(
    sql,
    `WITH own AS (SELECT ? AS id), ${PARENTS_WITHIN},
      files AS (
        SELECT id, doc, 1 AS sent FROM attachments WHERE deleted = 0 AND parentId IN parents
        UNION ALL
        SELECT id, doc -> 'attachment', 0 FROM uploads
        WHERE (doc ->> '$.attachment.parentId' IN parents OR doc ->> 'planogramId' IN own)
          AND NOT EXISTS (SELECT 1 FROM attachments WHERE attachments.id = uploads.id)
      )
    SELECT doc FROM files
    WHERE NOT EXISTS (
      SELECT 1 FROM products
      WHERE products.id = files.doc ->> 'parentId' AND products.doc ->> 'imageUrl' = '/attachments/' || files.id
    )
      AND NOT (
        doc ->> 'parentType' = 'product' AND doc ->> 'kind' = 'image' AND doc ->> 'parentId' NOT IN own
        AND doc ->> 'createdBy' IN (SELECT id FROM users WHERE users.doc ->> 'role' = 'manager')
      )
    ORDER BY sent, doc ->> 'createdAt' DESC LIMIT -1`,
    [parentId],
  );
  return described(
    sql,
    attachments.map((attachment) => ({ attachment })),
  );
}

/** Oldest first. */
export async function selectUnsentFiles(sql: Sql): Promise<ListedFile[]> {
  return described(sql, await selectUploads(sql));
}

export interface PlanogramChoice {
  id: string;
  name: string;
  store: string;
}

/** The planograms that can take a file, with `firstId` at the top. */
export function selectPlanogramChoices(sql: Sql, firstId: string | null): Promise<PlanogramChoice[]> {
  return selectDocs(
    sql,
    `SELECT json_object('id', p.id, 'name', p.doc ->> 'name', 'store', s.doc ->> 'name') AS doc
     FROM planograms p JOIN stores s ON s.id = p.storeId
     WHERE p.deleted = 0 AND s.deleted = 0
     ORDER BY p.id IS NOT ?, s.search, p.doc ->> 'name' LIMIT -1`,
    [firstId],
  );
}
