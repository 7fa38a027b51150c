import { randomUUID } from 'node:crypto';

import { groupBy } from '@/domain/group-by';
import { overfullFixtures, planOf } from '@/domain/layout';
import { reviewOfStore, visitFacts, type PlanogramFacts, type StoreFacts, type VisitFacts } from '@/domain/review';
import { descriptorOf, isLive, type Finding, type Reference, type Store } from '@/domain/rows';
import { insertMany } from '@/server/storage/bulk';
import { liveReferrers, rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

import { readShelves } from './shelves';
import { forget, type Stale } from './stale';

export function findingsOf(workspace: WorkspaceStorage, visitIds: string[]): Promise<Finding[]> {
  return liveReferrers(workspace, 'findings', descriptorOf('findings').parent as Reference, visitIds);
}

async function ofPlanograms(workspace: WorkspaceStorage, ids: string[]): Promise<PlanogramFacts[]> {
  return (await readShelves(workspace, ids)).map(({ rows, photos, edit }) => {
    const { id, name, status } = rows.planogram;
    const times = photos.map(({ attachment }) => ({ id: attachment.id, createdAt: attachment.createdAt }));
    return { id, name, status, edit, overflows: overfullFixtures(planOf(rows)).length, photos: times };
  });
}

async function ofVisits(workspace: WorkspaceStorage, ids: string[]): Promise<VisitFacts[]> {
  const visits = (await rowsById(workspace, 'visits', ids)).filter(isLive);
  const findings = groupBy(await findingsOf(workspace, ids), ({ visitId }) => visitId);
  return visits.map((visit) => visitFacts(visit, findings.get(visit.id) ?? []));
}

const FACTS_OF: Record<string, (workspace: WorkspaceStorage, ids: string[]) => Promise<{ id: string }[]>> = {
  planograms: ofPlanograms,
  visits: ofVisits,
  assignments: async (workspace, ids) => (await rowsById(workspace, 'assignments', ids)).filter(isLive),
  verdicts: async (workspace, ids) => (await rowsById(workspace, 'verdicts', ids)).filter(isLive),
};

/** For some rows of the store and table that `mark` names. */
export async function renewFacts(workspace: WorkspaceStorage, mark: Stale, ids: string[]): Promise<void> {
  const facts = (await FACTS_OF[mark.table_name]?.(workspace, ids)) ?? [];
  await forget(workspace, 'review_facts', mark, ids);
  await insertMany(
    workspace,
    { table: 'review_facts', columns: ['workspace_id', 'store_id', 'table_name', 'id', 'body'] },
    facts.map((fact) => [workspace.workspaceId, mark.store_id, mark.table_name, fact.id, fact]),
  );
}

/** Null if the store is deleted or unknown. */
export async function readStoreFacts(
  workspace: WorkspaceStorage,
  storeId: string,
): Promise<{ store: Store; facts: StoreFacts } | null> {
  const store = await rowById(workspace, 'stores', storeId);
  if (!isLive(store)) return null;
  const stored = await workspace.db
    .selectFrom('review_facts')
    .select(['table_name', 'body'])
    .where('workspace_id', '=', workspace.workspaceId)
    .where('store_id', '=', storeId)
    .execute();
  const tables = groupBy(stored, ({ table_name }) => table_name);
  const all = <Table extends keyof StoreFacts>(table: Table): StoreFacts[Table] =>
    (tables.get(table) ?? []).map(({ body }) => JSON.parse(body) as unknown) as StoreFacts[Table];
  const assignments = all('assignments');
  const planIds = assignments.map(({ planId }) => planId);
  const plans = (await rowsById(workspace, 'publishedPlans', planIds)).filter(isLive);
  const facts = { planograms: all('planograms'), visits: all('visits'), verdicts: all('verdicts'), assignments, plans };
  return { store, facts };
}

export async function renewStoreReview(workspace: WorkspaceStorage, storeId: string): Promise<void> {
  const { db, workspaceId } = workspace;
  const found = await readStoreFacts(workspace, storeId);
  await db
    .deleteFrom('review_stores')
    .where('workspace_id', '=', workspaceId)
    .where('store_id', '=', storeId)
    .execute();
  if (!found) return;
  const body = JSON.stringify(reviewOfStore(found.store, found.facts));
  const record = { workspace_id: workspaceId, store_id: storeId, version: randomUUID(), body };
  await db.insertInto('review_stores').values(record).execute();
}
