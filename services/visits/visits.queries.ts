import type { StrandedVisit, Task, VisitHead } from '@/domain/publishing';
import { mergedIntoOf, type Finding, type Product } from '@/domain/rows';
import type { Catalogue } from '@/domain/visits';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectToDo, selectVisitHeads } from '@/services/publishing/publishing.queries';

/** Without a planogram, the store at large. */
export interface Site {
  storeId: string;
  planogramId?: string;
  /** The user's visit there, if the caller knows of one. While it is open, no other is looked through. */
  visitId?: string | null;
}

/** The visit that the user began there last, unless it is finished. One that the server has not seen is theirs. */
export async function findOpenVisit(
  sql: Sql,
  user: Pick<LocalDatabase, 'isMe'>,
  { storeId, planogramId, visitId }: Site,
): Promise<VisitHead | null> {
  const [known] = visitId ? await selectVisitHeads(sql, 'WHERE deleted = 0 AND id = ?', [visitId]) : [];
  if (known && !known.finishedAt && known.planogramId === planogramId) return known;
  const heads = await selectVisitHeads(
    sql,
    `WHERE deleted = 0 AND storeId = ? AND doc ->> 'planogramId' = coalesce(?, doc ->> 'planogramId')
     ORDER BY visits.doc ->> 'startedAt' DESC, rowid DESC`,
    [storeId, planogramId ?? null],
  );
  const last = heads.find(({ updatedBy }) => updatedBy === null || user.isMe(updatedBy));
  return last && !last.finishedAt ? last : null;
}

async function selectStranded(sql: Sql, storeId: string, userId: string): Promise<StrandedVisit[]> {
  const gone = await sql.all<StrandedVisit>(
    `SELECT DISTINCT w.id AS strandedIn, p.doc ->> 'name' AS name
     FROM visits v JOIN wholePlanograms w ON w.id = v.doc ->> 'planogramId' LEFT JOIN planograms p ON p.id = w.id
     WHERE v.deleted = 0 AND v.storeId = ? AND v.doc ->> 'finishedAt' IS NULL AND p.deleted IS NOT 0`,
    [storeId],
  );
  const user = { isMe: (id: string | null): boolean => id === userId };
  const own: StrandedVisit[] = [];
  for (const one of gone) if (await findOpenVisit(sql, user, { storeId, planogramId: one.strandedIn })) own.push(one);
  return own;
}

/** A store's to-do list for one user. */
export async function selectTasks(sql: Sql, storeId: string, today: string, userId: string): Promise<Task[]> {
  return [...(await selectStranded(sql, storeId, userId)), ...(await selectToDo(sql, storeId, today))];
}

/** A deleted planogram's too, since its visit goes on. */
export async function findSite(sql: Sql, planogramId: string): Promise<Site | null> {
  const [found] = await sql.all<{ storeId: string }>(
    `SELECT storeId FROM planograms WHERE id = ? UNION ALL SELECT storeId FROM visits WHERE doc ->> 'planogramId' = ? LIMIT 1`,
    [planogramId, planogramId],
  );
  return found ? { storeId: found.storeId, planogramId } : null;
}

/** In the order in which they were made. */
export function selectFindings(sql: Sql, visitId: string): Promise<Finding[]> {
  return selectRows(sql, 'findings', `WHERE deleted = 0 AND visitId = ? ORDER BY doc ->> 'editedAt', rowid`, [visitId]);
}

/** A product that was merged into its twin is stood for by that twin. */
export async function selectCatalogue(sql: Sql, productIds: Iterable<string>): Promise<Catalogue> {
  const rows = await selectByIds(sql, 'products', productIds);
  const twinIds = rows.flatMap((row) => mergedIntoOf(row) ?? []);
  const twins = twinIds.length > 0 ? await selectCatalogue(sql, twinIds) : new Map<string, Product>();
  return new Map(
    rows.flatMap((row) => {
      const product = row.deleted ? twins.get(mergedIntoOf(row) ?? '') : row;
      return product ? [[row.id, product] as const] : [];
    }),
  );
}
