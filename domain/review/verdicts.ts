import { z } from 'zod';

import { added, type ChangeSet, type NewId } from '@/domain/editing';
import { verdictOn } from '@/domain/publishing';
import { newRow, type Fields, type Verdict } from '@/domain/rows';
import { requiredText } from '@/domain/rows/values';

import type { ReviewDetail } from './detail';
import type { ReviewRow } from './filter';

export type Judged = Pick<Verdict, 'storeId' | 'visitId'>;
export type Answer = Pick<Fields<'verdicts'>, 'verdict' | 'note'>;

export const returnFields = z.object({ note: requiredText(2000) });

/** Whether returning the visit would put it on the store's to-do list. One that later work has overtaken stays off it. */
export function mayReturn({ row, visit, visits, plan }: ReviewDetail): boolean {
  if (!visit) return false;
  if (visit.kind === 'check') return row.planogramId !== null && visits[0]?.id === visit.id;
  const lastReset = visits.find(({ kind, assignmentId }) => kind === 'reset' && assignmentId === visit.assignmentId);
  return lastReset?.id === visit.id && !!plan && plan.id === row.plan?.id && !plan.withdrawn;
}

/** One action for each visit, so that a store which has been deleted meanwhile holds up no other. */
export function giveVerdict(visit: Judged, answer: Answer, newId: NewId): ChangeSet {
  const row = newRow<'verdicts'>(newId(), { ...visit, ...answer });
  return { action: { verb: 'add', table: 'verdicts', rowId: row.id }, changes: [added('verdicts', row)] };
}

/** The row as it will be once the server knows of this device's `verdicts`, by the ids of their visits. */
export function withVerdicts(row: ReviewRow, verdicts: ReadonlyMap<string, Verdict[]>): ReviewRow {
  const { visit, state } = row;
  if (!visit) return row;
  const verdict = verdictOn(visit.id, [...(verdicts.get(visit.id) ?? []), ...(visit.verdict ? [visit.verdict] : [])]);
  const alsoAwaiting = row.alsoAwaiting?.filter((id) => !verdicts.has(id));
  if (verdict?.id === visit.verdict?.id && alsoAwaiting?.length === row.alsoAwaiting?.length) return row;
  const decidesState = state === 'done' || state === 'checked' || state === visit.verdict?.verdict;
  return { ...row, visit: { ...visit, verdict }, alsoAwaiting, state: (decidesState && verdict?.verdict) || state };
}
