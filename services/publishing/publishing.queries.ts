import {
  heldAgainst,
  newestFirst,
  readLayout,
  standingsOf,
  toDoOf,
  type Task,
  withPlanograms,
  type PublishedLayout,
  type PublishingRows,
  type StoreAssignment,
  type VisitHead,
} from '@/domain/publishing';
import type { Planogram, PublishedPlan } from '@/domain/rows';
import { findRow, selectByIds, selectDocs, selectRows } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

/** What the state of an assignment depends on. */
export const ASSIGNMENT_TOPICS = ['publishedPlans', 'assignments', 'visits', 'verdicts', 'planograms'] as const;

const OF_STORE = 'WHERE deleted = 0 AND storeId = ?';

export function selectVisitHeads(sql: Sql, where: string, params: (string | null)[]): Promise<VisitHead[]> {
  return selectDocs(sql, `SELECT json_remove(doc, '$.steps', '$.differences') AS doc FROM visits ${where}`, params);
}

export async function selectPublishingRows(
  sql: Sql,
  storeId: string,
): Promise<PublishingRows & { planograms: Planogram[] }> {
  const assignments = await selectRows(sql, 'assignments', OF_STORE, [storeId]);
  const plans = await selectByIds(sql, 'publishedPlans', new Set(assignments.map(({ planId }) => planId)));
  return {
    assignments,
    plans: plans.filter(({ deleted }) => !deleted),
    visits: await selectVisitHeads(sql, OF_STORE, [storeId]),
    verdicts: await selectRows(sql, 'verdicts', OF_STORE, [storeId]),
    planograms: await selectRows(sql, 'planograms', OF_STORE, [storeId]),
  };
}

/** All that a store was ever to set, the newest number first. `today` comes from `dayOf`. */
export async function selectStoreAssignments(sql: Sql, storeId: string, today: string): Promise<StoreAssignment[]> {
  const rows = await selectPublishingRows(sql, storeId);
  return withPlanograms(standingsOf(rows, today), rows.planograms);
}

export async function selectToDo(sql: Sql, storeId: string, today: string): Promise<Task[]> {
  const rows = await selectPublishingRows(sql, storeId);
  return toDoOf(rows, rows.planograms, today);
}

export async function findAssignment(sql: Sql, id: string, today: string): Promise<StoreAssignment | null> {
  const row = await findRow(sql, 'assignments', id);
  const all = row ? await selectStoreAssignments(sql, row.storeId, today) : [];
  return all.find(({ assignment }) => assignment.id === id) ?? null;
}

/** The assignment whose published plan this planogram is held against. */
export async function findHeldAgainst(sql: Sql, planogramId: string, today: string): Promise<StoreAssignment | null> {
  const planogram = await findRow(sql, 'planograms', planogramId);
  return planogram && heldAgainst(await selectStoreAssignments(sql, planogram.storeId, today), planogramId);
}

/** The numbers published from one planogram, the newest first. */
export async function selectNumbers(sql: Sql, sourceId: string): Promise<PublishedPlan[]> {
  const plans = await selectRows(sql, 'publishedPlans', `WHERE deleted = 0 AND doc ->> 'sourceId' = ?`, [sourceId]);
  return plans.sort(newestFirst);
}

export type StoredLayout = PublishedLayout | 'absent' | 'unreadable';

export async function findLayout(sql: Sql, planId: string): Promise<StoredLayout> {
  const row = await findRow(sql, 'publishedLayouts', planId);
  return row ? (readLayout(row.layout) ?? 'unreadable') : 'absent';
}
