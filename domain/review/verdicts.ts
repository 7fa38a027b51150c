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
  return row.visit?.id === visit.id && !!plan && plan.id === row.plan?.id && !plan.withdrawn;
}

/** One action for each visit, so that a store which has been deleted meanwhile holds up no other. */
export function giveVerdict(visit: Judged, answer: Answer, newId: NewId): ChangeSet {
  const row = newRow<'verdicts'>(newId(), { ...visit, ...answer });
  return { action: { verb: 'add', table: 'verdicts', rowId: row.id }, changes: [added('verdicts', row)] };
}

/** The row as it will be once the server knows of this device's `verdicts`. */
export function withVerdicts(row: ReviewRow, verdicts: readonly Verdict[]): ReviewRow {
  const { visit, state, plan } = row;
  const verdict = visit && verdictOn(visit.id, [...verdicts, ...(visit.verdict ? [visit.verdict] : [])]);
  if (!visit || !verdict || verdict.id === visit.verdict?.id) return row;
  const decidesState = !plan || state === 'done' || state === visit.verdict?.verdict;
  return { ...row, visit: { ...visit, verdict }, state: decidesState ? verdict.verdict : state };
}
