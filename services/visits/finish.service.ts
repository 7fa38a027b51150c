import { differencesBetween } from '@/domain/compare';
import type { ChangeSet } from '@/domain/editing';
import { inTurn } from '@/domain/in-turn';
import { planOf } from '@/domain/layout';
import { finishing } from '@/domain/visits';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';
import { findLayout } from '@/services/publishing/publishing.queries';

/** The visit is held against the number that it began with, whatever has been published or withdrawn since. */
export async function finishOf(sql: Sql, visitId: string, now: Date, note: string): Promise<ChangeSet[]> {
  const visit = await findRow(sql, 'visits', visitId);
  if (!visit || visit.finishedAt) return [];
  const { planogramId, assignmentId } = visit;
  const shelf = planogramId ? await selectPlanogramRows(sql, planogramId, []) : null;
  const assignment = assignmentId ? await findRow(sql, 'assignments', assignmentId) : null;
  const layout = assignment ? await findLayout(sql, assignment.planId) : 'absent';
  const differences = shelf && typeof layout !== 'string' ? differencesBetween(layout.plan, planOf(shelf)) : null;
  return [finishing(visit, now, note, differences)];
}

export function finishVisit(database: LocalDatabase, visitId: string, note: string): Promise<void> {
  return inTurn(database, async () =>
    database.commit(...(await database.read((sql) => finishOf(sql, visitId, database.serverNow(), note)))),
  );
}
